import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { signInOver } from '../../../dev/demo/member';
import { setUpCompanies } from '../../support/builders';

export { expect };

export const viewports = {
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  pc: { width: 1440, height: 900 },
};

/** Chromium itself logs every failed request, also those that a test causes on purpose. */
const isNetworkLog = (text) => text.startsWith('Failed to load resource');

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });
/** Screens under the open one stay mounted, so text is looked for among what shows. */
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });
export const textbox = (page, name) => page.getByRole('textbox', { name, exact: true });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** `who` is a demo login's title, such as "Planner", or anyone with a `name`, such as `team.field`. */
export async function signInAs(page, who) {
  if (typeof who !== 'string') await page.getByLabel('Or any name').fill(who.name);
  await page.getByRole('button', { name: typeof who === 'string' ? who : 'New user' }).click();
  await expect(
    page
      .getByRole('tablist')
      .or(page.getByText(/^Welcome, /))
      .or(button(page, 'Back'))
      .first(),
  ).toBeVisible();
}

/** Picks a later or earlier day in the date field with this label. */
export async function pickDate(page, label, day) {
  await page.getByRole('button', { name: `${label}:` }).click();
  const days = page.getByTestId(/^day-/);
  for (;;) {
    const month = (await days.first().getAttribute('data-testid')).slice(4, 11);
    if (month === day.slice(0, 7)) break;
    await button(page, month < day ? 'Next month' : 'Previous month').click();
    await expect(page.getByTestId(`day-${month}-01`)).toBeHidden();
  }
  await page.getByTestId(`day-${day}`).click();
}

export async function expectAccessible(page) {
  // The app has no frames, so axe needs no second page to join their results.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(
      ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' ')}`,
    ),
  ).toEqual([]);
}

export const test = base.extend({
  /** Signs someone in at the API, to set a test's data up or to check it. */
  signIn: ({ baseURL }, provide) => provide(signInOver(baseURL)),

  /** New companies for this test alone. Tests only read the demo, since they all share it. */
  team: async ({ signIn }, provide) => provide(await setUpCompanies(signIn)),

  /** Opens the app on a device of its own, signed in. Anything in its console fails the test. */
  device: async ({ browser }, provide) => {
    const contexts = [];
    const complaints = [];
    await provide(async (who, { path = '/', ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (error) => complaints.push(error.error().stack));
      context.on('console', (message) => {
        if (['warning', 'error'].includes(message.type()) && !isNetworkLog(message.text()))
          complaints.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      if (who) await signInAs(page, who);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints).toEqual([]);
  },
});

/** Gives an import screen a file, and waits for the server's reading of it. */
export async function chooseFile(page, file) {
  const answered = page.waitForResponse(/\/imports\//);
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (another )?file/).click();
  await (await chooser).setFiles(file);
  await answered;
}
