// The reminders that go by the clock: what each has to say about a day, if anything.
import { addDays, isFriday, MINUTES_PER_DAY } from '../calendar/days.js';
import { toHijri } from '../calendar/hijri.js';
import { isKandil, namesOf } from '../calendar/namedDays.js';
import { instantOf } from '../calendar/wallClock.js';
import { entryOf } from '../entries/entries.js';
import { isPrayed, settledParts } from '../prayer/prayers.js';
import { prayersDueIn } from '../settings/mezhep.js';
import { clearOfQuiet } from './quietHours.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { DuePrayer } from '../prayer/prayers.js'
 * @import { PlanInput } from './plan.js'
 */
/**
 * @typedef {object} Occasion
 * @property {Day} day The one that it concerns.
 * @property {number} wanted Its own time, in minutes from the midnight of the day asked about.
 * @property {number} minute The same, once clear of the quiet hours.
 * @property {string} topic With the type, it decides the words.
 */
/** @typedef {(day: Day, input: PlanInput) => Occasion | null} OccasionOn */

const HOUR = 60;
const [FRIDAY_TIME, NIGHT_TIME, DAYTIME] = [10 * HOUR, 17 * HOUR, 9 * HOUR];
/** An evening time before this is meant for the night after its day. */
const EVENING_LASTS_UNTIL = 6 * HOUR;
/** No imsak in Turkey is earlier. */
const NIGHT_LASTS_UNTIL = MINUTES_PER_DAY + 3 * HOUR;

/**
 * A day's prayer times, if they are those of the device's clock.
 * @param {Day} day
 * @param {PlanInput} input
 */
function timesOn(day, { timetable, offsetAt }) {
  const times = timetable?.(day);
  return times?.utcOffset === offsetAt(instantOf(day, 12 * HOUR, offsetAt)) ? times : null;
}

/**
 * The day's prayers that are still to be recorded at `minute`.
 * @param {Day} day
 * @param {number} minute
 * @param {PlanInput} input
 */
function openPrayers(day, minute, input) {
  if (!input.trackingStart || day < input.trackingStart) return [];
  const settled = settledParts(entryOf(input.journal, day));
  const times = timesOn(day, input);
  /** @param {DuePrayer} prayer */
  const hasCome = (prayer) =>
    !times || times[prayer === 'sabah' ? 'imsak' : prayer === 'vitir' ? 'yatsi' : prayer] <= minute;
  return prayersDueIn(input.mezhep).filter(
    (prayer) => !isPrayed(settled, prayer) && hasCome(prayer),
  );
}

/** @type {OccasionOn} */
export function evening(day, input) {
  const { eveningTime } = input.settings;
  const wanted = eveningTime < EVENING_LASTS_UNTIL ? eveningTime + MINUTES_PER_DAY : eveningTime;
  const minute = clearOfQuiet(wanted, input.settings);
  if (openPrayers(day, minute, input).length === 0) return null;
  return { day, wanted, minute, topic: minute < MINUTES_PER_DAY ? 'today' : 'yesterday' };
}

/** @type {OccasionOn} */
export function morning(day, input) {
  const wanted = input.settings.morningTime;
  const minute = clearOfQuiet(wanted, input.settings);
  const yesterday = addDays(day, -1);
  const lacksYesterday = openPrayers(yesterday, Infinity, input).length > 0;
  const lacksSabah = openPrayers(day, minute, input).includes('sabah');
  if (!lacksYesterday && !lacksSabah) return null;
  const concerned = lacksYesterday ? yesterday : day;
  // Pushed past midnight, its "yesterday" is two days back.
  if (minute >= MINUTES_PER_DAY)
    return { day: concerned, wanted, minute, topic: lacksYesterday ? 'earlier' : 'yesterday' };
  return { day: concerned, wanted, minute, topic: lacksYesterday ? 'yesterday' : 'sabah' };
}

/** @type {OccasionOn} */
export function friday(day, input) {
  if (!isFriday(day)) return null;
  const minute = clearOfQuiet(FRIDAY_TIME, input.settings, timesOn(day, input)?.ogle ?? 12 * HOUR);
  const topic = (input.gender === 'male' ? 'cuma' : 'friday') + (minute < 0 ? 'Tomorrow' : '');
  return { day, wanted: FRIDAY_TIME, minute, topic };
}

/** @type {OccasionOn} */
export function night(day, { calendar, settings }) {
  const topic = namesOf(day, calendar).find((name) => isKandil(name) || name === 'asure');
  if (!topic) return null;
  const [wanted, deadline] =
    topic === 'asure' ? [DAYTIME, MINUTES_PER_DAY] : [NIGHT_TIME, NIGHT_LASTS_UNTIL];
  return { day, wanted, minute: clearOfQuiet(wanted, settings, deadline), topic };
}

/** @type {OccasionOn} */
export function month(day, { calendar, settings }) {
  const hijri = toHijri(day, calendar);
  if (hijri?.date !== 1) return null;
  return {
    day,
    wanted: DAYTIME,
    minute: clearOfQuiet(DAYTIME, settings),
    topic: String(hijri.month),
  };
}

/** @type {OccasionOn} */
export function zakat(day, { zakatDay, settings }) {
  if (day !== zakatDay) return null;
  return { day, wanted: DAYTIME, minute: clearOfQuiet(DAYTIME, settings), topic: 'zakat' };
}

/**
 * @param {Day} day
 * @param {PlanInput} input
 */
export const isEveningAnswered = (day, input) => evening(day, input) === null;

/**
 * @param {Day} day
 * @param {PlanInput} input
 * @param {string} topic
 */
export const isMorningAnswered = (day, input, topic) =>
  !openPrayers(day, Infinity, input).some((prayer) => topic !== 'sabah' || prayer === 'sabah');
