import { dayAt, toDayNumber } from '../calendar/days.js';
import { dayNumberToHijri, RAMAZAN, toHijri } from '../calendar/hijri.js';
import { countedFast, owesFast } from '../fasting/fasts.js';

/** @import { Debt, DebtInput } from './debts.js' */

/**
 * Fidye takes its days off what is owed on its date. It can be paid at the start of a Ramazan for all
 * of it, so one that is paid in Ramazan also covers that month's later days.
 * @param {Debt} debt It is counted on from its starting debt.
 * @param {DebtInput} input
 * @param {import('../calendar/days.js').Day} uncounted
 */
export function countFasts(debt, { journal, calendar, fidyes }, uncounted) {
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
    const first = toDayNumber(dayAt(month, 0));
    journal.get(month)?.forEach((entry, index) => {
      const hasFast = (entry.fast || entry.exemptFromFast) && first + index < end;
      const hijri = hasFast && dayNumberToHijri(first + index, calendar);
      if (!hijri) return;
      payFidyesBy(first + index);
      const fast = countedFast(entry, hijri);
      if (fast === 'madeUp') {
        debt.madeUp++;
        debt.owed = Math.max(debt.owed - 1, 0);
      } else if (owesFast(fast, hijri)) {
        debt.missed++;
        debt.owed++;
        if (prepaid.year === hijri.year) prepaid.days = takeOff(prepaid.days);
      }
    });
  }
  payFidyesBy(end);
}
