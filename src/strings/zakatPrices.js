import { localTime } from '@ibadet/core/domain/calendar/days.js';
import { TYPED_PRICE_DAYS } from '@ibadet/core/domain/zakat/prices.js';
import { formatPrice } from './amounts.js';
import { nameAsset } from './assets.js';
import { formatDay, formatTime } from './dates.js';
import { formatCount, NO_FIGURE } from './numbers.js';

/**
 * @import { Asset, PriceKey } from '@ibadet/core/domain/zakat/assets.js'
 * @import { Price, Prices } from '@ibadet/core/domain/zakat/prices.js'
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

const MOST_NAMED = 3;

/**
 * @param {Price} price
 * @param {number} utcOffset
 */
function originOf({ typedOn, live }, utcOffset) {
  if (typedOn || !live) return typedOn ? `elle, ${formatDay(typedOn)}` : 'canlı';
  const { day, minute } = localTime(live.fetchedAt, utcOffset);
  return `${formatDay(day)} ${formatTime(minute)}, ${SOURCES[live.source] ?? live.source}`;
}

export const priceText = {
  heading: 'Fiyatlar',
  /**
   * Prices are named one by one only where their origins differ.
   * @param {PriceKey[]} keys
   * @param {Prices} prices
   * @param {boolean} hasOwnPrices
   * @param {number} utcOffset
   */
  origins(keys, prices, hasOwnPrices, utcOffset) {
    /** @type {Map<string, string[]>} */
    const names = new Map();
    for (const key of keys) {
      const origin = prices[key] && originOf(prices[key], utcOffset);
      if (origin) names.set(origin, [...(names.get(origin) ?? []), priceNames[key]]);
    }
    const isOne = names.size === 1 && !hasOwnPrices;
    return [...names]
      .map(([origin, named]) => `${isOne ? 'Fiyatlar' : named.join(', ')}: ${origin}.`)
      .join(' ');
  },
  /** @param {{ of: PriceKey | Asset, days: number }[]} old */
  old(old) {
    const named = old
      .slice(0, MOST_NAMED)
      .map(
        ({ of, days }) =>
          `${typeof of === 'string' ? priceNames[of] : nameAsset(of)} ${formatCount(days)} günlük`,
      );
    const rest =
      old.length > MOST_NAMED ? ` ve ${formatCount(old.length - MOST_NAMED)} fiyat daha` : '';
    return `Eski fiyat: ${named.join(', ')}${rest}. Sonuç yanlış olabilir.`;
  },
  /** @param {PriceKey[]} keys */
  missing: (keys) =>
    `Hesap için gerekli: ${keys.map((key) => priceNames[key]).join(', ')} fiyatı. Elle girebilirsiniz.`,
  asking: 'Fiyatlar alınıyor…',
  none: 'Canlı fiyat alınamadı.',
  notRefreshed: 'Güncellenemedi; son alınan fiyatlar kullanılıyor.',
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
  hint: `TL olarak; altın için 24 ayarı yazın. ${TYPED_PRICE_DAYS} gün sonra canlı fiyata dönülür.`,
  backToLive: 'Canlı fiyata dön',
  willBeLive: 'Kaydettiğinizde canlı fiyat kullanılır.',
  surprisingTitle: 'Fiyat doğru mu?',
  /**
   * @param {PriceKey} key
   * @param {string} value
   * @param {Price} [known]
   */
  surprising: (key, value, known) =>
    `${priceNames[key]} için ${formatPrice(value)} yazdınız${known ? `; bilinen son fiyat ${formatPrice(known.value)}` : ''}.`,
  commaAdvice: 'Küsuratı virgülle yazın: 43,125 gibi.',
};
