import { setUpRejectedJob, targets } from '../support/rejectedJob';
import { button, expect, shown, test, textbox } from './support/fixtures';
import { finishDetails, previewAndSend } from './support/ordering';

for (const [role, otherRole] of [
  ['inspector', 'planner'],
  ['planner', 'inspector'],
]) {
  test(`the ${role} orders the rework of a rejected block`, async ({ team, device }) => {
    const { blockId } = await setUpRejectedJob(team);
    const page = await device(team[role]);
    await button(page, /Order 1.*Rework needed/).click();
    await button(page, 'Order rework').click();
    await expect(textbox(page, 'Notes')).toHaveValue('Too dense in the north half');
    await finishDetails(page);
    await previewAndSend(page);
    await expect(page.getByRole('img', { name: /Hazard: Power line/ })).toBeVisible();

    await button(page, /Rework of Ridge 1/).click();
    await expect(page).toHaveURL(new RegExp(blockId));
    await expect(page.getByRole('heading', { name: 'Ridge 1' })).toBeVisible();
    await expect(shown(page, 'Rework needed')).toBeHidden();
    await button(page, /Rework ordered/).click();
    await expect(page.getByRole('heading', { name: 'Order 2' })).toBeVisible();

    const records = await team[otherRole].records();
    expect(records.get('order', records.get('block', blockId).reworkOrderId)).toMatchObject({
      status: 'received',
      reworkOf: blockId,
      targets,
    });
  });
}
