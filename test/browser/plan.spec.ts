import { changes } from '@standmark/domain';
import { inDays, setUpJob } from '../support/builders';
import {
  button,
  expect,
  expectAccessible,
  pickDate,
  shown,
  test,
  viewports,
} from './support/fixtures';
import { addFleet, dragByMouse, dragByTouch, expectPlan, middleOf } from './support/planning';

/** Three days' work for a harvester with the default output. */
const threeDays = { expectedQuantity: 360 };
const DAY_PX = 36;

test('check 7: overlapping dates warn, naming the other block, and the save goes through', async ({
  team,
  device,
}) => {
  await addFleet(team, { name: 'Tending crew', type: 'crew', module: 'management' });
  await setUpJob(team, 'received', { blocks: [threeDays, threeDays, threeDays] });
  const page = await device(team.planner, { path: '/plan' });

  await page.getByRole('radio', { name: 'Not yet planned · 3' }).click();
  await page.getByRole('checkbox', { name: 'Ridge 1' }).click();
  await page.getByRole('checkbox', { name: 'Ridge 2' }).click();
  await button(page, 'Assign 2 blocks').click();
  await expect(page.getByRole('radio')).toHaveText([/Harvester 1/]);
  await button(page, 'Assign 2 blocks').click();
  const bothPlanned = ['Ridge 1: Harvester 1 0–2', 'Ridge 2: Harvester 1 3–5'];
  await expectPlan(team, ...bothPlanned);

  await button(page, 'Assign').click();
  await button(page, 'Choose blocks').click();
  await page.getByRole('checkbox', { name: 'Ridge 3' }).click();
  await button(page, 'Done').click();
  await pickDate(page, 'Start', inDays(5));
  const warning = shown(page, 'Dates overlap with Ridge 2 on Harvester 1');
  await expect(warning).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save assignment').click();
  await expectPlan(team, ...bothPlanned, 'Ridge 3: Harvester 1 5–7');
  await page.getByRole('radio', { name: 'Harvester 1' }).click();
  await expect(warning).toBeVisible();
  await expectAccessible(page);

  await button(page, /Ridge 3.*Overlaps Ridge 2/).click();
  await button(page, 'Remove assignment').click();
  await expect(page.getByRole('radio', { name: 'Not yet planned · 1' })).toBeVisible();
  await expectPlan(team, ...bothPlanned);
});

test('work is reordered by mouse, touch and keyboard, and started work stays', async ({
  team,
  device,
}) => {
  await addFleet(team);
  const { assignmentIds } = await setUpJob(team, 'in_progress', { blocks: [{}, {}, {}] });
  const page = await device(team.planner, { path: '/plan', hasTouch: true });
  const handle = (number) => button(page, `Reorder Ridge ${number}`);
  const expectOrder = (second, third) =>
    expectPlan(
      team,
      ...[
        'Ridge 1: Harvester 1 0–2',
        `Ridge ${second}: Harvester 1 3–5`,
        `Ridge ${third}: Harvester 1 6–8`,
      ].sort(),
    );

  // The list takes no drag until it has measured and placed its cards, a few frames after they show.
  await expect(page.locator('[style*="position: absolute"]', { has: handle(3) })).toBeVisible();
  for (const [drag, lower, upper] of [
    [dragByMouse, 3, 2],
    [dragByTouch, 2, 3],
  ]) {
    await drag(page, await middleOf(handle(lower)), await middleOf(handle(upper)));
    await button(page, 'Use these dates').click();
    await expectOrder(lower, upper);
  }
  await expect(handle(1)).toHaveCount(0);

  await handle(2).press('ArrowDown');
  await expect(shown(page, 'Ridge 2 is now number 2 in line')).toBeVisible();
  await expect(handle(2)).toBeFocused();
  await button(page, 'Use these dates').press('Enter');
  await expectOrder(3, 2);
  await button(page, 'Undo').click();
  await expectOrder(2, 3);

  // An undo never overwrites what someone else has done since.
  await team.admin.save({
    entity: 'assignment',
    op: 'update',
    payload: { id: assignmentIds[2], pinned: true },
  });
  await expect(shown(page, 'Pinned')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, 'Changed by someone else — reloaded')).toBeVisible();
  await expect(shown(page, 'Pinned')).toBeVisible();
});

