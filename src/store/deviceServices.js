import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { deviceClock } from './clock.js';
import { idFromBytes } from './ids.js';

/** @type {import('./createStore.js').Services} */
export const deviceServices = {
  storage: AsyncStorage,
  clock: deviceClock,
  makeId: () => idFromBytes(getRandomValues),
};
