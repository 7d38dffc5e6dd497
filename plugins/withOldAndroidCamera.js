const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9 = '28';

/** expo-image-picker's camera needs the storage permission up to Android 9, and nothing does later. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Permissions.ensurePermission(mod.modResults, WRITE_STORAGE);
    const { $: attributes } = mod.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === WRITE_STORAGE,
    );
    attributes['android:maxSdkVersion'] = ANDROID_9;
    attributes['tools:replace'] = 'android:maxSdkVersion';
    return mod;
  });
