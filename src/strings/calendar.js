import { dateOf } from '@ibadet/core/domain/calendar/days.js';
import { formatDayOfYear } from './dates.js';
import { formatCount } from './numbers.js';

/** @import { Day } from '@ibadet/core/domain/calendar/days.js' */

export const calendarText = {
  title: 'Takvim',
  previous: 'Önceki ay',
  next: 'Sonraki ay',
  /** @param {number} count */
  prayedTimes: (count) => `${count}/5 vakit`,
  unreadable: 'kayıt okunamadı',
  /** @param {string} status */
  fast: (status) => `oruç: ${status}`,
  /** @param {number} count */
  makeUps: (count) => `${formatCount(count)} kaza`,
  madeUp: 'Kaza kılındı',
  dotOrder: 'İşaretler sırayla: sabah, öğle, ikindi, akşam, yatsı ve oruç.',
  gap: 'Eksiği olan gün',
  ramazan: 'Ramazan',
  namedDay: 'Dinî gün',
  jump: 'Ay ve yıl seç',
  year: 'Yıl',
  /**
   * @param {Day} first
   * @param {Day} last
   */
  run: (first, last) =>
    first === last ? formatDayOfYear(first) : `${dateOf(first)}–${formatDayOfYear(last)}`,
  dots: {
    prayed: 'Kılındı',
    missed: 'Kılınmadı',
    vitirMissed: 'Vitir eksik',
    exempt: 'Özel hâl',
    open: 'Borç değil',
  },
};
