import { MAX_KAZA_DAYS } from '@ibadet/core/domain/debt/kazaPlan.js';
import { PACE_DAYS } from '@ibadet/core/domain/debt/kazaProgress.js';
import { formatDay, formatDayOfYear, formatMonth } from './dates.js';
import { fastText } from './fasting.js';
import { formatCount, formatPercent } from './numbers.js';
import { prayerNames } from './prayers.js';
import { settingsText } from './settings.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { DuePrayer } from '@ibadet/core/domain/prayer/prayers.js'
 */
/** @typedef {{ month: string, count: number }} MonthCount */

/** @param {import('@ibadet/core/domain/debt/debts.js').DebtKind} kind */
export const nameOfDebt = (kind) => (kind === 'fast' ? fastText.title : prayerNames[kind]);

export const debtText = {
  title: 'Kaza borcu',
  /** @param {number} count */
  badge: (count) => `Kaza borcu: ${formatCount(count)}`,
  /**
   * @param {string} name
   * @param {number} count
   */
  owed: (name, count) => `${name} borcu: ${formatCount(count)}`,
  prayerDebt: 'Namaz borcu',
  fastDebt: 'Oruç borcu',
  /**
   * @param {number} before
   * @param {number} after
   */
  change: (before, after) =>
    before === after
      ? `${formatCount(after)}, değişmez`
      : `${formatCount(before)} yerine ${formatCount(after)}`,
  total: 'Kalan kaza namazı',
  /** @param {number} count */
  owedShort: (count) => `Borç: ${formatCount(count)} gün`,
  progress: 'Kılınan kazaların oranı',
  /**
   * @param {{ years: number, months: number, days: number }} left
   * @param {number | null} percent
   */
  timeLeft({ years, months, days }, percent) {
    const parts = [years && `${years} yıl`, months && `${months} ay`, days && `${days} gün`];
    const span = parts.filter(Boolean).join(' ');
    return span ? `${span} kaldı · ${formatPercent(percent)} tamamlandı` : 'Kaza namazınız yok';
  },
  /**
   * @param {number} count
   * @param {number} target
   */
  today: (count, target) => `Bugün ${formatCount(count)} kaza kılındı · hedef ${target}`,
  /** @param {DuePrayer} prayer */
  alsoKaza: (prayer) => `${prayerNames[prayer]} kazası da kıldım`,
  /** @param {DuePrayer} prayer */
  addedKaza: (prayer) => `${prayerNames[prayer]} kazası kaydedildi.`,
  addMakeUp: '+1 kaza',
  dayCount: 'Gün sayısı',
  /** @param {number | undefined} days */
  addDays: (days) => (days ? `${days} günlük kaza kıldım` : 'Günlük kaza kıldım'),
  /**
   * @param {number} days
   * @param {number} count
   */
  addedDays: (days, count) => `${days} günlük kaza kaydedildi: ${formatCount(count)} namaz.`,
  daysOutOfRange: `Gün sayısı 1 ile ${MAX_KAZA_DAYS} arasında olmalı.`,
  noPrayerOwed: 'Kaza namazı borcunuz yok.',
  inDoubt: 'Borç sayısı eksik olabilir',
  noPrayerShown: 'Bazı kayıtlar okunamadığı için borç görünmüyor. “+1 kaza” ile kaydedin.',
  paceField: 'Günlük hedef',
  /** @param {number} days */
  pace: (days) => `Günde ${days} günlük kaza`,
  finish: 'Tahminî bitiş',
  finishAtTruePace: `Son ${PACE_DAYS} günün hızıyla`,
  lastYear: 'Son 12 ayda kılınan kaza',
  /** @param {MonthCount[]} months */
  spokenMonths: (months) =>
    months.map(({ month, count }) => `${formatMonth(month)}: ${formatCount(count)}`).join(', '),
  /** @param {MonthCount[]} months */
  yearSummary(months) {
    const total = months.reduce((sum, { count }) => sum + count, 0);
    const best = months.reduce((most, each) => (each.count >= most.count ? each : most));
    return `Toplam ${formatCount(total)} namaz. En çok: ${formatMonth(best.month)}, ${formatCount(best.count)}.`;
  },
  basis: 'Borç nasıl sayılıyor?',
  /**
   * @param {Day} start
   * @param {import('@ibadet/core/domain/settings/mezhep.js').Mezhep} mezhep
   * @param {boolean} isTracking
   */
  basisHint: (start, mezhep, isTracking) =>
    `${settingsText.mezheps[mezhep]} mezhebine göre, ${formatDay(start)} gününden beri.${isTracking ? '' : ' Takip şimdi kapalı.'}`,
  starting: 'Başlangıç',
  terms: {
    prayer: { missed: 'Kılınmayan', madeUp: 'Kılınan kaza' },
    fast: { missed: 'Tutulmayan', madeUp: 'Tutulan kaza' },
  },
  fidye: 'Fidyesi verilen',
  left: 'Kalan',
  makeUps: 'Kazalar',
  typeOver: 'Sayıları düzelt',
  typeOverToday: 'Bugünün kazalarını düzelt',
  /** @param {Day} day */
  makeUpsOf: (day) => `${formatDayOfYear(day)} kazaları`,
  allPrayers: { label: 'Hepsi', hint: 'Her vakte aynı sayıyı yazar.' },
  /** @param {number} most */
  owedThen: (most) =>
    `O gün ${most > 0 ? `${formatCount(most)} borcunuz vardı` : 'borcunuz yoktu'}.`,
  /** @param {Day} day */
  makeUpsSaved: (day) => `${formatDayOfYear(day)} kazaları düzeltildi.`,
  /** @param {number} count */
  madeUpOnDay: (count) =>
    count > 0 ? `${formatCount(count)} kaza kılındı` : 'O gün kıldığınız kazaları ekleyin',
  /** @param {string} name */
  spoken: (name) => ({
    addMakeUp: `${name}: +1 kaza kılındı`,
    undo: `${name}: geri al`,
    starting: `${name}: başlangıç borcu`,
    add: `${name}: kaza ekle`,
    remove: `${name}: kaza çıkar`,
    /** @param {number} count */
    count: (count) => `${name}: ${formatCount(count)} kaza`,
  }),
  /** @param {number} count */
  surplus: (count) => `Kazaların ${formatCount(count)} tanesi o gün borç olmadığı için düşülmedi.`,
  hint: 'Bugünün bir namazını vakti çıktıktan sonra kıldıysanız onu Bugün ekranında işaretleyin.',
  /** @param {string} name */
  nothingOwed: (name) => `${name} borcunuz yok. Bugünün namazını Bugün ekranında işaretleyin.`,
  /** @param {string} name */
  nothingOwedThen: (name) => `${name} için o gün kaza borcunuz yoktu.`,
  countUnknown:
    'Kaza kaydedildi. Bazı kayıtlar okunamadığı için borç sayısı eksik görünüyor olabilir.',
  fastHint: 'Kaza orucunu, tuttuğunuz günü “Kaza tuttum” diye işaretleyerek kaydedin.',
  startingField: 'Başlangıç borcu',
  startingHint: 'Takibe başlamadan önceki borcunuz. Örnek: 1.250',
};
