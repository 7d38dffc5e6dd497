import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, View } from 'react-native';
import { Banner, ProblemBanner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Column } from '@components/shared/Layout';
import { Screen, type ScreenProps } from '@components/shared/Screen';
import type { FormStatus } from '@hooks/useEntryForm';
import type { IconName } from '@theme/looks';
import { RevealContext, SubmitContext } from './formContext';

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
  const scroller = useRef<ScrollView>(null);
  const fields = useRef<View>(null);
  const reveal = useCallback((field: View) => {
    if (fields.current)
      field.measureLayout(fields.current, (_x, y) => scroller.current?.scrollTo({ y }));
  }, []);
  return (
    <Screen
      {...screen}
      scrollRef={scroller}
      footer={<SubmitBar form={form} submitLabel={submitLabel} submitIcon={submitIcon} />}
    >
      {form.isRestored && (
        <Banner
          message={t('draftRestored')}
          action={{ label: t('action.startOver'), onPress: form.startOver }}
        />
      )}
      <SubmitContext value={form.submit}>
        <RevealContext value={reveal}>
          {/* After "Start over", a field that is still mounted would show the value that it began with. */}
          <Column key={form.draftId} ref={fields}>
            {children}
          </Column>
        </RevealContext>
      </SubmitContext>
    </Screen>
  );
}
