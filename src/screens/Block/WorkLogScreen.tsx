import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  isContractor,
  logDefaults,
  stages,
  unitsOf,
  workLogFields,
  type WorkLog,
} from '@standmark/domain';
import type { ScreenParams } from '@app-types/navigation';
import { quantityText } from '@components/block/quantityText';
import { ChoiceField } from '@components/form/ChoiceField';
import { DateField } from '@components/form/DateField';
import { NumberField } from '@components/form/TextField';
import { LogSplit } from '@components/imports/LogSplit';
import { Card } from '@components/shared/Card';
import { Row } from '@components/shared/Layout';
import { GoneScreen, Screen } from '@components/shared/Screen';
import { useRecordForm } from '@hooks/useRecordForm';
import { useActor, useOpeningValue } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { formatDay } from '@i18n/format';
import { go } from '@services/navigator';
import { EntryFacts } from './components/EntryFacts';
import { EntryScreen } from './components/EntryScreen';
import { ResourceChoice } from './components/ResourceChoice';
import { stageLooks } from './components/stageLooks';
import { useReadOnlyEntry } from './hooks/useReadOnlyEntry';
import { useSite } from './hooks/useSite';

function WorkLogForm({ blockId, logId, fixChangeId }: ScreenParams['WorkLog']) {
  const { t } = useTranslation(['block', 'common']);
  const actor = useActor();
  const today = useToday();
  const { site } = useSite(blockId);
  const defaults = useOpeningValue(
    (records) => site && logDefaults(records, actor.id, site.block, site.order),
  );
  const entry = { entity: 'workLog', recordId: logId, fixChangeId } as const;
  const form = useRecordForm({
    ...entry,
    schema: workLogFields,
    parent: { blockId },
    defaults: { ...defaults, date: today },
    onSaved: go.back,
  });
  const { control } = form;
  const [unit, date = today] = useWatch({ control, name: ['unit', 'date'] });
  const units = site ? unitsOf[site.order.workType] : [];
  return (
    <FormProvider {...form}>
      <EntryScreen
        {...{ ...entry, blockId, form }}
        title={t(logId ? 'log.title' : 'log.add')}
        subtitle={site?.block.name}
      >
        <Card>
          <Row top>
            <NumberField
              grow
              autoFocus={!logId}
              control={control}
              name="hours"
              label={t('log.hours')}
              unit={t('common:unit.h')}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('quantity')}
            />
            <NumberField
              grow
              control={control}
              name="quantity"
              label={t('log.quantity')}
              unit={unit && t(`common:unit.${unit}`)}
            />
          </Row>
          {units.length > 1 && (
            <ChoiceField
              control={control}
              name="unit"
              label={t('log.unit')}
              look="pills"
              columns={2}
              options={units.map((value) => ({ value, label: t(`common:unit.${value}`) }))}
            />
          )}
          {unit === 'm3' && (
            <ChoiceField
              control={control}
              name="stage"
              label={t('log.stage')}
              look="pills"
              columns={2}
              options={stages.map((value) => ({
                value,
                label: t(`common:stage.${value}`),
                icon: stageLooks[value].icon,
              }))}
            />
          )}
        </Card>
        <Card>
          <DateField
            control={control}
            name="date"
            label={t('log.date')}
            hint={date > today ? t('log.futureDate') : undefined}
          />
          {site && <ResourceChoice site={site} log={form.record} />}
        </Card>
        <LogSplit log={form.record} />
      </EntryScreen>
    </FormProvider>
  );
}

function WorkLogDetails({ log }: { log: WorkLog }) {
  const { t } = useTranslation(['block', 'common']);
  const { site } = useSite(log.blockId);
  return (
    <Screen title={t('log.title')} subtitle={site?.block.name}>
      <EntryFacts
        entry={log}
        facts={[
          [t('log.date'), formatDay(log.date)],
          [t('log.hours'), log.hours !== undefined && quantityText(log.hours, 'h')],
          [t('log.quantity'), quantityText(log.quantity, log.unit)],
          [t('log.stage'), log.stage && t(`common:stage.${log.stage}`)],
          [t('log.resource'), log.resourceName],
        ]}
      />
      <LogSplit log={log} />
    </Screen>
  );
}

export function WorkLogScreen(params: ScreenParams['WorkLog']) {
  const actor = useActor();
  const log = useReadOnlyEntry('workLog', params.logId);
  if (log) return <WorkLogDetails log={log} />;
  return isContractor(actor) ? <WorkLogForm {...params} /> : <GoneScreen />;
}
