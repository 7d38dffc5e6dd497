// The steps that have no address of their own. None of them changes anything on the server.
import { expect } from '@playwright/test';
import { fillIn } from '../browser/support/fieldWork';
import { button, chooseFile, shown } from '../browser/support/fixtures';
import { hpr, stem } from '../imports/support/machineFiles';
import { box, britishPrj, shapefile, zipOf } from '../imports/support/mapFiles';

export async function importBoundaries({ page, look }) {
  const stands = [200, 150, 120].map((size, index) => ({
    name: `Stand ${index + 1}`,
    rings: [box(446_000 + 250 * index, 208_000, size)],
  }));
  await button(page, 'Import from file').click();
  await button(page, 'Choose file').waitFor();
  await look('import-file');
  await chooseFile(page, await zipOf('stands.zip', shapefile('stands', stands, britishPrj('x'))));
  await page.getByRole('radio', { name: 'British National Grid' }).click();
  await look('import-grid');
  await button(page, 'Place the blocks').click();
  await button(page, 'Next').waitFor();
  await look('import-layer');
  await button(page, 'Next').click();
  await look('import-blocks');
}

export async function importMachineFile({ page, look }) {
  await chooseFile(page, hpr('H-1', stem(1), stem(2, { species: 2 }), stem(3)));
  await shown(page, /of the stems lie outside/).waitFor();
  await look('site');
  await button(page, 'Next').click();
  await look('days');
}

/** A phone shows the list anyway, and has no such switch. */
export async function showList({ page, look }) {
  const list = page.getByRole('radio', { name: 'List', exact: true });
  if (!(await list.isVisible())) return;
  await list.click();
  await look('list');
}

export async function proposePlan({ page, look, subjects }) {
  if (!subjects.resource) return;
  await button(page, 'Next').click();
  await look('work');
  await button(page, /^Plan \d+ blocks/).click();
  await button(page, 'Apply plan').waitFor();
  await look('preview');
}

export async function countStems({ page, look }) {
  await fillIn(page, { Stems: '12', Damaged: '1', 'Mean height': '14.5', 'Strip road': '4.2' });
  await look('counted');
}

export async function leaveUnsent({ page, look, subjects }) {
  if (!subjects.runningBlock) return;
  await page.context().route(/\/changes/, (route) => route.abort());
  await page.goto(`/map/block/${subjects.runningBlock}/note`);
  await fillIn(page, { Note: 'The gate is locked after six.' });
  await button(page, 'Save note').click();
  await expect(shown(page, 'Pending')).toBeVisible();
  await page.goto('/more/sync');
  await shown(page, 'Waiting to be sent').waitFor();
  await look('waiting');
}
