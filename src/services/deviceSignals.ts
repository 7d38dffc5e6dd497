import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { DeviceSignals } from './device';
import './netInfoEvents';

export function createDeviceSignals(apiUrl: string): DeviceSignals {
  // Sync itself finds out whether the server answers. NetInfo's own check would call Google.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  return {
    onConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    onForeground(listener) {
      listener(AppState.currentState !== 'background');
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state !== 'background'),
      );
      return () => subscription.remove();
    },
  };
}
