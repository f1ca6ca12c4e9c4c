import { DUE_PRAYERS } from '@ibadet/core/domain/prayer/prayers.js';
import { MAX_BACKUP_BYTES } from '@ibadet/core/journal/backupFile.js';
import { formatDay } from './dates.js';
import { formatCount } from './numbers.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { BackupPreview, LoadRefusal } from '../store/subjects/backup.js'
 */

const NOTHING_CHANGED = 'Kayıtlarınız değişmedi.';

/** @param {number} prayers @param {number} fasts */
const prayersAndFasts = (prayers, fasts) =>
  `${formatCount(prayers)} namaz, ${formatCount(fasts)} oruç`;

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
  saveFailed: 'Yedek dosyası oluşturulamadı. Cihazda yer olduğundan emin olup yeniden deneyin.',

  loadTitle: 'Yedek yüklensin mi?',
  /** @param {Day | null} savedOn */
  inFile: (savedOn) => (savedOn ? `${formatDay(savedOn)} tarihli yedekte` : 'Bu yedekte'),
  /** @param {string} place @param {BackupPreview['summary']} summary */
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
  /** @param {BackupPreview['zakat']} zakat */
  zakatContents: ({ assets, calculations, payments }) =>
    assets + calculations + payments > 0
      ? ` Zekât: ${formatCount(assets)} varlık, ${formatCount(calculations)} hesap, ${formatCount(payments)} ödeme.`
      : '',
  /** @param {string} names */
  damaged: (names) => `Yedekte bozulmuş kayıt var: ${names}. Yalnızca sağlam kayıtlar yüklenir.`,
  merges: 'Yedek buradaki kayıtlarla birleştirilir. Daha yeni kayıtlarınız silinmez.',
  addsNothing: 'Bu yedekteki her şey defterinizde zaten var.',
  whichBasis: 'Başlangıç borcu ya da takip başlangıcı iki tarafta farklı. Hangisi geçerli olsun?',
  chooseBasis: 'Devam etmek için birini seçin.',
  onDevice: 'Bu cihazdaki',
  inBackup: 'Yedekteki',
  /** @param {BackupPreview['outcomes'][number]} outcome */
  basis({ trackingStart, startingDebts, debt }) {
    const prayers = DUE_PRAYERS.reduce((sum, prayer) => sum + startingDebts[prayer], 0);
    return [
      `Takip başlangıcı: ${trackingStart ? formatDay(trackingStart) : 'yok'}`,
      `Başlangıç borcu: ${prayersAndFasts(prayers, startingDebts.fast)}`,
      `Kalan borç: ${prayersAndFasts(debt.prayers, debt.fasts)}`,
    ].join('\n');
  },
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
