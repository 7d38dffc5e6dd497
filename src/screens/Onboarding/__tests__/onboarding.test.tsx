import { screen } from '@testing-library/react-native';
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
