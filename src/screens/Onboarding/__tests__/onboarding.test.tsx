import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fakeCompanies, press, renderApp, type } from '../../../../test/support/renderApp';

const newcomer = { subject: 'newcomer', name: 'Newcomer' };
const tabCount = async () => (await screen.findAllByRole('tab')).length;

it('keeps what was typed while a company lacks a module, then opens all five tabs', async () => {
  const { fake } = await fakeCompanies();
  await renderApp(fake, newcomer);
  await press(/Create company/);
  await type('Company name', 'Spruce Oy');
  await type('Business ID', '1234567-8');
  await type('Country', 'Finland');
  await press('Create company');
  expect(screen.getByText('Choose at least one module')).toBeVisible();
  await press('Harvesting', 'checkbox');
  await press('Create company');
  expect(await tabCount()).toBe(5);
});

it('refuses a wrong invite code, and gives an invited field worker three tabs', async () => {
  const { fake, team } = await fakeCompanies();
  const { code } = await team.admin.api.createInvite({ role: 'field' });
  await renderApp(fake, newcomer);
  await press(/Enter invite code/);
  await type('Invite code', 'WRONG234');
  await press('Join company');
  expect(screen.getByText('Invite not valid')).toBeVisible();
  await type('Invite code', ` ${code.slice(0, 4).toLowerCase()}-${code.slice(4)}`);
  await press('Join company');
  expect(await tabCount()).toBe(3);
});

it('lets a reactivated worker in on their return to the app', async () => {
  const { fake, team } = await fakeCompanies();
  const setStatus = (status) =>
    team.admin.save({ entity: 'user', op: 'update', payload: { id: team.field.id, status } });
  await setStatus('deactivated');
  const device = await renderApp(fake, team.field);
  expect(screen.getByText(/has been deactivated/)).toBeVisible();
  await setStatus('active');
  await act(async () => device.setForeground(true));
  expect(await tabCount()).toBe(3);
});

it('keeps clear of a notch and of the home bar, unless the tab bar lies over it', async () => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 0, left: 59, right: 59, bottom: 21 });
  const resize = (width) =>
    act(async () => Dimensions.set({ window: { ...Dimensions.get('window'), width } }));
  const edges = () => screen.getByTestId('safe-edges');
  const { fake, team } = await fakeCompanies();
  await renderApp(fake, team.field);
  expect(await tabCount()).toBe(3);
  await resize(932);
  expect(edges()).toHaveStyle({ paddingLeft: 59, paddingRight: 59, paddingBottom: 21 });
  await resize(390);
  expect(edges()).toHaveStyle({ paddingBottom: 0 });
  await press(/More/, 'tab');
  await press(/Sign out/);
  expect(edges()).toHaveStyle({ paddingBottom: 21 });
});
