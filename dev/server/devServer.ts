import { randomUUID } from 'node:crypto';
import { generateKeyPair, SignJWT } from 'jose';
import { z } from 'zod';
import { createServer, type ServerOptions } from '@standmark/server';
import type { Login } from '../logins';

const ISSUER = 'standmark-dev';
const login = z.object({ subject: z.string().min(1), name: z.string().optional() });

/** The real server, whose real verifier trusts a key made here, and a route that signs with that key. */
export async function createDevServer(options: Omit<ServerOptions, 'identity'>) {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const server = await createServer({
    ...options,
    identity: { keys: async () => publicKey, issuers: [ISSUER], clientIds: [ISSUER] },
  });
  server.post<{ Body: Login }>('/dev/id-token', { schema: { body: login } }, async ({ body }) => {
    const now = options.clock?.() ?? new Date();
    const idToken = await new SignJWT({ name: body.name, nonce: randomUUID() })
      .setProtectedHeader({ alg: 'RS256' })
      .setSubject(body.subject)
      .setIssuer(ISSUER)
      .setAudience(ISSUER)
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + 3_600_000))
      .sign(privateKey);
    return { idToken };
  });
  return server;
}
