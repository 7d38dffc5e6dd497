import { readFile } from 'node:fs/promises';
import { changes, planeAt, suggestedPlots } from '@standmark/domain';
import { readPdf, readWorkbook } from '../reports/files';
import { aLog, aPlot, setUpJob } from '../support/builders';
import { button, expect, expectAccessible, shown, test, textbox } from './support/fixtures';

const targets = { stemsPerHaMin: 900, stemsPerHaMax: 1300, damagePctMax: 5 };
const plotsOf = (blockId, counts) => counts.map((stemCount) => aPlot({ blockId, stemCount }));
const radio = (page, name) => page.getByRole('radio', { name, exact: typeof name === 'string' });

test('offline, a worker walks to a suggested point, reads the result and assesses', async ({
  team,
  device,
}) => {
  const { blockId } = await setUpJob(team, 'done', { order: { targets } });
  const block = (await team.field.records()).get('block', blockId);
  const [first, second, third] = suggestedPlots(block, team.field.companyId);
  await team.field.save(
    aPlot({ blockId, ...first, stemCount: 10 }),
    aPlot({ blockId, ...second, stemCount: 10 }),
  );
  const page = await device(team.field, {
    path: `/quality/block/${blockId}`,
    permissions: ['geolocation'],
  });
  const context = page.context();
  const standAt = ({ lat, lng }) =>
    context.setGeolocation({ latitude: lat, longitude: lng, accuracy: 4 });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);

  await standAt(planeAt(third).toLatLng({ x: -9, y: -12 }));
  await expect(button(page, /Next point: 3 of 6/)).toContainText('15 m north-east');
  await standAt(third);
  await button(page, /You are there/).click();
  await textbox(page, 'Stems').fill('11');
  await textbox(page, 'Mean height').fill('14');
  await expect(shown(page, 'Inside the block')).toBeVisible();
  await button(page, 'Save plot').click();
  await expect(button(page, /Next point: 4 of 6/)).toBeVisible();

  await button(page, 'Final assessment').click();
  const density = page.getByTestId('density');
  await expect(density).toContainText(
    /1033 ± 169.*Too close to call.*Early sign.*About 2 more plots/,
  );
  await radio(page, 'Accepted with remarks').click();
  await textbox(page, 'Comment').fill('Bark damage near the landing.');
  await expectAccessible(page);
  await button(page, 'Submit assessment').click();
  await expect(button(page, 'Done')).toBeVisible();
  await button(page, /PDF report/).click();
  await expect(shown(page, 'This needs a connection')).toBeVisible();

  await test.step('the customer has measured meanwhile, so the verdict waits in the form', async () => {
    await team.inspector.save(...plotsOf(blockId, [11, 12]));
    await context.setOffline(false);
    await expect(shown(page, 'Changed by someone else — reloaded')).toBeVisible();
    await expect(density).toContainText(/1080.*Within target.*No clear difference/);
    await expect(radio(page, 'Accepted with remarks')).toBeChecked();
    await expect(textbox(page, 'Comment')).toHaveValue('Bark damage near the landing.');
    await button(page, 'Checked').click();
    await button(page, 'Submit assessment').click();
    await expect
      .poll(async () => (await team.inspector.records()).all('assessment'))
      .toMatchObject([{ verdict: 'accepted_remarks', plotCount: 5, avgStemsPerHa: 1080 }]);
  });

  await test.step('a later plot is marked and changes nothing', async () => {
    await team.inspector.save(...plotsOf(blockId, [2]));
    await expect(button(page, /Plot 6/)).toContainText('After assessment');
    await expect(density).toContainText(/1080.*Within target/);
  });
});

test('check 9: Final assessment of a done block with 2 plots says that 3 plots are required', async ({
  team,
  device,
}) => {
  const { blockIds } = await setUpJob(team, 'done', { blocks: [{}, { name: 'Clear-fell' }] });
  const [thinned, felled] = blockIds;
  await team.field.save(
    changes.startBlock(felled),
    aLog({ blockId: felled }),
    changes.finishBlock(felled),
    ...plotsOf(thinned, [12, 11]),
    ...plotsOf(felled, [0, 0, 0]),
  );
  const page = await device(team.planner, { path: '/quality' });
  await expect(button(page, /Clear-fell/)).toContainText('No stems to assess');
  await radio(page, 'Awaiting 1').click();
  await expect(button(page, /Clear-fell/)).toBeHidden();
  await button(page, /Needs 1 more plot/).click();
  await button(page, 'Final assessment').click();
  await expect(shown(page, '3 plots are required')).toBeVisible();
  await expect(button(page, 'Submit assessment')).toBeHidden();
});

test('a customer filters the blocks, compares the sides, and saves a report and a workbook', async ({
  device,
}) => {
  const page = await device('Customer inspector', { path: '/quality' });
  async function download(name) {
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
    await expect(shown(page, `Saved as ${file.suggestedFilename()}`)).toBeVisible();
    return readFile(await file.path());
  }

  await button(page, /Overview/).click();
  await expect(shown(page, 'Mean damage')).toBeVisible();
  await expect(radio(page, 'Resource')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, 'Filters').click();
  await radio(page, 'Accepted').click();
  await button(page, /^Show \d+ block/).click();
  await expect(button(page, /Ready to assess|In progress/)).toHaveCount(0);
  await button(page, /Customer · [1-9]/)
    .first()
    .click();
  for (const side of ['Contractor', 'Customer'])
    await expect(page.getByRole('group', { name: side })).toContainText('stems/ha');
  await expectAccessible(page);
  expect((await readPdf(await download(/PDF report/))).text).toContain('Assessed by');
  await button(page, 'Back').click();

  await button(page, 'Exports').click();
  await radio(page, 'Last month').click();
  expect(await readWorkbook(await download(/Work logs/))).toHaveProperty(['By contractor']);
});
