import { totalOfAlms } from '@ibadet/core/domain/zakat/assessment.js';
import { formatMoney } from './amounts.js';
import { formatDay } from './dates.js';
import { formatCount } from './numbers.js';

/** @import { AlmsKind, SavedAlms } from '@ibadet/core/domain/fasting/alms.js' */

const KINDS = {
  fitre: {
    name: 'Fitre',
    add: 'Fitre kaydet',
    unit: 'kişi',
    count: 'Kişi sayısı',
    amount: 'Kişi başı tutar',
    note: 'Kendiniz ve bakmakla yükümlü olduğunuz kişiler için verilir. Zekâta sayılmaz.',
  },
  fidye: {
    name: 'Fidye',
    add: 'Fidye kaydet',
    unit: 'gün',
    count: 'Gün sayısı',
    amount: 'Günlük tutar',
    note: 'Yalnızca oruç tutamayan ve iyileşme umudu olmayanlar içindir. Oruç borcundan düşülür; zekâta sayılmaz.',
  },
};

/** @param {Pick<SavedAlms, 'kind' | 'count' | 'amount'>} alms */
const working = ({ kind, count, amount }) =>
  `${formatCount(count)} ${KINDS[kind].unit} × ${formatMoney(amount)}`;

export const almsText = {
  ...KINDS,
  working,
  amountHint: 'Diyanet’in o yıl için açıkladığı tutardan az olmamalı.',
  zero: 'En az 1 olmalı.',
  total: 'Toplam',
  fitreHint: 'Bayram namazından önce verilmesi iyidir.',
  /** @param {SavedAlms} alms */
  title: (alms) => `${KINDS[alms.kind].name}: ${formatMoney(totalOfAlms(alms))}`,
  /** @param {SavedAlms} alms */
  detail: (alms) => `${formatDay(alms.paidOn)} · ${working(alms)}`,
  /** @param {AlmsKind} kind */
  saved: (kind) => `${KINDS[kind].name} kaydedildi.`,
  /** @param {AlmsKind} kind */
  deleted: (kind) => `${KINDS[kind].name} silindi.`,
};
