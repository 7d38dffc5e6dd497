import { useTranslation } from 'react-i18next';
import type { Order } from '@standmark/domain';
import { partyName } from '@components/orders/orderTitle';
import { Screen, type ScreenProps } from '@components/shared/Screen';
import { StepHeader } from '@components/shared/StepHeader';
import { useActor, useRecords } from '@hooks/useRecords';
import { go } from '@services/navigator';

const steps = ['details', 'blocks', 'preview'] as const;
type Step = (typeof steps)[number];

export const goToStep = (orderId: string, step: Step) =>
  go.replace('OrderEditor', step === 'details' ? { orderId } : { orderId, step });

export const leaveEditor = (orderId: string) => go.select('Order', { orderId });

export function EditorSteps({ current }: { current: Step }) {
  const { t } = useTranslation('orders');
  return (
    <StepHeader
      steps={steps.map((step) => t(`editor.step.${step}`))}
      current={steps.indexOf(current)}
    />
  );
}

/** The frame of the steps that follow the saving of the draft. */
export function DraftScreen({ order, ...screen }: { order: Order } & Partial<ScreenProps>) {
  const { t } = useTranslation('orders');
  return (
    <Screen
      title={t(order.reworkOf ? 'editor.title.rework' : 'editor.title.draft')}
      subtitle={partyName(useRecords(), useActor(), order)}
      scroll={false}
      {...screen}
    />
  );
}
