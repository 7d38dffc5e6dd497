import type { Entity, Ref } from '@standmark/domain';
import { plainQuery, type Database } from './connection';

/** Says that a change has been applied, and which record it was about. */
export interface Receipt {
  userId: string;
  changeId: string;
  subject?: Ref;
}

/** The subjects of those of these changes that have been applied, by the change's id. */
export async function findReceipts(
  db: Database,
  spaceId: string,
  userId: string,
  changeIds: string[],
) {
  const rows = await plainQuery<[string, Entity | null, string | null]>(db, {
    text: `
      select change_id, entity, record_id from receipts
      where space_id = $1 and user_id = $2 and change_id = any($3)`,
    values: [spaceId, userId, changeIds],
  });
  return new Map<string, Ref | undefined>(
    rows.map(([changeId, entity, id]) => [changeId, entity && id ? { entity, id } : undefined]),
  );
}
