import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { before, describe, it } from 'node:test';
import { dependencies } from '../../package.json';
import { openApiDocument } from '../../server/src/openapi/document';
import { environmentWith } from './support/deployment';

it('docs/openapi.json is what `npm run openapi` makes of the schemas', async () => {
  const current = JSON.parse(JSON.stringify(await openApiDocument()));
  assert.deepEqual(JSON.parse(readFileSync('docs/openapi.json', 'utf8')), current);
});

describe('The phone apps’ native settings', () => {
  const APP_ID = 'fi.example.standmark';
  let extra, plist, manifest, application;
  before(() => {
    const env = environmentWith({
      APP_ID,
      BUILD_NUMBER: '7',
      API_URL: 'https://standmark.example',
      GOOGLE_IOS_CLIENT_ID: 'ios-client',
      GOOGLE_ANDROID_CLIENT_ID: 'android-client',
      GOOGLE_MAPS_IOS_KEY: 'ios-key',
      GOOGLE_MAPS_ANDROID_KEY: 'android-key',
    });
    const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
    const config = JSON.parse(execFileSync(process.execPath, command, { env }));
    const { android, ios } = config._internal.modResults;
    [extra, plist, { manifest }] = [config.extra, ios.infoPlist, android.manifest];
    [application] = manifest.application;
  });
  const nameOf = ({ $ }) => $['android:name'];

  it('take their ids, schemes and keys from the environment', () => {
    const links = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data);
    for (const schemes of [
      links.map(({ $ }) => $['android:scheme']),
      plist.CFBundleURLTypes[0].CFBundleURLSchemes,
    ])
      assert.deepEqual(schemes.slice(0, 2), ['standmark', APP_ID]);
    const mapsKey = application['meta-data'].find(
      (item) => nameOf(item) === 'com.google.android.geo.API_KEY',
    );
    assert.deepEqual(
      [manifest.$.package, mapsKey.$['android:value'], plist.GMSApiKey, plist.CFBundleVersion],
      [APP_ID, 'android-key', 'ios-key', '7'],
    );
    assert.deepEqual(
      [extra.apiUrl, extra.appId, extra.googleClientIds],
      ['https://standmark.example', APP_ID, { ios: 'ios-client', android: 'android-client' }],
    );
  });

  it('ask Android for the network, the position and the camera, counting the libraries’ own requests', () => {
    const own = manifest['uses-permission'];
    const fromLibraries = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap((path) => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? []);
    const asked = new Set([...own.map(nameOf), ...fromLibraries]);
    for (const item of own) if (item.$['tools:node'] === 'remove') asked.delete(nameOf(item));
    assert.deepEqual([...asked].map((name) => name.split('.').at(-1)).sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    assert.equal(
      own.find((item) => /WRITE_EXTERNAL/.test(nameOf(item))).$['android:maxSdkVersion'],
      '28',
    );
  });

  it('give iOS a reason for each permission', () => {
    // expo-dev-client takes its local network entry out of release builds.
    const reasons = Object.keys(plist).filter((key) =>
      /^NS(?!LocalNetwork).*UsageDescription$/.test(key),
    );
    assert.deepEqual(reasons.sort(), [
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of reasons) assert.match(plist[key], /^Standmark .*plots/);
  });

  it('allow no backup and no plain http', () => {
    assert.equal(application.$['android:allowBackup'], 'false');
    assert.equal(application.$['android:usesCleartextTraffic'], undefined);
    assert.equal(plist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  });
});
