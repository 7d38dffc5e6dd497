import type { Module, ResourceType, Unit } from '../model/enums';
import type { Period } from '../model/inputs';
import type { Block, Resource } from '../model/records';
import { workdaysIn } from './workdays';

/** The units that a daily output can be given in; the first is the default. */
export const outputUnitsOf: Record<Module, readonly [Unit, ...Unit[]]> = {
  harvesting: ['m3', 'ha'],
  management: ['ha', 'seedlings'],
  improvement: ['seedlings', 'ha'],
};

/** What a hectare is taken to hold when a block has no expected quantity. */
export const assumedPerHa: Record<Unit, number> = { m3: 150, seedlings: 1800, ha: 1 };

const defaultM3ADay: Record<ResourceType, number> = {
  harvester: 120,
  forwarder: 120,
  crew: 30,
  other: 60,
};
const DEFAULT_HA_A_DAY = 1.5;

/** Keeps a mistyped output or quantity from running off the calendar. */
const MOST_WORKDAYS = 2000;

type Rated = Pick<Resource, 'type' | 'module' | 'dailyOutput' | 'outputUnit'>;

export function outputOf({ type, module, dailyOutput, outputUnit }: Rated) {
  const unit = outputUnit ?? outputUnitsOf[module][0];
  const haADay = module === 'harvesting' ? defaultM3ADay[type] / assumedPerHa.m3 : DEFAULT_HA_A_DAY;
  return { quantity: dailyOutput ?? haADay * assumedPerHa[unit], unit };
}

/** The block's expected quantity if it is in this unit, or else what its area is taken to hold. */
export function amountOfWork(block: Block, unit: Unit) {
  const expectedIn = (wanted: Unit) =>
    block.expectedUnit === wanted ? block.expectedQuantity : undefined;
  return {
    quantity: expectedIn(unit) ?? (expectedIn('ha') ?? block.areaHa) * assumedPerHa[unit],
    isAssumed: unit !== 'ha' && expectedIn(unit) === undefined,
  };
}

function exactDays(block: Block, resource: Rated) {
  const { quantity, unit } = outputOf(resource);
  return amountOfWork(block, unit).quantity / quantity;
}

// The margin keeps 2.1 ha at 0.7 ha a day from becoming 4 days.
export const wholeDays = (days: number) =>
  Math.min(MOST_WORKDAYS, Math.max(1, Math.ceil(days - 1e-9)));

/** In working days. */
export const durationOf = (block: Block, resource: Rated) => wholeDays(exactDays(block, resource));

/** Planned work keeps the length that the planner gave it, in proportion on another resource. */
export const durationOn = (
  block: Block,
  planned: Period,
  from: Resource | undefined,
  to: Resource,
) =>
  from
    ? wholeDays((workdaysIn(from, planned) * durationOf(block, to)) / durationOf(block, from))
    : durationOf(block, to);
