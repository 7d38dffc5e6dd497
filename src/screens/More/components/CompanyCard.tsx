import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changes, companyFields, type Company, type Module } from '@standmark/domain';
import { CompanyFields } from '@components/company/CompanyFields';
import { FormSheet } from '@components/form/FormSheet';
import { moduleOptions } from '@components/form/options';
import { Badge } from '@components/shared/Badge';
import { Banner } from '@components/shared/Banner';
import { IconButton } from '@components/shared/Button';
import { Card, Divided } from '@components/shared/Card';
import { Row } from '@components/shared/Layout';
import { dotted, ListRow } from '@components/shared/ListRow';
import { PendingBadge } from '@components/status/StateBadges';
import { useEntryForm } from '@hooks/useEntryForm';
import { useMember, useRecords } from '@hooks/useRecords';
import { save } from '@store/workspace';

function OpenWorkWarning({ module }: { module: Module }) {
  const { t } = useTranslation(['more', 'common']);
  const count = useRecords()
    .where('order', 'workType', module)
    .filter(({ status }) => status !== 'completed' && status !== 'rejected').length;
  return count > 0 ? (
    <Banner
      tone="warning"
      message={t('company.hidesWork', { count, module: t(`common:module.${module}`) })}
    />
  ) : null;
}

function CompanySheet({ company, onClose }: { company: Company; onClose: () => void }) {
  const { t } = useTranslation('more');
  const form = useEntryForm({
    schema: companyFields,
    initial: company,
    seen: company,
    onSubmit: (values, seen = company) => save(changes.update('company', seen, values)),
    onDone: onClose,
  });
  const ticked = useWatch({ control: form.control, name: 'modules' });
  return (
    <FormSheet title={t('company.edit')} form={form} onClose={onClose}>
      <CompanyFields control={form.control} kind={company.kind} />
      {company.modules
        .filter((module) => !ticked?.includes(module))
        .map((module) => (
          <OpenWorkWarning key={module} module={module} />
        ))}
    </FormSheet>
  );
}

export function CompanyCard() {
  const { t } = useTranslation('more');
  const { company } = useMember();
  const [isEditing, setEditing] = useState(false);
  return (
    <Card>
      <Divided>
        <ListRow
          icon="briefcase"
          title={company.name}
          subtitle={dotted(
            company.businessId && t('company.businessId', { id: company.businessId }),
            company.country,
          )}
          aside={
            <IconButton
              kind="inset"
              icon="edit-2"
              label={t('company.edit')}
              onPress={() => setEditing(true)}
            />
          }
        />
      </Divided>
      <Row wrap>
        {moduleOptions(company.modules).map(({ value, ...look }) => (
          <Badge key={value} tone="accent" {...look} />
        ))}
        <PendingBadge entity="company" id={company.id} />
      </Row>
      {isEditing && <CompanySheet company={company} onClose={() => setEditing(false)} />}
    </Card>
  );
}
