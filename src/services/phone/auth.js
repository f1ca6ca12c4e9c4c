import { Platform, TurboModuleRegistry } from 'react-native';
import { authOn } from '../firebaseAuth.js';

/** Under Metro a `require` that throws ends the app, and Firebase's throws where it is not linked. */
const isLinked = () => Boolean(TurboModuleRegistry.get('NativeRNFBTurboAuth'));

/** @param {string} webClientId The OAuth client that Firebase made for Google sign-in. */
export function createPhoneAuth(webClientId) {
  if (!isLinked()) return undefined;
  return authOn(async () => require('./firebaseClient.js').startFirebase(webClientId), {
    providers: Platform.OS === 'ios' ? ['apple', 'google'] : ['google'],
  });
}
