import { useTranslation } from 'react-i18next';
import { Banner, ProblemBanner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Screen, type ScreenProps } from '@components/shared/Screen';
import type { FormStatus } from '@hooks/useEntryForm';
import type { IconName } from '@theme/looks';
import { SubmitContext } from './enterKey';

interface Submitting {
  form: FormStatus;
  submitLabel: string;
  submitIcon?: IconName;
}

/** The foot of a form, on a screen or in a sheet. */
export function SubmitBar({ form, submitLabel, submitIcon = 'check' }: Submitting) {
  return (
    <>
      <ProblemBanner error={form.error} />
      <Button icon={submitIcon} label={submitLabel} busy={form.isSaving} onPress={form.submit} />
    </>
  );
}

export function FormScreen({
  form,
  submitLabel,
  submitIcon,
  children,
  ...screen
}: ScreenProps & Submitting) {
  const { t } = useTranslation();
  return (
    <Screen
      {...screen}
      footer={<SubmitBar form={form} submitLabel={submitLabel} submitIcon={submitIcon} />}
    >
      {form.isRestored && (
        <Banner
          message={t('draftRestored')}
          action={{ label: t('action.startOver'), onPress: form.startOver }}
        />
      )}
      <SubmitContext value={form.submit}>{children}</SubmitContext>
    </Screen>
  );
}
