import { formatHijri, formatHijriMonth } from './dates.js';

/** @import { HijriDate, HijriMonth } from '@ibadet/core/domain/calendar/hijri.js' */

export const fastText = {
  title: 'Oruç',
  statuses: { kept: 'Tuttum', missed: 'Tutmadım', excused: 'Mazeretli', madeUp: 'Kaza tuttum' },
  outcomes: {
    kept: 'Tutulan',
    missed: 'Tutulmayan',
    excused: 'Mazeretli',
    madeUp: 'Kaza',
    unrecorded: 'İşaretsiz',
  },
  restrictions: {
    ramazan: 'Ramazan’da kaza orucu tutulmaz.',
    ramazanFeast: 'Ramazan Bayramı’nın ilk günü oruç tutulmaz.',
    sacrificeFeast: 'Kurban Bayramı’nın dört gününde oruç tutulmaz.',
  },
  countsAsExcused: 'Özel hâl nedeniyle bu gün “Mazeretli” sayılır.',
  /** @param {HijriDate} hijri */
  markedUnder: (hijri) => `Bu kayıt ${formatHijri(hijri)} için yapıldı ve o tarihe göre sayılır.`,
  openSummary: 'Aylık özet',
  monthPicker: 'Hicri ay',
  yearPicker: 'Hicri yıl',
  ramazan: 'Ramazan',
  /** @param {HijriMonth} month @param {number} fasted @param {number} length */
  ring: (month, fasted, length) => `${formatHijriMonth(month)}: ${fasted}/${length} gün`,
  /** @param {number} length */
  ofDays: (length) => `/ ${length} gün`,
  days: 'Ayın günleri',
  /** @param {number} year */
  year: (year) => `${year} yılı`,
  noRecord: 'Kayıt yok',
  /** @param {string} month @param {string[]} counts */
  monthSummary: (month, counts) => `${month} ayı: ${counts.join(', ') || 'kayıt yok'}`,
};
