import { button } from './fixtures';

export async function createCompany(page, kind, name) {
  await button(page, /Create company/).click();
  await page.getByRole('radio', { name: kind }).click();
  await page.getByLabel('Company name').fill(name);
  await page.getByLabel('Business ID').fill('1234567-8');
  await page.getByLabel('Country').fill('Finland');
  await page.getByRole('checkbox', { name: 'Harvesting' }).click();
  await button(page, 'Create company').click();
}

/** From Company & users. Returns the code. */
export async function inviteFieldWorker(page) {
  await button(page, 'Invite').click();
  await button(page, 'Create invite').click();
  const code = await page.getByTestId('code').innerText();
  await button(page, 'Done').click();
  return code;
}

export async function enterInviteCode(page, code) {
  await button(page, /Enter invite code/).click();
  await page.getByLabel('Invite code').fill(code);
  await button(page, 'Join company').click();
}
