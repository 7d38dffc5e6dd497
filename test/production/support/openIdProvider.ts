// A certified OpenID provider on loopback, with Google's name and paths.
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer } from 'node:https';
import { clientIds, ISSUER, listenOnLoopback } from './google';

const ACCOUNT = '1001';
const CHOOSER =
  '<title>Choose an account</title><a href="?agree">Continue</a> <a href="?deny">Cancel</a>';

async function chooseAccount(provider, request, response) {
  const choice = request.url.split('?')[1];
  if (!choice) return response.writeHead(200, { 'content-type': 'text/html' }).end(CHOOSER);
  const grant = new provider.Grant({ accountId: ACCOUNT, clientId: clientIds.web });
  grant.addOIDCScope('openid profile email');
  const agreed = {
    select_account: {},
    login: { accountId: ACCOUNT },
    consent: { grantId: await grant.save() },
  };
  return provider.interactionFinished(
    request,
    response,
    choice === 'agree' ? agreed : { error: 'access_denied' },
  );
}

async function createProvider(appUrl) {
  const { default: Provider, interactionPolicy } = await import('oidc-provider');
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const policy = interactionPolicy.base();
  policy.add(new interactionPolicy.Prompt({ name: 'select_account', requestable: true }));
  return new Provider(ISSUER, {
    clients: [
      {
        client_id: clientIds.web,
        redirect_uris: [appUrl],
        response_types: ['id_token'],
        grant_types: ['implicit'],
        token_endpoint_auth_method: 'none',
      },
    ],
    routes: { authorization: '/o/oauth2/v2/auth' },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    claims: { profile: ['name'], email: ['email'] },
    findAccount: (_context, sub) => ({
      accountId: sub,
      claims: () => ({ sub, name: 'First User' }),
    }),
    features: { devInteractions: { enabled: false } },
    interactions: { policy },
    renderError: (context, error) => Object.assign(context, { body: error }),
    ttl: { Grant: 600, IdToken: 600, Interaction: 600, Session: 600 },
  });
}

export async function startOpenIdProvider(certificate) {
  const server = createServer(certificate);
  const address = `127.0.0.1:${await listenOnLoopback(server)}`;
  return {
    keysUrl: `https://${address}/jwks`,
    /** Make Chromium find the provider under Google's name, and no other host at all. */
    browserFlags: [
      `--host-resolver-rules=MAP accounts.google.com ${address}, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`,
      '--no-proxy-server',
      '--ignore-certificate-errors',
    ],
    async registerApp(appUrl) {
      const provider = await createProvider(appUrl);
      const answer = provider.callback();
      server.on('request', (request, response) =>
        request.url.startsWith('/interaction/')
          ? chooseAccount(provider, request, response)
          : answer(request, response),
      );
    },
    stop: () => server.close(),
  };
}
