import { initializeApp } from 'firebase/app';
import {
  GoogleAuthProvider,
  browserLocalPersistence,
  browserPopupRedirectResolver,
  connectAuthEmulator,
  initializeAuth,
  onAuthStateChanged,
  signInWithCredential,
  signInWithPopup,
  signOut,
} from 'firebase/auth';

/** @returns {import('../firebaseAuth.js').FirebaseClient} */
export function startFirebase() {
  const app = initializeApp({
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? 'trial',
    authDomain: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
  });
  // A popup resolver given here would call Google at once.
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  auth.languageCode = 'tr';
  if (process.env.EXPO_PUBLIC_LOCAL_TRIAL)
    connectAuthEmulator(auth, location.origin, { disableWarnings: true });

  return {
    signIn(email) {
      if (process.env.EXPO_PUBLIC_LOCAL_TRIAL) {
        // Google's popup needs the internet. The emulator takes these claims in place of its token.
        const claims = JSON.stringify({ sub: email, email, email_verified: true });
        return signInWithCredential(auth, GoogleAuthProvider.credential(claims));
      }
      const provider = new GoogleAuthProvider().setCustomParameters({ prompt: 'select_account' });
      return signInWithPopup(auth, provider, browserPopupRedirectResolver);
    },
    onAuthStateChanged: (listener) => onAuthStateChanged(auth, listener),
    signOut: () => signOut(auth),
  };
}
