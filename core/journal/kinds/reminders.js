import { MINUTES_PER_DAY } from '../../domain/calendar/days.js';
import { DEFAULT_TIMES, REMINDER_TYPES } from '../../domain/reminders/reminderSettings.js';
import { defineField, defineFields, flagOf, isFlag } from '../fields.js';

/** @import { ReminderSettings, ReminderType, TimeSetting } from '../../domain/reminders/reminderSettings.js' */

const TIME_SETTINGS = /** @type {TimeSetting[]} */ (Object.keys(DEFAULT_TIMES));

// All are in the settings' page.
const OFF = defineField('reminderOff', isFlag);
const TIME_FIELDS = defineFields(
  TIME_SETTINGS,
  (minute) => /^\d+$/.test(minute) && Number(minute) < MINUTES_PER_DAY,
);

/**
 * @param {import('../pages.js').Page} page
 * @returns {ReminderSettings}
 */
export function readReminderSettings(page) {
  const times = { ...DEFAULT_TIMES };
  for (const name of TIME_SETTINGS)
    times[name] = Number(TIME_FIELDS[name].read(page) ?? times[name]);
  return {
    ...times,
    typesOn: REMINDER_TYPES.filter((type) => !OFF.read(page, type)),
  };
}

/**
 * @param {ReminderType} type
 * @param {boolean} isOn
 */
export const editReminderOn = (type, isOn) => OFF.set(flagOf(!isOn), type);

/**
 * @param {TimeSetting} name
 * @param {number} minute
 */
export const editReminderTime = (name, minute) =>
  TIME_FIELDS[name].set(minute === DEFAULT_TIMES[name] ? null : String(minute));
