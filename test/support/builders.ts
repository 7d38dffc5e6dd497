// Small valid changes, and companies to try them in, on the real server or the fake.
import { randomUUID } from 'node:crypto';
import { addDays, changes } from '@standmark/domain';
import { localDay } from '@sync/localView';
import { found, hire, link } from '../../dev/demo/member';

export const inDays = (days) => addDays(localDay(new Date()), days);

/** About 2.3 ha. */
export const square = (lat = 62.24, lng = 25.74) => [
  { lat, lng },
  { lat, lng: lng + 0.003 },
  { lat: lat + 0.0013, lng: lng + 0.003 },
  { lat: lat + 0.0013, lng },
];

const create =
  (entity, defaults) =>
  (fields = {}) =>
    changes.create(entity, { id: randomUUID(), ...defaults, ...fields });

export const aResource = create('resource', {
  name: 'Harvester 1',
  type: 'harvester',
  module: 'harvesting',
});
export const anOrder = create('order', { workType: 'harvesting', dueDate: inDays(60) });
export const aBlock = create('block', { name: 'Ridge 1', boundary: square() });
export const anAssignment = create('assignment', { start: inDays(0), end: inDays(2) });
export const aLog = create('workLog', { date: inDays(0), hours: 8, quantity: 96 });
export const aPlot = create('qualityPlot', {
  lat: 62.2406,
  lng: 25.7415,
  radiusM: 5.64,
  stemCount: 12,
  damagedStems: 0,
  meanHeightM: 14,
});
export const aNote = create('note', { text: 'Power line along the east edge' });
export const anAssessment = create('assessment', { verdict: 'accepted' });

export const idOf = (change) => change.payload.id;

/** Someone new. Their subject is their name, as with a name typed at the dev sign-in. */
export function newPerson(signIn, label = 'Person') {
  const name = `${label} ${randomUUID().slice(0, 8)}`;
  return signIn({ subject: name, name });
}

/** A contractor with its three roles and a harvester, linked to a customer with its two. */
export async function setUpCompanies(
  signIn,
  names = { contractor: 'Test Harvesting', customer: 'Test Timber' },
) {
  const admin = await found(await newPerson(signIn, 'Admin'), 'contractor', {
    name: names.contractor,
  });
  const buyer = await found(await newPerson(signIn, 'Buyer'), 'customer', { name: names.customer });
  await link(admin, buyer);
  const harvester = aResource();
  await admin.save(harvester);
  return {
    admin,
    buyer,
    planner: await hire(admin, await newPerson(signIn, 'Planner'), 'planner'),
    field: await hire(admin, await newPerson(signIn, 'Operator'), 'field'),
    inspector: await hire(buyer, await newPerson(signIn, 'Inspector'), 'customer_inspector'),
    resourceId: idOf(harvester),
  };
}

/**
 * An order carried as far as `stage`: draft, received, assigned, planned, in_progress or done. The
 * last two concern its first block.
 */
export async function setUpJob(
  team,
  stage,
  { order: orderFields = {}, blocks: blockFields = [{}] } = {},
) {
  const order = anOrder({ contractorId: team.admin.companyId, ...orderFields });
  const orderId = idOf(order);
  const blocks = blockFields.map((fields, index) =>
    aBlock({
      orderId,
      name: `Ridge ${index + 1}`,
      boundary: square(62.24, 25.74 + 0.005 * index),
      ...fields,
    }),
  );
  const blockIds = blocks.map(idOf);
  const [blockId] = blockIds;
  const assignments = blockIds.map((id, index) =>
    anAssignment({
      blockId: id,
      resourceId: team.resourceId,
      start: inDays(3 * index),
      end: inDays(3 * index + 2),
    }),
  );
  const steps = {
    draft: () => team.inspector.save(order, ...blocks),
    received: () => team.inspector.save(changes.sendOrder(orderId)),
    assigned: () => team.planner.save(...assignments),
    planned: () => team.planner.save(changes.acceptOrder(orderId)),
    in_progress: () => team.field.save(changes.startBlock(blockId)),
    done: () => team.field.save(aLog({ blockId }), changes.finishBlock(blockId)),
  };
  for (const [name, step] of Object.entries(steps)) {
    await step();
    if (name === stage) break;
  }
  return { orderId, blockId, blockIds, assignmentIds: assignments.map(idOf) };
}
