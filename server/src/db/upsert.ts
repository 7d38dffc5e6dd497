import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './connection';

/** Inserts rows, replacing whole those whose key is taken. Any number go as one JSON parameter. */
export function prepareUpsert(db: Database, table: PgTable, key: PgColumn[]) {
  const columns = Object.entries(getTableColumns(table));
  const fields = columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`);
  const set = Object.fromEntries(
    columns
      .filter(([, column]) => !key.includes(column))
      .map(([field]) => [field, sql.raw(`excluded."${toSnakeCase(field)}"`)]),
  );
  const statement = db
    .insert(table)
    .select(
      sql`select * from json_to_recordset(${sql.placeholder('rows')}) as given(${sql.raw(fields.join())})`,
    )
    .onConflictDoUpdate({ target: key, set })
    .prepare(`upsert_${getTableName(table)}`);
  return (rows: object[]) => statement.execute({ rows: JSON.stringify(rows) });
}
