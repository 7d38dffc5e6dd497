import { setUpJob } from '../support/builders';
import { button, expect, expectAccessible, shown, test } from './support/fixtures';

test('a planner adds a resource, and a reload keeps the half-filled form', async ({
  team,
  device,
}) => {
  const page = await device(team.planner, { path: '/more/resources' });
  await button(page, 'Add resource').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Forwarder 9');
  await button(page, 'Save resource').click();
  await expect(shown(page, 'Choose one of the options')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await page.getByRole('radio', { name: 'Forwarder' }).click();
  await button(page, 'Save resource').click();
  await expect
    .poll(async () => (await team.admin.records()).all('resource').map(({ name }) => name))
    .toContain('Forwarder 9');
});

test('check 3: a resource with a future assignment cannot be deleted', async ({ team, device }) => {
  await setUpJob(team, 'planned');
  const page = await device(team.admin, { path: '/more/resources' });
  await button(page, /Harvester 1/).click();
  await button(page, 'Delete resource').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'This resource has future assignments')).toBeVisible();
  await expectAccessible(page);
});
