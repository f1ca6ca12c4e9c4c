// Fields of a month's page that have a record a day.
import { DAY_ID_LENGTH, dayId, dayIndex } from './keys.js';
import { eachValue } from './tables.js';

/**
 * @import { DayChange, Entry } from '../domain/entries/entries.js'
 * @import { Page } from './pages.js'
 */

/** @typedef {ReturnType<typeof import('./fields.js').defineField>} Field */

/**
 * Visits the records that name a day of the month.
 * @param {Field} field
 * @param {Page} page
 * @param {Entry[]} entries One for each day.
 * @param {(entry: Entry, value: string) => unknown} visit
 */
export const eachDay = (field, page, entries, visit) =>
  eachValue(page.get(field.name), (id, value) => {
    const entry = entries[dayIndex(id)];
    if (entry && id.length === DAY_ID_LENGTH && field.isKnown(value)) visit(entry, value);
  });

/**
 * Writes the field for the days on which it changes, so that the others keep their stamps.
 * @param {Field} field
 * @param {DayChange[]} changes
 * @param {(entry: Entry) => string | null} valueOf
 */
export const writeDays = (field, changes, valueOf) =>
  field.setEach(
    changes
      .filter(({ before, after }) => valueOf(before) !== valueOf(after))
      .map(({ day, after }) => [dayId(day), valueOf(after)]),
  );
