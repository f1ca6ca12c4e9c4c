import { authOn } from '../firebaseAuth.js';

/** @param {string} webClientId The OAuth client that Firebase made for Google sign-in. */
export const createPhoneAuth = (webClientId) =>
  authOn(async () => {
    // Both throw on import in a build that does not link them.
    /** @type {typeof import('@react-native-firebase/auth')} */
    const firebase = require('@react-native-firebase/auth');
    /** @type {typeof import('@react-native-google-signin/google-signin')} */
    const { GoogleSignin } = require('@react-native-google-signin/google-signin');
    const auth = firebase.getAuth();
    GoogleSignin.configure({ webClientId });

    return {
      async signIn() {
        await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
        const { data } = await GoogleSignin.signIn();
        if (!data) throw Object.assign(new Error('The picker was closed.'), { code: 'cancelled' });
        // Firebase keeps the session. Google's would pick this account again without asking.
        await GoogleSignin.signOut();
        return firebase.signInWithCredential(
          auth,
          firebase.GoogleAuthProvider.credential(data.idToken),
        );
      },
      onAuthStateChanged: (listener) => firebase.onAuthStateChanged(auth, listener),
      signOut: async () => auth.currentUser && firebase.signOut(auth),
    };
  });
