import { idFromBytes } from '@ibadet/core/journal/ids.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { deviceClock } from './clock.js';

/** @type {import('../store/createStore.js').Services} */
export const deviceServices = {
  storage: AsyncStorage,
  clock: deviceClock,
  makeId: () => idFromBytes(getRandomValues),
};
