import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Unit } from '@standmark/domain';
import { DateField } from '@components/form/DateField';
import { Field } from '@components/form/Field';
import { NumberField, TextField } from '@components/form/TextField';
import { Card } from '@components/shared/Card';
import { Choices } from '@components/shared/Choices';
import { Row } from '@components/shared/Layout';
import { Text } from '@components/shared/Text';
import type { BlockForm } from './SiteFields';

/** What a crew and a planner need to know of a block. The first of `units` is the default. */
export function CrewFields({
  form: { control },
  units,
}: {
  form: BlockForm;
  units: readonly Unit[];
}) {
  const { t } = useTranslation(['orders', 'common']);
  const { field, fieldState } = useController({ control, name: 'expectedUnit' });
  const unit = field.value ?? units[0];
  return (
    <Card title={t('block.forCrew')} aside={<Text variant="caption">{t('common:optional')}</Text>}>
      <TextField control={control} name="instructions" label={t('block.instructions')} multiline />
      <NumberField
        control={control}
        name="expectedQuantity"
        label={t('block.expectedQuantity')}
        unit={unit && t(`common:unit.${unit}`)}
      />
      {units.some((other) => other !== unit) && (
        <Field label={t('block.unit')} error={fieldState.error?.message}>
          <Choices
            label={t('block.unit')}
            look="pills"
            columns={2}
            options={units.map((value) => ({ value, label: t(`common:unit.${value}`) }))}
            chosen={unit}
            onChoose={field.onChange}
          />
        </Field>
      )}
      <Row top gap="md">
        <DateField
          grow
          optional
          control={control}
          name="workableFrom"
          label={t('block.workableFrom')}
        />
        <DateField
          grow
          optional
          control={control}
          name="workableUntil"
          label={t('block.workableUntil')}
        />
      </Row>
      <Text variant="caption">{t('block.workableHint')}</Text>
    </Card>
  );
}
