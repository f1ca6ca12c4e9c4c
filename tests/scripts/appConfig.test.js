import { execFileSync } from 'node:child_process';

// What Expo would write into the native projects; no phone SDK is involved.
function introspect(variant) {
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const { android, ios } = JSON.parse(execFileSync(process.execPath, command, { env }))._internal
    .modResults;
  const { 'uses-permission': permissions, application } = android.manifest.manifest;
  return {
    granted: permissions
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']),
    androidBackup: application[0].$['android:allowBackup'],
    iosBackup: !(ios.infoPlist.RCTAsyncStorageExcludeFromBackup ?? true),
  };
}

test.each([
  ['production', []],
  ['development', ['android.permission.INTERNET']],
])('a %s build is in the phone’s backup and asks Android for %j', (variant, granted) => {
  expect(introspect(variant)).toEqual({ granted, androidBackup: 'true', iosBackup: true });
});
