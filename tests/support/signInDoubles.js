// Doubles of Google Sign-In 17, expo-apple-authentication 57 and React Native Firebase 26, written from their source.
import { createHash } from 'node:crypto';
import { Platform, TurboModuleRegistry } from 'react-native';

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
    isLinked: true,
    /** What was done to remove a user, in order. */
    removals: [],
    removalFailure: null,
  });
}

const nativeError = (code) => Object.assign(new Error(`[${code}]`), { code });
let configuration = null;

const { get } = TurboModuleRegistry;
TurboModuleRegistry.get = (name) =>
  name === 'NativeRNFBTurboAuth' ? (signInSystem.isLinked ? {} : null) : get(name);

export const appleSignIn = {
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  /** A cancel rejects. The token carries the nonce as it was given. */
  async signInAsync({ nonce }) {
    if (signInSystem.picked === null) throw nativeError('ERR_REQUEST_CANCELED');
    return { identityToken: `${signInSystem.picked} ${nonce}`, authorizationCode: 'apple-code' };
  },
};

function userOf({ idToken, rawNonce }) {
  if (signInSystem.firebaseFailure) throw nativeError(signInSystem.firebaseFailure);
  const [email, nonce] = idToken.split(' ');
  if (nonce && nonce !== createHash('sha256').update(rawNonce).digest('hex'))
    throw nativeError('auth/missing-or-invalid-nonce');
  return { uid: `uid-${email}`, email, getIdToken: async () => `token-${email}` };
}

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
  OAuthProvider: class {
    credential = (tokens) => tokens;
  },
  signInWithCredential: async (_, credential) => ({
    user: (signInSystem.user = userOf(credential)),
  }),
  async reauthenticateWithCredential(user, credential) {
    if (userOf(credential).uid !== user.uid) throw nativeError('auth/user-mismatch');
    return { user };
  },
  async revokeToken(_, code) {
    if (!signInSystem.user) throw nativeError('auth/no-current-user');
    signInSystem.removals.push(code);
  },
  async deleteUser({ uid }) {
    if (signInSystem.removalFailure) throw nativeError(signInSystem.removalFailure);
    signInSystem.removals.push(uid);
    signInSystem.user = null;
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
