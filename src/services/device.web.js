import { browserAuth } from './browser/auth.js';
import { browserFiles } from './browser/files.js';
import { giveWay } from './browser/giveWay.js';
import { askToKeepStorage } from './browser/keptStorage.js';
import { createBrowserNotifier } from './browser/notifier.js';
import { keepAppOffline } from './browser/offline.js';
import { requesterFor } from './http.js';
import { sharedServices } from './shared.js';
import { browserZone, offsetIn } from './zones.js';

/** @type {import('../store/services.js').Services} */
export const deviceServices = {
  ...sharedServices,
  clock: {
    now: () => Date.now(),
    zone: browserZone,
    offsetIn,
    offsetAt: (instant) => -new Date(instant).getTimezoneOffset(),
  },
  files: browserFiles,
  notifier: createBrowserNotifier(),
  auth: browserAuth,
  keepAppOffline,
  askToKeepStorage,
  request: requesterFor(process.env.EXPO_PUBLIC_SERVER_URL ?? ''),

  // Chromium settles a digest within the same task, so hashing every month would hold up a tap.
  sha256: (text) => giveWay().then(() => sharedServices.sha256(text)),

  onOnline(listener) {
    window.addEventListener('online', listener);
    return () => window.removeEventListener('online', listener);
  },
  onOtherTabWrite(listener) {
    /** @param {StorageEvent} event */
    const forward = ({ key, newValue }) => key && listener(key, newValue);
    window.addEventListener('storage', forward);
    return () => window.removeEventListener('storage', forward);
  },
};
