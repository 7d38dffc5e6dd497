// The only way from the database into a file: every record passes the same filter as in sync.
import {
  isContractor,
  RecordSet,
  viewOf,
  type Actor,
  type Entity,
  type Records,
  type Write,
} from '@standmark/domain';
import type { Database } from '../db/connection';
import { blocksMeasuredIn, blocksWorkedIn } from '../db/reports';
import { spacesOf } from '../db/spaces';
import { spaceOf } from '../sync/locate';
import { SpaceRecords } from '../sync/spaceRecords';
import type { Subject } from './job';

const measurements = ['qualityPlot', 'assessment'] as const;
const everything = [...measurements, 'workLog', 'note', 'photo', 'event'] as const;

/** What each kind of file needs from under its blocks. */
const childrenFor = {
  block: everything,
  order: everything,
  workLogs: ['workLog'],
  quality: measurements,
  geojson: measurements,
} as const;

async function blockIdsFor(
  db: Database,
  spaceId: string,
  space: SpaceRecords,
  actor: Actor,
  subject: Subject,
) {
  const under = (order: { id: string }) =>
    space.where('block', 'orderId', order.id).map(({ id }) => id);
  const ownOrders = () =>
    isContractor(actor) ? space.all('order') : space.where('order', 'customerId', actor.companyId);
  switch (subject.kind) {
    case 'block':
      return [subject.id];
    case 'order':
      return space.settle(() => under(subject));
    case 'workLogs':
      return blocksWorkedIn(db, spaceId, subject.period);
    case 'quality':
      return blocksMeasuredIn(db, spaceId, subject.period);
    case 'geojson':
      return space.settle(() => ownOrders().flatMap(under));
  }
}

function visibleAround(space: Records, actor: Actor, subject: Subject, blockIds: string[]) {
  const visible: Write[] = [];
  function add<E extends Entity>(entity: E, id: string) {
    const record = viewOf(space, actor, { entity, id });
    if (record) visible.push({ entity, id, record } as Write);
    return record;
  }
  const orderIds = new Set(subject.kind === 'order' ? [subject.id] : []);
  for (const block of blockIds.flatMap((id) => add('block', id) ?? [])) {
    orderIds.add(block.orderId);
    for (const entity of childrenFor[subject.kind])
      for (const { id } of space.where(entity, 'blockId', block.id)) add(entity, id);
  }
  const orders = [...orderIds].flatMap((id) => add('order', id) ?? []);
  const parties = orders.flatMap(({ contractorId, customerId }) => [contractorId, customerId]);
  for (const id of new Set([actor.companyId, ...parties])) add('company', id);
  return visible;
}

export async function readVisible(db: Database, actor: Actor, subject: Subject): Promise<Records> {
  const spaceIds =
    'id' in subject
      ? [actor.companyId, await spaceOf(db, actor, { entity: subject.kind, id: subject.id })]
      : await spacesOf(db, actor);
  const visible = new RecordSet();
  for (const spaceId of new Set(spaceIds)) {
    const space = new SpaceRecords(db, spaceId);
    const blockIds = await blockIdsFor(db, spaceId, space, actor, subject);
    visible.apply(await space.settle(() => visibleAround(space, actor, subject, blockIds)));
  }
  return visible;
}
