import {
  deleteUser,
  getAuth,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  revokeToken,
  signInWithCredential,
  signOut,
} from '@react-native-firebase/auth';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';
import { sharedServices } from '../shared.js';

async function askGoogle() {
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const { data } = await GoogleSignin.signIn();
  if (!data) throw Object.assign(new Error('The picker was closed.'), { code: 'cancelled' });
  // Firebase keeps the session. Google's would pick this account again without asking.
  await GoogleSignin.signOut();
  return { credential: GoogleAuthProvider.credential(data.idToken), appleCode: null };
}

/** Apple signs the hash of a nonce, and Firebase checks it against the nonce itself. */
async function askApple() {
  const rawNonce = randomUUID();
  const { identityToken, authorizationCode } = await signInAsync({
    requestedScopes: [AppleAuthenticationScope.EMAIL],
    nonce: await sharedServices.sha256(rawNonce),
  });
  const idToken = identityToken ?? undefined;
  return {
    credential: new OAuthProvider('apple.com').credential({ idToken, rawNonce }),
    appleCode: authorizationCode,
  };
}

const ASK = { google: askGoogle, apple: askApple };

/**
 * @param {string} webClientId
 * @returns {import('../firebaseAuth.js').FirebaseClient}
 */
export function startFirebase(webClientId) {
  const auth = getAuth();
  GoogleSignin.configure({ webClientId });

  return {
    async signIn(provider) {
      const { credential } = await ASK[provider]();
      return (await signInWithCredential(auth, credential)).user;
    },

    async confirm(provider) {
      const { credential, appleCode } = await ASK[provider]();
      const { user } = await (auth.currentUser
        ? reauthenticateWithCredential(auth.currentUser, credential)
        : signInWithCredential(auth, credential));
      async function remove() {
        // Apple requires it. If it fails, the user can still end the link in their Apple account.
        if (appleCode) await revokeToken(auth, appleCode).catch(sharedServices.logError);
        await deleteUser(user);
      }
      return { uid: user.uid, remove };
    },

    onAuthStateChanged: (listener) => onAuthStateChanged(auth, listener),
    signOut: async () => auth.currentUser && signOut(auth),
  };
}
