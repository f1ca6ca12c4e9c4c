import { MAX_KAZA_DAYS } from '@ibadet/core/domain/debt/kazaPlan.js';
import { fastText } from './fasting.js';
import { formatCount, formatPercent } from './numbers.js';
import { prayerNames } from './prayers.js';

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
   * @param {number | null} percent
   * @param {number} today
   */
  standing(percent, today) {
    if (percent === null) return 'Kaza namazınız yok';
    const share = `${formatPercent(percent)} tamamlandı`;
    return today > 0 ? `${share} · Bugün ${formatCount(today)} kaza kılındı` : share;
  },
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
  starting: 'Başlangıç',
  terms: {
    prayer: { missed: 'Kılınmayan', madeUp: 'Kılınan kaza' },
    fast: { missed: 'Tutulmayan', madeUp: 'Tutulan kaza' },
  },
  left: 'Kalan',
  makeUps: 'Kazalar',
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
