import { changes } from '@standmark/domain';
import { anAssessment, aPlot, idOf, setUpJob } from '../support/builders';
import { fillIn, inTheBlock, onServer, withGps } from './support/fieldWork';
import { button, expect, expectAccessible, shown, test, textbox } from './support/fixtures';

const measurements = { Stems: '12', 'Mean height': '14.5' };

async function openBlock(team, device, options = {}) {
  const job = await setUpJob(team, 'in_progress', {
    order: { targets: { stemsPerHaMin: 900, stemsPerHaMax: 1300 } },
  });
  return {
    ...job,
    page: await device(team.field, { path: `/map/block/${job.blockId}`, ...options }),
  };
}

/** A receiver that says nothing until the test sends it a reading, which may be old. */
async function silentGps(page) {
  await page.evaluate(() => {
    navigator.geolocation.watchPosition = (listener) => {
      addEventListener('reading', ({ detail }) => listener(detail));
      return 0;
    };
  });
  return (coords, ageMs = 0) =>
    page.evaluate((detail) => dispatchEvent(new CustomEvent('reading', { detail })), {
      coords: { ...inTheBlock, ...coords },
      timestamp: Date.now() - ageMs,
    });
}

test('check 8: 12 stems in a radius of 5.64 m show as 1200 stems/ha', async ({ team, device }) => {
  const { page } = await openBlock(team, device, withGps);
  await button(page, 'Measure plot').click();
  await expect(shown(page, 'GPS ±4 m · Inside the block')).toBeVisible();
  await expect(textbox(page, 'Radius')).toHaveValue('5.64');
  await button(page, 'Save plot').click();
  await expect(shown(page, 'Fill this in')).toHaveCount(2);

  await fillIn(page, { ...measurements, Stems: '10' });
  await button(page, 'Stems: one more').dblclick();
  await button(page, 'Damaged: one more').click();
  await expect(page.getByTestId('density')).toHaveText(/1200 stems\/ha.*Target 900–1300/);
  await expectAccessible(page);
  await button(page, 'Save plot').click();
  await expect(button(page, 'Log work')).toBeVisible();
  await expect(shown(page, '1200 stems/ha').first()).toBeVisible();
  await onServer(team.inspector, 'qualityPlot').toMatchObject([
    { stemsPerHa: 1200, damagedStems: 1, lat: inTheBlock.latitude, accuracyM: 4 },
  ]);
});

test('check 11: with location denied, typed coordinates save, with a warning if far outside', async ({
  team,
  device,
}) => {
  const { page } = await openBlock(team, device, { permissions: [] });
  await button(page, 'Measure plot').click();
  await expect(shown(page, 'Location is not allowed')).toBeVisible();
  await fillIn(page, { ...measurements, Latitude: '62,239', Longitude: '25.7415' });
  await expect(shown(page, 'Typed by hand · 112 m outside the block')).toBeVisible();
  await expect(shown(page, 'more than 50 m outside the block')).toBeVisible();
  await button(page, 'Save plot').click();
  await onServer(team.admin, 'qualityPlot').toMatchObject([{ lat: 62.239, lng: 25.7415 }]);
  await onServer(team.admin, 'qualityPlot').not.toHaveProperty('0.accuracyM');
});

test('fault 4: a half-filled plot outlives changes to its block, and its removal', async ({
  team,
  device,
}) => {
  const { page, blockId, assignmentIds } = await openBlock(team, device, withGps);
  await button(page, 'Measure plot').click();
  await expect(shown(page, 'Inside the block')).toBeVisible();
  await fillIn(page, { Stems: '9' });
  await team.planner.save(changes.shelveBlock(blockId, 'Too wet'));
  await fillIn(page, { 'Mean height': '11' });
  await team.planner.save(changes.remove('assignment', assignmentIds[0]));
  await expect(shown(page, 'This block has left this device')).toBeVisible();
  await expect(textbox(page, 'Stems')).toHaveValue('9');

  await page.reload();
  await button(page, 'Save plot').click();
  await onServer(team.planner, 'qualityPlot').toMatchObject([{ stemCount: 9, meanHeightM: 11 }]);
});

