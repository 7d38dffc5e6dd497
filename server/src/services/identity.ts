import { refusal, userFields } from '@standmark/domain';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

/** Whose ID tokens are believed. */
export interface IdentityProvider {
  keys: JWTVerifyGetKey;
  issuers: string[];
  clientIds: string[];
}

/** A token with an unknown key makes jose fetch the keys sooner. */
const KEY_CACHE_MS = 3_600_000;

export const googleIdentity = (google: {
  keysUrl: string;
  clientIds: string[];
}): IdentityProvider => ({
  keys: createRemoteJWKSet(new URL(google.keysUrl), { cacheMaxAge: KEY_CACHE_MS }),
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  clientIds: google.clientIds,
});

const label = userFields.shape.name;
const claims = z.object({
  sub: label,
  nonce: z.string().min(1),
  exp: z.number(),
  name: label.optional().catch(undefined),
  email: label.optional().catch(undefined),
});

/** Keys that cannot be fetched are our trouble, not the user's. */
const keysOrUnavailable =
  (keys: JWTVerifyGetKey): JWTVerifyGetKey =>
  async (...lookUp) => {
    try {
      return await keys(...lookUp);
    } catch (cause) {
      const isTokensFault =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokensFault ? cause : Object.assign(refusal('unavailable'), { cause });
    }
  };

export async function verifyIdToken(provider: IdentityProvider, idToken: string, now: Date) {
  try {
    const { payload } = await jwtVerify(idToken, keysOrUnavailable(provider.keys), {
      algorithms: ['RS256'],
      issuer: provider.issuers,
      audience: provider.clientIds,
      currentDate: now,
    });
    return claims.parse(payload);
  } catch (error) {
    const isBadToken = error instanceof errors.JOSEError || error instanceof z.ZodError;
    throw isBadToken ? refusal('sign_in_failed') : error;
  }
}
