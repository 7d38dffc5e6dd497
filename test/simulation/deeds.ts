// What people do on a device, chosen from what that device shows. Each gives the changes to save.
import {
  assessmentChange,
  changes,
  isContractor,
  mayCorrect,
  needsRework,
  planChange,
  unassignedBlocks,
} from '@standmark/domain';
import { aBlock, aLog, anAssignment, aNote, anOrder, aPlot, inDays } from '../support/builders';
import { tinyPicture } from '../support/testDevice';
import { markers } from './referee';

export const workTypes = ['harvesting', 'management'];

const onSite = { plot: 3, note: 3, correct: 4, erase: 2 };
const field = { ...onSite, log: 4, advance: 2, assess: 1 };
const ordering = { order: 2, editDraft: 2, rework: 2 };
const planner = { ...field, ...ordering, assign: 4, unassign: 4, replan: 3, answer: 3, shelve: 3 };
const habits = {
  'contractor field': field,
  'contractor planner': planner,
  'contractor admin': { ...planner, changeRole: 5, switchModules: 4 },
  'customer customer_inspector': { ...onSite, ...ordering },
  'customer admin': { ...onSite, ...ordering, changeRole: 1, switchModules: 2 },
};

export async function someDeed(device, dice) {
  const { records } = device;
  const { actor } = device.replica.view;
  const oneOf = (rows) =>
    dice.pick(rows.sort((a, b) => ((a.name ?? a.id) < (b.name ?? b.id) ? -1 : 1)));
  const any = (entity, suits = () => true) => oneOf(records.all(entity).filter(suits));
  const mark = (entity) => ({
    [markers[entity]]: entity === 'workLog' ? dice.serial() : `Mark ${dice.serial()}`,
  });
  const someModules = () => dice.pick([workTypes, workTypes, ...workTypes.map((type) => [type])]);
  const block = any(
    'block',
    ({ orderId }) => (records.get('order', orderId)?.status ?? 'draft') !== 'draft',
  );
  const assignment = any('assignment');
  const kind = dice.pick(Object.keys(markers));
  const own = any(kind, (row) => mayCorrect(actor, row));

  const entry = async (entity) => ({
    id: dice.id(),
    blockId: block.id,
    ...mark(entity),
    ...(dice.chance(0.15) && (await device.takePhotos(tinyPicture))),
  });

  function place({ id: blockId, orderId }) {
    const resource = any(
      'resource',
      ({ module }) => module === records.get('order', orderId)?.workType,
    );
    const day = dice.below(20);
    return {
      id: dice.id(),
      blockId,
      resourceId: resource?.id,
      start: inDays(day),
      end: inDays(day + 2),
    };
  }

  function newOrder(fields) {
    const id = dice.id();
    const blockId = dice.id();
    return [
      anOrder({ id, ...fields }),
      aBlock({ id: blockId, orderId: id, name: `Block ${dice.serial()}` }),
      dice.chance(0.7) && changes.sendOrder(id, [blockId]),
    ];
  }

  const deeds = {
    log: async () => block && aLog(await entry('workLog')),
    plot: async () => block && aPlot(await entry('qualityPlot')),
    note: async () =>
      block &&
      aNote({
        ...(await entry('note')),
        internal: dice.chance(0.4),
        kind: dice.pick([null, 'hazard']),
      }),
    correct: () =>
      own &&
      changes.update(kind, own, {
        ...mark(kind),
        ...(kind === 'note' && { internal: dice.chance(0.5) }),
      }),
    erase: () => own && changes.remove(kind, own.id),
    advance: () =>
      block && (block.state === 'in_progress' ? changes.finishBlock : changes.startBlock)(block.id),
    assess() {
      const blockId = any('block', ({ state }) => state === 'done')?.id;
      const input = { id: dice.id(), blockId, verdict: 'rejected' };
      return blockId && assessmentChange(input, records.where('qualityPlot', 'blockId', blockId));
    },
    order() {
      const party = any('company', ({ id }) => id !== actor.companyId);
      const side = isContractor(actor) ? 'customerId' : 'contractorId';
      return party && newOrder({ [side]: party.id, workType: dice.pick(workTypes) });
    },
    editDraft() {
      const draft = any('order', ({ status }) => status === 'draft');
      return (
        draft &&
        dice.pick([
          changes.sendOrder(draft.id),
          changes.remove('order', draft.id),
          changes.update('order', draft, {
            workType: dice.pick(workTypes),
            notes: `Mark ${dice.serial()}`,
          }),
        ])
      );
    },
    rework() {
      const rejected = any('block', (row) => needsRework(records, row));
      const { contractorId, customerId, workType } = records.get('order', rejected?.orderId) ?? {};
      return rejected && newOrder({ contractorId, customerId, workType, reworkOf: rejected.id });
    },
    assign: () => block && anAssignment(place(block)),
    unassign: () => assignment && changes.remove('assignment', assignment.id),
    replan() {
      const moved = assignment && { ...assignment, end: inDays(30 + dice.below(30)) };
      return block && moved && planChange(records, { put: [moved, place(block)] });
    },
    answer() {
      const id = any('order', ({ status }) => status === 'received')?.id;
      if (!id || dice.chance(0.3)) return id && changes.rejectOrder(id, 'No machine is free');
      return [
        ...unassignedBlocks(records, id).map(place).map(anAssignment),
        changes.acceptOrder(id),
      ];
    },
    shelve: () =>
      block &&
      (block.shelvedReason
        ? changes.unshelveBlock(block.id)
        : changes.shelveBlock(block.id, `Mark ${dice.serial()}`)),
    changeRole() {
      const user = any('user', ({ id }) => id !== actor.id);
      const roles = isContractor(actor)
        ? ['admin', 'planner', 'field', 'field']
        : ['admin', 'customer_inspector'];
      const role = dice.pick(roles);
      return (
        user &&
        changes.update('user', user, { role, modules: role === 'field' ? someModules() : null })
      );
    },
    switchModules: () =>
      changes.update('company', records.get('company', actor.companyId), {
        modules: someModules(),
      }),
  };
  const deed = deeds[dice.weighted(habits[`${actor.kind} ${actor.role}`])];
  return [await deed()].flat().filter(Boolean);
}
