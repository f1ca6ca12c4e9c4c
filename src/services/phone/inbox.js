// A key for each "Kıldım", so that a background task and the app never write the same one.
import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'pft-inbox:';

export const phoneInbox = {
  /** @param {string} id */
  add: (id) => AsyncStorage.setItem(PREFIX + id, '1'),

  list: async () =>
    (await AsyncStorage.getAllKeys())
      .filter((key) => key.startsWith(PREFIX))
      .map((key) => key.slice(PREFIX.length)),

  /** @param {string} id */
  remove: (id) => AsyncStorage.multiRemove([PREFIX + id]),
};
