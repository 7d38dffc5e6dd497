import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { setUpJob } from '../support/builders';
import { startProxy } from '../support/proxy';
import { launchOptions } from './support/chromium';
import { addPhotos, fillIn, onServer, withGps } from './support/fieldWork';
import { button, expect, openTab, shown, signInAs, test as base } from './support/fixtures';

const test = base.extend({
  /** The app at an address of its own. A test can cut it off, or have it answer differently. */
  site: async ({ baseURL }, provide) => {
    const site = { isCutOff: false, answer: () => undefined };
    const { url, stop } = await startProxy(baseURL, (request) =>
      site.isCutOff ? void request.socket.destroy() : site.answer(request),
    );
    await provide(Object.assign(site, { url }));
    stop();
  },

  /** Closes Chromium if it is running, and starts it again on the same profile. */
  reopenBrowser: async ({ site }, provide) => {
    let browser;
    await provide(async (path, offline) => {
      await browser?.close();
      const options = { ...launchOptions, ...withGps, offline };
      browser = await chromium.launchPersistentContext(base.info().outputPath('profile'), options);
      const page = await browser.newPage();
      // Only the service worker may supply the app.
      await (await browser.newCDPSession(page)).send('Network.clearBrowserCache');
      await page.goto(site.url + path);
      return page;
    });
    await browser.close();
  },
});

const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('check 10: a log and a plot with a photo outlast flight mode and a closed browser', async ({
  team,
  site,
  device,
  reopenBrowser,
}) => {
  const { blockId } = await setUpJob(team, 'in_progress');
  const path = `/map/block/${blockId}`;
  let page = await reopenBrowser(path, false);
  await signInAs(page, team.field);
  await installed(page);
  const devTools = await page.context().newCDPSession(page);
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  site.isCutOff = true;
  await page.context().setOffline(true);
  await button(page, 'Log work').click();
  await fillIn(page, { Hours: '8', Quantity: '96' });
  await button(page, 'Save log').click();
  await button(page, 'Measure plot').click();
  await fillIn(page, { Stems: '12', 'Mean height': '14' });
  const picture = sharp({ create: { width: 320, height: 240, channels: 3, background: 'green' } });
  await addPhotos(page, 'Photo', [await picture.jpeg().toBuffer()]);
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
  await button(page, 'Save plot').click();
  await expect(button(page, /Plot 1.*Pending/)).toBeVisible();

  page = await reopenBrowser(path, true);
  await expect(button(page, /8 h · 96 m³.*Pending/)).toBeVisible();
  await expect(button(page, /Plot 1.*Pending/)).toBeVisible();
  expect(await page.evaluate(() => [...document.fonts].map(({ status }) => status))).not.toContain(
    'error',
  );
  await openTab(page, 'More');
  await expect(shown(page, 'This device has no connection')).toBeVisible();
  await button(page, /2 pending.*Last sync/).click();
  await expect(page.getByTestId('waiting-change')).toHaveText([
    /Work log.*Ridge 1.*96 m³.*attempt/,
    /Quality plot.*Stems: 12.*attempt.*1 photo/,
  ]);

  site.isCutOff = false;
  await page.context().setOffline(false);
  await expect(shown(page, 'All changes sent')).toBeVisible();
  const customer = await device(team.inspector, { path });
  await expect(button(customer, /96 m³/)).toBeVisible();
  await button(customer, /Plot 1/).click();
  await expect(customer.getByRole('img', { name: 'Photo 1 of 1' }).last()).toHaveJSProperty(
    'naturalWidth',
    320,
  );
});

test('an update waits for other tabs to close, and keeps the queue', async ({
  team,
  site,
  device,
  baseURL,
}) => {
  const { blockId } = await setUpJob(team, 'planned');
  const page = await device(team.field, { path: `${site.url}/map/block/${blockId}` });
  await installed(page);
  const other = await page.context().newPage();
  await other.addInitScript(
    () => (navigator.storage.persist = () => (window.askedToPersist = true)),
  );
  await other.goto(site.url);
  await other.waitForFunction(() => window.askedToPersist);

  // The next release has another page and another chunk of screens. The API is down meanwhile.
  const edited = async (path, edit) => edit(await (await fetch(baseURL + path)).text());
  const worker = await edited('/service-worker.js', (text) =>
    text.replace(/(?<="index.html",revision:")/, 'next').replace(/later-\w+\.js/, '$&?next'),
  );
  const html = await edited('/index.html', (text) =>
    text.replace('<body', '<body data-release="next"'),
  );
  const answers = {
    '/service-worker.js': [200, 'text/javascript', worker],
    '/index.html': [200, 'text/html', html],
    '/changes': [502, 'text/html', 'Bad gateway'],
  };
  site.answer = ({ url }) => answers[url];
  await button(page, 'Start work').click();
  await expect(button(page, 'Mark done')).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(
        async () => (await (await navigator.serviceWorker.ready).update()).waiting?.state,
      ),
    )
    .toBe('installed');

  const [oldChunk] = /_expo[^"]*later-\w+\.js/.exec(worker);
  const hasOldChunk = (tab) =>
    tab.evaluate(async (url) => Boolean(await caches.match(url)), `/${oldChunk}`);
  await page.goto(`${site.url}/more/sync`);
  await expect(shown(page, 'The server cannot be reached')).toBeVisible();
  await expect(page.locator('body')).not.toHaveAttribute('data-release');
  expect(await hasOldChunk(other)).toBe(true);

  await other.close();
  // Chromium chooses the moment of the change, so it can take another visit.
  await expect(async () => {
    await page.goto('about:blank');
    await page.goto(`${site.url}/more/sync`);
    expect(await page.locator('body').getAttribute('data-release')).toBe('next');
  }).toPass();
  await expect(page.getByTestId('waiting-change')).toContainText('Start work');
  expect(await hasOldChunk(page)).toBe(false);
  delete answers['/changes'];
  await button(page, 'Sync now').click();
  await onServer(team.planner, 'block').toMatchObject([{ state: 'in_progress' }]);
});

test('without a service worker, screens are fetched ahead and open offline', async ({
  team,
  site,
  device,
}) => {
  site.answer = ({ url }) => url === '/offline.js' && [200, 'text/javascript', ''];
  const page = await device(undefined, { path: site.url });
  const screens = page.waitForEvent('requestfinished', (request) =>
    request.url().includes('/later-'),
  );
  await signInAs(page, team.planner);
  await screens;
  await page.context().setOffline(true);
  await button(page, 'Offline').click();
  await expect(shown(page, 'Nothing is waiting')).toBeVisible();
  await openTab(page, 'More');
  await button(page, /Resources/).click();
  await expect(button(page, /Harvester 1/)).toBeVisible();
});

test('screens that cannot be fetched say so, and come after the next sync', async ({
  team,
  site,
  device,
}) => {
  const withoutWorker = ({ url }) => url === '/offline.js' && [200, 'text/javascript', ''];
  site.answer = (request) =>
    withoutWorker(request) || (request.url.includes('/later-') && [502, 'text/javascript', '']);
  const page = await device(team.field, { path: site.url });
  await expect(shown(page, 'This needs a connection')).toBeVisible();
  site.answer = withoutWorker;
  await setUpJob(team, 'planned');
  await expect(button(page, /^Ridge 1/)).toBeVisible();
});
