import { countedFast, restrictionOn } from '@ibadet/core/domain/fasting/fasts.js';
import { SEVVAL_FASTS } from '@ibadet/core/domain/fasting/fastStats.js';
import { formatDaySpan, formatHijriMonth, formatTime } from './dates.js';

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
  countsAsKept: 'Ramazan’da kaza orucunuz “Tuttum” sayılır.',
  countsForNothing: 'Bayrama denk geldiği için oruç sayılmaz.',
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
  /** @param {HijriMonth} month */
  keptAll: (month) => `Hepsini tuttum, ${formatHijriMonth(month)}`,
  /**
   * @param {string} first
   * @param {string} last
   * @param {number} count
   */
  unrecordedDays: (first, last, count) =>
    `${formatDaySpan(first, last)} ${last.slice(0, 4)}: ${count} gün işaretsiz`,
  /** @param {number} count */
  teravihs: (count) => `Teravih: ${count} gece`,
  /** @param {number} count */
  sevval: (count) => `Şevval orucu: ${Math.min(count, SEVVAL_FASTS)}/${SEVVAL_FASTS}`,
  nothingOwed: 'O gün oruç borcunuz yoktu; bu kaza borçtan düşülmedi.',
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

/**
 * Why a choice is closed, or why the day counts otherwise than it is marked. A day has this note
 * whatever is tapped, or not at all, so it moves nothing.
 * @param {import('@ibadet/core/domain/entries/entries.js').Entry} entry
 * @param {import('@ibadet/core/domain/calendar/hijri.js').HijriDate} hijri
 */
export function noteOnFast(entry, hijri) {
  const restriction = restrictionOn(hijri);
  if (!restriction) return null;
  const counted = countedFast(entry, hijri);
  if (counted === 'forbidden') return fastText.countsForNothing;
  if (!counted || counted === entry.fast) return fastText.restrictions[restriction];
  return entry.fast ? fastText.countsAsKept : fastText.countsAsExcused;
}
