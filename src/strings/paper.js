import { formatDay } from './dates.js';

export const paperText = {
  printKaza: 'Kaza çizelgesi yazdır',
  printTimes: 'Vakitleri yazdır',
  failed: 'Sayfa hazırlanamadı. Yeniden deneyin.',
  kazaTitle: 'Kaza çizelgesi',
  /** @param {string} day */
  asOf: (day) => `${formatDay(day)} günündeki borç`,
  /** @param {number} days */
  boxes: (days) =>
    `Kıldığınız her kaza için bir kutu işaretleyin. Bu sayfada en çok ${days} günlük kaza vardır.`,
  fasts: 'Kaza oruçları',
  /** @param {number} days */
  firstFasts: (days) => `ilk ${days} gün`,
  enterLater: 'Sayfa dolunca toplamı uygulamadaki Kaza borcu ekranına yazın.',
  /** @type {Record<import('@ibadet/core/domain/prayer/prayers.js').DuePrayer, string>} */
  initials: { sabah: 'S', ogle: 'Ö', ikindi: 'İ', aksam: 'A', yatsi: 'Y', vitir: 'V' },
  /**
   * @param {'kaza' | 'times'} page
   * @param {string} day
   */
  fileName: (page, day) => `${page === 'kaza' ? 'kaza-cizelgesi' : 'vakitler'}-${day}.pdf`,
};
