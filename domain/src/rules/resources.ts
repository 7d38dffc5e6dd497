import { isPlanner } from '../access/actor';
import { dayAtOffset } from '../calendar';
import { hasReached, type Module, type Unit } from '../model/enums';
import { resourceFields } from '../model/inputs';
import { newResource } from '../model/payloads';
import type { Change } from '../model/protocol';
import { fieldRefusal, refusal } from '../model/refusal';
import { outputUnitsOf } from '../planning/durations';
import { allow, creating, find, merge, subjectId, type Context, type Rules } from './context';

function checkOutputUnit({ module, outputUnit }: { module: Module; outputUnit?: Unit | null }) {
  if (outputUnit && !outputUnitsOf[module].includes(outputUnit))
    throw fieldRefusal('outputUnit', 'unit_not_available');
}

function resourceToEdit(context: Context, change: Change) {
  const resource = find(context, 'resource', subjectId(change));
  allow(isPlanner(context.actor));
  return { resource, assignments: context.records.where('assignment', 'resourceId', resource.id) };
}

export const resourceRules: Rules = {
  create: creating('resource', newResource, ({ actor, records }, input) => {
    allow(isPlanner(actor));
    checkOutputUnit(input);
    return records.put('resource', {
      ...input,
      status: input.status ?? 'active',
      companyId: actor.companyId,
    });
  }),

  update(context, change) {
    const { records } = context;
    const { resource, assignments } = resourceToEdit(context, change);
    const edited = { ...resource, ...merge(context, 'resource', resource, resourceFields, change) };
    if (edited.module !== resource.module) {
      const blocks = assignments.flatMap(({ blockId }) => records.get('block', blockId) ?? []);
      if (blocks.some((block) => !hasReached(block.state, 'done')))
        throw fieldRefusal('module', 'resource_has_work');
    }
    checkOutputUnit(edited);
    for (const assignment of assignments)
      records.put('assignment', { ...assignment, resourceName: edited.name });
    return records.put('resource', edited);
  },

  delete(context, change) {
    const { resource, assignments } = resourceToEdit(context, change);
    const offset = change.utcOffsetMinutes;
    const today = offset == null ? context.today : dayAtOffset(context.now, offset);
    if (assignments.some(({ end }) => end >= today)) throw refusal('resource_has_work');
    return context.records.remove('resource', resource.id);
  },
};
