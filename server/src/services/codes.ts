import { randomBytes } from 'node:crypto';
import { CODE_LENGTH, codeFromBytes, limits, refusal } from '@standmark/domain';
import { lockPerson } from '../db/accounts';
import { inTransaction, type Database } from '../db/connection';
import { countWrongCodes, forgetWrongCodes, noteWrongCode, type Guesser } from '../db/wrongCodes';
import type { Runtime } from '../runtime';

export const newCode = () => codeFromBytes(randomBytes(CODE_LENGTH));

/**
 * The space that holds a typed code. Misses are counted in the database and under the account's
 * lock, so neither more servers nor parallel calls give more guesses.
 */
export async function tryCode(
  { db: pool, clock }: Runtime,
  guesser: Guesser,
  findSpace: (db: Database) => Promise<string | undefined>,
) {
  const now = clock();
  const since = new Date(now.getTime() - limits.wrongCodeMinutes * 60_000).toISOString();
  await forgetWrongCodes(pool, since);
  return inTransaction(pool, async (db) => {
    await lockPerson(db, guesser.accountId);
    const isLockedOut =
      (await countWrongCodes(db, guesser, 'accountId')) >= limits.wrongCodesPerPerson ||
      (await countWrongCodes(db, guesser, 'address')) >= limits.wrongCodesPerAddress;
    if (isLockedOut) throw refusal('too_many_codes');
    const spaceId = await findSpace(db);
    if (!spaceId) await noteWrongCode(db, guesser, now.toISOString());
    return spaceId;
  });
}
