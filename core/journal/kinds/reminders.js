import { MINUTES_PER_DAY } from '../../domain/calendar/days.js';
import { DEFAULT_TIMES, REMINDER_TYPES } from '../../domain/reminders/reminderSettings.js';
import { defineField, oneOf, sameFieldFor } from '../fields.js';
import { readValue, setValue } from '../pages.js';
import { DEFAULT_VALUE } from '../tables.js';

/** @import { ReminderSettings, ReminderType, TimeSetting } from '../../domain/reminders/reminderSettings.js' */

const TIME_SETTINGS = /** @type {TimeSetting[]} */ (Object.keys(DEFAULT_TIMES));

/** In the settings. */
export const REMINDER_FIELDS = {
  reminderOff: defineField({ id: oneOf(REMINDER_TYPES) }),
  ...sameFieldFor(
    TIME_SETTINGS,
    defineField({ value: '\\d{1,4}', accepts: (minute) => Number(minute) < MINUTES_PER_DAY }),
  ),
};

/** @param {import('../pages.js').Page} page @returns {ReminderSettings} */
export function readReminderSettings(page) {
  const times = { ...DEFAULT_TIMES };
  for (const name of TIME_SETTINGS) times[name] = Number(readValue(page, name) ?? times[name]);
  return {
    ...times,
    typesOn: REMINDER_TYPES.filter((type) => !readValue(page, 'reminderOff', type)),
  };
}

/** @param {ReminderType} type @param {boolean} isOn */
export const editReminderOn = (type, isOn) =>
  setValue('reminderOff', type, isOn ? null : DEFAULT_VALUE);

/** @param {TimeSetting} name @param {number} minute */
export const editReminderTime = (name, minute) =>
  setValue(name, '', minute === DEFAULT_TIMES[name] ? null : String(minute));
