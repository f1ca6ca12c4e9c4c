// The services that phones and browsers have in common.
import { idFromBytes } from '@ibadet/core/journal/ids.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';
import { AppState } from 'react-native';

export const sharedServices = {
  storage: AsyncStorage,
  makeId: () => idFromBytes(getRandomValues),

  /** @param {string} text */
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  /**
   * To the device's own log. Nothing is sent anywhere.
   * @param {unknown} error
   */
  logError: (error) => console.error(error),

  /**
   * @param {() => void} listener
   * @param {number} ms
   */
  setTimer(listener, ms) {
    const timer = setTimeout(listener, ms);
    return () => clearTimeout(timer);
  },

  /** @param {(isInFront: boolean) => void} listener */
  onAppStateChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
