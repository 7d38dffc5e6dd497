import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { isAccepted, type OrderSummary } from '@standmark/domain';
import { orderNumber, partyName } from '@components/orders/orderTitle';
import { Badge, Fact } from '@components/shared/Badge';
import { Card } from '@components/shared/Card';
import { Icon } from '@components/shared/Icon';
import { Column, Row } from '@components/shared/Layout';
import { dotted } from '@components/shared/ListRow';
import { ProgressBar } from '@components/shared/Progress';
import { Text } from '@components/shared/Text';
import { OrderStatusBadge, PendingBadge } from '@components/status/StateBadges';
import { useActor, useIsPending, useRecords } from '@hooks/useRecords';
import { useSelection } from '@hooks/useSelection';
import { byName, formatDay } from '@i18n/format';
import { go } from '@services/navigator';
import { moduleIcons } from '@theme/looks';
import { OverdueBadge } from '../OverdueBadge';

function Flags({ summary: { order, isOverdue, toRework, toAssign } }: { summary: OrderSummary }) {
  const { t } = useTranslation('orders');
  const isPending = useIsPending('order', order.id);
  const hasGaps = isAccepted(order) && toAssign.length > 0;
  if (!isPending && !isOverdue && !hasGaps && toRework.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {isOverdue && <OverdueBadge dueDate={order.dueDate} />}
      {toRework.length > 0 && <Badge label={t('flag.rework')} icon="rotate-ccw" tone="danger" />}
      {hasGaps && (
        <Badge label={t('unassigned', { count: toAssign.length })} icon="flag" tone="warning" />
      )}
      <PendingBadge entity="order" id={order.id} />
    </Row>
  );
}

export const OrderCard = memo(function OrderCard({ summary }: { summary: OrderSummary }) {
  const { t } = useTranslation(['orders', 'common']);
  const { order, blocks, finished, share } = summary;
  const records = useRecords();
  const party = partyName(records, useActor(), order);
  // People know an order by its place, and one party has many.
  const [site] = records.where('block', 'orderId', order.id).sort(byName);
  const reference = dotted(
    orderNumber(order),
    order.reworkOf && t('rework'),
    site && (blocks > 1 ? t('list.sites', { name: site.name, others: blocks - 1 }) : site.name),
  );
  return (
    <Card
      selected={useSelection()?.orderId === order.id}
      onPress={() => go.select('Order', { orderId: order.id })}
    >
      <Column gap="none">
        <Row top spread>
          <Text variant="control" numberOfLines={2}>
            {party}
          </Text>
          <OrderStatusBadge status={order.status} />
        </Row>
        {reference !== '' && (
          <Text variant="caption" numberOfLines={1}>
            {reference}
          </Text>
        )}
      </Column>
      <Row>
        <Row grow wrap gap="md">
          <Fact icon={moduleIcons[order.workType]} label={t(`common:module.${order.workType}`)} />
          <Fact icon="grid" label={t('common:blocks', { count: blocks })} />
          <Fact
            icon="calendar"
            label={formatDay(order.dueDate)}
            tone={summary.isOverdue ? 'danger' : undefined}
          />
        </Row>
        <Icon name="chevron-right" size={18} ink="secondary" />
      </Row>
      {(order.status === 'in_progress' || order.status === 'completed') && (
        <ProgressBar share={share} label={t('finished', { finished, count: blocks })} />
      )}
      <Flags summary={summary} />
    </Card>
  );
});
