import { act, screen } from '@testing-library/react-native';
import { changes } from '@standmark/domain';
import { go } from '@services/navigator';
import { save, syncNow, useWorkspace } from '@store/workspace';
import { aBlock, anOrder, idOf, setUpJob } from '../../../../test/support/builders';
import { fakeCompanies, press, renderApp, type } from '../../../../test/support/renderApp';

/** Has the server refuse these changes, and opens the first of them as "Not sent" does. */
async function openRefused(fake, requests) {
  fake.switches.status = 422;
  await act(() => save(requests));
  await act(syncNow);
  fake.switches.status = undefined;
  const fixChangeId = useWorkspace.getState().notSent[0].change.id;
  await act(async () => go.to('OrderEditor', { fixChangeId }));
}

it('refuses to accept an order with an unassigned block, and rejects it with a reason', async () => {
  const { fake, team } = await fakeCompanies();
  const { orderId } = await setUpJob(team, 'received');
  await renderApp(fake, team.planner);
  await press(/New order · Test Timber/);
  await press('Accept');
  expect(screen.getByText('Assign every block before accepting the order')).toBeVisible();
  await press('Reject');
  await type('Reason', 'Too far away');
  await press('Reject order');
  await act(syncNow);
  expect((await team.inspector.records()).get('order', orderId)).toMatchObject({
    status: 'rejected',
    rejectReason: 'Too far away',
  });
});

it('mends a refused order, after which its block and its sending follow', async () => {
  const { fake, team } = await fakeCompanies();
  await renderApp(fake, team.inspector);
  const order = anOrder({ contractorId: team.admin.companyId, notes: 'Gate code 41' });
  const block = aBlock({ orderId: idOf(order) });
  await openRefused(fake, [order, block, changes.sendOrder(idOf(order), [idOf(block)])]);
  await press('Management', 'radio');
  await press('Next');
  await act(syncNow);
  const records = await team.planner.records();
  expect(records.all('order')).toMatchObject([
    { id: idOf(order), status: 'received', workType: 'management', notes: 'Gate code 41' },
  ]);
  expect(records.all('block')).toHaveLength(1);
  expect(useWorkspace.getState().notSent).toEqual([]);
});

it('mends a refused block from the values that were entered', async () => {
  const { fake, team } = await fakeCompanies();
  const { orderId } = await setUpJob(team, 'draft', { blocks: [] });
  await renderApp(fake, team.inspector);
  await openRefused(fake, aBlock({ orderId, instructions: 'Leave the aspens' }));
  await screen.findByDisplayValue('Leave the aspens');
  await type('Expected quantity', '1 250');
  await press('Save block');
  await act(syncNow);
  expect((await team.buyer.records()).all('block')).toMatchObject([
    { orderId, instructions: 'Leave the aspens', expectedQuantity: 1250, expectedUnit: 'm3' },
  ]);
});
