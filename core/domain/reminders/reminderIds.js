// An id names all that a reminder does, so a changed one is a new one: `ogle_2027-01-08_cuma_0_<instant>`.
// The fourth part is the user's setting for it.
import { isDay, MS_PER_DAY } from '../calendar/days.js';
import { BIT, isPrayed, TIMES } from '../prayer/prayers.js';
import { REMINDER_TYPES } from './reminderTypes.js';

/**
 * @import { Ticks } from '../prayer/prayers.js'
 * @import { ReminderType } from './reminderTypes.js'
 */
/** @typedef {{ type: ReminderType, day: import('../calendar/days.js').Day, topic: string }} Subject */

/** No journey moves a reminder further than this. */
const REMEMBERED_MS = 2 * MS_PER_DAY;

/**
 * @param {Subject} subject
 * @param {number} setting
 * @param {number} at
 */
export const idOf = ({ type, day, topic }, setting, at) =>
  [type, day, topic, setting, at].join('_');

/**
 * @param {string} id
 * @returns {Subject | null}
 */
export function subjectOf(id) {
  const [name, day = '', topic = ''] = id.split('_');
  const type = REMINDER_TYPES.find((known) => known === name);
  return type && isDay(day) ? { type, day, topic } : null;
}

/**
 * Whether two are one reminder, which a new place or zone has moved.
 * @param {string} a
 * @param {string} b
 */
export const areSameReminder = (a, b) => a.split('_', 4).join() === b.split('_', 4).join();

/**
 * Those that have come lately.
 * @param {{ come: string[], planned: string[] }} last As of the last plan.
 * @param {number} now
 */
export function comeBy({ come, planned }, now) {
  /** @param {string} id */
  const ageOf = (id) => now - Number(id.split('_')[4]);
  return [...new Set([...come, ...planned.filter((id) => ageOf(id) >= 0)])].filter(
    (id) => Math.abs(ageOf(id)) < REMEMBERED_MS,
  );
}

/**
 * What "Kıldım" makes of its day's ticks. It only ever adds, so it can arrive twice.
 * @param {Ticks} ticks
 * @param {Subject} subject
 */
export function withPrayed(ticks, { type, topic }) {
  const time = TIMES.find((known) => known === type);
  if (!time || isPrayed(ticks, time)) return ticks;
  return ticks | BIT[topic === 'cuma' ? topic : /** @type {const} */ (`${time}Farz`)];
}
