// The reminders to come, as a pure function of the journal, the settings and the time.
import { addDays, isDay, localTime, MINUTES_PER_DAY, MS_PER_MINUTE } from '../calendar/days.js';
import { instantOf } from '../calendar/wallClock.js';
import { OCCASIONS } from './occasions.js';
import { isQuiet, minutesUntilQuiet } from './quietHours.js';
import { REMINDER_TYPES } from './reminderSettings.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { ReminderSettings, ReminderType } from './reminderSettings.js'
 */
/**
 * @typedef {object} PlanInput
 * @property {import('../entries/entries.js').Journal} journal With "Özel hâl" carried on to its limit.
 * @property {import('../calendar/hijri.js').HijriCalendar} calendar
 * @property {ReminderSettings} settings
 * @property {Day | null} trackingStart Null while "Kaza takibi" is off.
 * @property {import('../settings/mezhep.js').Mezhep} mezhep
 * @property {import('../settings/preferences.js').Gender | null} gender
 * @property {import('../prayer/prayerTimes.js').Timetable | null} timetable Null while the place is in doubt.
 * @property {number} now
 * @property {import('../calendar/wallClock.js').OffsetAt} offsetAt
 */
/**
 * @typedef {object} Reminder
 * @property {string} id It names all that the reminder does, so a changed one is a new one.
 * @property {ReminderType} type
 * @property {Day} day The one that it concerns.
 * @property {string} topic
 * @property {number} at
 * @property {number} staleAt A browser that wakes later than this leaves it out.
 * @property {{ day: Day, minute: number }} local What the clock shows when it comes.
 * @property {boolean} isMoved By the quiet hours.
 */

/** iOS keeps 64. */
const MAX_PENDING = 60;
/** A whole year of these is kept pending, and the others share the room that is left.
 * @type {ReminderType[]} */
const RARE_TYPES = ['night', 'month'];
const DAYS_AHEAD = 366;
const STALE_AFTER_MINUTES = 180;

/**
 * The first `count` of a type, within a year.
 * @param {ReminderType} type
 * @param {number} count
 * @param {PlanInput} input
 */
export function comingReminders(type, count, input) {
  const { now, offsetAt, settings } = input;
  const today = localTime(now, offsetAt(now)).day;
  /** @type {Reminder[]} */
  const reminders = [];
  if (!settings.typesOn.includes(type)) return reminders;
  for (let ahead = -1; ahead <= DAYS_AHEAD && reminders.length < count; ahead++) {
    const occasion = OCCASIONS[type](addDays(today, ahead), input);
    if (!occasion) continue;
    const { day, topic, minute, wanted } = occasion;
    const at = instantOf(today, ahead * MINUTES_PER_DAY + minute, offsetAt);
    const local = localTime(at, offsetAt(at));
    // A clock change can skip a time into the quiet hours.
    if (at <= now || isQuiet(local.minute, settings)) continue;
    const staleAt =
      at + Math.min(STALE_AFTER_MINUTES, minutesUntilQuiet(local.minute, settings)) * MS_PER_MINUTE;
    const id = [type, day, topic, at].join('_');
    reminders.push({ id, type, day, topic, at, staleAt, local, isMoved: minute !== wanted });
  }
  return reminders;
}

/**
 * @param {Reminder} a
 * @param {Reminder} b
 */
const byTime = (a, b) => a.at - b.at;

/**
 * @param {PlanInput} input
 * @returns {Reminder[]} soonest first
 */
export function planReminders(input) {
  const coming = REMINDER_TYPES.flatMap((type) => comingReminders(type, MAX_PENDING, input));
  /** At one moment, the morning's and the evening's would both speak of missing records.
   * @param {Reminder} reminder */
  const isSaidTwice = ({ type, at }) =>
    type === 'morning' && coming.some((other) => other.type === 'evening' && other.at === at);
  const rare = coming.filter(({ type }) => RARE_TYPES.includes(type));
  const frequent = coming
    .filter((reminder) => !RARE_TYPES.includes(reminder.type) && !isSaidTwice(reminder))
    .sort(byTime)
    .slice(0, MAX_PENDING - rare.length);
  return [...rare, ...frequent].sort(byTime);
}

/**
 * What a tapped reminder is about.
 * @param {string} id
 * @returns {{ type: string, day: Day } | null}
 */
export function subjectOf(id) {
  const [type, day = ''] = id.split('_');
  return isDay(day) ? { type, day } : null;
}
