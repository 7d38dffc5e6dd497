import type { LatLng } from '@standmark/domain';

export interface Fix extends LatLng {
  accuracyM: number;
}

export interface Position {
  status: 'searching' | 'found' | 'denied' | 'unavailable';
  fix?: Fix;
}

export interface Reading {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

/** Starts the device's receiver, and gives the way to stop it. */
export type OpenReceiver = (listener: {
  /** Whether the user may be asked for permission. */
  mayAsk: boolean;
  onReading(reading: Reading): void;
  onFailure(status: 'denied' | 'unavailable'): void;
}) => Promise<{ remove(): void } | void>;
