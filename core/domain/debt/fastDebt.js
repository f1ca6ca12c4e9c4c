import { dayAt, toDayNumber } from '../calendar/days.js';
import { dayNumberToHijri, RAMAZAN, toHijri } from '../calendar/hijri.js';
import { entriesOf } from '../entries/entries.js';
import { countedFast, owesFast } from '../fasting/fasts.js';

/** @import { Debt, DebtInput } from './debts.js' */

/**
 * The days of a month that can change the debt.
 * @param {import('../entries/entries.js').MonthEntries} entries
 */
export const fastIndexesOf = (entries) =>
  entries
    .map(({ fast, exemptFromFast }, index) => (fast || exemptFromFast ? index : -1))
    .filter((index) => index >= 0);

/**
 * Fidye takes its days off what is owed on its date. It can be paid at the start of a Ramazan for all
 * of it, so one that is paid in Ramazan also covers that month's later days.
 * @param {Debt} debt It is counted on from its starting debt.
 * @param {DebtInput} input
 * @param {import('../calendar/days.js').Day} uncounted
 * @param {typeof fastIndexesOf} indexesOf
 */
export function countFasts(debt, { journal, calendar, fidyes }, uncounted, indexesOf) {
  const end = toDayNumber(uncounted);
  const unused = fidyes.filter(({ paidOn }) => paidOn < uncounted);
  let prepaid = { year: 0, days: 0 };

  /**
   * @param {number} days
   * @returns the days for which nothing was owed
   */
  function takeOff(days) {
    const taken = Math.min(days, debt.owed);
    debt.owed -= taken;
    debt.fidye += taken;
    return days - taken;
  }

  /** @param {number} dayNumber */
  function payFidyesBy(dayNumber) {
    for (; unused.length > 0 && toDayNumber(unused[0].paidOn) <= dayNumber; unused.shift()) {
      const days = takeOff(unused[0].count);
      const hijri = toHijri(unused[0].paidOn, calendar);
      if (hijri?.month !== RAMAZAN) continue;
      prepaid = { year: hijri.year, days: days + (prepaid.year === hijri.year ? prepaid.days : 0) };
    }
  }

  for (const month of [...journal.keys()].sort()) {
    const entries = entriesOf(journal, month);
    const indexes = indexesOf(entries);
    const first = indexes.length > 0 ? toDayNumber(dayAt(month, 0)) : 0;
    for (const index of indexes) {
      const dayNumber = first + index;
      const hijri = dayNumber < end && dayNumberToHijri(dayNumber, calendar);
      if (!hijri) continue;
      payFidyesBy(dayNumber);
      const fast = countedFast(entries[index], hijri);
      if (fast === 'madeUp') {
        debt.madeUp++;
        debt.owed = Math.max(debt.owed - 1, 0);
      } else if (owesFast(fast, hijri)) {
        debt.missed++;
        debt.owed++;
        if (prepaid.year === hijri.year) prepaid.days = takeOff(prepaid.days);
      }
    }
  }
  payFidyesBy(end);
}
