import { changes } from '@standmark/domain';
import { aNote, aPlot, setUpJob, square } from '../support/builders';
import { drag, middleOf, touch } from './support/drawing';
import {
  button,
  expect,
  expectAccessible,
  openTab,
  shown,
  test,
  viewports,
} from './support/fixtures';

/** The map itself takes the tap, and works out which mark it was meant for. */
const THROUGH = { force: true };
const mark = (page, name) => page.getByRole('application').getByRole('img', { name });

test('a field worker finds today first, moves the map by touch and logs from the list', async ({
  device,
  team,
}) => {
  const { blockId, blockIds } = await setUpJob(team, 'in_progress', { blocks: [{}, {}, {}] });
  await team.planner.save(changes.shelveBlock(blockIds[2], 'Too wet'));
  await team.field.save(
    aPlot({ blockId }),
    aNote({ blockId, kind: 'hazard', lat: 62.2411, lng: 25.7427 }),
  );
  const page = await device(team.field, {
    hasTouch: true,
    permissions: ['geolocation'],
    geolocation: { latitude: 62.2404, longitude: 25.744, accuracy: 20 },
  });
  await expect(page.getByRole('heading', { name: /^(Today|Coming up|Shelved)$/ })).toHaveText([
    'Today',
    'Coming up',
  ]);
  await expect(page.getByTestId(/^shape-/)).toHaveCount(2);
  await expect(mark(page, 'You are here')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Log work').click();
  await expect(page).toHaveURL(new RegExp(`${blockId}/log`));
  await button(page, 'Back').click();

  await button(page, 'Full map').click();
  const shape = page.getByTestId(`shape-${blockId}`);
  const { width } = await shape.boundingBox();
  const start = await middleOf(shape);
  await touch(page, [start, { x: start.x + 100, y: start.y + 40 }]);
  await expect.poll(async () => (await middleOf(shape)).x).toBeGreaterThan(start.x + 70);
  const { x, y } = await middleOf(shape);
  await touch(
    page,
    ...[-1, 1].map((side) => [
      { x: x + side * 30, y },
      { x: x + side * 100, y },
    ]),
  );
  await expect.poll(async () => (await shape.boundingBox()).width).toBeGreaterThan(1.5 * width);
  await expect(mark(page, 'Plot, 1200 stems/ha')).toBeVisible();
  await mark(page, 'Hazard: Power line').tap(THROUGH);
  await expect(page).toHaveURL(new RegExp(`${blockId}$`));
});

test('a planner works the map by mouse and keyboard, and is not asked for a position', async ({
  device,
  team,
}) => {
  const { blockIds } = await setUpJob(team, 'in_progress', {
    blocks: [{}, {}, { name: 'Far Mire', boundary: square(62.6, 26.4) }],
  });
  const page = await device(team.planner, { viewport: viewports.pc });
  await page.evaluate(() => {
    window.asked = 0;
    navigator.geolocation.watchPosition = (_, refuse) => {
      setTimeout(() => refuse({ code: GeolocationPositionError.PERMISSION_DENIED }));
      return ++window.asked;
    };
  });
  await openTab(page, 'Map');
  const scale = page.getByTestId('map-scale');
  await expect(mark(page, 'Far Mire')).toBeVisible();
  await expect(scale).toHaveText('5 km');
  await expectAccessible(page);

  await mark(page, '2 blocks').click(THROUGH);
  const shape = page.getByTestId(`shape-${blockIds[1]}`);
  const start = await middleOf(shape);
  const { width } = await shape.boundingBox();
  await page.mouse.move(start.x, start.y);
  await page.mouse.wheel(0, 200);
  await expect.poll(async () => (await shape.boundingBox()).width / width).toBeCloseTo(0.5, 1);
  expect((await middleOf(shape)).x).toBeCloseTo(start.x, -1);
  await drag(page, shape, -300, 0);
  await expect.poll(async () => (await middleOf(shape)).x).toBeLessThan(start.x - 250);

  await button(page, 'Fit to blocks').click();
  await expect(scale).toHaveText('5 km');
  await page.getByRole('application').press('+');
  await expect(scale).toHaveText('2 km');

  expect(await page.evaluate(() => window.asked)).toBe(0);
  await button(page, 'Show where I am').click();
  await expect(shown(page, 'Location is not allowed')).toBeVisible();

  await page.getByRole('radio', { name: 'In progress 1' }).click();
  await expect(page.getByTestId(/^shape-/)).toHaveCount(1);
  await page.getByRole('application').press('Enter');
  await expect(page).toHaveURL(new RegExp(blockIds[0]));
  await button(page, 'Back').click();

  await page.getByRole('radio', { name: 'All 3' }).click();
  await page.getByLabel('Search blocks').fill('mire');
  await expect(page.getByTestId(`shape-${blockIds[2]}`)).toBeVisible();
  await button(page, /^Far Mire/).press('Enter');
  await expect(page).toHaveURL(new RegExp(blockIds[2]));
});
