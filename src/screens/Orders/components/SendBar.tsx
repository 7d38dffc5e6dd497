import { useTranslation } from 'react-i18next';
import { changes } from '@standmark/domain';
import { useAction } from '@hooks/useAction';
import { useRecords } from '@hooks/useRecords';
import { save } from '@store/workspace';
import { ButtonPair, type ButtonProps } from './ButtonPair';

interface Props {
  orderId: string;
  fixChangeId?: string;
  /** The button beside "Send". */
  other: ButtonProps;
  onSent?: () => void;
}

/** The foot of a draft. */
export function SendBar({ orderId, fixChangeId, other, onSent }: Props) {
  const { t } = useTranslation('orders');
  const records = useRecords();
  const sending = useAction();
  async function send() {
    const blockIds = records.where('block', 'orderId', orderId).map(({ id }) => id);
    await save(changes.sendOrder(orderId, blockIds), fixChangeId);
    onSent?.();
  }
  return (
    <ButtonPair
      error={sending.error}
      other={other}
      main={{
        icon: 'send',
        label: t('editor.send'),
        busy: sending.isBusy,
        onPress: () => sending.run(send),
      }}
    />
  );
}
