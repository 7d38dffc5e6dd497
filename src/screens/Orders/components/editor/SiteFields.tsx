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
import { NumberField } from '@components/form/TextField';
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

function useArea({ control, setValue }: BlockForm) {
  const [boundary, holes, typed] = useWatch({ control, name: ['boundary', 'holes', 'areaHa'] });
  return {
    typed,
    stated: readArea(typed),
    drawn: useMemo(() => drawnArea({ boundary: boundary ?? [], holes }), [boundary, holes]),
    fill: (areaHa?: number) =>
      setValue('areaHa', areaHa ? numberText(areaHa) : '', { shouldValidate: true }),
  };
}

interface BoundaryProps {
  form: BlockForm;
  orderId: string;
  fills: boolean;
}

/** A block's boundary. The area follows it until that is typed over. */
export function BoundaryField({ form, orderId, fills }: BoundaryProps) {
  const { control, setValue, id } = form;
  const records = useRecords();
  const { field, fieldState } = useController({ control, name: 'boundary' });
  const holes = useWatch({ control, name: 'holes' });
  const shape = useMemo(() => ({ boundary: field.value ?? [], holes }), [field.value, holes]);
  const { typed, stated, drawn, fill } = useArea(form);
  const neighbours = useMemo(
    () =>
      records
        .where('block', 'orderId', orderId)
        .filter((block) => block.id !== id)
        .map((block) => blockShape(block)),
    [records, orderId, id],
  );

  function reshape(next: Shape) {
    field.onChange(next.boundary);
    setValue('holes', next.holes ?? undefined);
    if (!typed || (stated && roundedArea(stated) === drawn)) fill(drawnArea(next));
  }
  return (
    <BoundaryEditor
      value={shape}
      onChange={reshape}
      neighbours={neighbours}
      error={fieldState.error?.message}
      fills={fills}
    />
  );
}

export function AreaField({ form }: { form: BlockForm }) {
  const { t } = useTranslation(['orders', 'common']);
  const { control } = form;
  const { stated, drawn, fill } = useArea(form);
  const area = `${numberText(drawn ?? 0)} ${t('common:unit.ha')}`;
  return (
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
          action={{ label: t('block.useDrawnArea', { area }), onPress: () => fill(drawn) }}
        />
      )}
    </Card>
  );
}
