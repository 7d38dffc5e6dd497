import { useTranslation } from 'react-i18next';
import {
  amountOfWork,
  assumedPerHa,
  changes,
  durationOf,
  orderOfBlock,
  outputOf,
  type Assignment,
  type Block,
  type Resource,
} from '@standmark/domain';
import type { ScreenParams } from '@app-types/navigation';
import { quantityText } from '@components/block/quantityText';
import { ChoiceField } from '@components/form/ChoiceField';
import { DateField } from '@components/form/DateField';
import { FormScreen } from '@components/form/FormScreen';
import { editPlan } from '@components/plan/planEdits';
import { OverlapWarning } from '@components/plan/PlanNotice';
import { blockNameOf, outputText } from '@components/plan/planText';
import { Banner, ProblemBanner } from '@components/shared/Banner';
import { IconButton } from '@components/shared/Button';
import { Card } from '@components/shared/Card';
import { TickRow } from '@components/shared/Choices';
import { Row } from '@components/shared/Layout';
import { GoneScreen } from '@components/shared/Screen';
import { Text } from '@components/shared/Text';
import { useAction } from '@hooks/useAction';
import { useRecords } from '@hooks/useRecords';
import { formatDay } from '@i18n/format';
import { go } from '@services/navigator';
import { ChosenBlocks } from './components/ChosenBlocks';
import { useAssignForm } from './hooks/useAssignForm';
import { resourceOption } from './hooks/useResources';

function Duration({ block, resource }: { block: Block; resource: Resource }) {
  const { t } = useTranslation('plan');
  const { unit } = outputOf(resource);
  const { quantity, isAssumed } = amountOfWork(block, unit);
  return (
    <Row spread>
      <Text variant="caption">
        {t('assign.duration', {
          amount: quantityText(quantity, unit),
          output: outputText(resource),
          days: t('workdays', { count: durationOf(block, resource) }),
        })}{' '}
        {isAssumed && t('assign.assumed', { perHa: quantityText(assumedPerHa[unit], unit) })}
      </Text>
      <IconButton
        kind="inset"
        icon="edit-2"
        label={t('assign.changeOutput')}
        onPress={() => go.to('Resource', { resourceId: resource.id })}
      />
    </Row>
  );
}

export function AssignScreen(params: ScreenParams['Assign']) {
  const { t } = useTranslation(['plan', 'resources']);
  const records = useRecords();
  const removal = useAction();
  const { form, record, blocks, resource, offered, placements, choose, blocksError, isPinned } =
    useAssignForm(params);
  const { control } = form;
  const [block, secondBlock] = blocks;
  const lastDay = secondBlock && placements.at(-1)?.end;
  const isEditing = Boolean(params.assignmentId ?? record);
  const workTypes = new Set(blocks.map(({ id }) => orderOfBlock(records, id)?.workType));
  if (isEditing && !block) return <GoneScreen />;

  const remove = (work: Assignment) =>
    editPlan(() => ({
      edit: { remove: [work.id] },
      change: changes.remove('assignment', work.id),
      message: t('edited.removed', {
        name: blockNameOf(records, work),
        resource: work.resourceName,
      }),
    })).then(() => {
      form.startOver();
      go.back();
    });

  return (
    <FormScreen
      title={t(isEditing ? 'assign.editTitle' : 'assign.title')}
      form={form}
      submitLabel={secondBlock ? t('assign.many', { count: blocks.length }) : t('assign.save')}
      actions={
        record && (
          <IconButton
            icon="trash-2"
            label={t('assign.remove')}
            onPress={() => removal.run(() => remove(record))}
          />
        )
      }
    >
      <ProblemBanner error={removal.error} />
      <ChosenBlocks
        blocks={blocks}
        placements={placements}
        error={blocksError}
        onChange={isEditing ? undefined : (blockIds) => choose({ blockIds })}
      />
      {workTypes.size > 1 && <Banner tone="warning" message={t('assign.mixed')} />}
      <Card>
        <ChoiceField
          control={control}
          name="resourceId"
          label={t('assign.resource')}
          look="pills"
          options={offered.map(resourceOption)}
          onChosen={(resourceId) => choose({ resourceId })}
        />
        {offered.length === 0 && (
          <Banner
            tone="warning"
            message={t('assign.noResource')}
            action={{ label: t('resources:add'), onPress: () => go.to('Resource') }}
          />
        )}
        <Row top>
          <DateField
            grow
            control={control}
            name="start"
            label={t('assign.start')}
            hint={lastDay && t('assign.inARow', { date: formatDay(lastDay) })}
            onChosen={(start) => start && choose({ start })}
          />
          {!secondBlock && (
            <DateField
              grow
              control={control}
              name="end"
              label={t('assign.end')}
              onChosen={(end) => end && choose({ end })}
            />
          )}
        </Row>
        <OverlapWarning records={records} work={form.isSaving ? [] : placements} />
        {block && !secondBlock && resource && <Duration block={block} resource={resource} />}
        <TickRow
          label={t('assign.pin')}
          hint={t('assign.pinHint')}
          checked={isPinned}
          onChange={(pinned) => form.setValue('pinned', pinned)}
        />
      </Card>
    </FormScreen>
  );
}
