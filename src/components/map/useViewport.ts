import { useMemo, useState } from 'react';
import { closeOn, fitted, toWorld, type Box, type Camera, type Size } from './scene/viewport';

/** Where a map starts when it knows of no place at all: forest in central Finland. */
export const DEFAULT_PLACE = { lat: 62.5, lng: 25.5 };
const DEFAULT_CAMERA = closeOn(toWorld(DEFAULT_PLACE));

/** Keeps `box` in view until the map is moved, and again whenever `subject` changes. */
export function useViewport(size: Size | undefined, box: Box | undefined, subject: string) {
  const [moved, setMoved] = useState<Camera & { subject: string }>();
  if (moved && moved.subject !== subject) setMoved(undefined);
  const view = useMemo(() => {
    if (!size) return undefined;
    const { centre, zoom } = moved ?? (box ? fitted(box, size) : DEFAULT_CAMERA);
    return { ...size, centre, zoom };
  }, [size, moved, box]);
  return {
    view,
    moveTo: (camera: Camera) => setMoved({ ...camera, subject }),
    fit: () => setMoved(undefined),
  };
}
