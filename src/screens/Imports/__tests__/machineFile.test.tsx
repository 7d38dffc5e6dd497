import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { MEGABYTE } from '@standmark/domain';
import { Unreachable } from '@services/http';
import { services } from '@store/services';
import { syncNow } from '@store/workspace';
import { aLog, setUpJob } from '../../../../test/support/builders';
import { fakeCompanies, press, renderApp, type } from '../../../../test/support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const split = [{ species: 'Spruce', product: 'Pulp', m3sob: 30 }];
const dayOf = (date, itemKeys) => ({ date, itemKeys, count: 2, m3sob: 30, split });
const preview = {
  kind: 'fpr',
  objects: [
    {
      name: 'North site',
      loads: 4,
      m3sob: 60,
      machineKey: 'fpr:f-1',
      days: [dayOf('2026-03-02', '1+1x2'), dayOf('2026-03-03', '3+1x2')],
      alreadyLogged: { count: 0, m3sob: 0 },
      withoutVolume: 0,
      positions: [],
    },
  ],
};

async function chooseFile(megabytes) {
  const asset = { name: 'loads.fpr', uri: 'file:///cache/loads.fpr', size: megabytes * MEGABYTE };
  getDocumentAsync.mockResolvedValueOnce({ assets: [asset] });
  await press(/Choose/);
}

it('explains a failed upload, then logs loads at roadside and leaves a colleague’s day out', async () => {
  const { fake, team } = await fakeCompanies();
  const { blockId } = await setUpJob(team, 'in_progress');
  await team.planner.save(aLog({ blockId, date: '2026-03-02', stage: 'roadside', quantity: 28 }));
  await renderApp(fake, team.field, 'MachineFile', { blockId });
  const transfer = jest
    .fn()
    .mockRejectedValueOnce(new Unreachable())
    .mockResolvedValue({ data: preview });
  services().http = { transfer };

  await chooseFile(301);
  expect(screen.getByText(/the limit is 300 MB/)).toBeVisible();
  expect(transfer).not.toHaveBeenCalled();
  await chooseFile(1);
  expect(screen.getByText(/the server cannot be reached/)).toBeVisible();
  await chooseFile(1);
  await press('Next');

  expect(await screen.findByRole('radio', { name: 'Leave out' })).toBeChecked();
  await type(/^Hours/, '25');
  await press(/Save 1 log/);
  expect(screen.getByText('Hours must be above 0 and at most 24')).toBeVisible();
  await type(/^Hours/, '7,5');
  await press(/Save 1 log/);
  await act(syncNow);
  expect((await team.admin.records()).where('workLog', 'machineKey', 'fpr:f-1')).toMatchObject([
    { date: '2026-03-03', hours: 7.5, quantity: 30, stage: 'roadside', split },
  ]);
});
