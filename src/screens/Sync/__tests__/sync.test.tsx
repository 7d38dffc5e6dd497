import { act, screen } from '@testing-library/react-native';
import { changes, planChange } from '@standmark/domain';
import { replica, save, syncNow } from '@store/workspace';
import { aLog, anAssignment, setUpJob } from '../../../../test/support/builders';
import { fakeCompanies, press, renderApp } from '../../../../test/support/renderApp';

test('changes wait in words, go under "Not sent" when refused, and can be resent', async () => {
  const { fake, team } = await fakeCompanies();
  const { blockId } = await setUpJob(team, 'planned');
  await renderApp(fake, team.planner, 'Sync');
  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();

  fake.switches.offline = true;
  const { payload } = anAssignment({ blockId, resourceId: team.resourceId });
  const replanned = planChange(replica().view.records, { put: [payload] });
  await act(() => save([replanned, changes.shelveBlock(blockId, 'Soft ground')]).then(syncNow));
  for (const text of [
    '2 pending',
    /server cannot be reached/,
    /^Ridge 1: Harvester 1/,
    'Reason: Soft ground',
  ])
    expect(await screen.findByText(text)).toBeOnTheScreen();
  fake.switches.offline = false;
  await press('Sync now');

  fake.switches.status = 422;
  await act(() => save(aLog({ blockId, unit: 'm3' })).then(syncNow));
  expect(await screen.findByText('96 m³')).toBeOnTheScreen();
  fake.switches.status = undefined;
  await press('Resend');
  expect(await screen.findByText('All changes sent')).toBeOnTheScreen();
  expect((await team.admin.records()).all('workLog')).toHaveLength(1);
});
