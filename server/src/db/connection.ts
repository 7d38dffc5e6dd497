import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

/** The database, or a transaction in it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

// As in psql, an address without a user means the system's user.
pg.defaults.user ??= userInfo().username;

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function runMigrations(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    // Servers that start together take turns. The lock ends with the connection.
    await client.query(`select pg_advisory_lock(hashtext('standmark migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}

export function connect(databaseUrl: string, onError: (error: Error) => void) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    options: '-c TimeZone=UTC -c DateStyle=ISO',
    connectionTimeoutMillis: 10_000,
  });
  // Without listeners, a connection that PostgreSQL drops would end the process.
  pool.on('error', onError).on('connect', (client) => client.on('error', onError));
  const db: Database = drizzle(pool, { casing: 'snake_case' });
  return { db, close: () => pool.end() };
}

export const ping = (db: Database) => db.execute(sql`select 1`);

/** Several reads that see the database at one moment. */
export const inSnapshot = <Result>(db: Database, read: (snapshot: Database) => Promise<Result>) =>
  db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
