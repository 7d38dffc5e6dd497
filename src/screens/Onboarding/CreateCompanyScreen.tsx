import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { companyKinds, modules, newCompany } from '@standmark/domain';
import { ChoiceField } from '@components/form/ChoiceField';
import { FormScreen } from '@components/form/FormScreen';
import { moduleOptions } from '@components/form/options';
import { TextField } from '@components/form/TextField';
import { Card } from '@components/shared/Card';
import { useEntryForm } from '@hooks/useEntryForm';
import { changeMembership } from '@store/session';

const kindIcons = { contractor: 'truck', customer: 'clipboard' } as const;

export function CreateCompanyScreen({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation(['onboarding', 'common']);
  const form = useEntryForm({
    schema: newCompany,
    initial: { kind: 'contractor' },
    onSubmit: (values) => changeMembership((api) => api.createCompany(values)),
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' }) ?? 'contractor';
  const kinds = companyKinds.map((value) => ({
    value,
    label: t(`common:companyKind.${value}`),
    hint: t(`create.kindHint.${value}`),
    icon: kindIcons[value],
  }));
  return (
    <FormScreen
      title={t('create.title')}
      onBack={onBack}
      form={form}
      submitLabel={t('create.title')}
    >
      <Card>
        <ChoiceField control={control} name="kind" label={t('create.kind')} options={kinds} />
      </Card>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('company.name')}
          autoComplete="organization"
        />
        <TextField
          control={control}
          name="businessId"
          label={t('company.businessId')}
          autoCorrect={false}
        />
        <TextField control={control} name="country" label={t('company.country')} />
      </Card>
      <Card>
        <ChoiceField
          multiple
          control={control}
          name="modules"
          label={t('company.modules')}
          hint={t(`company.modulesHint.${kind}`)}
          options={moduleOptions(modules)}
        />
      </Card>
    </FormScreen>
  );
}
