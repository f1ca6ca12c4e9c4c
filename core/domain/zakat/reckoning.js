// What "Hesapla" does: the questions that it must ask first, and then what it saves.
import { daysFrom } from '../calendar/days.js';
import { assess } from './assessment.js';
import { calculationOf, methodsAgree } from './calculations.js';
import { isAboveZero, SHORTEST_YEAR, zakatDayAfter } from './years.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { HijriCalendar } from '../calendar/hijri.js'
 * @import { Method } from './assessment.js'
 * @import { Calculation } from './calculations.js'
 * @import { Year } from './years.js'
 */

/**
 * @typedef {object} Holdings
 * @property {readonly import('./assets.js').Asset[]} assets
 * @property {import('./prices.js').Prices} prices
 * @property {string} debts
 * @property {Day | null} debtsOn
 * @property {Method | null} method
 * @property {Day | null} heldNisabOn When the user said that they had held nisab a year before.
 * @property {readonly Year[]} years The latest first.
 * @property {Day} today
 * @property {HijriCalendar} calendar
 */
/** A `method` of null asks again. @typedef {{ year?: Day, debts?: string, method?: Method | null, due?: 'kept' | 'new' }} Answers */
/** @typedef {Omit<Calculation, 'savedAt'>} Result */
/**
 * @typedef {{ kind: 'year', choices: Day[] }
 *   | { kind: 'debts', debts: string, debtsOn: Day }
 *   | { kind: 'method', results: Record<Method, Result> }
 *   | { kind: 'due', year: Year, due: string }} Question
 */

/** Debts that were entered this lately are meant for the year that is beginning. */
const FRESH_DEBT_DAYS = 30;
/** A year that began longer before another is not its "last year". */
const LONGEST_YEAR = 400;

/**
 * The first day of each year that a calculation today can be for.
 * @param {Holdings} holdings
 */
function yearChoices({ years: [latest], today, calendar }) {
  if (!latest) return [today];
  let yearsOn = 0;
  while (zakatDayAfter(latest.begunOn, calendar, yearsOn + 1) <= today) yearsOn++;
  if (yearsOn > 0) return [zakatDayAfter(latest.begunOn, calendar, yearsOn)];
  const isLate = daysFrom(latest.begunOn, today) + 1 >= SHORTEST_YEAR;
  return isLate ? [latest.begunOn, zakatDayAfter(latest.begunOn, calendar)] : [latest.begunOn];
}

/**
 * Today's valuation, as for the year that begins on `begunOn`.
 * @param {Holdings} holdings
 */
export function valueHoldings(holdings, begunOn = yearChoices(holdings)[0]) {
  const { years, heldNisabOn, today, calendar } = holdings;
  const before = years.find((year) => year.begunOn < begunOn);
  const hadDue = Boolean(
    before && isAboveZero(before.due) && daysFrom(before.begunOn, begunOn) < LONGEST_YEAR,
  );
  const hasSaidSo = heldNisabOn !== null && today < zakatDayAfter(heldNisabOn, calendar);
  const assessment = assess({ ...holdings, heldNisab: hadDue || hasSaidSo });
  const { sums } = assessment;
  const isNisabYearOpen =
    sums && !hadDue && sums.reachesNisab && Number(sums.eligible) < Number(sums.nisab);
  return {
    ...assessment,
    /** Null unless saying that they held nisab a year ago changes the sum. */
    heldNisabOffer:
      isNisabYearOpen && holdings.method !== 'ownYear'
        ? { isSaid: hasSaidSo, due: sums.dueOnAll }
        : null,
  };
}

/**
 * @param {Holdings} holdings
 * @param {Day} debtsOn
 * @param {Day} begunOn
 */
function areDebtsOld({ years: [latest], today }, debtsOn, begunOn) {
  const beginsNextYear = latest && begunOn !== latest.begunOn;
  return daysFrom(debtsOn, today) > (beginsNextYear ? FRESH_DEBT_DAYS : SHORTEST_YEAR);
}

/**
 * @param {Holdings} holdings
 * @param {Answers} answers
 * @returns {{ question: Question, result?: undefined } | { question?: undefined, result: Result, setsDue: boolean } | null}
 *   null without an asset or a price
 */
export function reckon(holdings, answers) {
  const { years, debtsOn, today } = holdings;
  const choices = yearChoices(holdings);
  const begunOn = choices.length > 1 ? choices.find((day) => day === answers.year) : choices[0];
  const input = { ...holdings, debts: answers.debts ?? holdings.debts };
  const assessment = valueHoldings(input, begunOn);
  const [ownYear, nisabYear] = /** @type {const} */ (['ownYear', 'nisabYear']).map((method) =>
    calculationOf(assessment, { ...input, method }),
  );
  if (!assessment.sums || !ownYear || !nisabYear || holdings.assets.length === 0) return null;

  if (!begunOn) return { question: { kind: 'year', choices } };
  if (debtsOn && !answers.debts && areDebtsOld(holdings, debtsOn, begunOn))
    return { question: { kind: 'debts', debts: holdings.debts, debtsOn } };
  const results = { ownYear, nisabYear };
  const method = answers.method === undefined ? holdings.method : answers.method;
  if (!method && !methodsAgree(assessment.sums)) return { question: { kind: 'method', results } };

  const { due } = results[method ?? 'ownYear'].sums;
  const beginsNothing = years.length === 0 && !isAboveZero(due);
  const result = { ...results[method ?? 'ownYear'], ...(!beginsNothing && { year: begunOn }) };
  const year = years.find((known) => known.begunOn === begunOn);
  if (!year) return { result, setsDue: !beginsNothing };
  if (year.due === due) return { result, setsDue: false };
  if (year.dueOn === today && year.payments.length === 0) return { result, setsDue: true };
  return answers.due
    ? { result, setsDue: answers.due === 'new' }
    : { question: { kind: 'due', year, due } };
}
