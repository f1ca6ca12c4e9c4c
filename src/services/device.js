// A phone's services. The web build takes device.web.js in this file's place.
import { jsonGetterFor } from './http.js';
import { createPhoneClock } from './phone/clock.js';
import { copyFile } from './phone/copyFile.js';
import { phoneFiles } from './phone/files.js';
import { confirmByTouch } from './phone/haptics.js';
import { phoneNotifier } from './phone/notifier.js';
import { sharedServices } from './shared.js';

/** @type {import('../store/services.js').Services} */
export const deviceServices = {
  ...sharedServices,
  clock: createPhoneClock(),
  files: phoneFiles,
  notifier: phoneNotifier,
  getJson: jsonGetterFor(process.env.EXPO_PUBLIC_SERVER_URL),
  copyFile,
  confirmByTouch,
};
