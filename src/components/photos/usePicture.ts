import { useEffect, useState } from 'react';
import type { PhotoSize } from '@standmark/domain';
import { useRecords } from '@hooks/useRecords';
import { Unreachable } from '@services/http';
import { online } from '@store/session';
import { replica, useWorkspace } from '@store/workspace';
import { fetchPhoto, storedPhoto } from './photoCache';

/** With neither, the picture is on its way. */
interface Picture {
  uri?: string;
  missing?: 'unsent' | 'unreachable' | 'failed';
}

async function load(id: string, size: PhotoSize, isOnServer: boolean): Promise<Picture> {
  try {
    const uri = await storedPhoto(replica(), id, size);
    if (uri) return { uri };
    if (!isOnServer) return { missing: 'unsent' };
    return { uri: await online((api) => fetchPhoto(replica(), api, id, size)) };
  } catch (error) {
    return { missing: error instanceof Unreachable ? 'unreachable' : 'failed' };
  }
}

/** A photo's picture, from the device or else the server. `id` must not change. */
export function usePicture(id: string, size: PhotoSize) {
  const [picture, setPicture] = useState<Picture>({});
  const isOnServer = useRecords().get('photo', id)?.remoteKey !== undefined;
  const isShown = picture.uri !== undefined;
  // A sync that succeeds is the sign that a failed download is worth another try.
  const lastSyncAt = useWorkspace((state) => (isShown ? undefined : state.lastSyncAt));
  useEffect(() => {
    if (isShown) return;
    void load(id, size, isOnServer).then((loaded) =>
      setPicture((current) => (current.uri ? current : loaded)),
    );
  }, [id, size, isOnServer, isShown, lastSyncAt]);
  return picture;
}
