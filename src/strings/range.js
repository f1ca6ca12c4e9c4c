import { DUE_PRAYERS } from '@ibadet/core/domain/prayer/prayers.js';
import { formatDay, formatDayOfYear } from './dates.js';
import { formatCount } from './numbers.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { Fill } from '@ibadet/core/domain/entries/rangeFill.js'
 */

const FILLED = {
  due: 'farzlar ve vitir',
  withSunnahs: 'farzlar, vitir ve sünnetler',
  exempt: 'özel hâl',
  fast: 'oruç',
};

export const rangeText = {
  title: 'Aralık doldur',
  what: 'İşaretlenecek olan',
  kinds: {
    due: 'Farzlar ve vitir',
    withSunnahs: 'Sünnetlerle',
    exempt: 'Özel hâl',
    fast: 'Tuttum',
  },
  ends: { first: 'İlk gün', last: 'Son gün' },
  hint: 'Düne kadar olan eksikler tamamlanır; eski işaretleriniz silinmez.',
  reversed: 'Son gün, ilk günden önce olamaz.',
  nothingToFill: 'Bu aralıkta işaretlenecek bir gün yok.',
  dayCount: 'İşaretlenecek gün',
  /**
   * @param {Fill['kind']} kind
   * @param {number} dayCount
   */
  filled: (kind, dayCount) => `${formatCount(dayCount)} gün için ${FILLED[kind]} işaretlendi.`,

  /**
   * @param {Day} first
   * @param {Day} last
   * @param {number} dayCount
   */
  absence(first, last, dayCount) {
    const format = dayCount > 300 ? formatDay : formatDayOfYear;
    return `${formatCount(dayCount)} gün boş kaldı (${format(first)} – ${format(last)}); ${formatCount(dayCount * DUE_PRAYERS.length)} namaz borca yazıldı.`;
  },
  prayedAll: 'Hepsini kıldım',
  chooseDays: 'Günleri seç',
  leaveOwed: 'Borç kalsın',
};
