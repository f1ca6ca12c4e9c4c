// Firebase keeps its session in shared preferences, under a key that never leaves the phone. Restored
// on another, they break sign-in (firebase-android-sdk#8392). The journal is a database and files.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest, withDangerousMod } = configPlugins;

const EXCLUDE = '<exclude domain="sharedpref" path="." />';

/** The first is read up to Android 11, and the second from 12 on. */
const RULES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${EXCLUDE}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${EXCLUDE}</cloud-backup><device-transfer>${EXCLUDE}</device-transfer></data-extraction-rules>`,
  },
];

function writeRules(project) {
  const folder = join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  for (const { name, xml } of RULES) writeFileSync(join(folder, `${name}.xml`), xml);
  return project;
}

function pointToRules(manifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
  for (const { attribute, name } of RULES) application.$[attribute] = `@xml/${name}`;
  return manifest;
}

export const withBackupRules = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), pointToRules);
