// "Özel hâl": single days, the beginnings and ends of runs, and the vakit of each.
import { RUN_LIMITS, withExemptRecord } from '../../domain/exemption/exemptDays.js';
import { TIMES } from '../../domain/prayer/prayers.js';
import { eachDay, writeDays } from '../dayFields.js';
import { defineField, flagOf, isFlag, oneOf } from '../fields.js';
import { dayId } from '../keys.js';
import { inTurn } from '../pages.js';

/**
 * @import { Day } from '../../domain/calendar/days.js'
 * @import { DayChange, Entry } from '../../domain/entries/entries.js'
 * @import { ExemptRecord } from '../../domain/exemption/exemptDays.js'
 * @import { Page } from '../pages.js'
 */

const FIELDS = {
  marked: defineField('exempt', isFlag),
  begins: defineField('exemptBegins', oneOf(Object.keys(RUN_LIMITS))),
  ends: defineField('exemptEnds', isFlag),
  from: defineField('exemptFrom', oneOf(TIMES)),
  until: defineField('exemptUntil', oneOf(TIMES)),
};

const NAMES = /** @type {(keyof ExemptRecord)[]} */ (Object.keys(FIELDS));

/** @param {string | boolean | null | undefined} value */
const toStored = (value) => (typeof value === 'string' ? value : flagOf(value === true));

/**
 * @param {Page} page
 * @param {Entry[]} entries
 */
export function readExemptions(page, entries) {
  for (const name of NAMES) {
    eachDay(FIELDS[name], page, entries, (entry, value) =>
      Object.assign(entry, withExemptRecord(entry, { [name]: isFlag(value) ? true : value })),
    );
  }
}

/**
 * @param {Day} day
 * @param {Partial<ExemptRecord>} changes
 */
export const editExemption = (day, changes) =>
  inTurn(
    NAMES.filter((name) => name in changes).map((name) =>
      FIELDS[name].set(toStored(changes[name]), dayId(day)),
    ),
  );

/** @param {DayChange[]} changes */
export const writeExemptions = (changes) =>
  inTurn(
    NAMES.map((name) =>
      writeDays(FIELDS[name], changes, ({ exemptRecord }) => toStored(exemptRecord?.[name])),
    ),
  );
