import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, refusal, userFields } from '@standmark/domain';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { v5 as uuidFromName } from 'uuid';
import * as accounts from '../db/accounts';
import type { Runtime } from '../runtime';

/** Counted from the last sync: longer than any spell in the forest. */
const SESSION_DAYS = 90;
const LAST_SYNC_PRECISION_MS = 60_000;
const ACCOUNT_NAMESPACE = '6f1c0f0e-8d0b-4b57-9a53-3f5d1c7be2a4';

const hash = (secret: string) => createHash('sha256').update(secret).digest('base64url');
const sessionEnd = (now: Date) => new Date(now.getTime() + SESSION_DAYS * DAY_MS).toISOString();

async function verifyIdToken({ identity, clock }: Runtime, idToken: string) {
  // Keys that cannot be fetched are our trouble, not the user's.
  const keys: JWTVerifyGetKey = async (...lookUp) => {
    try {
      return await identity.keys(...lookUp);
    } catch (error) {
      const isTokensFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokensFault ? error : refusal('unavailable');
    }
  };
  try {
    const { payload } = await jwtVerify<{ sub: string; nonce: unknown; exp: number }>(
      idToken,
      keys,
      {
        algorithms: ['RS256'],
        issuer: identity.issuers,
        audience: identity.clientIds,
        requiredClaims: ['sub', 'nonce', 'exp'],
        currentDate: clock(),
      },
    );
    return payload;
  } catch (error) {
    throw error instanceof errors.JOSEError ? refusal('sign_in_failed') : error;
  }
}

export async function signIn(runtime: Runtime, idToken: string) {
  const { db, clock } = runtime;
  const claims = await verifyIdToken(runtime, idToken);
  const isFirstUse = await accounts.claimNonce(
    db,
    hash(String(claims.nonce)),
    new Date(claims.exp * 1000).toISOString(),
  );
  if (!isFirstUse) throw refusal('sign_in_failed');

  // The id follows from the subject, so a device's queue finds its user again after a restore.
  const id = uuidFromName(claims.sub, ACCOUNT_NAMESPACE);
  const name = userFields.shape.name.catch(claims.sub).parse(claims.name ?? claims.email);
  const token = randomBytes(32).toString('base64url');
  await accounts.saveAccount(db, { id, authSubject: claims.sub, name });
  await accounts.createSession(db, {
    tokenHash: hash(token),
    accountId: id,
    expiresAt: sessionEnd(clock()),
  });
  await accounts.deleteExpired(db, clock().toISOString());
  return { token, user: (await accounts.findPerson(db, id)).account };
}

export async function personWithToken({ db, clock }: Runtime, token: string) {
  const session = await accounts.findSession(db, hash(token));
  if (!session || session.expiresAt <= clock().toISOString()) throw refusal('signed_out');
  if (session.endedByDeactivation)
    throw refusal(session.person.actor ? 'signed_out' : 'deactivated');
  return session.person;
}

export async function noteSync(
  { db, clock }: Runtime,
  { account, lastSyncAt }: accounts.Person,
  token: string,
) {
  const now = clock();
  if (lastSyncAt && now.getTime() - Date.parse(lastSyncAt) < LAST_SYNC_PRECISION_MS) return;
  await accounts.setLastSync(db, account.id, now.toISOString());
  await accounts.extendSession(db, hash(token), sessionEnd(now));
}

export const signOut = ({ db }: Runtime, token: string) => accounts.deleteSession(db, hash(token));
