import type { z } from 'zod';
import { isContractor } from '../access/actor';
import { unitsOf } from '../model/enums';
import { workLogFields } from '../model/inputs';
import { newWorkLog } from '../model/payloads';
import { fieldRefusal, parseOrRefuse } from '../model/refusal';
import { allow, authorship, creating, merge, type Context, type Rules } from './context';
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
  const resourceName = resourceNameOf(context, log);
  return context.records.put('workLog', {
    ...withPhotosAttached(context, 'workLog', log),
    unit,
    stage: unit === 'm3' ? (log.stage ?? 'cut') : null,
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
    return save(context, merge(context, 'workLog', log, workLogFields, change));
  },
  delete: deleteEntry('workLog'),
};
