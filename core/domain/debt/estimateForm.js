import { RUN_LIMITS } from '../exemption/exemptDays.js';
import { MAX_STARTING_DEBT, parseCount } from '../input/typedInput.js';
import { estimateFasts, estimatePrayers } from './kazaPlan.js';

/** @import { CountCause, Parsed } from '../input/typedInput.js' */
/** @typedef {keyof typeof ESTIMATE_LIMITS} EstimateField */
/** @typedef {Parsed<number, CountCause | 'beforePuberty'>} Answer */

/** The most that each field takes. The last two are the results, which the user may write over. */
export const ESTIMATE_LIMITS = {
  pubertyAge: 30,
  regularAge: 120,
  periodDays: RUN_LIMITS.period,
  postnatalDays: 999,
  ramazans: 120,
  prayers: MAX_STARTING_DEBT,
  fasts: MAX_STARTING_DEBT,
};

/** @param {Partial<Record<EstimateField, string>>} texts Only what has been typed.
 * @returns {{ answers: Record<EstimateField, Answer>, result: { prayers: number, fasts: number | null } | null }}
 *   `fasts` is null if nothing was said of them */
export function readEstimateForm(texts) {
  /**
   * @param {EstimateField} field
   * @param {number} [ifBlank]
   * @returns {Answer}
   */
  const read = (field, ifBlank) =>
    ifBlank !== undefined && !texts[field]?.trim()
      ? { value: ifBlank }
      : parseCount(texts[field] ?? '', ESTIMATE_LIMITS[field]);

  // Someone who writes the result needs no ages.
  const ageIfBlank = texts.prayers?.trim() ? 0 : undefined;
  const [pubertyAge, typedAge] = [read('pubertyAge', ageIfBlank), read('regularAge', ageIfBlank)];
  const isReversed =
    ageIfBlank === undefined && (typedAge.value ?? Infinity) < (pubertyAge.value ?? 0);
  const given = {
    pubertyAge,
    regularAge: /** @type {Answer} */ (isReversed ? { cause: 'beforePuberty' } : typedAge),
    periodDays: read('periodDays', 0),
    postnatalDays: read('postnatalDays', 0),
    ramazans: read('ramazans', 0),
  };
  /** @param {keyof typeof given} field */
  const valueOf = (field) => given[field].value ?? NaN;
  const estimate = estimatePrayers(
    valueOf('regularAge') - valueOf('pubertyAge'),
    valueOf('periodDays'),
    valueOf('postnatalDays'),
  );
  const [prayers, fasts] = [
    read('prayers', estimate),
    read('fasts', estimateFasts(valueOf('ramazans'))),
  ];

  const answers = { ...given, prayers, fasts };
  const isSound = Object.values(answers).every(({ cause }) => !cause);
  const speaksOfFasts = Boolean(texts.ramazans?.trim() || texts.fasts?.trim());
  return {
    answers,
    result: isSound
      ? { prayers: prayers.value ?? 0, fasts: speaksOfFasts ? (fasts.value ?? 0) : null }
      : null,
  };
}
