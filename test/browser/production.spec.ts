import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';
import { chromium, test } from '@playwright/test';
import { createDeployment, environmentWith } from '../production/support/deployment';
import { clientIds } from '../production/support/google';
import { startOpenIdProvider } from '../production/support/openIdProvider';
import { tracesOfTestLogins } from '../production/support/traces';
import { launchOptions } from './support/chromium';
import { button, expect, expectAccessible, openTab, shown } from './support/fixtures';

const BUILD = resolve('.cache/production');

// One worker, so one build.
test.describe.configure({ mode: 'serial' });

let deployment, provider, browser;
test.beforeAll(async () => {
  test.setTimeout(600_000);
  const options = { env: environmentWith({ GOOGLE_WEB_CLIENT_ID: clientIds.web }), stdio: 'pipe' };
  execFileSync('npx', ['expo', 'export', '-p', 'web', '--output-dir', BUILD], options);
  execFileSync('npx', ['tsx', 'scripts/addServiceWorker.ts', BUILD], options);
  deployment = await createDeployment();
  provider = await startOpenIdProvider(deployment.certificate);
  browser = await chromium.launch({ ...launchOptions, args: provider.browserFlags });
});
test.afterAll(async () => {
  await browser.close();
  provider.stop();
  await deployment.remove();
});

test('the production build has none of the dev build’s test logins', () => {
  expect(tracesOfTestLogins('dev/dist')).toEqual(
    expect.arrayContaining(['/dev/id-token', 'Test login']),
  );
  expect(tracesOfTestLogins(BUILD)).toEqual([]);
});

test('check 1: a new Google user signs in over TLS and creates a company', async () => {
  const { url } = await deployment.start({ WEB_DIR: BUILD, GOOGLE_KEYS_URL: provider.keysUrl });
  await provider.registerApp(url);
  const page = await (await browser.newContext()).newPage();
  const complaints = [];
  page.on('pageerror', (error) => complaints.push(error.message));
  await page.exposeFunction('complain', (text) => complaints.push(text));
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) =>
      window.complain(`Blocked ${event.blockedURI}`),
    ),
  );
  async function answerGoogle(choice) {
    const [popup] = await Promise.all([
      page.waitForEvent('popup'),
      button(page, 'Sign in with Google').click(),
    ]);
    await Promise.all([
      popup.waitForEvent('close'),
      popup.getByText(choice).click({ noWaitAfter: true }),
    ]);
  }

  await page.goto(url);
  await answerGoogle('Cancel');
  await expect(button(page, 'Sign in with Google')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
  await answerGoogle('Continue');
  await expect(page.getByText('Welcome, First User')).toBeVisible();

  await button(page, /Create company/).click();
  await page.getByLabel('Company name').fill('Spruce Oy');
  await page.getByLabel('Business ID').fill('1234567-8');
  await page.getByLabel('Country').fill('Finland');
  await page.getByRole('checkbox', { name: 'Harvesting' }).click();
  await button(page, 'Create company').click();
  await expect(shown(page, 'No orders yet')).toBeVisible();
  await openTab(page, 'More');
  await page.reload();
  await expect(shown(page, 'First User').first()).toBeVisible();
  expect(complaints).toEqual([]);
});

test('at an http address the app says so, and calls nothing', async () => {
  const behindProxy = { TLS_CERT_FILE: '', TLS_KEY_FILE: '', TLS_PROXY: '127.0.0.1' };
  const { url } = await deployment.start({ ...behindProxy, WEB_DIR: BUILD });
  // As from a proxy that wrongly claims to have done TLS.
  const context = await browser.newContext({
    extraHTTPHeaders: { 'x-forwarded-proto': 'https' },
    serviceWorkers: 'block',
  });
  const page = await context.newPage();
  const calls = [];
  page.on(
    'request',
    (request) => /xhr|fetch/.test(request.resourceType()) && calls.push(request.url()),
  );

  await page.goto(url);
  await expect(page.getByRole('alert')).toContainText(`${url} is not one`);
  await expect(page.getByRole('button')).toHaveCount(0);
  await expectAccessible(page);
  expect(calls).toEqual([]);
});
