import { changes } from '@standmark/domain';
import { aNote, setUpJob } from '../support/builders';
import { button, expect, expectAccessible, test } from './support/fixtures';

const newsOn = (page) => page.getByTestId('whats-new');

test('each role opens on what is new for it, and each line opens its subject', async ({
  team,
  device,
}) => {
  const { orderId, blockIds } = await setUpJob(team, 'planned', { blocks: [{}, {}] });
  const planner = await device(team.planner);
  await button(newsOn(planner), /New order · Test Timber/).click();
  await expect(planner).toHaveURL(new RegExp(orderId));
  await button(planner, 'Back').click();
  await expect(button(planner, 'Filters')).toBeVisible();
  await expect(newsOn(planner)).toBeHidden();

  const field = await device(team.field);
  await expect(newsOn(field)).toContainText('New work planned · 2 blocks');
  await button(field, 'Mark all as seen').click();
  await team.inspector.save(aNote({ blockId: blockIds[0], kind: 'hazard' }));
  await expect(newsOn(field)).toContainText('Power line along the east edge');
  await field.reload();
  await expect(newsOn(field)).not.toContainText('New work');
  await button(newsOn(field), /Hazard · Ridge 1/).click();
  await expect(field).toHaveURL(new RegExp(blockIds[0]));

  await team.planner.save(changes.shelveBlock(blockIds[1], 'Soft ground'));
  const customer = await device(team.inspector);
  await expect(newsOn(customer)).toContainText('Order accepted · Test Harvesting');
  await button(customer, 'Show all 3').click();
  await expectAccessible(customer);
  await button(customer.getByRole('dialog'), /Shelved · Ridge 2.*Soft ground/).click();
  await expect(customer).toHaveURL(new RegExp(blockIds[1]));
});
