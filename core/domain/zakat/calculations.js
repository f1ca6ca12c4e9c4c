import Big from 'big.js';
import { compareText } from '../compareText.js';
import { toKurus } from './assessment.js';
import { pricesNeededBy } from './prices.js';

/**
 * @import { Origin } from './rates.js'
 * @import { Day } from '../calendar/days.js'
 * @import { Assessment, Line, Method, Verdict } from './assessment.js'
 * @import { Prices } from './prices.js'
 */

/**
 * An assessment as it is saved. It holds all that it rests on, so later edits never change it.
 * @typedef {object} Calculation
 * @property {Day} day
 * @property {number} savedAt
 * @property {Day} [year] The first day of its zakat year. Without it, its own day places it.
 * @property {Method} method
 * @property {boolean} [methodsAgree] Then the method was not asked.
 * @property {Line[]} lines
 * @property {Prices} prices
 * @property {Origin | null} live Where the oldest of its live prices came from.
 * @property {Record<'gross' | 'debts' | 'total' | 'eligible' | 'nisab' | 'base' | 'due', string>} sums
 * @property {Verdict} verdict
 */

/** @param {NonNullable<Assessment['sums']>} sums */
export const methodsAgree = ({ outcomes }) => outcomes.ownYear.due === outcomes.nisabYear.due;

/**
 * @param {Assessment} assessment
 * @param {{ prices: Prices, debts: string, method: Method, today: Day }} input
 * @returns {Omit<Calculation, 'savedAt'> | null} null if a price is missing
 */
export function calculationOf({ lines, sums }, { prices, debts, method, today }) {
  if (!sums) return null;
  const { gross, total, eligible, nisab } = sums;
  const { verdict, base, due } = sums.outcomes[method];
  const needed = pricesNeededBy(lines.map(({ asset }) => asset));
  const [live = null] = needed
    .flatMap((key) => prices[key]?.live ?? [])
    .sort((a, b) => a.fetchedAt - b.fetchedAt);
  return {
    day: today,
    method,
    methodsAgree: methodsAgree(sums),
    lines,
    prices: Object.fromEntries(needed.map((key) => [key, prices[key]])),
    live,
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
  a.day === b.day &&
  // Release 0.2.0's name no year.
  (!a.year || !b.year || a.year === b.year) &&
  a.sums.due === b.sums.due &&
  substanceOf(a) === substanceOf(b);

/**
 * Why nothing is due: how far the total is below nisab, or the day on which a year will be complete.
 * @param {Omit<Calculation, 'savedAt'>} calculation
 * @returns {{ shortBy: string } | { completesOn: Day | null } | null}
 */
export function whyNothingDue({ verdict, method, lines, sums }) {
  if (verdict === 'due') return null;
  if (verdict === 'belowNisab') return { shortBy: toKurus(Big(sums.nisab).minus(sums.total)) };
  let held = Big(sums.debts).neg();
  for (const { value, hawlOn } of [...lines].sort((a, b) =>
    compareText(a.hawlOn ?? '~', b.hawlOn ?? '~'),
  )) {
    held = held.plus(value ?? 0);
    if (method === 'ownYear' ? held.gt(0) : held.gte(sums.nisab)) return { completesOn: hawlOn };
  }
  return { completesOn: null };
}
