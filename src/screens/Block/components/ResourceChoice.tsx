import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { assignedResources, canTake, stageOf, type Stage, type WorkLog } from '@standmark/domain';
import { ChoiceField } from '@components/form/ChoiceField';
import { Button } from '@components/shared/Button';
import { useRecords } from '@hooks/useRecords';
import { compareNames } from '@i18n/format';
import { resourceIcons } from '@theme/looks';
import type { Site } from '../hooks/useSite';

/** The block's own resources come first; the rest of the fleet is a tap away. */
export function ResourceChoice({ site: { block, order }, log }: { site: Site; log?: WorkLog }) {
  const { t } = useTranslation('block');
  const records = useRecords();
  const { control, getValues, setValue } = useFormContext<{ resourceId?: string; stage?: Stage }>();
  const [firstId] = useState(() => getValues('resourceId'));
  const [showsAll, setShowsAll] = useState(false);

  const names = assignedResources(records, block.id);
  if (log?.resourceId && log.resourceName) names.set(log.resourceId, log.resourceName);
  const fleet = records.all('resource').filter((resource) => canTake(resource, order.workType));
  for (const { id, name } of fleet) if (showsAll || id === firstId) names.set(id, name);
  if (names.size === 0 && fleet.length === 0) return null;

  const options = [...names]
    .map(([value, label]) => ({
      value,
      label,
      icon: resourceIcons[records.get('resource', value)?.type ?? 'other'],
    }))
    .sort((a, b) => compareNames(a.label, b.label));
  function followStage(id: string) {
    const resource = records.get('resource', id);
    if (resource && getValues('stage')) setValue('stage', stageOf(resource));
  }
  return (
    <>
      <ChoiceField
        control={control}
        name="resourceId"
        label={t('log.resource')}
        look="pills"
        options={[...options, { value: '', label: t('log.noResource') }]}
        onChosen={followStage}
      />
      {fleet.some(({ id }) => !names.has(id)) && (
        <Button kind="quiet" label={t('log.otherResources')} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}
