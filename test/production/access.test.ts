import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { entities, errorBody } from '@standmark/domain';
import { query } from '../../dev/server/database';
import { anyChange, changePayloads } from '../../server/src/openapi/changes';
import { startTestServer } from '../support/testServer';
import { routeRows, withoutCompany } from './support/accessTable';
import { call, change, outcome, watchRoutes } from './support/calls';
import { changeRows } from './support/changeTable';
import { roles, setUpStrangers, setUpWorld } from './support/world';

describe('Access', () => {
  const routes = watchRoutes();
  let server, world, strangers;
  before(async () => {
    server = await startTestServer();
    world = await setUpWorld(server.signIn);
    strangers = await setUpStrangers(world);
  });
  after(() => server.stop());

  /** Everyone who tries a row, with the status that they should get. */
  async function casesOf(route, statuses) {
    const [own, linked, unrelated = linked] = statuses.split(' | ');
    const members = (side) => roles.map((role) => [`${side} ${role}`, world[side][role]]);
    const groups = [
      [own, [...members('own'), ['other module’s field', world.planter]]],
      [linked, members('linked')],
      [unrelated, members('unrelated')],
      route in withoutCompany
        ? [withoutCompany[route], Object.entries(await setUpStrangers(world))]
        : ['401 403 401', Object.entries(strangers)],
    ];
    return groups.flatMap(([list, people]) =>
      people.map(([label, who], index) => ({
        label,
        who,
        status: Number(list.split(' ')[index] ?? list),
      })),
    );
  }

  const writeCount = async () =>
    (await query(server.databaseUrl, 'select sum(version) from spaces')).rows;

  async function check(route, request, { label, who, status }) {
    const session = route === 'POST /auth/sign-out' && who ? await server.signIn(who) : who;
    const reply = await call(server, session, request);
    assert.equal(reply.status, status, `${label}: ${outcome(reply)}`);
    const documented = status === 200 ? routes.get(route).reply : errorBody.strict();
    if (typeof reply.body === 'object') assert.deepEqual(documented.parse(reply.body), reply.body);
    if (!label.startsWith('own'))
      assert.ok(!JSON.stringify(reply.body).includes(world.job.blockId), label);
  }

  async function checkRow(route, statuses, prepare) {
    const cases = await casesOf(route, statuses);
    const request = await prepare(world);
    assert.match(
      `${request.method} ${request.url}`,
      new RegExp(`^${route.replace(':id', '[\\w-]+')}(\\?|$)`),
    );
    const refused = cases.filter(({ status }) => status !== 200);
    const before = await writeCount();
    await Promise.all(refused.map((each) => check(route, request, each)));
    assert.deepEqual(await writeCount(), before, 'A refused call wrote something');
    for (const each of cases)
      if (each.status === 200) await check(route, await prepare(world), each);
  }

  it('has a row for every route and for every documented change', () => {
    const namesIn = (rows) => new Set(rows.map(([name]) => name));
    const documented = Object.entries(changePayloads).flatMap(([entity, payloads]) =>
      Object.keys(payloads).map((op) => `${op} ${entity}`),
    );
    assert.deepEqual(namesIn(routeRows), new Set(routes.keys()));
    assert.deepEqual(namesIn(changeRows), new Set(documented));
  });

  it('knows no other change', async () => {
    const others = [...entities, 'plan'].flatMap((entity) =>
      ['create', 'update', 'delete']
        .filter((op) => !changePayloads[entity]?.[op])
        .map((op) => ({ entity, op, payload: {} })),
    );
    assert.deepEqual(
      new Set((await world.own.admin.push(...others)).map(outcome)),
      new Set(['422 unsupported_change']),
    );
  });

  for (const [route, statuses, prepare] of routeRows)
    it(`${route}: ${statuses}`, () => checkRow(route, statuses, prepare));

  for (const [name, statuses, prepare] of changeRows) {
    it(`${name}: ${statuses}`, () =>
      checkRow('POST /changes', statuses, async () => {
        const request = change(await prepare(world));
        const { op, entity } = anyChange.parse(request.body);
        assert.equal(`${op} ${entity}`, name);
        return request;
      }));
  }
});
