// What Expo writes into the native projects. It only fills in text files; no phone SDK is involved.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { globSync } from 'tinyglobby';

const SOURCES = [
  'app.json',
  'app.config.js',
  'react-native.config.js',
  'package.json',
  'config',
  'assets',
];
const ANDROID_FILE = { 'google-services.json': '{}' };
const IOS_FILE = {
  'GoogleService-Info.plist':
    '<plist version="1.0"><dict><key>REVERSED_CLIENT_ID</key><string>com.example</string></dict></plist>',
};

const folders = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

function projectWith(files = {}, settings = {}) {
  const cwd = mkdtempSync(join(tmpdir(), 'config-'));
  folders.push(cwd);
  for (const source of SOURCES) cpSync(source, join(cwd, source), { recursive: true });
  symlinkSync(resolve('node_modules'), join(cwd, 'node_modules'));
  for (const [name, text] of Object.entries(files)) writeFileSync(join(cwd, name), text);
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const run = (script, ...given) =>
    execFileSync(process.execPath, [require.resolve(script), ...given], {
      cwd,
      env,
      stdio: 'pipe',
    });
  return {
    introspect: () =>
      JSON.parse(run('expo/bin/cli', 'config', '--type', 'introspect', '--json'))._internal
        .modResults,
    generate: () =>
      run(
        'expo/bin/cli',
        'prebuild',
        '--no-install',
        '--template',
        resolve('node_modules/expo/template.tgz'),
      ),
    read: (pattern) => readFileSync(globSync(pattern, { cwd, absolute: true })[0], 'utf8'),
    linked: (platform) =>
      Object.keys(
        JSON.parse(
          run('expo/bin/autolinking', 'react-native-config', '--json', '--platform', platform),
        ).dependencies,
      ).filter((name) => /firebase|permissions/.test(name)),
  };
}

test('an Android build has room for a lifetime, and asks only for the network, alarms and the lock', () => {
  const { android } = projectWith().introspect();
  const { 'uses-permission': permissions, application } = android.manifest.manifest;
  const named = (isRemoved) =>
    permissions
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(named(false)).toEqual([
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
  ]);
  expect(named(true)).toContain('READ_MEDIA_IMAGES');
  // expo-screen-capture crashes without it from Android 14 on.
  expect(named(true)).not.toContain('DETECT_SCREEN_CAPTURE');
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '64' }),
  );
  expect(application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
  });
});

test('an iOS build has its own name, uses scenes, and is in the phone’s backup', () => {
  const { infoPlist, entitlements } = projectWith().introspect().ios;
  expect(infoPlist).toMatchObject({
    CFBundleName: 'İbadet Defteri',
    CFBundleDisplayName: 'İbadet Defteri',
    NSFaceIDUsageDescription: 'Defterinizin kilidini açmak için.',
    RCTAsyncStorageExcludeFromBackup: false,
    UIApplicationSceneManifest: expect.any(Object),
  });
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
  expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
});

describe('the projects of a build with sign-in', () => {
  let project;
  beforeAll(() => {
    project = projectWith({ ...ANDROID_FILE, ...IOS_FILE });
    project.generate();
  });

  test('iOS starts Firebase although it uses scenes, and may sign in with Apple', () => {
    const delegate = project.read('ios/*/AppDelegate.swift');
    expect(delegate).toMatch(/ExpoReactNativeFactoryProvider[^]*FirebaseApp\.configure\(\)/);
    expect(delegate).not.toMatch(/startReactNative/);
    expect(project.read('ios/*/*.entitlements')).toMatch(/applesignin/);
  });

  test('Android’s backup leaves out only the shared preferences', () => {
    const manifest = project.read('android/app/src/main/AndroidManifest.xml');
    expect(manifest).toMatch('android:allowBackup="true"');
    const rules = [...manifest.matchAll(/(?:fullBackupContent|dataExtractionRules)="@(.*?)"/g)]
      .map(([, name]) => project.read(`android/app/src/main/res/${name}.xml`))
      .join();
    expect(rules.match(/(in|ex)clude domain="\w+"/g)).toEqual(
      Array(3).fill('exclude domain="sharedpref"'),
    );
  });

  test('Android’s launch screen is the app’s own', () => {
    expect(project.read('android/app/src/main/res/values/styles.xml')).toMatch(
      /windowSplashScreenAnimatedIcon/,
    );
    expect(project.read('android/app/src/main/res/values/colors.xml')).toMatch(
      '"splashscreen_background">#14513C',
    );
  });

  test('Firebase is linked with Google’s files, and only then', () => {
    const firebase = ['@react-native-firebase/app', '@react-native-firebase/auth'];
    expect(project.linked('ios').sort()).toEqual(firebase);
    expect(projectWith().linked('android')).toEqual(['react-native-permissions']);
  });
});

test.each([
  ['GoogleService-Info.plist', ANDROID_FILE, {}],
  ['google-services.json', IOS_FILE, {}],
  ['EXPO_PUBLIC_OPERATOR_NAME', {}, { EXPO_PUBLIC_FIREBASE_API_KEY: 'key' }],
])('half a set-up stops the build, which names %s', (missing, files, settings) => {
  expect(projectWith(files, settings).introspect).toThrow(missing);
});
