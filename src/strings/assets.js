import { daysFrom } from '@ibadet/core/domain/calendar/days.js';
import { kindOf, MAX_ASSETS } from '@ibadet/core/domain/zakat/assets.js';
import { formatDecimal, formatPrice, formatQuantity, unitNames } from './amounts.js';
import { formatDay } from './dates.js';
import { formatCount } from './numbers.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { Line } from '@ibadet/core/domain/zakat/assessment.js'
 * @import { Asset, AssetType } from '@ibadet/core/domain/zakat/assets.js'
 */

/** @type {Record<AssetType, string>} */
export const typeNames = {
  gold: 'Altın',
  silver: 'Gümüş',
  currency: 'Döviz',
  try: 'Türk lirası',
  stock: 'Hisse senedi',
  commodity: 'Emtia',
};

/** @type {Record<string, string | undefined>} */
const SUBTYPE_NAMES = {
  '24k': '24 ayar',
  '22k': '22 ayar',
  '18k': '18 ayar',
  '14k': '14 ayar',
  ziynetCeyrek: 'Ziynet çeyrek',
  ziynetYarim: 'Ziynet yarım',
  ziynetTam: 'Ziynet tam',
  ziynetGremse: 'Ziynet gremse',
  ziynetBesli: 'Ziynet beşli',
  ataCeyrek: 'Ata çeyrek',
  ataYarim: 'Ata yarım',
  ataTam: 'Ata tam',
  ataGremse: 'Ata gremse',
  ataBesli: 'Ata beşli',
  try: 'Nakit ve hesap',
  goods: 'Ticaret malı',
  receivable: 'Alacak',
  USD: 'USD',
  EUR: 'EUR',
  GBP: 'GBP',
  platinum: 'Platin',
  palladium: 'Paladyum',
  other: 'Diğer',
};

/**
 * With a coin's weight.
 * @param {AssetType} type
 * @param {string} subtype
 */
export function nameSubtype(type, subtype) {
  const { grams } = kindOf({ type, subtype });
  const name = SUBTYPE_NAMES[subtype] ?? typeNames[type];
  return grams ? `${name} (${formatDecimal(grams)} g)` : name;
}

/** @param {Asset} asset */
export function nameKind({ type, subtype }) {
  if (['other', 'try'].includes(subtype)) return typeNames[type];
  const name = SUBTYPE_NAMES[subtype] ?? typeNames[type];
  return type === 'gold' ? `${name} altın` : name;
}

/** @param {Asset} asset */
export const nameAsset = (asset) => asset.own?.name || asset.name || nameKind(asset);

/** What counts, and at which value. @type {Record<string, string | undefined>} */
const ADVICE = {
  gold: 'Takılar da sayılır.',
  goods: 'Satmak için aldığınız malları maliyetiyle yazın.',
  receivable: 'Borçlu kabul ediyorsa ya da belgesi varsa sayılır.',
};

/**
 * "50 adet × 1,754 g × 0,916 × 3.000,00 TL", and nothing for lira.
 * @param {Pick<Line, 'asset' | 'price'>} line
 */
export function workingOf({ asset, price }) {
  const { unit, grams, purity } = kindOf(asset);
  if (unit === 'TRY') return '';
  const factors = [
    grams && `${formatDecimal(grams)} g`,
    purity && formatDecimal(purity),
    price && formatPrice(price),
  ];
  return [formatQuantity(asset.quantity, unit), ...factors].filter(Boolean).join(' × ');
}

export const assetText = {
  add: 'Varlık ekle',
  type: 'Tür',
  subtype: 'Çeşit',
  quantity: 'Miktar',
  /** @param {import('@ibadet/core/domain/zakat/assets.js').Unit} unit */
  quantityHint: (unit) => `Birim: ${unitNames[unit]}.`,
  name: 'Ad',
  nameHint: 'İsterseniz: “Bilezikler”, “ASELS” gibi.',
  unitPrice: 'Birim fiyat',
  unitPriceHint: 'Bir adedin bugünkü TL fiyatı. Bunun için canlı fiyat yok.',
  acquiredOn: 'Edinme tarihi',
  acquiredHint: 'Yılı bu tarihten sayılır. Sonradan eklediğinizi ayrı bir varlık olarak girin.',
  acquiredMissing: 'Ne zaman edindiğinizi seçin ya da tarihini yazın.',
  today: 'Bugün',
  overAYear: 'Bir yıldan eski',
  note: 'Not',
  /** @param {number} limit */
  tooLong: (limit) => `En çok ${limit} karakter olabilir.`,
  tooMany: `En çok ${formatCount(MAX_ASSETS)} varlık eklenebilir.`,
  value: 'Değeri',
  /** @param {Pick<Asset, 'type' | 'subtype'>} kind */
  advice: ({ type, subtype }) => ADVICE[subtype] ?? ADVICE[type],
  unsaved: {
    title: 'Kaydetmeden çıkılsın mı?',
    body: 'Bu varlık için yazdıklarınız kaydedilmedi.',
  },
  /** @param {Asset} asset */
  deleted: (asset) => `${nameAsset(asset)} silindi.`,
  missingTitle: 'Böyle bir kayıt yok',
  missing: 'Bu kayıt silinmiş ya da bu cihazda bulunmuyor.',
  backToZakat: 'Zekâta dön',
  /**
   * @param {boolean} isDone
   * @param {Day | null} day
   */
  hawlShown: (isDone, day) =>
    isDone ? 'Yılı doldu' : `Yılı dolmadı${day ? ` · ${assetText.hawlOn(day)}` : ''}`,
  hawlDone: 'havl doldu',
  hawlPending: 'havl bekliyor',
  /** @param {Day} day */
  hawlOn: (day) => `${formatDay(day)} günü dolar`,
  /**
   * @param {Day} pricedOn
   * @param {Day} today
   */
  priceAge(pricedOn, today) {
    const days = daysFrom(pricedOn, today);
    return days > 0 ? `Fiyatı ${formatCount(days)} gün önce girildi` : 'Fiyatı güncel';
  },
};
