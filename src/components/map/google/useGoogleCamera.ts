import { useEffect, useEffectEvent, useRef } from 'react';
import type { LatLng } from '@standmark/domain';
import type { RendererProps } from '../renderer';
import { fromWorld, pxBetween, toWorld, worldPx, type Camera } from '../scene/viewport';

/** Google rounds the camera that it is given. */
const isSame = (a: Camera, b: Camera) =>
  Math.abs(a.zoom - b.zoom) < 0.02 && pxBetween(a.centre, b.centre) * worldPx(a.zoom) < 2;

/**
 * Keeps Google's camera and ours in step, without either echoing the other's moves. Gives the
 * function to call when Google's has come to rest.
 */
export function useGoogleCamera(
  { view, onMove }: Pick<RendererProps, 'view' | 'onMove'>,
  isReady: boolean,
  moveGoogle: (centre: LatLng, zoom: number) => void,
) {
  const { zoom } = view;
  const { x, y } = view.centre;
  const googles = useRef<Camera>(undefined);
  const move = useEffectEvent(moveGoogle);
  useEffect(() => {
    const ours = { centre: { x, y }, zoom };
    if (!isReady || (googles.current && isSame(googles.current, ours))) return;
    googles.current = ours;
    move(fromWorld(ours.centre), zoom);
  }, [isReady, x, y, zoom]);

  return (centre: LatLng, zoomAtRest: number) => {
    if (!googles.current) return;
    googles.current = { centre: toWorld(centre), zoom: zoomAtRest };
    if (!isSame(googles.current, view)) onMove(googles.current);
  };
}
