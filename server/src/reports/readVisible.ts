// The only way from the database into a file: every record passes the same filter as in sync.
import {
  groupBy,
  RecordSet,
  viewOf,
  type Actor,
  type Entity,
  type Records,
  type Write,
} from '@standmark/domain';
import type { Database } from '../db/connection';
import { SpaceRecords } from '../sync/spaceRecords';

export const measurements = ['qualityPlot', 'assessment'] as const;
export const everything = [...measurements, 'workLog', 'note', 'photo', 'event'] as const;

/** What a file needs from under its blocks. */
export type Children = readonly (typeof everything)[number][];

/** A block, or an order with all of its blocks. */
interface Part {
  entity: 'block' | 'order';
  id: string;
  spaceId: string;
}

function visibleAround(space: Records, actor: Actor, parts: Part[], children: Children) {
  const visible: Write[] = [];
  function add<E extends Entity>(entity: E, id: string) {
    const record = viewOf(space, actor, { entity, id });
    if (record) visible.push({ entity, id, record } as Write);
    return record;
  }
  const orderIds = new Set(parts.flatMap(({ entity, id }) => (entity === 'order' ? id : [])));
  const blockIds = parts.flatMap(({ entity, id }) =>
    entity === 'block' ? id : space.where('block', 'orderId', id).map((block) => block.id),
  );
  for (const block of blockIds.flatMap((id) => add('block', id) ?? [])) {
    orderIds.add(block.orderId);
    for (const entity of children)
      for (const { id } of space.where(entity, 'blockId', block.id)) add(entity, id);
  }
  const orders = [...orderIds].flatMap((id) => add('order', id) ?? []);
  const parties = orders.flatMap(({ contractorId, customerId }) => [contractorId, customerId]);
  for (const id of new Set([actor.companyId, ...parties])) add('company', id);
  return visible;
}

/** The actor's company, and these parts with their orders and parties. */
export async function readVisible(
  db: Database,
  actor: Actor,
  parts: Part[] = [],
  children: Children = [],
): Promise<Records> {
  const bySpace = groupBy(parts, ({ spaceId }) => spaceId);
  const visible = new RecordSet();
  for (const spaceId of new Set([actor.companyId, ...bySpace.keys()])) {
    const space = new SpaceRecords(db, spaceId);
    const here = bySpace.get(spaceId) ?? [];
    visible.apply(await space.settle(() => visibleAround(space, actor, here, children)));
  }
  return visible;
}
