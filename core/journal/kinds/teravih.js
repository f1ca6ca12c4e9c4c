import { eachDay } from '../dayFields.js';
import { defineField, flagOf } from '../fields.js';
import { dayId } from '../keys.js';

/** Under the day whose evening it follows. As with any prayer, a record with any value counts. */
const TERAVIH = defineField('teravih');

/**
 * @param {import('../pages.js').Page} page
 * @param {import('../../domain/entries/entries.js').Entry[]} entries
 */
export const readTeravih = (page, entries) =>
  eachDay(TERAVIH, page, entries, (entry) => (entry.teravih = true));

/**
 * @param {import('../../domain/calendar/days.js').Day} day
 * @param {boolean} isPrayed
 */
export const editTeravih = (day, isPrayed) => TERAVIH.set(flagOf(isPrayed), dayId(day));
