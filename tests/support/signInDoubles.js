// Doubles of Google Sign-In 17 and React Native Firebase 26, written from their source.
import { Platform } from 'react-native';

export const signInSystem = {};

export function resetSignIn() {
  Object.assign(signInSystem, {
    hasPlayServices: true,
    /** What the picker gives: an address, null for a cancel, or a native error's code. */
    picked: 'ayse@example.com',
    googleAccount: null,
    firebaseFailure: null,
    user: null,
    isStarted: false,
  });
}

const nativeError = (code) => Object.assign(new Error(`[${code}]`), { code });
let configuration = null;

export const googleSignIn = {
  GoogleSignin: {
    configure: (options) => void (configuration = options),
    async hasPlayServices() {
      if (Platform.OS === 'android' && !signInSystem.hasPlayServices)
        throw nativeError('PLAY_SERVICES_NOT_AVAILABLE');
      return true;
    },
    /** A cancel resolves. Android skips the picker while an account is signed in. */
    async signIn() {
      const email = signInSystem.googleAccount ?? signInSystem.picked;
      if (email === null) return { type: 'cancelled', data: null };
      if (!email.includes('@')) throw nativeError(email);
      signInSystem.googleAccount = email;
      return { type: 'success', data: { idToken: configuration.webClientId ? email : null } };
    },
    signOut: async () => (signInSystem.googleAccount = null),
  },
};

export const firebaseAuth = {
  getAuth() {
    signInSystem.isStarted = true;
    return {
      get currentUser() {
        return signInSystem.user;
      },
    };
  },
  GoogleAuthProvider: {
    credential(idToken) {
      if (!idToken) throw new Error('At least one of ID token and access token must be non-null');
      return { idToken };
    },
  },
  async signInWithCredential(_, { idToken: email }) {
    if (signInSystem.firebaseFailure) throw nativeError(signInSystem.firebaseFailure);
    signInSystem.user = { uid: `uid-${email}`, email, getIdToken: async () => `token-${email}` };
    return { user: signInSystem.user };
  },
  onAuthStateChanged(_, listener) {
    Promise.resolve().then(() => listener(signInSystem.user));
    return () => {};
  },
  async signOut() {
    if (!signInSystem.user) throw nativeError('auth/no-current-user');
    signInSystem.user = null;
  },
};
