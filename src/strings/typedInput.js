import { EARLIEST_TYPED_YEAR, MAX_TYPED_LENGTH } from '@ibadet/core/domain/input/typedInput.js';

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
