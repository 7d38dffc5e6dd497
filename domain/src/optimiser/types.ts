import type { Period } from '../model/inputs';
import type { LatLng } from '../model/values';

export interface PlanResource {
  id: string;
  /** ISO weekdays, Monday being 1. */
  workdays: readonly number[];
  position?: LatLng;
  /** Days that are taken. With a position, the resource goes there and carries on from there. */
  busy?: readonly (Period & { position?: LatLng })[];
}

export interface PlanJob {
  id: string;
  position: LatLng;
  due: string;
  /** The working days that it takes on each resource that can do it. */
  days: Record<string, number>;
  /** It starts no sooner than `earliest` and ends no later than `latest`, or is not placed. */
  earliest?: string;
  latest?: string;
  /** The id of a job that this one neither starts nor ends before. */
  follows?: string;
}

export interface PlanInput {
  /** The first day that may be planned. */
  from: string;
  seed: number;
  resources: readonly PlanResource[];
  jobs: readonly PlanJob[];
}

export interface PlacedJob extends Period {
  jobId: string;
  resourceId: string;
}

/** `no_room`: it cannot be fitted in between `earliest` and `latest`. */
export type UnplacedReason = 'no_resource' | 'no_room' | 'leader_unplaced';

export interface Proposal {
  placed: PlacedJob[];
  unplaced: { jobId: string; reason: UnplacedReason }[];
}

export interface ProposalOptions {
  /** Aborting it rejects the promise. */
  signal?: { aborted: boolean };
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}
