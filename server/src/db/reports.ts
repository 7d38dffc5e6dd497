// Which blocks a file of many blocks is about. What it says of them passes readVisible.ts.
import { addDays, isCustomer, type Actor, type Period } from '@standmark/domain';
import { and, between, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { Database } from './connection';
import { assessments, blocks, orders, qualityPlots, workLogs } from './workTables';

/** A space, as one person reads it. */
interface Reader {
  db: Database;
  spaceId: string;
  actor: Actor;
}

/** Just enough to put a block in its place. */
const listing = {
  block: { spaceId: blocks.spaceId, id: blocks.id, name: blocks.name },
  order: { number: orders.number },
};
const itsOrder = and(eq(orders.spaceId, blocks.spaceId), eq(orders.id, blocks.orderId));
const inReach = ({ spaceId, actor }: Reader) =>
  and(
    eq(blocks.spaceId, spaceId),
    isCustomer(actor) ? eq(orders.customerId, actor.companyId) : undefined,
  );

export const listBlocks = (reader: Reader, condition?: SQL) =>
  reader.db
    .select(listing)
    .from(blocks)
    .innerJoin(orders, itsOrder)
    .where(and(inReach(reader), condition));

/** Each with the days of the period on which it has a log. */
export const blocksWorkedIn = (reader: Reader, { start, end }: Period) =>
  reader.db
    .select({ ...listing, days: sql<string[]>`json_agg(distinct ${workLogs.date})` })
    .from(blocks)
    .innerJoin(orders, itsOrder)
    .innerJoin(workLogs, and(eq(workLogs.spaceId, blocks.spaceId), eq(workLogs.blockId, blocks.id)))
    .where(and(inReach(reader), between(workLogs.date, start, end)))
    .groupBy(blocks.spaceId, blocks.id, orders.number);

/** Blocks with a plot or an assessment on these days in any time zone. */
export function blocksMeasuredIn(reader: Reader, { start, end }: Period) {
  const { db, spaceId } = reader;
  const idsIn = (table: typeof qualityPlots | typeof assessments) =>
    db
      .select({ id: table.blockId })
      .from(table)
      .where(
        and(
          eq(table.spaceId, spaceId),
          between(table.createdAt, addDays(start, -1), addDays(end, 2)),
        ),
      );
  return listBlocks(reader, inArray(blocks.id, union(idsIn(qualityPlots), idsIn(assessments))));
}
