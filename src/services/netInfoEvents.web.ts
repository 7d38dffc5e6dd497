import NetInfo from '@react-native-community/netinfo';

// In Chromium NetInfo follows only `navigator.connection`, which can miss going off or on line.
for (const event of ['online', 'offline'])
  window.addEventListener(event, () => void NetInfo.refresh());
