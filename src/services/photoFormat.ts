// How a photo is stored, whichever platform reads it.

const LONGER_SIDE_PX = 2000;
export const JPEG_QUALITY = 0.75;

interface Size {
  width: number;
  height: number;
}

export function storedSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONGER_SIDE_PX / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** A picture's own record of its time and place, under EXIF's names. */
export interface ExifTags {
  DateTimeOriginal?: string;
  OffsetTimeOriginal?: string;
  GPSLatitude?: number;
  GPSLatitudeRef?: string;
  GPSLongitude?: number;
  GPSLongitudeRef?: string;
}
