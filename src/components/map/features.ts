// The app's records as things on a map.
import type { Block, Note, QualityPlot } from '@standmark/domain';
import { formatStems } from '@i18n/format';
import { i18n } from '@i18n/index';
import { blockStateLooks, noteLook } from '@theme/looks';
import type { MapPin, MapShape } from './types';

export const blockShape = ({ id, name, boundary, holes, state }: Block): MapShape => ({
  id,
  boundary,
  holes,
  label: name,
  tone: blockStateLooks[state].tone,
  icon: blockStateLooks[state].icon,
});

export function plotPin({ id, lat, lng, stemsPerHa }: QualityPlot, number?: number): MapPin {
  const about = { ns: 'map', stems: formatStems(stemsPerHa) } as const;
  const title =
    number === undefined ? i18n.t('plot', about) : i18n.t('numberedPlot', { ...about, number });
  return { id, position: { lat, lng }, tone: 'accent', title, text: number?.toString() };
}

/** A pin for each note that has a place. */
export const notePins = (notes: readonly Note[]) =>
  notes.flatMap(({ id, lat, lng, kind, text }): MapPin[] => {
    if (lat === undefined || lng === undefined) return [];
    const title = kind ? `${i18n.t(`noteKind.${kind}`)}: ${text}` : text;
    return [{ id, position: { lat, lng }, title, ...noteLook(kind) }];
  });
