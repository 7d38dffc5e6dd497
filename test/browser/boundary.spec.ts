import { areaHaOf, shapeProblem } from '@standmark/domain';
import { setUpJob, square } from '../support/builders';
import { boundaryMap, drag, drawBoundary, middleOf, touch } from './support/drawing';
import { button, expect, expectAccessible, shown, test } from './support/fixtures';

async function openEditor(device, team, options = {}) {
  const { orderId } = await setUpJob(team, 'draft', { blocks: [] });
  return device(team.inspector, { path: `/orders/draft/${orderId}/block`, ...options });
}

const handle = (page, name) => boundaryMap(page).getByRole('img', { name, exact: true });
const summary = (page) => page.getByRole('status').filter({ hasText: /^(\d+|No) point/ });
const hectares = async (page) => Number(/([\d.]+) ha/.exec(await summary(page).innerText())?.[1]);
const coordinates = (page) => page.getByLabel('Latitude and longitude');

test('a new customer draws, moves, inserts, deletes, undoes and types points', async ({
  device,
  team,
}) => {
  const page = await openEditor(device, team, { hasTouch: true });
  await button(page, 'Go to').click();
  await coordinates(page).fill('49°16′S 123°07′W');
  await button(page, 'Go there').click();
  await drawBoundary(page);
  const drawn = await hectares(page);
  expect(drawn).toBeCloseTo(3, 0);
  await expectAccessible(page);

  const fixed = await middleOf(handle(page, 'Point 3'));
  const first = await middleOf(handle(page, 'Point 1'));
  await touch(page, [first, { x: first.x - 40, y: first.y - 40 }]);
  await expect.poll(() => hectares(page)).toBeGreaterThan(drawn + 0.5);
  expect(await middleOf(handle(page, 'Point 3'))).toEqual(fixed);

  await handle(page, 'Insert after point 3').tap();
  await expect(summary(page)).toContainText('5 points');
  await handle(page, 'Point 2').click();
  await button(page, 'Delete point').click();
  await expect(summary(page)).toContainText('4 points');
  for (let edits = 3; edits > 0; edits--) await button(page, 'Undo').click();
  await expect.poll(() => hectares(page)).toBe(drawn);

  await drag(page, handle(page, 'Point 2'), -80, 240);
  await expect(shown(page, 'must not cross each other')).toBeVisible();
  await expect(page.getByTestId(/^line-crossing/)).toHaveCount(2);

  await button(page, 'Coordinates').click();
  await expect(coordinates(page)).toHaveValue(/^(-49\.26\d+, -123\.11\d+\n?){4}$/);
  const typed = square()
    .map(({ lat, lng }) => `N ${lat}; E ${lng}`.replaceAll('.', ','))
    .join('\n');
  await coordinates(page).fill(`${typed}\n62,25`);
  await button(page, 'Use these points').click();
  await expect(shown(page, 'Line 5: A comma here could mark decimals')).toBeVisible();
  await coordinates(page).fill(typed);
  await button(page, 'Use these points').click();
  await expect(summary(page)).toHaveText('4 points · 2.26 ha');
  await expect(handle(page, 'Point 4')).toBeInViewport();
});

test('a walked track that crosses itself is repaired, and saves', async ({ device, team }) => {
  const at = ({ lat, lng }, accuracy = 4) => ({ latitude: lat, longitude: lng, accuracy });
  const track = [...square(), { lat: 62.2399, lng: 25.7402 }];
  const page = await openEditor(device, team, { permissions: ['geolocation'] });
  await button(page, 'GPS').click();
  await page.context().setGeolocation(at({ lat: 62.25, lng: 25.75 }, 300));
  await button(page, 'Start walking').click();
  await expect(shown(page, 'too rough')).toBeVisible();
  await expect(summary(page)).toHaveText('No points yet');
  for (const [index, place] of track.entries()) {
    await page.context().setGeolocation(at(place));
    await expect(summary(page)).toContainText(`${index + 1} point`);
  }
  await button(page, 'Finish walking').click();
  await expect(shown(page, 'Repaired')).toBeVisible();

  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Walked');
  await button(page, 'Save block').click();
  const blocks = async () => (await team.inspector.records()).all('block');
  await expect.poll(blocks).toHaveLength(1);
  const [block] = await blocks();
  expect(shapeProblem(block)).toBeUndefined();
  expect(areaHaOf(block)).toBeCloseTo(2.19, 1);
});
