import {
  entities,
  groupBy,
  withoutNulls,
  type Entity,
  type RecordOf,
  type Write,
} from '@standmark/domain';
import { and, eq, getTableColumns, gte, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { isAnyOf } from './columns';
import { companies, customerLinks, invites, resources, users } from './companyTables';
import { pipelined, type Database } from './connection';
import { builtOnce, UNNAMED } from './reuse';
import { prepareUpsert } from './upsert';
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

function columnsOf(entity: Entity) {
  const { spaceId: _spaceId, ...columns } = getTableColumns<RecordTable>(tables[entity]);
  return columns;
}

/** The record as a device gets it: the fields that have a column, and no others. */
export const jsonOf = (entity: Entity, record: Record<string, unknown>) =>
  JSON.stringify(
    Object.fromEntries(Object.keys(columnsOf(entity)).map((field) => [field, record[field]])),
  );

/** In place of a field, to leave a filter out. */
export const NO_FIELD = '';

const recordsBy = builtOnce((db, entity: Entity, field: string, floorField: string) => {
  const table: RecordTable = tables[entity];
  const columns = columnsOf(entity);
  const [column, floorColumn] = [columns[field], columns[floorField]];
  if (field !== NO_FIELD && !column) throw new Error(`${entity} has no field ${field}`);
  return db
    .select(columns)
    .from(table)
    .where(
      and(
        eq(table.spaceId, sql.placeholder('spaceId')),
        column && isAnyOf(column, sql.placeholder('values')),
        floorColumn && gte(floorColumn, sql.placeholder('floor')),
      ),
    )
    .prepare(UNNAMED);
});

export interface LookUp {
  entity: Entity;
  field: string;
  values: string[];
  floor?: { field: string; value: string };
}

export async function selectRecords(db: Database, spaceId: string, lookUp: LookUp) {
  const { entity, field, values, floor } = lookUp;
  const query = recordsBy(db, entity, field, floor?.field ?? NO_FIELD);
  const rows = await query.execute({ spaceId, values, floor: floor?.value });
  return rows.map(withoutNulls) as RecordOf<Entity>[];
}

const upsertInto = builtOnce((db, entity: Entity) => {
  const table = tables[entity];
  return prepareUpsert(db, table, [table.spaceId, table.id]);
});

/** Parents are stored before their children, and deleted after them. */
export function storeWrites(db: Database, spaceId: string, writes: readonly Write[]) {
  const byEntity = groupBy(writes, ({ entity }) => entity);
  const written = entities.filter((entity) => byEntity.has(entity));
  const saving = written.map((entity) => {
    const rows = byEntity
      .get(entity)
      ?.flatMap(({ record }) => (record ? { ...record, spaceId } : []));
    return rows?.length && upsertInto(db, entity)(rows);
  });
  const deleting = written.reverse().map((entity) => {
    const table = tables[entity];
    const ids = byEntity.get(entity)?.flatMap(({ id, record }) => (record ? [] : id));
    return (
      ids?.length &&
      db
        .delete(table)
        .where(and(eq(table.spaceId, spaceId), isAnyOf(table.id, ids)))
        .execute()
    );
  });
  return pipelined([...saving, ...deleting]);
}

export async function photoKeysIn(db: Database, spaceIds: string[]) {
  const { remoteKey, spaceId } = work.photos;
  const rows = await db.select({ remoteKey }).from(work.photos).where(isAnyOf(spaceId, spaceIds));
  return new Set(rows.map((row) => row.remoteKey));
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
