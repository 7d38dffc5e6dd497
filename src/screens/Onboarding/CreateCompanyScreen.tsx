import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { companyKinds, newCompany } from '@standmark/domain';
import { CompanyFields } from '@components/company/CompanyFields';
import { ChoiceField } from '@components/form/ChoiceField';
import { FormScreen } from '@components/form/FormScreen';
import { Card } from '@components/shared/Card';
import { useEntryForm } from '@hooks/useEntryForm';
import { changeMembership } from '@store/session';

const kindIcons = { contractor: 'truck', customer: 'clipboard' } as const;

export function CreateCompanyScreen() {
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
    <FormScreen title={t('create.title')} form={form} submitLabel={t('create.title')}>
      <Card>
        <ChoiceField control={control} name="kind" label={t('create.kind')} options={kinds} />
      </Card>
      <Card>
        <CompanyFields control={control} kind={kind} />
      </Card>
    </FormScreen>
  );
}
