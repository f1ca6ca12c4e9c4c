// "Borcumu hesapla". Prayers and fasts are estimated apart, and a part that is left blank changes nothing.
import { MAX_STARTING_DEBT, parseCount } from '../input/typedInput.js';
import { PERIOD_LIMITS } from '../settings/mezhep.js';
import { estimateFasts, estimatePrayers } from './kazaPlan.js';

/**
 * @import { CountCause } from '../input/typedInput.js'
 * @import { Mezhep } from '../settings/mezhep.js'
 */
/** Its name is also that of the field which holds its result. @typedef {keyof typeof QUESTIONS} EstimatePart */
/** @typedef {EstimatePart | (typeof QUESTIONS)[EstimatePart][number]} EstimateField */
/** Only what has been typed. @typedef {Partial<Record<EstimateField, string>>} EstimateTexts */
/** @typedef {{ field: EstimateField, cause: CountCause | 'noSuchPuberty' | 'beforePuberty' }} EstimateFault */

export const QUESTIONS = /** @type {const} */ ({
  prayers: ['pubertyAge', 'regularAge', 'periodDays', 'postnatalDays'],
  fasts: ['ramazans', 'periodFasts'],
});

/** The youngest and the oldest that either school reckons with. */
export const PUBERTY_AGES = { least: 9, most: 18 };
const OLDEST = 120;

/**
 * The most that each field takes.
 * @param {Mezhep} mezhep
 * @returns {Record<EstimateField, number>}
 */
export const estimateLimits = (mezhep) => ({
  pubertyAge: Infinity,
  regularAge: OLDEST,
  periodDays: PERIOD_LIMITS[mezhep].period,
  postnatalDays: 999,
  prayers: MAX_STARTING_DEBT,
  ramazans: OLDEST - PUBERTY_AGES.least,
  periodFasts: 999,
  fasts: MAX_STARTING_DEBT,
});

/**
 * @param {Partial<Record<EstimateField, number>>} answers
 * @returns {EstimateFault | null}
 */
function faultInAges({ pubertyAge, regularAge }) {
  if (pubertyAge === undefined) return null;
  if (pubertyAge < PUBERTY_AGES.least || pubertyAge > PUBERTY_AGES.most)
    return { field: 'pubertyAge', cause: 'noSuchPuberty' };
  const isReversed = regularAge !== undefined && regularAge < pubertyAge;
  return isReversed ? { field: 'regularAge', cause: 'beforePuberty' } : null;
}

/**
 * A result that the user has typed holds over the computed one. One that they have erased is refused.
 * @param {EstimatePart} part
 * @param {EstimateTexts} texts
 * @param {Mezhep} mezhep
 * @returns {{ count: number | null, fault: EstimateFault | null }} both null if it is left blank
 */
export function readEstimate(part, texts, mezhep) {
  /** @type {EstimateField[]} */
  const fields = [...QUESTIONS[part], part];
  if (fields.every((field) => !texts[field]?.trim())) return { count: null, fault: null };

  /** @type {EstimateField[]} */
  const needed = part in texts ? [part] : ['pubertyAge', 'regularAge'];
  /** @type {Partial<Record<EstimateField, number>>} */
  const answers = {};
  for (const field of fields.filter((name) => texts[name]?.trim() || needed.includes(name))) {
    const { value, cause } = parseCount(texts[field] ?? '', estimateLimits(mezhep)[field]);
    answers[field] = value;
    const fault = cause ? { field, cause } : faultInAges(answers);
    if (fault) return { count: null, fault };
  }

  const { pubertyAge = 0, regularAge = 0, periodDays = 0, postnatalDays = 0 } = answers;
  const estimate =
    part === 'prayers'
      ? estimatePrayers(regularAge - pubertyAge, periodDays, postnatalDays)
      : estimateFasts(answers.ramazans ?? 0, answers.periodFasts ?? 0);
  return { count: answers[part] ?? estimate, fault: null };
}
