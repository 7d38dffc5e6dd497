import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AREA_TOLERANCE_PCT,
  areasDisagree,
  blockFields,
  drawnArea,
  readNumber,
  roundedArea,
  type Shape,
} from '@standmark/domain';
import { NumberField, TextField } from '@components/form/TextField';
import { BoundaryEditor } from '@components/map/BoundaryEditor';
import { blockShape } from '@components/map/features';
import { Banner } from '@components/shared/Banner';
import { Card } from '@components/shared/Card';
import { numberText } from '@hooks/typedValues';
import type { useRecordForm } from '@hooks/useRecordForm';
import { useRecords } from '@hooks/useRecords';

export type BlockForm = ReturnType<typeof useRecordForm<'block', typeof blockFields>>;

const mostHa = blockFields.shape.areaHa.unwrap().maxValue ?? undefined;

function readArea(typed = '') {
  const area = readNumber(typed, mostHa);
  return area.problem ? undefined : area.value;
}

/** A block's name, its boundary, and the area that follows the boundary until it is typed over. */
export function SiteFields({ form, orderId }: { form: BlockForm; orderId: string }) {
  const { t } = useTranslation(['orders', 'common']);
  const { control, setValue, id } = form;
  const records = useRecords();
  const { field, fieldState } = useController({ control, name: 'boundary' });
  const holes = useWatch({ control, name: 'holes' });
  const typedArea = useWatch({ control, name: 'areaHa' });
  const shape = useMemo(() => ({ boundary: field.value ?? [], holes }), [field.value, holes]);
  const drawn = useMemo(() => drawnArea(shape), [shape]);
  const stated = readArea(typedArea);
  const neighbours = useMemo(
    () =>
      records
        .where('block', 'orderId', orderId)
        .filter((block) => block.id !== id)
        .map((block) => blockShape(block)),
    [records, orderId, id],
  );

  const fillArea = (areaHa?: number) =>
    setValue('areaHa', areaHa ? numberText(areaHa) : '', { shouldValidate: true });
  function reshape(next: Shape) {
    field.onChange(next.boundary);
    setValue('holes', next.holes ?? undefined);
    if (!typedArea || (stated && roundedArea(stated) === drawn)) fillArea(drawnArea(next));
  }

  const area = `${numberText(drawn ?? 0)} ${t('common:unit.ha')}`;
  return (
    <>
      <Card>
        <TextField control={control} name="name" label={t('block.name')} />
      </Card>
      <BoundaryEditor
        value={shape}
        onChange={reshape}
        neighbours={neighbours}
        error={fieldState.error?.message}
      />
      <Card>
        <NumberField
          control={control}
          name="areaHa"
          label={t('block.area')}
          unit={t('common:unit.ha')}
          hint={t('block.areaHint')}
        />
        {stated !== undefined && drawn !== undefined && areasDisagree(stated, drawn) && (
          <Banner
            tone="warning"
            message={t('block.areaDiffers', { percent: AREA_TOLERANCE_PCT, area })}
            action={{ label: t('block.useDrawnArea', { area }), onPress: () => fillArea(drawn) }}
          />
        )}
      </Card>
    </>
  );
}
