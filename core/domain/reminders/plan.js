// The reminders to come, as a pure function of the journal, the settings and the time.
import { addDays, localTime, MS_PER_MINUTE } from '../calendar/days.js';
import { instantOf } from '../calendar/wallClock.js';
import { isQuiet, minutesUntilQuiet } from './quietHours.js';
import { areSameReminder, idOf, subjectOf } from './reminderIds.js';
import { REMINDER_RULES } from './reminderTypes.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { ReminderSettings } from './reminderSettings.js'
 * @import { ReminderType } from './reminderTypes.js'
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
 * @property {Day | null} zakatDay
 * @property {readonly string[]} come The ids of those that have come lately.
 * @property {number} now
 * @property {import('../calendar/wallClock.js').OffsetAt} offsetAt
 */
/**
 * @typedef {object} Reminder
 * @property {string} id
 * @property {ReminderType} type
 * @property {Day} day The one that it concerns.
 * @property {string} topic
 * @property {number} at
 * @property {number} staleAt A browser that wakes later than this leaves it out.
 * @property {{ day: Day, minute: number }} local What the clock shows when it comes.
 * @property {number} [lead] The minutes by which it comes before its vakit.
 * @property {boolean} [takesPrayed] It has "Kıldım".
 * @property {boolean} [isMoved] By the quiet hours.
 * @property {boolean} [isLast] There was no room for those after it.
 */

const DAYS_AHEAD = 366;
const [STALE_AFTER_MINUTES, VAKIT_STALE_AFTER_MINUTES] = [180, 30];

/**
 * @param {ReminderType} type
 * @param {Day} askedDay
 * @param {PlanInput} input
 * @returns {Reminder | null}
 */
function reminderOn(type, askedDay, input) {
  const { offsetAt, settings } = input;
  const occasion = REMINDER_RULES[type].occasionOn(askedDay, input);
  if (!occasion) return null;
  const subject = { type, day: occasion.day, topic: occasion.topic };
  const at = 'at' in occasion ? occasion.at : instantOf(askedDay, occasion.minute, offsetAt);
  const local = localTime(at, offsetAt(at));

  if ('at' in occasion) {
    const { lead } = occasion;
    const staleAt = at + Math.min(lead || Infinity, VAKIT_STALE_AFTER_MINUTES) * MS_PER_MINUTE;
    const id = idOf(subject, lead, at);
    return { ...subject, id, at, staleAt, local, lead, takesPrayed: lead === 0 };
  }
  // A clock change can skip a time into the quiet hours.
  if (isQuiet(local.minute, settings)) return null;
  const { minute, wanted } = occasion;
  const staleAt =
    at + Math.min(STALE_AFTER_MINUTES, minutesUntilQuiet(local.minute, settings)) * MS_PER_MINUTE;
  return {
    ...subject,
    id: idOf(subject, minute, at),
    at,
    staleAt,
    local,
    isMoved: minute !== wanted,
  };
}

/**
 * @param {Reminder} a
 * @param {Reminder} b
 */
const byTime = (a, b) => a.at - b.at;

/**
 * The first `count` of these types, within a year.
 * @param {ReminderType[]} types
 * @param {number} count
 * @param {PlanInput} input
 */
export function comingReminders(types, count, input) {
  const { now, offsetAt, come } = input;
  const today = localTime(now, offsetAt(now)).day;
  /** @type {Reminder[]} */
  const reminders = [];
  let lastAhead = DAYS_AHEAD;
  for (let ahead = -2; ahead <= lastAhead; ahead++) {
    const day = addDays(today, ahead);
    for (const type of types) {
      const reminder = reminderOn(type, day, input);
      if (reminder && reminder.at > now && !come.some((id) => areSameReminder(id, reminder.id)))
        reminders.push(reminder);
    }
    // A day's reminder can come on the day before or the day after.
    if (reminders.length >= count) lastAhead = Math.min(lastAhead, ahead + 2);
  }
  return reminders.sort(byTime).slice(0, count);
}

/**
 * @param {PlanInput} input
 * @param {number} capacity How many the device can hold.
 * @returns {Reminder[]} soonest first
 */
export function planReminders(input, capacity) {
  const { typesOn } = input.settings;
  const rareTypes = typesOn.filter((type) => REMINDER_RULES[type].isRare);
  const rare = comingReminders(rareTypes, Infinity, input);
  const room = capacity - rare.length;
  const frequentTypes = typesOn.filter((type) => !rareTypes.includes(type));
  const coming = comingReminders(frequentTypes, room + 1, input);
  const evenings = new Set(coming.flatMap(({ type, at }) => (type === 'evening' ? at : [])));
  // At one moment, the morning's and the evening's would both speak of missing records.
  const frequent = coming
    .slice(0, room)
    .filter(({ type, at }) => type !== 'morning' || !evenings.has(at));
  const last = coming.length > room && frequent.pop();
  if (last) frequent.push({ ...last, id: `${last.id}_last`, isLast: true });
  return [...rare, ...frequent].sort(byTime);
}

/**
 * Whether one that is showing has nothing left to ask.
 * @param {string} id
 * @param {PlanInput} input
 */
export function isAnswered(id, input) {
  const subject = subjectOf(id);
  return Boolean(
    subject && REMINDER_RULES[subject.type].isAnswered?.(subject.day, input, subject.topic),
  );
}
