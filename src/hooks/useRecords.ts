import { useMemo, useState } from 'react';
import { actorOf, keyOf, type Entity, type Records } from '@standmark/domain';
import { replica } from '@store/workspace';
import { trackReads } from '@sync/trackReads';
import { useWhileShowing } from './useWhileShowing';

/**
 * The user's records, unsent changes included. The component renders again, with a new value, only
 * when a record or list that it has read changes; so the value suits a `useMemo` dependency.
 */
export function useRecords() {
  const [currentReader] = useState(() => trackReads(replica().view));
  return useWhileShowing(currentReader);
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
  useWhileShowing(() => replica().view.pendingKeys.has(keyOf({ entity, id })));
