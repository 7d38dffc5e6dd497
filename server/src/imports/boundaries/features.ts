// What every format is read into.
import { readFile } from 'node:fs/promises';
import { parse } from 'node:path';
import type { PreviewLayer } from '@standmark/domain';
import { notUtf8 } from '../problems';
import type { Source } from './archive';

/** GeoJSON's feature in WGS 84, with nothing checked yet. */
export interface Feature {
  geometry?: unknown;
  properties?: Record<string, unknown> | null;
}

export interface FeatureLayer extends Omit<PreviewLayer, 'blocks'> {
  features: Feature[];
  /** Lines from a GPS receiver count as boundaries, however far apart they end. */
  isWalked?: boolean;
}

export const WGS84 = 'WGS 84';

export const nameOf = ({ fileName }: Source) => parse(fileName).name;

export async function readText({ path }: Source) {
  const bytes = await readFile(path);
  try {
    // As a stream, so that a file cut in mid-character is reported as cut short.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true }).trim();
  } catch {
    throw notUtf8();
  }
}
