import { onServer } from './support/fieldWork';
import { button, expect, openTab, test, textbox, viewports } from './support/fixtures';

for (const size of ['phone', 'pc']) {
  test(`on a ${size}, the browser’s Back undoes each step, and the keyboard keeps its place`, async ({
    device,
  }) => {
    const page = await device('Planner', { viewport: viewports[size] });
    const order = button(page, /^Lakeside Estates.*Long Mire 1/);
    await order.press('Enter');
    await expect(page).toHaveTitle('Lakeside Estates · Standmark');
    await page.keyboard.press('Tab');
    await expect(button(page, 'Back')).toBeFocused();
    await page.goBack();
    await expect(page).toHaveURL('/orders');
    await expect(order).toBeFocused();

    await openTab(page, 'Quality');
    await expect(page).toHaveURL('/quality');
    await button(page, 'Filters').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.goBack();
    await expect(page).toHaveTitle('Orders · Standmark');
    await expect(page.getByRole('dialog')).toBeHidden();
  });
}

test('the timeline keeps its place when a tablet is turned', async ({ device }) => {
  const { width, height } = viewports.tablet;
  const page = await device('Planner', { path: '/plan', viewport: viewports.tablet });
  const bar = button(page, /^Crane Hill 4.*Harvester 1/);
  await expect(bar).toBeInViewport();
  await page.setViewportSize({ width: height, height: width });
  await expect(page.getByRole('navigation').getByText('Standmark')).toBeVisible();
  await expect(bar).toBeInViewport();
});

test('a scrolled list still has rows when a tablet is turned', async ({ device }) => {
  const { width, height } = viewports.tablet;
  const page = await device('Planner', { path: '/map', viewport: viewports.tablet });
  const block = button(page, /^Crane Hill 4/);
  await block.hover();
  await page.mouse.wheel(0, 3500);
  await expect(block).toBeHidden();
  await page.setViewportSize({ width: height, height: width });
  await expect(block).toBeInViewport();
});

test('the browser’s Back returns to an order from a tab that was visited before', async ({
  device,
}) => {
  const page = await device('Planner', { path: '/orders', viewport: viewports.pc });
  await openTab(page, 'Plan');
  await openTab(page, 'Orders');
  await button(page, /^Lakeside Estates.*Long Mire 1/).click();
  await openTab(page, 'Plan');
  await expect(page).toHaveURL('/plan');
  await page.goBack();
  await expect(page).toHaveTitle('Lakeside Estates · Standmark');
});

test('a refused form scrolls to a choice that is missing', async ({ device }) => {
  const page = await device('Planner', { path: '/quality', viewport: { width: 360, height: 640 } });
  await button(page, /Ready to assess/)
    .first()
    .click();
  await button(page, 'Final assessment').click();
  await button(page, 'Submit assessment').click();
  await expect(page.getByText('Choose one of the options')).toBeInViewport();
});

test('on a PC, Enter in a box saves its form', async ({ team, device }) => {
  const page = await device(team.planner, { path: '/more/resource', viewport: viewports.pc });
  await page.getByRole('radio', { name: 'Harvester' }).click();
  await page.getByRole('radio', { name: 'Harvesting' }).click();
  await textbox(page, 'Name').fill('Harvester 2');
  await page.keyboard.press('Enter');
  await onServer(team.planner, 'resource').toHaveLength(2);
});

test('creating a company has an address that survives a reload and Back', async ({ device }) => {
  const page = await device({ name: 'Undecided' });
  await button(page, /Create company/).click();
  await expect(page).toHaveURL('/create-company');
  await page.reload();
  await expect(page).toHaveTitle('Create company · Standmark');
  await page.goBack();
  await expect(button(page, /Enter invite code/)).toBeVisible();
});
