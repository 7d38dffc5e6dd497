import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { env } from 'node:process';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEBIAN_SOCKET_DIR = '/var/run/postgresql';
const NO_SUCH_DATABASE = '3D000';

/** Reaches the local server as psql would: by the PG* variables, or else by its socket. */
function localServerUrl() {
  const { PGHOST, PGPORT = 5432, PGUSER } = env;
  const url = new URL('postgres:///standmark_dev');
  if (!PGHOST && existsSync(`${DEBIAN_SOCKET_DIR}/.s.PGSQL.${PGPORT}`))
    url.searchParams.set('host', DEBIAN_SOCKET_DIR);
  if (!PGUSER) url.searchParams.set('user', userInfo().username);
  return url.href;
}

export const devDatabaseUrl = env.DATABASE_URL ?? localServerUrl();

/** The address of another database on the same server. */
export const siblingDatabase = (url: string, name: string) =>
  url.replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${name}`);

export async function query(url: string, text: string, values?: unknown[]) {
  const client = new Client(url);
  await client.connect();
  return client.query(text, values).finally(() => client.end());
}

export const quotedName = (url: string) => escapeIdentifier(new Client(url).database ?? '');

export async function ensureDatabase(url: string) {
  try {
    await query(url, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    await query(
      siblingDatabase(url, 'postgres'),
      `create database ${quotedName(url)} template template0 encoding 'UTF8'`,
    );
  }
}

export const dropDatabase = (url: string) =>
  query(
    siblingDatabase(url, 'postgres'),
    `drop database if exists ${quotedName(url)} with (force)`,
  );
