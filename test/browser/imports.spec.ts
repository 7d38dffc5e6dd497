import { hpr, stem } from '../imports/support/machineFiles';
import { box, britishPrj, shapefile, zipOf } from '../imports/support/mapFiles';
import { fileOf } from '../imports/support/upload';
import { aLog, idOf, setUpJob } from '../support/builders';
import {
  button,
  chooseFile,
  expect,
  expectAccessible,
  pickDate,
  shown,
  test,
} from './support/fixtures';

test('a customer imports blocks from a Shapefile whose datum is unknown', async ({
  team,
  device,
}) => {
  const { orderId } = await setUpJob(team, 'draft');
  const at = (east, size) => box(446_000 + east, 208_000, size);
  const stands = [
    { name: 'Ridge 1', rings: [at(0, 200), box(446_050, 208_050, 100).reverse()] },
    { name: 'Lövås', rings: [at(300, 150), at(500, 5)] },
    { name: '', rings: [at(600, 100)] },
    { name: 'Knot', rings: [[0, 2, 1, 3, 0].map((corner) => at(800, 100)[corner])] },
  ];
  const zip = await zipOf('estate.zip', {
    ...shapefile('estate', [{ name: 'All', rings: [at(0, 1000)] }], britishPrj('unknown')),
    ...shapefile('stands', stands, britishPrj('unknown')),
  });
  const page = await device(team.inspector, {
    path: `/orders/draft?step=blocks&orderId=${orderId}`,
  });
  await button(page, /Import/).click();

  await chooseFile(page, zip);
  await expect(shown(page, /datum .* is unknown/)).toBeVisible();
  await page.getByRole('radio', { name: 'British National Grid' }).click();
  await expectAccessible(page);
  await button(page, 'Place the blocks').click();
  await page.getByRole('radio', { name: /stands/, checked: true }).waitFor();
  await expectAccessible(page);
  await button(page, 'Next').click();

  await expect(page.getByRole('checkbox', { name: 'Lövås (2)' })).not.toBeChecked();
  await page.getByRole('checkbox', { name: 'Block 1' }).click();
  await expect(shown(page, /edges of a boundary must not cross/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add 2 blocks').click();
  await expect
    .poll(async () =>
      (await team.inspector.records())
        .where('block', 'orderId', orderId)
        .map(({ name, areaHa, holes = [] }) => [name, areaHa.toFixed(2), holes.length])
        .sort(),
    )
    .toEqual([
      ['Lövås (1)', '2.25', 0],
      ['Ridge 1 (1)', '3.00', 1],
      ['Ridge 1', '2.26', 0],
    ]);
});

test('an operator imports a harvester’s report, and a second time adds nothing', async ({
  team,
  device,
}) => {
  const { blockId } = await setUpJob(team, 'in_progress');
  const typed = aLog({ blockId, date: '2026-03-02', hours: 8, quantity: 2 });
  await team.field.save(typed);
  const report = hpr(
    'H-1',
    stem(1),
    stem(2, { species: 2, lat: 62.243 }),
    stem(3, { time: '2026-03-03T08:00:00+02:00' }),
    stem(4, { time: '2026-03-03T09:20:00+02:00' }),
    stem(5, { time: null }),
    stem(6, { site: 2 }),
  );
  const page = await device(team.field, { path: `/map/block/${blockId}` });
  async function openImport() {
    await button(page, 'More actions').click();
    await button(page, /Import machine file/).click();
  }
  async function chooseSite() {
    await chooseFile(page, report);
    await page.getByRole('radio', { name: /North site/ }).click();
  }

  await openImport();
  await chooseFile(page, fileOf('report.hpr', report.buffer.subarray(0, 3000)));
  await expect(shown(page, /cut short/)).toBeVisible();
  await expectAccessible(page);
  await chooseSite();
  await expect(shown(page, '20 % of the stems lie outside Ridge 1')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Next').click();

  await expect(page.getByRole('radio', { name: 'Replace quantity' })).toBeChecked();
  await button(page, /Save 3 logs/).click();
  await expect(shown(page, 'Check the marked fields')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Hours, No date in the file').fill('0,5');
  await pickDate(page, 'Date', '2026-02-26');
  await button(page, /Save 3 logs/).click();
  await expect
    .poll(async () =>
      (await team.admin.records())
        .where('workLog', 'blockId', blockId)
        .map((log) => [log.date, log.hours, log.quantity, log.resourceName, log.id === idOf(typed)])
        .sort(),
    )
    .toEqual([
      ['2026-02-26', 0.5, 0.75, 'Harvester 1', false],
      ['2026-03-02', 8, 1.5, 'Harvester 1', true],
      ['2026-03-03', 1.5, 1.5, 'Harvester 1', false],
    ]);

  await openImport();
  await chooseSite();
  await expect(shown(page, 'All of this wood is already logged')).toBeVisible();
});
