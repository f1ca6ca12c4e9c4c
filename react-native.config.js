// Which native libraries a phone's build leaves out.
import { existsSync } from 'node:fs';
import { join } from 'node:path';

const NOWHERE = { platforms: { android: null, ios: null } };

// config/signIn.js has refused a build with only one of Google's two files.
const hasSignIn = existsSync(join(import.meta.dirname, 'google-services.json'));

export default {
  dependencies: {
    // It is here only for Android's exact alarms.
    'react-native-permissions': { platforms: { ios: null } },
    ...(!hasSignIn && {
      '@react-native-firebase/app': NOWHERE,
      '@react-native-firebase/auth': NOWHERE,
    }),
  },
};
