import { join } from 'node:path';
import { setUpJob, square } from '../support/builders';
import { drag } from './support/drawing';
import { button, expect, shown, signInAs, test } from './support/fixtures';

const standIn = (route) => route.fulfill({ path: join(__dirname, 'support/googleMapsStandIn.js') });

/** The build under test has no key, so one is written into its settings on the way to the browser. */
async function openWithKey(device, who, answerForGoogle, path = '/') {
  const page = await device(undefined, { path: 'about:blank' });
  await page.route('https://maps.googleapis.com/**', answerForGoogle);
  await page.route('**/index-*.js', async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replace(
      /googleMapsKeys\\":\{.*?\}/,
      'googleMapsKeys\\":{\\"web\\":\\"test-key\\"}',
    );
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });
  await page.goto(path);
  const request = page.waitForRequest(/maps\.googleapis\.com.*key=test-key/);
  await signInAs(page, who);
  await (await request).response();
  return page;
}

async function deliverTiles(page) {
  await page.getByTestId('google-map').locator('svg').waitFor();
  await page.evaluate(() => window.standInMap.fire('tilesloaded'));
  await expect(page.getByTestId('plain-map')).toBeHidden();
}

test('Google shows once it has tiles, and gives way offline or with a refused key', async ({
  device,
  team,
}) => {
  const { blockId } = await setUpJob(team, 'planned');
  const page = await openWithKey(device, team.field, standIn);
  const [plain, google, shape] = ['plain-map', 'google-map', `shape-${blockId}`].map((id) =>
    page.getByTestId(id),
  );
  const placeOfShape = async () => Object.values(await shape.boundingBox()).map(Math.round);
  await button(page, 'Full map').click();
  await expect(plain).toBeVisible();
  const onPlain = await placeOfShape();

  await deliverTiles(page);
  await expect.poll(placeOfShape).toEqual(onPlain);
  await button(page, 'Satellite view').click();
  await expect(google).toHaveAttribute('data-type', 'hybrid');

  const googlesZoom = () => page.evaluate(() => window.standInMap.getZoom());
  const zoom = await googlesZoom();
  await button(page, 'Zoom out').click();
  await expect.poll(googlesZoom).toBeCloseTo(zoom - 1);
  await page.evaluate(() => window.standInMap.moveCamera({ zoom: 14 }));
  await expect(page.getByTestId('map-scale')).toHaveText('200 m');

  await page.context().setOffline(true);
  await expect(google).toHaveCount(0);
  await expect(plain.getByText('Ridge 1')).toBeVisible();
  await expect(page.getByTestId('map-scale')).toHaveText('200 m');
  await page.context().setOffline(false);
  await deliverTiles(page);

  await page.evaluate(() => window.standInMap.click({ lat: 62.2406, lng: 25.7415 }));
  await expect(page).toHaveURL(new RegExp(blockId));
  await button(page, 'Back').click();
  await page.evaluate(() => window.gm_authFailure());
  await expect(google).toHaveCount(0);
  await expect(plain.getByText('Ridge 1')).toBeVisible();
});

test('the plain map stays when the script fails to load', async ({ device }) => {
  const page = await openWithKey(device, 'Field worker', (route) => route.abort());
  await expect(page.getByTestId('plain-map').getByRole('img').first()).toBeVisible();
  await expect(button(page, 'Satellite view')).toBeHidden();
});

test('a boundary is drawn on Google’s map too', async ({ device, team }) => {
  const { orderId } = await setUpJob(team, 'draft');
  const page = await openWithKey(device, team.inspector, standIn, `/orders/draft/${orderId}/block`);
  await deliverTiles(page);
  for (const [index, corner] of square().entries()) {
    await page.evaluate((place) => window.standInMap.click(place), corner);
    await expect(shown(page, `${index + 1} point`)).toBeVisible();
  }
  await expect(shown(page, '4 points · 2.26 ha')).toBeVisible();
  await drag(page, page.getByRole('img', { name: 'Point 1', exact: true }), -80, 0);
  await expect(shown(page, /4 points · 2\.[78]\d? ha/)).toBeVisible();
});
