import { useFormContext, useWatch } from 'react-hook-form';
import { pointSchema, type LatLng } from '@standmark/domain';
import { fromTyped, numberText } from '@hooks/typedValues';

export interface PlaceFields {
  lat?: string;
  lng?: string;
  accuracyM?: string;
}

/** Six decimals are about 10 cm. */
const degreesText = (degrees: number) => numberText(Number(degrees.toFixed(6)));

/** The latitude and longitude of the surrounding form. `place` is missing until both can be read. */
export function usePlace() {
  const { control, setValue, clearErrors } = useFormContext<PlaceFields>();
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  return {
    place: fromTyped(pointSchema, { lat, lng }).values,
    setPlace(place: LatLng | undefined) {
      for (const axis of ['lat', 'lng'] as const)
        setValue(axis, place ? degreesText(place[axis]) : '');
      clearErrors(['lat', 'lng']);
    },
  };
}
