import { mayCorrect, orderOfBlock, type PhotoOwner } from '@standmark/domain';
import { useActor, useOpeningValue, useRecords } from '@hooks/useRecords';

/** The log, plot or note, if it is someone else's to correct or its order had been rejected. */
export function useReadOnlyEntry<E extends PhotoOwner>(entity: E, id: string | undefined) {
  const entry = useRecords().get(entity, id);
  const actor = useActor();
  const order = useOpeningValue((records) => orderOfBlock(records, entry?.blockId));
  return entry && (!mayCorrect(actor, entry) || order?.status === 'rejected') ? entry : undefined;
}
