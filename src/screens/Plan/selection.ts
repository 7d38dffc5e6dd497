import { keep, kept } from '@hooks/useKept';
import { go } from '@services/navigator';

const MOST_IN_ADDRESS = 20;
const KEPT = 'selection';

/** A long selection stays on the device, since a server refuses an address that long. */
export function openAssign(blockIds: string[]) {
  const isLong = blockIds.length > MOST_IN_ADDRESS;
  if (isLong) void keep(`plan:${KEPT}`, blockIds);
  go.to('Assign', { blockIds: isLong ? KEPT : blockIds.join() });
}

export const selectedIds = (parameter = '') =>
  parameter === KEPT ? (kept<string[]>(`plan:${KEPT}`) ?? []) : parameter.split(',');