test('fault 14: when no position ever comes, typing works at once and the wait ends', async ({
  team,
  device,
}) => {
  const { page } = await openBlock(team, device);
  await silentGps(page);
  await page.clock.install();
  await button(page, 'Measure plot').click();
  await expect(shown(page, 'Finding your position…')).toBeVisible();
  await button(page, 'Edit position').click();
  await fillIn(page, { ...measurements, Latitude: '62.2405' });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 15_000);
  await expect(shown(page, 'No GPS position')).toBeVisible();
  await page.clock.resume();
  await fillIn(page, { Longitude: '25.741' });
  await button(page, 'Save plot').click();
  await onServer(team.admin, 'qualityPlot').toMatchObject([{ lat: 62.2405, stemCount: 12 }]);
});

test('fault 15: an old fix is not used, and a late one moves neither a counted nor a typed plot', async ({
  team,
  device,
}) => {
  const { page } = await openBlock(team, device);
  const sendFix = await silentGps(page);
  await button(page, 'Measure plot').click();
  await fillIn(page, measurements);
  await sendFix({ latitude: 62.3, accuracy: 3 }, 5 * 60_000);
  await sendFix({ accuracy: 20 });
  await expect(shown(page, 'GPS ±20 m · Inside the block')).toBeVisible();
  await sendFix({ latitude: 62.2412, accuracy: 2 });
  await sendFix({ latitude: 62.2407, accuracy: 5 });
  await expect(shown(page, 'GPS ±5 m')).toBeVisible();

  await button(page, 'Edit position').click();
  await fillIn(page, { Longitude: '25.74151' });
  await sendFix({ latitude: 62.24071, accuracy: 1 });
  await button(page, 'Save plot').click();
  await onServer(team.admin, 'qualityPlot').toMatchObject([{ lat: 62.2407, lng: 25.74151 }]);
  await onServer(team.admin, 'qualityPlot').not.toHaveProperty('0.accuracyM');
});

test('a customer reads the contractor’s plots and locked ones, and deletes a later one', async ({
  team,
  device,
}) => {
  const { blockId } = await setUpJob(team, 'done');
  const [theirs, locked, late] = [1, 2, 3].map(() => aPlot({ blockId }));
  await team.inspector.save(locked, aPlot({ blockId }), aPlot({ blockId }));
  await team.field.save(anAssessment({ blockId }), theirs);
  await team.inspector.save(late);
  const pathOf = (plot) => `/quality/block/${blockId}/plot?plotId=${idOf(plot)}`;
  const page = await device(team.inspector, { path: pathOf(theirs) });
  await expect(shown(page, 'Only its author or an admin')).toBeVisible();
  await page.goto(pathOf(locked));
  await expect(shown(page, 'part of the final assessment')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await page.goto(pathOf(late));
  await button(page, 'Delete plot').click();
  await button(page, 'Delete').click();
  await onServer(team.admin, 'qualityPlot').toHaveLength(4);
});

test('"Start over" empties every field, so that what shows is what is saved', async ({
  team,
  device,
}) => {
  const { page } = await openBlock(team, device, withGps);
  const abandoned = { ...measurements, 'Strip road': '4.5', Notes: 'Wrong spot' };
  await button(page, 'Measure plot').click();
  await fillIn(page, abandoned);
  await button(page, 'Back').click();
  await button(page, 'Measure plot').click();
  await button(page, 'Start over').click();
  for (const name of Object.keys(abandoned)) await expect(textbox(page, name)).toHaveValue('');

  await button(page, 'Save plot').click();
  await expect(shown(page, 'Check the marked fields')).toBeVisible();
  await fillIn(page, measurements);
  await expect(shown(page, 'Check the marked fields')).toBeHidden();
  await button(page, 'Save plot').click();
  await onServer(team.planner, 'qualityPlot').toMatchObject([{ stemCount: 12, notes: '' }]);
});
