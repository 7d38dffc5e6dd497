import { useState } from 'react';
import { mayEditOrder, partnersOf, reworkDraftOf } from '@standmark/domain';
import type { ScreenParams } from '@app-types/navigation';
import { GoneScreen } from '@components/shared/Screen';
import { useActor, useRecords } from '@hooks/useRecords';
import { refusedChange } from '@store/workspace';
import { BlocksStep } from './components/editor/BlocksStep';
import { DetailsStep } from './components/editor/DetailsStep';
import { NoParty } from './components/editor/NoParty';
import { PreviewStep } from './components/editor/PreviewStep';
import { DraftBlockScreen } from './DraftBlockScreen';
import { OrderScreen } from './OrderScreen';

/**
 * Details, blocks, preview. The first step saves the draft, and each block is saved as it is added,
 * so an order of any size can be left and taken up again, also on another device.
 */
export function OrderEditorScreen({ step, ...params }: ScreenParams['OrderEditor']) {
  const { fixChangeId, reworkOf } = params;
  const records = useRecords();
  const actor = useActor();
  const [refused] = useState(() => refusedChange(fixChangeId));
  const [begunRework] = useState(() => reworkOf && reworkDraftOf(records, reworkOf));
  const refusedId = String(refused?.payload.id);

  if (refused?.entity === 'block') {
    const orderId = refused.payload.orderId ?? records.get('block', refusedId)?.orderId;
    return <DraftBlockScreen orderId={String(orderId)} fixChangeId={fixChangeId} />;
  }
  if (refused?.payload.status) return <OrderScreen orderId={refusedId} fixChangeId={fixChangeId} />;
  if (partnersOf(records, actor).length === 0) return <NoParty />;
  if (begunRework) return <DetailsStep orderId={begunRework.id} />;
  if (!step) return <DetailsStep {...params} />;

  const order = records.get('order', params.orderId);
  if (!order) return <GoneScreen />;
  if (!mayEditOrder(actor, order)) return <OrderScreen orderId={order.id} />;
  return step === 'preview' ? <PreviewStep order={order} /> : <BlocksStep order={order} />;
}
