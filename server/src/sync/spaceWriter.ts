import { randomBytes } from 'node:crypto';
import {
  Overlay,
  stampsFor,
  usesOrderNumber,
  type Actor,
  type Context,
  type Situation,
  type Write,
} from '@standmark/domain';
import { endSessionsOfDeactivated } from '../db/accounts';
import { pipelined, type Database } from '../db/connection';
import { pastAudiences, storeStamps } from '../db/feed';
import { jsonOf, storeWrites } from '../db/records';
import { advanceSpace, type Space } from '../db/spaces';
import { SpaceRecords } from './spaceRecords';

/** A locked space. Rules write to it in memory, and `store` saves all that they wrote. */
export class SpaceWriter {
  readonly records: Overlay;
  private readonly stored: SpaceRecords;

  constructor(
    private readonly db: Database,
    readonly space: Space,
    readonly now: string,
    homeSpaceId?: string,
  ) {
    this.stored = new SpaceRecords(db, space.id, homeSpaceId);
    this.records = new Overlay(this.stored);
  }

  read<Result>(compute: (records: Overlay) => Result) {
    return this.stored.settle(() => compute(this.records));
  }

  situation(actor: Actor): Situation {
    return {
      actor,
      now: this.now,
      today: this.now.slice(0, 10),
      newId: () => this.stored.newId(),
      orderNumber: this.space.lastOrderNumber + 1,
    };
  }

  apply(writes: readonly Write[]) {
    this.records.apply(writes);
    if (usesOrderNumber(writes, this.space.lastOrderNumber + 1)) this.space.lastOrderNumber++;
  }

  /** Runs a rule and keeps what it writes. */
  async edit<Result>(rule: (records: Overlay) => Result) {
    const { result, writes } = await this.read((records) => {
      const draft = new Overlay(records);
      return { result: rule(draft), writes: draft.writes() };
    });
    this.apply(writes);
    return result;
  }

  editAs<Result>(actor: Actor, rule: (context: Context) => Result) {
    return this.edit((records) => rule({ ...this.situation(actor), records, madeAt: this.now }));
  }

  /** Gives each changed record its own next version. False when nothing changed. */
  async store() {
    const { db, space, records } = this;
    const writes = await this.read(() => records.writes());
    if (writes.length === 0) return false;
    const stamps = await this.read(() => stampsFor(this.stored, records, writes));
    const past = await pastAudiences(db, space.id, stamps);
    const versioned = stamps.map((stamp) => {
      const record = records.get(stamp.entity, stamp.id);
      return { ...stamp, version: ++space.version, json: record && jsonOf(stamp.entity, record) };
    });
    space.tag = randomBytes(8).toString('hex');
    await pipelined([
      storeWrites(db, space.id, writes),
      storeStamps(db, space.id, versioned, past),
      advanceSpace(db, space),
    ]);
    await endSessionsOfDeactivated(db, writes);
    return true;
  }
}
