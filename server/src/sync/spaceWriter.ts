import { randomBytes } from 'node:crypto';
import {
  Overlay,
  stampsFor,
  usesOrderNumber,
  widestAudience,
  type Actor,
  type Company,
  type Context,
  type Situation,
  type Stamp,
  type Write,
} from '@standmark/domain';
import { endingSessionsOfDeactivated } from '../db/accounts';
import type { Database, Statement } from '../db/connection';
import type { FeedRow } from '../db/feed';
import type { Receipt } from '../db/receipts';
import { jsonOf, storing } from '../db/records';
import { advancing, type Space } from '../db/spaces';
import type { SpaceRecords } from './spaceRecords';

export const situationIn = (
  stored: SpaceRecords,
  actor: Actor,
  now: string,
  orderNumber?: number,
): Situation => ({
  actor,
  now,
  today: now.slice(0, 10),
  newId: () => stored.newId(),
  orderNumber,
});

/** A locked space. Rules write to it in memory, and `finish` gives the SQL that saves it all. */
export class SpaceWriter {
  readonly records: Overlay;
  readonly receipts: Receipt[] = [];
  /** The space's own company, if it has been written. */
  editedCompany?: Company;

  constructor(
    readonly space: Space,
    private readonly stored: SpaceRecords,
    readonly now: string,
  ) {
    this.records = new Overlay(stored);
  }

  read<Result>(compute: (records: Overlay) => Result) {
    return this.stored.settle(() => compute(this.records));
  }

  situation(actor: Actor) {
    return situationIn(this.stored, actor, this.now, this.space.lastOrderNumber + 1);
  }

  apply(writes: readonly Write[]) {
    this.records.apply(writes);
    if (usesOrderNumber(writes, this.space.lastOrderNumber + 1)) this.space.lastOrderNumber++;
    for (const { entity, id, record } of writes)
      if (entity === 'company' && id === this.space.id) this.editedCompany = record;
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

  /** Gives each changed record its own next version. Call it once, when all has been written. */
  async finish(db: Database): Promise<{ hasChanged: boolean; statements: Statement[] }> {
    const { space, stored, receipts } = this;
    const writes = await this.read((records) => records.writes());
    if (writes.length + receipts.length === 0) return { hasChanged: false, statements: [] };
    const stamps = await this.read((records) => stampsFor(stored, records, writes));
    const rows = stamps.map((stamp) => this.feedRow(stamp, ++space.version));
    const hasChanged = rows.length > 0;
    if (hasChanged) space.tag = randomBytes(8).toString('hex');
    const statements = [
      ...storing(db, space.id, writes),
      advancing(space, rows, receipts),
      ...endingSessionsOfDeactivated(db, writes),
    ];
    return { hasChanged, statements };
  }

  private feedRow({ entity, id, audience }: Stamp, version: number): FeedRow {
    const record = this.records.get(entity, id);
    const json = record ? jsonOf(entity, record) : null;
    const ever = widestAudience(this.stored.pastAudienceOf({ entity, id }) ?? audience, audience);
    return {
      entity,
      id,
      version,
      json,
      size: (json ?? id).length,
      staff: audience.staff,
      customerId: audience.customerId,
      module: ever.module,
      everStaff: ever.staff,
      everCustomerId: ever.customerId,
    };
  }
}
