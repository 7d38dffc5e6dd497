// Google's part in sign-in, on loopback: a signing key, and the address that publishes it.
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SignJWT } from 'jose';

export const ISSUER = 'https://accounts.google.com';
export const clientIds = { web: 'web-client', ios: 'ios-client', android: 'android-client' };

export async function listenOnLoopback(server, port = 0) {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server.address().port;
}

export function createSigner(kid = randomUUID()) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const keys = [{ ...publicKey.export({ format: 'jwk' }), kid }];
  return {
    kid,
    publicKey,
    publishKeys: (_request, response) => response.end(JSON.stringify({ keys })),
    idToken: (claims = {}, alg = 'RS256', key = privateKey) =>
      new SignJWT({
        iss: ISSUER,
        aud: clientIds.web,
        sub: randomUUID(),
        nonce: randomUUID(),
        exp: Math.round(Date.now() / 1000) + 3600,
        ...claims,
      })
        .setProtectedHeader({ alg, kid })
        .sign(key),
  };
}
