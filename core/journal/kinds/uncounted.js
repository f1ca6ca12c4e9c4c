// Days whose unticked prayers are not owed: single ones in their month, and "Kaza takibi" in the settings.
import { DUE_PRAYERS, ALL_PARTS, isPrayed, SETTLED_BY } from '../../domain/prayer/prayers.js';
import { eachDay, writeDays } from '../dayFields.js';
import { defineField, oneOf } from '../fields.js';
import { DEFAULT_VALUE } from '../tables.js';
import { isLikelyDay } from './settings.js';

/**
 * @import { Day } from '../../domain/calendar/days.js'
 * @import { TrackingSwitch } from '../../domain/debt/pauses.js'
 * @import { DayChange, Entry } from '../../domain/entries/entries.js'
 * @import { Edit, Page } from '../pages.js'
 */

const COUNTED_AGAIN = '0';

/** `1` is the whole day, and `001111` its prayers from ikindi on. */
const UNCOUNTED = defineField('uncounted', (value) => /^([01]|[01]{6})$/.test(value));
const TRACKING = defineField('kazaTracking', oneOf(['on', 'off']));

/**
 * @param {Page} page
 * @param {Entry[]} entries
 */
export const readUncounted = (page, entries) =>
  eachDay(UNCOUNTED, page, entries, (entry, value) => {
    entry.isCountedAgain = value === COUNTED_AGAIN;
    entry.uncountedParts =
      value === DEFAULT_VALUE
        ? ALL_PARTS
        : SETTLED_BY.reduce((parts, bits, place) => parts | (value[place] === '1' ? bits : 0), 0);
  });

/** @param {DayChange[]} changes */
export const writeUncounted = (changes) =>
  writeDays(UNCOUNTED, changes, ({ uncountedParts, isCountedAgain }) => {
    if (uncountedParts === 0) return isCountedAgain ? COUNTED_AGAIN : null;
    if (uncountedParts === ALL_PARTS) return DEFAULT_VALUE;
    return DUE_PRAYERS.map((prayer) => Number(isPrayed(uncountedParts, prayer))).join('');
  });

/**
 * @param {Page} page The settings.
 * @returns {TrackingSwitch[]} in order
 */
export const readTrackingSwitches = (page) =>
  TRACKING.list(page)
    .filter(({ id }) => isLikelyDay(id))
    .map(({ id, value }) => ({ day: id, isOn: value === 'on' }));

/**
 * It replaces any that a wrong clock has dated later.
 * @param {Day} today
 * @param {boolean} isOn
 * @returns {Edit}
 */
export const switchTracking = (today, isOn) => (page, now) =>
  TRACKING.setEach([
    [today, isOn ? 'on' : 'off'],
    ...readTrackingSwitches(page)
      .filter(({ day }) => day > today)
      .map(({ day }) => /** @type {const} */ ([day, null])),
  ])(page, now);
