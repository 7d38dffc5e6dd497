import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OrderSummary, Targets } from '@standmark/domain';
import { quantityText } from '@components/block/quantityText';
import { orderNumber } from '@components/orders/orderTitle';
import { Card, Divider } from '@components/shared/Card';
import { Column, Row } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { Text } from '@components/shared/Text';
import { OrderStatusBadge, PendingBadge } from '@components/status/StateBadges';
import { formatDay, formatNumber } from '@i18n/format';
import { targetInputs } from '../targetInputs';
import { OverdueBadge } from './OverdueBadge';

function Cell({ label, value, children }: { label: string; value: string; children?: ReactNode }) {
  return (
    <Column gap="none" style={styles.cell}>
      <Text variant="caption">{label}</Text>
      <Text variant="strong">{value}</Text>
      {children}
    </Column>
  );
}

function TargetCells({ targets }: { targets: Targets }) {
  const { t } = useTranslation(['orders', 'common']);
  const cells = targetInputs.flat().flatMap(({ name, unit }) => {
    const target = targets[name];
    if (target === undefined) return [];
    const figure = formatNumber(target, 2, false);
    const value = unit ? `${figure} ${t(`common:unit.${unit}`)}` : figure;
    return <Cell key={name} label={t(`targets.${name}`)} value={value} />;
  });
  if (cells.length === 0) return null;
  return (
    <>
      <Divider />
      <Text variant="strong">{t('targets.title')}</Text>
      <Row wrap top gap="md">
        {cells}
      </Row>
    </>
  );
}

/** What was ordered: the work, its due date and size, the targets and the notes. */
export function OrderFacts({ summary }: { summary: OrderSummary }) {
  const { t } = useTranslation(['orders', 'common']);
  const { order, blocks, areaHa } = summary;
  const badges = (
    <Row gap="xs">
      <PendingBadge entity="order" id={order.id} />
      <OrderStatusBadge status={order.status} />
    </Row>
  );
  return (
    <Card title={orderNumber(order) ?? t('detail.facts')} aside={badges}>
      <Row wrap top gap="md">
        <Cell label={t('field.workType')} value={t(`common:module.${order.workType}`)} />
        <Cell
          label={t('field.size')}
          value={dotted(t('common:blocks', { count: blocks }), quantityText(areaHa, 'ha'))}
        />
        <Cell label={t('field.dueDate')} value={formatDay(order.dueDate)}>
          {summary.isOverdue && <OverdueBadge dueDate={order.dueDate} />}
        </Cell>
        {order.recordedBy !== undefined && (
          <Cell label={t('field.recordedBy')} value={order.recordedBy} />
        )}
      </Row>
      {order.notes !== '' && (
        <Column gap="none">
          <Text variant="caption">{t('field.notes')}</Text>
          <Text selectable>{order.notes}</Text>
        </Column>
      )}
      <TargetCells targets={order.targets} />
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { width: '47%', alignItems: 'flex-start' },
});
