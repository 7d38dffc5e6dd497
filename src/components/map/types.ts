import type { LatLng, Shape } from '@standmark/domain';
import type { IconName } from '@theme/looks';
import type { Tone } from '@theme/tokens';

export interface MapShape extends Shape {
  id: string;
  tone: Tone;
  label?: string;
  /** Says what the tone says, for those who cannot tell the colours apart. */
  icon?: IconName;
  emphasis?: 'selected' | 'faint';
}

export interface MapPin {
  id: string;
  position: LatLng;
  tone: Tone;
  /** For screen readers. */
  title: string;
  text?: string;
  icon?: IconName;
  hollow?: boolean;
  /** Left out until the map is close enough for it to cover no earlier pin. */
  givesWay?: boolean;
}

export interface MapLine {
  id: string;
  points: LatLng[];
  tone: Tone;
}

/** A point that can be dragged: a corner, or the middle of an edge, which adds a corner. */
export interface MapHandle {
  id: string;
  position: LatLng;
  kind: 'corner' | 'selected' | 'middle';
  title: string;
  onPress(): void;
  onDrag(position: LatLng): void;
  onDrop(position: LatLng): void;
}
