import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useMemo, useState, useSyncExternalStore } from 'react';
import { actorOf, keyOf, type Entity, type Records } from '@standmark/domain';
import { replica, useWorkspace } from '@store/workspace';
import { trackReads } from '@sync/trackReads';

/**
 * The user's records, unsent changes included. The component renders again, with a new value, only
 * when a record or list that it has read changes; so the value suits a `useMemo` dependency. A
 * covered screen waits until it shows, so that a save costs only what is in view.
 */
export function useRecords() {
  const [currentReader] = useState(() => trackReads(replica().view));
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (check: () => void) => {
      const stops = [
        useWorkspace.subscribe((now, before) => {
          if (now.revisions !== before.revisions && screen?.isFocused() !== false) check();
        }),
        screen?.addListener('focus', check),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [screen],
  );
  return useSyncExternalStore(subscribe, currentReader);
}

/** A value worked out from the records once. Later changes to them render nothing again. */
export const useOpeningValue = <Value>(valueIn: (records: Records) => Value) =>
  useState(() => valueIn(replica().view.records))[0];

/** The signed-in user, their company, and what they may do. */
export function useMember() {
  const records = useRecords();
  return useMemo(() => {
    const user = records.get('user', replica().userId);
    const company = records.get('company', user?.companyId);
    if (!user || !company) throw new Error('The first sync has not finished');
    return { user, company, actor: actorOf(user, company) };
  }, [records]);
}

export const useActor = () => useMember().actor;

export const useIsPending = (entity: Entity, id: string) =>
  useWorkspace(() => replica().view.pendingKeys.has(keyOf({ entity, id })));
