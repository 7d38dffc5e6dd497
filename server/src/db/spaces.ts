import { isContractor, type Actor } from '@standmark/domain';
import { eq, sql } from 'drizzle-orm';
import { customerLinks } from './companyTables';
import { plainQuery, type Database } from './connection';
import { builtOnce } from './reuse';
import { spaces } from './systemTables';

export type Space = typeof spaces.$inferSelect;

export const createSpace = (db: Database, id: string) => db.insert(spaces).values({ id });

export const allSpaceIds = async (db: Database) =>
  (await db.select({ id: spaces.id }).from(spaces)).map(({ id }) => id);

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
