import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useWorkspace, type WorkspaceState } from '@store/workspace';

/**
 * Follows a value of the workspace. A covered screen waits until it shows, so that a save or a sync
 * costs only what is in view.
 */
export function useWhileShowing<Value>(valueIn: (workspace: WorkspaceState) => Value) {
  const screen = useContext(NavigationContext);
  const subscribe = useCallback(
    (check: () => void) => {
      const stops = [
        useWorkspace.subscribe(() => screen?.isFocused() !== false && check()),
        screen?.addListener('focus', check),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [screen],
  );
  return useSyncExternalStore(subscribe, () => valueIn(useWorkspace.getState()));
}
