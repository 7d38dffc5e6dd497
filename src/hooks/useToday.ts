import { useSyncExternalStore } from 'react';
import { services } from '@store/services';
import { useWorkspace } from '@store/workspace';
import { localDay } from '@sync/localView';

export const today = () => localDay(services().clock());

/** The device's date. Sync reports at least once a minute, which carries it over midnight. */
export const useToday = () => useSyncExternalStore(useWorkspace.subscribe, today);
