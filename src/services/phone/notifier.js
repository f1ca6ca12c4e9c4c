import { REMINDER_TYPES } from '@ibadet/core/domain/reminders/reminderSettings.js';
import { Linking, Platform } from 'react-native';
import { reminderText } from '../../strings/reminders.js';

/**
 * Run on first use, so that it does not hold up the first screen.
 * @returns {typeof import('expo-notifications')}
 */
const library = () => require('expo-notifications');

/** @type {Promise<unknown> | null} */
let channelsMade = null;

/** Android needs them before it will show its permission prompt. */
function makeChannels() {
  if (Platform.OS !== 'android') return null;
  const { setNotificationChannelAsync, AndroidImportance } = library();
  return (channelsMade ??= Promise.all(
    REMINDER_TYPES.map((type) =>
      setNotificationChannelAsync(type, {
        name: reminderText.types[type],
        importance: AndroidImportance.DEFAULT,
      }),
    ),
  ).catch((error) => {
    channelsMade = null;
    throw error;
  }));
}

/** @type {import('../../store/services.js').Notifier} */
export const phoneNotifier = {
  // Android reports "denied" before it has ever asked, so the status itself is not read.
  async readPermission() {
    const { granted, canAskAgain } = await library().getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'unasked' : 'denied';
  },

  async askPermission() {
    await makeChannels();
    return (await library().requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  pendingIds: async () =>
    (await library().getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  async schedule({ id, type, at, title, body }) {
    await makeChannels();
    return library().scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: library().SchedulableTriggerInputTypes.DATE, date: at, channelId: type },
    });
  },

  cancel: (id) => library().cancelScheduledNotificationAsync(id),

  onTap(listener) {
    const notifications = library();
    // Without a handler, nothing shows while the app is open.
    notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });

    /** @param {import('expo-notifications').NotificationResponse | null} response */
    function open(response) {
      if (!response) return;
      // Otherwise it is handed over again when Android recreates the activity.
      notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    const subscription = notifications.addNotificationResponseReceivedListener(open);
    open(notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  // A forced stop removes Android's alarms, and the library sets them again only after a reboot.
  mayLoseAlarms: Platform.OS === 'android',
  openSystemSettings: () => void Linking.openSettings(),
};
