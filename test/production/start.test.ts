import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { readSettings } from '../../server/src/settings';
import { refusedWith } from '../contract/backends';
import { aResource, setUpCompanies, setUpJob } from '../support/builders';
import { call, get, holdCompany, outcome, until, upload } from './support/calls';
import { createDeployment, launch } from './support/deployment';
import { tracesOfTestLogins } from './support/traces';

const BUNDLE = `/_expo/static/js/web/index-${'0'.repeat(32)}.js`;

describe('The production server', { timeout: 300_000 }, () => {
  let deployment, server, team;
  before(async () => {
    deployment = await createDeployment();
    const web = deployment.settings.WEB_DIR;
    await mkdir(dirname(join(web, BUNDLE)), { recursive: true });
    await writeFile(join(web, 'index.html'), '<title>Standmark</title>');
    await writeFile(join(web, BUNDLE), 'run();'.repeat(1000));
    server = await deployment.start();
    team = await setUpCompanies(server.signIn);
  });
  after(() => deployment.remove());

  it('refuses to start without settings, and names each that is missing', async () => {
    const { code, errors } = await launch({}).ended;
    assert.equal(code, 1);
    for (const name of [
      'DATABASE_URL',
      'PHOTO_DIR',
      'TLS_CERT_FILE',
      'TLS_PROXY',
      'GOOGLE_WEB_CLIENT_ID',
    ])
      assert.ok(errors.includes(name), errors);
  });

  it('names the one setting that is wrong', () => {
    for (const [name, value] of [
      ['TLS_KEY_FILE', ''],
      ['TLS_CERT_FILE', ''],
      ['TLS_CERT_FILE', join(deployment.folder, 'absent.pem')],
      ['TLS_PROXY', 'true'],
      ['PORT', 'https'],
      ['DATABASE_URL', 'standmark'],
      ['GOOGLE_KEYS_URL', 'http://127.0.0.1/keys'],
    ]) {
      assert.throws(() => readSettings({ ...deployment.settings, [name]: value }), {
        message: new RegExp(`^${name} .*$`),
      });
    }
  });

  it('answers over TLS alone, with HSTS and a content policy', async () => {
    const { data, headers } = await server.http.call({ url: '/health' });
    assert.deepEqual(data, { status: 'ok' });
    const page = await server.http.call({ url: '/more', headers: { accept: 'text/html' } });
    assert.match(headers['content-security-policy'], /^default-src 'none';/);
    assert.match(
      page.headers['content-security-policy'],
      /^default-src 'self';script-src 'self' https:\/\/maps.googleapis.com https:\/\/maps.gstatic.com;/,
    );
    for (const either of [headers, page.headers]) {
      assert.equal(either['strict-transport-security'], 'max-age=31536000; includeSubDomains');
      assert.equal(either['x-content-type-options'], 'nosniff');
      assert.match(either['content-security-policy'], /frame-ancestors 'none'/);
    }
    assert.equal(headers['cache-control'], 'no-store');
    await assert.rejects(fetch(`${server.url.replace('https', 'http')}/health`));
  });

  it('serves the page at every screen’s address, and lets only hashed files be cached', async () => {
    const page = await server.http.call({
      url: '/more/resources',
      headers: { accept: 'text/html' },
    });
    assert.deepEqual(
      [page.data, page.headers['cache-control']],
      ['<title>Standmark</title>', 'no-cache'],
    );
    const { headers } = await server.http.call({ url: BUNDLE, decompress: false });
    assert.match(headers['cache-control'], /immutable/);
    assert.equal(headers['content-encoding'], 'gzip');
  });

  it('has all that its report threads and import readers load', async () => {
    const { token } = team.planner;
    const { blockId } = await setUpJob(team, 'received');
    const report = await server.http.call({ url: `/reports/blocks/${blockId}`, token });
    assert.match(report.data, /^%PDF/);
    const blocks = await server.http.call({ url: '/reports/geojson', responseType: 'text', token });
    const { raw: data, ...request } = upload('/imports/boundaries', 'blocks.geojson', blocks.data);
    assert.equal(
      (await server.http.call({ ...request, data, token })).data.layers[0].blocks.length,
      1,
    );
  });

  it('holds no trace of the test logins', async () => {
    await refusedWith(
      server.http.call({ method: 'POST', url: '/dev/id-token', data: { subject: 'a' } }),
      404,
      'not_found',
    );
    assert.deepEqual(['server/src', 'domain/src'].flatMap(tracesOfTestLogins), []);
  });

  it('behind a declared proxy, answers only what reached the proxy over TLS', async () => {
    const proxied = await deployment.start({
      TLS_CERT_FILE: '',
      TLS_KEY_FILE: '',
      TLS_PROXY: '127.0.0.1',
      HOST: '',
    });
    const me = async (headers) =>
      outcome(await call(proxied, team.admin, { ...get('/auth/me'), headers }));
    assert.equal(await me({ 'x-forwarded-proto': 'https' }), '200');
    assert.equal(await me({ 'x-forwarded-proto': 'http' }), '426 tls_required');
    assert.equal(await me(), '426 tls_required');
    assert.equal(outcome(await call(proxied, undefined, get('/health'))), '200');
  });

  it('logs JSON lines that hold no token or code', async () => {
    const { code } = await team.admin.api.createInvite({ role: 'field' });
    const { linkCode } = await team.buyer.api.replaceLinkCode(team.buyer.companyId);
    await team.admin.api.linkCustomer(linkCode);
    await refusedWith(team.field.api.redeemInvite(code), 422, 'already_member');
    await refusedWith(
      server.http.call({ url: `/invites/${code}?token=${team.admin.token}` }),
      404,
      'not_found',
    );
    await team.admin.api.lastSyncs();
    await until(() => server.log.at(-1).includes('/users/last-sync'));

    const { route, status, userId } = server.log.map((line) => JSON.parse(line)).at(-1);
    assert.deepEqual([route, status, userId], ['/users/last-sync', 200, team.admin.id]);
    for (const secret of [code, linkCode, team.admin.token, 'eyJ'])
      assert.ok(!server.log.join().includes(secret), secret);
  });

  it('on SIGTERM finishes the write in hand and then ends', async () => {
    const lock = await holdCompany(deployment.settings.DATABASE_URL, team.admin.companyId);
    const saving = team.admin.save(aResource({ name: 'Last in' }));
    await lock.untilWaiting(1);
    server.child.kill('SIGTERM');
    await until(() => server.log.some((line) => line.includes('Stopping')));
    await lock.release();
    assert.equal((await saving)[0].name, 'Last in');
    assert.deepEqual(await server.ended, { code: 0, errors: '' });
  });
});
