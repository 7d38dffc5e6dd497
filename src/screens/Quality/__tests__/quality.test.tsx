import { act, screen } from '@testing-library/react-native';
import { changes } from '@standmark/domain';
import { go } from '@services/navigator';
import { syncNow } from '@store/workspace';
import { anAssessment, aPlot, setUpJob } from '../../../../test/support/builders';
import { fakeCompanies, press, renderApp, type } from '../../../../test/support/renderApp';

async function openAssessment(counts) {
  const { fake, team } = await fakeCompanies();
  const { blockId } = await setUpJob(team, 'done', { order: { targets: { stemsPerHaMin: 900 } } });
  await team.field.save(...counts.map((stemCount) => aPlot({ blockId, stemCount })));
  await renderApp(fake, team.planner, 'Assessment', { blockId });
  return { fake, team, blockId };
}

it('holds a verdict back once when a plot arrives under it, then counts it in the overview', async () => {
  const { team, blockId } = await openAssessment([12, 13, 12]);
  expect(await screen.findByText('Within target')).toBeVisible();
  await press('Rejected', 'radio');
  await team.inspector.save(aPlot({ blockId, stemCount: 2 }));
  await act(syncNow);
  expect(screen.getByText(/The plots have changed/)).toBeVisible();
  expect(screen.getByText(/suggest gaps/)).toBeVisible();

  await press('Submit assessment');
  expect(screen.getByText('Changed by someone else — reloaded')).toBeVisible();
  await press('Submit assessment');
  await act(syncNow);
  expect((await team.buyer.records()).all('assessment')).toMatchObject([
    { verdict: 'rejected', plotCount: 4 },
  ]);

  await act(async () => go.replace('QualityOverview'));
  await press('Resource', 'radio');
  expect(screen.getByRole('button', { name: /Harvester 1/ })).toHaveTextContent(
    /0\s% accepted.*975/,
  );
});

it('says that the plots changed when the server has refused a verdict for that', async () => {
  const { fake, team, blockId } = await openAssessment([12, 13, 12]);
  await press('Rejected', 'radio');
  fake.switches.offline = true;
  await press('Submit assessment');
  fake.switches.offline = false;
  await team.inspector.save(aPlot({ blockId }));
  await act(syncNow);
  expect(screen.getByText(/The plots have changed/)).toBeVisible();
  await press('Checked');
  expect(screen.queryByText(/The plots have changed/)).toBeNull();
});

it('opens a rejected order’s plot for reading', async () => {
  const { fake, team } = await fakeCompanies();
  const { blockId, orderId } = await setUpJob(team, 'received');
  const plot = aPlot({ blockId });
  await team.planner.save(plot, changes.rejectOrder(orderId, 'Too wet'));
  await renderApp(fake, team.planner, 'Plot', { blockId, plotId: plot.payload.id });
  expect(await screen.findByText('Rejected orders are read-only')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save plot' })).toBeNull();
});

it('shows what was typed when someone else assesses first', async () => {
  const { team, blockId } = await openAssessment([12, 13, 12]);
  await press('Rejected', 'radio');
  await type('Comment', 'Deep ruts.');
  await team.field.save(anAssessment({ blockId }));
  await act(syncNow);
  expect(screen.getByText(/You chose “Rejected”. Deep ruts./)).toBeVisible();
});

it('explains why a block without stems cannot be assessed', async () => {
  await openAssessment([0, 0, 0]);
  expect(await screen.findByText(/0 stems in total cannot be assessed/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Submit assessment' })).toBeNull();
});
