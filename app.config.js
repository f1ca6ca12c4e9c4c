import { existsSync } from 'node:fs';
import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest, withGradleProperties, withInfoPlist } = configPlugins;

// Android caps AsyncStorage at 6 MB, which a lifetime's journal and SQLite's own overhead can reach.
const STORAGE_CAP = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

const withRoomForALifetime = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter(({ key }) => key !== STORAGE_CAP.key);
    return { ...gradle, modResults: [...others, STORAGE_CAP] };
  });

// expo-notifications links Firebase's push library, which would register the phone with Google.
// Reminders are local, and need none of it.
const withoutPushRegistration = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return manifest;
  });

// expo-task-manager declares background fetches, which Apple refuses of an app that makes none.
const withoutBackgroundModes = (config) =>
  withInfoPlist(config, (plist) => {
    delete plist.modResults.UIBackgroundModes;
    return plist;
  });

const GOOGLE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** The sign-in plugins throw without Google's two files. See docs/going-live.md. */
function withSignIn(config) {
  if (!Object.values(GOOGLE_FILES).every((file) => existsSync(file))) return config;
  return {
    ...config,
    android: { ...config.android, googleServicesFile: GOOGLE_FILES.android },
    ios: { ...config.ios, googleServicesFile: GOOGLE_FILES.ios },
    plugins: [
      ...config.plugins,
      // Both libraries must link Google's iOS code in the same way.
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-google-signin/google-signin',
      ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
    ],
  };
}

export default ({ config }) =>
  [withSignIn, withRoomForALifetime, withoutPushRegistration, withoutBackgroundModes].reduce(
    (result, plugin) => plugin(result),
    config,
  );
