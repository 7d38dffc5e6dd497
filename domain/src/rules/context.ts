// What every rule is given, and the steps that most of them share.
import { dequal } from 'dequal';
import type { z } from 'zod';
import type { Actor } from '../access/actor';
import { audienceOf, isInAudience, redact, viewOf } from '../access/audience';
import type { EventKind } from '../model/enums';
import { byId } from '../model/payloads';
import type { Change } from '../model/protocol';
import type { Entity, HistoryEvent, RecordOf } from '../model/records';
import { parseOrRefuse, refusal } from '../model/refusal';
import { withoutNulls } from '../model/values';
import type { Overlay } from '../records/overlay';
import type { Records, Ref } from '../records/records';
import { childrenOf } from '../records/tree';

/** All that a rule may know besides the records. */
export interface Situation {
  actor: Actor;
  now: string;
  today: string;
  newId(): string;
  /** The next free order number. A device has none to give. */
  orderNumber?: number;
}

export interface Context extends Situation {
  records: Overlay;
  madeAt: string;
}

/** Writes to `context.records` and returns the record that the change is about, or throws a Refusal. */
export type Rule = (context: Context, change: Change) => Ref | undefined;
export type Rules = Partial<Record<Change['op'], Rule>>;

export function allow(permitted: boolean) {
  if (!permitted) throw refusal('forbidden');
}

export const conflict = ({ records, actor }: Context, ref: Ref) =>
  refusal('conflict', { record: viewOf(records, actor, ref) });

export interface Viewpoint {
  records: Records;
  actor: Actor;
}

/** A record within the actor's reach. Work queued before a module was switched off still arrives. */
export function find<E extends Entity>(
  { records, actor }: Viewpoint,
  entity: E,
  id: string,
): RecordOf<E> {
  const record = records.get(entity, id);
  if (record && isInAudience(actor, audienceOf(records, { entity, id }), actor.ownModules))
    return record;
  throw refusal('not_found');
}

export const subjectId = (change: Change) => parseOrRefuse(byId, change.payload).id;

const same = (a: unknown, b: unknown) => dequal(a ?? null, b ?? null);

/** A client may send the whole record back. Only the fields that differ in it are edits. */
export const alters = ({ payload }: Change, stored: Change['payload'], fields: string[]) =>
  fields.some((field) => field in payload && !same(payload[field], stored[field]));

/** Whether someone else has changed the field since the device saw it. */
export const isStale = ({ base }: Change, stored: Change['payload'], field: string) =>
  base != null && field in base && !same(base[field], stored[field]);

/** The record with the change's fields merged in, unless someone else changed one of them first. */
export function merge<E extends Entity, Schema extends z.ZodObject>(
  context: Context,
  entity: E,
  current: RecordOf<E>,
  schema: Schema,
  change: Change,
): Omit<RecordOf<E>, keyof z.output<Schema>> & z.output<Schema> {
  const { payload } = change;
  const stored: Record<string, unknown> = current;
  const edited = Object.keys(schema.shape).filter((field) => payload[field] !== undefined);
  const edits = Object.fromEntries(edited.map((field) => [field, payload[field]]));
  const values = parseOrRefuse(schema, { ...current, ...edits });
  const isContested = (field: string) =>
    isStale(change, stored, field) && !same(values[field], stored[field]);
  if (edited.some(isContested)) throw conflict(context, { entity, id: current.id });
  return { ...current, ...values };
}

/**
 * The rule for a create. The same record a second time, as from a double tap, succeeds and does
 * nothing; other values under a taken id are a conflict.
 */
export function creating<Schema extends z.ZodType<{ id: string }>>(
  entity: Entity,
  schema: Schema,
  create: (context: Context, input: z.output<Schema>, change: Change) => Ref,
): Rule {
  // A change is run again whenever the records under it change, and a boundary is slow to check.
  const parsed = new WeakMap<Change, z.output<Schema>>();
  return (context, change) => {
    const input = parsed.get(change) ?? parseOrRefuse(schema, withoutNulls(change.payload));
    parsed.set(change, input);
    const stored = context.records.get(entity, input.id);
    if (!stored) return create(context, input, change);
    // Comparing a hidden field would tell the actor when they had guessed it.
    const existing: Record<string, unknown> = redact(context.actor, entity, stored);
    const ref = { entity, id: input.id };
    if (existing.userId !== context.actor.id) find(context, entity, input.id);
    const isRepeat = Object.entries(input).every(
      ([field, value]) => field === 'photos' || same(value, existing[field]),
    );
    if (!isRepeat) throw conflict(context, ref);
    return ref;
  };
}

export function removeWithChildren(records: Overlay, ref: Ref): Ref {
  for (const child of childrenOf(records, ref)) removeWithChildren(records, child);
  return records.remove(ref.entity, ref.id);
}

export const authorship = ({ actor, madeAt }: Context) => ({
  userId: actor.id,
  userName: actor.name,
  byCompanyId: actor.companyId,
  createdAt: madeAt,
});

export function addToHistory(
  context: Context,
  kind: EventKind,
  { orderId, blockId }: Pick<HistoryEvent, 'orderId' | 'blockId'>,
  detail?: HistoryEvent['detail'],
) {
  context.records.put('event', {
    id: context.newId(),
    kind,
    orderId,
    blockId,
    detail,
    ...authorship(context),
    receivedAt: context.now,
  });
}
