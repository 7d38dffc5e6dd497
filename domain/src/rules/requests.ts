// Builders for the changes that a device queues, and what can be read off one.
import { dequal } from 'dequal';
import type { z } from 'zod';
import type * as payloads from '../model/payloads';
import type { ChangeRequest } from '../model/protocol';
import type { NewPhoto } from '../model/inputs';
import type { Entity, RecordOf } from '../model/records';
import type { Ref } from '../records/records';

interface NewRecords {
  resource: typeof payloads.newResource;
  order: typeof payloads.newOrder;
  block: typeof payloads.newBlock;
  assignment: typeof payloads.newAssignment;
  workLog: typeof payloads.newWorkLog;
  qualityPlot: typeof payloads.newPlot;
  note: typeof payloads.newNote;
}

type Edits<E extends Entity> = { [Field in keyof RecordOf<E>]?: unknown } & { photos?: NewPhoto[] };

const move = (entity: Entity, payload: ChangeRequest['payload']): ChangeRequest => ({
  entity,
  op: 'update',
  payload,
});

export const changes = {
  create: <E extends keyof NewRecords>(
    entity: E,
    payload: z.input<NewRecords[E]>,
  ): ChangeRequest => ({ entity, op: 'create', payload }),

  /** Sends only what differs from `seen`, the record as it was when the person began to edit. */
  update<E extends Entity>(entity: E, seen: RecordOf<E>, edits: Edits<E>): ChangeRequest {
    const had: Record<string, unknown> = seen;
    const differing = Object.entries(edits).filter(
      ([field, value]) => !dequal(value ?? null, had[field] ?? null),
    );
    return {
      entity,
      op: 'update',
      payload: {
        ...Object.fromEntries(differing.map(([field, value]) => [field, value ?? null])),
        id: seen.id,
      },
      base: Object.fromEntries(differing.map(([field]) => [field, had[field] ?? null])),
    };
  },

  remove: (entity: Entity, id: string): ChangeRequest => ({
    entity,
    op: 'delete',
    payload: { id },
  }),
  sendOrder: (id: string, blockIds?: string[]) =>
    move('order', { id, status: 'received', blockIds }),
  acceptOrder: (id: string) => move('order', { id, status: 'planned' }),
  rejectOrder: (id: string, rejectReason: string) =>
    move('order', { id, status: 'rejected', rejectReason }),
  startBlock: (id: string) => move('block', { id, state: 'in_progress' }),
  finishBlock: (id: string) => move('block', { id, state: 'done' }),
  shelveBlock: (id: string, shelvedReason: string) => move('block', { id, shelvedReason }),
  unshelveBlock: (id: string) => move('block', { id, shelvedReason: null }),
};

const parentFields: Partial<Record<ChangeRequest['entity'], [Entity, string]>> = {
  order: ['company', 'contractorId'],
  block: ['order', 'orderId'],
  photo: ['photo', 'id'],
};

/** The existing record that a change hangs on: its subject or, for a create, its parent. */
export function anchorOf({ entity, op, payload }: ChangeRequest): Ref | undefined {
  if (entity === 'plan') return undefined;
  const [anchor, field] =
    op === 'create' ? (parentFields[entity] ?? ['block', 'blockId']) : [entity, 'id'];
  const id = payload[field];
  return typeof id === 'string' ? { entity: anchor, id: id.toLowerCase() } : undefined;
}
