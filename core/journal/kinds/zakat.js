// Zakat's records hold JSON. They are checked as they are read, so that start-up needs none of this.
import * as v from 'valibot';
import { isDay, localTime, TURKEY_OFFSET } from '../../domain/calendar/days.js';
import { METHODS, VERDICTS } from '../../domain/zakat/assessment.js';
import { ASSET_TYPES, kindOf, PRICE_KEYS, subtypesOf } from '../../domain/zakat/assets.js';
import { OriginSchema, PositiveDecimal, RatesSchema } from '../../domain/zakat/rates.js';
import { parseJson } from '../json.js';
import { inTurn, readRecords, setValue } from '../pages.js';
import { timeOf } from '../stamps.js';

/**
 * @import { Method } from '../../domain/zakat/assessment.js'
 * @import { Asset, PriceKey } from '../../domain/zakat/assets.js'
 * @import { Calculation } from '../../domain/zakat/calculations.js'
 * @import { Day } from '../../domain/calendar/days.js'
 * @import { Payment, Saved, YearRecord } from '../../domain/zakat/years.js'
 * @import { Price, Prices } from '../../domain/zakat/prices.js'
 * @import { Rates } from '../../domain/zakat/rates.js'
 * @import { Page } from '../pages.js'
 */

const day = v.pipe(v.string(), v.check(isDay));
const decimal = v.pipe(v.string(), v.regex(/^\d{1,40}(\.\d{1,40})?$/));

// Loose, so that an edit keeps what a later version has added.
const AssetSchema = v.pipe(
  v.looseObject({
    type: v.picklist(ASSET_TYPES),
    subtype: v.string(),
    quantity: PositiveDecimal,
    acquiredOn: day,
    note: v.string(),
    name: v.optional(v.string()),
    addedAt: v.optional(v.number()),
    own: v.optional(v.looseObject({ name: v.string(), price: PositiveDecimal, pricedOn: day })),
  }),
  v.check(
    (asset) =>
      subtypesOf(asset.type).includes(asset.subtype) &&
      (kindOf(asset).price !== 'own' || Boolean(asset.own)),
  ),
);

const PriceSchema = v.object({
  value: PositiveDecimal,
  typedOn: v.optional(day),
  live: v.optional(OriginSchema),
});
const PaymentSchema = v.looseObject({
  amount: PositiveDecimal,
  paidOn: day,
  year: v.optional(day),
  calculationId: v.nullable(v.string()),
});

const YearSchema = v.object({
  begunOn: day,
  due: decimal,
  dueOn: day,
  chosenAt: v.number(),
  calculationId: v.nullable(v.string()),
});

const CalculationSchema = v.object({
  day,
  savedAt: RatesSchema.entries.fetchedAt,
  year: v.optional(day),
  method: v.picklist(METHODS),
  methodsAgree: v.optional(v.boolean()),
  lines: v.array(
    v.object({
      asset: AssetSchema,
      price: decimal,
      value: decimal,
      hawlOn: v.nullable(day),
      hawlDone: v.boolean(),
    }),
  ),
  prices: v.record(v.picklist(PRICE_KEYS), PriceSchema),
  live: v.nullable(OriginSchema),
  sums: v.object({
    gross: decimal,
    debts: decimal,
    total: decimal,
    eligible: decimal,
    nisab: decimal,
    base: decimal,
    due: decimal,
  }),
  verdict: v.picklist(VERDICTS),
});

/**
 * A field's live records. One that fails the schema stays stored, and is counted in `unsound`.
 * @template Value
 * @param {Page} page
 * @param {string} field
 * @param {v.GenericSchema<unknown, Value>} schema
 */
function readField(page, field, schema) {
  const checked = readRecords(page, field).flatMap(({ id, value }) =>
    value ? { id, result: v.safeParse(schema, parseJson(value)) } : [],
  );
  /** @type {Saved<Value>[]} */
  const records = checked.flatMap(({ id, result }) =>
    result.success ? { id, value: result.output } : [],
  );
  return { records, unsound: checked.length - records.length };
}

/**
 * @param {string} field
 * @param {string} id
 * @param {unknown} value Null deletes the record.
 */
const editJson = (field, id, value) =>
  setValue(field, id, value === null ? null : JSON.stringify(value));

/** @param {Page} page The one at `ZAKAT_KEY`. */
export function readZakat(page) {
  const fields = {
    assets: readField(page, 'assets', AssetSchema),
    payments: readField(page, 'payments', PaymentSchema),
    prices: readField(page, 'typedPrices', PriceSchema),
    debts: readField(page, 'debts', PositiveDecimal),
    debtsOn: readField(page, 'debtsOn', day),
    method: readField(page, 'method', v.picklist(METHODS)),
    heldNisabOn: readField(page, 'heldNisabOn', day),
    years: readField(page, 'years', YearSchema),
  };
  const debts = fields.debts.records.at(0);
  // Release 0.2.0 gave debts no date, but their record has a stamp.
  const editedOn =
    debts && localTime(timeOf(readRecords(page, 'debts')[0].stamp), TURKEY_OFFSET).day;
  return {
    /** @type {Saved<Asset>[]} */
    assets: fields.assets.records,
    /** @type {Saved<Payment>[]} */
    payments: fields.payments.records,
    /** @type {Prices} */
    typedPrices: Object.fromEntries(fields.prices.records.map(({ id, value }) => [id, value])),
    debts: debts?.value ?? '0',
    debtsOn: editedOn ? (fields.debtsOn.records.at(0)?.value ?? editedOn) : null,
    method: fields.method.records.at(0)?.value ?? null,
    heldNisabOn: fields.heldNisabOn.records.at(0)?.value ?? null,
    /** @type {YearRecord[]} */
    yearRecords: fields.years.records.map(({ value }) => value),
    unsound: Object.values(fields).reduce((sum, field) => sum + field.unsound, 0),
  };
}

/**
 * @param {Page} page
 * @returns {{ records: Saved<Calculation>[], unsound: number }}
 */
export const readCalculation = (page) => readField(page, 'calculation', CalculationSchema);

/**
 * @param {Page} page The one at `RATES_KEY`.
 * @returns {Rates | null}
 */
export const readRates = (page) => readField(page, 'rates', RatesSchema).records[0]?.value ?? null;

/**
 * @param {string} id
 * @param {Asset | null} asset
 */
export const editAsset = (id, asset) => editJson('assets', id, asset);

/**
 * @param {string} id
 * @param {Payment | null} payment
 */
export const editPayment = (id, payment) => editJson('payments', id, payment);

/**
 * @param {PriceKey} key
 * @param {Price | null} price
 */
export const editTypedPrice = (key, price) => editJson('typedPrices', key, price);

/**
 * @param {string} amount
 * @param {Day} today
 */
export const editDebts = (amount, today) =>
  inTurn([editJson('debts', '', amount === '0' ? null : amount), editJson('debtsOn', '', today)]);

/** @param {Day | null} saidOn */
export const editHeldNisab = (saidOn) => editJson('heldNisabOn', '', saidOn);

/**
 * @param {Day} begunOn
 * @param {YearRecord | null} year
 */
export const editYear = (begunOn, year) => editJson('years', begunOn, year);

/** @param {Method} method */
export const editMethod = (method) => editJson('method', '', method);

/** @param {Calculation | null} calculation */
export const editCalculation = (calculation) => editJson('calculation', '', calculation);

/** @param {Rates} rates */
export const editRates = (rates) => editJson('rates', '', rates);
