import assert from 'node:assert/strict';
import { it } from 'node:test';
import { changes } from '@standmark/domain';
import { anAssignment, aResource, idOf, setUpCompanies, setUpJob } from '../support/builders';
import { startTestServer } from '../support/testServer';
import { call, change, outcome } from './support/calls';

it('judges a resource’s last day of work by the sender’s time zone', async (t) => {
  let now = '2027-03-01T00:00:00Z';
  const server = await startTestServer({ clock: () => new Date(now) });
  t.after(() => server.stop());
  const team = await setUpCompanies(server.signIn);
  const { blockId } = await setUpJob(team, 'received');
  for (const [time, utcOffsetMinutes, expected] of [
    ['2027-03-01T23:00:00Z', undefined, '422 resource_has_work'],
    ['2027-03-01T23:00:00Z', 120, '200'],
    ['2027-03-02T03:00:00Z', undefined, '200'],
    ['2027-03-02T03:00:00Z', -480, '422 resource_has_work'],
    ['2027-03-01T03:00:00Z', 1440, '422 invalid'],
  ]) {
    now = time;
    const resource = aResource();
    const work = { blockId, resourceId: idOf(resource), start: '2027-03-01', end: '2027-03-01' };
    await team.admin.save(resource, anAssignment(work));
    const removal = change({ ...changes.remove('resource', idOf(resource)), utcOffsetMinutes });
    assert.equal(outcome(await call(server, team.admin, removal)), expected);
  }
});
