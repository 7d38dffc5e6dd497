import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { modules, type CompanyKind } from '@standmark/domain';
import { ChoiceField } from '@components/form/ChoiceField';
import { moduleOptions } from '@components/form/options';
import { TextField } from '@components/form/TextField';

/** For a form on `companyFields` or `newCompany`. */
export function CompanyFields<Fields extends FieldValues, Output>({
  control,
  kind,
}: {
  control: Control<Fields, unknown, Output>;
  kind: CompanyKind;
}) {
  const { t } = useTranslation('onboarding');
  const field = (name: 'name' | 'businessId' | 'country' | 'modules') => ({
    control,
    name: name as Path<Fields>,
    label: t(`company.${name}`),
  });
  return (
    <>
      <TextField {...field('name')} autoComplete="organization" />
      <TextField {...field('businessId')} autoCorrect={false} />
      <TextField {...field('country')} />
      <ChoiceField
        {...field('modules')}
        multiple
        hint={t(`company.modulesHint.${kind}`)}
        options={moduleOptions(modules)}
      />
    </>
  );
}
