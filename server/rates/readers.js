// Turns each source's JSON into the app's prices. What a source lacks, or gives as 0, is left out.
import { RatesSchema } from '@ibadet/core/domain/zakat/rates.js';
import Big from 'big.js';
import * as v from 'valibot';

/** @import { Rates } from '@ibadet/core/domain/zakat/rates.js' */

const GRAMS_PER_OUNCE = '31.1034768';
const DECIMALS = 4;

const positive = v.pipe(v.number(), v.finite(), v.gtValue(0));

/**
 * @param {string} source
 * @param {number} fetchedAt
 * @param {(Big | undefined)[]} prices In the order of `PRICE_KEYS`.
 * @returns {Rates} Throws without a gold price or a time.
 */
function ratesOf(source, fetchedAt, prices) {
  const [gold24Gram, silverGram, usd, eur, gbp, platinum, palladium] = prices.map((price) =>
    price?.round(DECIMALS).toFixed(),
  );
  return v.parse(RatesSchema, {
    fetchedAt,
    gold24Gram,
    silverGram,
    usd,
    eur,
    gbp,
    quotes: { platinum, palladium },
    source,
  });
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
  return ratesOf('truncgil', Date.parse(`${reply.Update_Date.replace(' ', 'T')}+03:00`), prices);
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
  return ratesOf('currency-api', Date.parse(reply.date), prices);
}
