import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { assessmentChange, changes, planChange } from '@standmark/domain';
import {
  aLog,
  anAssessment,
  anAssignment,
  aNote,
  aPlot,
  aResource,
  idOf,
  inDays,
  setUpCompanies,
  setUpJob,
} from '../support/builders';
import { onBothBackends, refusedWith } from './backends';

const pull = async (member, since) => (await member.api.pull({ since })).body;

onBothBackends('Changes and sync', (signIn) => {
  it('applies a repeated change once', async () => {
    const { admin } = await setUpCompanies(signIn);
    const create = { ...aResource(), id: randomUUID() };
    await admin.save(create, changes.remove('resource', idOf(create)));
    await admin.save(create);
    assert.equal((await admin.records()).get('resource', idOf(create)), undefined);
  });

  it('numbers work by date, however long ago the work before it was', async () => {
    const team = await setUpCompanies(signIn);
    const { blockId } = await setUpJob(team, 'received');
    const sequences = [];
    for (const day of [-400, -300, 5, 10, -350].map(inDays)) {
      const work = anAssignment({ blockId, resourceId: team.resourceId, start: day, end: day });
      sequences.push((await team.planner.save(work))[0].sequence);
    }
    assert.deepEqual(sequences, [1, 2, 3, 4, 2]);
  });

  it('merges different fields, and answers a clash with the server’s record', async () => {
    const { admin, planner, resourceId } = await setUpCompanies(signIn);
    const seen = (await admin.records()).get('resource', resourceId);
    await admin.save(changes.update('resource', seen, { name: 'Ponsse' }));
    await planner.save(changes.update('resource', seen, { status: 'inactive' }));
    const { record, message } = await refusedWith(
      planner.save(changes.update('resource', seen, { name: 'Komatsu' })),
      409,
      'conflict',
    );
    assert.deepEqual(
      [record.name, record.status, message],
      ['Ponsse', 'inactive', 'Changed by someone else — reloaded'],
    );
  });

  it('keeps drafts from the contractor, and hours, lists and internal notes from the customer', async () => {
    const team = await setUpCompanies(signIn);
    const draft = await setUpJob(team, 'draft');
    const { orderId, blockId } = await setUpJob(team, 'done');
    await team.field.save(aNote({ blockId, internal: true, photoIds: [randomUUID()] }));
    await refusedWith(team.planner.save(changes.acceptOrder(draft.orderId)), 404, 'not_found');
    assert.deepEqual(
      (await team.admin.records()).all('order').map(({ id }) => id),
      [orderId],
    );

    const seen = await team.buyer.records();
    const [log] = seen.all('workLog');
    assert.deepEqual([log.quantity, log.hours, log.userName], [96, undefined, team.field.name]);
    assert.deepEqual(
      [
        seen.all('resource'),
        seen.all('note'),
        seen.all('photo'),
        seen.where('user', 'companyId', team.admin.companyId),
      ],
      [[], [], [], []],
    );
  });

  it('takes a block from a field user with its last assignment, and still takes their log', async () => {
    const team = await setUpCompanies(signIn);
    const { orderId, blockId, assignmentIds } = await setUpJob(team, 'planned');
    const { cursor } = await pull(team.field);
    await team.planner.save(changes.remove('assignment', assignmentIds[0]));
    const { removed } = await pull(team.field, cursor);
    assert.deepEqual(
      [removed.order, removed.block, removed.assignment],
      [[orderId], [blockId], assignmentIds],
    );

    const log = aLog({ blockId });
    assert.deepEqual(await team.field.save(log), [{ id: idOf(log) }]);
    const seen = await team.planner.records();
    assert.deepEqual(
      [
        seen.get('workLog', idOf(log)).hours,
        seen.get('block', blockId).state,
        seen.get('order', orderId).status,
      ],
      [8, 'open', 'planned'],
    );
  });

  it('resets a device when its user’s modules change', async () => {
    const team = await setUpCompanies(signIn);
    const { blockId } = await setUpJob(team, 'planned');
    const { cursor } = await pull(team.field);
    await team.admin.save({
      entity: 'user',
      op: 'update',
      payload: { id: team.field.id, modules: ['management'] },
    });
    const page = await pull(team.field, cursor);
    assert.deepEqual([page.reset, page.records.block], [true, undefined]);
    await refusedWith(team.field.save(aLog({ blockId })), 404, 'not_found');
  });

  it('applies a plan change whole, or not at all', async () => {
    const team = await setUpCompanies(signIn);
    await setUpJob(team, 'planned', { blocks: [{}, {}] });
    const seen = await team.planner.records();
    const [first, second] = seen.all('assignment');
    const put = [{ ...first, end: inDays(20) }];
    await refusedWith(
      team.planner.save(
        planChange(seen, { put: [...put, { ...second, resourceId: randomUUID() }] }),
      ),
      404,
      'not_found',
    );
    await team.admin.save(changes.update('assignment', second, { end: inDays(30) }));
    await refusedWith(team.planner.save(planChange(seen, { put })), 409, 'conflict');
    assert.deepEqual((await team.planner.records()).get('assignment', first.id), first);
  });

  it('assesses only the plots that the assessor saw, and then locks just those', async () => {
    const team = await setUpCompanies(signIn);
    const { blockId } = await setUpJob(team, 'done');
    const [theirs, ...ours] = [
      ...(await team.inspector.save(aPlot({ blockId }))),
      ...(await team.field.save(aPlot({ blockId }), aPlot({ blockId }))),
    ];
    const assess = (plots) =>
      team.planner.save(assessmentChange(anAssessment({ blockId }).payload, plots));
    await refusedWith(team.admin.save(changes.remove('qualityPlot', theirs.id)), 403, 'not_author');
    const [edited] = await team.inspector.save(
      changes.update('qualityPlot', theirs, { stemCount: 6 }),
    );
    await refusedWith(assess([theirs, ...ours]), 409, 'conflict');
    assert.equal((await assess([edited, ...ours]))[0].avgStemsPerHa, 1000);

    await refusedWith(
      team.field.save(changes.remove('qualityPlot', ours[0].id)),
      422,
      'plot_locked',
    );
    const [late] = await team.field.save(aPlot({ blockId }));
    await team.admin.save(changes.remove('qualityPlot', late.id));
    const kinds = (await team.inspector.records()).all('event').map(({ kind }) => kind);
    assert.deepEqual(kinds.filter((kind) => kind.startsWith('plot')).sort(), [
      'plot_deleted',
      'plot_edited',
    ]);
  });
});
