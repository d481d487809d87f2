import { spawnSync } from 'node:child_process';

function introspectConfig(apiUrl: string, ...flags: string[]) {
  return spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', ...flags],
    {
      encoding: 'utf8',
      env: { ...process.env, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl },
    },
  );
}

function listPermissionTextKeys(strings: object) {
  return Object.keys(strings)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

const config = JSON.parse(introspectConfig('https://api.example.com', '--json').stdout);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const applicationAttributes = manifest.application[0].$;

it('rejects a production API address that is not HTTPS', () => {
  const { status, stderr } = introspectConfig('http://api.example.com');

  expect(status).toBe(1);
  expect(stderr).toContain('EXPO_PUBLIC_API_URL must be an https:// address');
});

it('forbids cleartext HTTP', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  expect(applicationAttributes['android:usesCleartextTraffic']).toBe('false');
});

it('opts out of Android backup and device transfer', () => {
  expect(applicationAttributes).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

it('has an Arabic text for each iOS permission, and no other permission', () => {
  expect(listPermissionTextKeys(infoPlist)).toEqual(listPermissionTextKeys(config.locales.ar.ios));
});

it('permits the iOS background task', () => {
  expect(infoPlist.UIBackgroundModes).toContain('processing');
});

it('declares no unused Android permission', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_CALENDAR',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_CALENDAR',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
