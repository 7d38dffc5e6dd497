// The real expo-auth-session, with the system's browser and Google's token address stood in for.
import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { insecureAddress, settings } from '@config/settings';
import { requestGoogleIdToken } from '../googleIdentity';
import { Unreachable } from '../http';

jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession() {},
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (name, text, { encoding }) => crypto.hash(name, text, encoding),
  };
});

const tokenWith = (nonce) =>
  `e30.${Buffer.from(JSON.stringify({ nonce })).toString('base64url')}.signature`;
const fieldsOf = (query) => Object.fromEntries(new URLSearchParams(query));

function googleAnswers({ redirect = { code: 'one-time' }, nonce = undefined } = {}) {
  const seen = {};
  settings.appId = 'fi.example.standmark';
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
    seen.asked = fieldsOf(url.split('?')[1]);
    return {
      type: 'success',
      url: `${returnUrl}?${new URLSearchParams({ state: seen.asked.state, ...redirect })}`,
    };
  });
  globalThis.fetch = jest.fn(async (_url, { body }) => {
    seen.traded = fieldsOf(body);
    return Response.json({
      access_token: 'unused',
      id_token: tokenWith(nonce ?? seen.asked.nonce),
    });
  });
  return seen;
}

it('gets a phone its ID token by a code, with PKCE and a nonce', async () => {
  const seen = googleAnswers();
  const idToken = await requestGoogleIdToken('phone-client');
  const client = { client_id: 'phone-client', redirect_uri: 'fi.example.standmark:/oauthredirect' };
  expect(seen.traded).toMatchObject({ ...client, code: 'one-time' });
  expect(seen.asked).toMatchObject({
    ...client,
    response_type: 'code',
    nonce: expect.stringMatching(/^[\w-]{36}$/),
    code_challenge: createHash('sha256').update(seen.traded.code_verifier).digest('base64url'),
  });
  expect(idToken).toBe(tokenWith(seen.asked.nonce));
});

it.each([{ nonce: 'another' }, { redirect: { code: 'planted', state: 'another' } }])(
  'refuses an answer to another request: %j',
  async (answer) => {
    googleAnswers(answer);
    await expect(requestGoogleIdToken('phone-client')).rejects.toThrow('could not be verified');
  },
);

it('takes backing out quietly, and a lost signal as a lost signal', async () => {
  googleAnswers();
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  expect(await requestGoogleIdToken('phone-client')).toBeUndefined();
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await expect(requestGoogleIdToken('phone-client')).rejects.toThrow(Unreachable);
});

it.each([
  ['https://a.example', undefined, undefined],
  ['http://a.example', undefined, 'http://a.example'],
  ['', undefined, ''],
  ['', 'https://a.example', undefined],
  ['http://a.example', 'https://a.example', 'http://a.example'],
  ['https://a.example', 'http://a.example', 'http://a.example'],
])('with the API at %j and the page at %j, refuses %j', (apiUrl, origin, refused) => {
  expect(insecureAddress(apiUrl, origin)).toBe(refused);
});
