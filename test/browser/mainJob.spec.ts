import { centreOf } from '@standmark/domain';
import { signInOver } from '../../dev/demo/member';
import { fillIn } from './support/fieldWork';
import { button, expect, openTab, shown, test, viewports } from './support/fixtures';
import { createCompany, enterInviteCode, inviteFieldWorker } from './support/onboarding';
import { addBlock, finishDetails, previewAndSend } from './support/ordering';
import { startServerProcess } from './support/serverProcess';

/** An empty server of its own, which the test may restart. */
let server;
test.beforeAll(async () => (server = await startServerProcess()));
test.afterAll(() => server.stop());

test('a job goes from two new companies to a verdict, and is there after a restart', async ({
  device,
}) => {
  const open = (name, options = {}) => device({ name }, { baseURL: server.url, ...options });
  const contractor = await open('Owner', { viewport: viewports.pc });
  const customer = await open('Buyer');
  const worker = await open('Operator', { permissions: ['geolocation'] });

  await test.step('a contractor and a customer are created and linked', async () => {
    await createCompany(contractor, 'Contractor', 'Spruce Oy');
    await createCompany(customer, 'Customer', 'Sawmill Oy');
    await openTab(customer, 'More');
    await button(contractor, /Add a resource/).click();
    await fillIn(contractor, { Name: 'Harvester 1' });
    await contractor.getByRole('radio', { name: 'Harvester' }).click();
    await button(contractor, 'Save resource').click();
    await button(contractor, /Link a customer/).click();
    await button(contractor, 'Link a customer').click();
    await fillIn(contractor, { 'Link code': await customer.getByTestId('code').innerText() });
    await button(contractor, 'Link customer').click();
    await expect(shown(customer, 'Spruce Oy')).toBeVisible();
  });

  await test.step('the customer draws two blocks and sends the order', async () => {
    await openTab(customer, 'Orders');
    await button(customer, 'New order').click();
    await finishDetails(customer);
    await addBlock(customer, 'North');
    await addBlock(customer, 'South');
    await previewAndSend(customer);
  });

  await test.step('the planner assigns and accepts', async () => {
    await button(contractor, /Sawmill Oy.*Received/).click();
    await button(contractor, 'Assign').click();
    await button(contractor, 'Assign 2 blocks').click();
    await button(contractor, /^Accept/).click();
    await expect(shown(customer, /^Planned$/)).toBeVisible();
  });

  await test.step('an invited field worker does a block and measures three plots', async () => {
    await openTab(contractor, 'More');
    await button(contractor, /Company & users/).click();
    await enterInviteCode(worker, await inviteFieldWorker(contractor));
    const records = await (
      await signInOver(server.url)({ subject: 'Buyer', name: 'Buyer' })
    ).records();
    const { lat, lng } = centreOf(records.where('block', 'name', 'North')[0]);
    await worker.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 4 });

    await button(worker, /^North.*Assigned/)
      .last()
      .click();
    await button(worker, 'Start work').click();
    await button(worker, 'Log work').click();
    await fillIn(worker, { Hours: '8,5', Quantity: '96' });
    await button(worker, /^Save/).click();
    for (const Stems of ['12', '10', '11']) {
      await button(worker, 'Measure plot').click();
      await expect(shown(worker, 'Inside the block')).toBeVisible();
      await fillIn(worker, { Stems, 'Mean height': '14' });
      await button(worker, 'Save plot').click();
    }
    await button(worker, 'Mark done').click();
  });

  await test.step('the contractor assesses it', async () => {
    await openTab(contractor, 'Quality');
    await button(contractor, /^North/).click();
    await button(contractor, 'Final assessment').click();
    await contractor.getByRole('radio', { name: 'Accepted with remarks' }).click();
    await fillIn(contractor, { Comment: 'Ruts by the landing.' });
    await button(contractor, 'Submit assessment').click();
  });

  async function expectVerdict(page) {
    await openTab(page, 'Quality');
    await button(page, /^North.*Accepted with remarks/).click();
    await expect(shown(page, 'Ruts by the landing.')).toBeVisible();
    await expect(page.getByTestId('density')).toContainText('1100');
  }

  await test.step('the customer reads the verdict, also on a new device after a restart', async () => {
    await expectVerdict(customer);
    await server.run('restart');
    await customer.goto('/');
    await expectVerdict(customer);
    await expectVerdict(await open('Buyer'));
  });
});
