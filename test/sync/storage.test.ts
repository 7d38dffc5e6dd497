import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { NewerFormat } from '@repositories/format';
import { readJson, removeKeys, StorageFailure, writeJson } from '@repositories/jsonStorage';
import { aLog, aPlot, idOf } from '../support/builders';
import { memoryStorage } from '../support/memoryDevice';
import { intercepted, TestDevice, tinyPicture } from '../support/testDevice';
import format1 from './format1.json';
import { nextCall, onSite } from './support';

/** As on Android: values are stored as UTF-8, and one that is too long cannot be read. */
function androidStorage(mostBytes) {
  const storage = memoryStorage();
  const checked = intercepted(storage, (name, [input]) => {
    if (name === 'setMany') {
      for (const key in input) input[key] = Buffer.from(input[key]).toString();
      checked.written += Object.values(input).join('').length;
    }
    if (
      name === 'getMany' &&
      input.some((key) => Buffer.byteLength(storage.values.get(key) ?? '') > mostBytes)
    )
      throw new Error('Row too big to fit into CursorWindow');
  });
  return checked;
}

function deviceWith(stored) {
  const texts = new Map(Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]));
  const openStorage = () => memoryStorage(texts);
  return { texts, device: new TestDevice(format1.user, { api: {}, openStorage }) };
}

describe('storage on the device', () => {
  it('fault 6: a full disk at any write shows as an error, and loses nothing that was saved', async () => {
    let step = 0;
    for (let failure = true; failure; step++) {
      const { team, phone, blockId, onServer } = await onSite();
      const entries = [
        aLog({ blockId }),
        aPlot({ blockId, ...(await phone.takePhotos(tinyPicture)) }),
      ];
      const [{ id: othersLog }] = await team.admin.save(aLog({ blockId }), {
        entity: 'user',
        op: 'update',
        payload: { id: team.field.id, role: 'planner' },
      });
      const saved = new Set([othersLog]);
      const idsIn = (records) =>
        new Set(
          ['workLog', 'qualityPlot'].flatMap((entity) => records.all(entity).map(({ id }) => id)),
        );
      let writes = 0;
      phone.beforeWrite = () => writes++ < step || assert.fail('The disk is full');
      try {
        for (const entry of entries) await phone.save(entry).then(() => saved.add(idOf(entry)));
        await phone.sync();
        failure = false;
      } catch (error) {
        assert.ok(error instanceof StorageFailure, error);
      }
      assert.equal(failure, writes > step);
      assert.ok([...idsIn(phone.records)].every((id) => saved.has(id)));

      phone.beforeWrite = () => {};
      if (step % 2) await phone.start();
      await phone.sync();
      await phone.start();
      assert.deepEqual([idsIn(phone.records), idsIn(await team.admin.records())], [saved, saved]);
      assert.ok((await onServer('photo')).every(({ remoteKey }) => remoteKey));
      assert.deepEqual([phone.pending, phone.notSent], [[], []]);
    }
    assert.ok(step > 6, `Only ${step} writes were tried`);
  });

  it('fault 8: with 60,000 records no value is over 1 MB, and a plot survives a restart', async () => {
    const storage = androidStorage(1_000_000);
    const { team, phone, api, blockId } = await onSite(undefined, { openStorage: () => storage });
    const [log] = await team.planner.save(aLog({ blockId }));
    nextCall(api, 'pull', async (real) => {
      const page = await real();
      page.body.records.workLog = Array.from({ length: 60_000 }, () => ({
        ...log,
        id: crypto.randomUUID(),
      }));
      return page;
    });
    await phone.sync();
    const longDraft = '森'.repeat(1_000_000);
    await phone.replica.kept.set('draft:order', longDraft);

    storage.written = 0;
    const plot = aPlot({ blockId });
    await phone.save(plot, aLog({ blockId }));
    await phone.start();
    assert.equal(phone.records.get('qualityPlot', idOf(plot)).stemsPerHa, 1200);
    assert.equal(phone.replica.kept.get('draft:order'), longDraft);
    await phone.sync();
    assert.deepEqual([phone.records.all('workLog').length, phone.pending], [60_001, []]);
    assert.ok(storage.written < 300_000, `${storage.written} characters were rewritten`);
  });

  it('reads a long value back whole wherever it is split, and removes all of it', async () => {
    const texts = fc
      .tuple(fc.nat(3), fc.constantFrom('a', 'ä', '🌲', '"#'), fc.integer({ min: 0, max: 400_000 }))
      .map(([offset, unit, count]) => 'x'.repeat(offset) + unit.repeat(count));
    await fc.assert(
      fc.asyncProperty(fc.array(texts, { minLength: 1, maxLength: 3 }), async (versions) => {
        const storage = androidStorage(1_000_000);
        for (const text of versions) {
          await writeJson(storage, { text });
          assert.ok((await readJson(storage, 'text')) === text);
        }
        await removeKeys(storage, ['text']);
        assert.deepEqual(await storage.getAllKeys(), []);
      }),
      { seed: 4, numRuns: 30 },
    );
  });

  it('opens what a release with format 1 stored', async () => {
    const { device } = deviceWith(format1.storage);
    await device.start();
    const { cache, kept, outbox } = device.replica;
    assert.deepEqual(
      outbox.entries.map(({ state }) => state),
      ['settled', 'refused', 'queued'],
    );
    assert.equal(device.notSent[0].change.payload.text, 'Power line along the east edge');
    assert.equal(device.pending[0].unsentPhotoIds.length, 1);
    assert.equal(device.records.all('workLog')[0].quantity, 96);
    assert.equal(device.records.all('qualityPlot')[0].stemsPerHa, 1200);
    assert.deepEqual([cache.isComplete, kept.get('draft:workLog').typed], [true, { hours: '7,5' }]);
  });

  it('leaves alone what a newer release stored', async () => {
    const { device, texts } = deviceWith({ ...format1.storage, format: 999 });
    const before = new Map(texts);
    await assert.rejects(device.start(), NewerFormat);
    assert.deepEqual(texts, before);
  });
});
