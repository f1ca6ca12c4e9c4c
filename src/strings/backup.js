import { DEBT_KINDS } from '@ibadet/core/domain/debt/debts.js';
import { DUE_PRAYERS } from '@ibadet/core/domain/prayer/prayers.js';
import { MAX_BACKUP_BYTES } from '@ibadet/core/journal/backupFile.js';
import { formatDay } from './dates.js';
import { nameOfDebt } from './debt.js';
import { formatCount } from './numbers.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { Topic } from '@ibadet/core/journal/joining.js'
 * @import { Replaced } from '@ibadet/core/journal/kinds/replaced.js'
 * @import { LoadRefusal } from '../store/subjects/backup.js'
 * @import { JoinPreview } from '../store/subjects/joinPreview.js'
 */

const NOTHING_CHANGED = 'Kayıtlarınız değişmedi.';

/**
 * @param {number} prayers
 * @param {number} fasts
 */
const prayersAndFasts = (prayers, fasts) =>
  `${formatCount(prayers)} namaz, ${formatCount(fasts)} oruç`;

/**
 * Six equal prayer debts, as an estimate gives, are named once.
 * @param {Replaced} figures
 */
function debtsLine(figures) {
  const isEven = DUE_PRAYERS.every(
    (prayer) => prayer in figures && figures[prayer] === figures.sabah,
  );
  const named = DEBT_KINDS.filter((kind) => kind in figures && (!isEven || kind === 'fast')).map(
    (kind) => `${nameOfDebt(kind)} ${formatCount(figures[kind] ?? 0)}`,
  );
  const all = isEven ? [`Her vakit ${formatCount(figures.sabah ?? 0)}`, ...named] : named;
  return all.length > 0 ? `Başlangıç borcu: ${all.join(', ')}` : '';
}

/** @param {Replaced} figures */
const startLine = ({ trackingStart }) =>
  trackingStart ? `Takip başlangıcı: ${formatDay(trackingStart)}` : '';

