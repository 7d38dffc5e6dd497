import { compareText } from '../lists';
import { eventKinds, type EventKind } from '../model/enums';
import type { HistoryEvent } from '../model/records';
import type { Records } from '../records/records';

export interface HistoryLine {
  event: HistoryEvent;
  /** How many events the line stands for, and the blocks that they concern. */
  events: number;
  blockIds: Set<string>;
}

/** One change to the plan can leave hundreds of these. */
const planKinds: readonly EventKind[] = ['assigned', 'moved', 'unassigned'];

/** Orders events of the same instant. An order is completed by its last block, so after it. */
const rankOf = ({ kind }: HistoryEvent) =>
  kind === 'order_completed' ? eventKinds.indexOf('block_done') + 0.5 : eventKinds.indexOf(kind);

/** Who did what to an order or to one of its blocks, newest first. */
export function historyOf(records: Records, orderId: string, blockId?: string): HistoryLine[] {
  const events = blockId
    ? records.where('event', 'blockId', blockId)
    : records.where('event', 'orderId', orderId);
  events.sort((a, b) => compareText(b.createdAt, a.createdAt) || rankOf(b) - rankOf(a));
  const lines = new Map<string, HistoryLine>();
  for (const event of events) {
    const folds = !blockId && planKinds.includes(event.kind);
    const key = folds ? [event.kind, event.userId, event.createdAt].join() : event.id;
    const line = lines.get(key) ?? { event, events: 0, blockIds: new Set() };
    line.events++;
    if (event.blockId) line.blockIds.add(event.blockId);
    lines.set(key, line);
  }
  return [...lines.values()];
}
