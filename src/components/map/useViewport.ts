import { useCallback, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { closeOn, fitted, toWorld, type Box, type Camera, type Size } from './scene/viewport';

/** Where a map starts when it knows of no place at all: forest in central Finland. */
export const DEFAULT_PLACE = { lat: 62.5, lng: 25.5 };
const DEFAULT_CAMERA = closeOn(toWorld(DEFAULT_PLACE));

/** Keeps `box` in view until the map is moved, and again whenever `subject` changes. */
export function useViewport(box: Box | undefined, subject: string) {
  const [size, setSize] = useState<Size>();
  const [moved, setMoved] = useState<Camera & { subject: string }>();
  if (moved && moved.subject !== subject) setMoved(undefined);
  const { centre, zoom } = moved ?? (box && size ? fitted(box, size) : DEFAULT_CAMERA);
  return {
    view: useMemo(() => size && { ...size, centre, zoom }, [size, centre, zoom]),
    moveTo: useCallback((camera: Camera) => setMoved({ ...camera, subject }), [subject]),
    fit: () => setMoved(undefined),
    onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      const { width, height } = layout;
      // A covered screen measures as nothing in a browser.
      if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) {
        setSize({ width, height });
      }
    },
  };
}
