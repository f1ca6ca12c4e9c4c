// People owe zakat by the year. This sorts calculations and payments into years, and gives what is left of each.
import Big from 'big.js';
import { addDays, daysFrom } from '../calendar/days.js';
import { compareText } from '../compareText.js';
import { sumOf, toKurus } from './assessment.js';
import { addHijriYears } from './hawl.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { HijriCalendar } from '../calendar/hijri.js'
 * @import { Calculation } from './calculations.js'
 */

/** @template Value @typedef {{ id: string, value: Value }} Saved */

/**
 * A year as it is stored. The due is a copy, so deleting its calculation changes nothing.
 * @typedef {object} YearRecord
 * @property {Day} begunOn
 * @property {string} due
 * @property {Day} dueOn The day of the calculation that gave the due.
 * @property {number} chosenAt Of two phones' dues for one year, the later holds.
 * @property {string | null} calculationId
 */

/**
 * @typedef {object} Payment
 * @property {string} amount
 * @property {Day} paidOn
 * @property {Day} [year] It belongs to the first year begun on or after this day, and until there is one
 *   it is an advance. Release 0.2.0 wrote none.
 * @property {string | null} calculationId
 */

/**
 * @typedef {YearRecord & ReturnType<typeof balanceOf> & {
 *   records: YearRecord[],
 *   calculations: Saved<Calculation>[],
 *   payments: Saved<Payment>[],
 * }} Year
 */

/** Years that begin closer together than this are one. A Hijri year has 354 or 355 days. */
export const SHORTEST_YEAR = 300;
const HIJRI_YEAR_DAYS = 354;

/** @param {string} amount */
export const isAboveZero = (amount) => Big(amount).gt(0);

/**
 * @param {string} due
 * @param {readonly Saved<Payment>[]} payments
 */
export function balanceOf(due, payments) {
  const paid = sumOf(payments.map(({ value }) => value.amount));
  const left = Big(due).minus(paid);
  return {
    paid: toKurus(paid),
    left: toKurus(left.gt(0) ? left : '0'),
    overpaid: toKurus(left.lt(0) ? left.neg() : '0'),
  };
}

/**
 * Runs of items, each from its first for 300 days.
 * @template Item
 * @param {Item[]} items
 * @param {(item: Item) => Day} dayOf
 */
function inYears(items, dayOf) {
  /** @type {Item[][]} */
  const runs = [];
  for (const item of [...items].sort((a, b) => compareText(dayOf(a), dayOf(b)))) {
    const run = runs.at(-1);
    if (run && daysFrom(dayOf(run[0]), dayOf(item)) < SHORTEST_YEAR) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

/**
 * The years of release 0.2.0's calculations, where none is stored yet.
 * @param {readonly YearRecord[]} stored
 * @param {readonly Saved<Calculation>[]} calculations
 * @param {readonly Saved<Payment>[]} payments
 * @returns {YearRecord[]}
 */
function impliedYears(stored, calculations, payments) {
  /** @param {Day} day */
  const isCovered = (day) =>
    stored.some(({ begunOn }) => begunOn <= day && daysFrom(begunOn, day) < SHORTEST_YEAR);
  const paidFor = new Set(payments.map(({ value }) => value.calculationId));
  const loose = calculations.filter(
    ({ value }) => !value.year && isAboveZero(value.sums.due) && !isCovered(value.day),
  );
  return inYears(loose, ({ value }) => value.day).map((run) => {
    const latestFirst = [...run].sort(
      (a, b) => b.value.savedAt - a.value.savedAt || compareText(a.id, b.id),
    );
    const { id, value } = latestFirst.find((saved) => paidFor.has(saved.id)) ?? latestFirst[0];
    return {
      begunOn: run[0].value.day,
      due: value.sums.due,
      dueOn: value.day,
      chosenAt: value.savedAt,
      calculationId: id,
    };
  });
}

/**
 * A year begun on 15 January on one phone and on 20 January on another is one year, from the 15th. It has
 * the payments of both, and the due that was chosen last.
 * @param {{ records: readonly YearRecord[], calculations: readonly Saved<Calculation>[], payments: readonly Saved<Payment>[] }} journal
 * @returns `years` with the latest first; `implied`, those that are not stored yet; and what has no year
 */
export function gatherYears({ records, calculations, payments }) {
  const implied = impliedYears(records, calculations, payments);
  const runs = inYears([...records, ...implied], ({ begunOn }) => begunOn);

  /** @param {Day} day */
  const placeNamed = (day) => runs.findIndex((run) => run.some(({ begunOn }) => begunOn >= day));
  /** @param {Day} day */
  const placeOn = (day) => runs.filter((run) => run[0].begunOn <= day).length - 1;

  const calculationPlaces = new Map(
    calculations.map(({ id, value }) => [
      id,
      value.year ? placeNamed(value.year) : placeOn(value.day),
    ]),
  );
  const paymentPlaces = new Map(
    payments.map(({ id, value: { year, calculationId, paidOn } }) => {
      if (year) return [id, placeNamed(year)];
      const followed = calculationPlaces.get(calculationId ?? '') ?? -1;
      return [id, runs.length > 0 ? Math.max(followed >= 0 ? followed : placeOn(paidOn), 0) : -1];
    }),
  );
  /** @param {number} place */
  const contentsAt = (place) => ({
    calculations: calculations.filter(({ id }) => calculationPlaces.get(id) === place),
    payments: payments.filter(({ id }) => paymentPlaces.get(id) === place),
  });

  /** @type {Year[]} */
  const years = runs.map((run, place) => {
    const chosen = run.reduce((latest, record) =>
      record.chosenAt > latest.chosenAt ? record : latest,
    );
    const contents = contentsAt(place);
    return {
      ...chosen,
      begunOn: run[0].begunOn,
      records: run,
      ...contents,
      ...balanceOf(chosen.due, contents.payments),
    };
  });
  const { calculations: unfiled, payments: advances } = contentsAt(-1);
  return { years: years.reverse(), implied, unfiled, advances };
}

/**
 * @param {Day} begunOn
 * @param {HijriCalendar} calendar
 * @param {number} [yearsOn]
 */
export const zakatDayAfter = (begunOn, calendar, yearsOn = 1) =>
  addHijriYears(begunOn, yearsOn, calendar) ?? addDays(begunOn, yearsOn * HIJRI_YEAR_DAYS);

/**
 * The `year` of a payment that is to wait for the next one. With none here yet, another phone may have begun it.
 * @param {readonly Year[]} years
 * @param {Day} today
 */
export const advanceYear = ([latest], today) =>
  latest ? addDays(latest.begunOn, SHORTEST_YEAR) : addDays(today, 1 - SHORTEST_YEAR);
