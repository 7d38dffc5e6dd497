import {
  EVERY_CUSTOMER,
  keyOf,
  widestAudience,
  type Audience,
  type Ref,
  type Stamp,
} from '@standmark/domain';
import { and, eq, gt } from 'drizzle-orm';
import { isAnyOf } from './columns';
import type { Database } from './connection';
import { feed } from './systemTables';
import { upsert } from './upsert';

export type FeedRow = typeof feed.$inferSelect;

export const pastAudience = (row: FeedRow): Audience => ({
  staff: row.everStaff,
  customerId: row.everCustomerId,
  module: row.module,
});

const idsOf = (refs: readonly Ref[]) => refs.map(({ id }) => id);

export async function storeStamps(
  db: Database,
  spaceId: string,
  stamps: (Stamp & { version: number; size: number })[],
) {
  const earlier = await db
    .select()
    .from(feed)
    .where(and(eq(feed.spaceId, spaceId), isAnyOf(feed.id, idsOf(stamps))));
  const past = new Map(earlier.map((row) => [keyOf(row), pastAudience(row)]));
  const rows = stamps.map(({ audience, ...stamp }): FeedRow => {
    const ever = widestAudience(past.get(keyOf(stamp)) ?? audience, audience);
    return {
      ...stamp,
      ...audience,
      spaceId,
      module: ever.module,
      everStaff: ever.staff,
      everCustomerId: ever.customerId,
    };
  });
  await upsert(db, feed, [feed.spaceId, feed.id, feed.entity], rows);
}

/** Rows after a position, oldest first. With `customerId`, only those that were ever for that customer. */
export async function readFeed(
  db: Database,
  spaceId: string,
  after: number,
  limit: number,
  customerId?: string,
) {
  const read = (customer?: string) =>
    db
      .select()
      .from(feed)
      .where(
        and(
          eq(feed.spaceId, spaceId),
          gt(feed.version, after),
          customer ? eq(feed.everCustomerId, customer) : undefined,
        ),
      )
      .orderBy(feed.version)
      .limit(limit);
  if (!customerId) return read();
  const rows = await read(customerId).unionAll(read(EVERY_CUSTOMER));
  return rows.sort((a, b) => a.version - b.version).slice(0, limit);
}

/** Which of these spaces holds each of a customer's records, by the record's key. */
export async function locateForCustomer(
  db: Database,
  customerId: string,
  spaceIds: string[],
  refs: Ref[],
) {
  const rows = await db
    .select()
    .from(feed)
    .where(
      and(
        isAnyOf(feed.spaceId, spaceIds),
        isAnyOf(feed.id, idsOf(refs)),
        eq(feed.everCustomerId, customerId),
      ),
    );
  return new Map(rows.map((row) => [keyOf(row), row.spaceId]));
}
