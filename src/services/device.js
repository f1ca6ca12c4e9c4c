// A phone's services. The web build takes device.web.js in this file's place.
import { requesterFor } from './http.js';
import { createPhoneAuth } from './phone/auth.js';
import { createPhoneClock } from './phone/clock.js';
import { copyFileNamed } from './phone/copyFile.js';
import { phoneFiles } from './phone/files.js';
import { confirmByTouch } from './phone/haptics.js';
import { phoneLock } from './phone/lock.js';
import { onOnline } from './phone/network.js';
import { phoneNotifier } from './phone/notifier.js';
import { sharedServices } from './shared.js';

const SERVER = process.env.EXPO_PUBLIC_SERVER_URL;
const GOOGLE_CLIENT = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;

/** @type {import('../store/services.js').Services} */
export const deviceServices = {
  ...sharedServices,
  clock: createPhoneClock(),
  files: phoneFiles,
  notifier: phoneNotifier,
  request: requesterFor(SERVER),
  auth: SERVER && GOOGLE_CLIENT ? createPhoneAuth(GOOGLE_CLIENT) : undefined,
  onOnline,
  copyFile: copyFileNamed('journal-copy'),
  shelfFile: (name) => copyFileNamed(`shelf-${name}`),
  confirmByTouch,
  lock: phoneLock,
};
