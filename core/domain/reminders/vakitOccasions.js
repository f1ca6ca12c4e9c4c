// The reminders that go by the sun, and so come at a true instant, whatever the device's clock shows.
import { MINUTES_PER_DAY, MS_PER_MINUTE, toDayNumber } from '../calendar/days.js';
import { RAMAZAN, toHijri } from '../calendar/hijri.js';
import { entryOf } from '../entries/entries.js';
import { isPrayed, offersCuma } from '../prayer/prayers.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { PlanInput } from './plan.js'
 */
/** @typedef {{ day: Day, topic: string, at: number, lead: number }} TimedOccasion */

/**
 * @param {Day} day
 * @param {import('../prayer/prayerTimes.js').Moment} moment
 * @param {number} lead
 * @param {string} topic
 * @param {PlanInput} input
 * @returns {TimedOccasion | null}
 */
function before(day, moment, lead, topic, { timetable }) {
  const times = timetable?.(day);
  if (!times) return null;
  const minutes = toDayNumber(day) * MINUTES_PER_DAY + times[moment] - times.utcOffset - lead;
  return { day, topic, at: minutes * MS_PER_MINUTE, lead };
}

/**
 * @param {Day} day
 * @param {PlanInput} input
 */
const isInRamazan = (day, { calendar }) => toHijri(day, calendar)?.month === RAMAZAN;

/** @param {import('../prayer/prayers.js').Time} time */
export function vakit(time) {
  /**
   * @param {Day} day
   * @param {PlanInput} input
   */
  function isAnswered(day, { journal }) {
    const { ticks, exemptParts } = entryOf(journal, day);
    return isPrayed(ticks | exemptParts, time);
  }

  /**
   * @param {Day} day
   * @param {PlanInput} input
   */
  function occasionOn(day, input) {
    if (isAnswered(day, input)) return null;
    const isCuma = time === 'ogle' && offersCuma(day, input.gender);
    const topic = isCuma ? 'cuma' : time === 'aksam' && isInRamazan(day, input) ? 'iftar' : time;
    return before(day, time === 'sabah' ? 'imsak' : time, input.settings.vakitLead, topic, input);
  }

  return { occasionOn, isAnswered };
}

/**
 * @param {Day} day
 * @param {PlanInput} input
 */
export const sahur = (day, input) =>
  isInRamazan(day, input) && !entryOf(input.journal, day).exemptFromFast
    ? before(day, 'imsak', input.settings.sahurLead, 'sahur', input)
    : null;
