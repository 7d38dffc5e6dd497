import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { changes } from '@standmark/domain';
import { ProblemBanner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Row } from '@components/shared/Layout';
import { useAction } from '@hooks/useAction';
import { useRecords } from '@hooks/useRecords';
import { save } from '@store/workspace';

interface Props {
  orderId: string;
  fixChangeId?: string;
  /** The button beside "Send". */
  other: ComponentProps<typeof Button>;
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
    <>
      <ProblemBanner error={sending.error} />
      <Row wrap>
        <Button grow kind="secondary" {...other} />
        <Button
          grow
          icon="send"
          label={t('editor.send')}
          busy={sending.isBusy}
          onPress={() => sending.run(send)}
        />
      </Row>
    </>
  );
}
