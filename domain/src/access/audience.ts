import type { Module } from '../model/enums';
import type { Entity, Order, RecordOf } from '../model/records';
import { orderOfBlock, type Records, type Ref, type Write } from '../records/records';
import { isAdmin, isContractor, isCustomer, isPlanner, type Actor } from './actor';

/** From the narrowest to the widest. */
export const staffCircles = ['none', 'admins', 'planners', 'all'] as const;

/** Who sees a record, among the members of its space and the customers linked to it. */
export interface Audience {
  staff: (typeof staffCircles)[number];
  customerId: string | null;
  module: Module | null;
}

export const EVERY_CUSTOMER = '00000000-0000-0000-0000-000000000000';
const NOBODY: Audience = { staff: 'none', customerId: null, module: null };
const ALL_STAFF: Audience = { ...NOBODY, staff: 'all' };

function workAudience(order: Order | undefined, assignments: unknown[]): Audience {
  if (!order) return NOBODY;
  const { customerId, workType: module } = order;
  if (order.status !== 'draft')
    return { staff: assignments.length > 0 ? 'all' : 'planners', customerId, module };
  return order.recordedBy
    ? { staff: 'planners', customerId: null, module }
    : { staff: 'none', customerId, module };
}

const orderAudience = (records: Records, id: string) =>
  workAudience(records.get('order', id), records.where('assignment', 'orderId', id));

const blockAudience = (records: Records, id: string) =>
  workAudience(orderOfBlock(records, id), records.where('assignment', 'blockId', id));

export function audienceOf(records: Records, ref: Ref): Audience {
  const { entity, record } = { ...ref, record: records.get(ref.entity, ref.id) } as Write;
  if (!record) return NOBODY;
  switch (entity) {
    case 'company':
      // A contractor keeps a copy of each customer; only the customer's own has the link code.
      if (record.kind === 'contractor') return { ...ALL_STAFF, customerId: EVERY_CUSTOMER };
      return { ...ALL_STAFF, customerId: record.linkCode ? record.id : null };
    case 'user':
      return { ...ALL_STAFF, customerId: record.companyId };
    case 'invite':
      return {
        ...NOBODY,
        staff: 'admins',
        customerId: record.handedOverBy ? null : record.companyId,
      };
    case 'customerLink':
      return { ...ALL_STAFF, customerId: record.customerId };
    case 'resource':
      return ALL_STAFF;
    case 'order':
      return orderAudience(records, record.id);
    case 'block':
      return blockAudience(records, record.id);
    case 'event':
      return record.blockId
        ? blockAudience(records, record.blockId)
        : orderAudience(records, record.orderId);
    case 'photo':
      if (!record.ownerEntity || !record.ownerId) return NOBODY;
      return audienceOf(records, { entity: record.ownerEntity, id: record.ownerId });
    case 'note': {
      const both = blockAudience(records, record.blockId);
      if (!record.internal) return both;
      return record.byCompanyId === both.customerId
        ? { ...both, staff: 'none' }
        : { ...both, customerId: null };
    }
    default:
      return blockAudience(records, record.blockId);
  }
}

export function isInAudience(
  actor: Actor,
  { staff, customerId, module }: Audience,
  modules = actor.visibleModules,
) {
  if (module && !modules.includes(module)) return false;
  if (staff === 'admins' && !isAdmin(actor)) return false;
  if (isContractor(actor)) return staff === 'planners' ? isPlanner(actor) : staff !== 'none';
  return customerId === actor.companyId || customerId === EVERY_CUSTOMER;
}

/** Everyone who is in either. Only those who once saw a record are told that it is gone. */
export const widestAudience = (past: Audience, present: Audience): Audience => ({
  staff:
    staffCircles.indexOf(past.staff) > staffCircles.indexOf(present.staff)
      ? past.staff
      : present.staff,
  customerId: present.customerId ?? past.customerId,
  module: present.module ?? past.module,
});

export const hasHiddenFields = (actor: Actor, entity: Entity) =>
  entity === 'workLog' && isCustomer(actor);

/** Leaves out the fields that are not for this actor. */
export function redact<E extends Entity>(
  actor: Actor,
  entity: E,
  record: RecordOf<E>,
): RecordOf<E> {
  if (!hasHiddenFields(actor, entity)) return record;
  const { hours: _hours, ...shared } = record as RecordOf<'workLog'>;
  return shared as RecordOf<E>;
}

/** The record as the actor may see it, or nothing. */
export function viewOf<E extends Entity>(
  records: Records,
  actor: Actor,
  ref: { entity: E; id: string },
) {
  const record = records.get(ref.entity, ref.id);
  const photo = ref.entity === 'photo' ? records.get('photo', ref.id) : undefined;
  const isOwnLoosePhoto = photo?.userId === actor.id && !photo.ownerId;
  const visible = isOwnLoosePhoto || isInAudience(actor, audienceOf(records, ref));
  return record && visible ? redact(actor, ref.entity, record) : undefined;
}
