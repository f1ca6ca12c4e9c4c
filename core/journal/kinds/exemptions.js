// "Özel hâl": single days, the beginnings and ends of runs, and the vakit of each.
import { NO_EXEMPT_RECORD, RUN_LIMITS, exemptionOf } from '../../domain/exemption/exemptDays.js';
import { TIMES } from '../../domain/prayer/prayers.js';
import { eachDayValue } from '../dayTables.js';
import { BY_DAY, defineField, oneOf, sameFieldFor } from '../fields.js';
import { dayId } from '../keys.js';
import { inTurn, setValues } from '../pages.js';
import { DEFAULT_VALUE } from '../tables.js';

/**
 * @import { Day } from '../../domain/calendar/days.js'
 * @import { Entry } from '../../domain/entries/entries.js'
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

export const EXEMPT_FIELDS = {
  ...sameFieldFor([FIELDS.marked, FIELDS.ends], defineField(BY_DAY)),
  ...sameFieldFor([FIELDS.from, FIELDS.until], defineField({ ...BY_DAY, value: oneOf(TIMES) })),
  [FIELDS.begins]: defineField({ ...BY_DAY, value: oneOf(Object.keys(RUN_LIMITS)) }),
};

/** @param {Page} page @param {Entry[]} entries */
export function readExemptions(page, entries) {
  for (const name of NAMES) {
    eachDayValue(page.get(FIELDS[name]), (index, value) => {
      const entry = entries[index];
      entry.exemptRecord = {
        ...(entry.exemptRecord ?? NO_EXEMPT_RECORD),
        [name]: value === DEFAULT_VALUE || value,
      };
      Object.assign(entry, exemptionOf(entry.exemptRecord, false));
    });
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
