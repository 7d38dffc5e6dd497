import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  changes,
  resourceFields,
  resourceStatuses,
  resourceTypes,
  type Resource,
} from '@standmark/domain';
import type { ScreenParams } from '@app-types/navigation';
import { ChoiceField } from '@components/form/ChoiceField';
import { FormScreen } from '@components/form/FormScreen';
import { moduleOptions } from '@components/form/options';
import { TextField } from '@components/form/TextField';
import { IconButton } from '@components/shared/Button';
import { Card } from '@components/shared/Card';
import { ConfirmDialog } from '@components/shared/ConfirmDialog';
import { useRecordForm } from '@hooks/useRecordForm';
import { useActor } from '@hooks/useRecords';
import { go } from '@services/navigator';
import { save } from '@store/workspace';
import { resourceIcons } from '@theme/looks';

function DeleteResource({ resource }: { resource: Resource }) {
  const { t } = useTranslation(['resources', 'common']);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton icon="trash-2" label={t('remove.action')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          destructive
          title={t('remove.title', { name: resource.name })}
          message={t('remove.message')}
          confirmLabel={t('common:action.delete')}
          onConfirm={() => save(changes.remove('resource', resource.id)).then(go.back)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function ResourceScreen({ resourceId, fixChangeId }: ScreenParams['Resource']) {
  const { t } = useTranslation(['resources', 'common']);
  const { visibleModules } = useActor();
  const form = useRecordForm({
    entity: 'resource',
    schema: resourceFields,
    recordId: resourceId,
    fixChangeId,
    defaults: { status: 'active', module: visibleModules[0] },
    onSaved: go.back,
  });
  const { control, record } = form;
  const types = resourceTypes.map((value) => ({
    value,
    label: t(`common:resourceType.${value}`),
    icon: resourceIcons[value],
  }));
  const statuses = resourceStatuses.map((value) => ({ value, label: t(`status.${value}`) }));
  return (
    <FormScreen
      title={t(resourceId ? 'form.editTitle' : 'form.newTitle')}
      actions={record && <DeleteResource resource={record} />}
      form={form}
      submitLabel={t('form.save')}
    >
      <Card>
        <TextField control={control} name="name" label={t('form.name')} />
        <ChoiceField
          control={control}
          name="type"
          label={t('form.type')}
          look="pills"
          options={types}
        />
        <ChoiceField
          control={control}
          name="module"
          label={t('form.module')}
          options={moduleOptions(visibleModules)}
        />
        <ChoiceField
          control={control}
          name="status"
          label={t('form.status')}
          look="pills"
          options={statuses}
        />
      </Card>
    </FormScreen>
  );
}
