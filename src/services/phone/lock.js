// Both libraries are loaded only for someone who has turned the lock on.
import { Platform } from 'react-native';
import { sharedServices } from '../shared.js';

const FULL_BLUR = 1;

/** @type {import('../../store/services.js').Lock} */
export const phoneLock = {
  async ask({ prompt, cancel }) {
    /** @type {typeof import('expo-local-authentication')} */
    const { authenticateAsync, getEnrolledLevelAsync } = require('expo-local-authentication');
    // 0 is no screen lock. A phone that cannot tell must not keep its owner out either.
    const level = await getEnrolledLevelAsync().catch(sharedServices.logError);
    if (!level) return 'noScreenLock';
    const answer = await authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      requireConfirmation: false,
    }).catch(sharedServices.logError);
    return answer?.success ? 'owner' : 'notOwner';
  },

  hidePicture() {
    /** @type {typeof import('expo-screen-capture')} */
    const capture = require('expo-screen-capture');
    // Android has one flag for the switcher's picture and for screenshots.
    const [hide, show] =
      Platform.OS === 'ios'
        ? [
            () => capture.enableAppSwitcherProtectionAsync(FULL_BLUR),
            capture.disableAppSwitcherProtectionAsync,
          ]
        : [capture.preventScreenCaptureAsync, capture.allowScreenCaptureAsync];
    hide().catch(sharedServices.logError);
    return () => void show().catch(sharedServices.logError);
  },
};
