import {
  entities,
  groupBy,
  withoutNulls,
  type Entity,
  type RecordOf,
  type Write,
} from '@standmark/domain';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { isAnyOf } from './columns';
import { companies, customerLinks, invites, resources, users } from './companyTables';
import type { Database } from './connection';
import { upsert } from './upsert';
import * as work from './workTables';

type RecordTable = PgTable & Record<'spaceId' | 'id', PgColumn>;

/** The type demands a column for every field of every record. */
const tables: { [E in Entity]: RecordTable & Record<keyof RecordOf<E>, PgColumn> } = {
  company: companies,
  user: users,
  invite: invites,
  customerLink: customerLinks,
  resource: resources,
  order: work.orders,
  block: work.blocks,
  assignment: work.assignments,
  workLog: work.workLogs,
  qualityPlot: work.qualityPlots,
  assessment: work.assessments,
  note: work.notes,
  photo: work.photos,
  event: work.events,
};

export interface FieldFilter {
  field: string;
  values: readonly string[];
}

export async function selectRecords<E extends Entity>(
  db: Database,
  spaceId: string,
  entity: E,
  filter?: FieldFilter,
) {
  const table: RecordTable = tables[entity];
  const { spaceId: _spaceId, ...columns } = getTableColumns(table);
  const column = filter && columns[filter.field];
  if (filter && !column) throw new Error(`${entity} has no field ${filter.field}`);
  const rows = await db
    .select(columns)
    .from(table)
    .where(and(eq(table.spaceId, spaceId), column && isAnyOf(column, filter.values)));
  return rows.map(withoutNulls) as RecordOf<E>[];
}

/** Parents are stored before their children, and deleted after them. */
export async function storeWrites(db: Database, spaceId: string, writes: readonly Write[]) {
  const byEntity = groupBy(writes, ({ entity }) => entity);
  const written = entities
    .filter((entity) => byEntity.has(entity))
    .map((entity) => ({ table: tables[entity], rows: byEntity.get(entity) ?? [] }));
  for (const { table, rows } of written) {
    await upsert(
      db,
      table,
      [table.spaceId, table.id],
      rows.flatMap(({ record }) => (record ? { ...record, spaceId } : [])),
    );
  }
  for (const { table, rows } of written.reverse()) {
    const ids = rows.filter(({ record }) => !record).map(({ id }) => id);
    if (ids.length > 0)
      await db.delete(table).where(and(eq(table.spaceId, spaceId), isAnyOf(table.id, ids)));
  }
}

export async function spaceWithInvite(db: Database, code: string) {
  const [row] = await db
    .select({ id: invites.spaceId })
    .from(invites)
    .where(eq(invites.code, code));
  return row?.id;
}

export async function spaceWithLinkCode(db: Database, linkCode: string) {
  const [row] = await db
    .select({ id: companies.spaceId })
    .from(companies)
    .where(eq(companies.linkCode, linkCode));
  return row?.id;
}
