import { MAX_STARTING_DEBT } from '@ibadet/core/domain/input/typedInput.js';
import { fastText } from './fasting.js';
import { formatCount } from './numbers.js';
import { prayerNames } from './prayers.js';
import { TOO_LONG } from './typedInput.js';

/** @param {import('@ibadet/core/domain/debt.js').DebtKind} kind */
export const nameOfDebt = (kind) => (kind === 'fast' ? fastText.title : prayerNames[kind]);

export const debtText = {
  title: 'Kaza borcu',
  /** @param {number} count */
  badge: (count) => `Kaza borcu: ${formatCount(count)}`,
  /** @param {string} name @param {number} count */
  owed: (name, count) => `${name} borcu: ${formatCount(count)}`,
  prayerDebt: 'Namaz borcu',
  fastDebt: 'Oruç borcu',
  /** @param {number} before @param {number} after */
  change: (before, after) =>
    before === after
      ? `${formatCount(after)}, değişmez`
      : `${formatCount(before)} yerine ${formatCount(after)}`,
  total: 'Kalan kaza namazı',
  /** @param {number} count */
  madeUpTodayTotal: (count) => `Bugün ${formatCount(count)} kaza kılındı`,
  addMakeUp: '+1 kaza kılındı',
  starting: 'Başlangıç',
  missed: 'Kaçan',
  prayed: 'Kılınan',
  fasted: 'Tutulan',
  today: 'Bugün',
  /** @param {string} name */
  spoken: (name) => ({
    addMakeUp: `${name}: +1 kaza kılındı`,
    undo: `${name}: geri al`,
    starting: `${name}: başlangıç borcu`,
  }),
  /** @param {number} count */
  surplus: (count) => `Kazaların ${formatCount(count)} tanesi o gün borç olmadığı için düşülmedi.`,
  hint: 'Bugünün namazı, vakti geçtikten sonra kılınsa da Bugün ekranında işaretlenir.',
  /** @param {string} name */
  nothingOwed: (name) => `${name} borcunuz yok. Bugünün namazını Bugün ekranında işaretleyin.`,
  countUnknown:
    'Kaza kaydedildi. Bazı kayıtlar okunamadığı için borç sayısı eksik görünüyor olabilir.',
  fastHint: 'Kaza orucunu, tuttuğunuz günü “Kaza tuttum” diye işaretleyerek kaydedin.',
  startingField: 'Başlangıç borcu',
  startingHint: 'Takibe başlamadan önceki borcunuz. Örnek: 1.250',
  /** @type {Record<import('@ibadet/core/domain/input/typedInput.js').CountCause, string>} */
  refusals: {
    empty: 'Alan boş. Bir sayı yazın; borcunuz yoksa 0 yazın.',
    tooLong: TOO_LONG,
    negative: 'Borç eksi olamaz. 0 ya da daha büyük bir sayı yazın.',
    fraction: 'Borç tam sayı olmalı; küsurat yazılamaz. Binleri noktayla ayırın: 12.500.',
    grouping: 'Basamakların ayrılışı anlaşılamadı. 12500 ya da 12.500 gibi yazın.',
    notNumber: 'Sayıyı yalnızca rakamla yazın. Örnek: 10.',
    tooLarge: `Başlangıç borcu en çok ${formatCount(MAX_STARTING_DEBT)} olabilir.`,
  },
};
