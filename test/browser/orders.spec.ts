import { found, link } from '../../dev/demo/member';
import { anAssignment, newPerson, setUpJob, square } from '../support/builders';
import { drawBoundary, FOUR_CORNERS, typeBoundary } from './support/drawing';
import {
  button,
  expect,
  expectAccessible,
  shown,
  test,
  textbox,
  viewports,
} from './support/fixtures';
import { addBlock, finishDetails, previewAndSend } from './support/ordering';

const radio = (page, name) => page.getByRole('radio', { name });
const ordersOf = async (person) => (await person.records()).all('order');

test('check 4: a customer sends an order, and the contractor sees it as received', async ({
  team,
  device,
}) => {
  const planner = await device(team.planner);
  await expect(shown(planner, 'No orders yet')).toBeVisible();

  const page = await device(team.inspector);
  await button(page, 'New order').click();
  await expect(radio(page, 'Test Harvesting')).toBeChecked();
  await radio(page, 'Management').click();
  await textbox(page, 'Stems/ha, at least').fill('1 800');
  await textbox(page, 'Stems/ha, at most').fill('1200');
  await button(page, 'Next').click();
  await expect(shown(page, 'The minimum cannot be above the maximum')).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await textbox(page, 'Stems/ha, at most').fill('2200');
  await finishDetails(page);
  await button(page, 'Next').click();
  await expect(shown(page, 'Add at least one block before sending')).toBeVisible();
  await addBlock(page, 'Birch Flat 7');
  await previewAndSend(page);

  await expect(
    button(planner, /Test Timber.*Received.*Order 1.*Management.*1 block/),
  ).toBeVisible();
  await expect(planner.getByRole('tab', { name: /Orders/ })).toContainText('1');
  await expectAccessible(planner);
  expect(await ordersOf(team.planner)).toMatchObject([
    { status: 'received', targets: { stemsPerHaMin: 1800, stemsPerHaMax: 2200 } },
  ]);
});

