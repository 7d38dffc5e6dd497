import { addDays, type Period } from '@standmark/domain';
import { and, between, eq, type SQL } from 'drizzle-orm';
import type { Database } from './connection';
import { assessments, qualityPlots, workLogs } from './workTables';

type BlockChildren = typeof workLogs | typeof qualityPlots | typeof assessments;

async function blocksWith(db: Database, spaceId: string, table: BlockChildren, condition: SQL) {
  const rows = await db
    .selectDistinct({ id: table.blockId })
    .from(table)
    .where(and(eq(table.spaceId, spaceId), condition));
  return rows.map(({ id }) => id);
}

export const blocksWorkedIn = (db: Database, spaceId: string, { start, end }: Period) =>
  blocksWith(db, spaceId, workLogs, between(workLogs.date, start, end));

/** Blocks with a plot or an assessment on these days in any time zone. */
export async function blocksMeasuredIn(db: Database, spaceId: string, { start, end }: Period) {
  const ids: string[][] = [];
  for (const table of [qualityPlots, assessments]) {
    const around = between(table.createdAt, addDays(start, -1), addDays(end, 2));
    ids.push(await blocksWith(db, spaceId, table, around));
  }
  return [...new Set(ids.flat())];
}
