import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { DeviceSignals } from './device';

export function createDeviceSignals(apiUrl: string): DeviceSignals {
  // Sync itself finds out whether the server answers. NetInfo's own check would call Google.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  return {
    onConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    onForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state !== 'background'),
      );
      return () => subscription.remove();
    },
  };
}
