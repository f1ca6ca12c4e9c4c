import {
  ACCOUNT_KEY,
  ALMS_KEY,
  CALCULATION_PREFIX,
  DEVICE_KEY,
  isPageKey,
  monthOfKey,
  RATES_KEY,
  SETTINGS_KEY,
  STARTING_DEBT_KEY,
  ZAKAT_KEY,
} from '@ibadet/core/journal/keys.js';
import { MAX_CALCULATIONS } from '@ibadet/core/protocol.js';
import { formatMonth } from './dates.js';
import { formatCount } from './numbers.js';

/** @import { Failure } from '../store/persistence/failures.js' */

/** @type {Record<string, string | undefined>} */
const KEY_NAMES = {
  [SETTINGS_KEY]: 'Ayarlar',
  [STARTING_DEBT_KEY]: 'Başlangıç borçları',
  [DEVICE_KEY]: 'Cihaz tercihleri',
  [ACCOUNT_KEY]: 'Hesap bilgisi',
  [RATES_KEY]: 'Fiyatlar',
  [ALMS_KEY]: 'Fitre ve fidye',
  [ZAKAT_KEY]: 'Zekât',
};

/** @param {string} key */
function nameKey(key) {
  if (key.startsWith(CALCULATION_PREFIX)) return 'Zekât geçmişi';
  const month = isPageKey(key) && monthOfKey(key);
  return month ? formatMonth(month) : (KEY_NAMES[key] ?? 'Diğer kayıtlar');
}

/**
 * Names the parts of the journal that these storage keys hold.
 * @param {readonly string[]} keys
 */
export function nameKeys(keys) {
  const names = [...new Set([...keys].sort().map(nameKey))];
  const rest = names.length > 3 ? ` ve ${names.length - 3} bölüm daha` : '';
  return names.slice(0, 3).join(', ') + rest;
}

export const problemText = {
  /** @param {Failure & { retries: number }} failure */
  saveFailed({ cause, detail, retries }) {
    const what =
      retries > 0 ? `${retries + 1}. denemede de kaydedilemedi` : 'Son değişiklikler kaydedilemedi';
    return cause === 'full'
      ? `${what}: cihazda yer yok. Uygulamayı kapatmadan yer açıp yeniden deneyin.`
      : `${what}. Uygulamayı kapatmadan yeniden deneyin; olmazsa Ayarlar’dan bir yedek kaydedin. Hata: ${detail.slice(0, 80)}`;
  },
  restored:
    'Telefonun belleğinden bazı kayıtlar silinmişti. Uygulamanın sakladığı ikinci kopyadan geri getirildi.',
  keysForgotten:
    'Bazı kayıtlara ulaşılamıyor. Uygulamayı tamamen kapatıp yeniden açın; çoğu zaman geri gelirler. Şimdi açarsanız bu kayıtlar kaybolur.',
  openWithout: 'Yine de aç',
  readFailedTitle: 'Kayıtlar okunamadı',
  readFailed: 'Kayıtlarınıza dokunulmadı. Yeniden deneyin; olmazsa uygulamayı kapatıp açın.',
  notLoadedTitle: 'Bu bölüm yüklenemedi',
  notLoaded: 'Bağlantınızı kontrol edip yeniden deneyin. Kayıtlarınız yerinde duruyor.',
  crashTitle: 'Bir sorun oluştu',
  crash: 'Ekran gösterilemedi. Kayıtlarınız yerinde duruyor.',
  notFoundTitle: 'Sayfa bulunamadı',
  notFound: 'Bu adreste bir sayfa yok.',
  /** @param {string} names */
  damaged: (names) =>
    `Bozulmuş bir kayıt atlandı: ${names}. Diğerleri yerinde; bu bölümü gözden geçirin.`,
  /** @param {string} names */
  unreadable: (names) =>
    `Okunamayan kayıt var: ${names}. Silinmedi, ancak borç sayıları eksik olabilir. Yedeğiniz varsa Ayarlar’dan yükleyin.`,
  /** @param {string} names */
  newer: (names) =>
    `Daha yeni bir sürümle yazılmış kayıt var: ${names}. Görmek ve borca katmak için uygulamayı güncelleyin.`,
  editRefused: {
    locked: 'Bu değişiklik yapılamadı, çünkü ait olduğu kayıt okunamıyor.',
    zakatFull: 'Varlıklara ayrılan yer doldu. Uzun notları kısaltıp yeniden deneyin.',
    historyFull: `Geçmişe en çok ${formatCount(MAX_CALCULATIONS)} hesap yazılabilir; bunun dökümü saklanmadı.`,
  },
  setAside: 'Yeniden gir',
  setAsideTitle: 'Kayıtlar yeniden girilsin mi?',
  /** @param {string} names */
  setAsideBody: (names) =>
    `Şunlar yalnızca okunabilen kayıtlarıyla açılır: ${names}. Boş günlerin namazları, siz işaretleyene kadar borç sayılır. Okunamayan kaydın bir kopyası cihazda saklanır.`,
  setAsideSettings: 'Ardından kaza takibi başlangıcını Ayarlar’da yeniden yazın.',
};
