import Big from 'big.js';
import { sumOf, toKurus } from './assessment.js';
import { addHijriYears } from './hawl.js';
import { pricesNeededBy } from './prices.js';

/**
 * @import { Rates } from './rates.js'
 * @import { Day } from '../calendar/days.js'
 * @import { HijriCalendar } from '../calendar/hijri.js'
 * @import { Assessment, Line, Method, Verdict } from './assessment.js'
 * @import { Prices } from './prices.js'
 */

/**
 * An assessment as it is saved. It holds all that it rests on, so later edits never change it.
 * @typedef {object} Calculation
 * @property {Day} day
 * @property {number} savedAt
 * @property {Method} method
 * @property {Line[]} lines
 * @property {Prices} prices
 * @property {Pick<Rates, 'fetchedAt' | 'source'> | null} live Where its live prices came from, if it has any.
 * @property {Record<'gross' | 'debts' | 'total' | 'eligible' | 'nisab' | 'base' | 'due', string>} sums
 * @property {Verdict} verdict
 */

/** @typedef {{ amount: string, paidOn: Day, calculationId: string | null }} Payment */

/**
 * @param {Assessment} assessment
 * @param {{ prices: Prices, rates: Rates | null, debts: string, method: Method, today: Day }} input
 * @returns {Omit<Calculation, 'savedAt'> | null} null if a price is missing
 */
export function calculationOf({ lines, sums }, { prices, rates, debts, method, today }) {
  if (!sums) return null;
  const { gross, total, eligible, nisab } = sums;
  const { verdict, base, due } = sums.outcomes[method];
  const needed = pricesNeededBy(lines.map(({ asset }) => asset));
  const isLive = rates && needed.some((key) => !prices[key]?.typedOn);
  return {
    day: today,
    method,
    lines,
    prices: Object.fromEntries(needed.map((key) => [key, prices[key]])),
    live: isLive ? { fetchedAt: rates.fetchedAt, source: rates.source } : null,
    sums: { gross, debts: toKurus(debts), total, eligible, nisab, base, due },
    verdict,
  };
}

/** @param {Omit<Calculation, 'savedAt'>} calculation */
const substanceOf = ({ method, sums, lines }) =>
  [
    method,
    sums.debts,
    sums.nisab,
    ...lines.map(({ asset, value, hawlDone }) => [asset.subtype, asset.quantity, value, hawlDone]),
  ].join();

/**
 * Prices that were fetched again and have not moved make no new calculation.
 * @param {Omit<Calculation, 'savedAt'>} a
 * @param {Omit<Calculation, 'savedAt'>} b
 */
export const isSameCalculation = (a, b) =>
  a.day === b.day && a.sums.due === b.sums.due && substanceOf(a) === substanceOf(b);

/** @param {readonly Payment[]} payments */
const totalPaid = (payments) => toKurus(sumOf(payments.map(({ amount }) => amount)));

/**
 * @param {string} due
 * @param {readonly Payment[]} payments Those of one calculation.
 */
export function balanceOf(due, payments) {
  const paid = totalPaid(payments);
  const left = Big(due).minus(paid);
  return { paid, isOverpaid: left.lt(0), rest: toKurus(left.abs()) };
}

/**
 * What was paid in the Hijri year that ends on `day`.
 * @param {readonly Payment[]} payments
 * @param {Day} day
 * @param {HijriCalendar} calendar
 */
export function paidInYearUpTo(payments, day, calendar) {
  const yearAgo = addHijriYears(day, -1, calendar) ?? '';
  return totalPaid(payments.filter(({ paidOn }) => paidOn > yearAgo && paidOn <= day));
}
