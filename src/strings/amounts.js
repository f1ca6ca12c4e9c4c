import { MAX_DECIMALS, toTypedAmount } from '@ibadet/core/domain/input/typedAmount.js';
import { toKurus } from '@ibadet/core/domain/zakat/assessment.js';
import { NO_FIGURE, formatCount } from './numbers.js';
import { TOO_LONG } from './typedInput.js';

/**
 * @import { AmountCause, ParsedAmount } from '@ibadet/core/domain/input/typedAmount.js'
 * @import { Unit } from '@ibadet/core/domain/zakat/assets.js'
 */

/** @param {string} decimal Such as "1234.5". */
export const formatDecimal = (decimal) => decimal.replace('.', ',').replace(/^\d+/, formatCount);

/** @param {string | null | undefined} amount */
export const formatMoney = (amount) =>
  amount ? `${formatDecimal(toKurus(amount))} TL` : NO_FIGURE;

/**
 * With all its decimals, so that the working can be checked.
 * @param {string} price
 */
export const formatPrice = (price) =>
  /\.\d{3}/.test(price) ? `${formatDecimal(price)} TL` : formatMoney(price);

/** @type {Record<Unit, string>} */
export const unitNames = {
  grams: 'gram',
  coins: 'adet',
  pieces: 'adet',
  TRY: 'TL',
  USD: 'USD',
  EUR: 'EUR',
  GBP: 'GBP',
};

/**
 * @param {string} quantity
 * @param {Unit} unit
 */
export const formatQuantity = (quantity, unit) =>
  unit === 'TRY' ? formatPrice(quantity) : `${formatDecimal(quantity)} ${unitNames[unit]}`;

/** @type {Record<Exclude<AmountCause, 'otherUnit'>, string>} */
const REFUSALS = {
  empty: 'Alan boş. Bir sayı yazın.',
  tooLong: TOO_LONG,
  negative: 'Eksi olamaz. Sıfırdan büyük bir sayı yazın.',
  zero: 'Sıfır olamaz. Sıfırdan büyük bir sayı yazın.',
  notNumber: 'Sayı anlaşılamadı. Yalnızca rakamla yazın; örnek: 1.250,50.',
  grouping: 'Nokta ve virgüller anlaşılamadı. 1250,5 ya da 1.250,5 gibi yazın.',
  decimals: `Virgülden sonra en çok ${MAX_DECIMALS} basamak olabilir.`,
  kurus: 'Virgülden sonra en çok 2 basamak olabilir.',
  partOfCoin: 'Altın adedi tam sayı olmalı. Küsuratı gram olarak ayrıca ekleyin.',
  tooLarge: 'Sayı çok büyük; 1 trilyondan küçük olmalı.',
};

/**
 * @param {ParsedAmount} parsed
 * @param {Unit} unit
 * @returns {string | undefined} why it was refused
 */
export function amountRefusal(parsed, unit) {
  if (!parsed.cause) return undefined;
  if (parsed.cause === 'otherUnit')
    return `Bu alanın birimi ${unitNames[unit]}; yazdığınız birim farklı.`;
  if (parsed.cause !== 'ambiguous') return REFUSALS[parsed.cause];
  const [whole, fraction] = parsed.readings;
  return `İki türlü okunabilir: ${whole} ya da ${formatDecimal(fraction)}. İlki için ${whole}, ikincisi için ${toTypedAmount(fraction)} yazın.`;
}

/**
 * How a field read its text.
 * @param {string} value
 * @param {Unit} unit
 */
export const amountReading = (value, unit) => `Okunan: ${formatQuantity(value, unit)}`;
