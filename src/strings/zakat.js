import { localTime } from '@ibadet/core/domain/calendar/days.js';
import { toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { NISAB_GRAMS } from '@ibadet/core/domain/zakat/assessment.js';
import { whyNothingDue } from '@ibadet/core/domain/zakat/calculations.js';
import { formatDecimal, formatMoney, formatPrice, formatQuantity } from './amounts.js';
import { formatDay, formatTime } from './dates.js';
import { formatCount } from './numbers.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { HijriCalendar } from '@ibadet/core/domain/calendar/hijri.js'
 * @import { Result } from '@ibadet/core/domain/zakat/reckoning.js'
 */

export const zakatText = {
  total: 'Toplam',
  nisab: 'Nisab',
  belowNisab: 'Nisab altında',
  aboveNisab: 'Nisabın üzerinde',
  calculate: 'Hesapla',
  empty: 'Hesaplamak için önce altın, döviz ve birikimlerinizi “Varlık ekle” ile girin.',
  /** @param {number} count */
  unsound: (count) =>
    `${formatCount(count)} zekât kaydı okunamıyor ve hesaba katılmıyor. Uygulamayı güncellemeyi deneyin.`,

  debts: 'Borçlar',
  debtsHint: 'Bir yıl içinde ödeyeceğiniz borçlar; toplamdan düşülür.',
  /** @param {Day} day */
  debtsOn: (day) => `${formatDay(day)} günü yazıldı; toplamdan düşülür.`,
  methods: { ownYear: 'Her varlık kendi yılıyla', nisabYear: 'Nisab yılıyla' },
  changeMethod: 'Yöntemi değiştir',
  heldNisab: 'Bir yıl önce de nisab miktarı malım vardı',
  /** @param {string} due */
  heldNisabHint: (due) => `Öyleyse nisab yılıyla zekâtınız ${formatMoney(due)} olur.`,

  todaysResult: 'Bugünkü hesap',
  saved: 'Hesap geçmişe kaydedildi.',
  outdated: 'Son hesaptan beri rakamlar değişti. Yeni sonuç için “Hesapla”ya dokunun.',
  /** @param {Result} result */
  whyNothingDue(result) {
    const why = whyNothingDue(result);
    if (!why) return undefined;
    if ('shortBy' in why) return `Nisab altında: nisaba ${formatMoney(why.shortBy)} var.`;
    return why.completesOn
      ? `Yılı dolmadı: ${formatDay(why.completesOn)} günü dolar.`
      : 'Yılı dolmadı.';
  },
  /**
   * @param {Result} result
   * @returns {[string, string][]}
   */
  working: ({ sums, prices, method, methodsAgree }) => [
    ['Varlıkların değeri', formatMoney(sums.gross)],
    ['Düşülen borç', formatMoney(sums.debts)],
    ['Borçtan sonra kalan', formatMoney(sums.total)],
    [
      `Nisab (${formatDecimal(NISAB_GRAMS)} g × ${formatPrice(prices.gold24Gram?.value ?? '0')})`,
      formatMoney(sums.nisab),
    ],
    ['Yılı dolan, borçtan sonra', formatMoney(sums.eligible)],
    ['Yöntem', methodsAgree ? 'İkisi de aynı sonucu veriyor' : zakatText.methods[method]],
    ['Zekâta tabi tutar', formatMoney(sums.base)],
    ['Oran', '%2,5'],
  ],
};

/**
 * @param {Day} begunOn
 * @param {HijriCalendar} calendar
 */
const shortYearName = (begunOn, calendar) =>
  `${toHijri(begunOn, calendar)?.year ?? begunOn.slice(0, 4)} zekâtı`;

export const yearText = {
  shortName: shortYearName,
  /**
   * @param {Day} begunOn
   * @param {HijriCalendar} calendar
   */
  name: (begunOn, calendar) => `${shortYearName(begunOn, calendar)}, ${formatDay(begunOn)}`,
  paid: 'Ödenen',
  left: 'Kalan',
  overpaid: 'Fazla ödenen',
  /** @param {{ quantity: string, unit: import('@ibadet/core/domain/zakat/assets.js').Unit }[]} amounts */
  equivalents: (amounts) =>
    amounts
      .map(
        ({ quantity, unit }) => formatQuantity(quantity, unit) + (unit === 'grams' ? ' altın' : ''),
      )
      .join(' ya da '),
  /**
   * @param {Day} day
   * @param {Day} today
   */
  nextDay: (day, today) =>
    day > today
      ? `Sonraki zekât günü: ${formatDay(day)}`
      : `Zekât günü geldi: ${formatDay(day)}. Yeni yıl için hesaplayın.`,
  /**
   * @param {string} name
   * @param {string} left
   */
  leftOver: (name, left) => `${name}ndan kalan: ${formatMoney(left)}`,
  leftOverHint: 'Bu yılın tutarına eklenmedi.',
  /** @param {string} amount */
  advances: (amount) => `Peşin ödenen: ${formatMoney(amount)}`,
  advancesHint: 'Sıradaki zekât yılına sayılacak.',
};

export const questionText = {
  year: {
    title: 'Bu hesap hangi yıl için?',
    body: 'Zekât gününüz yaklaşıyor.',
    hints: ['Bu yılın tutarını yeniden hesaplıyorum.', 'Yeni yılın zekâtını erken hesaplıyorum.'],
  },
  debts: {
    title: 'Borçlarınız duruyor mu?',
    /**
     * @param {string} debts
     * @param {Day} day
     */
    body: (debts, day) =>
      `${formatDay(day)} günü ${formatMoney(debts)} borç yazmıştınız. Bugünkü tutarı yazın; kalmadıysa boş bırakın.`,
  },
  method: {
    title: 'Yıl nasıl sayılsın?',
    body: 'İki yöntem sizin için farklı sonuç veriyor. Seçiminiz hatırlanır; sonra değiştirebilirsiniz.',
    /** @param {string} due */
    due: (due) => `${formatMoney(due)} zekât`,
    details: {
      nisabYear:
        'Hanefî görüşü: yıl, nisaba ulaştığınız gün başlar; sonradan kazanılan da ona katılır.',
      ownYear: 'Yalnızca bir yıldır elinizde olan varlıklar sayılır.',
    },
  },
  due: {
    title: 'Bu yılın zekâtı hangisi olsun?',
    /**
     * @param {string} name
     * @param {string} paid
     */
    body: (name, paid) =>
      `${name} için yeni bir tutar çıktı. Ödenen (${formatMoney(paid)}) değişmez.`,
    /** @param {Day} day */
    kept: (day) => `${formatDay(day)} hesabı kalsın`,
    new: 'Bugünkü hesap geçerli olsun',
  },
};

export const paymentText = {
  add: 'Ödeme kaydet',
  edit: 'Ödemeyi düzelt',
  amount: 'Tutar',
  amountHint: 'TL olarak.',
  date: 'Ödeme tarihi',
  dateHint: 'Gün.ay.yıl olarak yazın.',
  year: 'Hangi yıl için?',
  advance: 'Sıradaki yıl için peşin',
  noYearYet: 'Henüz bir zekât yılı başlamadı. Bu ödeme, başlayacak ilk yıla sayılır.',
  overTitle: 'Kalandan fazla mı ödediniz?',
  /**
   * @param {string} amount
   * @param {string} left
   */
  overBody: (amount, left) =>
    `Bu yıl için kalan ${formatMoney(left)}; siz ${formatMoney(amount)} yazdınız. Fazlası sonraki yıla kendiliğinden geçmez.`,
  /** @param {string} name */
  paidFor: (name) => `${name} için ödenen`,
  /** @param {string} amount */
  deleted: (amount) => `${formatMoney(amount)} tutarındaki ödeme silindi.`,
  empty: 'Henüz ödeme yok. Verdiğiniz zekâtı “Ödeme kaydet” ile yazın.',
};

export const historyText = {
  empty:
    'Henüz kayıtlı hesap yok. Zekât ekranında “Hesapla”ya dokunduğunuzda hesap burada saklanır.',
  unfiled: 'Zekât çıkmayan hesaplar',
  details: 'Dökümü gör',
  /**
   * @param {import('@ibadet/core/domain/zakat/calculations.js').Calculation} calculation
   * @param {number} utcOffset
   */
  when: ({ day, savedAt }, utcOffset) =>
    `${formatDay(day)} ${formatTime(localTime(savedAt, utcOffset).minute)}`,
  inForce: 'geçerli hesap',
  /** @param {number} count */
  others: (count) => `Diğer ${formatCount(count)} hesap`,
  chooseDue: 'Yılın zekâtı bu olsun',
  dueChosen: 'Yılın zekâtı değişti.',
  deleteYear: 'Yılı sil',
  yearDeleted: 'Zekât yılı silindi.',
  deleteTitle: 'Hesap silinsin mi?',
  deleteBody: 'Hesap geçmişten kaldırılır. Yılın zekâtı, ödemeleriniz ve varlıklarınız değişmez.',
};
