// "Özel hâl": single days, the beginnings and ends of runs, and the vakit of each.
import { NO_EXEMPT_RECORD, RUN_LIMITS, exemptionOf } from '../../domain/exemption/exemptDays.js';
import { TIMES } from '../../domain/prayer/prayers.js';
import { defineField, oneOf, sameFieldFor } from '../fields.js';
import { DAY_ID_LENGTH, dayId, dayIndex } from '../keys.js';
import { inTurn, readRecords, setValues } from '../pages.js';
import { DEFAULT_VALUE } from '../tables.js';

/**
 * @import { Day } from '../../domain/calendar/days.js'
 * @import { Entry } from '../../domain/entries.js'
 * @import { ExemptRecord } from '../../domain/exemption/exemptDays.js'
 * @import { Edit, Page } from '../pages.js'
 */

const FIELDS = {
  marked: 'exempt',
  begins: 'exemptBegins',
  ends: 'exemptEnds',
  from: 'exemptFrom',
  until: 'exemptUntil',
};
const NAMES = /** @type {(keyof ExemptRecord)[]} */ (Object.keys(FIELDS));

/** @param {string} day A pattern for the month's day ids. */
export function exemptFields(day) {
  const byDay = { id: day, idLength: DAY_ID_LENGTH };
  return {
    ...sameFieldFor([FIELDS.marked, FIELDS.ends], defineField(byDay)),
    ...sameFieldFor([FIELDS.from, FIELDS.until], defineField({ ...byDay, value: oneOf(TIMES) })),
    [FIELDS.begins]: defineField({ ...byDay, value: oneOf(Object.keys(RUN_LIMITS)) }),
  };
}

/** @param {Page} page @param {Entry[]} entries */
export function readExemptions(page, entries) {
  for (const name of NAMES) {
    for (const { id, value } of readRecords(page, FIELDS[name])) {
      if (value === null) continue;
      const entry = entries[dayIndex(id)];
      const exemptRecord = {
        ...(entry.exemptRecord ?? NO_EXEMPT_RECORD),
        [name]: value === DEFAULT_VALUE || value,
      };
      Object.assign(entry, { exemptRecord }, exemptionOf(exemptRecord, false));
    }
  }
}

/** @param {Day[]} days Of one month. @param {Partial<ExemptRecord>} changes @returns {Edit} */
export const editExemptions = (days, changes) =>
  inTurn(
    NAMES.filter((name) => name in changes).map((name) => {
      const value = changes[name];
      const stored = value === true ? DEFAULT_VALUE : value || null;
      return setValues(
        FIELDS[name],
        days.map((day) => [dayId(day), stored]),
      );
    }),
  );
