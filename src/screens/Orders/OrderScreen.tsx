import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isAccepted,
  isPlanner,
  mayEditOrder,
  mayWriteOrders,
  summariseOrder,
} from '@standmark/domain';
import type { ScreenParams } from '@app-types/navigation';
import { History } from '@components/history/History';
import { orderNumber, partyName } from '@components/orders/orderTitle';
import { PlanNotice } from '@components/plan/PlanNotice';
import { ReportCard } from '@components/reports/ReportRow';
import { BelowTheFold } from '@components/shared/BelowTheFold';
import { dotted } from '@components/shared/ListRow';
import { GoneScreen, Screen } from '@components/shared/Screen';
import { useActor, useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { go } from '@services/navigator';
import { FoldedBlockList } from './components/BlockList';
import { AnswerBar } from './components/detail/AnswerBar';
import { OrderMenu } from './components/detail/OrderMenu';
import { OrderProgress } from './components/detail/OrderProgress';
import { OrderPrompts } from './components/detail/OrderPrompts';
import { OrderFacts } from './components/OrderFacts';
import { OrderMap } from './components/OrderMap';
import { SendBar } from './components/SendBar';

const openBlock = (blockId: string) => go.to('Block', { blockId });

export function OrderScreen({ orderId, fixChangeId }: ScreenParams['Order']) {
  const { t } = useTranslation();
  const records = useRecords();
  const actor = useActor();
  const today = useToday();
  const summary = useMemo(() => {
    const order = records.get('order', orderId);
    return order && summariseOrder(records, order, today);
  }, [records, orderId, today]);
  if (!summary) return <GoneScreen />;
  const { order } = summary;

  const edit = () => go.to('OrderEditor', { orderId });
  const footer = mayEditOrder(actor, order) ? (
    <SendBar
      orderId={orderId}
      fixChangeId={fixChangeId}
      other={{ icon: 'edit-2', label: t('action.edit'), onPress: edit }}
    />
  ) : (
    isPlanner(actor) &&
    order.status === 'received' && <AnswerBar summary={summary} fixChangeId={fixChangeId} />
  );
  return (
    <Screen
      title={partyName(records, actor, order)}
      subtitle={dotted(orderNumber(order), t(`module.${order.workType}`))}
      actions={mayWriteOrders(actor) && <OrderMenu order={order} />}
      footer={footer}
    >
      <PlanNotice orderId={orderId} />
      <OrderMap orderId={orderId} onPressBlock={openBlock} />
      <OrderPrompts summary={summary} />
      {isAccepted(order) && <OrderProgress summary={summary} />}
      <OrderFacts summary={summary} />
      <BelowTheFold>
        <FoldedBlockList orderId={orderId} onPressBlock={openBlock} />
        {isAccepted(order) && <ReportCard orderId={orderId} />}
        <History orderId={orderId} />
      </BelowTheFold>
    </Screen>
  );
}
