import { formatCount, formatPercent } from './numbers.js';

/** @import { Score } from '@ibadet/core/domain/prayer/prayerStats.js' */

export const statsText = {
  title: 'İstatistik',
  farzShare: 'Farz oranı',
  currentStreak: 'Süren seri',
  longestStreak: 'En uzun seri',
  /** @param {number} count */
  days: (count) => `${formatCount(count)} gün`,
  /**
   * @param {string} month
   * @param {string} time
   * @param {number | null} percent
   */
  cell: (month, time, percent) =>
    `${month}, ${time}: ${percent === null ? 'kayıt yok' : formatPercent(percent)}`,
  /** @param {number} year */
  totals: (year) => `${year} yılı toplamı`,
  farzPrayed: 'Kılınan farz',
  farzMissed: 'Kılınmayan farz',
  fridays: 'Kılınan cuma',
  vitir: 'Kılınan vitir',
  sunnahs: 'Kılınan sünnet',
  makeUps: 'Kılınan kaza',
  /** @param {Score} score */
  share: ({ prayed, missed }) => `${formatCount(prayed)} / ${formatCount(prayed + missed)}`,
  method:
    'Kazalar oranları değiştirmez. Seri, beş farzın ve vitrin kılındığı art arda günlerdir; özel hâl seriyi bozmaz.',
};
