import { sql, type Placeholder } from 'drizzle-orm';
import { check, customType, type PgColumn } from 'drizzle-orm/pg-core';

/** A point in time, read and written as an ISO string. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Holds a text column to these values. */
export const oneOf = (name: string, column: PgColumn, values: readonly string[]) =>
  check(name, sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(', '))})`);

/** Like `inArray`, but with one parameter however long the list. */
export const isAnyOf = (column: PgColumn, values: readonly string[] | Placeholder) =>
  sql`${column} = any(${sql.param(values)})`;
