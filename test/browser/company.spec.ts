import { changes } from '@standmark/domain';
import { aBlock, anOrder, idOf, newPerson, setUpJob } from '../support/builders';
import { button, expect, expectAccessible, openTab, shown, test } from './support/fixtures';
import { createCompany, enterInviteCode, inviteFieldWorker } from './support/onboarding';

test('check 1: a new user creates a company, is its admin and has no orders', async ({
  signIn,
  device,
}) => {
  const page = await device(await newPerson(signIn));
  await createCompany(page, 'Contractor', 'Spruce Oy');
  await expect(shown(page, 'No orders yet')).toBeVisible();
  await expect(button(page, /Add a resource/)).toBeVisible();
  await button(page, /Invite people/).click();
  await expect(button(page, /\(you\) Active Admin/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /Leave company/).click();
  await button(page, 'Leave').click();
  await expect(button(page, /Create company/)).toBeVisible();
});

test('check 2: an invited user appears as an active field worker, until deactivated', async ({
  team,
  signIn,
  device,
}) => {
  const admin = await device(team.admin, { path: '/more/company' });
  const code = await inviteFieldWorker(admin);
  const person = await newPerson(signIn);
  const worker = await device(person);
  await enterInviteCode(worker, code);
  await expect(worker.getByRole('tab')).toHaveText([/Map/, /Quality/, /More/]);
  const row = button(admin, new RegExp(`${person.name} Active Field worker`));
  await row.click();
  await expectAccessible(admin);

  await button(admin, 'Deactivate').click();
  await expect(shown(admin, 'They are signed out at once')).toBeVisible();
  await button(admin, 'Deactivate').click();
  await expect(shown(worker, 'Your account has been deactivated')).toBeVisible();
});

test('switching a module off hides its work, offline too, and says why to its field worker', async ({
  team,
  device,
}) => {
  await setUpJob(team, 'planned');
  await team.admin.save({
    entity: 'user',
    op: 'update',
    payload: { id: team.field.id, modules: ['harvesting'] },
  });
  const [admin, worker] = [await device(team.admin), await device(team.field)];
  await expect(button(admin, /Test Timber/).first()).toBeVisible();
  await openTab(admin, 'More');
  await button(admin, /Company & users/).click();
  await button(admin, 'Edit company').click();
  await admin.context().setOffline(true);
  await admin.getByRole('checkbox', { name: 'Harvesting' }).click();
  await button(admin, 'Save').click();
  await openTab(admin, 'Orders');
  await expect(shown(admin, 'No orders yet')).toBeVisible();

  await admin.context().setOffline(false);
  await expect(worker.getByRole('tab')).toHaveText([/More/]);
  await expect(shown(worker, 'None of your modules is switched on')).toBeVisible();
});

test('a customer without an account is handed over with its orders', async ({
  team,
  signIn,
  device,
}) => {
  const admin = await device(team.admin, { path: '/more/customers' });
  await button(admin, 'Add without account').click();
  await admin.getByLabel('Customer name').fill('Hill Farm');
  await button(admin, 'Add customer').click();
  await button(admin, /Hill Farm/).click();
  await button(admin, 'Hand over').click();
  const code = await admin.getByTestId('code').innerText();
  await expectAccessible(admin);

  const [customer] = (await team.admin.records()).where('company', 'name', 'Hill Farm');
  const order = anOrder({ customerId: customer.id });
  await team.planner.save(order, aBlock({ orderId: idOf(order) }), changes.sendOrder(idOf(order)));
  const owner = await device(await newPerson(signIn));
  await enterInviteCode(owner, code);
  await expect(button(owner, /Test Harvesting.*Received/)).toBeVisible();
  await expect(shown(admin, 'No account')).toBeHidden();
  expect(
    (await team.admin.push(changes.update('company', customer, { name: 'Mine' })))[0].status,
  ).toBe(403);
});
