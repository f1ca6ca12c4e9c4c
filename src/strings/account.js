import { MAX_ACCOUNT_BYTES } from '@ibadet/core/protocol.js';
import { formatDay, formatTime } from './dates.js';

/**
 * @import { SignInFailure } from '../store/services.js'
 * @import { SyncProblem, SyncStatus } from '../store/sync/syncStatus.js'
 */

export const accountText = {
  heading: 'Hesap',
  hint: 'İsterseniz kayıtlarınız buluta yedeklenir ve cihazlarınız arasında eşitlenir.',
  restoreHint: 'Daha önce giriş yaptıysanız kayıtlarınız buluttan gelir.',
  signIn: 'Google ile giriş yap',
  signingIn: 'Giriş yapılıyor…',
  /** @type {Record<SignInFailure | 'notSetUp', string>} */
  failures: {
    notSetUp: 'Bu sürümde Google ile giriş kurulmamış. Yedek dosyasını kullanabilirsiniz.',
    cancelled: 'Giriş iptal edildi. Kayıtlarınız bu cihazda duruyor.',
    refused: 'Google girişi kabul etmedi. Yeniden ya da başka bir hesapla deneyin.',
    offline: 'Bağlantı kurulamadı. İnternetinizi kontrol edip yeniden deneyin.',
    noPlayServices: 'Giriş için Google Play Hizmetleri gerekiyor; bu telefonda yok ya da eski.',
    popupBlocked: 'Tarayıcı giriş penceresini engelledi. İzin verip yeniden deneyin.',
  },

  /** @param {SyncStatus['syncedAt']} time */
  lastSync: (time) =>
    `Son eşitleme: ${time ? `${formatDay(time.day)} ${formatTime(time.minute)}` : 'henüz yok'}`,
  running: 'Eşitleniyor',
  restoring: 'Kayıtlarınız indiriliyor; sayılar henüz eksik',
  waiting: 'Gönderilmeyi bekleyen değişiklikler var.',
  upToDate: 'Bütün kayıtlarınız bulutta.',
  nothingFound: 'Bu hesapta kayıt yok. Geri dönüp yeni bir defter başlatabilirsiniz.',
  /** @type {Record<SyncProblem | 'restoreLeft', string>} */
  problems: {
    offline: 'Bağlantı yok. Hiçbir kayıt kaybolmaz; bağlantı gelince eşitleme sürer.',
    server: 'Sunucu yanıt veremiyor. Hiçbir kayıt kaybolmaz; yeniden denenecek.',
    busy: 'Çok sık istek gönderildi. Kısa bir süre sonra yeniden denenecek.',
    full: `Buluttaki ${MAX_ACCOUNT_BYTES / 1e6} MB’lık yeriniz doldu; yeni kayıtlar gönderilemiyor.`,
    recordTooLarge: 'Bir zekât hesabı gönderilemeyecek kadar büyük. Diğer kayıtlar bulutta.',
    signInAgain: 'Oturumunuz sona erdi. Eşitlemek için yeniden giriş yapın.',
    appOutdated: 'Daha yeni bir sürümle yazılmış kayıt var. Uygulamayı güncelleyin.',
    restoreLeft: 'Kayıtlarınızın hepsi inmedi; sayılar eksik. Kalanı için yeniden giriş yapın.',
    storage: 'Cihazdaki bir hata yüzünden eşitlenemedi. Yeniden denenecek.',
  },
  syncNow: 'Şimdi eşitle',
  signOut: 'Çıkış yap',
  signedOut: 'Çıkış yaptınız. Kayıtlarınız bu cihazda duruyor.',

  deleteCloud: 'Buluttaki verileri sil',
  deleteQuestion: {
    title: 'Buluttaki veriler silinsin mi?',
    body: 'Sunucudaki bütün kayıtlarınız silinir ve bütün cihazlarınızda eşitleme durur. Cihazlarınızdaki kayıtlar kalır.',
  },
  deleted: 'Buluttaki veriler silindi. Kayıtlarınız bu cihazda duruyor.',
  notDeleted:
    'Sunucudan yanıt alınamadı; veriler silinmemiş olabilir. Bağlantınızı kontrol edip yeniden deneyin.',
  deletedElsewhere:
    'Buluttaki verileriniz silindiği için eşitleme durdu. Kayıtlarınız bu cihazda duruyor.',

  meetTitle: 'Kayıtlar birleştirilsin mi?',
  merges: 'Buluttaki kayıtlar bu cihazdakilerle birleştirilir; hiçbiri silinmez.',
  inCloud: 'Buluttaki',
  inAccount: 'Hesabınızda',

  newcomerTitle: 'Bu cihazdaki kayıtlar kimin?',
  /** @param {string} owner @param {string} newcomer */
  newcomerBody: (owner, newcomer) =>
    `Buradaki defter ${owner} hesabıyla kullanılmış. Siz ${newcomer} ile giriş yaptınız.`,
  answers: {
    afresh: { label: 'Başkasının', hint: 'Bu cihazdan silinsin, benim defterim açılsın.' },
    upload: { label: 'Benim', hint: 'Bu hesaba yüklensin.' },
  },
  chooseAnswer: 'Devam etmek için birini seçin.',
  notInCloud: 'Bu kayıtların hepsi bulutta değil. Silmeden önce bir yedek kaydedin.',
  isInCloud: 'Kayıtlar sahibinin hesabında duruyor.',
  isSaved: 'Yedek dosyasını sakladığınızdan eminseniz onaylayın.',
  notRemoved: 'Kayıtlar cihazdan silinemedi. Yeniden deneyin.',
};
