import { isContractor, type Actor, type CommitTags } from '@standmark/domain';
import { eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { customerLinks } from './companyTables';
import { plainQuery, type Database } from './connection';
import { builtOnce, readTogether } from './reuse';
import { spaces } from './systemTables';

export type Space = typeof spaces.$inferSelect;

export const createSpace = (db: Database, id: string) => db.insert(spaces).values({ id });

const lockedSpace = builtOnce((db) =>
  db
    .select()
    .from(spaces)
    .where(eq(spaces.id, sql.placeholder('id')))
    .for('no key update')
    .prepare('lock_space'),
);

export async function lockSpace(transaction: Database, id: string) {
  const [space] = await lockedSpace(transaction).execute({ id });
  if (!space) throw new Error(`Space ${id} does not exist`);
  return space;
}

const advance = {
  name: 'advance_space',
  text: `
    with commit as (insert into commits (space_id, version, tag) values ($1, $2, $3))
    update spaces set version = $2, tag = $3, last_order_number = $4 where id = $1`,
};

export const advanceSpace = (transaction: Database, { id, version, tag, lastOrderNumber }: Space) =>
  plainQuery(transaction, advance, [id, version, tag, lastOrderNumber]);

const linksOfCustomer = builtOnce((db) =>
  db
    .select({ id: customerLinks.spaceId })
    .from(customerLinks)
    .where(eq(customerLinks.customerId, sql.placeholder('customerId')))
    .orderBy(customerLinks.spaceId)
    .prepare('contractors'),
);

/** In id order, which is also the order to lock them in. */
export const contractorsOf = async (db: Database, customerId: string) =>
  (await linksOfCustomer(db).execute({ customerId })).map(({ id }) => id);

/** The spaces that the actor reads from: their own first, then a customer's contractors'. */
export const spacesOf = async (db: Database, actor: Actor) => [
  actor.companyId,
  ...(isContractor(actor) ? [] : await contractorsOf(db, actor.companyId)),
];

/** A subquery for the latest commits of the spaces that a company reads from, in the same order. */
export const latestCommitsFor = (companyId: PgColumn) => sql<CommitTags>`(
  select coalesce(json_object_agg(
    id, json_build_object('version', version, 'tag', tag) order by id <> ${companyId}, id
  ), '{}')
  from spaces
  where id = any(${companyId} || array(select space_id from customer_links where customer_id = ${companyId}))
)`;

const tagsAtVersions = {
  name: 'commit_tags',
  text: `
    select (select tag from commits where space_id = seen.space and version = seen.version)
    from rows from (json_to_recordset($1) as (space uuid, version bigint)) with ordinality seen
    order by ordinality`,
};

/** For each set of commits, whether all of it is in this database's history. */
export async function areKnown(db: Database, sets: readonly CommitTags[]) {
  const seen = sets.flatMap((set, place) =>
    Object.entries(set).map(([space, commit]) => ({ ...commit, space, place })),
  );
  const stored = await plainQuery<{ tag: string | null }>(db, tagsAtVersions, [
    JSON.stringify(seen),
  ]);
  const known = sets.map(() => true);
  for (const [index, { tag, place }] of seen.entries()) known[place] &&= tag === stored[index]?.tag;
  return known;
}

export const knowsCommits = readTogether(areKnown);
