// What others have done since a user last looked. It goes by the server's clock, since work done
// without a signal arrives days after it was made.
import { mayWriteOrders, type Actor } from '../access/actor';
import { addDays } from '../calendar';
import { compareText } from '../lists';
import type { EventKind } from '../model/enums';
import type { HistoryEvent, Note, Order } from '../model/records';
import { orderOfBlock, type Records } from '../records/records';

const fieldKinds = [
  'note',
  'order_accepted',
  'assigned',
  'moved',
  'unassigned',
  'block_shelved',
  'block_unshelved',
  'assessed',
] as const satisfies (EventKind | 'note')[];
const officeKinds = [
  ...fieldKinds,
  'order_sent',
  'order_recorded',
  'order_rejected',
  'order_completed',
  'block_done',
] as const satisfies (EventKind | 'note')[];
export type NewsKind = (typeof officeKinds)[number];

/** How far back the news goes for someone who has never looked. */
const FIRST_LOOK_DAYS = 7;

/** The newest `receivedAt` that a user has seen. */
export interface LastLook {
  /** The day on which the user's news begins. */
  from: string;
  /** By contractor: a customer's device catches up with each of them separately. */
  contractors?: Record<string, string>;
  /** By line, for those opened one by one since. */
  lines?: Record<string, string>;
}

export const firstLook = (today: string): LastLook => ({ from: addDays(today, -FIRST_LOOK_DAYS) });

type Source = HistoryEvent | Note;

export interface NewsLine {
  id: string;
  kind: NewsKind;
  order: Order;
  latest: Source;
  /** How many events or notes the line stands for, and the blocks that they concern. */
  count: number;
  blockIds: Set<string>;
}

export const isEvent = (source: Source): source is HistoryEvent => 'orderId' in source;

const byOthers = (records: Records, actor: Actor, { from }: LastLook) =>
  [...records.all('event'), ...records.all('note')].filter(
    ({ userId, receivedAt }) => receivedAt > from && userId !== actor.id,
  );

const orderOf = (records: Records, source: Source) =>
  isEvent(source) ? records.get('order', source.orderId) : orderOfBlock(records, source.blockId);

/** Like events of an order share a line. A hazard or a rejection never hides behind milder news. */
const lineIdOf = (source: Source) =>
  isEvent(source)
    ? [source.kind, source.orderId, source.detail?.verdict].join(':')
    : ['note', source.blockId, source.kind].join(':');

const weightOf = ({ latest }: NewsLine) => Number(latest.kind === 'hazard');

/** Hazards first, then the newest. */
export function newsFor(records: Records, actor: Actor, look: LastLook) {
  const kinds: readonly NewsKind[] = mayWriteOrders(actor) ? officeKinds : fieldKinds;
  const lines = new Map<string, NewsLine>();
  for (const source of byOthers(records, actor, look)) {
    const order = orderOf(records, source);
    if (!order || source.receivedAt <= (look.contractors?.[order.contractorId] ?? look.from))
      continue;
    const kind = kinds.find((each) => each === (isEvent(source) ? source.kind : 'note'));
    const id = lineIdOf(source);
    if (!kind || source.receivedAt <= (look.lines?.[id] ?? '')) continue;
    const line = lines.get(id) ?? {
      id,
      kind,
      order,
      latest: source,
      count: 0,
      blockIds: new Set(),
    };
    line.count++;
    if (source.blockId) line.blockIds.add(source.blockId);
    if (lastHeardFirst(source, line.latest) < 0) line.latest = source;
    lines.set(id, line);
  }
  return [...lines.values()].sort(
    (a, b) => weightOf(b) - weightOf(a) || lastHeardFirst(a.latest, b.latest),
  );
}

function lastHeardFirst(a: Source, b: Source) {
  return compareText(b.receivedAt, a.receivedAt) || compareText(b.createdAt, a.createdAt);
}

export const afterOpening = (look: LastLook, { id, latest }: NewsLine): LastLook => ({
  ...look,
  lines: { ...look.lines, [id]: latest.receivedAt },
});

export function afterSeeingAll(records: Records, actor: Actor, look: LastLook): LastLook {
  const contractors = { ...look.contractors };
  for (const source of byOthers(records, actor, look)) {
    const id = orderOf(records, source)?.contractorId;
    if (id && source.receivedAt > (contractors[id] ?? look.from))
      contractors[id] = source.receivedAt;
  }
  return { from: look.from, contractors };
}
