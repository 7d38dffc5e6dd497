import { hash as digest, randomBytes } from 'node:crypto';
import { DAY_MS, instantAfter, refusal, type CommitTags } from '@standmark/domain';
import { v5 as uuidFromName } from 'uuid';
import * as accounts from '../db/accounts';
import type { Runtime } from '../runtime';
import { verifyIdToken } from './identity';

/** Counted from the last day of use: longer than any spell in the forest. */
const SESSION_DAYS = 90;
const LAST_SYNC_PRECISION_MS = 60_000;
const ACCOUNT_NAMESPACE = '6f1c0f0e-8d0b-4b57-9a53-3f5d1c7be2a4';

const hash = (secret: string) => digest('sha256', secret, 'base64url');

export async function signIn({ db, identity, clock }: Runtime, idToken: string) {
  const now = clock();
  const { sub, nonce, exp, name, email } = await verifyIdToken(identity, idToken, now);
  // Remembered past the token's end, since servers' clocks differ.
  const isFirstUse = await accounts.claimNonce(
    db,
    hash(nonce),
    instantAfter(new Date(exp * 1000), 1),
  );
  if (!isFirstUse) throw refusal('sign_in_failed');

  // The id follows from the subject, so a device's queue finds its user again after a restore.
  const id = uuidFromName(sub, ACCOUNT_NAMESPACE);
  const token = randomBytes(32).toString('base64url');
  await accounts.saveAccount(db, { id, authSubject: sub, name: name ?? email ?? sub });
  await accounts.createSession(db, {
    tokenHash: hash(token),
    accountId: id,
    expiresAt: instantAfter(now, SESSION_DAYS),
  });
  await accounts.deleteExpired(db, now.toISOString());
  return { token, user: (await accounts.findPerson(db, id)).account };
}

export function checkSession(session: accounts.Session | undefined, now: Date) {
  if (!session || session.expiresMs <= now.getTime()) throw refusal('signed_out');
  if (session.endedByDeactivation)
    throw refusal(session.person.actor ? 'signed_out' : 'deactivated');
  return session;
}

/** Each day of use moves the session's end on. */
export async function sessionWithToken(
  { db, clock }: Runtime,
  token: string | undefined,
  seen: CommitTags,
) {
  const now = clock();
  const found = token
    ? await accounts.findSession(db, { tokenHash: hash(token), seen })
    : undefined;
  const session = checkSession(found, now);
  if (session.expiresMs < now.getTime() + (SESSION_DAYS - 1) * DAY_MS)
    await accounts.extendSession(db, session.tokenHash, instantAfter(now, SESSION_DAYS));
  return session;
}

export async function noteSync({ db, clock }: Runtime, { person, lastSyncMs }: accounts.Session) {
  const now = clock();
  if (lastSyncMs && now.getTime() - lastSyncMs < LAST_SYNC_PRECISION_MS) return;
  await accounts.setLastSync(db, person.account.id, now.toISOString());
}

export const signOut = ({ db }: Runtime, token = '') => accounts.deleteSession(db, hash(token));
