import { anOrder } from '../support/builders';
import { button, expect, openTab, test } from './support/fixtures';

test('a covered list mounts no more rows, keeps its place and catches up when it shows', async ({
  team,
  device,
}) => {
  const drafts = (length) =>
    Array.from({ length }, () => anOrder({ contractorId: team.admin.companyId }));
  await team.inspector.save(...drafts(150));
  const page = await device(team.inspector, { path: '/orders' });
  const mounted = page.locator('button', { hasText: '0 blocks' });
  const all = page.getByRole('radio', { name: /^All/ });
  await mounted.first().hover();
  await page.mouse.wheel(0, 3000);
  await expect(all).not.toBeInViewport();

  await openTab(page, 'More');
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(mounted.first()).toBeHidden();
  await Promise.all([page.waitForRequest(/\/sync\?/), team.inspector.save(...drafts(1))]);
  expect(await mounted.count()).toBeLessThan(30);

  await openTab(page, 'Orders');
  await expect(all).toContainText('151');
  await expect(all).not.toBeInViewport();
});
