import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { photoFields, RecordSet } from '@standmark/domain';
import { fetchPhoto, MOST_KEPT, storedPhoto } from '@components/photos/photoCache';
import { storedSize } from '@services/photoFormat';
import { originOf } from '@services/photoOrigin';
import { photoFileName } from '@sync/replica';
import { memoryPhotoFiles } from '../support/memoryDevice';

it('a full cache drops the least used download, and none of the user’s own photos', async () => {
  const records = new RecordSet();
  const photos = memoryPhotoFiles();
  const replica = {
    photos,
    view: { records },
    outbox: { entries: [{ photoIds: ['unsent', 'recently sent'] }] },
    services: { clock: () => new Date('2027-03-01') },
  };
  const downloads = Array.from({ length: MOST_KEPT.full }, (_, index) => `download ${index}`);
  const ids = ['in a draft', 'unsent', 'recently sent', ...downloads];
  for (const id of ids) await photos.write(photoFileName(id), new Uint8Array());
  for (const [index, id] of ['recently sent', ...downloads, 'new'].entries())
    records.set('photo', id, { id, remoteKey: id, takenAt: new Date(index).toISOString() });

  await storedPhoto(replica, 'download 0', 'full');
  assert.ok(
    await fetchPhoto(replica, { downloadPhoto: async () => new Uint8Array() }, 'new', 'full'),
  );
  const left = await photos.names();
  assert.deepEqual(
    ids.filter((id) => !left.includes(photoFileName(id))),
    ['download 1'],
  );
});

it('a picture is shrunk to 2,000 px in its own proportions, and never enlarged', () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const stored = storedSize({ width, height });
      const longer = Math.max(width, height);
      assert.equal(Math.max(stored.width, stored.height), Math.min(2000, longer));
      assert.ok(Math.abs(stored.width * height - stored.height * width) <= longer);
    }),
    { seed: 1 },
  );
});

it('an unset clock or a hidden place in a picture’s tags gives no time or place', () => {
  assert.deepEqual(
    originOf({ DateTimeOriginal: '0000:00:00 00:00:00', GPSLatitude: 0, GPSLongitude: 0 }),
    {},
  );
});

it('no tags make a photo that would stop its form from saving', () => {
  const tags = fc.record(
    {
      DateTimeOriginal: fc.oneof(fc.string(), fc.stringMatching(/^\d{4}:0\d:1\d 1\d:00:00$/)),
      OffsetTimeOriginal: fc.constantFrom('+02:00', '   :  '),
      GPSLatitude: fc.double(),
      GPSLatitudeRef: fc.constantFrom('N', 'S'),
      GPSLongitude: fc.double(),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(tags, (given) => photoFields.safeParse(originOf(given)).success),
    { seed: 1 },
  );
});
