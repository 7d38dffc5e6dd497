import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { changes } from '@standmark/domain';
import { dropDatabase, query, siblingDatabase } from '../../dev/server/database';
import { aBlock, aLog, anOrder, aNote, aPlot, aResource, idOf } from '../support/builders';
import { TestDevice, tinyPicture } from '../support/testDevice';
import { startTestServer } from '../support/testServer';
import { gate, nextCall, onSite } from './support';

describe('a server that is restored from a backup', () => {
  let server;
  before(async () => (server = await startTestServer()));
  after(() => server.stop());

  /** Copies the whole database, and returns the way to put the copy in its place. */
  async function backUp(test) {
    const url = server.databaseUrl;
    const [{ name }] = (await query(url, 'select current_database() as name')).rows;
    const run = (sql) => query(siblingDatabase(url, 'postgres'), sql);
    test.after(() => dropDatabase(siblingDatabase(url, `${name}_backup`)));
    await server.restart(() => run(`create database ${name}_backup template ${name}`));
    return () =>
      server.restart(async () => {
        await dropDatabase(url);
        await run(`alter database ${name}_backup rename to ${name}`);
      });
  }

  it("fault 20: devices notice, and resend today's work in any order", async (test) => {
    const { team, phone, blockId, onServer } = await onSite(server);
    await phone.save(aLog({ blockId }));
    await phone.sync();
    const restore = await backUp(test);

    const photos = await phone.takePhotos(tinyPicture);
    await phone.save(changes.startBlock(blockId), aLog({ blockId }), aPlot({ blockId, ...photos }));
    await phone.sync();
    const customer = await TestDevice.synced(team.inspector);
    const order = anOrder({ contractorId: team.admin.companyId });
    const block = aBlock({ orderId: idOf(order) });
    await customer.save(order, block, changes.sendOrder(idOf(order)));
    await customer.sync();
    const planner = await TestDevice.synced(team.planner);
    await planner.save(aNote({ blockId: idOf(block) }));
    await planner.sync();

    await restore();
    assert.equal((await onServer('workLog')).length, 1);
    // The counter passes every device's position, so positions alone would show nothing amiss.
    await team.admin.save(...Array.from({ length: 40 }, () => aResource()));
    await planner.sync();
    assert.deepEqual([planner.pending.length, planner.notSent], [1, []]);
    const devices = [customer, planner, phone];
    for (const device of devices) await device.sync();

    const counts = { workLog: 2, qualityPlot: 1, order: 2, note: 1 };
    for (const [entity, count] of Object.entries(counts))
      assert.equal((await onServer(entity)).length, count, entity);
    assert.ok((await team.inspector.api.downloadPhoto(photos.photoIds[0], 'full')).length > 0);
    assert.equal(phone.records.get('block', blockId).state, 'in_progress');
    assert.equal(phone.records.all('resource').length, 41);
    assert.deepEqual(
      devices.flatMap(({ pending, notices }) => [...pending, ...notices]),
      [],
    );
  });

  it('is not trusted for a reply that was on its way when the other lane noticed', async (test) => {
    const { phone, api, blockId, onServer } = await onSite(server);
    const restore = await backUp(test);
    await phone.save(aPlot({ blockId, ...(await phone.takePhotos(tinyPicture)) }));
    await phone.cycle();
    const [stored, replied] = [gate(), gate()];
    nextCall(api, 'uploadPhoto', async (real) => {
      const reply = await real();
      stored.open();
      await replied.opened;
      return reply;
    });
    const uploading = phone.upload();
    await stored.opened;
    await restore();
    await phone.save(aLog({ blockId }), aLog({ blockId }));
    await phone.cycle();
    replied.open();
    await uploading;
    await phone.sync();
    assert.ok((await onServer('photo'))[0].remoteKey);
  });
});
