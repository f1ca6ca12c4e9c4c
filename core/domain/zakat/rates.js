// The reply of GET /rates, which both sides check.
import * as v from 'valibot';
import { PRICE_KEYS } from './assets.js';

/** Above 0, with no exponent. */
export const PositiveDecimal = v.pipe(v.string(), v.regex(/^(?=.*[1-9])\d{1,12}(\.\d{1,12})?$/));

const price = v.optional(PositiveDecimal);

/** Where a price comes from. `fetchedAt` is the time of the source's data. */
export const OriginSchema = v.object({
  fetchedAt: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(Date.UTC(2200, 0))),
  source: v.pipe(v.string(), v.maxLength(40)),
});

/** Prices in lira, of a gram or of one unit of currency. Each has gold's origin, unless `origins` gives its own. */
export const RatesSchema = v.object({
  ...OriginSchema.entries,
  gold24Gram: PositiveDecimal,
  silverGram: price,
  usd: price,
  eur: price,
  gbp: price,
  quotes: v.optional(v.object({ platinum: price, palladium: price }), {}),
  origins: v.optional(v.object(v.entriesFromList(PRICE_KEYS, v.optional(OriginSchema)))),
});

/** @typedef {v.InferOutput<typeof OriginSchema>} Origin */
/** @typedef {v.InferOutput<typeof RatesSchema>} Rates */
/** @typedef {Partial<Record<import('./assets.js').PriceKey, { value: string, live: Origin }>>} LivePrices */

/**
 * @param {Rates | null} rates
 * @returns {LivePrices}
 */
export function livePricesOf(rates) {
  if (!rates) return {};
  const { fetchedAt, source, origins } = rates;
  const values = { ...rates, ...rates.quotes };
  return Object.fromEntries(
    PRICE_KEYS.flatMap((key) =>
      values[key]
        ? [[key, { value: values[key], live: origins?.[key] ?? { fetchedAt, source } }]]
        : [],
    ),
  );
}

/**
 * @param {LivePrices} prices
 * @returns {Rates | null} null without gold
 */
export function ratesOf(prices) {
  if (!prices.gold24Gram) return null;
  const { fetchedAt, source } = prices.gold24Gram.live;
  const entries = Object.entries(prices);
  const { platinum, palladium, ...values } = Object.fromEntries(
    entries.map(([key, { value }]) => [key, value]),
  );
  const others = entries.filter(
    ([, { live }]) => live.fetchedAt !== fetchedAt || live.source !== source,
  );
  const origins =
    others.length > 0
      ? Object.fromEntries(others.map(([key, { live }]) => [key, live]))
      : undefined;
  return v.parse(RatesSchema, {
    fetchedAt,
    source,
    ...values,
    quotes: { platinum, palladium },
    origins,
  });
}
