// The payloads of changes: what people enter, plus the ids that never change afterwards.
import { z } from 'zod';
import { importLimits } from '../imports/importLimits';
import { blockStates, orderStatuses } from './enums';
import * as inputs from './inputs';
import { limits } from './limits';
import * as v from './values';

const inBlock = { id: v.id, blockId: v.id };

export const byId = z.object({ id: v.id });
export const newResource = inputs.resourceFields.extend({ id: v.id });
export const newOrder = inputs.orderFields.extend({
  id: v.id,
  /** A customer names the contractor; a planner who takes an order by phone names the customer. */
  contractorId: v.id.optional(),
  customerId: v.id.optional(),
  /** The rejected block that this order does again. */
  reworkOf: v.id.nullish(),
});
export const newBlock = inputs.blockFields.safeExtend({ id: v.id, orderId: v.id });
export const newAssignment = inputs.assignmentFields.safeExtend(inBlock);
export const newWorkLog = inputs.importedLogFields.safeExtend(inBlock);
export const newPlot = inputs.plotFields.safeExtend(inBlock);
export const newNote = inputs.noteFields.safeExtend(inBlock);
export const newAssessment = inputs.assessmentFields.extend({
  ...inBlock,
  plotIds: v.idList(limits.plotsPerBlock).optional(),
});

export const orderMove = byId.extend({
  status: v.choice(orderStatuses).optional(),
  rejectReason: v.text.nullish(),
  /** When sending: the blocks that the sender saw, so that an order never leaves without one. */
  blockIds: v.idList(limits.blocksPerOrder).optional(),
});

export const blockMove = byId.extend({
  state: v.choice(blockStates).optional(),
  /** A reason shelves the block; null brings it back. */
  shelvedReason: v.requiredText.nullish(),
});

/** With an import that replaces a typed quantity: that day's other shifts, whose wood it includes. */
export const coveredLogs = z.object({
  coveredLogIds: v.idList(importLimits.shiftsPerDay).default([]),
});

export const planEdit = z.object({
  put: z.array(newAssignment).max(limits.assignmentsPerPlanChange).optional(),
  remove: v.idList(limits.assignmentsPerPlanChange).optional(),
});
export type NewAssignment = z.infer<typeof newAssignment>;
export type PlanEdit = z.infer<typeof planEdit>;
