import { authOn } from '../firebaseAuth.js';

const IS_SET_UP = Boolean(
  process.env.EXPO_PUBLIC_LOCAL_TRIAL || process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
);

/** Firebase is a chunk of its own, run only for someone who signs in. */
export const browserAuth = IS_SET_UP
  ? authOn(async () => (await import('./firebaseClient.js')).startFirebase(), {
      providers: ['google'],
      usesPopup: true,
    })
  : undefined;
