import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  changes,
  outputUnitsOf,
  resourceFields,
  resourceStatuses,
  resourceTypes,
  workToReplan,
  type Module,
  type Resource,
} from '@standmark/domain';
import type { ScreenParams } from '@app-types/navigation';
import { ChoiceField } from '@components/form/ChoiceField';
import { FormScreen } from '@components/form/FormScreen';
import { moduleOptions } from '@components/form/options';
import { TextField } from '@components/form/TextField';
import { Button } from '@components/shared/Button';
import { Card } from '@components/shared/Card';
import { DeleteButton } from '@components/shared/DeleteButton';
import { Row } from '@components/shared/Layout';
import { Sheet } from '@components/shared/Sheet';
import { Text } from '@components/shared/Text';
import { useRecordForm } from '@hooks/useRecordForm';
import { useActor } from '@hooks/useRecords';
import { today } from '@hooks/useToday';
import { go } from '@services/navigator';
import { replica, save } from '@store/workspace';
import { resourceIcons } from '@theme/looks';
import { ResourceCapacity, ResourceOutages } from './ResourceCapacity';

function DeleteResource({ resource: { id, name } }: { resource: Resource }) {
  const { t } = useTranslation('resources');
  return (
    <DeleteButton
      label={t('remove.action')}
      title={t('remove.title', { name })}
      message={t('remove.message')}
      onConfirm={() => save(changes.remove('resource', id)).then(go.back)}
    />
  );
}

function ReplanOffer({ resource, count }: { resource: Resource; count: number }) {
  const { t } = useTranslation('plan');
  const { id, name } = resource;
  return (
    <Sheet
      title={t('replan.title', { name })}
      onClose={go.back}
      footer={
        <Row wrap>
          <Button grow kind="secondary" label={t('replan.later')} onPress={go.back} />
          <Button
            grow
            icon="zap"
            label={t('replan.action')}
            onPress={() => go.replace('ProposePlan', { replanResourceId: id })}
          />
        </Row>
      }
    >
      <Text>
        {t('replan.affected', { name, count })} {t('replan.hint')}
      </Text>
    </Sheet>
  );
}

export function ResourceScreen({ resourceId, fixChangeId }: ScreenParams['Resource']) {
  const { t } = useTranslation(['resources', 'common']);
  const { visibleModules } = useActor();
  const [stranded, setStranded] = useState(0);
  const form = useRecordForm({
    entity: 'resource',
    schema: resourceFields,
    recordId: resourceId,
    fixChangeId,
    defaults: { status: 'active', module: visibleModules[0] },
    onSaved(id) {
      const { records } = replica().view;
      const saved = records.get('resource', id);
      const count = saved ? workToReplan(records, saved, today()).length : 0;
      if (count > 0) setStranded(count);
      else go.back();
    },
  });
  const { control, record } = form;
  const types = resourceTypes.map((value) => ({
    value,
    label: t(`common:resourceType.${value}`),
    icon: resourceIcons[value],
  }));
  const statuses = resourceStatuses.map((value) => ({ value, label: t(`status.${value}`) }));
  const module = useWatch({ control: form.control, name: 'module' });
  // An output in one module's unit would be misread in another's.
  function resetOutput(chosen: Module) {
    if (chosen === module) return;
    form.setValue('dailyOutput', '');
    form.setValue('outputUnit', outputUnitsOf[chosen][0]);
  }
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
          columns={2}
          options={types}
        />
        <ChoiceField
          control={control}
          name="module"
          label={t('form.module')}
          options={moduleOptions(visibleModules)}
          onChosen={resetOutput}
        />
        <ChoiceField
          control={control}
          name="status"
          label={t('form.status')}
          look="pills"
          columns={2}
          options={statuses}
        />
      </Card>
      <ResourceCapacity control={control} />
      <ResourceOutages control={control} />
      {record && stranded > 0 && <ReplanOffer resource={record} count={stranded} />}
    </FormScreen>
  );
}
