import { compareText } from '../lists';
import type { Records } from '../records/records';

export const hazardKinds = ['hazard', 'protected'] as const;

export const newestFirst = (a: { createdAt: string }, b: { createdAt: string }) =>
  compareText(b.createdAt, a.createdAt);

/** What a crew must know before it starts: hazards, then protected spots, the newest of each first. */
export function hazardsOf(records: Records, blockId: string) {
  const notes = records.where('note', 'blockId', blockId).sort(newestFirst);
  return hazardKinds.flatMap((kind) =>
    notes.filter((note) => note.kind === kind).map((note) => ({ ...note, kind })),
  );
}
