// The companies, people and jobs that each history starts with.
import { changes } from '@standmark/domain';
import { found, hire, link } from '../../dev/demo/member';
import * as make from '../support/builders';
import { workTypes } from './deeds';
import { diceFor } from './dice';

/** Two contractors with a shared customer. The first also has a customer that only phones. */
async function gatherCast(signIn) {
  const person = (label) => make.newPerson(signIn, label);
  const founder = async (label, kind) =>
    found(await person(label), kind, { name: `${label}'s company`, modules: workTypes });
  const admin = await founder('Admin', 'contractor');
  const rival = await founder('Rival', 'contractor');
  const buyer = await founder('Buyer', 'customer');
  await link(admin, buyer);
  await link(rival, buyer);
  await admin.api.addCustomer({ name: 'Forest owner' });
  return {
    admin,
    rival,
    buyer,
    planner: await hire(admin, await person('Planner'), 'planner'),
    field: await hire(admin, await person('Operator'), 'field'),
    inspector: await hire(buyer, await person('Inspector'), 'customer_inspector'),
  };
}

/** Who saves what, for jobs at every stage: awaiting an answer, planned, done and rejected. */
function openingJobs({ admin, rival, buyer }, dice) {
  const build = (builder, fields) => builder({ id: dice.id(), ...fields });

  function job({ companyId }, workType, blockCount) {
    const order = build(make.anOrder, { contractorId: companyId, workType });
    const orderId = make.idOf(order);
    const blocks = Array.from({ length: blockCount }, () =>
      build(make.aBlock, { orderId, name: `Ridge ${dice.serial()}` }),
    );
    const resource = build(make.aResource, { name: workType, module: workType });
    const blockIds = blocks.map(make.idOf);
    const resourceId = make.idOf(resource);
    return {
      orderId,
      blockIds,
      ordered: [order, ...blocks, changes.sendOrder(orderId)],
      planned: [
        resource,
        ...blockIds.map((blockId) => build(make.anAssignment, { blockId, resourceId })),
      ],
    };
  }

  const finished = (blockId) => [
    changes.startBlock(blockId),
    build(make.aLog, { blockId }),
    ...['First', 'Second', 'Third'].map((notes) => build(make.aPlot, { blockId, notes })),
    changes.finishBlock(blockId),
  ];
  const felling = job(admin, 'harvesting', 3);
  const tending = job(admin, 'management', 1);
  const rivals = job(rival, 'harvesting', 1);
  return [
    [buyer, [felling, tending, rivals].flatMap(({ ordered }) => ordered)],
    [rival, rivals.planned],
    [
      admin,
      [
        ...felling.planned,
        ...tending.planned,
        changes.acceptOrder(felling.orderId),
        ...felling.blockIds.slice(0, 2).flatMap(finished),
        build(make.anAssessment, { blockId: felling.blockIds[0], verdict: 'rejected' }),
      ],
    ],
  ];
}

export async function setUpCast(signIn) {
  const cast = await gatherCast(signIn);
  for (const [person, requests] of openingJobs(cast, diceFor('opening')))
    await person.save(...requests);
  return Object.values(cast);
}
