import configPlugins from 'expo/config-plugins.js';
import { withBackupRules } from './config/androidBackup.js';
import { withSignIn } from './config/signIn.js';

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

export default ({ config, projectRoot }) =>
  [withRoomForALifetime, withoutPushRegistration, withoutBackgroundModes, withBackupRules].reduce(
    (result, plugin) => plugin(result),
    withSignIn(config, projectRoot),
  );
