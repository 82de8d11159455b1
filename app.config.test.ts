import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { LANGUAGES } from '@/i18n/languages';

function runExpoTool(...commandArguments) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const output = execFileSync('npx', [...commandArguments, '--json'], { env, encoding: 'utf8' });
  return JSON.parse(output);
}

const config = runExpoTool('expo', 'config', '--type', 'introspect');
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

function listPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('Android', () => {
  test('the app manifest requests only the permissions in use', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('no library can add microphone, location or media read permissions', () => {
    expect(listPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining([
        'ACCESS_MEDIA_LOCATION',
        'READ_EXTERNAL_STORAGE',
        'READ_MEDIA_AUDIO',
        'READ_MEDIA_IMAGES',
        'READ_MEDIA_VIDEO',
        'READ_MEDIA_VISUAL_USER_SELECTED',
        'RECORD_AUDIO',
      ]),
    );
  });

  test('a backup has no rules that could separate records from images', () => {
    const attributes = Object.entries(manifest.application[0].$);

    expect(attributes.filter(([name]) => /backup|extraction/i.test(name))).toEqual([
      ['android:allowBackup', 'true'],
    ]);
  });

  test("Google's metrics uploader is removed", () => {
    const discovery = manifest.application[0].service.find(({ $ }) =>
      $['android:name'].endsWith('TransportBackendDiscovery'),
    );

    expect(discovery['meta-data']).toMatchObject([{ $: { 'tools:node': 'remove' } }]);
  });

  test("the segmentation model replaces the dev launcher's ML Kit dependency", () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: {
        'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
        'android:value': 'subject_segment',
        'tools:replace': 'android:value',
      },
    });
  });

  test('AsyncStorage may grow to 256 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});

describe('iOS', () => {
  // expo-dev-client removes its local network prompt from release builds.
  const usageKeys = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
    .sort();

  test('only the camera and the photo library have usage descriptions', () => {
    expect(usageKeys).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(LANGUAGES)('every usage description is translated to %s', (language) => {
    expect(Object.keys(jest.requireActual(config.locales[language]).ios).sort()).toEqual(usageKeys);
  });

  test('the entitlements are those of CloudKit', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.developer.icloud-container-identifiers': ['iCloud.app.peelcam'],
    });
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('a backup includes the records', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

test.each(['apple', 'android'])('autolinking finds every local module for %s', (platform) => {
  const { modules } = runExpoTool('expo-modules-autolinking', 'resolve', '--platform', platform);
  const expectedNames = readdirSync('modules').filter((name) =>
    jest.requireActual(`./modules/${name}/expo-module.config.json`).platforms.includes(platform),
  );

  expect(modules.map(({ packageName }) => packageName)).toEqual(
    expect.arrayContaining(expectedNames),
  );
});
