import ExifReader from 'exifreader';
import type { ImagePickerAsset } from 'expo-image-picker';
import { JPEG_QUALITY, storedSize, type ExifTags } from './photoFormat';

/**
 * The browser scales the picture itself. expo-image-manipulator's web side loops over every pixel
 * in JavaScript, and the page cannot answer meanwhile.
 */
export async function shrink({ uri }: ImagePickerAsset) {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const canvas = Object.assign(document.createElement('canvas'), storedSize(upright));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no memory left for a canvas');
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, canvas.width, canvas.height);
  upright.close();
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

export async function exifOf({ uri }: ImagePickerAsset): Promise<ExifTags> {
  const { exif, gps } = ExifReader.load(await (await fetch(uri)).arrayBuffer(), { expanded: true });
  return {
    DateTimeOriginal: exif?.DateTimeOriginal?.description,
    OffsetTimeOriginal: exif?.OffsetTimeOriginal?.description,
    GPSLatitude: gps?.Latitude,
    GPSLongitude: gps?.Longitude,
  };
}
