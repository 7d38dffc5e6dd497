import {
  keyOf,
  RecordSet,
  Refusal,
  type Audience,
  type Entity,
  type FieldOf,
  type Floor,
  type Records,
  type Ref,
} from '@standmark/domain';
import { pipelined, type Database } from '../db/connection';
import { findRecords } from '../db/feed';
import type { LookUp } from '../db/records';
import { memo } from '../memo';

/** A pure function has failed with all its records at hand, as it will every time. */
export class RuleFault extends Error {}

const isPhoto = ({ entity }: { entity: Entity }) => entity === 'photo';

/**
 * A space's records for the domain's synchronous functions. A look-up that has not been loaded
 * finds nothing and is noted; `settle` loads what was noted and runs the function again, until it
 * asks for nothing new. So no list of what each rule reads has to be kept beside the rule.
 */
export class SpaceRecords implements Records {
  private readonly loaded = new RecordSet();
  private readonly pastAudiences = new Map<string, Audience>();
  private readonly asked = new Map<string, Set<string>>();
  private readonly unused = new Set<string>();
  private wanted = new Map<string, LookUp>();

  /** A customer's photo waits in `homeSpaceId` until a plot or note lists it. */
  constructor(
    private readonly db: Database,
    private readonly spaceId: string,
    private readonly homeSpaceId = spaceId,
  ) {}

  get<E extends Entity>(entity: E, id: string | undefined) {
    const record = this.loaded.get(entity, id);
    if (record || !id || this.unused.has(id)) return record;
    this.want({ entity, field: 'id' }, id);
    // These decide who sees a block, so they would be asked for in the next round.
    if (entity === 'block') {
      this.want({ entity, field: 'id', follow: 'orderId' }, id);
      this.want({ entity: 'assignment', field: 'blockId' }, id);
    }
    return undefined;
  }

  where<E extends Entity>(entity: E, field: FieldOf<E>, value: string, floor?: Floor<E>) {
    this.want({ entity, field, floor }, value);
    return this.loaded.where(entity, field, value);
  }

  all<E extends Entity>(entity: E) {
    this.want({ entity });
    return this.loaded.all(entity);
  }

  /** Everyone who has ever seen a record that has been looked up, also if it is deleted. */
  pastAudienceOf(ref: Ref) {
    return this.pastAudiences.get(keyOf(ref));
  }

  /** An id that needs no look-up. */
  newId() {
    const id = crypto.randomUUID();
    this.unused.add(id);
    return id;
  }

  /** Loads what a pure function asks for first. Its failure is left for `settle` to judge. */
  async lookAhead(compute: () => void) {
    try {
      compute();
    } catch {}
    await this.loadWanted();
  }

  /** The result of a pure function, or what it throws, once all that it reads is loaded. */
  async settle<Result>(compute: () => Result): Promise<Result> {
    for (;;) {
      try {
        const result = compute();
        if (this.wanted.size === 0) return result;
      } catch (error) {
        if (this.wanted.size === 0)
          throw error instanceof Refusal ? error : new RuleFault('A rule failed', { cause: error });
      }
      await this.loadWanted();
    }
  }

  private want({ entity, field, floor, follow }: Omit<LookUp, 'values'>, value = '') {
    const kind = [entity, field, follow, floor?.field, floor?.value].join();
    const asked = memo(this.asked, kind, () => new Set<string>());
    if (asked.has(value)) return;
    asked.add(value);
    memo(this.wanted, kind, (): LookUp => ({
      entity,
      field,
      floor,
      follow,
      values: [],
    })).values.push(value);
  }

  private async loadWanted() {
    const lookUps = [...this.wanted.values()];
    this.wanted = new Map();
    const atHome = this.homeSpaceId === this.spaceId ? [] : lookUps.filter(isPhoto);
    const [fromHome, rows] = await pipelined([
      findRecords(this.db, this.homeSpaceId, atHome),
      findRecords(this.db, this.spaceId, lookUps),
    ]);
    for (const { entity, id, json } of [...fromHome.filter(isPhoto), ...rows])
      if (json) this.loaded.set(entity, id, JSON.parse(json));
    for (const row of rows) this.pastAudiences.set(keyOf(row), row.pastAudience);
  }
}
