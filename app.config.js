const withOldAndroidCamera = require('./plugins/withOldAndroidCamera');

/** `.env.example` describes each. A line left blank sets nothing. */
const setting = (name) => process.env[name] || undefined;
const perPlatform = (nameFor) => ({
  web: setting(nameFor('WEB')),
  ios: setting(nameFor('IOS')),
  android: setting(nameFor('ANDROID')),
});

const appId = setting('APP_ID') ?? 'app.standmark';
const buildNumber = setting('BUILD_NUMBER') ?? '1';
const googleClientIds = perPlatform((platform) => `GOOGLE_${platform}_CLIENT_ID`);
const googleMapsKeys = perPlatform((platform) => `GOOGLE_MAPS_${platform}_KEY`);

const accent = '#0F6B4F';
const backdrop = '#DCE8F2';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Standmark',
  slug: 'standmark',
  // Google returns from sign-in to the scheme that is the app's id.
  scheme: ['standmark', appId],
  version: require('./package.json').version,
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  primaryColor: accent,
  experiments: { reactCompiler: true },
  web: { output: 'single', favicon: './assets/favicon.png' },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The exception lets a development build reach the bundler.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: accent },
    // A backup would carry the session token and the unsent queue to another phone.
    allowBackup: false,
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  plugins: [
    withOldAndroidCamera,
    'expo-localization',
    'expo-web-browser',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: backdrop },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Standmark shows where you are on the map, and records where plots, photos and boundary points are taken.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Standmark takes photos for work logs, quality plots and notes.',
        photosPermission:
          'Standmark adds the photos that you choose to work logs, quality plots and notes.',
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: googleMapsKeys.ios, androidGoogleMapsApiKey: googleMapsKeys.android },
    ],
  ],
  extra: { apiUrl: setting('API_URL'), appId, googleClientIds, googleMapsKeys },
};
