import { isContractor, type Actor, type CommitTags } from '@standmark/domain';
import { and, eq, or } from 'drizzle-orm';
import { isAnyOf } from './columns';
import { customerLinks } from './companyTables';
import type { Database } from './connection';
import { commits, spaces } from './systemTables';

export type Space = typeof spaces.$inferSelect;

export const createSpace = (db: Database, id: string) => db.insert(spaces).values({ id });

export async function lockSpace(transaction: Database, id: string) {
  const [space] = await transaction
    .select()
    .from(spaces)
    .where(eq(spaces.id, id))
    .for('no key update');
  if (!space) throw new Error(`Space ${id} does not exist`);
  return space;
}

export async function advanceSpace(
  transaction: Database,
  { id, version, tag, lastOrderNumber }: Space,
) {
  const commit = transaction
    .$with('commit')
    .as(transaction.insert(commits).values({ spaceId: id, version, tag }));
  await transaction
    .with(commit)
    .update(spaces)
    .set({ version, tag, lastOrderNumber })
    .where(eq(spaces.id, id));
}

/** In id order, which is also the order to lock them in. */
export async function contractorsOf(db: Database, customerId: string) {
  const links = await db
    .select({ id: customerLinks.spaceId })
    .from(customerLinks)
    .where(eq(customerLinks.customerId, customerId))
    .orderBy(customerLinks.spaceId);
  return links.map(({ id }) => id);
}

/** The spaces that the actor reads from: their own first, then a customer's contractors'. */
export const spacesOf = async (db: Database, actor: Actor) => [
  actor.companyId,
  ...(isContractor(actor) ? [] : await contractorsOf(db, actor.companyId)),
];

export async function latestCommits(db: Database, spaceIds: string[]): Promise<CommitTags> {
  const rows = await db.select().from(spaces).where(isAnyOf(spaces.id, spaceIds));
  rows.sort((a, b) => spaceIds.indexOf(a.id) - spaceIds.indexOf(b.id));
  return Object.fromEntries(rows.map(({ id, version, tag }) => [id, { version, tag }]));
}

export async function knowsCommits(db: Database, tags: CommitTags) {
  const wanted = Object.entries(tags).map(([spaceId, { version, tag }]) =>
    and(eq(commits.spaceId, spaceId), eq(commits.version, version), eq(commits.tag, tag)),
  );
  return wanted.length === 0 || (await db.$count(commits, or(...wanted))) === wanted.length;
}
