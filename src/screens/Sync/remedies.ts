import type { Records } from '@standmark/domain';
import type { PendingChange } from '@repositories/outbox';
import { go } from '@services/navigator';
import { editedRecord } from './enteredValues';

/** The way to a form that starts from a refused change, if it has one. */
export function fixerOf({ change, sentAt }: PendingChange, records: Records) {
  const { entity, op, payload, id: fixChangeId } = change;
  const record = editedRecord(sentAt ? { ...change, op: 'update' } : change, records);
  // Wood from a machine file would count twice if it were saved again as a typed log.
  if (op === 'delete' || (op === 'update' && !record) || payload.machineKey) return undefined;
  const id = record && String(record.id);
  const blockId = String(record?.blockId ?? payload.blockId);
  const hasValues = op === 'create' || change.base || payload.rejectReason;
  switch (entity) {
    case 'workLog':
      return () => go.to('WorkLog', { blockId, logId: id, fixChangeId });
    case 'qualityPlot':
      return () => go.to('Plot', { blockId, plotId: id, fixChangeId });
    case 'note':
      return () => go.to('Note', { blockId, noteId: id, fixChangeId });
    case 'assessment':
      return () => go.to('Assessment', { blockId, fixChangeId });
    case 'assignment':
      return () => go.to('Assign', { assignmentId: id, fixChangeId });
    case 'resource':
      return () => go.to('Resource', { resourceId: id, fixChangeId });
    case 'order':
    case 'block':
      return hasValues ? () => go.to('OrderEditor', { fixChangeId }) : undefined;
    default:
      return undefined;
  }
}

/** After a conflict, only edited fields can go again. A plan or a verdict needs a new look. */
export function resendAction({ change, refusal }: PendingChange) {
  if (refusal?.status !== 409) return 'resend';
  return change.op === 'update' && change.base && change.entity !== 'plan' ? 'useMine' : undefined;
}
