import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

type Question = Pick<ComponentProps<typeof ConfirmDialog>, 'title' | 'message' | 'onConfirm'>;

/** A header's bin, which asks first. */
export function DeleteButton({ label, ...question }: Question & { label: string }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon="trash-2" label={label} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          destructive
          {...question}
          confirmLabel={t('action.delete')}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
