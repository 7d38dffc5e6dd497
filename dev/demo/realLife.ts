// What did not go to plan in the demo: pins, a shelved block, an order by phone and rework.
import { randomUUID } from 'node:crypto';
import { addDays, changes, needsRework, type Block } from '@standmark/domain';
import type { Member } from './member';
import { workSpecs } from './orderBook';
import { district, outline, type Between } from './terrain';

type People = Record<'admin' | 'planner' | 'operator', Member>;

const pinsOn = ({ id: blockId, boundary }: Block) => [
  changes.create('note', {
    id: randomUUID(),
    blockId,
    kind: 'hazard',
    text: 'A power line crosses this corner. Keep the crane 15 m away.',
    ...boundary[0],
  }),
  changes.create('note', {
    id: randomUUID(),
    blockId,
    kind: 'landing',
    text: 'Room for two stacks, and a lorry can turn.',
    ...boundary[4],
  }),
  changes.create('note', {
    id: randomUUID(),
    blockId,
    kind: 'protected',
    text: 'A spring. Keep 20 m away.',
    ...boundary[7],
  }),
];

async function takeOrderByPhone({ admin, planner }: People, between: Between, today: string) {
  const customer = await admin.api.addCustomer({ name: 'Hill Farm' });
  const id = randomUUID();
  await planner.save(
    changes.create('order', {
      id,
      customerId: customer.id,
      workType: 'harvesting',
      dueDate: addDays(today, 45),
      notes: 'Storm damage behind the barn.',
      targets: workSpecs.harvesting.targets,
    }),
    changes.create('block', {
      id: randomUUID(),
      orderId: id,
      name: 'Home Wood',
      boundary: outline(between, district.toLatLng({ x: -1500, y: -8000 }), 2.4),
    }),
    changes.sendOrder(id),
  );
}

export async function addRealLife(people: People, between: Between, today: string) {
  const { planner, operator } = people;
  const records = await operator.records();
  const blocks = records.all('block').sort((a, b) => a.name.localeCompare(b.name));
  const underWay = blocks.filter(({ state }) => state === 'in_progress');
  const [rejected] = blocks.filter((block) => needsRework(records, block));
  const waiting = blocks.findLast(({ state }) => state === 'assigned');
  const firstOrder = records.get('order', rejected?.orderId);
  if (!rejected || !firstOrder || !waiting)
    throw new Error('The demo lacks a rejected or an assigned block');

  await planner.save(
    ...[...underWay, rejected].flatMap(pinsOn),
    changes.shelveBlock(waiting.id, 'The ground is too soft until it freezes.'),
  );
  await operator.save(
    ...underWay.map(({ id: blockId }) =>
      changes.create('note', {
        id: randomUUID(),
        blockId,
        internal: true,
        text: 'The fuel tank is behind the first stack.',
      }),
    ),
  );
  const id = randomUUID();
  await planner.save(
    changes.create('order', {
      ...firstOrder,
      id,
      reworkOf: rejected.id,
      dueDate: addDays(today, 30),
      notes: 'Thin again to the target density.',
    }),
    changes.create('block', { ...rejected, id: randomUUID(), orderId: id, expectedQuantity: null }),
    changes.sendOrder(id),
  );
  await takeOrderByPhone(people, between, today);
}
