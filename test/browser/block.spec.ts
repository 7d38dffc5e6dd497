import { changes } from '@standmark/domain';
import { aLog, anAssignment, aResource, idOf, setUpJob } from '../support/builders';
import { fillIn, onServer, withGps } from './support/fieldWork';
import { button, expect, expectAccessible, shown, test, textbox } from './support/fixtures';

test('a block is started once accepted, logged at both stages and marked done', async ({
  team,
  device,
}) => {
  const { blockId, orderId } = await setUpJob(team, 'assigned', {
    blocks: [{ expectedQuantity: 260 }],
  });
  const forwarder = aResource({ name: 'Forwarder 1', type: 'forwarder' });
  await team.planner.save(forwarder, anAssignment({ blockId, resourceId: idOf(forwarder) }));
  const path = `/map/block/${blockId}`;
  const page = await device(team.field, { path });
  await expect(shown(page, 'Work can start once the order is accepted')).toBeVisible();
  await expect(button(page, 'Start work')).toBeDisabled();
  await team.planner.save(changes.acceptOrder(orderId));
  await button(page, 'Start work').click();
  await button(page, 'Mark done').click();
  await expect(shown(page, 'Log work at least once')).toBeVisible();

  for (const [name, Quantity] of Object.entries({ 'Harvester 1': '212', 'Forwarder 1': '14' })) {
    await button(page, 'Log work').click();
    await fillIn(page, { Hours: '8,5', Quantity });
    await page.getByRole('radio', { name }).click();
    await button(page, 'Save log').click();
  }
  await button(page, /Today · 8.5 h · 14 m³/).click();
  await fillIn(page, { Quantity: '140' });
  await expectAccessible(page);
  await button(page, 'Save log').click();
  await expect(page.getByTestId('progress')).toContainText(
    'Cut212 / 260 m³At roadside140 / 260 m³',
  );

  await button(page, 'Mark done').click();
  await expect(shown(page, '72 m³ cut but not at roadside')).toBeVisible();
  await button(page, 'Mark done anyway').click();
  await onServer(team.inspector, 'block').toMatchObject([{ state: 'done' }]);
  await expect(button(page, 'Log work')).toBeVisible();

  const customer = await device(team.inspector, { path });
  await button(customer, /Today · 212 m³/).click();
  await expect(shown(customer, `Entered by ${team.field.name}`)).toBeVisible();
  await expect(shown(customer, 'Hours').or(button(customer, 'Save log'))).toHaveCount(0);
});

test('a day’s log takes at most 4 taps from the opening screen', async ({ team, device }) => {
  await setUpJob(team, 'in_progress');
  const page = await device(team.field);
  await button(page, /Ridge 1 .*ha/).click();
  await button(page, 'Log work').click();
  await expect(textbox(page, 'Hours')).toBeFocused();
  await page.keyboard.type('8');
  await textbox(page, 'Quantity').click();
  await page.keyboard.insertText('96');
  await button(page, 'Save log').click();
  const { date, hours, quantity } = aLog().payload;
  await onServer(team.planner, 'workLog').toMatchObject([
    { date, hours, quantity, unit: 'm3', stage: 'cut', resourceId: team.resourceId },
  ]);
});

test('a double tap on "Start work" does not go on to mark the block done', async ({
  team,
  device,
}) => {
  const { blockId } = await setUpJob(team, 'planned');
  await team.field.save(aLog({ blockId }));
  const page = await device(team.field, { path: `/map/block/${blockId}` });
  const { x, y } = await button(page, 'Start work').boundingBox();
  await page.clock.pauseAt(Date.now() + 60_000);
  for (let taps = 0; taps < 2; taps++) {
    await page.mouse.click(x + 60, y + 20);
    await expect(button(page, 'Mark done')).toBeDisabled();
  }
  await page.clock.resume();
  await expect(button(page, 'Mark done')).toBeEnabled();
  await onServer(team.planner, 'block').toMatchObject([{ state: 'in_progress' }]);
});

