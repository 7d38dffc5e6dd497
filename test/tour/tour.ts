// Walks one person through the app, and hands each screen to an examiner: a camera or a test.
import { readFileSync } from 'node:fs';
import { actorOf, centreOf } from '@standmark/domain';
import ts from 'typescript';
import { button, expect, signInAs } from '../browser/support/fixtures';
import { stops } from './stops';
import { subjectsOf } from './subjects';

const demoButtons = {
  'demo-admin': 'Contractor admin',
  'demo-planner': 'Planner',
  'demo-operator': 'Field worker',
  'demo-inspector': 'Customer inspector',
  'demo-buyer': 'Customer admin',
};

/** The routes import React Native, so their names are read from the types that they must satisfy. */
export function routesWithoutStop() {
  const file = 'src/types/navigation.ts';
  const { statements } = ts.createSourceFile(
    file,
    readFileSync(file, 'utf8'),
    ts.ScriptTarget.Latest,
  );
  const declared = (name) => statements.find((statement) => statement.name?.text === name);
  return [
    ...declared('TabName').type.types.map(({ literal }) => literal.text),
    ...declared('ScreenParams').members.map(({ name }) => name.text),
  ].filter((route) => !stops[route]);
}

/** Waits until the page has not changed for a few frames. */
export const settle = (page) =>
  page.evaluate(async () => {
    for (let last, stillFrames = 0; stillFrames < 4; last = document.body.innerHTML) {
      await new Promise(requestAnimationFrame);
      stillFrames = document.body.innerHTML === last ? stillFrames + 1 : 0;
    }
  });

/** A sheet is passed over when this person, or this data, has no button for it. */
async function examineSheet(page, opener, examine) {
  const openers = button(page, opener);
  if ((await openers.count()) === 0) return;
  await openers.last().click();
  await page.getByRole('dialog').waitFor();
  await settle(page);
  await examine();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function look(page, { sizes, examine }, name, sheets = {}) {
  for (const size of sizes) {
    await page.setViewportSize(size);
    await settle(page);
    await examine(page, name);
    for (const [sheet, opener] of Object.entries(sheets))
      await examineSheet(page, opener, () => examine(page, `${name}-${sheet}`));
  }
}

/** The screens before the tabs. */
export async function tourEntrance({ device }, examiner) {
  const page = await device();
  async function lookAt(name, heading) {
    await page.getByRole('heading', { name: heading }).waitFor();
    await look(page, examiner, name);
  }
  await lookAt('SignIn', 'Sign in');
  await signInAs(page, { name: 'Newcomer' });
  await lookAt('Welcome', 'Welcome');
  for (const [name, title] of [
    ['CreateCompany', /Create company/],
    ['InviteCode', /Enter invite code/],
  ]) {
    await button(page, title).click();
    await lookAt(name, title);
    await button(page, 'Back').click();
  }
  await button(page, 'Sign out').click();
  await page.context().route(/\/sync/, (route) => route.abort());
  await button(page, /Planner/).click();
  await button(page, 'Try again').waitFor();
  await lookAt('FirstSync', 'Getting your work');
}

/** Opens each stop that is for this person, and that `isWanted`, by loading its address. */
export async function tourTabs({ device, signIn }, login, examiner) {
  const member = await signIn(login);
  const records = await member.records();
  const actor = actorOf(records.get('user', member.id), records.get('company', member.companyId));
  const subjects = subjectsOf(records, actor);
  const site = records.get('block', subjects.runningBlock);
  const { lat, lng } = site ? centreOf(site) : { lat: 62.24, lng: 25.74 };
  const page = await device(demoButtons[login.subject] ?? login, {
    permissions: ['geolocation'],
  });

  for (const [name, { path, isFor, sheets, steps }] of Object.entries(stops)) {
    const address = path.replace(/:(\w+)/g, (_, subject) => subjects[subject] ?? ':');
    if (address.includes(':') || isFor?.(actor) === false || !examiner.isWanted(name)) continue;
    await page.setViewportSize(examiner.sizes[0]);
    // Set anew each time, since the app distrusts an old fix.
    await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 4 });
    await page.goto(address);
    const heading = page.getByRole('heading', { level: 1 }).last();
    await expect(async () =>
      expect(await page.title(), name).toBe(`${await heading.textContent()} · Standmark`),
    ).toPass({ timeout: 30_000 });
    await expect(page, name).toHaveURL(address);
    if (name !== 'Gone') await expect(heading, name).not.toHaveText('Not available');
    await look(page, examiner, name, sheets);
    await steps?.({ page, subjects, look: (step) => look(page, examiner, `${name}-${step}`) });
  }
}
