import { formatHijriMonth, formatTime } from './dates.js';

/** @import { HijriMonth } from '@ibadet/core/domain/calendar/hijri.js' */

const STATUSES = {
  kept: 'Tuttum',
  missed: 'Tutmadım',
  excused: 'Mazeretli',
  madeUp: 'Kaza tuttum',
};

export const fastText = {
  title: 'Oruç',
  statuses: STATUSES,
  /** What one day's row or cell says. */
  dayOutcomes: { ...STATUSES, voluntary: 'Nafile', forbidden: 'Sayılmaz', unrecorded: 'İşaretsiz' },
  outcomes: {
    kept: 'Tutulan',
    missed: 'Tutulmayan',
    excused: 'Mazeretli',
    voluntary: 'Nafile',
    madeUp: 'Kaza',
    unrecorded: 'İşaretsiz',
  },
  restrictions: {
    ramazan: 'Ramazan’da kaza orucu tutulmaz.',
    ramazanFeast: 'Ramazan Bayramı’nın ilk günü oruç tutulmaz.',
    sacrificeFeast: 'Kurban Bayramı’nın dört gününde oruç tutulmaz.',
  },
  countsAsExcused: 'Özel hâl nedeniyle oruç “Mazeretli” sayılır.',
  countsAsKept: 'Bu tarih Ramazan’a denk geldiği için kaza orucunuz “Tuttum” sayılır.',
  countsForNothing:
    'Bu tarih bayrama denk geldiği için oruç sayılmaz. İşareti kaldırmak için üzerine dokunun.',
  /**
   * @param {number} imsak
   * @param {number} iftar
   */
  hours: (imsak, iftar) => `İmsak\u00a0${formatTime(imsak)}   İftar\u00a0${formatTime(iftar)}`,
  unrecordedHint:
    'İşaretsiz günler borç sayılmaz. Tutmadığınız bir gün varsa o günü açıp işaretleyin.',
  unmarkedYesterday: 'Dünün orucu işaretsiz.',
  keptYesterday: 'Dün tuttum',
  openYesterday: 'Dünü aç',
  keptAll: 'Hepsini tuttum',
  /**
   * @param {HijriMonth} month
   * @param {number} count
   */
  unrecordedDays: (month, count) => `${formatHijriMonth(month)}: ${count} gün işaretsiz`,
  noneDue: 'Bu ayda farz oruç yok.',
  daysFasted: 'gün oruç',
  thisMonth: 'Bu ay',
  openSummary: 'Aylık özet',
  monthPicker: 'Hicri ay',
  yearPicker: 'Hicri yıl',
  ramazan: 'Ramazan',
  /**
   * @param {HijriMonth} month
   * @param {number} fasted
   * @param {number} length
   */
  ring: (month, fasted, length) => `${formatHijriMonth(month)}: ${fasted}/${length} gün`,
  /** @param {number} length */
  ofDays: (length) => `/ ${length} gün`,
  days: 'Ayın günleri',
  /** @param {number} year */
  year: (year) => `${year} yılı`,
  noRecord: 'Kayıt yok',
  /**
   * @param {string} month
   * @param {string[]} counts
   */
  monthSummary: (month, counts) => `${month} ayı: ${counts.join(', ') || 'kayıt yok'}`,
};
