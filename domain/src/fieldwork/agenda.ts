import { hasReached } from '../model/enums';
import type { Assignment, Block } from '../model/records';
import { isLiveOrder, isShelved } from '../model/states';
import type { Records } from '../records/records';

export const agendaGroups = ['today', 'upcoming', 'unplanned', 'finished', 'shelved'] as const;
export type AgendaGroup = (typeof agendaGroups)[number];

export interface AgendaEntry {
  id: string;
  block: Block;
  group: AgendaGroup;
  /** From the start of the block's first assignment to the end of its last. */
  period?: { start: string; end: string };
  /** What it is listed by: its start or, until it has one, its order's due date. */
  day: string;
}

function periodOf([first, ...rest]: Assignment[]) {
  if (!first) return undefined;
  let { start, end } = first;
  for (const other of rest) {
    if (other.start < start) start = other.start;
    if (other.end > end) end = other.end;
  }
  return { start, end };
}

/** Work that is under way, or should have started by now, is today's. */
function groupOf(block: Block, start: string | undefined, today: string): AgendaGroup {
  if (isShelved(block)) return 'shelved';
  if (hasReached(block.state, 'done')) return 'finished';
  if (block.state === 'in_progress' || (start && start <= today)) return 'today';
  return start ? 'upcoming' : 'unplanned';
}

/** The blocks of sent orders that were not rejected, each with when it is to be worked. */
export function agendaOf(records: Records, today: string): AgendaEntry[] {
  return records.all('block').flatMap((block) => {
    const order = records.get('order', block.orderId);
    if (!order || !isLiveOrder(order)) return [];
    const period = periodOf(records.where('assignment', 'blockId', block.id));
    return {
      id: block.id,
      block,
      period,
      day: period?.start ?? order.dueDate,
      group: groupOf(block, period?.start, today),
    };
  });
}

/**
 * Everyone in a module sees all of its blocks, so a worker's own are told by their last log: first
 * its block, then those of its machine or crew, then any that is under way.
 */
export function ownFirst(records: Records, userId: string, entries: AgendaEntry[]) {
  const [first, ...logs] = records.where('workLog', 'userId', userId);
  const last = first && logs.reduce((a, b) => (b.createdAt > a.createdAt ? b : a), first);
  const sameResource = records.where('assignment', 'resourceId', last?.resourceId ?? '');
  const ofSameResource = new Set(sameResource.map(({ blockId }) => blockId));
  const nearness = ({ id, block }: AgendaEntry) =>
    4 * Number(id === last?.blockId) +
    2 * Number(ofSameResource.has(id)) +
    Number(block.state === 'in_progress');
  return [...entries].sort((a, b) => nearness(b) - nearness(a));
}
