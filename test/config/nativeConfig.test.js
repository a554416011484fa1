import { execFileSync } from 'node:child_process';
import packageManifest from '../../package.json';

let ios;
let android;
let application;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1' }, encoding: 'utf8' }
  );
  ({ ios, android } = JSON.parse(output)._internal.modResults);
  application = android.manifest.manifest.application[0].$;
});

const getGradleProperty = (name) => android.gradleProperties.find(({ key }) => key === name)?.value;

const getPermissions = (isRemoved) =>
  android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();

test('the app manifest requests only the camera, the network and vibration', () => {
  expect(getPermissions(false)).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
});

test('Android removes the microphone, storage and overlay permissions that libraries declare', () => {
  expect(getPermissions(true)).toEqual([
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE'
  ]);
});

test('Android neither backs up nor transfers app data', () => {
  expect(application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules'
  });
});

test("Android's database may exceed the default 6 MB", () => {
  expect(Number(getGradleProperty('AsyncStorage_db_size_in_MB'))).toBeGreaterThan(6);
});

test('iOS declares camera use and no microphone use', () => {
  expect(ios.infoPlist.NSCameraUsageDescription).toContain('never uploaded');
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});

test('iOS has the iCloud key-value entitlement', () => {
  expect(ios.entitlements['com.apple.developer.ubiquity-kvstore-identifier']).toContain(
    '$(TeamIdentifierPrefix)'
  );
});

test('the camera is built without ML Kit', () => {
  expect(getGradleProperty('expo.camera.barcode-scanner-enabled')).toBe('false');
  expect(ios.podfileProperties['expo.camera.barcode-scanner-enabled']).toBe('false');
  expect(packageManifest.expo.autolinking.android.buildFromSource).toContain('expo-camera');
});