test('check 5: a block with 2 boundary points is refused, and can be mended', async ({
  team,
  device,
}) => {
  const { orderId } = await setUpJob(team, 'draft', { blocks: [] });
  const page = await device(team.inspector, { path: `/orders/draft/${orderId}/block` });
  await textbox(page, 'Name').fill('Sandpit 3');
  await drawBoundary(page, FOUR_CORNERS.slice(0, 2));
  await button(page, 'Save block').click();
  await expect(shown(page, 'A boundary needs at least 3 points')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(shown(page, '2 points')).toBeVisible();
  await typeBoundary(page, square().slice(0, 3));
  await expect(textbox(page, 'Area')).toHaveValue('1.13');
  await textbox(page, 'Area').fill('2,1');
  await expect(shown(page, 'differs by more than 10 %')).toBeVisible();
  await typeBoundary(page, square());
  await expect(shown(page, 'differs by more than 10 %')).toBeHidden();
  await button(page, 'Save block').click();
  await expect
    .poll(async () => (await team.inspector.records()).all('block'))
    .toMatchObject([{ name: 'Sandpit 3', areaHa: 2.1 }]);
});

test('check 6: an order is not accepted while one of its two blocks is unassigned', async ({
  team,
  device,
}) => {
  const { orderId, blockIds } = await setUpJob(team, 'received', { blocks: [{}, {}] });
  const assign = (blockId) =>
    team.admin.save(anAssignment({ blockId, resourceId: team.resourceId }));
  await assign(blockIds[0]);
  const page = await device(team.planner, { path: `/orders/order/${orderId}` });
  await button(page, 'Accept').click();
  await expect(shown(page, 'Assign every block before accepting the order')).toBeVisible();
  await expectAccessible(page);
  expect(await ordersOf(team.inspector)).toMatchObject([{ status: 'received' }]);

  await assign(blockIds[1]);
  await expect(shown(page, 'Assign every block before accepting the order')).toBeHidden();
  await button(page, 'Accept').click();
  await expect.poll(() => ordersOf(team.inspector)).toMatchObject([{ status: 'planned' }]);
});

test('a draft is moved to another contractor, copied and deleted, unseen by either', async ({
  team,
  device,
  signIn,
}) => {
  const other = await found(await newPerson(signIn), 'contractor', {
    name: 'Only Planting',
    modules: ['improvement'],
  });
  await link(other, team.buyer);
  const { orderId } = await setUpJob(team, 'draft', { blocks: [{ expectedQuantity: 200 }, {}] });
  const page = await device(team.inspector, { path: `/orders/order/${orderId}` });
  await button(page, 'Edit').click();
  await radio(page, 'Only Planting').click();
  await expect(radio(page, 'Improvement')).toBeChecked();
  await expect(radio(page, 'Management')).toBeHidden();
  await expect(shown(page, '1 block loses its expected quantity')).toBeVisible();
  await button(page, 'Next').click();
  await button(page, /Ridge 2.*ha/).click();
  await button(page, 'Delete block').click();
  await button(page, 'Delete').click();
  await button(page, 'Save as draft').click();
  await expect
    .poll(() => ordersOf(team.buyer))
    .toMatchObject([{ contractorId: other.companyId, status: 'draft' }]);

  await button(page, 'More actions').click();
  await button(page, 'Copy as new draft').click();
  await button(page, 'Next').click();
  await button(page, 'Save as draft').click();
  const blockNames = async () => (await team.buyer.records()).all('block').map(({ name }) => name);
  await expect.poll(blockNames).toEqual(['Ridge 1', 'Ridge 1']);
  expect([await ordersOf(other), await ordersOf(team.admin)]).toEqual([[], []]);

  await button(page, 'More actions').click();
  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await expect(button(page, /Only Planting.*Draft/)).toHaveCount(1);
  await expect.poll(blockNames).toEqual(['Ridge 1']);
});

test('a planner finds an order beside the list and rejects it with a reason', async ({
  team,
  device,
}) => {
  await setUpJob(team, 'planned', { order: { dueDate: '2020-01-31' } });
  const { orderId } = await setUpJob(team, 'assigned', { blocks: [{ name: 'Heron Bog 12' }] });
  const page = await device(team.planner, { viewport: viewports.pc });
  const cards = button(page, /^Test Timber.*1 block/);
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Overdue' }).click();
  await expectAccessible(page);
  await button(page, 'Show 1 order').click();
  await expect(cards).toHaveText([/Order 1.*days overdue/]);
  await button(page, 'Remove filter Overdue').click();
  await radio(page, /Received/).click();
  await expect(cards).toHaveText([/Order 2/]);
  await radio(page, /All/).click();
  await page.getByRole('searchbox').fill('heron');
  await expect(cards).toHaveText([/Order 2/]);

  await cards.click();
  await button(page, 'Reject').click();
  await button(page, 'Reject order').click();
  await expect(shown(page, 'Fill this in')).toBeVisible();
  await textbox(page, 'Reason').fill('No machine is free before May');
  await button(page, 'Reject order').click();
  await expect(button(page, /Heron Bog 12.*Open/)).toBeVisible();

  const customer = await device(team.inspector, { path: `/orders/order/${orderId}` });
  await expect(shown(customer, 'Rejected: No machine is free before May')).toBeVisible();
  await expect(button(customer, 'Edit')).toBeHidden();
});

test('a planner records a phoned-in order, and both sides see who did', async ({
  team,
  device,
}) => {
  const page = await device(team.planner);
  await button(page, 'New order').click();
  await radio(page, 'Harvesting').click();
  await finishDetails(page);
  await addBlock(page, 'Mill Road 2', square());
  await previewAndSend(page);

  const customer = await device(team.inspector);
  await button(customer, /New order by phone/).click();
  for (const side of [page, customer])
    await expect(shown(side, 'Recorded by').locator('..')).toContainText(team.planner.name);
  expect(await ordersOf(team.inspector)).toMatchObject([{ status: 'received' }]);
});