export const backupText = {
  heading: 'Yedek',
  file: 'Yedek dosyası',
  fileHint: 'Dosya genellikle İndirilenler klasöründe durur.',
  save: 'Yedeği kaydet',
  load: 'Yedekten yükle',
  keptOnPhone:
    'Kayıtlarınız bu telefonda saklanır; telefonun yedeklemesi açıksa onunla da yedeklenir. Telefon değiştirmeden önce bir yedek kaydedin.',
  keptInBrowser:
    'Kayıtlarınız yalnızca bu tarayıcıda saklanır; site verilerini silerseniz onlar da silinir. Ara sıra bir yedek kaydedin.',
  alsoInCloud:
    'Kayıtlarınız bu cihazda ve hesabınızda saklanır. İsterseniz dosya olarak da bir yedek kaydedin.',
  /** @param {string} name */
  downloading: (name) => `Yedek hazır. İndirilenler arasında “${name}” adıyla bulabilirsiniz.`,
  savedPartial:
    'Bu yedek eksik, çünkü defterinizin bir bölümü bu cihazda yok. Eski yedeğinizi silmeyin.',
  saveFailed: 'Yedek dosyası oluşturulamadı. Cihazda yer olduğundan emin olup yeniden deneyin.',

  loadTitle: 'Yedek yüklensin mi?',
  /** @param {Day | null} savedOn */
  inFile: (savedOn) => (savedOn ? `${formatDay(savedOn)} tarihli yedekte` : 'Bu yedekte'),
  /**
   * @param {string} place
   * @param {JoinPreview['summary']} summary
   */
  contents(place, { span, dayCount, prayers, makeUps, fasts }) {
    if (!span) return `${place} işaretlenmiş bir gün yok.`;
    const dates = [...new Set([span.first, span.last])].map(formatDay).join(' – ');
    const counts = /** @type {const} */ ([
      [prayers, 'vakit namaz'],
      [makeUps, 'kaza namazı'],
      [fasts, 'oruç'],
    ])
      .filter(([count]) => count > 0)
      .map(([count, name]) => `${formatCount(count)} ${name}`);
    const days = `${place} ${formatCount(dayCount)} günün kaydı var (${dates})`;
    return counts.length > 0 ? `${days}: ${counts.join(', ')}.` : `${days}.`;
  },
  /** @param {JoinPreview['zakat']} zakat */
  zakatContents: ({ assets, calculations, payments }) =>
    assets + calculations + payments > 0
      ? ` Zekât: ${formatCount(assets)} varlık, ${formatCount(calculations)} hesap, ${formatCount(payments)} ödeme.`
      : '',
  /** @param {string} names */
  damaged: (names) => `Yedekte bozulmuş kayıt var: ${names}. Yalnızca sağlam kayıtlar yüklenir.`,
  merges: 'Yedek buradaki kayıtlarla birleştirilir. Daha yeni kayıtlarınız silinmez.',
  addsNothing: 'Bu yedekteki her şey defterinizde zaten var.',
  partialFile: 'Bu yedek eksik bir defterden alınmış; borç sayıları yanlış olabilir.',
  bringBack: 'Silinenleri geri getir',
  /** @param {number} count */
  deletedSince: (count) => `Bu yedekte, sonradan silinmiş ${formatCount(count)} kayıt var.`,

  /** @type {Record<Topic, string>} */
  topics: {
    debts: 'Başlangıç borcu iki tarafta farklı. Hangisi geçerli olsun?',
    start: 'Takip başlangıcı iki tarafta farklı. Hangisi geçerli olsun?',
  },
  onDevice: 'Bu cihazdaki',
  inBackup: 'Yedekteki',
  /**
   * @param {Topic} topic
   * @param {Replaced} figures
   * @param {JoinPreview['before']} debt
   */
  option: (topic, figures, debt) =>
    `${(topic === 'debts' ? debtsLine : startLine)(figures)}\nKalan borç: ${prayersAndFasts(debt.prayers, debt.fasts)}`,
  loserReplaced:
    'Seçtiğiniz, bütün cihazlarınızda ötekinin yerine geçer. Öteki saklanır; Kaza borcu ekranından geri getirebilirsiniz. Diğer kayıtlar birleştirilir.',
  /** @param {Replaced} figures */
  figures: (figures) => [debtsLine(figures), startLine(figures)].filter(Boolean).join('\n'),
  replaced: {
    row: 'Önceki değerleri geri getir',
    title: 'Önceki değerler geri getirilsin mi?',
    /** @param {string} figures */
    body: (figures) =>
      `${figures}\n\nBunlar bütün cihazlarınızda şimdikilerin yerine geçer. Şimdikiler de saklanır.`,
    done: 'Önceki değerler geri getirildi.',
  },

  restoreLeft: 'Kayıtlarınızın hepsi inmedi; sayılar eksik. Kalanı için yeniden giriş yapın.',
  partialJournal: 'Geri yükleme tamamlanmadı; sayılar eksik. Ayarlar’dan tam bir yedek yükleyin.',
  acceptPartial: 'Eksik kayıtlarla devam et',
  acceptQuestion: {
    title: 'Eksik kayıtlarla devam edilsin mi?',
    body: 'Uyarı kalkar. Kaydı gelmeyen günler, siz işaretleyene kadar borç sayılır. Tam bir yedeği sonradan da yükleyebilirsiniz.',
  },

  noRoom: `Bu yedek cihaza sığmıyor, çünkü uygulamaya ayrılan yer yetmiyor. ${NOTHING_CHANGED}`,
  loaded: 'Yedek yüklendi.',
  loadedUnsaved: 'Yedek açıldı ama cihaza kaydedilemedi. Dosyayı silmeyin.',

  /** @type {Record<LoadRefusal, string>} */
  refusals: {
    tooLarge: `Dosya çok büyük; bir yedek en çok ${MAX_BACKUP_BYTES / 1e6} MB olabilir. ${NOTHING_CHANGED}`,
    empty: `Dosya boş. ${NOTHING_CHANGED}`,
    cutOff: `Yedek yarıda kesilmiş. Dosyayı yeniden indirin ya da yeniden gönderin. ${NOTHING_CHANGED}`,
    broken: `Yedeğin içeriği bozulmuş. Dosyanın değiştirilmemiş hâlini seçin. ${NOTHING_CHANGED}`,
    foreign: `Bu dosya bir İbadet Defteri yedeği değil. ${NOTHING_CHANGED}`,
    newer: `Bu yedek uygulamanın daha yeni bir sürümüyle alınmış. Önce uygulamayı güncelleyin. ${NOTHING_CHANGED}`,
    appOutdated: `Bu cihazda daha yeni bir sürümle yazılmış kayıt var. Önce uygulamayı güncelleyin. ${NOTHING_CHANGED}`,
    unreadable: `Dosya açılamadı. Cihaza indirip yeniden seçin. ${NOTHING_CHANGED}`,
  },
};
