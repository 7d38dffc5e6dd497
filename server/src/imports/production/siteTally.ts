// Running sums for one site. Of each stem or load, only the key is kept.
import {
  formatKeys,
  groupBy,
  importLimits,
  type LatLng,
  type ProductionDay,
  type SplitRow,
} from '@standmark/domain';
import { checkCount, tooLarge } from '../problems';
import { dayOf, ML_PER_M3, type Item, type Piece } from './items';

const POSITIONS_KEPT = 200;
const MINUTE_MS = 60_000;
/** A longer pause is a break. A forwarder's round trip can take over an hour. */
const LONGEST_CYCLE_MINUTES = 90;

export type NamesOf = (piece: Piece) => Pick<SplitRow, 'species' | 'product'>;

class Sums {
  count = 0;
  pieces = 0;
  withoutVolume = 0;
  overBark = 0;
  underBark = 0;
  private readonly assortments = new Map<string, { piece: Piece; overBark: number }>();

  add({ pieces }: Item) {
    this.count++;
    for (const piece of pieces) {
      const key = `${piece.speciesKey} ${piece.productKey}`;
      const assortment = this.assortments.get(key) ?? { piece, overBark: 0 };
      this.assortments.set(key, assortment);
      assortment.overBark += piece.overBark ?? 0;
      this.overBark += piece.overBark ?? 0;
      this.underBark += piece.underBark ?? 0;
      this.pieces++;
      if (piece.overBark === undefined) this.withoutVolume++;
    }
  }

  /** Grouped by key, since names repeat. The largest comes first, with the rest of its species. */
  split(namesOf: NamesOf): SplitRow[] {
    const rows = [...this.assortments.values()].sort((a, b) => b.overBark - a.overBark);
    return [...groupBy(rows, ({ piece }) => namesOf(piece).species).values()]
      .flat()
      .map(({ piece, overBark }) => ({ ...namesOf(piece), m3sob: overBark / ML_PER_M3 }));
  }
}

class DayTally extends Sums {
  private readonly keys: bigint[] = [];
  private readonly minutes = new Set<number>();

  override add(item: Item) {
    super.add(item);
    this.keys.push(item.key);
    const minute = Math.floor(Date.parse(item.time) / MINUTE_MS);
    if (minute > 0) this.minutes.add(minute);
  }

  /** The time from each stamp to the next, without breaks, rounded up to a quarter of an hour. */
  private hours() {
    const worked = [...this.minutes]
      .sort((a, b) => a - b)
      .map((minute, index, all) => minute - (all[index - 1] ?? minute))
      .reduce((sum, gap) => (gap <= LONGEST_CYCLE_MINUTES ? sum + gap : sum), 0);
    return Math.min(24, Math.ceil(worked / 15) / 4) || undefined;
  }

  toDay(date: string | null, namesOf: NamesOf): ProductionDay {
    const itemKeys = formatKeys(this.keys);
    if (itemKeys.length > importLimits.keyListLength)
      throw tooLarge('one day holds more stems than a work log can list');
    const split = this.split(namesOf);
    checkCount(split.length, importLimits.splitRows, 'products in one day');
    const m3sob = this.overBark / ML_PER_M3;
    return { date, count: this.count, m3sob, hours: this.hours(), itemKeys, split };
  }
}

export class SiteTally {
  readonly all = new Sums();
  readonly logged = new Sums();
  positions: LatLng[] = [];
  private readonly days = new Map<string | null, DayTally>();
  private positionsSeen = 0;
  private positionStride = 1;

  add(item: Item, isLogged: boolean) {
    this.all.add(item);
    (isLogged ? this.logged : this.dayAt(item.time)).add(item);
    if (!isLogged && item.position) this.sample(item.position);
  }

  /** By date, with the undated last. */
  newDays(namesOf: NamesOf) {
    return [...this.days]
      .map(([date, day]) => day.toDay(date, namesOf))
      .sort((a, b) => (b.date === null || (a.date !== null && a.date < b.date) ? -1 : 1));
  }

  private dayAt(time: string) {
    const written = time.slice(0, 10) || null;
    const date = this.days.has(written) ? written : (dayOf(time) ?? null);
    const day = this.days.get(date) ?? new DayTally();
    checkCount(this.days.set(date, day).size, importLimits.daysPerSite, 'days on one site');
    return day;
  }

  /** Keeps every nth position, and doubles n whenever the sample is full. */
  private sample(position: LatLng) {
    if (this.positionsSeen++ % this.positionStride !== 0) return;
    if (this.positions.push(position) < POSITIONS_KEPT) return;
    this.positions = this.positions.filter((_, index) => index % 2 === 0);
    this.positionStride *= 2;
  }
}
