import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { changes, refusal } from '@standmark/domain';
import { photoFileName } from '@sync/replica';
import { aBlock, aLog, anOrder, aPlot, aResource, idOf } from '../support/builders';
import { TestDevice, tinyPicture } from '../support/testDevice';
import { nextCall, onSite } from './support';

const edit = (device, entity, id, values) =>
  device.save(changes.update(entity, device.records.get(entity, id), values));

async function syncWithStatus({ switches }, device, status) {
  switches.status = status;
  await device.sync();
  switches.status = undefined;
}

describe('refused changes', () => {
  it('fault 2: a plot that gets a 422 keeps its values and photos past a pull and a restart', async () => {
    const { backend, team, phone, blockId } = await onSite();
    const plot = aPlot({ blockId, stemCount: 17, ...(await phone.takePhotos(tinyPicture)) });
    await phone.save(plot);
    await syncWithStatus(backend, phone, 422);
    await team.planner.save(aLog({ blockId }));
    await phone.sync();
    await phone.start();
    assert.deepEqual([phone.pending, phone.records.all('qualityPlot')], [[], []]);
    assert.deepEqual(
      phone.notSent.map(({ change }) => change.payload),
      [plot.payload],
    );
    assert.deepEqual(await phone.replica.photos.names(), [photoFileName(plot.payload.photoIds[0])]);

    await phone.replica.discard(phone.notSent[0].change.id);
    await phone.sync();
    assert.deepEqual([phone.notSent, await phone.replica.photos.names()], [[], []]);
  });

  it('fault 3: an edit to a deleted record gives one notice and holds no log back', async () => {
    const { team, phone, blockId, onServer } = await onSite();
    const plot = aPlot({ blockId });
    await phone.save(plot);
    await phone.sync();
    await team.admin.save(changes.remove('qualityPlot', idOf(plot)));
    await edit(phone, 'qualityPlot', idOf(plot), { stemCount: 9 });
    await phone.save(aLog({ blockId }), aLog({ blockId }), aLog({ blockId }));
    await phone.sync();
    await phone.sync();
    assert.deepEqual(phone.notices, ['This no longer exists, or you cannot see it']);
    assert.equal((await onServer('workLog')).length, 3);
    assert.deepEqual([await onServer('qualityPlot'), phone.records.all('qualityPlot')], [[], []]);
  });

  it("reloads the server's version on a 409, until the user chooses their own", async () => {
    const { team, resourceId, onServer } = await onSite();
    const [first, second] = await Promise.all(
      [team.admin, team.planner].map((each) => TestDevice.synced(each)),
    );
    for (const [device, name] of [
      [first, 'Theirs'],
      [second, 'Mine'],
    ]) {
      await edit(device, 'resource', resourceId, { name });
      await device.sync();
    }
    assert.deepEqual(second.notices, ['Changed by someone else — reloaded']);
    assert.equal(second.records.get('resource', resourceId).name, 'Theirs');
    await second.replica.resend(second.notSent[0].change.id);
    await second.sync();
    assert.deepEqual([(await onServer('resource'))[0].name, second.notSent], ['Mine', []]);
  });

  it('shows and fixes a refused record with the edits that were made to it since', async () => {
    const { backend, phone, blockId, onServer } = await onSite();
    const [first, second] = [
      await phone.takePhotos(tinyPicture),
      await phone.takePhotos(tinyPicture),
    ];
    const photoIds = [...first.photoIds, ...second.photoIds];
    const log = aLog({ blockId, quantity: 10, ...first });
    await phone.save(log);
    await edit(phone, 'workLog', idOf(log), { quantity: 20, ...second, photoIds });
    await syncWithStatus(backend, phone, 409);
    const [{ change }, ...others] = phone.notSent;
    assert.deepEqual(
      [change.payload.quantity, change.payload.photoIds, others],
      [20, photoIds, []],
    );

    await phone.replica.submit([aLog({ ...change.payload, quantity: 30 })], change.id);
    await phone.sync();
    assert.deepEqual(
      (await onServer('workLog')).map(({ quantity }) => quantity),
      [30],
    );
    assert.equal((await onServer('photo')).filter(({ remoteKey }) => remoteKey).length, 2);
    assert.deepEqual([phone.pending, phone.notSent], [[], []]);
  });

  it('holds back only the children of a refused create, and sends them after it', async () => {
    const { team, blockId, onServer } = await onSite();
    const customer = await TestDevice.synced(team.inspector);
    const contractorId = team.admin.companyId;
    const offer = (modules) =>
      team.admin.save({ entity: 'company', op: 'update', payload: { id: contractorId, modules } });
    await offer(['harvesting']);
    const order = anOrder({ contractorId, workType: 'management' });
    const orderId = idOf(order);
    await customer.save(order, aBlock({ orderId }), changes.sendOrder(orderId), aPlot({ blockId }));
    await customer.sync();
    assert.deepEqual([customer.notSent.length, customer.pending.length], [1, 2]);
    assert.equal((await onServer('qualityPlot')).length, 1);

    await offer(['harvesting', 'management']);
    await customer.replica.resend(customer.notSent[0].change.id);
    await customer.sync();
    assert.equal((await team.admin.records()).get('order', orderId).status, 'received');
  });

  it('delivers a log and its correction after the block has left the device', async () => {
    const { team, phone, blockId, assignmentIds, onServer } = await onSite();
    await phone.save(aLog({ blockId, quantity: 1 }));
    await phone.sync();
    const [seen] = phone.records.all('workLog');
    await team.planner.save(changes.remove('assignment', assignmentIds[0]));
    await phone.sync();
    assert.deepEqual(phone.records.all('block'), []);
    await phone.save(
      changes.update('workLog', seen, { quantity: 2 }),
      aLog({ blockId, quantity: 3 }),
    );
    assert.equal(phone.pending.length, 2);
    await phone.sync();
    assert.deepEqual((await onServer('workLog')).map(({ quantity }) => quantity).sort(), [2, 3]);
  });

  it('takes a draft that is saved again with other values, and overwrites no work', async () => {
    const { team, blockId, onServer } = await onSite();
    const pc = await TestDevice.synced(team.planner);
    const log = aLog({ blockId, quantity: 1, ...(await pc.takePhotos(tinyPicture)) });
    const crew = aResource({ name: 'Crwe' });
    await pc.save(log, crew);
    await pc.save(
      aLog({ ...log.payload, quantity: 2 }),
      aResource({ ...crew.payload, name: 'Crew' }),
    );
    await pc.sync();
    assert.deepEqual(
      (await onServer('workLog')).map(({ quantity, photoIds }) => [quantity, photoIds.length]),
      [
        [1, 1],
        [2, 0],
      ],
    );
    assert.deepEqual(
      (await onServer('resource')).map(({ name }) => name),
      ['Harvester 1', 'Crew'],
    );
  });

  it('keeps a change that the server fails on, and still takes in news', async () => {
    const { team, phone, api, blockId } = await onSite();
    await phone.save(aLog({ blockId }));
    await team.admin.save(aResource());
    nextCall(api, 'push', () => Promise.reject(refusal('server_error')));
    await assert.rejects(phone.sync(), { status: 500 });
    assert.deepEqual([phone.pending.length, phone.records.all('resource').length], [1, 2]);
  });

  it('shows work again when its module is switched off and on without a signal', async () => {
    const { team } = await onSite();
    const admin = await TestDevice.synced(team.admin);
    for (const [module, orders] of [
      ['management', 0],
      ['harvesting', 1],
    ]) {
      await edit(admin, 'company', team.admin.companyId, { modules: [module] });
      assert.equal(admin.records.all('order').length, orders);
    }
  });
});
