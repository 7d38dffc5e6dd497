import { useTranslation } from 'react-i18next';
import { byStart, mayPlanBlock, mayWriteOrders, type Block } from '@standmark/domain';
import { orderTitle } from '@components/orders/orderTitle';
import { Card, Divided } from '@components/shared/Card';
import { Column } from '@components/shared/Layout';
import { dotted, ListRow } from '@components/shared/ListRow';
import { Text } from '@components/shared/Text';
import { PendingBadge } from '@components/status/StateBadges';
import { useActor, useRecords } from '@hooks/useRecords';
import { formatDay, formatPeriod } from '@i18n/format';
import { i18n } from '@i18n/index';
import { go } from '@services/navigator';
import { resourceIcons } from '@theme/looks';
import type { Site } from '../hooks/useSite';

export function Instructions({ block, order }: Site) {
  const { t } = useTranslation('block');
  if (!block.instructions && !order.notes) return null;
  return (
    <Card title={t('instructions')}>
      {block.instructions ? <Text selectable>{block.instructions}</Text> : null}
      {order.notes ? (
        <Column gap="none">
          <Text variant="caption">{t('orderNotes')}</Text>
          <Text selectable>{order.notes}</Text>
        </Column>
      ) : null}
    </Card>
  );
}

function workableDays({ workableFrom: start, workableUntil: end }: Block) {
  if (start && end) return formatPeriod({ start, end });
  const day = start ?? end;
  return day && i18n.t(start ? 'info.from' : 'info.until', { ns: 'block', day: formatDay(day) });
}

/** The block's order, the days when it can be worked, who is assigned, and its rework links. */
export function BlockInfo({ block, order }: Site) {
  const { t } = useTranslation(['block', 'common']);
  const records = useRecords();
  const actor = useActor();
  const assignments = records.where('assignment', 'blockId', block.id).sort(byStart);
  const workable = workableDays(block);
  const original = records.get('block', order.reworkOf);
  const reworkOrder = records.get('order', block.reworkOrderId);
  const opening = (orderId: string) =>
    mayWriteOrders(actor) ? () => go.to('Order', { orderId }) : undefined;
  return (
    <Card title={t('info.title')}>
      <Divided>
        <ListRow
          icon="clipboard"
          title={orderTitle(records, actor, order)}
          subtitle={dotted(
            t(`common:module.${order.workType}`),
            t(`common:orderStatus.${order.status}`),
            t('info.due', { day: formatDay(order.dueDate) }),
          )}
          onPress={opening(order.id)}
        />
        {original && (
          <ListRow
            icon="rotate-ccw"
            tone="warning"
            title={t('rework.of', { name: original.name })}
            onPress={() => go.to('Block', { blockId: original.id })}
          />
        )}
        {block.reworkOrderId !== undefined && (
          <ListRow
            icon="rotate-ccw"
            tone="warning"
            title={t('rework.ordered')}
            subtitle={reworkOrder && orderTitle(records, actor, reworkOrder)}
            onPress={reworkOrder && opening(reworkOrder.id)}
          />
        )}
        {workable !== undefined && (
          <ListRow icon="sunrise" tone="neutral" title={t('info.workable')} subtitle={workable} />
        )}
        {assignments.map(({ id, resourceId, resourceName, ...period }) => (
          <ListRow
            key={id}
            icon={resourceIcons[records.get('resource', resourceId)?.type ?? 'other']}
            tone="info"
            title={resourceName}
            subtitle={formatPeriod(period)}
            badges={<PendingBadge entity="assignment" id={id} />}
            onPress={
              mayPlanBlock(actor, block, order)
                ? () => go.to('Assign', { assignmentId: id })
                : undefined
            }
          />
        ))}
        {assignments.length === 0 && (
          <ListRow icon="calendar" tone="neutral" title={t('info.unassigned')} />
        )}
      </Divided>
    </Card>
  );
}
