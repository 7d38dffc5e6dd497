import { useDeferredValue, useMemo } from 'react';
import {
  agendaGroups,
  agendaOf,
  compareText,
  groupBy,
  ownFirst,
  type AgendaEntry,
} from '@standmark/domain';
import { useActor, useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { byName } from '@i18n/format';

/** The Map tab's blocks in the order of its list. A field worker gets no shelved ones. */
export function useAgenda() {
  // The tab shows first, and then puts its thousands of blocks in order again.
  const records = useDeferredValue(useRecords());
  const { role } = useActor();
  const today = useToday();
  return useMemo(() => {
    const groups = groupBy(agendaOf(records, today), ({ group }) => group);
    if (role === 'field') groups.delete('shelved');
    return agendaGroups.flatMap((group) => {
      const direction = group === 'finished' ? -1 : 1;
      return (groups.get(group) ?? []).sort(
        (a, b) => direction * compareText(a.day, b.day) || byName(a.block, b.block),
      );
    });
  }, [records, role, today]);
}

/** The block that a field worker most likely opens the app for. */
export function useOwnToday(agenda: AgendaEntry[]) {
  const records = useRecords();
  const { id, role } = useActor();
  return useMemo(() => {
    if (role !== 'field') return undefined;
    const todays = agenda.filter(({ group }) => group === 'today');
    return ownFirst(records, id, todays)[0];
  }, [records, agenda, id, role]);
}
