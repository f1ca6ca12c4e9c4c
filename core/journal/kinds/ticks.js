// A field a prayer part, and in it a record for each day on which that part was ticked. A record with
// any value counts as prayed.
import { zeroPad } from '../../domain/calendar/days.js';
import { BIT, NOON_FARZ } from '../../domain/prayer/prayers.js';
import { eachDay, writeDays } from '../dayFields.js';
import { defineFields, flagOf } from '../fields.js';
import { dayId } from '../keys.js';
import { inTurn } from '../pages.js';
import { findRecord } from '../tables.js';

/**
 * @import { Day } from '../../domain/calendar/days.js'
 * @import { DayChange, Entry } from '../../domain/entries/entries.js'
 * @import { PartId, Ticks } from '../../domain/prayer/prayers.js'
 * @import { Edit, Page } from '../pages.js'
 */

const PART_IDS = /** @type {PartId[]} */ (Object.keys(BIT));
const FIELDS = defineFields(PART_IDS);

/**
 * Two phones may have recorded one Friday as Cuma and as öğle. The later holds.
 * @param {Page} page
 * @param {string} id
 * @param {Ticks} ticks
 * @returns {Ticks}
 */
function withOneNoonFarz(page, id, ticks) {
  if ((ticks & NOON_FARZ) !== NOON_FARZ) return ticks;
  /** @param {PartId} part */
  const stampOf = (part) => findRecord(page.get(part), id)?.stamp ?? 0;
  return ticks & ~(stampOf('ogleFarz') > stampOf('cuma') ? BIT.cuma : BIT.ogleFarz);
}

/**
 * @param {Page} page
 * @param {Entry[]} entries
 */
export function readTicks(page, entries) {
  for (const part of PART_IDS) {
    const bit = BIT[part];
    eachDay(FIELDS[part], page, entries, (entry) => (entry.ticks |= bit));
  }
  entries.forEach((entry, index) => {
    if (entry.ticks & BIT.cuma)
      entry.ticks = withOneNoonFarz(page, zeroPad(index + 1), entry.ticks);
  });
}

/**
 * Writes only the parts that `change` alters, so the others keep their stamps.
 * @param {Day} day
 * @param {(ticks: Ticks) => Ticks} change
 * @returns {Edit}
 */
export const editTicks = (day, change) => (page, now) => {
  const id = dayId(day);
  const stored = PART_IDS.reduce(
    (ticks, part) => ticks | (FIELDS[part].read(page, id) ? BIT[part] : 0),
    0,
  );
  const before = withOneNoonFarz(page, id, stored);
  const after = change(before);
  // A change to either of Cuma and öğle settles both, or the hidden one would come back.
  const changed = (before ^ after) & NOON_FARZ ? (before ^ after) | NOON_FARZ : before ^ after;
  const edits = PART_IDS.filter((part) => changed & BIT[part]).map((part) =>
    FIELDS[part].set(flagOf((after & BIT[part]) !== 0), id),
  );
  return inTurn(edits)(page, now);
};

/** @param {DayChange[]} changes */
export const writeTicks = (changes) =>
  inTurn(
    PART_IDS.map((part) =>
      writeDays(FIELDS[part], changes, ({ ticks }) => flagOf((ticks & BIT[part]) !== 0)),
    ),
  );
