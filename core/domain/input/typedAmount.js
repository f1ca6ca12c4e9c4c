import Big from 'big.js';
import { MAX_TYPED_LENGTH, tidy } from './typedInput.js';

/** @import { Unit } from '../zakat/assets.js' */

/** @typedef {'empty' | 'tooLong' | 'negative' | 'zero' | 'notNumber' | 'otherUnit' | 'grouping' | 'decimals' | 'kurus' | 'partOfCoin' | 'tooLarge'} AmountCause */

/**
 * `value` and the two `readings` are decimal strings.
 * @typedef {{ value: string, cause?: undefined }
 *   | { value?: undefined, cause: AmountCause }
 *   | { value?: undefined, cause: 'ambiguous', readings: [string, string] }} ParsedAmount
 */

export const MAX_DECIMALS = 4;
const LIMIT = '1e12';

/** How people write each unit. @type {Record<Unit, RegExp>} */
const UNIT_WORDS = {
  grams: /^(g|gr|gram)\.?$/,
  coins: /^(adet|tane)$/,
  pieces: /^(adet|tane|lot)$/,
  TRY: /^(₺|tl|try|l[iı]ra)\.?$/,
  USD: /^(\$|usd|dolar)$/,
  EUR: /^(€|eur|euro|avro)$/,
  GBP: /^(£|gbp|sterl[iı]n)$/,
};

/**
 * @param {string} digits
 * @returns {string | null} with a dot before the decimals; null if it is malformed
 */
function withoutGrouping(digits) {
  if (/^(\d+([.,]\d*)?|[.,]\d+)$/.test(digits)) return `0${digits.replace(',', '.')}`;
  const [, whole, groupMark, decimalMark, decimals] =
    /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:([.,])(\d+))?$/.exec(digits) ?? [];
  return whole && groupMark !== decimalMark ? `${whole.replace(/\D/g, '')}.${decimals ?? 0}` : null;
}

/**
 * One mark before three digits can be either. Turks write thousands of lira with a dot and parts of a
 * gram with a comma, so those two are plain, and the other two are asked about.
 * @param {string} digits
 * @param {Unit} unit
 * @returns {ParsedAmount}
 */
function readDigits(digits, unit) {
  const [, head, mark, tail] = /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(digits) ?? [];
  if (!mark) {
    const value = withoutGrouping(digits);
    return value ? { value } : { cause: 'grouping' };
  }
  const [thousands, fraction] = [head + tail, `${head}.${tail}`];
  if (unit === 'grams' && mark === ',') return { value: fraction };
  if (unit !== 'grams' && mark === '.') return { value: thousands };
  return { cause: 'ambiguous', readings: [thousands, Big(fraction).toFixed()] };
}

/**
 * @param {string} typed
 * @param {Unit} unit
 * @param {{ mayBeZero?: boolean, wholeKurus?: boolean }} [rules]
 * @returns {ParsedAmount}
 */
export function parseAmount(typed, unit, { mayBeZero = false, wholeKurus = false } = {}) {
  if (typed.length > MAX_TYPED_LENGTH) return { cause: 'tooLong' };
  const text = tidy(typed).replace(/İ/g, 'i').toLowerCase();
  if (text === '') return mayBeZero ? { value: '0' } : { cause: 'empty' };
  if (/^[^\d]*- ?[^\d]?\d/.test(text)) return { cause: 'negative' };

  const [, before, digits, after] =
    /^([^\d.,]*?) ?([\d.,](?:[\d., ]*[\d.,])?) ?([^\d]*)$/.exec(text) ?? [];
  if (!digits) return { cause: 'notNumber' };
  const strange = [before, after].find((word) => word && !UNIT_WORDS[unit].test(word));
  if (strange)
    return {
      cause: Object.values(UNIT_WORDS).some((words) => words.test(strange))
        ? 'otherUnit'
        : 'notNumber',
    };

  const read = readDigits(digits, unit);
  if (read.cause) return read;
  const amount = Big(read.value);
  /** @param {number} places */
  const isFinerThan = (places) => !amount.round(places).eq(amount);
  if (amount.eq(0) && !mayBeZero) return { cause: 'zero' };
  if (amount.gte(LIMIT)) return { cause: 'tooLarge' };
  if (unit === 'coins' && isFinerThan(0)) return { cause: 'partOfCoin' };
  if (wholeKurus && isFinerThan(2)) return { cause: 'kurus' };
  return isFinerThan(MAX_DECIMALS) ? { cause: 'decimals' } : { value: amount.toFixed() };
}

/**
 * Text for a field that reads back as `value` in any unit.
 * @param {string} value
 */
export const toTypedAmount = (value) =>
  value.replace(/\.\d{3}$/, (decimals) => `${decimals}0`).replace('.', ',');
