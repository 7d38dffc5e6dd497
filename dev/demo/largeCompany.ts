// A large contractor, made through the API. At scale 1 it has 1,000 orders, 5,000 blocks of 40 points,
// 7,000 assignments on 50 resources, 20,000 logs, 25,000 plots and 2,000 assessments, and their history.
import { randomUUID } from 'node:crypto';
import { addDays, areaHaOf, changes, verdicts, type Module } from '@standmark/domain';
import { localDay } from '@sync/localView';
import { logins } from '../logins';
import { plotsOf } from './fieldWork';
import type { DatedChange, SignIn } from './member';
import { orderSpecs, resourceSpecs, workSpecs, type ResourceKey } from './orderBook';
import { foundCompanies } from './seedDemo';
import { district, outline, rounded, seededBetween, spiral, type Between } from './terrain';

const BLOCKS_PER_ORDER = 5;
const DAYS_PER_BLOCK = 5;
/** Of every 100 orders, oldest first: assessed, done, planned; the rest await an answer. */
const stageEnds = { assessed: 40, done: 80, planned: 96 };

type Team = { module: Module; resourceIds: string[] };

function fleet() {
  const resources: DatedChange[] = [];
  const teams = (count: number, ...keys: [ResourceKey, ...ResourceKey[]]) =>
    Array.from({ length: count }, (_, index): Team => {
      const members = keys.map((key) => ({
        ...resourceSpecs[key],
        id: randomUUID(),
        name: `${resourceSpecs[key].name.replace(/ \d$/, '')} ${index + 1}`,
      }));
      resources.push(...members.map((resource) => changes.create('resource', resource)));
      return { module: resourceSpecs[keys[0]].module, resourceIds: members.map(({ id }) => id) };
    });
  return {
    resources,
    teams: [
      ...teams(16, 'harvester1', 'forwarder1'),
      ...teams(9, 'tending'),
      ...teams(9, 'planting'),
    ],
  };
}

function blocksOf(between: Between, orderId: string, number: number, module: Module) {
  const estate = spiral(number, 1300);
  return Array.from({ length: BLOCKS_PER_ORDER }, (_, index) => {
    const { x, y } = spiral(index, 380);
    const boundary = outline(
      between,
      district.toLatLng({ x: estate.x + x, y: estate.y + y }),
      between(1, 12),
      40,
    );
    const name = `${orderSpecs[number % orderSpecs.length]?.place} ${number * BLOCKS_PER_ORDER + index + 1}`;
    return {
      id: randomUUID(),
      orderId,
      name,
      boundary,
      expectedQuantity: rounded(areaHaOf({ boundary }) * workSpecs[module].perHa),
    };
  });
}

function workOn(
  between: Between,
  block: ReturnType<typeof blocksOf>[number],
  { module, resourceIds }: Team,
  start: string,
  count: number,
) {
  const logs = Array.from({ length: DAYS_PER_BLOCK }, (_, day) => {
    const member = day % resourceIds.length;
    return changes.create('workLog', {
      id: randomUUID(),
      blockId: block.id,
      resourceId: resourceIds[member],
      stage: member > 0 ? 'roadside' : undefined,
      date: addDays(start, day),
      hours: rounded(between(14, 20)) / 2,
      quantity: rounded((block.expectedQuantity * resourceIds.length) / DAYS_PER_BLOCK),
    });
  });
  return [
    changes.startBlock(block.id),
    ...logs,
    ...plotsOf(between, module, block, count),
    changes.finishBlock(block.id),
  ];
}

/** Does nothing if the test logins have a company already. */
export async function seedLargeCompany(signIn: SignIn, scale = 1, today = localDay(new Date())) {
  const founder = await signIn(logins.admin);
  if (founder.companyId) return;
  const { planner, operator, crewLeader, customers } = await foundCompanies(signIn, founder);
  const { resources, teams } = fleet();
  await planner.save(...resources);

  const between = seededBetween(60_000);
  const orders = Math.round(1000 * scale);
  for (let number = 0; number < orders; number++) {
    const team = teams[number % teams.length] as Team;
    const { module, resourceIds } = team;
    const stage = (100 * number) / orders;
    const turn = Math.floor((number - (orders * stageEnds.done) / 100) / teams.length);
    const startOf = (index: number) =>
      addDays(today, (turn * BLOCKS_PER_ORDER + index) * DAYS_PER_BLOCK);
    const dated = (made: DatedChange[]) =>
      made.map((change) => ({
        ...change,
        madeAt: `${turn < 0 ? startOf(BLOCKS_PER_ORDER - 1) : addDays(today, -1)}T08:00:00Z`,
      }));

    const id = randomUUID();
    const blocks = blocksOf(between, id, number, module);
    const { notes, targets } = workSpecs[module];
    await customers[number % customers.length]?.save(
      ...dated([
        changes.create('order', {
          id,
          contractorId: planner.companyId,
          workType: module,
          dueDate: startOf(BLOCKS_PER_ORDER + 2),
          notes,
          targets,
        }),
        ...blocks.map((block) => changes.create('block', block)),
        changes.sendOrder(id),
      ]),
    );
    if (stage >= stageEnds.planned) continue;

    const assignments = blocks.flatMap((block, index) =>
      resourceIds.map((resourceId) =>
        changes.create('assignment', {
          id: randomUUID(),
          blockId: block.id,
          resourceId,
          start: startOf(index),
          end: addDays(startOf(index + 1), -1),
        }),
      ),
    );
    await planner.save(...dated([...assignments, changes.acceptOrder(id)]));
    if (stage >= stageEnds.done) continue;

    const work = blocks.flatMap((block, index) =>
      workOn(between, block, team, startOf(index), number % 4 === 0 ? 7 : 6),
    );
    const assessments = blocks.map(({ id: blockId }): DatedChange => ({
      entity: 'assessment',
      op: 'create',
      payload: {
        id: randomUUID(),
        blockId,
        verdict: verdicts[Math.floor(2.3 * between(0, 1) ** 4)],
      },
    }));
    await (module === 'harvesting' ? operator : crewLeader).save(
      ...dated(stage < stageEnds.assessed ? [...work, ...assessments] : work),
    );
  }
}
