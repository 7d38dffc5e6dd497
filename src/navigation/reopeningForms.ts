import type { InitialState } from '@react-navigation/native';
import { Platform } from 'react-native';
import { keep, kept } from '@hooks/useKept';
import { navigationRef } from '@services/navigator';
import { routes } from './routes';

const KEY = 'openForm';

/**
 * The navigation container's props that return to a form after a phone has killed the app, as it
 * may while the camera is open. A browser's address does the same.
 */
export function reopeningForms() {
  if (Platform.OS === 'web') return {};
  return {
    initialState: kept<InitialState>(KEY),
    onStateChange(state: InitialState | undefined) {
      const open = navigationRef.getCurrentRoute();
      void keep(KEY, open && routes[open.name]?.isForm ? state : undefined);
    },
  };
}
