import { MINUTES_PER_DAY } from '../../domain/calendar/days.js';
import { DEFAULT_MINUTES } from '../../domain/reminders/reminderSettings.js';
import { isTimed, REMINDER_TYPES } from '../../domain/reminders/reminderTypes.js';
import { defineField, defineFields, flagOf, isFlag } from '../fields.js';

/**
 * @import { LeadSetting, ReminderSettings, TimeSetting } from '../../domain/reminders/reminderSettings.js'
 * @import { ReminderType } from '../../domain/reminders/reminderTypes.js'
 */

const MINUTE_SETTINGS = /** @type {(TimeSetting | LeadSetting)[]} */ (Object.keys(DEFAULT_MINUTES));

// All are in the settings' page.
const OFF = defineField('reminderOff', isFlag);
const SWITCHED = defineField('reminderSwitched', isFlag);
/**
 * Where a type has a record while it differs from its default. Release 0.2.0 takes no other in its field.
 * @param {ReminderType} type
 */
const fieldOf = (type) =>
  ['evening', 'morning', 'friday', 'night', 'month'].includes(type) ? OFF : SWITCHED;

const MINUTE_FIELDS = defineFields(
  MINUTE_SETTINGS,
  (minute) => /^\d+$/.test(minute) && Number(minute) < MINUTES_PER_DAY,
);

/**
 * @param {import('../pages.js').Page} page
 * @returns {ReminderSettings}
 */
export function readReminderSettings(page) {
  const minutes = { ...DEFAULT_MINUTES };
  for (const name of MINUTE_SETTINGS)
    minutes[name] = Number(MINUTE_FIELDS[name].read(page) ?? minutes[name]);
  return {
    ...minutes,
    typesOn: REMINDER_TYPES.filter(
      (type) => isTimed(type) === Boolean(fieldOf(type).read(page, type)),
    ),
  };
}

/**
 * @param {ReminderType} type
 * @param {boolean} isOn
 */
export const editReminderOn = (type, isOn) =>
  fieldOf(type).set(flagOf(isOn === isTimed(type)), type);

/**
 * @param {TimeSetting | LeadSetting} name
 * @param {number} minute
 */
export const editReminderTime = (name, minute) =>
  MINUTE_FIELDS[name].set(minute === DEFAULT_MINUTES[name] ? null : String(minute));
