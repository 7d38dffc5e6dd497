import { useTranslation } from 'react-i18next';
import {
  isAccepted,
  isCustomer,
  isPlanner,
  mayWriteOrders,
  type Order,
  type OrderSummary,
} from '@standmark/domain';
import { orderNumber } from '@components/orders/orderTitle';
import { Banner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Card, Divided } from '@components/shared/Card';
import { Row } from '@components/shared/Layout';
import { ListRow } from '@components/shared/ListRow';
import { useActor, useIsPending, useRecords } from '@hooks/useRecords';
import { go } from '@services/navigator';

function StatusBanner({ summary: { order, toAssign } }: { summary: OrderSummary }) {
  const { t } = useTranslation('orders');
  const actor = useActor();
  const isPending = useIsPending('order', order.id);
  const reworked = useRecords().get('block', order.reworkOf);
  if (order.status === 'draft' && reworked?.reworkOrderId)
    return <Banner tone="warning" message={t('detail.reworkTaken')} />;
  if (order.status === 'draft') return <Banner icon="edit-3" message={t('detail.isDraft')} />;
  if (order.rejectReason !== undefined)
    return <Banner tone="danger" message={t('detail.rejected', { reason: order.rejectReason })} />;
  if (order.status !== 'received') return null;
  if (isCustomer(actor)) {
    return isPending ? (
      <Banner tone="warning" icon="upload-cloud" message={t('detail.onItsWay')} />
    ) : (
      <Banner icon="clock" message={t('detail.awaitsAnswer')} />
    );
  }
  return isPlanner(actor) && toAssign.length === 0 ? (
    <Banner tone="accent" message={t('detail.readyToAccept')} />
  ) : null;
}

function Planning({ summary: { order, toAssign } }: { summary: OrderSummary }) {
  const { t } = useTranslation('orders');
  const orderId = order.id;
  return (
    <Card>
      <Divided>
        <ListRow
          icon="flag"
          tone="warning"
          title={t('unassigned', { count: toAssign.length })}
          subtitle={t(isAccepted(order) ? 'detail.assignAgain' : 'detail.assignToAccept')}
        />
      </Divided>
      <Row wrap>
        <Button
          grow
          kind="secondary"
          icon="plus"
          label={t('detail.assign')}
          onPress={() => go.to('Assign', { orderId })}
        />
        <Button
          grow
          icon="zap"
          label={t('detail.propose')}
          onPress={() => go.to('ProposePlan', { orderId })}
        />
      </Row>
    </Card>
  );
}

function ReworkedBlock({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const records = useRecords();
  const block = records.get('block', order.reworkOf);
  const first = records.get('order', block?.orderId);
  if (!block || !first) return null;
  return (
    <Card>
      <Divided>
        <ListRow
          icon="rotate-ccw"
          tone="warning"
          title={t('detail.reworkOf', { name: block.name })}
          subtitle={orderNumber(first)}
          onPress={() => go.to('Block', { blockId: block.id })}
        />
      </Divided>
    </Card>
  );
}

/** What the order is waiting for, and the way to do it. */
export function OrderPrompts({ summary }: { summary: OrderSummary }) {
  const { t } = useTranslation('orders');
  const actor = useActor();
  const ordering = (reworkOf: string) => ({
    label: t('detail.orderRework'),
    onPress: () => go.to('OrderEditor', { reworkOf }),
  });
  return (
    <>
      <StatusBanner summary={summary} />
      {summary.toRework.map(({ id, name }) => (
        <Banner
          key={id}
          tone="danger"
          icon="rotate-ccw"
          message={t('detail.reworkNeeded', { name })}
          action={mayWriteOrders(actor) ? ordering(id) : undefined}
        />
      ))}
      {isPlanner(actor) && summary.toAssign.length > 0 && <Planning summary={summary} />}
      <ReworkedBlock order={summary.order} />
    </>
  );
}
