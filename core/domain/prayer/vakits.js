// Vakits in one line through all days, so that a stretch of them is two numbers.
import { fromDayNumber, toDayNumber } from '../calendar/days.js';
import { ALL_PARTS, TIMES, ticksAt } from './prayers.js';

/** @import { Day } from '../calendar/days.js' */
/** @typedef {number} Vakit Six to a day: its five times, and then its end. */
/** @typedef {(typeof SLOTS)[number]} Slot */

export const SLOTS = /** @type {const} */ ([...TIMES, 'dayEnd']);

/**
 * @param {Day} day
 * @param {Slot} slot
 * @returns {Vakit}
 */
export const vakitAt = (day, slot) => toDayNumber(day) * SLOTS.length + SLOTS.indexOf(slot);

/** @param {Vakit} vakit */
export const dayNumberOf = (vakit) => Math.floor(vakit / SLOTS.length);

/** @param {Vakit} vakit */
export const dayOfVakit = (vakit) => fromDayNumber(dayNumberOf(vakit));

/** @param {Vakit} vakit */
export const slotOf = (vakit) => SLOTS[vakit - dayNumberOf(vakit) * SLOTS.length];

/** For each slot, the parts of the times before it. */
export const PARTS_BEFORE = SLOTS.map((_, place) =>
  TIMES.slice(0, place).reduce((parts, time) => parts | ticksAt(ALL_PARTS, time), 0),
);
