// Turns each source's JSON into the app's prices. What a source lacks, or gives as 0, is left out.
import { PRICE_KEYS } from '@ibadet/core/domain/zakat/assets.js';
import { OriginSchema, PositiveDecimal } from '@ibadet/core/domain/zakat/rates.js';
import Big from 'big.js';
import * as v from 'valibot';

/** @import { LivePrices } from '@ibadet/core/domain/zakat/rates.js' */

const GRAMS_PER_OUNCE = '31.1034768';
const DECIMALS = 4;

const positive = v.pipe(v.number(), v.finite(), v.gtValue(0));

/**
 * Throws without a time or any price.
 * @param {string} source
 * @param {number} fetchedAt
 * @param {(Big | undefined)[]} prices In the order of `PRICE_KEYS`.
 * @returns {LivePrices}
 */
function livePrices(source, fetchedAt, prices) {
  const live = v.parse(OriginSchema, { fetchedAt, source });
  const entries = PRICE_KEYS.map((key, place) => ({
    key,
    value: prices[place]?.round(DECIMALS).toFixed(),
  }))
    .filter(({ value }) => v.is(PositiveDecimal, value))
    .map(({ key, value }) => [key, { value, live }]);
  if (entries.length === 0) throw new Error(`${source} gave no price.`);
  return Object.fromEntries(entries);
}

const TruncgilSchema = v.looseObject({
  Update_Date: v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/)),
});
const TruncgilPrice = v.object({ Buying: positive });

/** @param {unknown} json */
export function readTruncgil(json) {
  const reply = v.parse(TruncgilSchema, json);
  const prices = ['GRA', 'GUMUS', 'USD', 'EUR', 'GBP', 'GPL', 'PAL'].map((code) => {
    const price = reply[code];
    return v.is(TruncgilPrice, price) ? Big(price.Buying) : undefined;
  });
  // Its time is Istanbul's, and names no zone.
  return livePrices('truncgil', Date.parse(`${reply.Update_Date.replace(' ', 'T')}+03:00`), prices);
}

const CurrencyApiSchema = v.object({
  date: v.pipe(v.string(), v.isoDate()),
  try: v.record(v.string(), v.unknown()),
});

/**
 * It gives units per lira, with metals in troy ounces, once a day.
 * @param {unknown} json
 */
export function readCurrencyApi(json) {
  const reply = v.parse(CurrencyApiSchema, json);
  const prices = ['xau', 'xag', 'usd', 'eur', 'gbp', 'xpt', 'xpd'].map((code) => {
    const perLira = reply.try[code];
    return v.is(positive, perLira)
      ? Big(1)
          .div(perLira)
          .div(code.startsWith('x') ? GRAMS_PER_OUNCE : 1)
      : undefined;
  });
  return livePrices('currency-api', Date.parse(reply.date), prices);
}
