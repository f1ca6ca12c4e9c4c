// Firebase's clients for phones and browsers have one shape, so both are wrapped here.
import { sharedServices } from './shared.js';

/**
 * @import { Attempt, Auth, Provider, SignInFailure, User } from '../store/services.js'
 * @typedef {{ uid: string, email: string | null, getIdToken: (refresh: boolean) => Promise<string> }} FirebaseUser
 */
/**
 * @typedef {object} FirebaseClient
 * @property {() => Promise<unknown>} [preparePopup]
 * @property {(provider: Provider, trialEmail?: string) => Promise<FirebaseUser>} signIn
 * @property {(provider: Provider, trialEmail?: string) => Promise<{ uid: string, remove: () => Promise<unknown> }>} confirm
 * @property {(listener: (user: FirebaseUser | null) => void) => () => void} onAuthStateChanged
 * @property {() => Promise<unknown>} signOut
 */

/** By the error's code. Any other is a refusal. @type {Record<string, SignInFailure | undefined>} */
const FAILURES = {
  cancelled: 'cancelled',
  notLoaded: 'notLoaded',
  // Sign in with Apple's.
  ERR_REQUEST_CANCELED: 'cancelled',
  'auth/user-mismatch': 'otherAccount',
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
 * @param {{ providers: Provider[], usesPopup?: boolean }} platform
 * @returns {Auth}
 */
export function authOn(load, { providers, usesPopup }) {
  /** @type {Promise<FirebaseClient> | null} */
  let loading = null;
  const client = () =>
    (loading ??= load().catch((cause) => {
      loading = null;
      sharedServices.logError(cause);
      throw Object.assign(new Error('Firebase did not load.', { cause }), { code: 'notLoaded' });
    }));

  /**
   * @template Value
   * @param {(loaded: FirebaseClient) => Promise<Value>} task
   * @returns {Attempt<Value>}
   */
  async function attempt(task) {
    try {
      return { value: await task(await client()) };
    } catch (error) {
      const cause = FAILURES[/** @type {{ code: string }} */ (error).code];
      if (!cause) sharedServices.logError(error);
      return { cause: cause ?? 'refused' };
    }
  }

  return {
    providers,
    ...(usesPopup && {
      preparePopup: () => attempt(async ({ preparePopup }) => preparePopup?.()),
    }),
    signIn: (...given) => attempt(({ signIn }) => signIn(...given).then(toUser)),
    confirm: (...given) => attempt(({ confirm }) => confirm(...given)),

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
