import { execFileSync } from 'node:child_process';

// What Expo would write into the native projects; no phone SDK is involved.
function introspect() {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const { android, ios } = JSON.parse(execFileSync(process.execPath, command, { env }))._internal
    .modResults;
  const { 'uses-permission': permissions, application } = android.manifest.manifest;
  return {
    granted: permissions
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']),
    storageCap: android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB')
      ?.value,
    registersForPush: application[0]['meta-data'].find(({ $ }) =>
      /messaging_auto_init/.test($['android:name']),
    ).$['android:value'],
    androidBackup: application[0].$['android:allowBackup'],
    iosBackgroundModes: ios.infoPlist.UIBackgroundModes,
    isTimeSensitive: ios.entitlements['com.apple.developer.usernotifications.time-sensitive'],
    iosBackup: !(ios.infoPlist.RCTAsyncStorageExcludeFromBackup ?? true),
  };
}

test('a build is in the phone’s backup, has room for a lifetime, and asks Android only for the network and alarms', () => {
  expect(introspect()).toEqual({
    granted: ['android.permission.INTERNET', 'android.permission.SCHEDULE_EXACT_ALARM'],
    storageCap: '64',
    registersForPush: 'false',
    androidBackup: 'true',
    iosBackgroundModes: undefined,
    isTimeSensitive: true,
    iosBackup: true,
  });
});
