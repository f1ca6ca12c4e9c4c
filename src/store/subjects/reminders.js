import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { comingReminders, subjectOf } from '@ibadet/core/domain/reminders/plan.js';
import { REMINDER_TYPES } from '@ibadet/core/domain/reminders/reminderSettings.js';
import { PERIOD_LIMITS } from '@ibadet/core/domain/settings/mezhep.js';
import { DEVICE_KEY, SETTINGS_KEY } from '@ibadet/core/journal/keys.js';
import { markAnswered } from '@ibadet/core/journal/kinds/device.js';
import {
  editReminderOn,
  editReminderTime,
  readReminderSettings,
} from '@ibadet/core/journal/kinds/reminders.js';
import { journalSelector, pageSelector } from '../journal.js';
import { selectCalendar } from './calendar.js';
import { selectIsTracking } from './debts.js';
import { selectMayHaveTravelled } from './place.js';
import { selectOpenOffers, selectSettings } from './settings.js';
import { selectTimetable } from './times.js';

/**
 * @import { PlanInput } from '@ibadet/core/domain/reminders/plan.js'
 * @import { ReminderType, TimeSetting } from '@ibadet/core/domain/reminders/reminderSettings.js'
 * @import { State, Tools } from '../createStore.js'
 */

export const selectReminderSettings = pageSelector(SETTINGS_KEY, readReminderSettings);

/** @param {State} state */
export const selectOffersReminders = (state) =>
  state.permission === 'unasked' && selectOpenOffers(state).includes('reminders');

const selectJournalAhead = journalSelector(({ today }) =>
  addDays(today, PERIOD_LIMITS.shafii.postnatal),
);

/**
 * @param {State} state
 * @param {import('../services.js').Clock} clock
 * @returns {PlanInput}
 */
export function planInputOf(state, clock) {
  const { trackingStart, gender, mezhep } = selectSettings(state);
  return {
    journal: selectJournalAhead(state),
    calendar: selectCalendar(state),
    settings: selectReminderSettings(state),
    trackingStart: selectIsTracking(state) ? trackingStart : null,
    mezhep,
    gender,
    timetable: selectMayHaveTravelled(state) ? null : selectTimetable(state),
    now: clock.now(),
    offsetAt: clock.offsetAt,
  };
}

/** @param {Tools} tools */
export function reminderActions({ setState, change, services }) {
  const { notifier, clock, logError } = services;
  return {
    /**
     * @param {ReminderType} type
     * @param {boolean} isOn
     */
    setReminderOn: (type, isOn) => change(SETTINGS_KEY, editReminderOn(type, isOn)),

    /**
     * @param {TimeSetting} name
     * @param {number} minute
     */
    setReminderTime: (name, minute) => change(SETTINGS_KEY, editReminderTime(name, minute)),

    /**
     * The next of each type that has one to come.
     * @param {State} state
     */
    nextReminders(state) {
      const input = planInputOf(state, clock);
      return REMINDER_TYPES.flatMap((type) => comingReminders(type, 1, input));
    },

    async askForReminders() {
      change(DEVICE_KEY, markAnswered('reminders'));
      await notifier.askPermission().then((permission) => setState({ permission }), logError);
    },

    openNotificationSettings: () => notifier.openSystemSettings?.(),

    /** @param {(subject: NonNullable<ReturnType<typeof subjectOf>>) => void} open */
    onReminderTap: (open) =>
      notifier.onTap((id) => {
        const subject = subjectOf(id);
        if (subject) open(subject);
      }),
  };
}
