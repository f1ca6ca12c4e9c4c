import { formatDay, MONTHS } from './dates.js';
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
  /**
   * @param {number} count
   * @param {boolean} areShown
   */
  emptyMonths: (count, areShown) =>
    `${count > 1 ? `${MONTHS[0]} – ` : ''}${MONTHS[count - 1]}: kayıt yok. ${areShown ? 'Gizle' : 'Göster'}`,
  /**
   * @param {import('@ibadet/core/domain/calendar/days.js').Day | null} start If the year has days before it.
   * @param {{ exemptDays: number, uncountedDays: number }} year
   */
  leftOut(start, { exemptDays, uncountedDays }) {
    const days = [
      start && `${formatDay(start)} öncesi`,
      exemptDays && `özel hâlde geçen ${exemptDays} gün`,
      uncountedDays && `sayılmayan ${uncountedDays} gün`,
    ].filter(Boolean);
    return `Boş vakitleri oranlara katılmayan günler: ${['bugün', ...days].join(', ')}.`;
  },
  /** @param {boolean} withVitir */
  method: (withVitir) =>
    `Kazalar oranları değiştirmez. Seri, beş farzın${withVitir ? ' ve vitrin' : ''} kılındığı art arda günlerdir; özel hâl ve sayılmayan günler seriyi bozmaz.`,
};
