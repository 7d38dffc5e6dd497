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
import { plainQuery, statementOf, type Database } from './connection';
import { accounts, sessions, usedNonces } from './systemTables';
import { readTogether } from './together';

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
const personJson = `case when u.id is null or c.id is null
  then json_build_object('account', json_build_object(
    'id', a.id, 'authSubject', a.auth_subject, 'name', a.name,
    'companyId', null, 'role', null, 'status', 'active'
  ))
  else json_strip_nulls(json_build_object(
    'account', json_build_object(
      'id', a.id, 'authSubject', a.auth_subject, 'name', u.name,
      'companyId', u.company_id, 'role', u.role, 'status', u.status, 'modules', u.modules
    ),
    'company', json_build_object('kind', c.kind, 'modules', c.modules)
  ))
end`;

type PersonJson =
  | { account: Account; company?: undefined }
  | { account: User; company: Pick<Company, 'kind' | 'modules'> };

const toPerson = ({ account, company }: PersonJson): Person => ({
  account,
  actor: company && account.status === 'active' ? actorOf(account, company) : undefined,
});

const PERSON_BY_ID = `select ${personJson} from ${people} where a.id = $1`;

export async function findPerson(db: Database, id: string) {
  const [row] = await plainQuery<[PersonJson]>(db, {
    name: 'person',
    text: PERSON_BY_ID,
    values: [id],
  });
  if (!row) throw new Error(`Account ${id} does not exist`);
  return toPerson(row[0]);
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

export interface Session {
  tokenHash: string;
  /** This and `lastSyncMs` count from 1970. */
  expiresMs: number;
  endedByDeactivation: boolean;
  lastSyncMs: number | null;
  person: Person;
  /** The latest commit of each space that the person reads from, in the order of `spacesOf`. */
  latest: CommitTags;
  /** Whether all the commits claimed are in this database's history. */
  knowsSeen: boolean;
  /** `performance.now()` just before all this was read. */
  readAt: number;
}

type SessionJson = [
  expiresMs: number,
  endedByDeactivation: boolean,
  lastSyncMs: number | null,
  person: PersonJson,
  latest: CommitTags,
  knowsSeen: boolean,
];

const SESSIONS_OF_CLAIMS = `
  select (
    select json_build_array(
      round(1000 * date_part('epoch', s.expires_at)),
      s.ended_by_deactivation,
      round(1000 * date_part('epoch', a.last_sync_at)),
      ${personJson},
      (
        select coalesce(json_object_agg(space, (
          select json_build_object('version', version, 'tag', tag) from spaces where id = space
        )), '{}')
        from unnest(a.company_id || array(
          select space_id from customer_links where customer_id = a.company_id order by space_id
        )) space
        where space is not null
      ),
      not exists (
        select from json_each(claim.seen) where value->>'tag' is distinct from (
          select tag from commits where space_id = key::uuid and version = (value->>'version')::bigint
        )
      )
    )
    from ${people} join sessions s on s.account_id = a.id
    where s.token_hash = claim."tokenHash"
  )
  from json_to_recordset($1) as claim("tokenHash" text, seen json)`;

/** In the order of `claims`. */
async function findSessions(db: Database, claims: readonly Claim[]) {
  const readAt = performance.now();
  const rows = await plainQuery<[SessionJson | null]>(db, {
    name: 'sessions',
    text: SESSIONS_OF_CLAIMS,
    values: [JSON.stringify(claims)],
  });
  return claims.map(({ tokenHash }, index): Session | undefined => {
    const found = rows[index]?.[0];
    if (!found) return undefined;
    const [expiresMs, endedByDeactivation, lastSyncMs, holder, latest, knowsSeen] = found;
    const person = toPerson(holder);
    return {
      tokenHash,
      expiresMs,
      endedByDeactivation,
      lastSyncMs,
      person,
      latest,
      knowsSeen,
      readAt,
    };
  });
}

/** What a call to a busy server waits, so that a few dozen share its look-up. */
const GATHER_MS = 8;

export const findSession = readTogether(findSessions, GATHER_MS);

export const saveAccount = (db: Database, account: Pick<Account, 'id' | 'authSubject' | 'name'>) =>
  db.insert(accounts).values(account).onConflictDoNothing();

export const setCompany = (db: Database, id: string, companyId: string | null) =>
  db.update(accounts).set({ companyId }).where(eq(accounts.id, id));

export const setLastSync = (db: Database, id: string, at: string) =>
  plainQuery(db, {
    name: 'last_sync',
    text: 'update accounts set last_sync_at = $2 where id = $1',
    values: [id, at],
  });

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

export const endingSessionsOfDeactivated = (db: Database, writes: readonly Write[]) =>
  writes.flatMap(({ entity, id, record }) => {
    if (entity !== 'user' || record?.status !== 'deactivated') return [];
    const theirs = eq(sessions.accountId, id);
    return statementOf(db.update(sessions).set({ endedByDeactivation: true }).where(theirs));
  });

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
