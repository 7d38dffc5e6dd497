import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { JPEG_QUALITY, storedSize, type ExifTags } from './photoFormat';

/** The address of an upright JPEG of the stored size. Loading turns the picture by its EXIF tag. */
export async function shrink({ uri }: ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const small = await context.resize(storedSize(upright)).renderAsync();
  const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A camera's bitmap takes some 50 MB that the garbage collector does not know of.
  for (const held of [small, upright, context]) held.release();
  return saved.uri;
}

export const exifOf = async (asset: ImagePickerAsset): Promise<ExifTags> => asset.exif ?? {};
