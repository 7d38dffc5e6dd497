import type { LatLng } from '../model/values';
import { courseBetween } from './measure';

/** A rougher fix says little about where an edge runs. */
export const ROUGHEST_WALK_FIX_M = 25;
const SHORTEST_STEP_M = 5;

/** Whether a fix is sharp enough, and further from the track's end than its own scatter. */
export function extendsTrack(track: LatLng[], fix: LatLng & { accuracyM: number }) {
  const end = track.at(-1);
  return (
    fix.accuracyM <= ROUGHEST_WALK_FIX_M &&
    (!end || courseBetween(end, fix).distanceM >= Math.max(SHORTEST_STEP_M, fix.accuracyM))
  );
}
