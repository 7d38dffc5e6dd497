// What `MapView` asks of a renderer, and the paint that all of them use.
import type { LatLng } from '@standmark/domain';
import type { Fix } from '@services/location';
import { tones } from '@theme/tokens';
import type { Scene } from './scene/scene';
import type { Camera, Viewport } from './scene/viewport';
import type { MapHandle, MapLine, MapShape } from './types';

export interface Picture {
  view: Viewport;
  scene: Scene;
  lines: readonly MapLine[];
  handles: MapHandle[];
  fix?: Fix;
  isSatellite?: boolean;
}

export interface RendererProps extends Picture {
  /** The map lies in a page that scrolls, and leaves the wheel and upright swipes to it. */
  sharesScroll: boolean;
  onMove(camera: Camera): void;
  onPress(place: LatLng): void;
}

export interface GoogleProps extends RendererProps {
  apiKey: string;
  onTiles(): void;
  onFailure(): void;
}

const weights = {
  faint: { strokeWidth: 1.25, alpha: '14' },
  normal: { strokeWidth: 2, alpha: '2B' },
  selected: { strokeWidth: 3, alpha: '33' },
};

/** The inks are too dark to show against a forest seen from above. */
export function shapePaint({ tone, emphasis }: MapShape, isSatellite?: boolean) {
  const { strokeWidth, alpha } = weights[emphasis ?? 'normal'];
  const { ink, tint } = tones[tone];
  return { stroke: isSatellite ? tint : ink, strokeWidth, fill: ink + alpha };
}

export const LINE_WIDTH = 4;
export const ACCURACY_FILL = `${tones.info.ink}2B`;
