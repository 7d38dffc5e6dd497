import { sum } from '../lists';
import { stages, unitsOf, type Stage, type Unit } from '../model/enums';
import type { Block } from '../model/records';
import type { Records } from '../records/records';

export interface ProgressLine {
  unit: Unit;
  /** Only with m³. */
  stage?: Stage;
  logged: number;
  expected?: number;
  /** Logged over expected. It passes 1 when there was more to do than expected. */
  share?: number;
}

/** Hectares are expected to cover the block, unless the order says how many. */
function expectedOf(block: Block, unit: Unit) {
  if (block.expectedUnit === unit) return block.expectedQuantity;
  return unit === 'ha' ? block.areaHa : undefined;
}

/**
 * What has been logged, a line per unit and stage, with the block's main measure first. Cut and at
 * roadside are the same wood, so lines are never added up.
 */
export function blockProgress(records: Records, block: Block): ProgressLine[] {
  const order = records.get('order', block.orderId);
  if (!order) return [];
  const logs = records.where('workLog', 'blockId', block.id);
  function lineOf(unit: Unit, stage?: Stage) {
    const counted = logs.filter((log) => log.unit === unit && log.stage === stage);
    const logged = sum(counted.map(({ quantity }) => quantity));
    const expected = expectedOf(block, unit);
    return { unit, stage, logged, expected, share: expected && logged / expected };
  }
  const mainUnit = block.expectedUnit ?? unitsOf[order.workType][0];
  return [...new Set([mainUnit, ...logs.map(({ unit }) => unit)])].flatMap((unit) =>
    unit === 'm3' ? stages.map((stage) => lineOf(unit, stage)) : lineOf(unit),
  );
}
