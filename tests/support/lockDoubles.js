// Doubles of expo-local-authentication and expo-screen-capture 57, written from their source.
import { Platform } from 'react-native';

export const lockSystem = {};

export const resetLock = () =>
  Object.assign(lockSystem, {
    hasScreenLock: true,
    /** Null for the owner, or the error that the prompt resolves with. */
    refusal: null,
    prompts: 0,
    isPictureHidden: false,
  });

export const localAuthentication = {
  getEnrolledLevelAsync: async () => (lockSystem.hasScreenLock ? 1 : 0),
  async authenticateAsync({ disableDeviceFallback }) {
    lockSystem.prompts++;
    // This phone has a passcode and no face or finger.
    const error = disableDeviceFallback ? 'not_enrolled' : lockSystem.refusal;
    return error ? { success: false, error } : { success: true };
  },
};

const setterOn = (platform, isPictureHidden) => async () => {
  if (Platform.OS !== platform) throw new Error(`It hides the picture only on ${platform}.`);
  Object.assign(lockSystem, { isPictureHidden });
};

export const screenCapture = {
  preventScreenCaptureAsync: setterOn('android', true),
  allowScreenCaptureAsync: setterOn('android', false),
  enableAppSwitcherProtectionAsync: setterOn('ios', true),
  disableAppSwitcherProtectionAsync: setterOn('ios', false),
};
