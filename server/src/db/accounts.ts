import {
  actorOf,
  refusal,
  type Account,
  type Actor,
  type CommitTags,
  type Company,
  type User,
  type Write,
} from '@standmark/domain';
import { and, eq, isNotNull, lt } from 'drizzle-orm';
import { plainQuery, type Database } from './connection';
import { readTogether } from './reuse';
import { accounts, sessions, usedNonces } from './systemTables';

/** A signed-in person. Only an active member of a company is also an actor. */
export interface Person {
  account: Account;
  actor?: Actor;
}

export function activeActor({ actor, account }: Person) {
  if (actor) return actor;
  throw refusal(account.companyId ? 'deactivated' : 'no_company');
}

// Every call reads these, so they come as one JSON value: a column each took far longer to unpack.
const people = `
  accounts a
  left join users u on u.space_id = a.company_id and u.id = a.id
  left join companies c on c.space_id = a.company_id and c.id = a.company_id`;
const personJson = `json_strip_nulls(json_build_object(
  'account', json_build_object('id', a.id, 'authSubject', a.auth_subject, 'name', a.name),
  'user', case when u.id is not null then json_build_object(
    'name', u.name, 'companyId', u.company_id, 'role', u.role, 'status', u.status, 'modules', u.modules
  ) end,
  'company', case when c.id is not null then json_build_object('kind', c.kind, 'modules', c.modules) end
))`;

interface PersonJson {
  account: Pick<Account, 'id' | 'authSubject' | 'name'>;
  user?: Omit<User, 'id' | 'authSubject'>;
  company?: Pick<Company, 'kind' | 'modules'>;
}

function toPerson({ account, user, company }: PersonJson): Person {
  if (!user || !company)
    return { account: { ...account, companyId: null, role: null, status: 'active' } };
  const member = { ...account, ...user };
  return {
    account: member,
    actor: user.status === 'active' ? actorOf(member, company) : undefined,
  };
}

const personById = {
  name: 'person',
  text: `select ${personJson} person from ${people} where a.id = $1`,
};

export async function findPerson(db: Database, id: string) {
  const [row] = await plainQuery<{ person: PersonJson }>(db, personById, [id]);
  if (!row) throw new Error(`Account ${id} does not exist`);
  return toPerson(row.person);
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

/** What a caller presents: their token's hash, and the commits that they have seen. */
export interface Claim {
  tokenHash: string;
  seen: CommitTags;
}

export interface Session<Holder = Person> {
  tokenHash: string;
  expiresAt: string;
  endedByDeactivation: boolean;
  lastSyncAt: string | null;
  person: Holder;
  /** The latest commit of each space that the person reads from, in the order of `spacesOf`. */
  latest: CommitTags;
  /** Whether all the commits claimed are in this database's history. */
  knowsSeen: boolean;
  /** `performance.now()` just before all this was read. */
  readAt: number;
}

const sessionsOfClaims = {
  name: 'sessions',
  text: `
    select (
      select json_build_object(
        'tokenHash', s.token_hash,
        'expiresAt', s.expires_at,
        'endedByDeactivation', s.ended_by_deactivation,
        'lastSyncAt', a.last_sync_at,
        'person', ${personJson},
        'latest', (
          select coalesce(json_object_agg(space, (
            select json_build_object('version', version, 'tag', tag) from spaces where id = space
          )), '{}')
          from unnest(a.company_id || array(
            select space_id from customer_links where customer_id = a.company_id order by space_id
          )) space
          where space is not null
        ),
        'knowsSeen', not exists (
          select from json_each(claim.seen) where value->>'tag' is distinct from (
            select tag from commits where space_id = key::uuid and version = (value->>'version')::bigint
          )
        )
      )
      from ${people} join sessions s on s.account_id = a.id
      where s.token_hash = claim."tokenHash"
    ) as session
    from json_to_recordset($1) as claim("tokenHash" text, seen json)`,
};

/** In the order of `claims`. */
export async function findSessions(db: Database, claims: readonly Claim[]) {
  const readAt = performance.now();
  const rows = await plainQuery<{ session: Omit<Session<PersonJson>, 'readAt'> | null }>(
    db,
    sessionsOfClaims,
    [JSON.stringify(claims)],
  );
  return rows.map(({ session }): Session | undefined =>
    session ? { ...session, person: toPerson(session.person), readAt } : undefined,
  );
}

export const findSession = readTogether(findSessions);

export const saveAccount = (db: Database, account: Pick<Account, 'id' | 'authSubject' | 'name'>) =>
  db.insert(accounts).values(account).onConflictDoNothing();

export const setCompany = (db: Database, id: string, companyId: string | null) =>
  db.update(accounts).set({ companyId }).where(eq(accounts.id, id));

const lastSync = { name: 'last_sync', text: 'update accounts set last_sync_at = $2 where id = $1' };

export const setLastSync = (db: Database, id: string, at: string) =>
  plainQuery(db, lastSync, [id, at]);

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
