// In a browser, expo-location's watch neither asks for high accuracy nor reports a refusal.
import type { OpenReceiver } from './locationTypes';

/** A permission given for one visit can still read as "prompt". */
let hasBeenAllowed = false;

export const openReceiver: OpenReceiver = async ({ mayAsk, onReading, onFailure }) => {
  if (!mayAsk && !hasBeenAllowed) {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state !== 'granted') return onFailure(state === 'denied' ? 'denied' : 'unavailable');
  }
  const watch = navigator.geolocation.watchPosition(
    (reading) => {
      hasBeenAllowed = true;
      onReading(reading);
    },
    ({ code }) => {
      if (code === GeolocationPositionError.PERMISSION_DENIED) onFailure('denied');
    },
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return { remove: () => navigator.geolocation.clearWatch(watch) };
};
