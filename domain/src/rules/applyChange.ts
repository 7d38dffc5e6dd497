import type { Actor } from '../access/actor';
import { viewOf } from '../access/audience';
import type { Change } from '../model/protocol';
import { Refusal, refusal } from '../model/refusal';
import { Overlay } from '../records/overlay';
import type { Records, Ref, Write } from '../records/records';
import { assessmentRules } from './assessments';
import { assignmentRules, planRules } from './assignments';
import { blockRules } from './blocks';
import { companyRules, userRules } from './company';
import type { Rules, Situation } from './context';
import { photoRules } from './entries';
import { inviteRules } from './membership';
import { noteRules } from './notes';
import { orderRules } from './orders';
import { plotRules } from './plots';
import { resourceRules } from './resources';
import { workLogRules } from './workLogs';

const rules: Partial<Record<Change['entity'], Rules>> = {
  company: companyRules,
  user: userRules,
  invite: inviteRules,
  resource: resourceRules,
  order: orderRules,
  block: blockRules,
  assignment: assignmentRules,
  plan: planRules,
  workLog: workLogRules,
  qualityPlot: plotRules,
  assessment: assessmentRules,
  note: noteRules,
  photo: photoRules,
};

export type Outcome = { refusal: Refusal } | { refusal?: never; writes: Write[]; subject?: Ref };

/** The records to write for a change, or why it is refused. `records` is left as it was. */
export function applyChange(records: Records, situation: Situation, change: Change): Outcome {
  const rule = rules[change.entity]?.[change.op];
  if (!rule) return { refusal: refusal('unsupported_change') };
  const draft = new Overlay(records);
  try {
    const subject = rule(
      { ...situation, records: draft, madeAt: change.madeAt ?? situation.now },
      change,
    );
    return { writes: draft.writes(), subject };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}

/** The answer to a change that succeeded: its record, or the bare id of one that is gone or hidden. */
export const replyFor = (records: Records, actor: Actor, subject: Ref | undefined): object =>
  subject ? (viewOf(records, actor, subject) ?? { id: subject.id }) : {};

export const usesOrderNumber = (writes: readonly Write[], number: number) =>
  writes.some(({ entity, record }) => entity === 'order' && record?.number === number);
