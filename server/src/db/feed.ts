import {
  EVERY_CUSTOMER,
  keyOf,
  sum,
  widestAudience,
  type Audience,
  type Ref,
  type Stamp,
} from '@standmark/domain';
import { and, getTableColumns, sql } from 'drizzle-orm';
import { isAnyOf } from './columns';
import { plainQuery, type Database } from './connection';
import { builtOnce, UNNAMED } from './reuse';
import { feed } from './systemTables';
import { prepareUpsert } from './upsert';

export type FeedRow = Omit<typeof feed.$inferSelect, 'spaceId'>;

/** Few records are smaller, so this bounds the rows to look at for a page. */
const SMALL_RECORD_BYTES = 250;

export const pastAudience = (row: Omit<FeedRow, 'json'>): Audience => ({
  staff: row.everStaff,
  customerId: row.everCustomerId,
  module: row.module,
});

const stampsById = builtOnce((db) => {
  const { json: _json, ...columns } = getTableColumns(feed);
  return db
    .select(columns)
    .from(feed)
    .where(
      and(
        isAnyOf(feed.spaceId, sql.placeholder('spaceIds')),
        isAnyOf(feed.id, sql.placeholder('ids')),
      ),
    )
    .prepare(UNNAMED);
});

const findStamps = (db: Database, spaceIds: string[], refs: readonly Ref[]) =>
  stampsById(db).execute({ spaceIds, ids: refs.map(({ id }) => id) });

/** Everyone who has ever seen each of these records, by the record's key. */
export async function pastAudiences(db: Database, spaceId: string, refs: readonly Ref[]) {
  const rows = await findStamps(db, [spaceId], refs);
  return new Map(rows.map((row) => [keyOf(row), pastAudience(row)]));
}

const upsertFeed = builtOnce((db) => prepareUpsert(db, feed, [feed.spaceId, feed.id, feed.entity]));

export function storeStamps(
  db: Database,
  spaceId: string,
  stamps: (Stamp & { version: number; json?: string })[],
  past: Map<string, Audience>,
) {
  const rows = stamps.map(({ audience, ...stamp }): typeof feed.$inferInsert => {
    const ever = widestAudience(past.get(keyOf(stamp)) ?? audience, audience);
    return {
      ...stamp,
      ...audience,
      spaceId,
      size: (stamp.json ?? stamp.id).length,
      module: ever.module,
      everStaff: ever.staff,
      everCustomerId: ever.customerId,
    };
  });
  return upsertFeed(db)(rows);
}

/** Plain SQL, whose rows need no mapping: for a large page that took longer than the query. */
function nextRowsSql(filters: string[]) {
  const scans = filters.map(
    (filter) =>
      `(select * from feed where space_id = $1 and version > $2 and ${filter} order by version limit $3)`,
  );
  return `
    select entity, id, version::float8, json, size, staff, customer_id "customerId", module,
      ever_staff "everStaff", ever_customer_id "everCustomerId"
    from (
      select *, sum(size) over (order by version rows unbounded preceding) - size as starts_at
      from (${scans.join(' union all ')}) next order by version limit $3
    ) placed
    where starts_at < $4 order by placed.version`;
}
const forMember = { name: 'feed', text: nextRowsSql(['true']) };
const forCustomer = {
  name: 'feed_for_customer',
  text: nextRowsSql(['ever_customer_id = $5', `ever_customer_id = '${EVERY_CUSTOMER}'`]),
};

export interface Stretch {
  spaceId: string;
  after: number;
  bytes: number;
  /** Reads only the rows that were ever for this customer. */
  customerId?: string;
}

/** Rows after a position, oldest first, until their JSON fills `bytes`. */
export async function readFeed(db: Database, { spaceId, after, bytes, customerId }: Stretch) {
  const limit = Math.ceil(bytes / SMALL_RECORD_BYTES);
  const values = [spaceId, after, limit, Math.ceil(bytes)];
  const rows = await (customerId
    ? plainQuery<FeedRow>(db, forCustomer, [...values, customerId])
    : plainQuery<FeedRow>(db, forMember, values));
  const size = sum(rows.map((row) => row.size));
  return { rows, size, isAll: rows.length < limit && size < bytes };
}

/** Which of these spaces holds each of a customer's records, by the record's key. */
export async function locateForCustomer(
  db: Database,
  customerId: string,
  spaceIds: string[],
  refs: Ref[],
) {
  const rows = await findStamps(db, spaceIds, refs);
  const theirs = rows.filter(({ everCustomerId }) => everCustomerId === customerId);
  return new Map(theirs.map((row) => [keyOf(row), row.spaceId]));
}
