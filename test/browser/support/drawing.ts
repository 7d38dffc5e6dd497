import { button, expect } from './fixtures';

/** Corners as shares of the map's width and height, clear of its buttons. A few hectares. */
export const FOUR_CORNERS = [
  [0.2, 0.25],
  [0.7, 0.2],
  [0.72, 0.75],
  [0.25, 0.7],
];

export const boundaryMap = (page) => page.getByRole('group', { name: 'Boundary map' });

/** Taps corners into an open, empty boundary editor. */
export async function drawBoundary(page, corners = FOUR_CORNERS) {
  const surface = boundaryMap(page).getByRole('application');
  const { width, height } = await surface.boundingBox();
  for (const [index, [across, down]] of corners.entries()) {
    await surface.click({ position: { x: across * width, y: down * height } });
    await expect(
      surface.getByRole('img', { name: `Point ${index + 1}`, exact: true }),
    ).toBeVisible();
  }
}

/** Gives an open boundary editor exactly these `{ lat, lng }` points. */
export async function typeBoundary(page, points) {
  await button(page, 'Coordinates').click();
  await page
    .getByLabel('Latitude and longitude')
    .fill(points.map(({ lat, lng }) => `${lat} ${lng}`).join('\n'));
  await button(page, 'Use these points').click();
}

export async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const STEPS = 12;

export async function drag(page, locator, right, down) {
  const { x, y } = await middleOf(locator);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + right, y + down, { steps: STEPS });
  await page.mouse.up();
}

/** Moves one finger along each `[from, to]`, all at once. */
export async function touch(page, ...strokes) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: strokes.map(([from, to], id) => ({
        id,
        x: from.x + ((to.x - from.x) * step) / STEPS,
        y: from.y + ((to.y - from.y) * step) / STEPS,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
