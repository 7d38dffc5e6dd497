import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { after, before, it } from 'node:test';
import sharp from 'sharp';
import { changes, formatTags, limits } from '@standmark/domain';
import { refusedWith } from '../contract/backends';
import * as build from '../support/builders';
import { startTestServer } from '../support/testServer';
import { call, change, get, outcome, photoUpload, picture, post } from './support/calls';

const time = { aheadMs: 0 };
let server, team, blockId;
before(async () => {
  server = await startTestServer({ clock: () => new Date(Date.now() + time.aheadMs) });
  team = await build.setUpCompanies(server.signIn);
  ({ blockId } = await build.setUpJob(team, 'in_progress'));
});
after(() => server.stop());

const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const ask = async (request, who = team.field) => outcome(await call(server, who, request));
const circle = (points) =>
  times(points, (index) => ({
    lat: 62 + 0.01 * Math.sin((2 * Math.PI * index) / points),
    lng: 25 + 0.02 * Math.cos((2 * Math.PI * index) / points),
  }));
const nested = (depth) => (depth === 0 ? 1 : [nested(depth - 1)]);

it('takes each size up to its limit, and refuses one more', async () => {
  const { orderId } = await build.setUpJob(team, 'draft');
  const note = (fields) => change(build.aNote({ blockId, ...fields }));
  const padded = (bytes) =>
    note({ spare: 'x'.repeat(bytes - JSON.stringify(note({ spare: '' }).body).length) });
  for (const [limit, refused, requestOf] of [
    [200, '422 invalid', (size) => change(build.aBlock({ orderId, name: 'ä'.repeat(size) }))],
    [4000, '422 invalid', (size) => note({ text: 'ä'.repeat(size) })],
    [10_000, '422 invalid', (size) => change(build.aBlock({ orderId, boundary: circle(size) }))],
    [20, '422 invalid', (size) => note({ photoIds: times(size, () => randomUUID()) })],
    [
      500,
      '422 invalid',
      (size) => post('/changes/batch', { changes: times(size, () => note().body) }),
    ],
    [4 * 1024 * 1024, '413 too_large', padded],
    [16, '422 too_deep', (size) => note({ spare: nested(size - 2) })],
    [200_000, '413 too_large', (size) => note({ spare: times(size, () => 0) })],
  ]) {
    const answers = [
      await ask(requestOf(limit), team.buyer),
      await ask(requestOf(limit + 1), team.buyer),
    ];
    assert.deepEqual([limit, ...answers], [limit, '200', refused]);
  }
});

it('sends an order of 1,000 blocks, and refuses one more block', async () => {
  const { orderId } = await build.setUpJob(team, 'draft', { blocks: times(1000, () => ({})) });
  await refusedWith(team.buyer.save(build.aBlock({ orderId })), 422, 'too_many_blocks');
  assert.equal((await team.buyer.save(changes.sendOrder(orderId)))[0].status, 'received');
});

async function uploadAsPhoto(contents) {
  const id = randomUUID();
  await team.field.save(build.aLog({ blockId, photoIds: [id] }));
  return { id, answer: await ask(photoUpload(id, await contents)) };
}

it('refuses what is too large or no photo, and stores nothing of it', async () => {
  const jpeg = await picture(800, 600).jpeg().toBuffer();
  const claimingSides = (pixels) => {
    const copy = Buffer.from(jpeg);
    const frameHeader = copy.indexOf(Buffer.from([0xff, 0xc0]));
    for (const offset of [5, 7]) copy.writeUInt16BE(pixels, frameHeader + offset);
    return copy;
  };
  for (const [contents, expected] of [
    [Buffer.concat([jpeg], 15 * 1024 * 1024 + 1), '413 too_large'],
    [claimingSides(8400), '413 too_many_pixels'],
    [claimingSides(60_000), '413 too_many_pixels'],
    [jpeg.subarray(0, jpeg.length / 2), '422 not_an_image'],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', '422 not_an_image'],
    [picture().tiff().toBuffer(), '422 not_an_image'],
    ['', '422 not_an_image'],
  ]) {
    assert.equal((await uploadAsPhoto(contents)).answer, expected);
  }
  assert.deepEqual(await readdir(server.photoDir), []);
});

