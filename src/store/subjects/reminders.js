import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { TIMES } from '@ibadet/core/domain/prayer/prayers.js';
import { comingReminders } from '@ibadet/core/domain/reminders/plan.js';
import { subjectOf } from '@ibadet/core/domain/reminders/reminderIds.js';
import { isTimed } from '@ibadet/core/domain/reminders/reminderTypes.js';
import { PERIOD_LIMITS } from '@ibadet/core/domain/settings/mezhep.js';
import { DEVICE_KEY, SETTINGS_KEY } from '@ibadet/core/journal/keys.js';
import { markAnswered } from '@ibadet/core/journal/kinds/device.js';
import {
  editReminderOn,
  editReminderTime,
  readReminderSettings,
} from '@ibadet/core/journal/kinds/reminders.js';
import { inTurn } from '@ibadet/core/journal/pages.js';
import { journalSelector, pageSelector } from '../journal.js';
import { selectCalendar } from './calendar.js';
import { selectIsTracking } from './debts.js';
import { selectMayHaveTravelled } from './place.js';
import { selectOpenOffers, selectSettings } from './settings.js';
import { selectTimetable } from './times.js';

/**
 * @import { PlanInput } from '@ibadet/core/domain/reminders/plan.js'
 * @import { Subject } from '@ibadet/core/domain/reminders/reminderIds.js'
 * @import { LeadSetting, TimeSetting } from '@ibadet/core/domain/reminders/reminderSettings.js'
 * @import { ReminderType } from '@ibadet/core/domain/reminders/reminderTypes.js'
 * @import { State, Tools } from '../createStore.js'
 */

export const selectReminderSettings = pageSelector(SETTINGS_KEY, readReminderSettings);

/**
 * Null with no place, or while it is in doubt.
 * @param {State} state
 */
export const selectVakitTimetable = (state) =>
  selectMayHaveTravelled(state) ? null : selectTimetable(state);

/**
 * The step of Today's offer that is open: permission, then the five vakits, then their being on time.
 * @param {State} state
 */
export function selectReminderOffer(state) {
  const { permission, isExact } = state;
  const open = selectOpenOffers(state);
  const hasVakits = selectReminderSettings(state).typesOn.some(isTimed);
  if (permission === 'unasked' && open.includes('reminders')) return 'reminders';
  if (permission !== 'granted' && permission !== 'unasked') return null;
  if (!hasVakits) return open.includes('vakits') && selectVakitTimetable(state) ? 'vakits' : null;
  return permission === 'granted' && !isExact && open.includes('exactAlarms')
    ? 'exactAlarms'
    : null;
}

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
    timetable: selectVakitTimetable(state),
    zakatDay: state.zakatDayOf?.(state) ?? null,
    come: state.remindersCome,
    now: clock.now(),
    offsetAt: clock.offsetAt,
  };
}

/**
 * @param {Tools} tools
 * @param {() => Promise<Subject[]>} drainInbox
 */
export function reminderActions({ getState, setState, change, services }, drainInbox) {
  const { notifier, clock, logError } = services;

  async function askForReminders() {
    change(DEVICE_KEY, markAnswered('reminders'));
    await notifier.askPermission().then((permission) => setState({ permission }), logError);
  }

  return {
    /**
     * @param {ReminderType} type
     * @param {boolean} isOn
     */
    setReminderOn: (type, isOn) => change(SETTINGS_KEY, editReminderOn(type, isOn)),

    /**
     * @param {TimeSetting | LeadSetting} name
     * @param {number} minute
     */
    setReminderTime: (name, minute) => change(SETTINGS_KEY, editReminderTime(name, minute)),

    /**
     * The next of each type that has one to come.
     * @param {State} state
     */
    nextReminders(state) {
      const input = planInputOf(state, clock);
      return input.settings.typesOn.flatMap((type) => comingReminders([type], 1, input));
    },

    askForReminders,

    /** Turning the first step down turns down the vakits too. */
    declineReminders: () =>
      change(DEVICE_KEY, inTurn([markAnswered('reminders'), markAnswered('vakits')])),

    async takeVakits() {
      change(DEVICE_KEY, markAnswered('vakits'));
      change(SETTINGS_KEY, inTurn(TIMES.map((time) => editReminderOn(time, true))));
      if (getState().permission === 'unasked') await askForReminders();
    },

    async askForExactAlarms() {
      change(DEVICE_KEY, markAnswered('exactAlarms'));
      await notifier.exactAlarms?.ask().catch(logError);
    },

    openNotificationSettings: () => notifier.openSystemSettings?.(),

    /** @param {NonNullable<State['zakatDayOf']>} zakatDayOf */
    planZakatDay: (zakatDayOf) => setState({ zakatDayOf }),

    /** @param {{ onOpen: (subject: Subject) => void, onTicked: (subject: Subject) => void }} listeners */
    listenToReminders: ({ onOpen, onTicked }) =>
      notifier.listen({
        onTap(id) {
          const subject = subjectOf(id);
          if (subject) onOpen(subject);
        },
        onPrayed: async () => (await drainInbox()).forEach(onTicked),
      }),
  };
}
