import { localTime } from '@ibadet/core/domain/calendar/days.js';
import { NISAB_GRAMS } from '@ibadet/core/domain/zakat/assessment.js';
import { formatDecimal, formatMoney, formatPrice } from './amounts.js';
import { formatDay, formatTime } from './dates.js';
import { NO_FIGURE, formatCount } from './numbers.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { PriceKey } from '@ibadet/core/domain/zakat/assets.js'
 * @import { Calculation } from '@ibadet/core/domain/zakat/calculations.js'
 * @import { Price } from '@ibadet/core/domain/zakat/prices.js'
 */

/** @type {Record<PriceKey, string>} */
export const priceNames = {
  gold24Gram: 'Gram altın',
  silverGram: 'Gram gümüş',
  usd: 'Dolar',
  eur: 'Euro',
  gbp: 'Sterlin',
  platinum: 'Gram platin',
  palladium: 'Gram paladyum',
};

/** @type {Record<string, string | undefined>} */
const SOURCES = { truncgil: 'Truncgil' };

export const zakatText = {
  total: 'Toplam',
  nisab: 'Nisab',
  verdicts: { belowNisab: 'Nisab altında', hawlPending: 'Havl henüz dolmadı' },
  aboveNisab: 'Nisaba ulaşıyor',
  calculate: 'Hesapla',
  empty:
    'Hesaplamak için önce altın, döviz ve birikimlerinizi “Varlık ekle” ile girin. Toplamın nisaba ulaşıp ulaşmadığını ve hangisinin üzerinden bir yıl geçtiğini burada görürsünüz.',
  /** @param {PriceKey[]} keys */
  missingPrices: (keys) =>
    `Hesap için gerekli: ${keys.map((key) => priceNames[key]).join(', ')} fiyatı. Elle girebilirsiniz.`,
  /** @param {number} count */
  unsound: (count) =>
    `${formatCount(count)} zekât kaydı okunamıyor ve hesaba katılmıyor. Uygulamayı güncellemeyi deneyin.`,

  debts: 'Borçlar',
  debtsHint: 'Bir yıl içinde ödeyeceğiniz borçlar; toplamdan düşülür.',
  method: 'Havl nasıl sayılsın?',
  methods: { ownYear: 'Her varlık kendi yılıyla', nisabYear: 'Nisab yılıyla' },
  methodsDiffer:
    'İlkinde yalnızca yılı dolan varlıklar sayılır; ikincisinde yılı dolanlar tek başına nisaba ulaşıyorsa, yıl içinde edinilenler de onlara katılır.',
  /** @param {string} due */
  methodDue: (due) => `${formatMoney(due)} zekât`,

  result: 'Sonuç',
  saved: 'Bu hesap geçmişe kaydedildi.',
  notSaved: 'Kaydetmek için “Hesapla”ya dokunun.',
  /**
   * @param {Omit<Calculation, 'savedAt'>} calculation
   * @returns {[string, string][]}
   */
  working: ({ sums, prices, method }) => [
    ['Varlıkların değeri', formatMoney(sums.gross)],
    ['Düşülen borç', formatMoney(sums.debts)],
    ['Borçtan sonra kalan', formatMoney(sums.total)],
    [
      `Nisab (${formatDecimal(NISAB_GRAMS)} g × ${formatPrice(prices.gold24Gram?.value ?? '0')})`,
      formatMoney(sums.nisab),
    ],
    ['Havli dolan, borçtan sonra', formatMoney(sums.eligible)],
    ['Yöntem', zakatText.methods[method]],
    ['%2,5’i alınan tutar', formatMoney(sums.base)],
  ],
  /** @param {string} paid */
  paidLastYear: (paid) =>
    `Son bir hicri yılda ödenen: ${formatMoney(paid)}. Bu tutar hesaptan düşülmedi.`,
};

export const priceText = {
  heading: 'Fiyatlar',
  /**
   * @param {NonNullable<Calculation['live']>} live
   * @param {number} utcOffset
   */
  asOf({ fetchedAt, source }, utcOffset) {
    const { day, minute } = localTime(fetchedAt, utcOffset);
    return `Fiyatlar: ${formatDay(day)} ${formatTime(minute)}, ${SOURCES[source] ?? source}`;
  },
  asking: 'Fiyatlar alınıyor…',
  none: 'Canlı fiyat alınamadı.',
  notRefreshed: 'Güncellenemedi; son alınan fiyatlar kullanılıyor.',
  allTyped: 'Elle girdiğiniz fiyatlar kullanılıyor.',
  /**
   * @param {PriceKey} key
   * @param {Price | undefined} price
   * @returns {[string, string]}
   */
  line: (key, price) => [
    price?.typedOn ? `${priceNames[key]} (elle, ${formatDay(price.typedOn)})` : priceNames[key],
    price ? formatPrice(price.value) : NO_FIGURE,
  ],
  type: 'Fiyatı elle gir',
  which: 'Hangi fiyat?',
  field: 'Fiyat',
  hint: 'TL olarak; örneğin kuyumcunuzun alış fiyatı. Altın için 24 ayarı yazın.',
  backToLive: 'Canlı fiyata dön',
};

export const paymentText = {
  add: 'Ödeme kaydet',
  edit: 'Ödemeyi düzelt',
  amount: 'Tutar',
  amountHint: 'TL olarak.',
  date: 'Ödeme tarihi',
  dateHint: 'Gün.ay.yıl olarak yazın.',
  paid: 'Ödenen',
  left: 'Kalan',
  overpaid: 'Fazla ödenen',
  lastYear: 'Son bir hicri yılda ödenen',
  /** @param {Day | undefined} day */
  towards: (day) => (day ? `${formatDay(day)} hesabı için` : 'Bir hesaba bağlı değil'),
  /** @param {string} amount */
  deleted: (amount) => `${formatMoney(amount)} tutarındaki ödeme silindi.`,
  empty: 'Henüz ödeme yok. Verdiğiniz zekâtı “Ödeme kaydet” ile yazın.',
};

export const historyText = {
  empty:
    'Henüz kayıtlı hesap yok. Zekât ekranında “Hesapla”ya dokunduğunuzda hesap burada saklanır.',
  notSummed: 'Her hesap ayrıdır; tutarlar birbirine eklenmez.',
  details: 'Dökümü gör',
  deleteTitle: 'Hesap silinsin mi?',
  /** @param {number} payments */
  deleteBody: (payments) =>
    payments > 0
      ? `Bu hesaba yazdığınız ${formatCount(payments)} ödeme silinmez; Ödemeler’de kalır.`
      : 'Hesap geçmişten kaldırılır. Varlıklarınız değişmez.',
};
