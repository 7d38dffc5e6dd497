import type { z } from 'zod';
import { isContractor } from '../access/actor';
import { stageOf } from '../fieldwork/logging';
import { checkCountedOnce } from '../imports/countOnce';
import { unitsOf } from '../model/enums';
import { importedLogFields, workLogFields } from '../model/inputs';
import { coveredLogs, newWorkLog } from '../model/payloads';
import { fieldRefusal, parseOrRefuse } from '../model/refusal';
import { allow, authorship, conflict, creating, merge, type Context, type Rules } from './context';
import { deleteEntry, entryToCorrect, orderForEntry, withPhotosAttached } from './entries';
import { checkLive } from './orderMoves';

type Log = z.output<typeof newWorkLog> & ReturnType<typeof authorship>;

/** The resource may have been deleted while the log waited for a signal; the log still counts. */
function resourceNameOf({ records }: Context, { id, blockId, resourceId }: Log) {
  if (!resourceId) return undefined;
  const earlierUses = [
    records.get('workLog', id),
    ...records.where('assignment', 'blockId', blockId),
  ];
  return (
    records.get('resource', resourceId)?.name ??
    earlierUses.find((use) => use?.resourceId === resourceId)?.resourceName
  );
}

function save(context: Context, log: Log) {
  const order = orderForEntry(context, log.blockId);
  allow(isContractor(context.actor));
  checkLive(order);
  const unit = log.unit ?? unitsOf[order.workType][0];
  if (!unitsOf[order.workType].includes(unit)) throw fieldRefusal('unit', 'unit_not_available');
  if (!log.unit) parseOrRefuse(workLogFields, { ...log, unit });
  checkCountedOnce(context.records, log);
  const resourceName = resourceNameOf(context, log);
  const stage = log.stage ?? stageOf(context.records.get('resource', log.resourceId ?? undefined));
  return context.records.put('workLog', {
    ...withPhotosAttached(context, 'workLog', log),
    unit,
    stage: unit === 'm3' ? stage : null,
    resourceId: resourceName && log.resourceId,
    resourceName,
  });
}

export const workLogRules: Rules = {
  create: creating('workLog', newWorkLog, (context, input) =>
    save(context, { ...input, ...authorship(context) }),
  ),
  update(context, change) {
    const log = entryToCorrect(context, 'workLog', change);
    const edited = merge(context, 'workLog', log, importedLogFields, change);
    // Only deleting a log frees its stems.
    if (log.itemKeys && (edited.itemKeys !== log.itemKeys || edited.machineKey !== log.machineKey))
      throw conflict(context, { entity: 'workLog', id: log.id });
    for (const id of parseOrRefuse(coveredLogs, change.payload).coveredLogIds) {
      const shift = entryToCorrect(context, 'workLog', { ...change, payload: { id } });
      context.records.put('workLog', { ...shift, quantity: 0 });
    }
    return save(context, edited);
  },
  delete: deleteEntry('workLog'),
};
