import { formatDay, formatDaySpan } from './dates.js';
import { fastText } from './fasting.js';
import { formatCount } from './numbers.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { Absence } from '@ibadet/core/domain/debt/absence.js'
 * @import { Fill } from '@ibadet/core/domain/entries/rangeFill.js'
 */

const FILLED = {
  due: 'farzlar ve vitir',
  withSunnahs: 'farzlar, vitir ve sünnetler',
  kept: 'oruç',
  missed: '“Tutmadım”',
  excused: '“Mazeretli”',
  madeUp: 'kaza orucu',
};

/** @type {Partial<Record<string, string>>} */
const HINTS = {
  exempt: 'Bir dönemin günlerini yazın. Son gün bugünse özel hâl sürer.',
  uncounted: 'İşaretlenmeyen namazlar borç sayılmaz; kıldıklarınız ve oruçlar sayılır.',
  counted: 'Sayılmayan günlerin işaretlenmeyen namazları yeniden borç sayılır.',
};

export const rangeText = {
  title: 'Toplu işaretle',
  groups: {
    Namaz: {
      due: 'Farzlar ve vitir',
      withSunnahs: 'Sünnetlerle',
      uncounted: 'Borç sayma',
      counted: 'Yeniden say',
      exempt: 'Özel hâl',
    },
    Oruç: fastText.statuses,
  },
  /** @param {number} count */
  surplus: (count) => `${formatCount(count)} kaza orucu, o gün borcunuz olmadığı için düşülmez.`,
  ends: { first: 'İlk gün', last: 'Son gün' },
  /** @param {string} kind */
  hint: (kind) =>
    HINTS[kind] ?? 'Düne kadar olan eksikler tamamlanır; eski işaretleriniz silinmez.',
  reversed: 'Son gün, ilk günden önce olamaz.',
  nothingToFill: 'Bu aralıkta işaretlenecek bir gün yok.',
  dayCount: 'İşaretlenecek gün',
  /**
   * @param {Fill['kind']} kind
   * @param {number} dayCount
   */
  filled(kind, dayCount) {
    const days = `${formatCount(dayCount)} gün`;
    if (kind === 'uncounted') return `${days} borca sayılmayacak.`;
    return kind === 'counted'
      ? `${days} yeniden sayılıyor.`
      : `${days} için ${FILLED[kind]} işaretlendi.`;
  },

  /** @param {Absence} absence */
  absence: ({ first, last, dayCount, prayerCount }) =>
    `${formatCount(dayCount)} gün boş kaldı. ${formatDaySpan(first, last)} arasında ${formatCount(prayerCount)} namaz borca yazıldı.`,
  /** @param {Day} start */
  doubtfulStart: (start) => ({
    label: 'Kaza takibi başlangıcı doğru mu?',
    hint: `Borç ${formatDay(start)} gününden sayılıyor. O gün cihazın tarihi yanlış idiyse dokunup düzeltin.`,
  }),
  leaveOut: 'Bu günleri sayma',
  stopTracking: 'Takibi de kapat',
  trackingStopped: 'Kaza takibi kapandı. Ayarlar’dan yeniden açabilirsiniz.',
  prayedAll: 'Hepsini kıldım',
  chooseDays: 'Günleri seç',
  leaveOwed: 'Borç kalsın',
};
