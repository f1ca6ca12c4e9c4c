// The reply of GET /rates, which both sides check.
import * as v from 'valibot';

/** Above 0, with no exponent. */
export const PositiveDecimal = v.pipe(v.string(), v.regex(/^(?=.*[1-9])\d{1,12}(\.\d{1,12})?$/));

const price = v.optional(PositiveDecimal);

/** Prices in lira, of a gram or of one unit of currency. `fetchedAt` is the time of the source's data. */
export const RatesSchema = v.object({
  fetchedAt: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(Date.UTC(2200, 0))),
  gold24Gram: PositiveDecimal,
  silverGram: price,
  usd: price,
  eur: price,
  gbp: price,
  quotes: v.optional(v.object({ platinum: price, palladium: price }), {}),
  source: v.pipe(v.string(), v.maxLength(40)),
});

/** @typedef {v.InferOutput<typeof RatesSchema>} Rates */
