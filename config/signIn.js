// What a build needs for sign-in. See docs/going-live.md.
import { existsSync } from 'node:fs';
import { join } from 'node:path';

const GOOGLE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

const TURNING_SIGN_IN_ON = ['EXPO_PUBLIC_FIREBASE_API_KEY', 'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID'];
const OPERATOR = ['EXPO_PUBLIC_OPERATOR_NAME', 'EXPO_PUBLIC_OPERATOR_CONTACT'];

/** Stops a build whose consent text could not say who holds the records. */
function checkOperator() {
  const missing = OPERATOR.filter((name) => !process.env[name]);
  if (missing.length > 0 && TURNING_SIGN_IN_ON.some((name) => process.env[name]))
    throw new Error(`A build with sign-in needs ${missing.join(' and ')}. See docs/going-live.md.`);
}

function hasGoogleFiles(projectRoot) {
  const missing = Object.values(GOOGLE_FILES).filter(
    (file) => !existsSync(join(projectRoot, file)),
  );
  if (missing.length === 1)
    throw new Error(`Sign-in on phones needs ${missing[0]} too. See docs/going-live.md.`);
  return missing.length === 0;
}

/** Google's plugins throw without its two files. */
export function withSignIn(config, projectRoot) {
  checkOperator();
  const isOn = hasGoogleFiles(projectRoot);
  // Mods run in reverse order. This one must be last: it removes the line that Firebase's looks for.
  const buildProperties = [
    'expo-build-properties',
    { ios: { enableSceneSupport: true, ...(isOn && { useFrameworks: 'static' }) } },
  ];
  if (!isOn) return { ...config, plugins: [...config.plugins, buildProperties] };
  return {
    ...config,
    android: { ...config.android, googleServicesFile: GOOGLE_FILES.android },
    ios: { ...config.ios, googleServicesFile: GOOGLE_FILES.ios, usesAppleSignIn: true },
    plugins: [
      ...config.plugins,
      buildProperties,
      // Both libraries must link Google's iOS code in the same way.
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-google-signin/google-signin',
      'expo-apple-authentication',
    ],
  };
}
