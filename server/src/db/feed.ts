// Plain SQL, since for a large page drizzle's mapping of rows takes longer than the query.
import { EVERY_CUSTOMER, keyOf, type Audience, type Entity, type Ref } from '@standmark/domain';
import { plainQuery, type Database } from './connection';
import { idsSql, type LookUp } from './records';
import type { feed } from './systemTables';

export type FeedRow = Omit<typeof feed.$inferSelect, 'spaceId'>;

/** Few records are smaller, so this bounds the rows to look at for a page. */
const SMALL_RECORD_BYTES = 250;

/** Everyone who has ever seen the record. */
export const pastAudience = (row: FeedRow): Audience => ({
  staff: row.everStaff,
  customerId: row.everCustomerId,
  module: row.module,
});

/**
 * All that these look-ups find, deleted records included, each with everyone who has ever seen it.
 * It is planned each time: a plan kept from small companies could scan all the rows of a large one.
 */
export async function findRecords(db: Database, spaceId: string, lookUps: LookUp[]) {
  if (lookUps.length === 0) return [];
  const values: unknown[] = [spaceId];
  const ids = lookUps.map((lookUp) => idsSql(lookUp, (value) => `$${values.push(value)}`));
  const text = `
    select entity, id, json, ever_staff, ever_customer_id, module
    from feed where space_id = $1 and id = any(${ids.join(' || ')})`;
  const rows = await plainQuery<
    [Entity, string, string | null, Audience['staff'], Audience['customerId'], Audience['module']]
  >(db, { text, values });
  return rows.map(([entity, id, json, staff, customerId, module]) => ({
    entity,
    id,
    json,
    pastAudience: { staff, customerId, module },
  }));
}

type Values = [
  entity: Entity,
  id: string,
  version: number,
  json: string | null,
  size: number,
  staff: Audience['staff'],
  customerId: string | null,
  module: Audience['module'],
  everStaff: Audience['staff'],
  everCustomerId: string | null,
  nextVersion: number | null,
];

function toRow(values: Values): FeedRow {
  const [entity, id, version, json, size, staff, customerId, module, everStaff, everCustomerId] =
    values;
  return { entity, id, version, json, size, staff, customerId, module, everStaff, everCustomerId };
}

function nextRowsSql(filters: string[]) {
  const scans = filters.map(
    (filter) =>
      `(select * from feed where space_id = $1 and version > $2 and ${filter} order by version limit $3 + 1)`,
  );
  return `
    select entity, id, version::float8, json, size, staff, customer_id, module,
      ever_staff, ever_customer_id, next_version::float8
    from (
      select *, sum(size) over so_far - size as starts_at, lead(version) over so_far as next_version
      from (${scans.join(' union all ')}) next
      window so_far as (order by version rows unbounded preceding)
      order by version limit $3
    ) placed
    where starts_at < $4 order by placed.version`;
}
const FOR_MEMBER = nextRowsSql(['true']);
const FOR_CUSTOMER = nextRowsSql([
  'ever_customer_id = $5',
  `ever_customer_id = '${EVERY_CUSTOMER}'`,
]);

export interface Stretch {
  spaceId: string;
  after: number;
  bytes: number;
  /** Reads only the rows that were ever for this customer. */
  customerId?: string;
}

/** Rows after a position, oldest first, until their JSON fills `bytes`, and the version after them. */
export async function readFeed(db: Database, { spaceId, after, bytes, customerId }: Stretch) {
  const values = [spaceId, after, Math.ceil(bytes / SMALL_RECORD_BYTES), Math.ceil(bytes)];
  const found = await plainQuery<Values>(
    db,
    customerId
      ? { name: 'feed_for_customer', text: FOR_CUSTOMER, values: [...values, customerId] }
      : { name: 'feed', text: FOR_MEMBER, values },
  );
  return { rows: found.map(toRow), nextVersion: found.at(-1)?.[10] ?? undefined };
}

/** Which of these spaces holds each of a customer's records, by the record's key. */
export async function locateForCustomer(
  db: Database,
  customerId: string,
  spaceIds: string[],
  refs: Ref[],
) {
  const rows = await plainQuery<[Entity, string, string, string | null]>(db, {
    text: 'select entity, id, space_id, ever_customer_id from feed where space_id = any($1) and id = any($2)',
    values: [spaceIds, refs.map(({ id }) => id)],
  });
  const theirs = rows.filter(([, , , everCustomerId]) => everCustomerId === customerId);
  return new Map(theirs.map(([entity, id, spaceId]) => [keyOf({ entity, id }), spaceId]));
}
