import { screen } from '@testing-library/react-native';
import { setUpJob } from '../../../../test/support/builders';
import { fakeCompanies, press, renderApp, type } from '../../../../test/support/renderApp';

it('warns of open work before a module is switched off, and keeps the last admin', async () => {
  const { fake, team } = await fakeCompanies();
  await setUpJob(team, 'planned');
  await renderApp(fake, team.admin, 'Company');
  await press('Edit company');
  await press('Harvesting', 'checkbox');
  expect(screen.getByText(/Harvesting has 1 open order\./)).toBeVisible();
  await press('Close');

  await press(/\(you\)/);
  await press(/Planner/, 'radio');
  await press('Save');
  expect(screen.getByText('The company needs at least one active admin')).toBeVisible();
});

it('says that linking needs a connection, and keeps the code', async () => {
  const { fake, team } = await fakeCompanies();
  await renderApp(fake, team.admin, 'Customers');
  fake.switches.offline = true;
  await press('Link a customer');
  await type('Link code', 'ABCD2345');
  await press('Link customer');
  expect(screen.getByText(/This needs a connection/)).toBeVisible();
  expect(screen.getByLabelText('Link code')).toHaveDisplayValue('ABCD2345');
});
