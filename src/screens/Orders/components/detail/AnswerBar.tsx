import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changes, reasonFields, Refusal, type OrderSummary } from '@standmark/domain';
import { FormSheet } from '@components/form/FormSheet';
import { TextField } from '@components/form/TextField';
import { useAction } from '@hooks/useAction';
import { useEntryForm } from '@hooks/useEntryForm';
import { refusedChange, save } from '@store/workspace';
import { ButtonPair } from '../ButtonPair';

interface Props {
  summary: OrderSummary;
  fixChangeId?: string;
}

const refusedReason = (changeId?: string) => refusedChange(changeId)?.payload.rejectReason;

function RejectSheet({ summary: { id }, fixChangeId, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation('orders');
  const form = useEntryForm({
    schema: reasonFields,
    initial: { reason: refusedReason(fixChangeId) },
    draftKey: `draft:rejection:${id}`,
    onSubmit: ({ reason }) => save(changes.rejectOrder(id, reason), fixChangeId),
    onDone: onClose,
  });
  return (
    <FormSheet
      title={t('reject.title')}
      onClose={onClose}
      form={form}
      submitLabel={t('reject.confirm')}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('reject.reason')}
        hint={t('reject.hint')}
        multiline
      />
    </FormSheet>
  );
}

/** The foot of an order that awaits the contractor's answer. */
export function AnswerBar(props: Props) {
  const { t } = useTranslation('orders');
  const { summary, fixChangeId } = props;
  const [isRejecting, setRejecting] = useState(refusedReason(fixChangeId) !== undefined);
  const { run, isBusy, error } = useAction();
  const isMended =
    error instanceof Refusal &&
    error.body.code === 'blocks_unassigned' &&
    summary.toAssign.length === 0;
  return (
    <>
      <ButtonPair
        error={!isMended && error}
        other={{ label: t('detail.reject'), onPress: () => setRejecting(true) }}
        main={{
          kind: summary.toAssign.length > 0 ? 'secondary' : 'primary',
          icon: 'check',
          label: t('detail.accept'),
          busy: isBusy,
          onPress: () => run(() => save(changes.acceptOrder(summary.id), fixChangeId)),
        }}
      />
      {isRejecting && <RejectSheet {...props} onClose={() => setRejecting(false)} />}
    </>
  );
}
