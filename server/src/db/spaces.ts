import { isContractor, type Actor } from '@standmark/domain';
import { plainQuery, type Database, type Statement } from './connection';
import type { FeedRow } from './feed';
import type { Receipt } from './receipts';
import { feed, spaces } from './systemTables';
import { upsertSql } from './upsert';

export type Space = typeof spaces.$inferSelect;

export const createSpace = (db: Database, id: string) => db.insert(spaces).values({ id });

export const allSpaceIds = async (db: Database) =>
  (await db.select({ id: spaces.id }).from(spaces)).map(({ id }) => id);

export async function lockSpace(transaction: Database, id: string): Promise<Space> {
  const [row] = await plainQuery<[number, string, number]>(transaction, {
    name: 'lock_space',
    text: 'select version::float8, tag, last_order_number from spaces where id = $1 for no key update',
    values: [id],
  });
  if (!row) throw new Error(`Space ${id} does not exist`);
  const [version, tag, lastOrderNumber] = row;
  return { id, version, tag, lastOrderNumber };
}

const ADVANCE = `
  with stamped as (${upsertSql(feed, [feed.spaceId, feed.id, feed.entity])}),
  receipted as (
    insert into receipts (space_id, user_id, change_id, entity, record_id)
    select $3, "userId", "changeId", subject->>'entity', (subject->>'id')::uuid
    from json_to_recordset($2) as given("userId" uuid, "changeId" uuid, subject json)
  ),
  committed as (
    insert into commits (space_id, version, tag)
    select id, $4, $5 from spaces where id = $3 and version < $4
  )
  update spaces set version = $4, tag = $5, last_order_number = $6 where id = $3`;

/** Moves a locked space on to these rows of its feed. A change that wrote none has a receipt too. */
export const advancing = (space: Space, rows: FeedRow[], receipts: Receipt[]): Statement => ({
  name: 'advance_space',
  text: ADVANCE,
  values: [
    JSON.stringify(rows.map((row) => ({ spaceId: space.id, ...row }))),
    JSON.stringify(receipts),
    space.id,
    space.version,
    space.tag,
    space.lastOrderNumber,
  ],
});

/** In id order, which is also the order to lock them in. */
export async function contractorsOf(db: Database, customerId: string) {
  const rows = await plainQuery<[string]>(db, {
    name: 'contractors',
    text: 'select space_id from customer_links where customer_id = $1 order by space_id',
    values: [customerId],
  });
  return rows.flat();
}

/** The spaces that the actor reads from: their own first, then a customer's contractors'. */
export const spacesOf = async (db: Database, actor: Actor) => [
  actor.companyId,
  ...(isContractor(actor) ? [] : await contractorsOf(db, actor.companyId)),
];
