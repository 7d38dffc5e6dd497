// Raw HTTP, for what the app's own client would never send.
import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { setTimeout } from 'node:timers/promises';
import { Client } from 'pg';
import sharp from 'sharp';

export const get = (url) => ({ method: 'GET', url });
export const post = (url, body = {}) => ({ method: 'POST', url, body });
export const change = (request) => post('/changes', { id: randomUUID(), ...request });
export const update = (entity, payload) => ({ entity, op: 'update', payload });

export function upload(url, name, contents, fields = {}) {
  const raw = new FormData();
  for (const [field, value] of Object.entries(fields)) raw.append(field, value);
  raw.append('file', new Blob([contents]), name);
  return { method: 'POST', url, raw };
}

export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } });
export const photoUpload = (id, contents) => upload('/photos', 'photo.jpg', contents, { id });

export async function call(server, who, { method, url, body, raw, headers }) {
  const response = await fetch(server.url + url, {
    method,
    body: raw ?? JSON.stringify(body),
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(who && { authorization: `Bearer ${who.token}` }),
      ...headers,
    },
  });
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: response.headers,
    body: await (isJson ? response.json() : response.text()),
  };
}

/** Such as '404 not_found', or '200'. */
export const outcome = ({ status, body }) => (status === 200 ? '200' : `${status} ${body.code}`);

/** Fills with the schema of every route of the servers that start afterwards, by 'GET /path'. */
export function watchRoutes() {
  const routes = new Map();
  subscribe('fastify.initialization', ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url, schema }) => {
      const isProduct = !['HEAD', 'OPTIONS'].includes(method) && !url.startsWith('/dev/');
      if (isProduct) routes.set(`${method} ${url}`, schema);
    }),
  );
  return routes;
}

/** Asks until the answer is yes. The test's own timeout ends a wait that never does. */
export async function until(condition) {
  while (!(await condition())) await setTimeout(10);
}

/** Until this many queries in the client's database are waiting for a lock. */
export const untilWaiting = (client, count) =>
  until(async () => {
    await client.query('select pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount >= count;
  });

/** Takes a company's write lock, so that calls line up behind it until it is released. */
export async function holdCompany(databaseUrl, companyId) {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query('begin');
  await client.query('select from spaces where id = $1 for no key update', [companyId]);
  return { untilWaiting: (count) => untilWaiting(client, count), release: () => client.end() };
}
