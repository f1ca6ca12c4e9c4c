import { MAX_ACCOUNT_BYTES } from '@ibadet/core/protocol.js';
import { formatDay, formatTime } from './dates.js';

/**
 * @import { SignInFailure } from '../store/services.js'
 * @import { SyncProblem } from '../store/sync/problems.js'
 * @import { SyncStatus } from '../store/sync/syncStatus.js'
 */

export const accountText = {
  heading: 'Hesap',
  hint: 'İsterseniz kayıtlarınız buluta yedeklenir ve cihazlarınız arasında eşitlenir.',
  restoreHint: 'Daha önce giriş yaptıysanız kayıtlarınız buluttan gelir.',
  signIn: { google: 'Google ile giriş yap', apple: 'Apple ile giriş yap' },
  signingIn: 'Giriş yapılıyor…',
  inPopup: 'Açılan pencerede devam edin. Kapattıysanız yeniden dokunun.',
  popup: {
    title: 'Google ile doğrulama',
    preparing: 'Google’a bağlanılıyor…',
    ready: 'Hesabınızı seçeceğiniz bir pencere açılacak.',
    next: 'Devam',
  },
  /** @type {Record<SignInFailure | 'notSetUp' | 'noRoom', string>} */
  failures: {
    notSetUp: 'Bu sürümde giriş kurulmamış. Yedek dosyasını kullanabilirsiniz.',
    noRoom: 'Buradaki defteri saklayacak yer yok. Hiçbir şey değişmedi; başka bir cihazdan girin.',
    cancelled: 'Giriş iptal edildi. Kayıtlarınız bu cihazda duruyor.',
    refused: 'Giriş kabul edilmedi. Yeniden ya da başka bir hesapla deneyin.',
    notLoaded: 'Giriş bölümü yüklenemedi. Biraz sonra ya da uygulamayı yeniden açıp deneyin.',
    otherAccount: 'Başka bir hesap seçtiniz. Hiçbir şey silinmedi.',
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
  /** @type {Record<SyncProblem, string>} */
  problems: {
    offline: 'Bağlantı yok. Hiçbir kayıt kaybolmaz; bağlantı gelince eşitleme sürer.',
    server: 'Sunucu yanıt veremiyor. Hiçbir kayıt kaybolmaz; yeniden denenecek.',
    busy: 'Çok sık istek gönderildi. Kısa bir süre sonra yeniden denenecek.',
    full: `Buluttaki ${MAX_ACCOUNT_BYTES / 1e6} MB’lık yeriniz doldu; yeni kayıtlar gönderilemiyor.`,
    recordTooLarge: 'Bir zekât hesabı gönderilemeyecek kadar büyük. Diğer kayıtlar bulutta.',
    signInAgain: 'Oturumunuz sona erdi. Eşitlemek için yeniden giriş yapın.',
    appOutdated: 'Daha yeni bir sürümle yazılmış kayıt var. Uygulamayı güncelleyin.',
    noRoom: 'Hesabınızdaki kayıtlar bu cihaza sığmıyor; yer yetmediği için indirilmedi.',
    storage: 'Cihazdaki bir hata yüzünden eşitlenemedi. Yeniden denenecek.',
  },
  syncNow: 'Şimdi eşitle',
  signOut: 'Çıkış yap',
  unsentQuestion: {
    title: 'Yine de çıkış yapılsın mı?',
    body: 'Bazı kayıtlarınız henüz buluta gönderilmedi. Bu cihazda kalırlar, ancak siz yeniden giriş yapana kadar diğer cihazlarınıza ulaşmazlar.',
  },
  signedOut: 'Çıkış yaptınız. Kayıtlarınız bu cihazda duruyor.',

  deleteCloud: 'Buluttaki verileri sil',
  deleteQuestion: {
    title: 'Buluttaki veriler silinsin mi?',
    body: 'Sunucudaki bütün kayıtlarınız silinir ve bütün cihazlarınızda eşitleme durur. Cihazlarınızdaki kayıtlar kalır.',
  },
  deleted: 'Buluttaki veriler silindi. Kayıtlarınız bu cihazda duruyor.',
  notDeleted:
    'Sunucudan yanıt alınamadı; veriler silinmemiş olabilir. Bağlantınızı kontrol edip yeniden deneyin.',
  notCopied:
    'Buluttaki kayıtlar bu cihaza kaydedilemediği için silinmedi. Yer açıp yeniden deneyin.',
  deleteAccount: 'Hesabımı sil',
  /** @param {string} email */
  deleteAccountQuestion: (email) => ({
    title: 'Hesabınız silinsin mi?',
    body: `İbadet Defteri hesabınız (${email}) ve buluttaki bütün kayıtlarınız kalıcı olarak silinir. Cihazlarınızdaki kayıtlar kalır. Doğrulama için bir kez daha giriş istenecek.`,
  }),
  deleting: 'Siliniyor…',
  accountDeleted: 'Hesabınız silindi. Kayıtlarınız bu cihazda duruyor.',
  userLeft: 'Buluttaki kayıtlar silindi, ancak hesap silinemedi. Yeniden deneyin.',
  deletedElsewhere:
    'Buluttaki verileriniz silindiği için eşitleme durdu. Kayıtlarınız bu cihazda duruyor.',

  uploadQuestion: {
    title: 'Kayıtlar buluta yüklensin mi?',
    body: 'Bu hesabın buluttaki verileri daha önce silinmiş. Onaylarsanız bu cihazdaki kayıtlar yüklenir.',
  },
  joinTitle: 'Kayıtlar birleştirilsin mi?',
  inCloud: 'Buluttaki',
  inAccount: 'Hesabınızda',

  newcomerTitle: 'Bu cihazdaki kayıtlar kimin?',
  /**
   * @param {string} owner
   * @param {string} newcomer
   */
  newcomerBody: (owner, newcomer) =>
    `Buradaki defter ${owner} hesabıyla kullanılmış. Siz ${newcomer} ile giriş yaptınız.`,
  answers: {
    afresh: {
      label: 'Başkasının',
      hint: 'Sahibi yeniden girene kadar saklansın, benim defterim açılsın.',
    },
    upload: { label: 'Benim', hint: 'Bu hesaba yüklensin.' },
  },
  nothingErased: 'Hangisini seçerseniz seçin, hiçbir kayıt silinmez.',
};

/** @type {Record<string, string | undefined>} */
const DELETION_FAILURES = {
  ...accountText.failures,
  cancelled: 'Doğrulama iptal edildi. Hiçbir şey silinmedi.',
  offline: accountText.notDeleted,
  noRoom: accountText.notCopied,
  storage: accountText.notCopied,
  userLeft: accountText.userLeft,
};

/** @param {string} cause */
export const wordDeletionFailure = (cause) => DELETION_FAILURES[cause] ?? accountText.notDeleted;
