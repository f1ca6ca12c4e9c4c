import { browserFiles } from './browser/files.js';
import { sharedServices } from './shared.js';

/** @type {import('../store/services.js').Services} */
export const deviceServices = {
  ...sharedServices,
  clock: { now: () => Date.now(), utcOffset: () => -new Date().getTimezoneOffset() },
  files: browserFiles,

  // A page that is not served over HTTPS or from localhost has no `navigator.storage`.
  askToKeepStorage: () => void navigator.storage?.persist().catch(sharedServices.logError),

  onOtherTabWrite(listener) {
    /** @param {StorageEvent} event */
    const forward = ({ key, newValue }) => key && listener(key, newValue);
    window.addEventListener('storage', forward);
    return () => window.removeEventListener('storage', forward);
  },
};
