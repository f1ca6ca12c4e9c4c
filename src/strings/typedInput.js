import { EARLIEST_TYPED_YEAR, MAX_TYPED_LENGTH } from '@ibadet/core/domain/input/typedInput.js';
import { formatCount } from './numbers.js';

export const TOO_LONG = `Yazı çok uzun; en çok ${MAX_TYPED_LENGTH} karakter olabilir.`;

/** @type {Record<import('@ibadet/core/domain/input/typedInput.js').DayCause, string>} */
export const dayRefusals = {
  empty: 'Alan boş. Tarihi 04.01.2027 gibi yazın.',
  tooLong: TOO_LONG,
  format: 'Tarih anlaşılamadı. Gün, ay ve yılı 04.01.2027 gibi yazın.',
  shortYear: 'Yılı dört rakamla yazın. Örnek: 2027.',
  noSuchDay: 'Takvimde böyle bir gün yok. Önce günü, sonra ayı yazın.',
  future: 'Tarih gelecekte olamaz. Bugünü ya da geçmiş bir günü yazın.',
  tooEarly: `Tarih ${EARLIEST_TYPED_YEAR} yılından önce olamaz.`,
};

/**
 * @param {import('@ibadet/core/domain/input/typedInput.js').CountCause} cause
 * @param {number} most
 */
export const countRefusal = (cause, most) =>
  ({
    empty: 'Alan boş. Bir sayı yazın.',
    tooLong: TOO_LONG,
    negative: 'Sayı eksi olamaz.',
    fraction: 'Tam sayı olmalı; küsurat yazılamaz.',
    grouping: 'Sayı anlaşılamadı. 12500 ya da 12.500 gibi yazın.',
    notNumber: 'Sayıyı yalnızca rakamla yazın. Örnek: 10.',
    tooLarge: `En çok ${formatCount(most)} olabilir.`,
  })[cause];
