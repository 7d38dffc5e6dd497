import type { Ref } from '@standmark/domain';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from './columns';
import type { Database } from './connection';
import { receipts } from './systemTables';

/** For each change that has been applied, by its id: the record that it was about. */
export type Receipts = Map<string, Ref | undefined>;

export async function findReceipts(
  db: Database,
  spaceId: string,
  userId: string,
  changeIds: string[],
): Promise<Receipts> {
  const rows = await db
    .select()
    .from(receipts)
    .where(
      and(
        eq(receipts.spaceId, spaceId),
        eq(receipts.userId, userId),
        isAnyOf(receipts.changeId, changeIds),
      ),
    );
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
  await db.insert(receipts).values(
    [...issued].map(([changeId, subject]) => ({
      spaceId,
      userId,
      changeId,
      entity: subject?.entity,
      recordId: subject?.id,
    })),
  );
}
