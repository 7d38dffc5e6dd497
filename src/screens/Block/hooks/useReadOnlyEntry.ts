import { mayCorrect, type PhotoOwner } from '@standmark/domain';
import { useActor, useRecords } from '@hooks/useRecords';

/** The log, plot or note, if it is someone else's to correct. */
export function useReadOnlyEntry<E extends PhotoOwner>(entity: E, id: string | undefined) {
  const entry = useRecords().get(entity, id);
  const actor = useActor();
  return entry && !mayCorrect(actor, entry) ? entry : undefined;
}
