import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { changes, DAY_MS } from '@standmark/domain';
import { createHttp, Unreachable } from '@services/http';
import { localDay } from '@sync/localView';
import { photoFileName } from '@sync/replica';
import { aLog, aNote, aPlot, idOf } from '../support/builders';
import { TestDevice, tinyPicture } from '../support/testDevice';
import { startTestServer } from '../support/testServer';
import { behindProxy, dropped, nextCall, onSite } from './support';

describe('sync with the real server', () => {
  let server;
  before(async () => (server = await startTestServer()));
  after(() => server.stop());

  it('fault 1: a lost reply and a double tap give one record and no conflict', async () => {
    const { phone, api, blockId, onServer } = await onSite(server);
    const log = aLog({ blockId });
    await Promise.all([phone.save(log), phone.save(log)]);
    assert.equal(phone.pending.length, 1);
    await phone.save(changes.update('workLog', log.payload, { quantity: 70 }));
    nextCall(api, 'push', (real) => real().then(dropped));
    await assert.rejects(phone.sync(), Unreachable);
    await phone.sync();
    assert.deepEqual(
      (await onServer('workLog')).map(({ quantity }) => quantity),
      [70],
    );
    assert.deepEqual([phone.notices, phone.pending, phone.notSent], [[], [], []]);
  });

  it('fault 12: a captive portal or a failing proxy leaves changes queued', async (test) => {
    const { team, blockId, onServer } = await onSite(server);
    const inTheWay = [
      [200, 'text/html', '<h1>Welcome to the hotel network</h1>'],
      [200, 'application/json', '{"login":"required"}'],
      ...[400, 401, 403, 404, 429, 502].flatMap((status) => [
        [status, 'text/html', '<h1>Proxy error</h1>'],
        [status, 'application/json', '{"code":"GatewayError","message":"No route"}'],
      ]),
    ];
    let answer;
    const api = await behindProxy(test, server, team.field, () => answer);
    const phone = await TestDevice.synced(team.field, { api });
    for (const queued of [1, 2]) {
      await phone.save(...Array.from({ length: queued }, () => aLog({ blockId })));
      for (answer of inTheWay) await assert.rejects(phone.sync(), Unreachable);
      assert.deepEqual(
        [phone.pending.length, phone.pending[0].attempts],
        [queued, inTheWay.length],
      );
      answer = undefined;
      await phone.sync();
    }
    assert.equal((await onServer('workLog')).length, 3);
  });

  it('gives a call 15 s, and then keeps the change with its attempt counted', async (test) => {
    const adapter = async ({ timeout }) => ({ status: 200, data: { timeout } });
    assert.deepEqual((await createHttp(server.url).call({ adapter })).data, { timeout: 15_000 });

    const { team, phone, api, blockId } = await onSite(server);
    const silent = await behindProxy(test, server, team.field, () => new Promise(() => {}), 20);
    api.push = silent.push;
    await phone.save(aLog({ blockId }));
    await assert.rejects(phone.sync(), /timeout/);
    assert.deepEqual(
      phone.pending.map(({ attempts }) => attempts),
      [1],
    );
  });

  it('sends a backlog in batches, past a change that a proxy finds too large', async (test) => {
    const { team, blockId, onServer } = await onSite(server);
    let delivered = 0;
    const api = await behindProxy(test, server, team.field, ({ method, headers }) => {
      if (headers['content-length'] > 4000) return [413, 'text/html', 'Too large'];
      if (method === 'POST') delivered++;
    });
    const phone = await TestDevice.synced(team.field, { api });
    const logs = (length) => Array.from({ length }, () => aLog({ blockId }));
    const incompressible = String.fromCharCode(
      ...Array.from({ length: 4000 }, (_, index) => 0x4e00 + ((index * 7919) % 20_000)),
    );
    await phone.save(...logs(60), aNote({ blockId, text: incompressible }), ...logs(2));
    await phone.sync();
    assert.equal((await onServer('workLog')).length, 62);
    assert.deepEqual(
      phone.notSent.map(({ refusal }) => refusal.code),
      ['too_large'],
    );
    assert.ok(delivered < 15, `${delivered} requests`);
  });

  it('sends the good photos of a plot, and keeps the bad ones under "Not sent"', async () => {
    const { phone, blockId, onServer } = await onSite(server);
    const photos = await phone.takePhotos(Buffer.from('no picture'), tinyPicture, tinyPicture);
    const [broken, missing, good] = photos.photoIds;
    const uploaded = async () =>
      new Set((await onServer('photo')).flatMap(({ id, remoteKey }) => (remoteKey ? id : [])));
    await phone.replica.photos.remove([photoFileName(missing)]);
    await phone.save(aPlot({ blockId, ...photos }));
    await phone.sync();
    const [{ change, unsentPhotoIds }] = phone.notSent;
    assert.deepEqual([unsentPhotoIds, await uploaded()], [[broken, missing], new Set([good])]);

    await phone.replica.photos.write(photoFileName(missing), tinyPicture);
    await phone.replica.resend(change.id);
    await phone.sync();
    assert.deepEqual(await uploaded(), new Set([good, missing]));
    await phone.replica.discard(change.id);
    await phone.sync();
    assert.deepEqual((await onServer('qualityPlot'))[0].photoIds, [missing, good]);
    assert.deepEqual([phone.pending, phone.notSent], [[], []]);
  });

  it('fault 17: a date is the same in every time zone, and a wrong clock misses nothing', async (test) => {
    const homeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    test.after(() => (process.env.TZ = homeZone));
    const zones = ['Europe/Helsinki', 'America/Vancouver', 'Pacific/Auckland'];
    const daysOut = (days) => ({ clock: () => new Date(Date.now() + days * DAY_MS) });
    const { team, phone, blockId } = await onSite(server, daysOut(-1));
    const customer = await TestDevice.synced(team.inspector, daysOut(1));
    for (const [index, serverZone] of zones.entries()) {
      for (const deviceZone of zones) {
        process.env.TZ = deviceZone;
        const log = aLog({ blockId, date: localDay(new Date(2027, 2, 1, [0, 23, 12][index], 30)) });
        await phone.save(log);
        process.env.TZ = serverZone;
        await phone.sync();
        await customer.sync();
        for (const { records } of [phone, customer])
          assert.equal(records.get('workLog', idOf(log)).date, '2027-03-01');
      }
    }
  });

  it('shows the progress of a first sync, and resumes it where it stopped', async () => {
    const { team } = await onSite(server);
    const received = [];
    let pagesLeft = 2;
    const api = {
      ...team.admin.api,
      async pull({ since }) {
        if (pagesLeft-- === 0) return dropped();
        const page = await team.admin.api.pull({ since, maxBytes: 1000 });
        received.push(...Object.values(page.body.records).flat());
        return page;
      },
    };
    const tablet = await new TestDevice(team.admin, { api }).start();
    await assert.rejects(tablet.sync(), Unreachable);
    const { cache } = (await tablet.start()).replica;
    assert.ok(!cache.isComplete && cache.progress > 0 && cache.progress < 1);
    await tablet.sync();
    assert.deepEqual([cache.isComplete, cache.progress], [true, 1]);
    assert.equal(new Set(received.map(({ id }) => id)).size, received.length);
  });
});
