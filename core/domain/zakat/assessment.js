// Zakat by the Hanafi school. Sums stay exact here, and are rounded only for showing and saving.
import Big from 'big.js';
import { kindOf } from './assets.js';
import { addHijriYears } from './hawl.js';
import { pricesNeededBy } from './prices.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { HijriCalendar } from '../calendar/hijri.js'
 * @import { Asset } from './assets.js'
 * @import { Prices } from './prices.js'
 */

/** @typedef {(typeof METHODS)[number]} Method */
/** @typedef {(typeof VERDICTS)[number]} Verdict */

/**
 * One asset, valued. Without its price, `price` and `value` are null.
 * @typedef {object} Line
 * @property {Asset} asset
 * @property {string | null} price
 * @property {string | null} value
 * @property {Day | null} hawlOn The day on which its year is complete.
 * @property {boolean} hawlDone
 */

/** `ownYear`: each asset waits for its own year. `nisabYear`: wealth gained during the year joins the rest. */
export const METHODS = /** @type {const} */ (['ownYear', 'nisabYear']);
export const VERDICTS = /** @type {const} */ (['due', 'belowNisab', 'hawlPending']);

export const NISAB_GRAMS = '80.18';
const RATE = '0.025';

/**
 * To the kuruş, half up.
 * @param {Big | string} amount
 */
export const toKurus = (amount) => Big(amount).toFixed(2, Big.roundHalfUp);

/** @param {readonly (string | null)[]} amounts */
export const sumOf = (amounts) => amounts.reduce((sum, amount) => sum.plus(amount ?? 0), Big(0));

/** @param {{ count: number, amount: string }} alms */
export const totalOfAlms = ({ count, amount }) => toKurus(Big(amount).times(count));

/**
 * @param {Asset} asset
 * @param {Prices} prices
 */
export function valueAsset(asset, prices) {
  const kind = kindOf(asset);
  const listed =
    kind.price === 'own'
      ? asset.own?.price
      : kind.price === 'lira'
        ? '1'
        : prices[kind.price]?.value;
  if (!listed) return { price: null, value: null };
  return {
    price: listed,
    value: Big(asset.quantity)
      .times(kind.grams ?? 1)
      .times(kind.purity ?? 1)
      .times(listed)
      .toFixed(),
  };
}

/**
 * @param {Line[]} lines
 * @param {string} debts
 * @param {string} goldPrice
 * @param {boolean} heldNisab
 */
function sumUp(lines, debts, goldPrice, heldNisab) {
  /** @param {Big} sum */
  const lessDebts = (sum) => (sum.gt(debts) ? sum.minus(debts) : Big(0));
  const gross = sumOf(lines.map(({ value }) => value));
  const total = lessDebts(gross);
  const eligible = lessDebts(sumOf(lines.map(({ value, hawlDone }) => (hawlDone ? value : null))));
  const nisab = Big(goldPrice).times(NISAB_GRAMS);

  /** @param {Big} base What the rate applies to, if the total reaches nisab. */
  function outcome(base) {
    /** @type {Verdict} */
    const verdict = total.lt(nisab) ? 'belowNisab' : base.eq(0) ? 'hawlPending' : 'due';
    const taxed = verdict === 'due' ? base : Big(0);
    return { verdict, base: toKurus(taxed), due: toKurus(taxed.times(RATE)) };
  }

  return {
    gross: toKurus(gross),
    total: toKurus(total),
    eligible: toKurus(eligible),
    nisab: toKurus(nisab),
    reachesNisab: total.gte(nisab),
    /** What the nisab year would give if it were complete. */
    dueOnAll: outcome(total).due,
    outcomes: {
      ownYear: outcome(eligible),
      nisabYear: outcome(heldNisab || eligible.gte(nisab) ? total : Big(0)),
    },
  };
}

/** @typedef {ReturnType<typeof assess>} Assessment */

/**
 * @param {{ assets: readonly Asset[], prices: Prices, debts: string, today: Day, calendar: HijriCalendar, heldNisab?: boolean }} input
 *   `heldNisab`: the user is known to have held nisab a year ago, whatever the assets' dates.
 */
export function assess({ assets, prices, debts, today, calendar, heldNisab = false }) {
  /** @type {Line[]} */
  const lines = assets.map((asset) => {
    const hawlOn = addHijriYears(asset.acquiredOn, 1, calendar);
    return {
      asset,
      ...valueAsset(asset, prices),
      hawlOn,
      hawlDone: hawlOn !== null && hawlOn <= today,
    };
  });
  const missing = pricesNeededBy(assets).filter((key) => !prices[key]);
  const sums =
    prices.gold24Gram && missing.length === 0
      ? sumUp(lines, debts, prices.gold24Gram.value, heldNisab)
      : null;
  return { lines, missing, sums };
}
