import { useEffect, useEffectEvent, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { plotFields, refinesFix } from '@standmark/domain';
import { z } from 'zod';
import { fromTyped, numberText } from '@hooks/typedValues';
import { usePosition } from '@hooks/usePosition';
import { usePlace, type PlaceFields } from './usePlace';

const accuracyField = z.object({ accuracyM: plotFields.shape.accuracyM });

/**
 * A plot's position follows the GPS until counting begins, and from then on only gets more exact.
 * A position that was typed or saved earlier changes only when the user asks.
 */
export function usePlotPosition(isNew: boolean) {
  const { control, getValues, setValue } = useFormContext<PlaceFields & { stemCount?: string }>();
  const [accuracy, stemCount] = useWatch({ control, name: ['accuracyM', 'stemCount'] });
  const { errors, isSubmitted } = useFormState({ control });
  const { place, setPlace } = usePlace();
  const gps = usePosition();
  const [isEditing, setEditing] = useState(false);
  const { fix } = gps;
  const accuracyM =
    fromTyped(accuracyField, { accuracyM: accuracy }).values?.accuracyM ?? undefined;
  const hasBegun = stemCount !== undefined || isSubmitted;

  function takeFix() {
    if (!fix) return;
    setPlace(fix);
    setValue('accuracyM', numberText(Number(fix.accuracyM.toFixed(1))));
  }

  // Until counting begins the fix stays out of the form, so that a glance at it leaves no draft.
  const follow = useEffectEvent(() => {
    if (!fix || !isNew || isEditing) return;
    const isBlank = !getValues('lat') && !getValues('lng');
    const held = place && accuracyM !== undefined && { ...place, accuracyM };
    if (isBlank ? hasBegun : held && (!hasBegun || refinesFix(held, fix))) takeFix();
  });
  useEffect(() => follow(), [fix, hasBegun]);

  const isLive = isNew && !isEditing && !hasBegun;
  return {
    gps,
    position: place ? { ...place, accuracyM } : isLive ? fix : undefined,
    showsFields: isEditing || gps.status === 'denied' || Boolean(errors.lat ?? errors.lng),
    takeFix,
    edit() {
      if (!place) takeFix();
      setEditing(true);
    },
    onTyped() {
      setValue('accuracyM', '');
      setEditing(true);
    },
  };
}
