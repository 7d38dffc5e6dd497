// One stem or load, read from its element.
import { daySchema, groupBy, type LatLng } from '@standmark/domain';
import { unreadable } from '../problems';
import { childrenNamed, textOf, type Element } from './elements';

/** A log, or a partial load. Volumes are in millilitres, so that sums are exact. */
export interface Piece {
  speciesKey: string;
  /** A ProductKey in a harvester's file, a DeliveryKey in a forwarder's. */
  productKey: string;
  overBark?: number;
  underBark?: number;
}

export interface Item {
  key: bigint;
  objectKey: string;
  /** In the machine's own time zone. Empty when the file has none. */
  time: string;
  position?: LatLng;
  pieces: Piece[];
}

export const ML_PER_M3 = 1_000_000;
const LARGEST_PIECE_M3 = 10_000;
/** A load from several sites is logged once for each, so its later shares need keys of their own. */
const NEXT_SHARE = 10n ** 30n;

/** Machines write year 1 or 1601 for a date that they lack. */
export const dayOf = (time: string) => daySchema.safeParse(time.slice(0, 10)).data;

function keyOf(item: Element) {
  const key = textOf(item, `${item.name}Key`);
  if (/^\d{1,30}$/.test(key)) return BigInt(key);
  throw unreadable(`A ${item.name}Key in the file is missing or not a whole number`);
}

/** The same wood is written in several categories, and at times as measured by hand too. */
function volumeOf({ children }: Element, category: string) {
  let volume: Element | undefined;
  for (const child of children) {
    const { attributes, text } = child;
    if (!text || (attributes.logVolumeCategory ?? attributes.loadVolumeCategory) !== category)
      continue;
    volume = child;
    if (attributes.logMeasurementCategory === 'Machine') break;
  }
  if (!volume) return undefined;
  const m3 = Number(volume.text);
  if (m3 >= 0 && m3 <= LARGEST_PIECE_M3) return Math.round(m3 * ML_PER_M3);
  throw unreadable(`“${volume.text.slice(0, 40)}” in a ${volume.name} is not a volume in m³`);
}

function degreesOf(place: Element, name: string, attribute: string) {
  const [angle] = childrenNamed(place, name);
  const degrees = Number(angle?.text);
  const hemisphere = angle?.attributes[attribute];
  return hemisphere === 'South' || hemisphere === 'West' ? -Math.abs(degrees) : degrees;
}

/** The crane's tip is nearer the stump than the cab. A receiver without a fix writes 0, 0. */
function positionOf(stem: Element) {
  let position: LatLng | undefined;
  for (const place of childrenNamed(stem, 'StemCoordinates')) {
    const lat = degreesOf(place, 'Latitude', 'latitudeCategory');
    const lng = degreesOf(place, 'Longitude', 'longitudeCategory');
    const isFix = (lat !== 0 || lng !== 0) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
    if (isFix && (!position || place.attributes.receiverPosition?.startsWith('Crane')))
      position = { lat, lng };
  }
  return position;
}

export function readStem(stem: Element): Item {
  const speciesKey = textOf(stem, 'SpeciesGroupKey');
  const processed = stem.children.find(({ name }) => name.endsWith('ProcessedStem'));
  return {
    key: keyOf(stem),
    objectKey: textOf(stem, 'ObjectKey'),
    time: textOf(stem, 'HarvestDate'),
    position: positionOf(stem),
    pieces: (processed ? childrenNamed(processed, 'Log') : []).map((log) => ({
      speciesKey,
      productKey: textOf(log, 'ProductKey'),
      overBark: volumeOf(log, 'm3sob') ?? volumeOf(log, 'm3sobEstimated'),
      underBark: volumeOf(log, 'm3sub') ?? volumeOf(log, 'm3subEstimated'),
    })),
  };
}

/** One item for each site that the load has wood from. */
export function readLoad(load: Element, objectAt: (locationKey: string) => string): Item[] {
  const bySite = groupBy(childrenNamed(load, 'PartialLoad'), (part) =>
    objectAt(textOf(part, 'LocationKey')),
  );
  return [...bySite].map(([objectKey, parts], share) => ({
    key: keyOf(load) + BigInt(share) * NEXT_SHARE,
    objectKey,
    time: textOf(load, 'UnloadingTime'),
    pieces: parts.map((part) => ({
      speciesKey: '',
      productKey: textOf(part, 'DeliveryKey'),
      overBark: volumeOf(part, 'Volume, m3sob') ?? volumeOf(part, 'm3sob'),
      underBark: volumeOf(part, 'Volume, m3sub') ?? volumeOf(part, 'm3sub'),
    })),
  }));
}
