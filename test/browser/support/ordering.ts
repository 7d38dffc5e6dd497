// The order editor's steps, as a person goes through them.
import { inDays } from '../../support/builders';
import { drawBoundary, typeBoundary } from './drawing';
import { button, expect, pickDate, shown, textbox } from './fixtures';

/** From the first step, with party and work type chosen, to the blocks. */
export async function finishDetails(page) {
  await pickDate(page, 'Due date', inDays(20));
  await button(page, 'Next').click();
  await expect(button(page, 'Add block')).toBeVisible();
}

/** Without `points`, the boundary is tapped onto the map. */
export async function addBlock(page, name, points?) {
  await button(page, 'Add block').click();
  await textbox(page, 'Name').fill(name);
  await (points ? typeBoundary(page, points) : drawBoundary(page));
  await button(page, 'Save block').click();
  await expect(button(page, 'Add block')).toBeVisible();
}

/** From the blocks, through the preview, to the order as the server has numbered it. */
export async function previewAndSend(page) {
  await button(page, 'Next').click();
  await button(page, 'Send').click();
  await expect(page.getByRole('heading', { name: /^Order \d+$/ })).toBeVisible();
  await expect(shown(page, 'Pending')).toHaveCount(0);
}
