// A stem or load belongs to at most one work log of a company, on whichever block.
import type { WorkLog } from '../model/records';
import { refusal } from '../model/refusal';
import type { Records } from '../records/records';
import { parseKeys, shareKey } from './keyRuns';

/** The key lists of a machine's logs. Only the server's records hold them all. */
export const loggedKeys = (records: Records, machineKey: string, exceptLogId?: string) =>
  records
    .where('workLog', 'machineKey', machineKey)
    .flatMap(({ id, itemKeys }) => (itemKeys && id !== exceptLogId ? itemKeys : []));

export function checkCountedOnce(
  records: Records,
  { id, machineKey, itemKeys }: Pick<WorkLog, 'id' | 'machineKey' | 'itemKeys'>,
) {
  if (!machineKey || !itemKeys) return;
  const claimed = parseKeys(itemKeys) ?? [];
  if (loggedKeys(records, machineKey, id).some((list) => shareKey(parseKeys(list) ?? [], claimed)))
    throw refusal('already_imported');
}