it('stores a JPEG of 15 MB, a PNG and a WebP as JPEGs, with nothing that was added to them', async () => {
  const jpeg = await picture().jpeg().toBuffer();
  const laden = Buffer.concat([jpeg, Buffer.from('<script>')], 15 * 1024 * 1024);
  for (const contents of [laden, picture().png().toBuffer(), picture().webp().toBuffer()]) {
    const stored = await team.buyer.api.downloadPhoto((await uploadAsPhoto(contents)).id, 'full');
    const { format, width } = await sharp(stored).metadata();
    assert.deepEqual(
      [format, width, Buffer.from(stored).includes('<script>')],
      ['jpeg', 64, false],
    );
  }
});

it('reads the cursor and tags of a customer with 100 contractors', async () => {
  const newest = { version: 10 ** 14, tag: 'f'.repeat(16) };
  const spaces = times(limits.contractorsPerCustomer + 1, () => [randomUUID(), newest]);
  const tags = Object.fromEntries(spaces);
  const since = ['scope', formatTags(tags), spaces.map(() => newest.version).join('_')].join('~');
  const headers = { 'commit-tags': formatTags(tags), cookie: 'x'.repeat(4000) };
  assert.equal(await ask({ ...get(`/sync?since=${since}`), headers }, team.buyer), '412 restored');
});

it('locks a guesser out of both kinds of code for 15 minutes, but not the crew beside them', async () => {
  const { admin, buyer } = team;
  const { linkCode } = await buyer.api.replaceLinkCode(buyer.companyId);
  await Promise.all(times(15, () => admin.api.linkCustomer(linkCode)));
  for (let guess = 0; guess < 5; guess++) {
    await refusedWith(admin.api.linkCustomer('WRONG234'), 404, 'link_code_not_valid');
    await refusedWith(admin.api.redeemInvite('WRONG234'), 404, 'invite_not_valid');
  }
  await refusedWith((await server.signIn(admin)).api.linkCustomer(linkCode), 429, 'too_many_codes');

  async function joinAfterTypo() {
    const { api } = await build.newPerson(server.signIn);
    await refusedWith(api.redeemInvite('WRONG234'), 404, 'invite_not_valid');
    return (await api.redeemInvite((await admin.api.createInvite({ role: 'field' })).code)).role;
  }
  assert.deepEqual(
    await Promise.all(times(20, joinAfterTypo)),
    times(20, () => 'field'),
  );
  time.aheadMs = 15 * 60_000;
  assert.equal((await admin.api.linkCustomer(linkCode)).customerId, buyer.companyId);
});

it('counts calls by person, and those with no valid token by the address that the proxy gives', async (t) => {
  const usual = { ...limits };
  t.after(() => Object.assign(limits, usual));
  Object.assign(limits, {
    callsPerPersonMinute: 3,
    openCallsPerAddressMinute: 2,
    wrongCodesPerAddress: 1,
  });
  const strict = await startTestServer({
    databaseUrl: server.databaseUrl,
    tls: { proxies: ['127.0.0.1'] },
  });
  t.after(() => strict.stop());

  const guess = post('/invites/redeem', { code: 'WRONG234' });
  for (const [address, who, request, expected] of [
    ['192.0.2.1', undefined, get('/health'), '200'],
    ['192.0.2.1', undefined, post('/auth/google', { idToken: '' }), '401 sign_in_failed'],
    ['192.0.2.9, 192.0.2.1', undefined, get('/health'), '429 too_many_requests'],
    ['192.0.2.2', undefined, get('/health'), '200'],
    ['192.0.2.1', undefined, get('/sync'), '401 signed_out'],
    ['192.0.2.1', { token: 'one' }, get('/auth/me'), '401 signed_out'],
    ['192.0.2.1', { token: 'another' }, get('/sync'), '429 too_many_requests'],
    ['192.0.2.2', { token: 'another' }, get('/sync'), '401 signed_out'],
    ...times(3, () => ['192.0.2.1', team.field, get('/auth/me'), '200']),
    ['192.0.2.2', team.field, get('/sync'), '429 too_many_requests'],
    ['2001:db8::1', team.planner, guess, '404 invite_not_valid'],
    ['2001:db8::2', team.buyer, guess, '429 too_many_codes'],
    ['192.0.2.1', team.buyer, guess, '404 invite_not_valid'],
  ]) {
    const headers = { 'x-forwarded-proto': 'https', 'x-forwarded-for': address };
    assert.equal(outcome(await call(strict, who, { ...request, headers })), expected);
  }
});
