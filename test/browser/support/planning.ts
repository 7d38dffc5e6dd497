import { changes, daysBetween } from '@standmark/domain';
import { aResource, idOf, inDays } from '../../support/builders';
import { expect } from './fixtures';

/** So that the expected dates do not depend on the weekday that a test runs on. */
const workdays = [1, 2, 3, 4, 5, 6, 7];

/** Adds resources to the team's harvester, all working every day, and gives their ids. */
export async function addFleet(team, ...fleet) {
  const resources = fleet.map((fields) => aResource({ workdays, ...fields }));
  await team.planner.save(
    changes.update('resource', { id: team.resourceId }, { workdays }),
    ...resources,
  );
  return resources.map(idOf);
}

/** Waits until the server's plan is these lines: "Ridge 1: Harvester 1 0–2", in days from today. */
export const expectPlan = (team, ...lines) =>
  expect
    .poll(async () => {
      const records = await team.planner.records();
      const day = (date) => daysBetween(inDays(0), date);
      return records
        .all('assignment')
        .map(
          ({ blockId, resourceName, start, end }) =>
            `${records.get('block', blockId).name}: ${resourceName} ${day(start)}–${day(end)}`,
        )
        .sort();
    })
    .toEqual(lines);

/** The middle of an element, once it has stopped moving. */
export async function middleOf(locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2, width };
}

const mouse = (page) => ({
  down: ({ x, y }) => page.mouse.move(x, y).then(() => page.mouse.down()),
  move: ({ x, y }) => page.mouse.move(x, y),
  up: () => page.mouse.up(),
});

async function finger(page) {
  const session = await page.context().newCDPSession(page);
  const touch = (type) => (point) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [{ x: point.x, y: point.y }] : [],
    });
  return { down: touch('touchStart'), move: touch('touchMove'), up: touch('touchEnd') };
}

const dragWith = (pointerOn) => async (page, from, to) => {
  const pointer = await pointerOn(page);
  const nextFrame = () => page.evaluate(() => new Promise(requestAnimationFrame));
  await pointer.down(from);
  for (const share of [0, 0, 0, 0.1, 0.25, 0.5, 0.75, 0.9, 1]) {
    await pointer.move({
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    });
    await nextFrame();
  }
  await pointer.up();
};

export const dragByMouse = dragWith(mouse);
export const dragByTouch = dragWith(finger);
