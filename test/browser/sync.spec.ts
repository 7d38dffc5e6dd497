import { changes } from '@standmark/domain';
import { aLog, aNote, setUpJob } from '../support/builders';
import { fillIn, onServer } from './support/fieldWork';
import {
  button,
  expect,
  expectAccessible,
  openTab,
  shown,
  signInAs,
  test,
  textbox,
} from './support/fixtures';

/** Stops changes on their way until the returned function is called. */
async function holdChanges(page) {
  await page.context().route(/\/changes/, (route) => route.abort());
  return () => page.context().unrouteAll();
}

async function saveLog(page, Quantity, opener = button(page, 'Log work')) {
  await opener?.click();
  await fillIn(page, { Hours: '8', Quantity });
  await button(page, 'Save log').click();
  await expect(button(page, new RegExp(`${Quantity} m³.*Pending`))).toBeVisible();
}

async function syncNow(page) {
  await openTab(page, 'More');
  await button(page, 'Sync now').click();
}

test('a change shows on another open device, with its own date (fault 17), and a hidden tab is silent', async ({
  team,
  device,
}) => {
  const { blockId } = await setUpJob(team, 'in_progress');
  const page = await device(undefined, { timezoneId: 'America/Vancouver' });
  await page.clock.install();
  await page.goto(`/map/block/${blockId}`);
  await signInAs(page, team.inspector);
  await team.field.save(aLog({ blockId, date: '2027-03-01' }));
  await expect(button(page, /\b1 Mar.*96 m³/)).toBeVisible();

  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await setVisibility('hidden');
  const calls = [];
  page.on('request', (request) => request.resourceType() === 'xhr' && calls.push(request.url()));
  await team.field.save(aLog({ blockId, quantity: 55 }));
  for (let minute = 0; minute < 5; minute++) await page.clock.fastForward('01:00');
  expect(calls).toEqual([]);
  await setVisibility('visible');
  await expect(button(page, /55 m³/)).toBeVisible();
});

test('a 409 and a 422 go under "Not sent", to be fixed or discarded', async ({ team, device }) => {
  const { blockId, orderId } = await setUpJob(team, 'assigned');
  const [log] = await team.field.save(aLog({ blockId }));
  const page = await device(team.field, { path: `/map/block/${blockId}` });
  let release = await holdChanges(page);
  await saveLog(page, '70', button(page, /8 h · 96 m³/));
  await team.admin.save(changes.update('workLog', log, { quantity: 80 }));
  await release();
  await syncNow(page);
  await expect(page.getByRole('alert')).toContainText('Changed by someone else — reloaded');
  await button(page, 'Review').click();
  const refused = page.getByTestId('refused-change').filter({ visible: true });
  await expect(refused).toContainText(/Work log edited.*Ridge 1.*70 m³Now: 80 m³/);
  await expectAccessible(page);
  await button(refused, 'Fix').click();
  await expect(textbox(page, 'Quantity')).toHaveValue('70');
  await fillIn(page, { Quantity: '75' });
  await button(page, 'Save log').click();
  await expect(shown(page, 'Nothing is waiting')).toBeVisible();
  await onServer(team.admin, 'workLog').toMatchObject([{ quantity: 75 }]);

  release = await holdChanges(page);
  await page.goto(`/map/block/${blockId}/log`);
  await fillIn(page, { Hours: '8', Quantity: '33' });
  await button(page, 'Save log').click();
  await expect(button(page, /33 m³.*Pending/)).toBeVisible();
  await team.planner.save(changes.rejectOrder(orderId, 'No machine is free'));
  await page.goto('/more/sync');
  await expect(page.getByTestId('waiting-change')).toContainText('33 m³');
  await release();
  await button(page, 'Sync now').click();
  await expect(page.getByRole('alert')).toContainText('Rejected orders are read-only');
  await page.reload();
  await expect(refused).toContainText(/Ridge 1.*Rejected orders are read-only.*33 m³/);
  await button(refused, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(shown(page, 'All changes sent')).toBeVisible();
});

test('fault 18: signing out warns with the count, and a 401 keeps the open form', async ({
  team,
  device,
}) => {
  const { blockId } = await setUpJob(team, 'in_progress');
  const path = `/map/block/${blockId}`;
  const page = await device(team.field, { path });
  const release = await holdChanges(page);
  await saveLog(page, '41');
  await openTab(page, 'More');
  await button(page, 'Sign out').click();
  await expect(shown(page, '1 change has not been sent')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(page.getByLabel('Or any name')).toBeVisible();
  await release();

  await page.goto(path);
  const session = page.waitForResponse('**/auth/google');
  await signInAs(page, team.field);
  await onServer(team.admin, 'workLog').toMatchObject([{ quantity: 41 }]);
  await button(page, 'Log work').click();
  await fillIn(page, { Hours: '6' });
  const authorization = `Bearer ${(await (await session).json()).token}`;
  await page.request.post('/auth/sign-out', { headers: { authorization }, data: {} });
  await team.planner.save(aNote({ blockId }));
  await signInAs(page, team.field);
  await expect(textbox(page, 'Hours')).toHaveValue('6');
});

test('fault 19: two tabs save offline, and both changes arrive once', async ({ team, device }) => {
  const { blockId } = await setUpJob(team, 'in_progress');
  const path = `/map/block/${blockId}`;
  const first = await device(team.field, { path });
  // The second tab opens on the first one's draft, and must still make a log of its own.
  await button(first, 'Log work').click();
  await fillIn(first, { Hours: '8' });
  const second = await first.context().newPage();
  await second.goto(path);
  await button(second, 'Log work').click();
  await expect(textbox(second, 'Hours')).toHaveValue('8');
  await first.context().setOffline(true);
  await saveLog(first, '11', null);
  await saveLog(second, '22', null);
  await expect(button(first, /22 m³.*Pending/)).toBeVisible();

  await first.context().setOffline(false);
  for (const tab of [first, second]) await expect(shown(tab, /^Pending$/)).toHaveCount(0);
  const logs = (await team.admin.records()).all('workLog');
  expect(logs.map(({ quantity }) => quantity).sort()).toEqual([11, 22]);
});
