// A field a prayer part, and in it a record for each day on which that part was ticked.
import { zeroPad } from '../../domain/calendar/days.js';
import { BIT, NOON_FARZ } from '../../domain/prayer/prayers.js';
import { BY_DAY, defineField, sameFieldFor } from '../fields.js';
import { DAY_ID_LENGTH, dayId, dayIndex } from '../keys.js';
import { inTurn, readValue, setValue, setValues } from '../pages.js';
import { STAMP_LENGTH } from '../stamps.js';
import { DEFAULT_VALUE, findRecord } from '../tables.js';

/**
 * @import { Day } from '../../domain/calendar/days.js'
 * @import { Entry } from '../../domain/entries/entries.js'
 * @import { PartId, Ticks } from '../../domain/prayer/prayers.js'
 * @import { Edit, Page } from '../pages.js'
 */

const PART_IDS = /** @type {PartId[]} */ (Object.keys(BIT));
const BARE_LENGTH = DAY_ID_LENGTH + STAMP_LENGTH;

export const TICK_FIELDS = sameFieldFor(PART_IDS, defineField(BY_DAY));

/** Two phones may have recorded one Friday as Cuma and as öğle. The later holds.
 * @param {Page} page @param {string} id @param {Ticks} ticks @returns {Ticks} */
function withOneNoonFarz(page, id, ticks) {
  if ((ticks & NOON_FARZ) !== NOON_FARZ) return ticks;
  /** @param {PartId} part */
  const stampOf = (part) => findRecord(page.get(part), id)?.stamp ?? 0;
  return ticks & ~(stampOf('ogleFarz') > stampOf('cuma') ? BIT.cuma : BIT.ogleFarz);
}

/** It does not split the table, as every month is read at start-up.
 * @param {string} table @param {Ticks} bit @param {Entry[]} entries */
function readPart(table, bit, entries) {
  for (let at = 0; at < table.length; at += BARE_LENGTH + 1) {
    const end = at + BARE_LENGTH;
    if (end < table.length && table[end] === '=') at++;
    else entries[dayIndex(table, at)].ticks |= bit;
  }
}

/** @param {Page} page @param {Entry[]} entries */
export function readTicks(page, entries) {
  for (const part of PART_IDS) readPart(page.get(part) ?? '', BIT[part], entries);
  if (!page.has('cuma')) return;
  entries.forEach((entry, index) => {
    if (entry.ticks & BIT.cuma)
      entry.ticks = withOneNoonFarz(page, zeroPad(index + 1), entry.ticks);
  });
}

/** Writes only the parts that `change` alters, so the others keep their stamps.
 * @param {Day} day @param {(ticks: Ticks) => Ticks} change @returns {Edit} */
export const editTicks = (day, change) => (page, now) => {
  const id = dayId(day);
  const stored = PART_IDS.reduce(
    (ticks, part) => ticks | (readValue(page, part, id) ? BIT[part] : 0),
    0,
  );
  const before = withOneNoonFarz(page, id, stored);
  const after = change(before);
  // A change to either of Cuma and öğle settles both, or the hidden one would come back.
  const changed = (before ^ after) & NOON_FARZ ? (before ^ after) | NOON_FARZ : before ^ after;
  const edits = PART_IDS.filter((part) => changed & BIT[part]).map((part) =>
    setValue(part, id, after & BIT[part] ? DEFAULT_VALUE : null),
  );
  return inTurn(edits)(page, now);
};

/** @param {{ day: Day, ticks: Ticks }[]} additions Of one month. @returns {Edit} */
export const addTicks = (additions) =>
  inTurn(
    PART_IDS.map((part) => {
      const gaining = additions.filter(({ ticks }) => ticks & BIT[part]);
      return setValues(
        part,
        gaining.map(({ day }) => [dayId(day), DEFAULT_VALUE]),
      );
    }),
  );
