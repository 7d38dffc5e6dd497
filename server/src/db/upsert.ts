import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** SQL that inserts rows, replacing whole those whose key is taken. They come as JSON in `$1`. */
export function upsertSql(table: PgTable, key: PgColumn[]) {
  const columns = Object.entries(getTableColumns(table)).map(([field, column]) => ({
    name: `"${toSnakeCase(field)}"`,
    inJson: `"${field}" ${column.getSQLType()}`,
    isKey: key.includes(column),
  }));
  const namesOf = (some: typeof columns) => some.map(({ name }) => name).join();
  const replaced = columns.flatMap(({ name, isKey }) =>
    isKey ? [] : `${name} = excluded.${name}`,
  );
  return `
    insert into ${getTableName(table)} (${namesOf(columns)})
    select * from json_to_recordset($1) as given(${columns.map(({ inJson }) => inJson).join()})
    on conflict (${namesOf(columns.filter(({ isKey }) => isKey))}) do update set ${replaced.join()}`;
}
