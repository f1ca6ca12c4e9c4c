import { isKandil } from '@ibadet/core/domain/calendar/namedDays.js';

/** @import { NamedDay } from '@ibadet/core/domain/calendar/namedDays.js' */

/** @type {Record<NamedDay, string>} */
export const dayNames = {
  hicriYilbasi: 'Hicri yılbaşı',
  asure: 'Aşure günü',
  mevlid: 'Mevlid Kandili',
  ucAylar: 'Üç ayların başlangıcı',
  regaib: 'Regaib Kandili',
  mirac: 'Miraç Kandili',
  berat: 'Berat Kandili',
  ilkTeravih: 'İlk teravih',
  ramazan: 'Ramazan’ın ilk günü',
  kadir: 'Kadir Gecesi',
  arefe: 'Arefe',
  ramazanBayrami: 'Ramazan Bayramı',
  kurbanBayrami: 'Kurban Bayramı',
};

/** @param {NamedDay} name */
function announce(name) {
  if (name === 'ilkTeravih') return 'Bu gece ilk teravih';
  return isKandil(name) ? `Bu gece ${dayNames[name]}` : dayNames[name];
}

/**
 * What a day's own panel says of it.
 * @param {NamedDay[]} names
 */
export const announceNames = (names) => names.map(announce).join(' · ');
