import { useTranslation } from 'react-i18next';
import { summariseOrder, type Order } from '@standmark/domain';
import { Banner } from '@components/shared/Banner';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { go } from '@services/navigator';
import { BlockList } from '../BlockList';
import { OrderFacts } from '../OrderFacts';
import { OrderMap } from '../OrderMap';
import { SendBar } from '../SendBar';
import { DraftScreen, EditorSteps, goToStep, leaveEditor } from './EditorSteps';

export function PreviewStep({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const summary = summariseOrder(useRecords(), order, useToday());
  const orderId = order.id;
  const leave = () => leaveEditor(orderId);
  const editBlock = (blockId: string) => go.to('DraftBlock', { orderId, blockId });
  return (
    <DraftScreen
      order={order}
      onBack={() => goToStep(orderId, 'blocks')}
      footer={
        <SendBar
          orderId={orderId}
          other={{ label: t('editor.saveDraft'), onPress: leave }}
          onSent={leave}
        />
      }
    >
      <BlockList
        orderId={orderId}
        onPressBlock={editBlock}
        above={
          <>
            <EditorSteps current="preview" />
            <OrderMap orderId={orderId} onPressBlock={editBlock} />
            <Banner message={t('editor.finalOnceSent')} />
            <OrderFacts summary={summary} />
          </>
        }
      />
    </DraftScreen>
  );
}
