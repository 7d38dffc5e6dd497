// From a machine file's preview to the changes that save it.
import { newestFirst } from '../fieldwork/notes';
import { metresOutside } from '../geometry/measure';
import type { Shape } from '../geometry/plane';
import type { WorkLog } from '../model/records';
import type { LatLng } from '../model/values';
import type { Records } from '../records/records';
import { changes } from '../rules/requests';
import type { ProductionDay, ProductionKind } from './previews';

export const productionKinds = {
  hpr: { stage: 'cut', resourceType: 'harvester' },
  fpr: { stage: 'roadside', resourceType: 'forwarder' },
} as const;

/** A crane's reach and a satellite fix under trees explain this much. */
const STEM_MARGIN_M = 30;

export const stemsOutside = (block: Shape, positions: readonly LatLng[]) =>
  positions.filter((position) => metresOutside(block, position) > STEM_MARGIN_M);

export interface MachineOnBlock {
  kind: ProductionKind;
  machineKey: string;
  blockId: string;
  resourceId?: string;
}

/** The resource that this machine's last import named, or else the block's only one of its type. */
export function likeliestResource(records: Records, { kind, machineKey, blockId }: MachineOnBlock) {
  const [latest] = records
    .where('workLog', 'machineKey', machineKey)
    .filter(({ resourceId }) => records.get('resource', resourceId))
    .sort(newestFirst);
  const [only, other] = new Set(
    records
      .where('assignment', 'blockId', blockId)
      .map(({ resourceId }) => resourceId)
      .filter((id) => records.get('resource', id)?.type === productionKinds[kind].resourceType),
  );
  return latest?.resourceId ?? (other ? undefined : only);
}

/** Logs typed in for this machine's day, oldest first. One that names no machine may be its too. */
export function typedLogsOf(records: Records, machine: MachineOnBlock, date: string | undefined) {
  return records
    .where('workLog', 'blockId', machine.blockId)
    .filter(
      (log) =>
        log.date === date &&
        log.stage === productionKinds[machine.kind].stage &&
        log.quantity > 0 &&
        !log.machineKey &&
        (!log.resourceId || !machine.resourceId || log.resourceId === machine.resourceId),
    )
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

export interface ConfirmedDay {
  day: ProductionDay;
  date: string;
  hours: number;
  /** The first takes the file's figures. Further shifts keep their hours and lose their quantity. */
  replacing: readonly WorkLog[];
}

export function changeForDay(
  { kind, machineKey, blockId, resourceId }: MachineOnBlock,
  { day, date, hours, replacing: [typed, ...furtherShifts] }: ConfirmedDay,
  id: string,
) {
  const { m3sob: quantity, itemKeys, split } = day;
  const figures = { quantity, hours, machineKey, itemKeys, split };
  const { stage } = productionKinds[kind];
  if (!typed)
    return changes.create('workLog', {
      ...figures,
      id,
      blockId,
      date,
      unit: 'm3',
      stage,
      resourceId,
    });
  const change = changes.update('workLog', typed, {
    ...figures,
    resourceId: resourceId ?? typed.resourceId,
  });
  const coveredLogIds = furtherShifts.map((log) => log.id);
  return { ...change, payload: { ...change.payload, coveredLogIds } };
}
