import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { aLog, setUpJob } from '../support/builders';
import { addPhotos, fillIn, inTheBlock, onServer, withGps } from './support/fieldWork';
import { button, expect, expectAccessible, shown, test } from './support/fixtures';

const plain = (width, height, background) => ({
  create: { width, height, channels: 3, background },
});

/** A wide black picture whose top left quarter is white. */
const marked = (width) =>
  sharp(plain(width, width / 2, 'black'))
    .composite([{ input: plain(width / 2, width / 4, 'white'), gravity: 'northwest' }])
    .jpeg();

/** The picture as a camera stores it when held so that it needs this EXIF orientation. */
async function heldAt(orientation) {
  const tagged = async (picture, tag) =>
    sharp(await picture.toBuffer())
      .withMetadata({ orientation: tag })
      .toBuffer();
  const inverse = { 6: 8, 8: 6 }[orientation] ?? orientation;
  return tagged(sharp(await tagged(marked(200), inverse)).autoOrient(), orientation);
}

async function lookOf(bytes) {
  const { width, height } = await sharp(bytes).metadata();
  const quarters = await sharp(bytes).resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer();
  return { width, height, white: [...quarters].map((grey) => grey > 128) };
}
const upright = (width) => ({ width, height: width / 2, white: [true, false, false, false] });

async function receivedPhotos(member, count) {
  await onServer(member, 'photo').toMatchObject(
    Array(count).fill({ remoteKey: expect.any(String) }),
  );
  const records = await member.records();
  const [{ photoIds }] = records.all('workLog');
  return Promise.all(
    photoIds.map(async (id) => ({
      ...records.get('photo', id),
      ...(await lookOf(await member.api.downloadPhoto(id, 'full'))),
    })),
  );
}

const expectPicture = (scope, name, width) =>
  expect(scope.getByRole('img', { name }).last()).toHaveJSProperty('naturalWidth', width);

async function startLog(team, device) {
  const { blockId } = await setUpJob(team, 'in_progress');
  const page = await device(team.field, { path: `/map/block/${blockId}/log`, ...withGps });
  await fillIn(page, { Hours: '8', Quantity: '96' });
  return page;
}

test('fault 10: photos outlive the picker’s copies, and arrive shrunk, with time and place', async ({
  team,
  device,
}) => {
  const page = await startLog(team, device);
  const fromLastWeek = marked(400).withExif({
    IFD2: { DateTimeOriginal: '2026:12:30 14:05:00', OffsetTimeOriginal: '-03:00' },
    IFD3: {
      GPSLatitudeRef: 'S',
      GPSLatitude: '22/1 30/1 0/1',
      GPSLongitudeRef: 'W',
      GPSLongitude: '47/1 15/1 0/1',
    },
  });
  await addPhotos(page, 'Photo', [await marked(4000).toBuffer()]);
  await addPhotos(page, 'Gallery', [
    Buffer.from('not a picture'),
    await fromLastWeek.toBuffer(),
    await marked(200).toBuffer(),
  ]);
  await expect(shown(page, 'A file could not be read as a picture')).toBeVisible();
  await button(page, 'Photo 3 of 3').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Photo 2 of 2').click();
  await expect(page.getByRole('dialog')).toContainText('-22.50000, -47.25000');
  await expectAccessible(page);

  // A reload ends every address that the picker gave out.
  await page.reload();
  await expectPicture(page, 'Photo 1 of 2', 2000);
  await button(page, 'Save log').click();
  expect(await receivedPhotos(team.inspector, 2)).toMatchObject([
    { ...upright(2000), lat: inTheBlock.latitude, lng: inTheBlock.longitude },
    { ...upright(400), lat: -22.5, lng: -47.25, takenAt: '2026-12-30T17:05:00.000Z' },
  ]);

  await button(page, /Today · 8 h/).click();
  await button(page, 'Photo 1 of 2').click();
  await button(page, 'Remove photo').click();
  await addPhotos(page, 'Gallery', [await marked(200).toBuffer(), await marked(600).toBuffer()]);
  await expect(button(page, 'Photo 3 of 3')).toBeVisible();
  await button(page, 'Save log').click();
  expect(await receivedPhotos(team.inspector, 3)).toMatchObject([400, 200, 600].map(upright));
});

test('fault 11: photos with EXIF orientations 1–8 are all upright for the customer', async ({
  team,
  device,
}) => {
  const page = await startLog(team, device);
  await addPhotos(page, 'Gallery', await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map(heldAt)));
  await expect(button(page, /^Photo 1 of/)).toBeVisible();
  await button(page, 'Save log').click();
  expect(await receivedPhotos(team.inspector, 8)).toMatchObject(Array(8).fill(upright(200)));
});

test('another’s photo says that it is on its way, then shows, and stays without a signal', async ({
  team,
  device,
}) => {
  const { blockId } = await setUpJob(team, 'in_progress');
  const photoId = randomUUID();
  await team.field.save(aLog({ blockId, photoIds: [photoId] }));
  const page = await device(team.inspector, { path: `/orders/block/${blockId}` });
  await expect(button(page, 'Photo 1 of 1 · Not sent yet')).toBeVisible();
  await team.field.api.uploadPhoto(photoId, new Blob([await marked(1200).toBuffer()]));
  await expectPicture(page, 'Photo 1 of 1', 400);
  await button(page, 'Photo 1 of 1').click();
  await expectPicture(page.getByRole('dialog'), 'Photo 1 of 1', 1200);

  await page.context().route(/\/(photos\/|sync\?)/, (route) => route.abort());
  await page.reload();
  await button(page, 'Photo 1 of 1').click();
  await expectPicture(page.getByRole('dialog'), 'Photo 1 of 1', 1200);
});
