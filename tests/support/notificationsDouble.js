// Doubles of expo-notifications 57, expo-task-manager and react-native-permissions' alarms, written from
// their Swift and Kotlin source.
import { Platform } from 'react-native';

const IOS_LIMIT = 64;
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';
const isAndroid = () => Platform.OS === 'android';

/** The phone's side, which outlives a launch. */
export const system = { channels: new Map(), categories: new Map(), registeredTasks: new Set() };

export function resetNotifications() {
  Object.assign(system, {
    now: Date.now,
    /** `undetermined`, `granted` or `denied`. */
    permission: 'undetermined',
    answer: 'granted',
    prompts: 0,
    allowsExact: true,
    openedSettings: [],
    pending: new Map(),
    /** Those that will really come, and whether each is exact. */
    alarms: new Map(),
    shown: new Map(),
    calls: [],
    failAtCall: Infinity,
    lastResponse: null,
    isInFront: true,
    listeners: new Set(),
    tasks: new Map(),
    handler: null,
  });
}

/** Shows each whose alarm has fallen due. */
export function deliverDue() {
  for (const [identifier, request] of system.pending) {
    if (!system.alarms.has(identifier) || request.trigger.date > system.now()) continue;
    system.shown.set(identifier, request);
    system.pending.delete(identifier);
    system.alarms.delete(identifier);
  }
}

/** Android sets the stored requests again, and drops those that are past. */
export function reboot() {
  system.shown.clear();
  system.alarms.clear();
  for (const [identifier, { trigger }] of system.pending) {
    if (trigger.date > system.now()) system.alarms.set(identifier, system.allowsExact);
    else system.pending.delete(identifier);
  }
}

/** Granting leaves the alarms as inexact as they were. Revoking cancels them, but not their requests. */
export function allowExactAlarms(isAllowed) {
  system.allowsExact = isAllowed;
  if (!isAllowed) system.alarms.clear();
}

export function tapNotification(identifier, actionIdentifier = DEFAULT_ACTION) {
  system.lastResponse = { actionIdentifier, notification: { request: { identifier } } };
  system.listeners.forEach((listener) => listener(system.lastResponse));
}

/**
 * Android leaves the notice showing, runs the task unless the app is in front, and tells the listeners too.
 * @returns whether it opens the app
 */
export async function tapAction(request, title) {
  const { identifier, options } = system.categories
    .get(request.content.categoryIdentifier)
    .find(({ buttonTitle }) => buttonTitle === title);
  if (!isAndroid()) system.shown.delete(request.identifier);
  const data = { actionIdentifier: identifier, notification: { request } };
  const tasks = isAndroid() && !system.isInFront ? [...system.registeredTasks] : [];
  const running = tasks.map((name) => system.tasks.get(name)({ data }));
  if (system.listeners.size > 0 || options.opensAppToForeground)
    tapNotification(request.identifier, identifier);
  await Promise.all(running);
  return options.opensAppToForeground;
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

export const taskManager = { defineTask: (name, task) => system.tasks.set(name, task) };

export const permissions = {
  canScheduleExactAlarms: async () => system.allowsExact,
  openSettings: async (page) => void system.openedSettings.push(page),
};

export const notifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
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
  setNotificationCategoryAsync: async (id, actions) => void system.categories.set(id, actions),
  registerTaskAsync: async (name) => void system.registeredTasks.add(name),
  getAllScheduledNotificationsAsync: async () =>
    [...system.pending.keys()].map((identifier) => ({ identifier })),
  getPresentedNotificationsAsync: async () =>
    [...system.shown.values()].map((request) => ({ request })),
  dismissNotificationAsync: async (identifier) => void system.shown.delete(identifier),

  async scheduleNotificationAsync(request) {
    const { identifier, trigger } = request;
    call('schedule', identifier);
    if (trigger.date <= system.now()) {
      if (isAndroid()) return identifier;
      throw new Error('time interval must be greater than 0');
    }
    if (!isAndroid() && system.pending.size >= IOS_LIMIT) return identifier;
    system.pending.set(identifier, request);
    system.alarms.set(identifier, system.allowsExact);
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
