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
