import { useSyncExternalStore } from 'react';
import { services } from '@store/services';
import { useWorkspace } from '@store/workspace';
import { localDay } from '@sync/localView';

export const today = () => localDay(services().clock());

const thisMinute = () => `${services().clock().toISOString().slice(0, 16)}:00.000Z`;

export const useThisMinute = () => useSyncExternalStore(useWorkspace.subscribe, thisMinute);

/** The device's date. Sync reports at least once a minute, which carries it over midnight. */
export const useToday = () => useSyncExternalStore(useWorkspace.subscribe, today);
