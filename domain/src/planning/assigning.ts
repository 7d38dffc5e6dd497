import { z } from 'zod';
import { addDays } from '../calendar';
import { assignmentFields, type Period } from '../model/inputs';
import { fieldMessages } from '../model/messages';
import type { Block, Resource } from '../model/records';
import { id } from '../model/values';
import type { Records } from '../records/records';
import { durationOf } from './durations';
import { plannedWork } from './planChange';
import { leadersOf } from './work';
import { firstFreePeriod, firstStartBehind, latestDay, workPeriod } from './workdays';

/** One resource for one block, or for several in a row. */
export const assignFields = assignmentFields.safeExtend({
  blockIds: z.array(id).min(1, fieldMessages.choose),
  resourceId: z.string(fieldMessages.choose).min(1, fieldMessages.choose),
});

/** The first day from `from` on that the block's workable dates and its harvester allow. */
export const firstAllowedStart = (
  records: Records,
  resource: Resource,
  { blockId, days, from }: { blockId: string; days: number; from: string },
) =>
  latestDay(
    from,
    records.get('block', blockId)?.workableFrom,
    ...leadersOf(records, blockId, resource).map((leader) =>
      firstStartBehind(resource, leader, days),
    ),
  );

/**
 * Dates for blocks done one after another, each in the resource's first free stretch. A `start` that
 * the planner has chosen holds for the first block, free or not.
 */
export function suggestedDates(
  records: Records,
  resource: Resource,
  blocks: Block[],
  { today, start }: { today: string; start?: string },
) {
  const taken = plannedWork(records, resource.id);
  let from = today;
  return blocks.map((block, index): Period & { block: Block } => {
    const days = durationOf(block, resource);
    const allowed = firstAllowedStart(records, resource, { blockId: block.id, days, from });
    const period =
      start && index === 0
        ? { ...workPeriod(resource, start, days), start }
        : firstFreePeriod(resource, taken, allowed, days);
    from = addDays(period.end, 1);
    return { block, ...period };
  });
}
