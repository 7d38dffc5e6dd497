import { anAssignment, inDays, setUpJob, square } from '../support/builders';
import {
  button,
  expect,
  expectAccessible,
  pickDate,
  shown,
  test,
  viewports,
} from './support/fixtures';
import { addFleet, expectPlan } from './support/planning';

test('a 25-block order goes from received to accepted in at most 8 clicks', async ({
  team,
  device,
}) => {
  const [forwarderId] = await addFleet(
    team,
    { name: 'Forwarder 1', type: 'forwarder' },
    { name: 'Harvester 2' },
  );
  const blocks = Array.from({ length: 25 }, (_, index) => ({
    boundary: square(62.2 + ((index * 7) % 25) / 100, 25.5 + ((index * 11) % 25) / 50),
  }));
  const { orderId } = await setUpJob(team, 'received', { blocks, order: { dueDate: inDays(120) } });
  const page = await device(team.planner, { path: '/orders', viewport: viewports.pc });
  let clicks = 0;
  await page.exposeFunction('countClick', () => clicks++);
  await page.evaluate(() => addEventListener('click', () => window.countClick(), true));

  await button(page, /Test Timber.*25 blocks/)
    .last()
    .click();
  await button(page, 'Propose plan').click();
  await button(page, 'Next').click();
  await button(page, 'Plan 25 blocks').click();
  await expect(shown(page, 'Distances are straight lines')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Apply plan').click();
  await expect(shown(page, 'Plan applied to 25 blocks')).toBeVisible();
  await button(page, /^Accept/).click();

  await expect
    .poll(async () => (await team.planner.records()).get('order', orderId).status)
    .toBe('planned');
  expect(clicks).toBe(6);
  const records = await team.planner.records();
  expect(records.all('assignment')).toHaveLength(50);
  expect(records.where('assignment', 'resourceId', forwarderId)).toHaveLength(25);
});

test('a proposal made from an older plan is never applied, not even in part', async ({
  team,
  device,
}) => {
  await addFleet(team);
  const { blockIds } = await setUpJob(team, 'received', {
    blocks: [{}, {}, {}, { workableUntil: inDays(-1) }],
  });
  const assignElsewhere = (blockId, start, end) =>
    team.admin.save(
      anAssignment({
        blockId,
        resourceId: team.resourceId,
        start: inDays(start),
        end: inDays(end),
      }),
    );
  const page = await device(team.planner, { path: '/plan/propose' });
  await button(page, 'Next').click();
  await button(page, 'Plan 4 blocks').click();
  await expect(shown(page, 'within its workable dates')).toBeVisible();

  await assignElsewhere(blockIds[0], 0, 2);
  await expect(shown(page, 'The plan has changed since this was proposed')).toBeVisible();
  await expect(button(page, 'Apply plan')).toHaveCount(0);
  await expectAccessible(page);

  // Without a signal, it is the server that finds out.
  await page.context().setOffline(true);
  await button(page, 'Propose again').click();
  await button(page, /^Ridge 3 .* due /).click();
  await pickDate(page, 'Start', inDays(12));
  await button(page, 'Done').click();
  await button(page, 'Apply plan').click();
  await expect(page.getByTestId('work')).toHaveText([
    /Ridge 1/,
    /Ridge 2.*Pending/,
    /Ridge 3.*Pending/,
  ]);
  await assignElsewhere(blockIds[1], 20, 22);
  await page.context().setOffline(false);
  await expect(shown(page, 'Changed by someone else — reloaded')).toBeVisible();
  await expectPlan(team, 'Ridge 1: Harvester 1 0–2', 'Ridge 2: Harvester 1 20–22');
  await expect(button(page, 'Undo')).toHaveCount(0);
});

test('marking a resource out of service replans only the work that it affects', async ({
  team,
  device,
}) => {
  await addFleet(team, { name: 'Harvester 2' });
  await setUpJob(team, 'in_progress', { order: { dueDate: inDays(8) }, blocks: [{}, {}, {}] });
  const page = await device(team.planner, { path: '/plan' });
  await button(page, /^Harvester 1/).click();
  await button(page, 'Mark out of service').click();
  await pickDate(page, 'Last day', inDays(4));
  await button(page, 'Done').click();
  await button(page, 'Save resource').click();
  await expect(shown(page, 'Harvester 1 is out of service for 1 planned block')).toBeVisible();
  await button(page, 'Replan').click();
  await button(page, 'Next').click();
  await button(page, 'Plan 1 block').click();
  await button(page, 'Apply plan').click();
  const [started, later] = ['Ridge 1: Harvester 1 0–2', 'Ridge 3: Harvester 1 6–8'];
  await expectPlan(team, started, 'Ridge 2: Harvester 2 0–2', later);

  await button(page, 'Undo').click();
  await expectPlan(team, started, 'Ridge 2: Harvester 1 3–5', later);
});
