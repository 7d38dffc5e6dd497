import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  areasDisagree,
  blocksToAssign,
  changes,
  drawnArea,
  everyOrder,
  historyOf,
  isOverdue,
  listOrders,
  passesOrderFilter,
} from '@standmark/domain';
import { anAssignment, inDays, setUpJob, square } from '../../../../test/support/builders';
import { setUpRejectedJob } from '../../../../test/support/rejectedJob';
import { office, viewpointOf } from './office';

const dueIn = (days) => ({ order: { dueDate: inDays(days) } });

test('an order is overdue from the day after its due date, unless the rest is shelved', async () => {
  const team = await office();
  const { orderId, blockIds } = await setUpJob(team, 'done', { ...dueIn(0), blocks: [{}, {}] });
  async function isOverdueIn(days) {
    const records = await team.planner.records();
    return isOverdue(records, records.get('order', orderId), inDays(days));
  }
  assert.deepEqual([await isOverdueIn(0), await isOverdueIn(1)], [false, true]);
  await team.planner.save(changes.shelveBlock(blockIds[1], 'Nesting season'));
  assert.equal(await isOverdueIn(1), false);
});

test('a planned order that loses an assignment is flagged until the block is shelved', async () => {
  const team = await office();
  const { orderId, blockId, assignmentIds } = await setUpJob(team, 'planned');
  async function standing() {
    const records = await team.planner.records();
    const order = records.get('order', orderId);
    return [order.status, blocksToAssign(records, order).length];
  }
  await team.planner.save(changes.remove('assignment', assignmentIds[0]));
  assert.deepEqual(await standing(), ['planned', 1]);
  await team.planner.save(changes.shelveBlock(blockId, 'Road closed'));
  assert.deepEqual(await standing(), ['planned', 0]);
});

test('the list puts what needs someone first, and its filters combine', async () => {
  const team = await office();
  const jobs = {
    closed: await setUpJob(team, 'done', dueIn(-9)),
    running: await setUpJob(team, 'planned', dueIn(5)),
    rework: await setUpRejectedJob(team),
    late: await setUpJob(team, 'in_progress', dueIn(-2)),
    oldDraft: await setUpJob(team, 'draft', dueIn(-30)),
    toAnswer: await setUpJob(team, 'received', { order: { workType: 'management' } }),
  };
  const { records, actor } = await viewpointOf(team.inspector);
  const listed = (filter) =>
    listOrders(records, inDays(0))
      .filter((summary) => passesOrderFilter(actor, summary, { ...everyOrder, ...filter }))
      .map(({ id }) => Object.keys(jobs).find((name) => jobs[name].orderId === id));
  assert.deepEqual(listed({}), ['toAnswer', 'late', 'rework', 'oldDraft', 'running', 'closed']);
  assert.deepEqual(listed({ flags: ['overdue'] }), ['late']);
  assert.deepEqual(listed({ statuses: ['received', 'planned'], workTypes: ['harvesting'] }), [
    'running',
  ]);
  assert.deepEqual(listed({ partyIds: [team.admin.companyId], flags: ['rework'] }), ['rework']);
  assert.deepEqual(listed({ partyIds: [team.buyer.companyId] }), []);
});

test('an order’s history folds one change to the plan into one line', async () => {
  const team = await office();
  const { orderId, blockIds } = await setUpJob(team, 'received', { blocks: [{}, {}, {}] });
  const put = blockIds.map(
    (blockId) => anAssignment({ blockId, resourceId: team.resourceId }).payload,
  );
  await team.planner.save({ entity: 'plan', op: 'update', payload: { put } });
  await team.planner.save(changes.acceptOrder(orderId));
  const lines = historyOf(await team.inspector.records(), orderId);
  assert.deepEqual(
    lines.map(({ event, events }) => [event.kind, events]),
    [
      ['order_accepted', 1],
      ['assigned', 3],
      ['order_sent', 1],
    ],
  );
});

test('the area follows a boundary of three points, and is doubted beyond 10 %', () => {
  assert.equal(drawnArea({ boundary: square().slice(0, 2) }), undefined);
  assert.equal(drawnArea({ boundary: square() }), 2.26);
  assert.deepEqual(
    [1.79, 1.8, 2.2, 2.21].map((stated) => areasDisagree(stated, 2)),
    [true, false, false, true],
  );
});
