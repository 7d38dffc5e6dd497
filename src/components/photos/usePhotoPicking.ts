import type { ImagePickerAsset } from 'expo-image-picker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits, type NewPhoto } from '@standmark/domain';
import { keep, kept } from '@hooks/useKept';
import {
  interruptedPictures,
  mayUseCamera,
  pickPictures,
  timeAndPlaceOf,
  type PhotoSource,
} from '@services/photoPicker';
import { shrink } from '@services/photoReader';
import { addNotice } from '@store/notices';
import { newId, services } from '@store/services';
import { replica } from '@store/workspace';
import { photoFileName } from '@sync/replica';
import { forgetPhoto } from './photoCache';

export interface Attachments {
  photoIds?: string[];
  /** Those that are new in this form. */
  photos?: NewPhoto[];
}

export interface PickingOptions {
  /** Tells this form from others, for a picture that arrives after the app was ended. */
  formKey: string;
  /** Gets the work on picked pictures, for a save to wait for. It ends false if one was left out. */
  onAdding(added: Promise<boolean>): void;
}

const OPEN_PICKER = 'openPicker';
type OpenPicker = { formKey: string; source: PhotoSource };

/** Adds pictures to the surrounding form, each stored on the device before the form lists it. */
export function usePhotoPicking({ formKey, onAdding }: PickingOptions) {
  const { t } = useTranslation(['photos', 'common', 'rules']);
  const { getValues, setValue } = useFormContext<Attachments>();
  const [adding, setAdding] = useState<PhotoSource>();
  const [problem, setProblem] = useState<string>();
  const [isCameraRefused, setCameraRefused] = useState(false);
  const room = () => limits.photosPerRecord - (getValues('photoIds')?.length ?? 0);

  /** Gives the reason when the picture is left out. */
  async function addOne(picture: ImagePickerAsset, source: PhotoSource) {
    if (room() <= 0) return t('rules:too_many_photos');
    const photo = { id: newId(), takenAt: services().clock().toISOString() };
    const [uri, origin] = await Promise.all([
      shrink(picture).catch(() => undefined),
      timeAndPlaceOf(picture, source),
    ]);
    if (!uri) return t('unreadable');
    try {
      await replica().photos.keep(photoFileName(photo.id), uri);
    } catch {
      return t('common:problem.storage');
    }
    setValue('photos', [...(getValues('photos') ?? []), { ...photo, ...origin }]);
    setValue('photoIds', [...(getValues('photoIds') ?? []), photo.id]);
    return undefined;
  }

  async function addAll(pictures: ImagePickerAsset[], source: PhotoSource) {
    let reason: string | undefined;
    setAdding(source);
    for (const picture of pictures) reason = (await addOne(picture, source)) ?? reason;
    setAdding(undefined);
    setProblem(reason);
    return reason === undefined;
  }

  const receive = (picked: Promise<ImagePickerAsset[]>, source: PhotoSource) =>
    picked
      .then((pictures) => onAdding(addAll(pictures, source)))
      .catch(() => (source === 'camera' ? setCameraRefused(true) : setProblem(t('unreadable'))))
      .finally(() => keep(OPEN_PICKER, undefined));

  async function pick(source: PhotoSource) {
    const isRefused = source === 'camera' && !(await mayUseCamera());
    setCameraRefused(isRefused);
    setProblem(room() > 0 ? undefined : t('rules:too_many_photos'));
    if (isRefused || room() <= 0) return;
    // Not awaited: a browser opens its picker only right after the tap.
    void keep(OPEN_PICKER, { formKey, source } satisfies OpenPicker);
    await receive(pickPictures(source, room()), source);
  }

  function remove(id: string) {
    const { photoIds = [], photos = [] } = getValues();
    setValue(
      'photoIds',
      photoIds.filter((other) => other !== id),
    );
    if (!photos.some((photo) => photo.id === id)) return;
    setValue(
      'photos',
      photos.filter((photo) => photo.id !== id),
    );
    forgetPhoto(replica(), id).catch(addNotice);
  }

  const resume = useEffectEvent(async () => {
    const open = kept<OpenPicker>(OPEN_PICKER);
    if (open?.formKey === formKey) await receive(interruptedPictures(), open.source);
  });
  useEffect(() => void resume(), []);

  return { pick, remove, adding, problem, isCameraRefused };
}
