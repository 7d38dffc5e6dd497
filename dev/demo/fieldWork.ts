// The logs, plots and assessment of one of the demo's blocks.
import { randomUUID } from 'node:crypto';
import { changes, type Module, type Shape, type Verdict } from '@standmark/domain';
import type { DemoOrder, Site } from './layOut';
import type { DatedChange, Member } from './member';
import { resourceSpecs, workSpecs, type ResourceKey } from './orderBook';
import { placesIn, rounded, type Between } from './terrain';

export interface Scene {
  between: Between;
  /** The date of a working day, counted from today. */
  dateOf(day: number): string;
  /** Dates changes at a working day. */
  on(day: number, ...made: DatedChange[]): DatedChange[];
  resourceIds: Record<ResourceKey, string>;
  planner: Member;
  worker: Member;
  inspector: Member;
}

const comments: Record<Verdict, string> = {
  accepted: '',
  accepted_remarks: 'Some stems are damaged near the landing.',
  rejected: 'Left too dense throughout. The block needs another pass.',
};

function logsOf(
  { between, dateOf, on, resourceIds }: Scene,
  { team }: DemoOrder,
  { block, days, firstDay }: Site,
) {
  const daily = Array.from(
    { length: days },
    () => (block.expectedQuantity / days) * between(0.92, 1.06),
  );
  // A forwarder follows its harvester by a day.
  return team.flatMap((key, lag) => {
    if (!key) return [];
    const { type, outputUnit: unit } = resourceSpecs[key];
    return daily.flatMap((quantity, index) => {
      const day = firstDay + lag + index;
      if (day >= 0) return [];
      return on(
        day,
        changes.create('workLog', {
          id: randomUUID(),
          blockId: block.id,
          resourceId: resourceIds[key],
          date: dateOf(day),
          hours: rounded(between(14, 20)) / 2,
          quantity: rounded(quantity, unit === 'ha' ? 1 : 0),
          unit,
          stage: type === 'forwarder' ? 'roadside' : undefined,
        }),
      );
    });
  });
}

export function plotsOf(
  between: Between,
  module: Module,
  block: Shape & { id: string },
  count: number,
  verdict?: Verdict,
) {
  const work = workSpecs[module];
  const { stemsPerHaMin, stemsPerHaMax } = work.targets;
  const typical =
    (verdict === 'rejected' ? stemsPerHaMax + 300 : (stemsPerHaMin + stemsPerHaMax) / 2) / 100;
  return placesIn(between, block, count).map((place) =>
    changes.create('qualityPlot', {
      id: randomUUID(),
      blockId: block.id,
      ...place,
      accuracyM: rounded(between(3, 9)),
      radiusM: 5.64,
      stemCount: rounded(typical + between(-2.2, 2.2)),
      meanHeightM: rounded(work.heightM * between(0.88, 1.12), 1),
      damagedStems: Number(between(0, 1) < (verdict === 'accepted_remarks' ? 0.6 : 0.15)),
      stripRoadWidthM: module === 'harvesting' ? rounded(between(3.9, 4.5), 1) : undefined,
    }),
  );
}

/** Without a verdict, a finished block is left awaiting its assessment. */
export async function workOn(scene: Scene, order: DemoOrder, site: Site, verdict?: Verdict) {
  const { on, worker, inspector, planner } = scene;
  const { block, firstDay, days } = site;
  const lastDay = firstDay + days;
  await worker.save(...on(firstDay, changes.startBlock(block.id)), ...logsOf(scene, order, site));
  if (!site.isFinished) {
    await worker.save(...on(-1, ...plotsOf(scene.between, order.module, block, 2)));
    return;
  }
  await worker.save(
    ...on(
      lastDay,
      ...plotsOf(scene.between, order.module, block, 5, verdict),
      changes.finishBlock(block.id),
    ),
  );
  await inspector.save(
    ...on(
      lastDay,
      ...plotsOf(scene.between, order.module, block, block.areaHa > 2.5 ? 4 : 0, verdict),
    ),
  );
  if (!verdict) return;
  await planner.save(
    ...on(lastDay, {
      entity: 'assessment',
      op: 'create',
      payload: { id: randomUUID(), blockId: block.id, verdict, comment: comments[verdict] },
    }),
  );
}
