import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { modules, rolesOf, userFields, type Company, type User } from '@standmark/domain';
import { ChoiceField } from '@components/form/ChoiceField';
import { moduleOptions } from '@components/form/options';
import { dotted } from '@components/shared/ListRow';
import type { Typed } from '@hooks/typedValues';
import { i18n } from '@i18n/index';

/** The role and modules of a user or an invite. */
export const accessFields = userFields.pick({ role: true, modules: true });
type Access = z.output<typeof accessFields>;

const roleIcons = {
  admin: 'briefcase',
  planner: 'calendar',
  field: 'truck',
  customer_inspector: 'check-circle',
} as const;

export function accessText({ role, modules: own }: Pick<User, 'role' | 'modules'>) {
  const moduleNames =
    own?.map((module) => i18n.t(`module.${module}`)).join(', ') ??
    i18n.t('users.allModules', { ns: 'more' });
  return dotted(i18n.t(`role.${role}`), role === 'field' && moduleNames);
}

/** Ticking all of the company's modules is stored as no list, which also covers those added later. */
export const accessToStore = ({ role, modules: ticked }: Access, company: Company) => ({
  role,
  modules:
    role === 'field' && company.modules.some((module) => !ticked?.includes(module)) ? ticked : null,
});

export function AccessFields({
  control,
  company,
}: {
  control: Control<Typed<Access>, unknown, Access>;
  company: Company;
}) {
  const { t } = useTranslation(['more', 'common']);
  const [role, ticked] = useWatch({ control, name: ['role', 'modules'] });
  const roles = rolesOf[company.kind].map((value) => ({
    value,
    label: t(`common:role.${value}`),
    hint: t(`users.roleHint.${value}`),
    icon: roleIcons[value],
  }));
  const offered = modules.filter(
    (module) => company.modules.includes(module) || ticked?.includes(module),
  );
  return (
    <>
      <ChoiceField control={control} name="role" label={t('users.role')} options={roles} />
      {role === 'field' && (
        <ChoiceField
          multiple
          control={control}
          name="modules"
          label={t('users.modules')}
          hint={t('users.modulesHint')}
          options={moduleOptions(offered)}
        />
      )}
    </>
  );
}
