import { useMemo, useRef, useState } from 'react';
import {
  copySource,
  draftChanges,
  draftFields,
  partnersOf,
  partyField,
  reworkSource,
  workTypesWith,
  type Order,
} from '@standmark/domain';
import type { ScreenParams } from '@app-types/navigation';
import { useEntryForm } from '@hooks/useEntryForm';
import { useActor, useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { newId } from '@store/services';
import { refusedChange, save } from '@store/workspace';

export const onlyOne = <Item>(items: readonly Item[]) =>
  items.length === 1 ? items[0] : undefined;

/** The form of an order's details: new, edited, copied, for rework, or from "Not sent". */
export function useDetailsForm(
  { orderId, copyOf, reworkOf, fixChangeId }: ScreenParams['OrderEditor'],
  onSaved: (orderId: string) => void,
) {
  const records = useRecords();
  const actor = useActor();
  const today = useToday();
  const [refused] = useState(() => refusedChange(fixChangeId));
  const unsent: Partial<Order> = refused?.payload ?? {};
  // A refused order keeps its id, since its blocks wait for it in the queue.
  const refusedNewId = refused?.op === 'create' ? unsent.id : undefined;
  const editedId = refusedNewId ? undefined : (unsent.id ?? orderId);
  const source = useMemo(
    () => (reworkOf ? reworkSource(records, reworkOf) : copySource(records, editedId ?? copyOf)),
    [records, reworkOf, editedId, copyOf],
  );
  const edited = records.get('order', editedId);
  const known = { ...source?.order, ...unsent };
  const isRework = Boolean(source?.reworkOf ?? unsent.reworkOf);
  const parties = partnersOf(records, actor).filter(
    ({ id }) => !reworkOf || id === known[partyField(actor)],
  );
  const party = records.get('company', known[partyField(actor)]) ?? onlyOne(parties);
  const needsNewDate = source && !edited && (isRework || source.order.dueDate < today);

  const savedId = useRef('');
  const form = useEntryForm({
    schema: draftFields,
    initial: {
      workType: onlyOne(workTypesWith(actor, party)),
      ...known,
      ...(needsNewDate && { dueDate: undefined }),
      partyId: party?.id,
    },
    seen: edited,
    draftKey: ['draft:order', fixChangeId, editedId, copyOf, reworkOf].join(':'),
    async onSubmit(values, seen) {
      const writer = { records, actor, newId };
      const draft = draftChanges(writer, values, {
        freshId: refusedNewId ?? form.draftId,
        seen,
        source,
        reworkOf: unsent.reworkOf,
      });
      await save(draft.requests, fixChangeId);
      savedId.current = draft.orderId;
    },
    onDone: () => onSaved(savedId.current),
  });
  return { form, parties, source, edited, isEditing: editedId !== undefined, isRework };
}
