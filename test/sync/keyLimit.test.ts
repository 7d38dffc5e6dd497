import assert from 'node:assert/strict';
import { it } from 'node:test';
import { withoutKeyLimit } from '@services/keyLimit';
import { aLog } from '../support/builders';
import { memoryStorage } from '../support/memoryDevice';
import { intercepted, Killed } from '../support/testDevice';
import { onSite } from './support';

const oldAndroid = (storage) =>
  intercepted(storage, (_name, [keys = []]) =>
    assert.ok(Object.keys(keys).length <= 999, 'too many SQL variables'),
  );

it('saves, reopens, sends and clears 1,200 changes where a call takes 999 keys', async () => {
  const disk = memoryStorage();
  let now = Date.now();
  const { phone, blockId, onServer } = await onSite(undefined, {
    openStorage: () => withoutKeyLimit(oldAndroid(disk)),
    clock: () => new Date(now),
  });
  await phone.save(...Array.from({ length: 1200 }, () => aLog({ blockId })));
  await phone.start();
  assert.equal(phone.pending.length, 1200);
  await phone.sync();
  assert.equal((await onServer('workLog')).length, 1200);
  now += 8 * 86_400_000;
  await phone.sync();
  assert.deepEqual(
    [...disk.values.keys()].filter((key) => /^(change|journal):/.test(key)),
    [],
  );
});

it('stores a large write whole or not at all, wherever the app is killed', async () => {
  const values = Object.fromEntries(
    Array.from({ length: 2000 }, (_, index) => [`key:${index}`, `"🌲${index}"`]),
  );
  for (let step = 0; step < 8; step++) {
    const disk = memoryStorage();
    let writes = 0;
    const dying = withoutKeyLimit(
      intercepted(oldAndroid(disk), (name) => {
        if (!name.startsWith('get') && writes++ >= step) throw new Killed();
      }),
    );
    await dying
      .setMany(values)
      .then(dying.getAllKeys)
      .catch((error) => assert.ok(error instanceof Killed));

    const reopened = withoutKeyLimit(oldAndroid(disk));
    const keys = await reopened.getAllKeys();
    assert.deepEqual(await reopened.getMany(keys), step === 0 ? {} : values);
  }
});
