import assert from 'node:assert/strict';
import { createServer as createHttpServer } from 'node:http';
import { after, before, beforeEach, describe, it } from 'node:test';
import { UnsecuredJWT, decodeJwt } from 'jose';
import { DAY_MS } from '@standmark/domain';
import { createServer } from '@standmark/server';
import { query } from '../../dev/server/database';
import { googleIdentity } from '../../server/src/services/identity';
import { createScratchStore } from '../support/scratchStore';
import { call, change, get, outcome, post, update } from './support/calls';
import { clientIds, createSigner, listenOnLoopback } from './support/google';

describe('Sign-in', () => {
  const google = createSigner();
  const keys = { fetches: 0, answer: google.publishKeys };
  const keyServer = createHttpServer((request, response) => {
    keys.fetches++;
    keys.answer(request, response);
  });
  let store, server, url, daysAhead;

  before(async () => {
    store = await createScratchStore();
    const keysUrl = `http://127.0.0.1:${await listenOnLoopback(keyServer)}`;
    server = await createServer({
      ...store,
      identity: googleIdentity({ keysUrl, clientIds: Object.values(clientIds) }),
      clock: () => new Date(Date.now() + daysAhead * DAY_MS),
    });
    url = await server.listen({ host: '127.0.0.1', port: 0 });
  });
  beforeEach(() => {
    daysAhead = 0;
  });
  after(async () => {
    keyServer.close();
    await server.close();
    await store.remove();
  });

  const ask = (who, request) => call({ url }, who, request);
  const present = async (idToken) =>
    ask(undefined, post('/auth/google', { idToken: await idToken }));
  const signIn = async (claims) => (await present(google.idToken(claims))).body;
  const standing = async (session) => outcome(await ask(session, get('/auth/me')));

  it('answers 503 while Google’s keys cannot be had, then fetches them once', async () => {
    const idToken = await google.idToken();
    for (const answer of [
      (request) => request.destroy(),
      (_request, response) => response.writeHead(500).end(),
      (_request, response) => response.end('<html>'),
      (_request, response) => response.end('{}'),
    ]) {
      keys.answer = answer;
      assert.equal(outcome(await present(idToken)), '503 unavailable');
    }
    Object.assign(keys, { fetches: 0, answer: google.publishKeys });
    for (const token of [idToken, google.idToken(), google.idToken()])
      assert.equal(outcome(await present(token)), '200');
    assert.equal(keys.fetches, 1);
  });

  it('knows one person by both spellings of the issuer and on every platform', async () => {
    const sessions = [
      await signIn({ sub: '1001', name: 'First Name' }),
      await signIn({ sub: '1001', iss: 'accounts.google.com', aud: clientIds.ios }),
      await signIn({ sub: '1001', aud: clientIds.android }),
    ];
    for (const { user } of sessions)
      assert.deepEqual(user, { ...sessions[0].user, authSubject: '1001', name: 'First Name' });
    assert.equal(new Set(sessions.map(({ token }) => token)).size, 3);
  });

  const badTokens = {
    'another key’s signature': () => createSigner(google.kid).idToken(),
    'an unknown key': () => createSigner().idToken(),
    'no signature': async () => new UnsecuredJWT(decodeJwt(await google.idToken())).encode(),
    'the public key as a shared secret': () =>
      google.idToken(
        {},
        'HS256',
        Buffer.from(google.publicKey.export({ type: 'spki', format: 'pem' })),
      ),
    'another algorithm': () => google.idToken({}, 'RS512'),
    'another issuer': () => google.idToken({ iss: 'https://accounts.example' }),
    'another app as its audience': () => google.idToken({ aud: 'other-client' }),
    'an end in the past': () => google.idToken({ exp: Date.now() / 1000 - 5 }),
    'no end': () => google.idToken({ exp: undefined }),
    'no nonce': () => google.idToken({ nonce: undefined }),
    'an empty nonce': () => google.idToken({ nonce: '' }),
    'no subject': () => google.idToken({ sub: undefined }),
    'no parts': () => 'text',
  };
  for (const [fault, make] of Object.entries(badTokens)) {
    it(`refuses a token with ${fault}`, async () => {
      assert.equal(outcome(await present(make())), '401 sign_in_failed');
    });
  }

  it('takes a nonce once, also from calls that race', async () => {
    const tries = [1, 2, 3, 4].map(() => present(google.idToken({ nonce: 'once' })));
    assert.deepEqual(
      (await Promise.all(tries)).map(({ status }) => status).sort(),
      [200, 401, 401, 401],
    );
  });

  it('stores nothing that works as a session token', async () => {
    const { token, user } = await signIn();
    const { rows } = await query(
      store.databaseUrl,
      'select * from sessions where account_id = $1',
      [user.id],
    );
    assert.equal(Buffer.from(token, 'base64url').length, 32);
    assert.ok(!JSON.stringify(rows).includes(token));
    assert.equal(await standing({ token: rows[0].token_hash }), '401 signed_out');
  });

  it('keeps each session for 90 days from its own last use, or until its sign-out', async () => {
    const [phone, tablet, pc] = await Promise.all([1, 2, 3].map(() => signIn({ sub: '1002' })));
    await ask(pc, post('/auth/sign-out'));
    assert.equal(await standing(pc), '401 signed_out');
    daysAhead = 89;
    assert.equal(await standing(phone), '200');
    daysAhead = 91;
    assert.deepEqual([await standing(phone), await standing(tablet)], ['200', '401 signed_out']);
  });

  it('ends a deactivated user’s session for good, and tells them why', async () => {
    const [admin, worker] = [await signIn(), await signIn({ sub: '1003' })];
    await ask(
      admin,
      post('/companies', {
        name: 'Spruce',
        businessId: '1',
        country: 'Finland',
        modules: ['harvesting'],
      }),
    );
    await ask(
      worker,
      post('/invites/redeem', (await ask(admin, post('/invites', { role: 'field' }))).body),
    );
    const setStatus = (status) =>
      ask(admin, change(update('user', { id: worker.user.id, status })));

    await setStatus('deactivated');
    assert.equal(await standing(worker), '401 deactivated');
    assert.equal((await signIn({ sub: '1003' })).user.status, 'deactivated');
    await setStatus('active');
    assert.equal(await standing(worker), '401 signed_out');
  });
});
