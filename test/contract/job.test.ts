import assert from 'node:assert/strict';
import { it } from 'node:test';
import { changes } from '@standmark/domain';
import {
  aBlock,
  aLog,
  anAssessment,
  anAssignment,
  anOrder,
  aNote,
  aPlot,
  aResource,
  idOf,
  inDays,
  setUpCompanies,
  setUpJob,
  square,
} from '../support/builders';
import { onBothBackends, refusedWith } from './backends';

onBothBackends('A job', (signIn) => {
  it('goes from an order to a verdict that the customer reads', async () => {
    const team = await setUpCompanies(signIn);
    const { orderId, blockId } = await setUpJob(team, 'done', {
      order: { targets: { stemsPerHaMin: 900 } },
    });
    await team.field.save(
      aPlot({ blockId, stemCount: 12, damagedStems: 1 }),
      aPlot({ blockId, stemCount: 0 }),
    );
    await team.inspector.save(
      aPlot({ blockId, stemCount: 9, radiusM: 3.99, stripRoadWidthM: 4.2 }),
    );
    await team.planner.save(
      anAssessment({ blockId, verdict: 'accepted_remarks', comment: 'Bark damage' }),
    );

    const seen = await team.inspector.records();
    const [assessment] = seen.all('assessment');
    assert.deepEqual(
      [
        seen.get('order', orderId).status,
        seen.get('order', orderId).number,
        seen.get('block', blockId).state,
      ],
      ['completed', 1, 'assessed'],
    );
    assert.deepEqual(
      [
        assessment.avgStemsPerHa,
        assessment.damagePct,
        assessment.avgStripRoadM,
        assessment.plotCount,
        assessment.targets,
        assessment.verdict,
      ],
      [1000, 100 / 21, 4.2, 3, { stemsPerHaMin: 900 }, 'accepted_remarks'],
    );
  });

  it('needs a block to be sent, and cannot be edited after that', async () => {
    const team = await setUpCompanies(signIn);
    const empty = anOrder({ contractorId: team.admin.companyId });
    await refusedWith(
      team.inspector.save(empty, changes.sendOrder(idOf(empty))),
      422,
      'order_needs_block',
    );
    const { orderId, blockId } = await setUpJob(team, 'received');
    for (const change of [
      { entity: 'order', op: 'update', payload: { id: orderId, notes: 'Late' } },
      aBlock({ orderId }),
      changes.remove('block', blockId),
      changes.remove('order', orderId),
    ]) {
      await refusedWith(team.inspector.save(change), 422, 'order_not_draft');
    }
  });

  it('names the field that is wrong', async () => {
    const team = await setUpCompanies(signIn);
    const { orderId } = await setUpJob(team, 'draft');
    const { fields } = await refusedWith(
      team.inspector.save(aBlock({ orderId, boundary: square().slice(0, 2), areaHa: 0 })),
      422,
      'invalid',
    );
    assert.deepEqual(fields, {
      areaHa: 'The area must be greater than 0 and at most 10,000 ha',
      boundary: 'A boundary needs at least 3 points',
    });
  });

  it('is accepted only when every block is assigned, and started only after that', async () => {
    const team = await setUpCompanies(signIn);
    const { orderId, blockIds } = await setUpJob(team, 'received', { blocks: [{}, {}] });
    const [first, second] = blockIds.map((blockId) =>
      anAssignment({ blockId, resourceId: team.resourceId }),
    );
    await refusedWith(
      team.planner.save(first, changes.acceptOrder(orderId)),
      422,
      'blocks_unassigned',
    );
    await refusedWith(team.field.save(changes.startBlock(blockIds[0])), 422, 'order_not_accepted');
    await team.planner.save(second, changes.acceptOrder(orderId));
    await team.field.save(changes.startBlock(blockIds[0]));
    await refusedWith(team.field.save(changes.finishBlock(blockIds[0])), 422, 'block_needs_log');
    await team.field.save(
      aLog({ blockId: blockIds[0] }),
      changes.finishBlock(blockIds[0]),
      changes.startBlock(blockIds[0]),
    );
    const seen = await team.planner.records();
    assert.deepEqual(
      [seen.get('order', orderId).status, ...blockIds.map((id) => seen.get('block', id).state)],
      ['in_progress', 'done', 'assigned'],
    );
  });

  it('frees its assignments when it is rejected, and a late accept is a conflict', async () => {
    const team = await setUpCompanies(signIn);
    const { orderId, blockId } = await setUpJob(team, 'assigned');
    await team.planner.save(changes.rejectOrder(orderId, 'Too far'));
    const { record } = await refusedWith(
      team.admin.save(changes.acceptOrder(orderId)),
      409,
      'conflict',
    );
    const seen = await team.inspector.records();
    assert.deepEqual(
      [record.rejectReason, seen.all('assignment'), seen.get('block', blockId).state],
      ['Too far', [], 'open'],
    );
    await refusedWith(
      team.planner.save(anAssignment({ blockId, resourceId: team.resourceId })),
      422,
      'order_rejected',
    );
  });

  it('keeps the plots, logs and notes of a rejected order as they are', async () => {
    const team = await setUpCompanies(signIn);
    const { orderId, blockId } = await setUpJob(team, 'received');
    const entries = [aPlot, aLog, aNote].map((build) => build({ blockId }));
    await team.planner.save(...entries, changes.rejectOrder(orderId, 'Too far'));
    for (const entry of entries) {
      for (const op of ['update', 'delete'])
        await refusedWith(team.planner.save({ ...entry, op }), 422, 'order_rejected');
    }
  });

  it('takes only an active resource of its module, with the end not before the start', async () => {
    const team = await setUpCompanies(signIn);
    const { blockId } = await setUpJob(team, 'received');
    const [idle, crew] = [
      aResource({ status: 'inactive' }),
      aResource({ type: 'crew', module: 'management' }),
    ];
    await team.planner.save(idle, crew);
    await refusedWith(
      team.planner.save(anAssignment({ blockId, resourceId: idOf(idle) })),
      422,
      'resource_inactive',
    );
    await refusedWith(
      team.planner.save(anAssignment({ blockId, resourceId: idOf(crew) })),
      422,
      'resource_module',
    );
    await refusedWith(
      team.planner.save(anAssignment({ blockId, resourceId: team.resourceId, start: inDays(3) })),
      422,
      'invalid',
    );
  });

  it('keeps a resource with future work, and the name of one with only past work', async () => {
    const team = await setUpCompanies(signIn);
    const {
      assignmentIds: [id],
    } = await setUpJob(team, 'planned');
    await refusedWith(
      team.admin.save(changes.remove('resource', team.resourceId)),
      422,
      'resource_has_work',
    );
    await team.admin.save(
      { entity: 'assignment', op: 'update', payload: { id, start: inDays(-5), end: inDays(-2) } },
      changes.remove('resource', team.resourceId),
    );
    assert.equal((await team.admin.records()).get('assignment', id).resourceName, 'Harvester 1');
  });

  it('is assessed only when done, with 3 plots and some stems', async () => {
    const team = await setUpCompanies(signIn);
    const { blockId } = await setUpJob(team, 'in_progress');
    const assess = (...first) => team.field.save(...first, anAssessment({ blockId }));
    const emptyPlot = () => aPlot({ blockId, stemCount: 0 });
    await refusedWith(assess(), 422, 'block_not_done');
    await refusedWith(
      assess(aLog({ blockId }), changes.finishBlock(blockId), emptyPlot(), emptyPlot()),
      422,
      'plots_required',
    );
    await refusedWith(assess(emptyPlot()), 422, 'no_stems');
    await refusedWith(
      team.inspector.save(aPlot({ blockId }), anAssessment({ blockId })),
      403,
      'forbidden',
    );
    assert.equal((await assess())[0].avgStemsPerHa, 300);
  });
});
