import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createHttp, Unreachable } from '@services/http';
import { SyncOwner } from '@sync/syncOwner';
import { aLog, aPlot, idOf } from '../support/builders';
import { intercepted, tinyPicture } from '../support/testDevice';
import { dropped, mockTime, nextCall, onSite } from './support';

/** A phone whose sync runs by itself, on mock timers. `prepare` runs before the app starts. */
async function running(test, prepare = () => {}) {
  const site = await onSite();
  const pass = mockTime(test);
  const seen = { calls: [], status: undefined, signedOutBy: undefined };
  const { replica, hardware } = site.phone;
  const api = intercepted(site.api, (name) => seen.calls.push(name));
  const owner = new SyncOwner(replica, api, hardware.signals, {
    onStatus: (status) => (seen.status = status),
    onRefused() {},
    onSignedOut: (reason) => (seen.signedOutBy = reason.status),
  });
  test.after(() => owner.stop());
  await prepare(site);
  owner.start();
  await pass();
  async function save(...requests) {
    await site.phone.save(...requests);
    void owner.syncNow();
    await pass();
  }
  return { ...site, switches: site.backend.switches, hardware, owner, seen, pass, save };
}

/** An upload that makes progress every 5 s until `movingS`, and is answered at 40 s. */
const slowUpload = (movingS) =>
  createHttp('').transfer({
    adapter: ({ onUploadProgress, signal }) =>
      new Promise((resolve, reject) => {
        for (let second = 5; second <= movingS; second += 5)
          setTimeout(onUploadProgress, second * 1000);
        setTimeout(() => resolve({ status: 200 }), 40_000);
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
      }),
  });

describe('when sync runs', () => {
  it('fault 5: work saved after a start with no signal goes when it returns, with no tap', async (test) => {
    const { hardware, switches, seen, pass, save, blockId, onServer } = await running(
      test,
      ({ backend }) => (backend.switches.offline = true),
    );
    hardware.setOnline(false);
    await save(aLog({ blockId }));
    assert.equal(seen.status.obstacle, 'offline');
    switches.offline = false;
    hardware.setOnline(true);
    await pass();
    assert.deepEqual([(await onServer('workLog')).length, seen.status.obstacle], [1, undefined]);
  });

  it('fault 13: the timer and "Sync now" deliver while the device says that it is offline', async (test) => {
    const { phone, hardware, owner, seen, pass, blockId, onServer } = await running(test);
    hardware.setOnline(false);
    await pass();
    await phone.save(aLog({ blockId }));
    await pass(60);
    assert.equal((await onServer('workLog')).length, 1);
    await phone.save(aLog({ blockId }));
    await owner.syncNow();
    assert.deepEqual([(await onServer('workLog')).length, seen.status.obstacle], [2, undefined]);
  });

  it('retries in order, ever more slowly, and counts the attempts', async (test) => {
    test.mock.method(Math, 'random', () => 1);
    const { phone, switches, seen, pass, save, blockId, onServer } = await running(test);
    const logs = [aLog({ blockId }), aLog({ blockId }), aLog({ blockId })];
    switches.offline = true;
    await save(...logs);
    for (const [index, wait] of [1, 2, 4, 8, 16, 32, 60, 60].entries()) {
      await pass(wait - 1);
      assert.equal(phone.pending[0].attempts, index + 1);
      await pass(1);
    }
    assert.equal(seen.status.obstacle, 'server');
    switches.offline = false;
    await pass(60);
    assert.deepEqual(
      (await onServer('workLog')).map(({ id }) => id),
      logs.map(idOf),
    );
  });

  it('fault 7: photos stay pending through a drop and a 40 s upload, and hold no record back', async (test) => {
    const { phone, api, pass, save, blockId, onServer } = await running(test);
    const photos = await phone.takePhotos(tinyPicture, tinyPicture, tinyPicture);
    const plot = aPlot({ blockId, ...photos });
    const isPending = () => phone.replica.view.pendingKeys.has(`qualityPlot:${idOf(plot)}`);
    const arrived = [];
    const links = [undefined, dropped, () => slowUpload(40)];
    const { uploadPhoto } = api;
    api.uploadPhoto = async (id, file) => {
      await links.shift()?.();
      arrived.push(id);
      return uploadPhoto(id, file);
    };
    await save(plot);
    await pass(30);
    await save(aLog({ blockId }));
    assert.deepEqual(
      [(await onServer('workLog')).length, arrived.length, isPending()],
      [1, 1, true],
    );
    await pass(12);
    assert.deepEqual([arrived, isPending()], [photos.photoIds, false]);
  });

  it('gives up an upload after 15 s without progress', async (test) => {
    const pass = mockTime(test);
    let failure;
    slowUpload(10).catch((error) => (failure = error));
    await pass(24);
    assert.equal(failure, undefined);
    await pass(1);
    assert.ok(failure instanceof Unreachable);
  });

  it('hears news at once in the foreground, and makes no request in the background', async (test) => {
    const { team, phone, hardware, seen, pass, blockId } = await running(test);
    await team.planner.save(aLog({ blockId }));
    await pass();
    assert.equal(phone.records.all('workLog').length, 1);

    hardware.setForeground(false);
    await pass();
    seen.calls.length = 0;
    await team.planner.save(aLog({ blockId }));
    hardware.setOnline(false);
    hardware.setOnline(true);
    await pass(300);
    assert.deepEqual(seen.calls, []);
    hardware.setForeground(true);
    await pass();
    assert.equal(phone.records.all('workLog').length, 2);
  });

  it('goes on trying in the background while work is unsent', async (test) => {
    const { hardware, switches, pass, save, blockId, onServer } = await running(test);
    switches.offline = true;
    await save(aLog({ blockId }));
    hardware.setForeground(false);
    await pass(100);
    switches.offline = false;
    await pass(60);
    assert.equal((await onServer('workLog')).length, 1);
  });

  it('runs one cycle at a time on a slow link, and gathers what is saved meanwhile', async (test) => {
    const { phone, switches, seen, pass, save, blockId } = await running(test);
    switches.delayMs = 5000;
    for (let count = 0; count < 4; count++) await save(aLog({ blockId }));
    assert.deepEqual([phone.records.all('workLog').length, seen.status.isSyncing], [4, true]);
    await pass(21);
    assert.deepEqual([phone.pending, seen.calls.filter((name) => name === 'push').length], [[], 2]);
  });

  it('reports no trouble when a proxy only cuts the request that waits for news', async (test) => {
    const { team, phone, api, seen, pass, blockId } = await running(test);
    nextCall(api, 'pull', dropped);
    for (const seconds of [0, 1]) {
      await team.planner.save(aLog({ blockId }));
      await pass(seconds);
      assert.equal(seen.status.obstacle, undefined);
    }
    assert.equal(phone.records.all('workLog').length, 2);
  });

  it('ends the session on a 401, and keeps the change', async (test) => {
    const { phone, switches, seen, save, blockId } = await running(test);
    switches.status = 401;
    await save(aLog({ blockId }));
    assert.deepEqual([seen.signedOutBy, phone.pending.length], [401, 1]);
  });
});
