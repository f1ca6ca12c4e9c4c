import { MS_PER_MINUTE } from '../calendar/days.js';
import { PRICE_KEYS, kindOf } from './assets.js';

/**
 * @import { Rates } from './rates.js'
 * @import { Day } from '../calendar/days.js'
 * @import { Asset, PriceKey } from './assets.js'
 */

/** A price in lira, with its day if the user typed it. @typedef {{ value: string, typedOn?: Day }} Price */
/** @typedef {Partial<Record<PriceKey, Price>>} Prices */

const FRESH_MS = 15 * MS_PER_MINUTE;

/**
 * @param {Rates | null} rates
 * @param {number} now
 */
export const areFresh = (rates, now) =>
  rates !== null && Math.abs(now - rates.fetchedAt) <= FRESH_MS;

/**
 * @param {Rates | null} rates
 * @param {PriceKey} key
 */
const livePrice = (rates, key) =>
  key === 'platinum' || key === 'palladium' ? rates?.quotes[key] : rates?.[key];

/**
 * A typed price holds until the user goes back to the live one.
 * @param {Rates | null} rates
 * @param {Prices} typed
 * @returns {Prices}
 */
export const pricesInForce = (rates, typed) =>
  Object.fromEntries(
    PRICE_KEYS.flatMap((key) => {
      const value = livePrice(rates, key);
      const price = typed[key] ?? (value && { value });
      return price ? [[key, price]] : [];
    }),
  );

/**
 * Gold's, for the nisab, and those of the assets held.
 * @param {readonly Asset[]} assets
 */
export function pricesNeededBy(assets) {
  const used = new Set(assets.map((asset) => kindOf(asset).price));
  return PRICE_KEYS.filter((key) => key === 'gold24Gram' || used.has(key));
}