test('fault 16: numbers are read as people type them, or the cause is named', async ({
  team,
  device,
}) => {
  const crew = aResource({ name: 'Planters', type: 'crew', module: 'improvement' });
  await team.admin.save(crew);
  const { blockId } = await setUpJob({ ...team, resourceId: idOf(crew) }, 'in_progress', {
    order: { workType: 'improvement' },
  });
  const page = await device(team.field, { path: `/map/block/${blockId}`, ...withGps });
  await button(page, 'Measure plot').click();
  await fillIn(page, { Radius: '5,64', Stems: ' 12 ', 'Mean height': '0,4' });
  await expect(shown(page, 'Inside the block')).toBeVisible();
  await button(page, 'Save plot').click();

  await button(page, 'Log work').click();
  const causes = {
    '': 'Fill this in',
    '1,2,3': 'Use only one decimal comma or point',
    '1,200': 'This could mean thousands or decimals',
  };
  for (const [Quantity, cause] of Object.entries(causes)) {
    await fillIn(page, { Hours: '8', Quantity });
    await button(page, 'Save log').click();
    await expect(shown(page, cause)).toBeVisible();
  }
  await fillIn(page, { Quantity: '1 200' });
  await button(page, 'Save log').click();
  await onServer(team.admin, 'workLog').toMatchObject([{ quantity: 1200, unit: 'seedlings' }]);
  await onServer(team.admin, 'qualityPlot').toMatchObject([{ radiusM: 5.64, stemCount: 12 }]);
});

test('a hazard pinned offline meets the crew at "Start work", and an internal note does not', async ({
  team,
  device,
}) => {
  const { blockId } = await setUpJob(team, 'planned');
  const path = `/map/block/${blockId}`;
  const customer = await device(team.inspector, { path, ...withGps });
  await button(customer, 'Add note').click();
  await customer.context().setOffline(true);
  await fillIn(customer, { Note: 'Power line' });
  await customer.getByRole('radio', { name: 'Hazard' }).click();
  await customer.getByRole('group', { name: 'Map of Ridge 1' }).click();
  await expect(textbox(customer, 'Latitude')).toHaveValue(/^62\.240/);
  await expectAccessible(customer);
  await button(customer, 'Save note').click();
  await expect(customer.getByTestId('notes')).toContainText('Pending');

  await button(customer, 'Add note').click();
  await fillIn(customer, { Note: 'Check their stump heights' });
  await customer.getByRole('checkbox', { name: 'Internal' }).click();
  await button(customer, 'Use my position').click();
  await button(customer, 'Save note').click();
  await expect(customer.getByRole('img', { name: 'Check their stump heights' })).toBeVisible();
  await customer.context().setOffline(false);
  await onServer(team.buyer, 'note').toHaveLength(2);
  await onServer(team.admin, 'note').toMatchObject([{ text: 'Power line', kind: 'hazard' }]);

  const page = await device(team.field, { path });
  await expect(page.getByTestId('hazards')).toContainText('Hazard: Power line');
  await expect(page.getByRole('img', { name: 'Hazard: Power line' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start work').click();
  await expect(page.getByRole('dialog')).toContainText('Hazard: Power line');
  await button(page, 'Seen, start work').click();
  await expect(button(page, 'Log work')).toBeVisible();
});

test('a shelved block shows its reason to both sides until it is brought back', async ({
  team,
  device,
}) => {
  const { blockId } = await setUpJob(team, 'planned');
  const path = `/orders/block/${blockId}`;
  const [planner, customer] = await Promise.all(
    [team.planner, team.inspector].map((who) => device(who, { path })),
  );
  await button(planner, 'More actions').click();
  await button(planner, 'Shelve block').click();
  await button(planner, 'Shelve').click();
  await expect(shown(planner, 'Fill this in')).toBeVisible();
  await fillIn(planner, { Reason: 'Ground too soft' });
  await button(planner, 'Shelve').click();
  for (const page of [planner, customer])
    await expect(shown(page, 'Shelved: Ground too soft')).toBeVisible();
  await expect(button(planner, 'Start work')).toBeHidden();
  await expect(button(customer, 'Bring back')).toBeHidden();

  await button(planner, 'Bring back').click();
  await expect(button(planner, 'Start work')).toBeEnabled();
  await expect(shown(customer, 'Shelved: Ground too soft')).toBeHidden();
});
