import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { epsgCode } from '@standmark/domain';
import { Field } from '@components/form/Field';
import { Input } from '@components/form/TextField';
import { Banner } from '@components/shared/Banner';
import { Button } from '@components/shared/Button';
import { Card } from '@components/shared/Card';
import { Choices } from '@components/shared/Choices';
import { Screen } from '@components/shared/Screen';
import { StepHeader } from '@components/shared/StepHeader';
import type { FileReading } from './useFilePreview';

const commonGrids = ['3067', '3006', '25832', '25833', '3301', '3059', '27700', '2157'] as const;

interface Props {
  steps: string[];
  reading: FileReading;
  /** Why the server cannot place the file. */
  reason: string;
}

export function CrsStep({ steps, reading, reason }: Props) {
  const { t } = useTranslation('imports');
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  function choose(text: string) {
    setCode(text);
    setError(undefined);
  }
  const submit = () =>
    epsgCode.safeParse(code).data ? reading.readIn(code) : setError(t('crs.invalid'));

  return (
    <Screen
      title={t('boundaries.title')}
      subtitle={reading.file?.name}
      onBack={reading.reset}
      footer={<Button icon="map-pin" label={t('crs.submit')} onPress={submit} />}
    >
      <StepHeader steps={steps} current={0} />
      <Banner tone="warning" message={reason} />
      <Card title={t('crs.question')}>
        <Field label={t('crs.common')}>
          <Choices<string>
            label={t('crs.common')}
            look="pills"
            columns={2}
            options={commonGrids.map((value) => ({ value, label: t(`crs.grid.epsg${value}`) }))}
            chosen={code}
            onChoose={choose}
          />
        </Field>
        <Input
          label={t('crs.code')}
          hint={t('crs.hint')}
          error={error}
          inputMode="numeric"
          value={code}
          onChangeText={choose}
          onSubmitEditing={submit}
        />
      </Card>
    </Screen>
  );
}
