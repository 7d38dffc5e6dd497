import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { recentFix } from './location';
import { originOf, type Origin } from './photoOrigin';
import { exifOf } from './photoReader';

export type PhotoSource = 'camera' | 'gallery';

export const mayUseCamera = async () => (await requestCameraPermissionsAsync()).granted;

/** Opens the system's camera or gallery. Closing it gives no pictures. */
export async function pickPictures(source: PhotoSource, most: number) {
  const { assets } = await (source === 'camera'
    ? launchCameraAsync()
    : launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: most, exif: true }));
  return assets ?? [];
}

/** What was picked while Android had ended the app to make room for the camera. */
export async function interruptedPictures() {
  const result = await getPendingResultAsync();
  return (result && 'assets' in result && result.assets) || [];
}

/** A picture from the gallery may be from another day and another block, so only its own tags count. */
export async function timeAndPlaceOf(
  picture: ImagePickerAsset,
  source: PhotoSource,
): Promise<Origin> {
  if (source === 'gallery') return exifOf(picture).then(originOf, () => ({}));
  const fix = await recentFix();
  return { lat: fix?.lat, lng: fix?.lng };
}
