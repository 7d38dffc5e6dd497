// A contractor's records in memory, and its planner's changes to them.
import { randomUUID } from 'node:crypto';
import {
  actorOf,
  addDays,
  applyChange,
  daysBetween,
  modules,
  planChange,
  RecordSet,
} from '@standmark/domain';
import { square } from '../../../../test/support/builders';

/** A Monday. */
export const today = '2027-03-01';
export const day = (offset) => addDays(today, offset);
export const during = (first, last) => ({ start: day(first), end: day(last) });
export const daysOf = ({ start, end }) => [daysBetween(today, start), daysBetween(today, end)];

export function desk() {
  const records = new RecordSet();
  function add(entity, fields) {
    const record = { id: randomUUID(), ...fields };
    records.set(entity, record.id, record);
    return record;
  }
  const company = add('company', { kind: 'contractor', modules });
  const user = add('user', { companyId: company.id, role: 'planner', status: 'active' });
  const situation = {
    actor: actorOf(user, company),
    today,
    now: `${today}T08:00:00Z`,
    newId: randomUUID,
  };

  function save(change) {
    const outcome = applyChange(records, situation, { id: randomUUID(), ...change });
    if (outcome.refusal) throw outcome.refusal;
    records.apply(outcome.writes);
  }
  const edit = (planEdit) => save(planChange(records, planEdit));

  return {
    records,
    save,
    edit,
    add,
    amend: (entity, { id }, fields) => add(entity, { ...records.get(entity, id), ...fields }),
    resource: (fields = {}) =>
      add('resource', {
        companyId: company.id,
        name: 'Machine',
        type: 'harvester',
        module: 'harvesting',
        status: 'active',
        ...fields,
      }),
    /** Three days' work for a machine with the default output. */
    block({ workType = 'harvesting', dueDate = day(60), ...fields } = {}) {
      const order = add('order', {
        contractorId: company.id,
        customerId: randomUUID(),
        status: 'planned',
        workType,
        dueDate,
      });
      return add('block', {
        orderId: order.id,
        name: 'Ridge',
        areaHa: 2.4,
        boundary: square(),
        state: 'open',
        ...fields,
      });
    },
    assign(block, resource, fields) {
      const id = randomUUID();
      edit({ put: [{ id, blockId: block.id, resourceId: resource.id, ...fields }] });
      return records.get('assignment', id);
    },
  };
}
