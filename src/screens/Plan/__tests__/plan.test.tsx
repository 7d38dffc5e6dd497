import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { RecordSet } from '@standmark/domain';
import { barsIn, MOST_BARS, rowsOf } from '@components/plan/timeline/layout';
import { syncNow } from '@store/workspace';
import { inDays, setUpJob } from '../../../../test/support/builders';
import { fakeCompanies, press, renderApp } from '../../../../test/support/renderApp';

it('assigns an order’s blocks in a row, and lets a screen reader reorder them', async () => {
  const { fake, team } = await fakeCompanies();
  const { orderId, blockIds } = await setUpJob(team, 'received', { blocks: [{}, {}] });
  async function blocksByDate() {
    await act(syncNow);
    const work = (await team.planner.records()).all('assignment');
    return work.sort((a, b) => a.start.localeCompare(b.start)).map(({ blockId }) => blockId);
  }
  await renderApp(fake, team.planner, 'Assign', { orderId });
  await press('Assign 2 blocks');
  expect(await blocksByDate()).toEqual(blockIds);

  await press(/Plan/, 'tab');
  await press('List', 'radio');
  const handle = await screen.findByLabelText('Reorder Ridge 2');
  await act(async () =>
    fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'up' } }),
  );
  await press('Use these dates');
  expect(await blocksByDate()).toEqual([...blockIds].reverse());
});

it('goes back one step of a proposal, with Android’s own Back too', async () => {
  const { fake, team } = await fakeCompanies();
  const { orderId } = await setUpJob(team, 'received');
  await renderApp(fake, team.planner, 'ProposePlan', { orderId });
  await press('Next');
  expect(screen.getByText('Step 2 of 3')).toBeVisible();
  if (Platform.OS === 'android')
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  else await press('Back');
  expect(screen.getByText('Step 1 of 3')).toBeVisible();
});

it('shares bars on a crowded timeline, and leaves no work out', () => {
  const records = new RecordSet();
  const resources = Array.from({ length: 50 }, (_, index) => ({ id: `resource ${index}` }));
  for (let offset = 0; offset < 140; offset++) {
    const day = inDays(offset);
    for (const { id: resourceId } of resources) {
      const id = `${resourceId} ${day}`;
      records.set('assignment', id, { id, resourceId, start: day, end: day });
    }
  }
  const rows = rowsOf(records, resources, inDays(0)).slice(0, 20);
  const bars = barsIn(records, rows, { start: inDays(13), end: inDays(112) });
  expect(bars.length).toBeLessThanOrEqual(MOST_BARS);
  expect(bars.flatMap(({ slots }) => slots)).toHaveLength(20 * 100);
});
