import { limits, type Change } from '@standmark/domain';
import type { PendingChange } from '@repositories/outbox';
import { isFinal } from '@services/http';
import { answered, isQueued, type Entries } from './queue';
import { heldChanges, withChildrenWaiting } from './refusals';
import type { ServerLink } from './serverLink';

/** Compressed, under 10 s at 100 kbit/s. Each failed attempt halves it, down to a single change. */
const BATCH_BYTES = 256_000;

/** The queue, without what waits for a refused create. */
export function readyToSend(entries: Entries) {
  const held = heldChanges(entries);
  return entries.filter((entry) => isQueued(entry) && !held.has(entry.change.id));
}

function firstBatch(ready: Entries, most: number) {
  let room = BATCH_BYTES / 2 ** (ready[0]?.attempts ?? 0);
  const batch: Change[] = [];
  for (const { change } of ready.slice(0, most)) {
    room -= JSON.stringify(change).length;
    if (room < 0 && batch.length > 0) break;
    batch.push(change);
  }
  return batch;
}

function send(link: ServerLink, batch: Change[]) {
  const ids = new Set(batch.map(({ id }) => id));
  const inBatch = ({ change }: PendingChange) => ids.has(change.id);
  return link.call({
    request: (api, seen) => api.push(batch, seen),
    concerns: inBatch,
    onReply(entries, results) {
      const byId = new Map(results.map((result) => [result.id, result]));
      const after = entries.map((entry) => {
        const result = byId.get(entry.change.id);
        return result ? answered(entry, result, link.replica.services.clock()) : entry;
      });
      return withChildrenWaiting(after, inBatch).filter(inBatch);
    },
  });
}

/** Sends the queue in order. `answeredIds` keeps a cycle from sending any change twice. */
export async function pushChanges(link: ServerLink, answeredIds: Set<string>) {
  let most: number = limits.changesPerBatch;
  for (;;) {
    const ready = readyToSend(link.replica.outbox.entries);
    const batch = firstBatch(
      ready.filter(({ change }) => !answeredIds.has(change.id)),
      most,
    );
    if (batch.length === 0) return;
    try {
      await send(link, batch);
      for (const { id } of batch) answeredIds.add(id);
    } catch (error) {
      if (!isFinal(error) || batch.length === 1) throw error;
      // Refused as a whole. Halving ends at a single change, which gets an answer of its own.
      most = Math.ceil(batch.length / 2);
    }
  }
}
