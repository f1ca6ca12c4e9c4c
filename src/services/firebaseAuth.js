// Firebase's clients for phones and browsers have one shape, so both are wrapped here.
import { sharedServices } from './shared.js';

/**
 * @import { Auth, SignInFailure, User } from '../store/services.js'
 * @typedef {{ uid: string, email: string | null, getIdToken: (refresh: boolean) => Promise<string> }} FirebaseUser
 */
/**
 * @typedef {object} FirebaseClient
 * @property {(trialEmail?: string) => Promise<{ user: FirebaseUser }>} signIn
 * @property {(listener: (user: FirebaseUser | null) => void) => () => void} onAuthStateChanged
 * @property {() => Promise<unknown>} signOut
 */

/** By the error's code. Any other is a refusal. @type {Record<string, SignInFailure | undefined>} */
const FAILURES = {
  cancelled: 'cancelled',
  'auth/popup-closed-by-user': 'cancelled',
  'auth/cancelled-popup-request': 'cancelled',
  'auth/user-cancelled': 'cancelled',
  'auth/popup-blocked': 'popupBlocked',
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'offline',
  // The web client's, when Google's own script cannot be fetched.
  'auth/internal-error': 'offline',
  // Google Sign-In's: Android's NETWORK_ERROR, and on iOS those of AppAuth and of no connection.
  7: 'offline',
  '-5': 'offline',
  '-1009': 'offline',
  PLAY_SERVICES_NOT_AVAILABLE: 'noPlayServices',
};

/**
 * @param {FirebaseUser} user
 * @returns {User}
 */
const toUser = (user) => ({
  uid: user.uid,
  email: user.email ?? '',
  getToken: (refresh) => user.getIdToken(refresh),
});

/**
 * @param {() => Promise<FirebaseClient>} load Not called for someone who never signs in.
 * @returns {Auth}
 */
export function authOn(load) {
  /** @type {Promise<FirebaseClient> | null} */
  let loading = null;
  const client = () =>
    (loading ??= load().catch((cause) => {
      loading = null;
      throw Object.assign(new Error('Firebase did not load.', { cause }), { code: 'auth/timeout' });
    }));

  return {
    async signIn(trialEmail) {
      try {
        return { value: toUser((await (await client()).signIn(trialEmail)).user) };
      } catch (error) {
        const cause = FAILURES[/** @type {{ code: string }} */ (error).code];
        if (!cause) sharedServices.logError(error);
        return { cause: cause ?? 'refused' };
      }
    },

    // The first call of a listener waits until the saved session has been read.
    async currentUser() {
      const { onAuthStateChanged } = await client();
      let stop = () => {};
      /** @type {FirebaseUser | null} */
      const user = await new Promise((resolve) => (stop = onAuthStateChanged(resolve)));
      stop();
      return user && toUser(user);
    },

    signOut: async () => (await client()).signOut(),
  };
}
