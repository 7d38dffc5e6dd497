// Every call of the access table, with parts of it replaced by what no app would send.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, it } from 'node:test';
import * as fc from 'fast-check';
import { errorBody } from '@standmark/domain';
import { changePayloads } from '../../server/src/openapi/changes';
import { square } from '../support/builders';
import { startTestServer } from '../support/testServer';
import { routeRows } from './support/accessTable';
import { call, post, upload, watchRoutes } from './support/calls';
import { changeRows } from './support/changeTable';
import { roles, setUpWorld } from './support/world';

const sampling = { seed: Number(process.env.SEED ?? 5), numRuns: Number(process.env.RUNS ?? 12) };

const routes = watchRoutes();
let server, world, oddValue;
before(async () => {
  server = await startTestServer();
  world = await setUpWorld(server.signIn);
  const ids = Object.values(world.job).flat();
  const odd = fc.oneof(
    fc.constantFrom(null, undefined, true, {}, [], 0, -1, 0.5, 2 ** 31, 1e7, 1e308, 5e-324),
    fc.constantFrom(
      '',
      ' ',
      '\0',
      'a\ud800',
      '%',
      '../..',
      "'); --",
      '{"a"}',
      '__proto__',
      'constructor',
      'x'.repeat(5000),
    ),
    fc.constantFrom(
      '2027-02-30',
      '0000-01-01',
      '2199-12-31',
      '2027-01-01T25:00:00Z',
      '1900-01-01T00:00:00+23:59',
    ),
    fc.constantFrom(...ids, ids[0].toUpperCase(), '00000000-0000-0000-0000-000000000000'),
    fc.constantFrom(
      square(89.9, 179.99),
      { lat: 0, lng: 0 },
      { id: ids[0] },
      { toString: 1 },
      { length: 1 },
    ),
    fc.jsonValue({ maxDepth: 2 }),
  );
  oddValue = fc.oneof(odd, odd, fc.array(odd, { maxLength: 4 }));
});
after(() => server.stop());

/** The first role that the row lets in, so that the bad input gets as far as it can. */
const callerFor = (statuses) =>
  world.own[roles[statuses.split(' ').findIndex((status) => !/40[34]/.test(status))]] ??
  world.own.admin;

const spoiled = (good, fields) =>
  fc
    .dictionary(fc.constantFrom('spare', ...fields), oddValue, { minKeys: 1, maxKeys: 2 })
    .map((bad) => ({ ...good, ...bad }));

function spoiledUrl(url, fields) {
  const text = oddValue.map((value) => (typeof value === 'string' ? value : JSON.stringify(value)));
  return fc.tuple(fc.constantFrom(':id', ...fields), text).map(([field, value]) => {
    const [path, search] = url.split('?');
    const query = new URLSearchParams(search);
    if (field === ':id')
      return `${path.replace(/[\da-f-]{36}/, `x${value}`.replaceAll('/', '%2F'))}?${query}`;
    query.set(field, value);
    return `${path}?${query}`;
  });
}

const CUT_OFF_FORM = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
const unreadable = fc.record({
  body: fc.constant(undefined),
  raw: fc.constantFrom(
    '',
    '{',
    '{"__proto__":{"a":1}}',
    '['.repeat(9999) + ']'.repeat(9999),
    CUT_OFF_FORM,
    '--b\r\n\r\n--b--',
  ),
  headers: fc.record({
    'content-type': fc.constantFrom(
      'application/json',
      'text/plain',
      'a',
      'multipart/form-data',
      'multipart/form-data; boundary=b',
    ),
  }),
});

const oddHeaders = {
  'idempotency-key': '%00',
  'commit-tags': `${'-'.repeat(36)}.1.f_..`,
  'accept-encoding': ';q=,',
};

function variantsOf(request, { body, querystring }) {
  const ways = [fc.record({ url: spoiledUrl(request.url, Object.keys(querystring?.shape ?? {})) })];
  if (request.method !== 'GET') {
    const fields = Object.keys(body?.shape ?? {});
    ways.push(
      unreadable,
      fc.record({
        raw: fc.constant(undefined),
        body: fc.oneof(oddValue, spoiled(request.body, fields)),
      }),
    );
  }
  if (request.raw)
    ways.push(
      fc
        .tuple(fc.string(), fc.uint8Array())
        .map(([id, bytes]) => upload(request.url, 'a', bytes, { id, epsg: `x${id}` })),
    );
  return [{ headers: oddHeaders }, ...ways.flatMap((way) => fc.sample(way, sampling))]
    .filter(({ url }) => url !== `${request.url}?` && url !== request.url)
    .map((parts) => ({ ...request, ...parts }));
}

async function expectOrderlyAnswer(who, request) {
  const { status, body } = await call(server, who, request);
  const sent = `${status} for ${JSON.stringify(request).slice(0, 2000)}`;
  assert.ok(status === 200 || (status < 500 && errorBody.safeParse(body).success), sent);
}

for (const [name, statuses, prepare] of changeRows) {
  it(`answers a spoiled ${name} without failing`, async () => {
    const good = await prepare(world);
    const fields = Object.keys(changePayloads[good.entity][good.op].shape);
    const variants = fc.oneof(
      { arbitrary: fc.record({ payload: spoiled({}, fields) }), weight: 4 },
      fc.record({ base: spoiled({}, [...fields, 'assignments', 'plotRevisions']) }),
      spoiled({}, ['entity', 'op', 'base', 'madeAt']),
    );
    const changes = fc
      .sample(variants, { ...sampling, numRuns: 8 * sampling.numRuns })
      .map((bad) => {
        const payload = {
          ...good.payload,
          ...(good.op === 'create' && { id: randomUUID() }),
          ...bad.payload,
        };
        return { id: randomUUID(), ...good, ...bad, payload };
      });
    const { status } = await call(server, callerFor(statuses), post('/changes/batch', { changes }));
    assert.equal(status, 200);
  });
}

for (const [route, statuses, prepare] of routeRows) {
  it(`answers a spoiled ${route} without failing`, { timeout: 120_000 }, async () => {
    const who = await server.signIn(callerFor(statuses));
    for (const request of variantsOf(await prepare(world), routes.get(route)))
      await expectOrderlyAnswer(who, request);
  });
}
