import { parseISO } from 'date-fns/parseISO';
import { photoFields, pointSchema, type NewPhoto } from '@standmark/domain';
import type { ExifTags } from './photoFormat';

export type Origin = Omit<NewPhoto, 'id'>;

/** iOS gives degrees without their sign, and Android with it. */
const signed = (degrees: number | undefined, hemisphere: string | undefined) =>
  degrees && (hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(degrees) : degrees);

/** When and where a picture says that it was taken. A time with no offset is the device's own. */
export function originOf(tags: ExifTags): Origin {
  const time = (tags.DateTimeOriginal ?? '').replace(/^(\d{4}):(\d\d):/, '$1-$2-');
  const takenAt = parseISO(time + (tags.OffsetTimeOriginal ?? '')).toJSON();
  const lat = signed(tags.GPSLatitude, tags.GPSLatitudeRef);
  const lng = signed(tags.GPSLongitude, tags.GPSLongitudeRef);
  return {
    ...photoFields.safeParse({ takenAt }).data,
    // Android hides a picture's place by giving it as 0, 0.
    ...(lat || lng ? pointSchema.safeParse({ lat, lng }).data : undefined),
  };
}
