import { Socket } from 'node:net';
import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { DrizzleQueryError, sql, type Query } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { memo } from '../memo';

/** The database, or a transaction in it. */
export type Database = PgDatabase<NodePgQueryResultHKT> & { $client: Pick<pg.Pool, 'query'> };
/** The database itself, on which a transaction can begin. */
export type Pool = Database & { $client: pg.Pool };

// As in psql, an address without a user means the system's user.
pg.defaults.user ??= userInfo().username;

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));
const naming = { casing: 'snake_case' } as const;

const sessionSettings = [
  'TimeZone=UTC',
  'DateStyle=ISO',
  // Frees a company's lock when the server that holds it has vanished.
  'idle_in_transaction_session_timeout=60s',
  // Every query has an index. The default, meant for spinning disks, scans thousands of rows instead.
  'random_page_cost=1.1',
  // Compiling a query takes longer than any of ours runs.
  'jit=off',
];

export const connectionSettings = (databaseUrl: string): pg.ClientConfig => ({
  connectionString: databaseUrl,
  options: sessionSettings.map((setting) => `-c ${setting}`).join(' '),
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
});

export async function runMigrations(databaseUrl: string) {
  const client = new pg.Client(connectionSettings(databaseUrl));
  await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new Error(`The database at DATABASE_URL cannot be used (${message || code})`);
  });
  try {
    // Servers that start together take turns. The lock ends with the connection.
    await client.query(`select pg_advisory_lock(hashtext('standmark migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}

const POOL_SIZE = 20;

/** Sends the queries of one moment in one write. */
class PatientSocket extends Socket {
  override uncork() {
    process.nextTick(() => super.uncork());
  }
}

/** Connections open as they are needed. */
export function createPool(databaseUrl: string, onError: (error: Error) => void): Pool {
  const pool = new pg.Pool({
    ...connectionSettings(databaseUrl),
    max: POOL_SIZE,
    pipeline: true,
    stream: () => new PatientSocket(),
  });
  // Without listeners, a connection that PostgreSQL drops would end the process.
  pool.on('error', onError).on('connect', (client) => client.on('error', onError));
  return drizzle(pool, naming);
}

/** Only one with a name keeps its plan. */
export interface Statement {
  name?: string;
  text: string;
  values?: unknown[];
}

/** A statement past drizzle, which fails as drizzle's queries do. Each row is a list of values. */
export const plainQuery = <Row extends unknown[]>(
  db: Database,
  { name, text, values = [] }: Statement,
) =>
  db.$client.query<Row>({ name, text, rowMode: 'array' }, values).then(
    ({ rows }) => rows,
    (cause: Error) => Promise.reject(new DrizzleQueryError(text, values, cause)),
  );

export function statementOf(query: { toSQL(): Query }): Statement {
  const { sql: text, params: values } = query.toSQL();
  return { text, values };
}

/**
 * Awaits queries that were started together on one connection, and so share a round trip and run
 * in order. It throws the first one's failure, since those behind it fail only because of it.
 */
export async function pipelined<const Queries extends readonly unknown[]>(queries: Queries) {
  await Promise.allSettled(queries);
  return Promise.all(queries);
}

export const ping = (db: Database) => db.execute(sql`select 1`);

class NoConnection extends Error {}

const perClient = new WeakMap<pg.PoolClient, Database>();

/**
 * Not drizzle's transaction on the pool, which never returns a connection that dies at BEGIN. What
 * `work` adds to `lastWrites` shares a round trip with the commit, which undoes all if one fails.
 */
export async function inTransaction<Result>(
  pool: Pool,
  work: (transaction: Database, lastWrites: Statement[]) => Promise<Result>,
  begin = 'begin',
) {
  const client = await pool.$client.connect().catch((cause: unknown) => {
    throw new NoConnection('No connection to the database', { cause });
  });
  // `work` gets the connection's own lasting object, under which its prepared queries are kept.
  const db = memo(perClient, client, () => drizzle(client, naming));
  const run = (text: string) => plainQuery(db, { name: text, text });
  const lastWrites: Statement[] = [];
  try {
    const [, result] = await pipelined([run(begin), work(db, lastWrites)]);
    await pipelined([...lastWrites.map((write) => plainQuery(db, write)), run('commit')]);
    return result;
  } catch (error) {
    await run('rollback');
    throw error;
  } finally {
    client.release();
  }
}

/** Several reads that see the database at one moment. */
export const inSnapshot = <Result>(pool: Pool, read: (snapshot: Database) => Promise<Result>) =>
  inTransaction(pool, read, 'begin isolation level repeatable read read only');

/** The code with which PostgreSQL refused a query. */
export const sqlStateOf = (error: unknown) =>
  error instanceof DrizzleQueryError && error.cause instanceof pg.DatabaseError
    ? error.cause.code
    : undefined;

/** A value that PostgreSQL cannot hold, a broken constraint, or a row or key that is too large. */
export const isRefusedData = (error: unknown) => /^(22|23|54)/.test(sqlStateOf(error) ?? '');

/** A broken connection, a lack of resources, a shutdown, or a standby that takes no writes. */
const OUTAGE_STATES = /^(08|53|57|25006|25P03)/;

/** Whether the database was away, as opposed to refusing a query. */
export function isOutage(error: unknown) {
  const state = sqlStateOf(error);
  if (state) return OUTAGE_STATES.test(state);
  return error instanceof NoConnection || error instanceof DrizzleQueryError;
}
