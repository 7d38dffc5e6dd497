import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  defaultWorkdays,
  outputOf,
  outputUnitsOf,
  period,
  type Period,
  type resourceFields,
} from '@standmark/domain';
import { DateField } from '@components/form/DateField';
import { Field, type Bound } from '@components/form/Field';
import { FormSheet } from '@components/form/FormSheet';
import { NumberField } from '@components/form/TextField';
import { outputText } from '@components/plan/planText';
import { Button, IconButton } from '@components/shared/Button';
import { Card, Divided } from '@components/shared/Card';
import { Choices, toggled } from '@components/shared/Choices';
import { Row } from '@components/shared/Layout';
import { ListRow } from '@components/shared/ListRow';
import { Text } from '@components/shared/Text';
import type { Typed } from '@hooks/typedValues';
import { useEntryForm } from '@hooks/useEntryForm';
import { today } from '@hooks/useToday';
import { formatPeriod, weekdayNames } from '@i18n/format';

type Schema = typeof resourceFields;
type Props = Pick<Bound<Typed<z.input<Schema>>, z.output<Schema>>, 'control'>;

/** Daily output and working days, showing the defaults that hold until they are changed. */
export function ResourceCapacity({ control }: Props) {
  const { t } = useTranslation(['resources', 'common']);
  const [type = 'harvester', module] = useWatch({ control, name: ['type', 'module'] });
  const outputUnit = useController({ control, name: 'outputUnit' });
  const workdays = useController({ control, name: 'workdays' });
  if (!module) return null;
  const byDefault = { type, module, outputUnit: outputUnit.field.value };
  const { unit } = outputOf(byDefault);
  const days = workdays.field.value ?? defaultWorkdays;
  return (
    <Card title={t('form.capacity')}>
      <NumberField
        optional
        control={control}
        name="dailyOutput"
        label={t('form.output')}
        unit={t('aDay', { amount: t(`common:unit.${unit}`) })}
        hint={t('form.outputHint', { output: outputText(byDefault) })}
      />
      <Field label={t('form.outputUnit')} error={outputUnit.fieldState.error?.message}>
        <Choices
          look="pills"
          columns={2}
          label={t('form.outputUnit')}
          options={outputUnitsOf[module].map((value) => ({
            value,
            label: t(`common:unit.${value}`),
          }))}
          chosen={unit}
          onChoose={outputUnit.field.onChange}
        />
      </Field>
      <Field label={t('form.workdays')} error={workdays.fieldState.error?.message}>
        <Choices<number>
          look="pills"
          columns={4}
          label={t('form.workdays')}
          options={weekdayNames()}
          chosen={days}
          onChoose={(day) => workdays.field.onChange(toggled(days, day).sort())}
        />
      </Field>
    </Card>
  );
}

function NewOutage({ onAdd, onClose }: { onAdd: (outage: Period) => void; onClose: () => void }) {
  const { t } = useTranslation(['resources', 'common']);
  const form = useEntryForm({
    schema: period,
    initial: { start: today() },
    onSubmit: async (outage) => onAdd(outage),
    onDone: onClose,
  });
  return (
    <FormSheet
      title={t('outage.add')}
      onClose={onClose}
      form={form}
      submitLabel={t('common:action.done')}
    >
      <Row top>
        <DateField grow control={form.control} name="start" label={t('outage.first')} />
        <DateField grow control={form.control} name="end" label={t('outage.last')} />
      </Row>
    </FormSheet>
  );
}

export function ResourceOutages({ control }: Props) {
  const { t } = useTranslation('resources');
  const { field, fieldState } = useController({ control, name: 'outages' });
  const [isAdding, setAdding] = useState(false);
  const outages = field.value ?? [];
  const add = (outage: Period) =>
    field.onChange([...outages, outage].sort((a, b) => a.start.localeCompare(b.start)));
  return (
    <Card title={t('outage.title')}>
      <Text variant="caption" ink={fieldState.error && 'danger'}>
        {fieldState.error?.message ?? t('outage.hint')}
      </Text>
      {outages.length > 0 && (
        <Divided>
          {outages.map((outage, index) => (
            <ListRow
              key={index}
              icon="tool"
              tone="warning"
              title={formatPeriod(outage)}
              aside={
                <IconButton
                  kind="quiet"
                  icon="x"
                  label={t('outage.remove', { period: formatPeriod(outage) })}
                  onPress={() => field.onChange(toggled(outages, outage))}
                />
              }
            />
          ))}
        </Divided>
      )}
      <Button kind="inset" icon="plus" label={t('outage.add')} onPress={() => setAdding(true)} />
      {isAdding && <NewOutage onAdd={add} onClose={() => setAdding(false)} />}
    </Card>
  );
}
