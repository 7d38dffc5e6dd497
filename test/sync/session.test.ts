import assert from 'node:assert/strict';
import { afterEach, describe, it } from 'node:test';
import { refusal } from '@standmark/domain';
import { online, signIn, signOut, start, useSession } from '@store/session';
import { closeWorkspace, replica, save, syncNow, useWorkspace } from '@store/workspace';
import { photoFileName } from '@sync/replica';
import { fakeIdToken } from '../fake/fakeApi';
import { aLog } from '../support/builders';
import { memoryDevice } from '../support/memoryDevice';
import { tinyPicture } from '../support/testDevice';
import { gate, mockTime, nextCall, onSite } from './support';

async function sharedTablet(test) {
  const site = await onSite();
  const pass = mockTime(test);
  const services = { ...memoryDevice(), api: site.backend.api };
  const { field } = site.team;
  const storage = services.openStorage(`standmark-${field.id}-${field.companyId}`);
  const kindsStored = () => new Set([...storage.values.keys()].map((key) => key.split(':')[0]));
  const enter = ({ subject, name }) => signIn(fakeIdToken({ subject, name })).then(() => pass());
  await start(services);
  await enter(field);
  return { ...site, switches: site.backend.switches, services, storage, kindsStored, enter, pass };
}

describe('a tablet that people share', () => {
  afterEach(closeWorkspace);

  for (const how of ['signing out', 'a 401']) {
    it(`fault 18: after ${how}, unsent work waits for its own user`, async (test) => {
      const { team, blockId, switches, kindsStored, enter, pass, onServer } =
        await sharedTablet(test);
      const id = crypto.randomUUID();
      const { kept, photos } = replica();
      for (const name of [id, 'seen']) await photos.write(photoFileName(name), tinyPicture);
      await kept.set('draft:qualityPlot', { typed: { stemCount: '12' } });
      await kept.set('filter', 'Test Timber');
      switches.offline = true;
      await save(aLog({ blockId, photoIds: [id], photos: [{ id }] }));
      if (how === 'a 401') Object.assign(switches, { offline: false, status: 401 });
      await (how === 'a 401' ? syncNow() : signOut());
      await pass();
      assert.equal(useSession.getState().session, undefined);
      assert.deepEqual(kindsStored(), new Set(['format', 'outbox', 'change', 'kept']));
      assert.deepEqual(await photos.names(), [photoFileName(id)]);

      Object.assign(switches, { offline: false, status: undefined });
      await enter(team.planner);
      await pass(120);
      assert.deepEqual(useWorkspace.getState().pending, []);
      assert.deepEqual(
        [replica().view.records.all('workLog'), await onServer('workLog')],
        [[], []],
      );
      assert.equal(replica().kept.get('draft:qualityPlot'), undefined);

      await signOut();
      await enter(team.field);
      assert.deepEqual(
        (await onServer('workLog')).map(({ userId }) => userId),
        [team.field.id],
      );
      assert.ok((await onServer('photo'))[0].remoteKey);
      assert.deepEqual(replica().kept.get('draft:qualityPlot'), { typed: { stemCount: '12' } });
      assert.equal(replica().kept.get('filter'), undefined);
    });
  }

  it('clears the cache at the next start when signing out was cut short', async (test) => {
    const { services, storage, kindsStored } = await sharedTablet(test);
    nextCall(storage, 'removeMany', () => Promise.reject(new Error('Killed')));
    await assert.rejects(signOut(), /Killed/);
    assert.ok(kindsStored().has('cache'));
    await start(services);
    assert.deepEqual(
      [useSession.getState().session, kindsStored().has('cache')],
      [undefined, false],
    );
  });

  it("does not sign the next person out for the last one's late 401", async (test) => {
    const { team, enter, pass } = await sharedTablet(test);
    const reply = gate();
    const call = online(() => reply.opened.then(() => Promise.reject(refusal('signed_out'))));
    await signOut();
    await enter(team.planner);
    reply.open();
    await assert.rejects(call, { status: 401 });
    await pass();
    assert.equal(useSession.getState().session.user.id, team.planner.id);
  });
});
