// Edits to the plan, with the way back from each. They outlive the screen that made them.
import { Mutex } from 'async-mutex';
import { create } from 'zustand';
import {
  inverseOf,
  planChange,
  type ChangeRequest,
  type PlanEdit,
  type Records,
} from '@standmark/domain';
import { replica, save, useWorkspace } from '@store/workspace';

const UNDO_DEPTH = 20;

export interface PlanStep {
  edit: PlanEdit;
  /** Says what was done. */
  message: string;
  /** Sent in place of a plan change made from the present records. */
  change?: ChangeRequest;
  /** A change under "Not sent" that this one mends. */
  replacing?: string;
}

interface DoneStep extends PlanStep {
  orderIds: Set<string | undefined>;
  undo: ChangeRequest;
}

export const usePlanEdits = create<{ done: DoneStep[]; error?: unknown }>(() => ({ done: [] }));

export const forgetPlanEdits = () => usePlanEdits.setState({ done: [] }, true);
export const showPlanProblem = (error: unknown) => usePlanEdits.setState({ done: [], error });

// After a sign-out, or once the server has refused an edit, there is nothing to take back.
useWorkspace.subscribe((now, before) => {
  if ((before.isReady && !now.isReady) || now.notSent.length > before.notSent.length)
    forgetPlanEdits();
});

const oneAtATime = new Mutex();

/** `stepFor` runs after earlier edits are saved, so that quick key presses build on each other. */
export const editPlan = (stepFor: (records: Records) => PlanStep | undefined) =>
  oneAtATime.runExclusive(async () => {
    const before = replica().view.records;
    const step = stepFor(before);
    if (!step) return;
    const inverse = inverseOf(before, step.edit);
    await save(step.change ?? planChange(before, step.edit), step.replacing);
    const after = replica().view.records;
    const touched = [...(step.edit.put ?? []), ...(inverse.put ?? [])];
    const orderIds = new Set(touched.map(({ blockId }) => after.get('block', blockId)?.orderId));
    // Made now, so that it conflicts with whatever changes later instead of overwriting it.
    const latest = { ...step, orderIds, undo: planChange(after, inverse) };
    usePlanEdits.setState(({ done }) => ({ done: [...done, latest].slice(-UNDO_DEPTH) }), true);
  });

export const undoPlanEdit = (step: DoneStep) =>
  oneAtATime
    .runExclusive(async () => {
      if (usePlanEdits.getState().done.at(-1) !== step) return;
      await save(step.undo);
      usePlanEdits.setState(({ done }) => ({ done: done.slice(0, -1) }));
    })
    .catch(showPlanProblem);
