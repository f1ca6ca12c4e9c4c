import { TIMES } from '@ibadet/core/domain/prayer/prayers.js';
import { isTimed, REMINDER_TYPES } from '@ibadet/core/domain/reminders/reminderTypes.js';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { noticeText } from '../../strings/notices.js';
import { reminderText } from '../../strings/reminders.js';
import { sharedServices } from '../shared.js';
import { phoneInbox } from './inbox.js';

/** @import { ReminderType } from '@ibadet/core/domain/reminders/reminderTypes.js' */

/** Only Android links it. @returns {typeof import('react-native-permissions')} */
const permissions = () => require('react-native-permissions');

const IS_ANDROID = Platform.OS === 'android';

/** It names the action, its category and its task. */
const PRAYED = 'prayed';

/**
 * The five share a channel, so that the user gives them a sound once.
 * @param {ReminderType} type
 */
const channelOf = (type) =>
  TIMES.some((time) => time === type)
    ? { id: 'vakit', name: noticeText.vakitChannel }
    : { id: type, name: reminderText.types[type].name };

async function register() {
  await Notifications.setNotificationCategoryAsync(PRAYED, [
    // iOS can lose a killed app's background action (NotificationCenterManager.swift:179).
    {
      identifier: PRAYED,
      buttonTitle: noticeText.prayed,
      options: { opensAppToForeground: !IS_ANDROID },
    },
  ]);
  if (!IS_ANDROID) return;
  await Notifications.registerTaskAsync(PRAYED);
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  for (const type of REMINDER_TYPES) {
    const { id, name } = channelOf(type);
    await Notifications.setNotificationChannelAsync(id, {
      name,
      importance: isTimed(type) ? HIGH : DEFAULT,
    });
  }
}

/** @type {Promise<unknown> | null} */
let registered = null;

/** Android needs the channels before it will show its permission prompt. */
const registerOnce = () =>
  (registered ??= register().catch((error) => {
    registered = null;
    throw error;
  }));

/**
 * Android leaves a notice showing after its action. It goes only once the action is safe.
 * @param {Notifications.NotificationResponse} response
 */
async function keepPrayed({ notification }) {
  await phoneInbox.add(notification.request.identifier);
  await Notifications.dismissNotificationAsync(notification.request.identifier);
}

/** @type {import('../../store/services.js').Notifier} */
export const phoneNotifier = {
  // iOS keeps 64, and Android 500 alarms.
  capacity: IS_ANDROID ? 300 : 60,
  inbox: phoneInbox,

  // Android reports "denied" before it has ever asked, so the status itself is not read.
  async readPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'unasked' : 'denied';
  },

  async askPermission() {
    await registerOnce();
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  pendingIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  async schedule({ id, type, at, title, body, isTimed: isUrgent, takesPrayed }) {
    await registerOnce();
    return Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        ...(isUrgent && { interruptionLevel: 'timeSensitive' }),
        ...(takesPrayed && { categoryIdentifier: PRAYED }),
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: channelOf(type).id,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  shownIds: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier),

  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  listen({ onTap, onPrayed }) {
    // Without a handler, nothing shows while the app is open.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });

    /** @param {Notifications.NotificationResponse | null} response */
    function take(response) {
      if (!response) return;
      // Otherwise it is handed over again when Android recreates the activity.
      Notifications.clearLastNotificationResponse();
      if (response.actionIdentifier !== PRAYED) onTap(response.notification.request.identifier);
      else keepPrayed(response).then(onPrayed, sharedServices.logError);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    take(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  openSystemSettings: () => void Linking.openSettings(),

  ...(IS_ANDROID && {
    // A forced stop removes Android's alarms, and the library sets them again only after a reboot.
    mayLoseAlarms: true,
    exactAlarms: {
      areAllowed: () => permissions().canScheduleExactAlarms(),
      ask: () => permissions().openSettings('alarms'),
    },

    onPrayedInBackground(task) {
      defineTask(PRAYED, async ({ data }) => {
        const response = /** @type {Notifications.NotificationResponse} */ (data);
        if (response.actionIdentifier === PRAYED) await keepPrayed(response).then(task);
      });
    },
  }),
};
