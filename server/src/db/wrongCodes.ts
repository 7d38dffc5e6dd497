import { eq, lte } from 'drizzle-orm';
import type { Database } from './connection';
import { wrongCodes } from './systemTables';

/** Who types an invite or link code, and from where. */
export type Guesser = Omit<typeof wrongCodes.$inferInsert, 'triedAt'>;

export const countWrongCodes = (db: Database, guesser: Guesser, by: keyof Guesser) =>
  db.$count(wrongCodes, eq(wrongCodes[by], guesser[by]));

export const noteWrongCode = (db: Database, guesser: Guesser, triedAt: string) =>
  db.insert(wrongCodes).values({ ...guesser, triedAt });

export const forgetWrongCodes = (db: Database, until: string) =>
  db.delete(wrongCodes).where(lte(wrongCodes.triedAt, until));
