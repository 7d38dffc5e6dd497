import {
  Accuracy,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import type { OpenReceiver } from './locationTypes';

export const openReceiver: OpenReceiver = async ({ mayAsk, onReading, onFailure }) => {
  const { granted, status } = await (mayAsk
    ? requestForegroundPermissionsAsync()
    : getForegroundPermissionsAsync());
  if (!granted) return onFailure(status === PermissionStatus.DENIED ? 'denied' : 'unavailable');
  return watchPositionAsync(
    {
      accuracy: Accuracy.Highest,
      timeInterval: 1000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: mayAsk,
    },
    onReading,
  );
};
