// A double of expo-notifications 57, written from its Swift and Kotlin source.
import { Platform } from 'react-native';

const IOS_LIMIT = 64;
const isAndroid = () => Platform.OS === 'android';

/** The phone's side, which outlives a launch. */
export const system = { channels: new Map() };

export function resetNotifications() {
  Object.assign(system, {
    now: Date.now,
    /** `undetermined`, `granted` or `denied`. */
    permission: 'undetermined',
    answer: 'granted',
    prompts: 0,
    pending: new Map(),
    /** The ids that will really come. */
    alarms: new Set(),
    calls: [],
    failAtCall: Infinity,
    lastResponse: null,
    listeners: new Set(),
    handler: null,
  });
}

export function tapNotification(identifier) {
  system.lastResponse = { notification: { request: { identifier } } };
  system.listeners.forEach((listener) => listener(system.lastResponse));
}

function call(name, identifier) {
  if (system.calls.push([name, identifier]) === system.failAtCall)
    throw new Error(`Failed to ${name}.`);
}

const getPermissionsAsync = async () => ({
  granted: system.permission === 'granted',
  canAskAgain: system.permission !== 'denied',
  // Until it is granted, Android 13 has notifications switched off, which it reports as denied.
  status: isAndroid() && system.permission !== 'granted' ? 'denied' : system.permission,
});

export const notifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync,

  async requestPermissionsAsync() {
    if (system.permission === 'undetermined' && (!isAndroid() || system.channels.size > 0)) {
      system.prompts++;
      system.permission = system.answer;
    }
    return getPermissionsAsync();
  },

  setNotificationChannelAsync: async (id, channel) => void system.channels.set(id, channel),
  getAllScheduledNotificationsAsync: async () =>
    [...system.pending.keys()].map((identifier) => ({ identifier })),

  async scheduleNotificationAsync(request) {
    const { identifier, trigger } = request;
    call('schedule', identifier);
    if (trigger.date <= system.now()) {
      if (isAndroid()) return identifier;
      throw new Error('time interval must be greater than 0');
    }
    if (!isAndroid() && system.pending.size >= IOS_LIMIT) return identifier;
    system.pending.set(identifier, request);
    system.alarms.add(identifier);
    return identifier;
  },

  async cancelScheduledNotificationAsync(identifier) {
    call('cancel', identifier);
    system.pending.delete(identifier);
    system.alarms.delete(identifier);
  },

  setNotificationHandler: (handler) => (system.handler = handler),
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => (system.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    system.listeners.add(listener);
    return { remove: () => system.listeners.delete(listener) };
  },
};
