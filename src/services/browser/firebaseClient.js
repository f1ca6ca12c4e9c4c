import { initializeApp } from 'firebase/app';
import {
  GoogleAuthProvider,
  browserLocalPersistence,
  browserPopupRedirectResolver,
  connectAuthEmulator,
  deleteUser,
  inMemoryPersistence,
  initializeAuth,
  onAuthStateChanged,
  reauthenticateWithCredential,
  reauthenticateWithPopup,
  signInWithCredential,
  signInWithPopup,
  signOut,
  updateCurrentUser,
} from 'firebase/auth';

/** @import { Dependencies, User } from 'firebase/auth' */

/**
 * @param {Dependencies} dependencies
 * @param {string} [name]
 */
function startAuth(dependencies, name) {
  const options = {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? 'trial',
    authDomain: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
  };
  const auth = initializeAuth(initializeApp(options, name), dependencies);
  auth.languageCode = 'tr';
  if (process.env.EXPO_PUBLIC_LOCAL_TRIAL)
    connectAuthEmulator(auth, location.origin, { disableWarnings: true });
  return auth;
}

/** @returns {import('../firebaseAuth.js').FirebaseClient} */
export function startFirebase() {
  const auth = startAuth({ persistence: browserLocalPersistence });

  /** @type {import('firebase/auth').Auth | undefined} */
  let forPopup;
  // On phones and in Safari, an instance with a resolver loads Google's frame as it starts. Only then does
  // its popup follow a tap at once. It is an instance apart, so that a launch never waits for that frame.
  const popupAuth = () =>
    (forPopup ??= startAuth(
      {
        persistence: inMemoryPersistence,
        ...(!process.env.EXPO_PUBLIC_LOCAL_TRIAL && {
          popupRedirectResolver: browserPopupRedirectResolver,
        }),
      },
      'popup',
    ));

  /**
   * @param {User | null} user Who it must be.
   * @param {string} [email]
   */
  function askGoogle(user, email) {
    if (process.env.EXPO_PUBLIC_LOCAL_TRIAL) {
      // Google's popup needs the internet. The emulator takes these claims in place of its token.
      const claims = JSON.stringify({ sub: email, email, email_verified: true });
      const credential = GoogleAuthProvider.credential(claims);
      return user
        ? reauthenticateWithCredential(user, credential)
        : signInWithCredential(popupAuth(), credential);
    }
    const provider = new GoogleAuthProvider().setCustomParameters({ prompt: 'select_account' });
    return user ? reauthenticateWithPopup(user, provider) : signInWithPopup(popupAuth(), provider);
  }

  /** @param {User} user */
  async function keep(user) {
    await updateCurrentUser(auth, user);
    return user;
  }

  return {
    async preparePopup() {
      await auth.authStateReady();
      await popupAuth().authStateReady();
      await updateCurrentUser(popupAuth(), auth.currentUser);
    },

    signIn: async (_, email) => keep((await askGoogle(null, email)).user),

    async confirm(_, email) {
      const user = await keep((await askGoogle(popupAuth().currentUser, email)).user);
      return { uid: user.uid, remove: () => deleteUser(user) };
    },

    onAuthStateChanged: (listener) => onAuthStateChanged(auth, listener),
    signOut: () => signOut(auth),
  };
}
