import {
  actorOf,
  refusal,
  withoutNulls,
  type Account,
  type Actor,
  type CommitTags,
  type Write,
} from '@standmark/domain';
import { and, eq, isNotNull, lt, sql } from 'drizzle-orm';
import { companies, users } from './companyTables';
import type { Database } from './connection';
import { builtOnce, readTogether } from './reuse';
import { latestCommitsFor } from './spaces';
import { accounts, sessions, usedNonces } from './systemTables';

/** A signed-in person. Only an active member of a company is also an actor. */
export interface Person {
  account: Account;
  actor?: Actor;
  lastSyncAt: string | null;
}

export function activeActor({ actor, account }: Person) {
  if (actor) return actor;
  throw refusal(account.companyId ? 'deactivated' : 'no_company');
}

const personColumns = {
  account: accounts,
  user: {
    name: users.name,
    companyId: users.companyId,
    role: users.role,
    status: users.status,
    modules: users.modules,
  },
  company: { kind: companies.kind, modules: companies.modules },
};
const membership = and(eq(users.spaceId, accounts.companyId), eq(users.id, accounts.id));
const ownCompany = and(
  eq(companies.spaceId, accounts.companyId),
  eq(companies.id, accounts.companyId),
);

const selectPeople = (db: Database) =>
  db
    .select(personColumns)
    .from(accounts)
    .leftJoin(users, membership)
    .leftJoin(companies, ownCompany);

function toPerson({
  account,
  user,
  company,
}: Awaited<ReturnType<typeof selectPeople>>[number]): Person {
  const { id, authSubject, name, lastSyncAt } = account;
  if (!user || !company)
    return {
      account: { id, authSubject, name, companyId: null, role: null, status: 'active' },
      lastSyncAt,
    };
  const member = withoutNulls({ id, authSubject, ...user });
  return {
    account: member,
    actor: user.status === 'active' ? actorOf(member, company) : undefined,
    lastSyncAt,
  };
}

const personById = builtOnce((db) =>
  selectPeople(db)
    .where(eq(accounts.id, sql.placeholder('id')))
    .prepare('person'),
);

export async function findPerson(db: Database, id: string) {
  const [row] = await personById(db).execute({ id });
  if (!row) throw new Error(`Account ${id} does not exist`);
  return toPerson(row);
}

/** Holds off the same person's other attempts to found, join or leave a company. */
export async function lockPerson(transaction: Database, id: string) {
  await transaction
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, id))
    .for('no key update');
  return findPerson(transaction, id);
}

export type Session = typeof sessions.$inferSelect & {
  person: Person;
  /** The latest commit of each space that the person reads from. */
  latest: CommitTags;
  /** `performance.now()` just before all this was read. */
  readAt: number;
};

const sessionsByHash = builtOnce((db) =>
  db
    .select({ ...personColumns, session: sessions, latest: latestCommitsFor(accounts.companyId) })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .leftJoin(users, membership)
    .leftJoin(companies, ownCompany)
    // With the list's length out of its sight, PostgreSQL plans this once.
    .where(
      sql`${sessions.tokenHash} = any(array(select unnest(${sql.placeholder('hashes')}::text[])))`,
    )
    .prepare('sessions'),
);

/** In the order of `hashes`. */
export async function findSessions(db: Database, hashes: readonly string[]) {
  const readAt = performance.now();
  const rows = await sessionsByHash(db).execute({ hashes });
  const byHash = new Map(rows.map((row) => [row.session.tokenHash, row]));
  return hashes.map((hash): Session | undefined => {
    const row = byHash.get(hash);
    return row && { ...row.session, person: toPerson(row), latest: row.latest, readAt };
  });
}

export const findSession = readTogether(findSessions);

export const saveAccount = (db: Database, account: Pick<Account, 'id' | 'authSubject' | 'name'>) =>
  db.insert(accounts).values(account).onConflictDoNothing();

export const setCompany = (db: Database, id: string, companyId: string | null) =>
  db.update(accounts).set({ companyId }).where(eq(accounts.id, id));

export const setLastSync = (db: Database, id: string, lastSyncAt: string) =>
  db.update(accounts).set({ lastSyncAt }).where(eq(accounts.id, id));

export async function lastSyncsIn(db: Database, companyId: string) {
  const rows = await db
    .select()
    .from(accounts)
    .where(and(eq(accounts.companyId, companyId), isNotNull(accounts.lastSyncAt)));
  return Object.fromEntries(rows.map(({ id, lastSyncAt }) => [id, lastSyncAt]));
}

export const createSession = (db: Database, session: typeof sessions.$inferInsert) =>
  db.insert(sessions).values(session);

export const extendSession = (db: Database, tokenHash: string, expiresAt: string) =>
  db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));

export const deleteSession = (db: Database, tokenHash: string) =>
  db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));

export async function endSessionsOfDeactivated(db: Database, writes: readonly Write[]) {
  for (const { entity, record } of writes) {
    if (entity !== 'user' || record?.status !== 'deactivated') continue;
    await db
      .update(sessions)
      .set({ endedByDeactivation: true })
      .where(eq(sessions.accountId, record.id));
  }
}

/** False when the nonce has been used before. */
export async function claimNonce(db: Database, nonceHash: string, expiresAt: string) {
  const claimed = await db
    .insert(usedNonces)
    .values({ nonceHash, expiresAt })
    .onConflictDoNothing()
    .returning();
  return claimed.length > 0;
}

export async function deleteExpired(db: Database, now: string) {
  await db.delete(usedNonces).where(lt(usedNonces.expiresAt, now));
  await db.delete(sessions).where(lt(sessions.expiresAt, now));
}