test('a long line of work is drawn whole, one card under another', async ({ team, device }) => {
  await setUpJob(team, 'planned', { blocks: Array.from({ length: 7 }, () => ({})) });
  const page = await device(team.planner, { path: '/plan' });
  const gaps = () =>
    page.getByTestId('work').evaluateAll((cards) => {
      const boxes = cards.map((card) => card.getBoundingClientRect());
      return boxes.slice(1).map(({ top }, above) => Math.round(top - boxes[above].bottom));
    });
  await expect.poll(gaps).toEqual(Array(6).fill(8));
  await button(page, /^Ridge 7/).click();
  await expect(page).toHaveURL(/assign/);
});

test('bars on the timeline are moved, stretched, handed over and dragged in', async ({
  team,
  device,
}) => {
  await addFleet(
    team,
    { name: 'Harvester 2', dailyOutput: 60 },
    { name: 'Tending crew', type: 'crew', module: 'management' },
  );
  const { assignmentIds } = await setUpJob(team, 'planned', {
    order: { dueDate: inDays(8) },
    blocks: [threeDays, threeDays],
  });
  await team.planner.save(changes.remove('assignment', assignmentIds[1]));
  const page = await device(team.planner, {
    path: '/plan',
    viewport: viewports.pc,
    hasTouch: true,
  });
  const bar = button(page, /^Ridge 1 ·/);
  const rowOf = async (name) => (await middleOf(button(page, new RegExp(`^${name}`)))).y;
  async function dragBar(drag, days, { byEnd, row } = {}) {
    const { x, y, width } = await middleOf(bar);
    const from = { x: byEnd ? x + width / 2 - 5 : x, y };
    await drag(page, from, { x: from.x + days * DAY_PX, y: row ? await rowOf(row) : y });
  }

  await dragBar(dragByMouse, 2);
  await expectPlan(team, 'Ridge 1: Harvester 1 2–4');
  await dragBar(dragByTouch, 1, { byEnd: true });
  await expectPlan(team, 'Ridge 1: Harvester 1 2–5');
  await dragBar(dragByMouse, 1, { row: 'Tending crew' });
  await dragBar(dragByMouse, 0, { row: 'Harvester 2' });
  await expectPlan(team, 'Ridge 1: Harvester 2 2–9');
  await expect(bar).toContainText('1 day late');
  await expect(shown(page, 'Accepted, but no longer assigned')).toBeVisible();
  await expectAccessible(page);

  await bar.focus();
  for (const key of ['ArrowUp', 'ArrowLeft', 'ArrowLeft', 'Shift+ArrowLeft'])
    await page.keyboard.press(key);
  await expectPlan(team, 'Ridge 1: Harvester 1 0–2');

  const tomorrow = { x: (await middleOf(bar)).x, y: await rowOf('Harvester 2') };
  await dragByMouse(
    page,
    await middleOf(page.getByRole('checkbox', { name: 'Ridge 2' })),
    tomorrow,
  );
  await expectPlan(team, 'Ridge 1: Harvester 1 0–2', 'Ridge 2: Harvester 2 1–6');
  await button(page, 'Undo').click();
  await expectPlan(team, 'Ridge 1: Harvester 1 0–2');
  await expect(page.getByRole('checkbox', { name: 'Ridge 2' })).not.toBeChecked();

  const { x, y } = await middleOf(bar);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 3 * DAY_PX, y, { steps: 5 });
  await page.keyboard.press('Escape');
  await page.mouse.up();
  await page.mouse.click(x, y, { clickCount: 2 });
  await page.keyboard.press('ArrowRight');
  await expectPlan(team, 'Ridge 1: Harvester 1 1–3');

  await button(page, 'Edit').click();
  await button(page, 'Back').click();
  await expect(bar).toBeInViewport();
});
