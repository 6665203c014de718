import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

interface NativeConfig {
  android: {
    manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } };
    gradleProperties: object[];
  };
  ios: { infoPlist: object; entitlements: object };
}

let config: NativeConfig;

function readJson(relativePath: string) {
  return JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8'));
}

function listAppPermissions() {
  return config.android.manifest.manifest['uses-permission'].map(({ $: attributes }) => ({
    name: attributes['android:name'],
    maxSdkVersion: attributes['android:maxSdkVersion'],
    isBlocked: attributes['tools:node'] === 'remove',
  }));
}

function listLibraryPermissionNames() {
  return Object.keys(readJson('package-lock.json').packages)
    .map((directory) =>
      path.join(ROOT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission\s[^>]*android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

// expo-dev-launcher removes its local network description from a release build.
function listUsageDescriptionKeys() {
  return Object.keys(config.ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
    .sort();
}

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: ROOT_DIRECTORY, encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1' } },
  );

  config = JSON.parse(output)._internal.modResults;
});

it('requests only the Android permissions that the app uses', () => {
  const permissions = listAppPermissions();
  const blockedNames = permissions.filter(({ isBlocked }) => isBlocked).map(({ name }) => name);
  const names = new Set([...permissions.map(({ name }) => name), ...listLibraryPermissionNames()]);

  expect([...names].filter((name) => !blockedNames.includes(name)).sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

it('requests shared storage only up to Android 9', () => {
  expect(listAppPermissions()).toContainEqual({
    name: 'android.permission.WRITE_EXTERNAL_STORAGE',
    maxSdkVersion: '28',
    isBlocked: false,
  });
});

it("raises Android's AsyncStorage limit to 512 MB", () => {
  expect(config.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

it('describes only camera and photo library use on iOS', () => {
  expect(listUsageDescriptionKeys()).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('translates each iOS usage description to Russian', () => {
  const translatedKeys = Object.keys(readJson('assets/locales/ru.json').ios);

  expect(translatedKeys.sort()).toEqual(listUsageDescriptionKeys());
});

it('has no iOS entitlement', () => {
  expect(config.ios.entitlements).toEqual({});
});
