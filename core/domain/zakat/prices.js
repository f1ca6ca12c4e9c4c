import Big from 'big.js';
import { daysFrom, localTime, MS_PER_MINUTE } from '../calendar/days.js';
import { kindOf, PRICE_KEYS } from './assets.js';

/**
 * @import { LivePrices, Origin, Rates } from './rates.js'
 * @import { Day } from '../calendar/days.js'
 * @import { Asset, PriceKey } from './assets.js'
 */

/** A price in lira, which is either typed or live. @typedef {{ value: string, typedOn?: Day, live?: Origin }} Price */
/** @typedef {Partial<Record<PriceKey, Price>>} Prices */

const FRESH_MS = 15 * MS_PER_MINUTE;
export const TYPED_PRICE_DAYS = 7;
const OLD_AFTER_DAYS = 3;
const SURPRISING_FACTOR = 3;
/** With nothing to compare it with, a rate this high is likelier a dot that was meant for a comma. */
const SURPRISING_RATE = 1000;

/**
 * @param {Rates | null} rates
 * @param {number} now
 */
export const areFresh = (rates, now) =>
  rates !== null && Math.abs(now - rates.fetchedAt) <= FRESH_MS;

/**
 * A price of release 0.2.0's calculations has neither.
 * @param {Price} price
 * @param {number} utcOffset
 */
const dayOfPrice = ({ typedOn, live }, utcOffset) =>
  typedOn ?? (live && localTime(live.fetchedAt, utcOffset).day);

/**
 * After a week, a typed price gives way to a live one that is newer.
 * @param {LivePrices} live
 * @param {Prices} typed
 * @param {{ today: Day, utcOffset: number }} time
 * @returns {Prices}
 */
export function pricesInForce(live, typed, { today, utcOffset }) {
  const holding = PRICE_KEYS.filter((key) => {
    const typedOn = typed[key]?.typedOn;
    const liveOn = live[key] && dayOfPrice(live[key], utcOffset);
    return typedOn && (!liveOn || liveOn <= typedOn || daysFrom(typedOn, today) < TYPED_PRICE_DAYS);
  });
  return { ...live, ...Object.fromEntries(holding.map((key) => [key, typed[key]])) };
}

/**
 * Whether to ask before taking a typed price.
 * @param {PriceKey} key
 * @param {string} value
 * @param {Price} [known]
 */
export function isSurprising(key, value, known) {
  if (!known) return ['usd', 'eur', 'gbp'].includes(key) && Number(value) >= SURPRISING_RATE;
  return (
    Big(value).gt(Big(known.value).times(SURPRISING_FACTOR)) ||
    Big(value).times(SURPRISING_FACTOR).lt(known.value)
  );
}

/**
 * The prices in use that are over three days old, with those typed beside an asset. The oldest comes first.
 * @param {readonly Asset[]} assets
 * @param {Prices} prices
 * @param {{ today: Day, utcOffset: number }} time
 * @returns {{ of: PriceKey | Asset, days: number }[]}
 */
export function oldPrices(assets, prices, { today, utcOffset }) {
  const dated = [
    ...pricesNeededBy(assets).map((key) => ({
      of: key,
      day: prices[key] && dayOfPrice(prices[key], utcOffset),
    })),
    ...assets.map((asset) => ({ of: asset, day: asset.own?.pricedOn })),
  ];
  return dated
    .map(({ of, day }) => ({ of, days: day ? daysFrom(day, today) : 0 }))
    .filter(({ days }) => days > OLD_AFTER_DAYS)
    .sort((a, b) => b.days - a.days);
}

/**
 * Gold's, for the nisab, and those of the assets held.
 * @param {readonly Asset[]} assets
 */
export function pricesNeededBy(assets) {
  const used = new Set(assets.map((asset) => kindOf(asset).price));
  return PRICE_KEYS.filter((key) => key === 'gold24Gram' || used.has(key));
}

/**
 * An amount of lira in grams of gold, and in each currency held.
 * @param {string} amount
 * @param {readonly Asset[]} assets
 * @param {Prices} prices
 */
export function equivalentsOf(amount, assets, prices) {
  const held = assets.filter(({ type }) => type === 'currency').map(kindOf);
  const kinds = new Set([kindOf({ type: 'gold', subtype: '24k' }), ...held]);
  return [...kinds].flatMap(({ unit, price: key }) => {
    const price = prices[/** @type {PriceKey} */ (key)];
    // Rounded up, so that paying this much is enough.
    return price ? { unit, quantity: Big(amount).div(price.value).toFixed(2, Big.roundUp) } : [];
  });
}
