import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './connection';

/** Keeps a statement under PostgreSQL's 65,535 parameters. */
const ROWS_PER_STATEMENT = 1000;

/** Inserts rows, replacing whole those whose key is taken. */
export async function upsert(db: Database, table: PgTable, key: PgColumn[], rows: object[]) {
  const set = Object.fromEntries(
    Object.entries(getTableColumns(table))
      .filter(([, column]) => !key.includes(column))
      .map(([field]) => [field, sql.raw(`excluded."${toSnakeCase(field)}"`)]),
  );
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await db
      .insert(table)
      .values(rows.slice(start, start + ROWS_PER_STATEMENT))
      .onConflictDoUpdate({ target: key, set });
  }
}
