import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@hooks/useAction';
import { ProblemBanner } from './Banner';
import { Button } from './Button';
import { Row } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
  /** The dialog closes when this succeeds, and shows what it throws. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  destructive,
  onConfirm,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const action = useAction();
  const footer = (
    <>
      <ProblemBanner error={action.error} />
      <Row wrap>
        <Button grow kind="secondary" label={t('action.cancel')} onPress={onClose} />
        <Button
          grow
          kind={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={action.isBusy}
          onPress={async () => (await action.run(onConfirm)) && onClose()}
        />
      </Row>
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {message !== undefined && <Text>{message}</Text>}
      {children}
    </Sheet>
  );
}
