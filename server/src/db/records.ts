import { entities, groupBy, type Entity, type RecordOf, type Write } from '@standmark/domain';
import { and, eq, getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { memo } from '../memo';
import { isAnyOf } from './columns';
import { companies, customerLinks, invites, resources, users } from './companyTables';
import { statementOf, type Database, type Statement } from './connection';
import { upsertSql } from './upsert';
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

function describe(table: RecordTable) {
  const fields = Object.keys(getTableColumns(table)).filter((field) => field !== 'spaceId');
  return {
    name: getTableName(table),
    columns: new Map(fields.map((field) => [field, `"${toSnakeCase(field)}"`])),
    upsert: upsertSql(table, [table.spaceId, table.id]),
  };
}

const described = new Map<Entity, ReturnType<typeof describe>>();
const tableOf = (entity: Entity) => memo(described, entity, () => describe(tables[entity]));

function columnOf(entity: Entity, field: string) {
  const column = tableOf(entity).columns.get(field);
  if (!column) throw new Error(`${entity} has no field ${field}`);
  return column;
}

/** The record as a device gets it: the fields that have a column, and no others. */
export function jsonOf(entity: Entity, record: Record<string, unknown>) {
  const stored: typeof record = {};
  for (const field of tableOf(entity).columns.keys()) stored[field] = record[field];
  return JSON.stringify(stored);
}

/** The records whose `field` has one of `values`, or without a field, all of them. */
export interface LookUp {
  entity: Entity;
  field?: string;
  values: string[];
  floor?: { field: string; value: string };
  /** Finds what this field of theirs points to instead. */
  follow?: string;
}

/** SQL for an array of the ids that a look-up finds in the space `$1`. */
export function idsSql(
  { entity, field, values, floor, follow }: LookUp,
  parameter: (value: unknown) => string,
) {
  if (field === 'id' && !follow) return `${parameter(values)}::uuid[]`;
  const filters = ['space_id = $1'];
  if (field) filters.push(`${columnOf(entity, field)} = any(${parameter(values)})`);
  if (floor) filters.push(`${columnOf(entity, floor.field)} >= ${parameter(floor.value)}`);
  const id = columnOf(entity, follow ?? 'id');
  return `array(select ${id} from ${tableOf(entity).name} where ${filters.join(' and ')})`;
}

/** Parents are stored before their children, and deleted after them. */
export function storing(db: Database, spaceId: string, writes: readonly Write[]): Statement[] {
  const byEntity = groupBy(writes, ({ entity }) => entity);
  const written = entities.filter((entity) => byEntity.has(entity));
  const saving = written.flatMap((entity) => {
    const rows = byEntity
      .get(entity)
      ?.flatMap(({ record }) => (record ? { spaceId, ...record } : []));
    if (!rows?.length) return [];
    return {
      name: `upsert_${entity}`,
      text: tableOf(entity).upsert,
      values: [JSON.stringify(rows)],
    };
  });
  const deleting = written.reverse().flatMap((entity) => {
    const table = tables[entity];
    const ids = byEntity.get(entity)?.flatMap(({ id, record }) => (record ? [] : id));
    if (!ids?.length) return [];
    return statementOf(
      db.delete(table).where(and(eq(table.spaceId, spaceId), isAnyOf(table.id, ids))),
    );
  });
  return [...saving, ...deleting];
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
