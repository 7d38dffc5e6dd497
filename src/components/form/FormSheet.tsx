import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@components/shared/Sheet';
import type { FormStatus } from '@hooks/useEntryForm';
import { SubmitContext } from './formContext';
import { SubmitBar } from './FormScreen';

/** A short form in a sheet. */
export function FormSheet({
  form,
  submitLabel,
  children,
  ...sheet
}: ComponentProps<typeof Sheet> & { form: FormStatus; submitLabel?: string }) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={<SubmitBar form={form} submitLabel={submitLabel ?? t('action.save')} />}
    >
      <SubmitContext value={form.submit}>{children}</SubmitContext>
    </Sheet>
  );
}
