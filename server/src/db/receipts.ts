import type { Ref } from '@standmark/domain';
import { and, eq, sql } from 'drizzle-orm';
import { isAnyOf } from './columns';
import type { Database } from './connection';
import { builtOnce, UNNAMED } from './reuse';
import { receipts } from './systemTables';
import { prepareUpsert } from './upsert';

/** For each change that has been applied, by its id: the record that it was about. */
export type Receipts = Map<string, Ref | undefined>;

const receiptsById = builtOnce((db) =>
  db
    .select()
    .from(receipts)
    .where(
      and(
        eq(receipts.spaceId, sql.placeholder('spaceId')),
        eq(receipts.userId, sql.placeholder('userId')),
        isAnyOf(receipts.changeId, sql.placeholder('changeIds')),
      ),
    )
    .prepare(UNNAMED),
);

const upsertReceipts = builtOnce((db) =>
  prepareUpsert(db, receipts, [receipts.spaceId, receipts.userId, receipts.changeId]),
);

export async function findReceipts(
  db: Database,
  spaceId: string,
  userId: string,
  changeIds: string[],
): Promise<Receipts> {
  const rows = await receiptsById(db).execute({ spaceId, userId, changeIds });
  return new Map(
    rows.map(({ changeId, entity, recordId: id }) => [
      changeId,
      entity && id ? { entity, id } : undefined,
    ]),
  );
}

export async function storeReceipts(
  db: Database,
  spaceId: string,
  userId: string,
  issued: Receipts,
) {
  if (issued.size === 0) return;
  await upsertReceipts(db)(
    [...issued].map(([changeId, subject]) => ({
      spaceId,
      userId,
      changeId,
      entity: subject?.entity,
      recordId: subject?.id,
    })),
  );
}
