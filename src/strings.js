import { dateOf, monthNumberOf, weekdayOf, yearOf } from './domain/days.js';
import {
  EARLIEST_TRACKING_YEAR,
  MAX_STARTING_DEBT,
  MAX_TYPED_LENGTH,
} from './domain/typedInput.js';

/**
 * @import { Day, Month } from './domain/days.js'
 * @import { HijriDate, HijriMonth } from './domain/hijri.js'
 */

export const MONTHS = [
  'Ocak',
  'Şubat',
  'Mart',
  'Nisan',
  'Mayıs',
  'Haziran',
  'Temmuz',
  'Ağustos',
  'Eylül',
  'Ekim',
  'Kasım',
  'Aralık',
];
export const HIJRI_MONTHS = [
  'Muharrem',
  'Safer',
  'Rebiülevvel',
  'Rebiülahir',
  'Cemaziyelevvel',
  'Cemaziyelahir',
  'Recep',
  'Şaban',
  'Ramazan',
  'Şevval',
  'Zilkade',
  'Zilhicce',
];
const SHORT_HIJRI_MONTHS = [
  'Muh',
  'Saf',
  'R.ev',
  'R.ah',
  'C.ev',
  'C.ah',
  'Rec',
  'Şab',
  'Ram',
  'Şev',
  'Z.ka',
  'Z.hi',
];
const WEEKDAYS = ['Pazartesi', 'Salı', 'Çarşamba', 'Perşembe', 'Cuma', 'Cumartesi', 'Pazar'];
export const SHORT_WEEKDAYS = ['Pzt', 'Sal', 'Çar', 'Per', 'Cum', 'Cmt', 'Paz'];

/** @param {number} count */
export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, '.');

/** @param {Month} month */
export const formatMonth = (month) => `${MONTHS[monthNumberOf(month) - 1]} ${yearOf(month)}`;

/** @param {Day} day */
export const formatDay = (day) => `${dateOf(day)} ${formatMonth(day)}`;

/** @param {Day} day */
export const formatDayWithWeekday = (day) => `${formatDay(day)}, ${WEEKDAYS[weekdayOf(day)]}`;

/** @param {Day} day */
export const formatDayOfYear = (day) => `${dateOf(day)} ${MONTHS[monthNumberOf(day) - 1]}`;

/** @param {Day} day */
export const formatTypedDay = (day) => day.split('-').reverse().join('.');

/** @param {HijriMonth} hijri */
const formatHijriMonth = ({ year, month }) => `${HIJRI_MONTHS[month - 1]} ${year}`;

/** @param {HijriDate} hijri */
export const formatHijri = (hijri) => `${hijri.date} ${formatHijriMonth(hijri)}`;

/** @param {HijriDate} hijri */
export const formatShortHijri = ({ month, date }) => `${date} ${SHORT_HIJRI_MONTHS[month - 1]}`;

/** "Recep – Şaban 1448", naming each year once. @param {HijriMonth[]} months */
export const formatHijriSpan = (months) =>
  months
    .map((hijri, index) =>
      months[index + 1]?.year === hijri.year
        ? HIJRI_MONTHS[hijri.month - 1]
        : formatHijriMonth(hijri),
    )
    .join(' – ');

export const common = {
  appName: 'İbadet Defteri',
  back: 'Geri',
  cancel: 'Vazgeç',
  done: 'Tamam',
  save: 'Kaydet',
  undo: 'Geri al',
  retry: 'Yeniden dene',
  goHome: 'Bugüne dön',
  loading: 'Yükleniyor',
  menu: 'Menü',
  closeMenu: 'Menüyü kapat',
};

export const screenTitles = {
  Today: 'Bugün',
  Calendar: 'Takvim',
  Day: 'Günün kaydı',
  Debt: 'Kaza borcu',
  Fasting: 'Oruç',
  Settings: 'Ayarlar',
  Guide: 'Rehber',
  NotFound: 'Sayfa bulunamadı',
};

export const debtNames = {
  sabah: 'Sabah',
  ogle: 'Öğle',
  ikindi: 'İkindi',
  aksam: 'Akşam',
  yatsi: 'Yatsı',
  vitir: 'Vitir',
  fast: 'Oruç',
};

export const prayerText = {
  /** What each toggle shows, and what a screen reader calls it. */
  parts: {
    sabahSunnah: ['Sünnet', 'Sabah sünnet'],
    sabahFarz: ['Farz', 'Sabah farz'],
    ogleFirstSunnah: ['Sünnet', 'Öğle ilk sünnet'],
    ogleFarz: ['Farz', 'Öğle farz'],
    ogleLastSunnah: ['Sünnet', 'Öğle son sünnet'],
    cuma: ['Cuma namazı', 'Cuma namazı'],
    ikindiSunnah: ['Sünnet', 'İkindi sünnet'],
    ikindiFarz: ['Farz', 'İkindi farz'],
    aksamFarz: ['Farz', 'Akşam farz'],
    aksamSunnah: ['Sünnet', 'Akşam sünnet'],
    yatsiFirstSunnah: ['Sünnet', 'Yatsı ilk sünnet'],
    yatsiFarz: ['Farz', 'Yatsı farz'],
    yatsiLastSunnah: ['Sünnet', 'Yatsı son sünnet'],
    vitir: ['Vitir', 'Vitir namazı'],
  },
  /** @param {number} count */
  rakats: (count) => `${count} rekât`,
  vacip: 'vacip',
  ogleInstead: 'Cuma yerine öğle farzını kıldım',
  tickAll: 'Farzları ve vitri kıldım',
};

export const dayText = {
  previous: 'Önceki gün',
  next: 'Sonraki gün',
  future: 'Bu gün henüz gelmedi; günü gelince işaretleyebilirsiniz.',
  unreadable: 'Bu ayın kayıtları okunamadığı için gün değiştirilemiyor.',
  untracked: 'Bu gün kaza takibinden önce; boş kalan namazlar borç sayılmaz.',
  firstDay: 'Takip bugün başladı. Bugün kıldığınız namazları işaretleyin.',
  lastNight: 'Dünün yatsısı',
  lastNightHint: 'Yatsı ve vitir imsak vaktine kadar kılınabilir.',
  tickedYesterday: 'Dün için işaretlendi.',
  exempt: 'Özel hâl',
  exemptHint: 'Bu günün kılınmayan namazları borç sayılmaz.',
  impossibleTitle: 'Böyle bir gün yok',
  impossible:
    'Bu tarih takvimde bulunmuyor. Takvim, 14 Mart 1937 ile 16 Kasım 2077 arasını kapsar.',
  clockTitle: 'Cihazın tarihini denetleyin',
  questions: {
    whichDay: {
      title: 'Hangi gün için?',
      body: 'Saat gece yarısını geçti ve dünün yatsısı ya da vitri henüz işaretlenmedi.',
      answers: ['Dün için', 'Bugün için'],
    },
    fastCompleted: {
      title: 'Oruç iftara kadar tamamlandı mı?',
      body: 'Özel hâl iftardan önce başladıysa oruç “Mazeretli” olarak kaydedilir.',
      answers: ['Evet', 'Hayır'],
    },
  },
};

export const fastText = {
  statuses: { kept: 'Tuttum', missed: 'Tutmadım', excused: 'Mazeretli', madeUp: 'Kaza tuttum' },
  outcomes: {
    kept: 'Tutulan',
    missed: 'Tutulmayan',
    excused: 'Mazeretli',
    madeUp: 'Kaza',
    unrecorded: 'İşaretsiz',
  },
  restrictions: {
    ramazan: 'Ramazan’da kaza orucu tutulmaz.',
    ramazanFeast: 'Ramazan Bayramı’nın ilk günü oruç tutulmaz.',
    sacrificeFeast: 'Kurban Bayramı’nın dört gününde oruç tutulmaz.',
  },
  countsAsExcused: 'Özel hâl nedeniyle bu gün “Mazeretli” sayılır.',
  /** @param {HijriDate} hijri */
  markedUnder: (hijri) => `Bu kayıt ${formatHijri(hijri)} için yapıldı ve o tarihe göre sayılır.`,
  openSummary: 'Aylık özet',
  monthPicker: 'Hicri ay',
  yearPicker: 'Hicri yıl',
  ramazan: 'Ramazan',
  /** @param {HijriMonth} month @param {number} fasted @param {number} length */
  ring: (month, fasted, length) => `${formatHijriMonth(month)}: ${fasted}/${length} gün`,
  /** @param {number} length */
  ofDays: (length) => `/ ${length} gün`,
  days: 'Ayın günleri',
  /** @param {number} year */
  year: (year) => `${year} yılı`,
  noRecord: 'Kayıt yok',
  /** @param {string} month @param {string[]} counts */
  monthSummary: (month, counts) => `${month} ayı: ${counts.join(', ') || 'kayıt yok'}`,
};

export const debtText = {
  /** @param {number} count */
  badge: (count) => `Kaza borcu: ${formatCount(count)}`,
  /** @param {string} name @param {number} count */
  owed: (name, count) => `${name} borcu: ${formatCount(count)}`,
  total: 'Kalan kaza namazı',
  /** @param {number} count */
  madeUpTodayTotal: (count) => `Bugün ${formatCount(count)} kaza kılındı`,
  addMakeUp: '+1 kaza kılındı',
  starting: 'Başlangıç',
  missed: 'Kaçan',
  prayed: 'Kılınan',
  fasted: 'Tutulan',
  today: 'Bugün',
  /** @param {string} name */
  spoken: (name) => ({
    addMakeUp: `${name}: +1 kaza kılındı`,
    undo: `${name}: geri al`,
    starting: `${name}: başlangıç borcu`,
  }),
  /** @param {number} count */
  surplus: (count) => `Kazaların ${formatCount(count)} tanesi o gün borç olmadığı için düşülmedi.`,
  hint: 'Bugünün namazı, vakti geçtikten sonra kılınsa da Bugün ekranında işaretlenir.',
  /** @param {string} name */
  nothingOwed: (name) => `${name} borcunuz yok. Bugünün namazını Bugün ekranında işaretleyin.`,
  fastHint: 'Kaza orucunu, tuttuğunuz günü “Kaza tuttum” diye işaretleyerek kaydedin.',
  startingField: 'Başlangıç borcu',
  startingHint: 'Takibe başlamadan önceki borcunuz. Örnek: 1.250',
  /** @type {Record<import('./domain/typedInput.js').CountCause, string>} */
  refusals: {
    empty: 'Alan boş. Bir sayı yazın; borcunuz yoksa 0 yazın.',
    tooLong: `Yazı çok uzun; en çok ${MAX_TYPED_LENGTH} karakter olabilir.`,
    negative: 'Borç eksi olamaz. 0 ya da daha büyük bir sayı yazın.',
    fraction: 'Borç tam sayı olmalı; küsurat yazılamaz. Binleri noktayla ayırın: 12.500.',
    grouping: 'Basamakların ayrılışı anlaşılamadı. 12500 ya da 12.500 gibi yazın.',
    notNumber: 'Sayıyı yalnızca rakamla yazın. Örnek: 10.',
    tooLarge: `Başlangıç borcu en çok ${formatCount(MAX_STARTING_DEBT)} olabilir.`,
  },
};

export const calendarText = {
  previous: 'Önceki ay',
  next: 'Sonraki ay',
  /** @param {number} count */
  prayedTimes: (count) => `${count}/5 vakit`,
  unreadable: 'kayıt okunamadı',
  /** @param {string} status */
  fast: (status) => `oruç: ${status}`,
  dotOrder: 'Noktalar sırayla: sabah, öğle, ikindi, akşam, yatsı.',
  dots: {
    prayed: 'Kılındı',
    missed: 'Kılınmadı',
    vitirMissed: 'Vitir eksik',
    exempt: 'Özel hâl',
    open: 'Borç değil',
  },
};

export const profileText = {
  gender: 'Cinsiyet',
  genders: { male: 'Erkek', female: 'Kadın' },
  genderHint: 'Erkeklere Cuma namazı, kadınlara özel hâl seçeneği gösterilir.',
  genderMissing: 'Başlamak için cinsiyetinizi seçin.',
  city: 'Şehir',
  noCity: 'Seçilmedi',
  abroad: 'Yurt dışı',
};

export const settingsText = {
  theme: 'Tema',
  themes: { system: 'Sistem', light: 'Açık', dark: 'Koyu' },
  hijriOffset: 'Hicri tarih düzeltmesi',
  offsets: { back: '1 gün geri', none: 'Düzeltme yok', forward: '1 gün ileri' },
  /** @param {HijriDate} hijri */
  hijriToday: (hijri) => `Bugün: ${formatHijri(hijri)}`,
  trackingStart: 'Kaza takibi başlangıcı',
  trackingHint:
    'Bu günden itibaren işaretlenmeyen farzlar ve vitir borç sayılır. Gün.ay.yıl olarak yazın.',
  /** @param {Day} day @param {number} before @param {number} after */
  trackingPreview: (day, before, after) =>
    before === after
      ? `Takip ${formatDay(day)} günü başlarsa kaza borcunuz değişmez: ${formatCount(after)}.`
      : `Takip ${formatDay(day)} günü başlarsa kaza borcunuz ${formatCount(before)} yerine ${formatCount(after)} olur.`,
  /** @param {Day} day */
  trackingSaved: (day) => `Takip başlangıcı artık ${formatDay(day)}.`,
  /** @type {Record<import('./domain/typedInput.js').DayCause, string>} */
  refusals: {
    empty: 'Alan boş. Tarihi 04.01.2027 gibi yazın.',
    tooLong: debtText.refusals.tooLong,
    format: 'Tarih anlaşılamadı. Gün, ay ve yılı 04.01.2027 gibi yazın.',
    shortYear: 'Yılı dört rakamla yazın. Örnek: 2027.',
    noSuchDay: 'Takvimde böyle bir gün yok. Önce günü, sonra ayı yazın.',
    future: 'Başlangıç gelecekte olamaz. Bugünü ya da geçmiş bir günü yazın.',
    tooEarly: `Başlangıç ${EARLIEST_TRACKING_YEAR} yılından önce olamaz.`,
  },
  openGuide: 'Rehberi aç',
  whereKept: 'Kayıtlarınız bu cihazda ve, açıksa, telefonun kendi yedeğinde saklanır.',
};

export const guideText = {
  next: 'İleri',
  previous: 'Önceki',
  skip: 'Atla',
  start: 'Başla',
  /** @param {number} step @param {number} count */
  progress: (step, count) => `Adım ${step}/${count}`,
  pages: {
    prayer: {
      title: 'Her vakit, tek dokunuş',
      body: 'Kıldığınız farza, sünnete ya da vitre dokunun; yeniden dokunursanız işaret kalkar. Günün farzlarını tek düğmeyle de işaretleyebilirsiniz.',
    },
    debt: {
      title: 'Kazalar kendiliğinden sayılır',
      body: 'Gün bitince işaretlenmeyen farzlar ve vitir kaza borcuna eklenir. Eski borcunuzu yazın, kıldıkça birer birer azaltın.',
    },
    fasting: {
      title: 'Oruçlarınız bir arada',
      body: 'Tuttuğunuz günleri işaretleyin, ayın doluşunu izleyin. Ramazan’da tutulamayan oruçlar borca eklenir, kaza ettikçe azalır.',
    },
    calendar: {
      title: 'İki takvim, tek bakış',
      body: 'Miladi ve hicri günler yan yana. Aylar arasında kaydırarak gezin; eksik kalan bir güne dokunup tamamlayın.',
    },
  },
  profile: {
    title: 'Son bir adım',
    body: 'Hesap yok, reklam yok. Kayıtlarınız yalnızca sizindir.',
  },
};

export const problemText = {
  saveFailed:
    'Son değişiklikler kaydedilemedi. Cihazda yer kalmamış olabilir. Uygulamayı kapatmadan yer açıp yeniden deneyin.',
  readFailedTitle: 'Kayıtlar okunamadı',
  readFailed: 'Kayıtlarınıza dokunulmadı. Yeniden deneyin; olmazsa uygulamayı kapatıp açın.',
  crashTitle: 'Bir sorun oluştu',
  crash: 'Ekran gösterilemedi. Kayıtlarınız yerinde duruyor.',
  notFound: 'Bu adreste bir sayfa yok.',
  keyNames: { settings: 'Ayarlar', startingDebt: 'Başlangıç borçları', device: 'Cihaz tercihleri' },
  /** @param {string[]} names */
  list: (names) =>
    names.length > 3
      ? `${names.slice(0, 3).join(', ')} ve ${names.length - 3} bölüm daha`
      : names.join(', '),
  /** @param {string} names */
  damaged: (names) =>
    `Okunamayan kayıt var: ${names}. Silinmedi, ancak borç sayılarına katılmıyor.`,
  /** @param {string} names */
  newer: (names) =>
    `Daha yeni bir sürümle yazılmış kayıt var: ${names}. Görmek ve borca katmak için uygulamayı güncelleyin.`,
  editRefused: 'Bu değişiklik yapılamadı, çünkü ait olduğu kayıt okunamıyor.',
  setAside: 'Yeniden gir',
  setAsideTitle: 'Kayıtlar yeniden girilsin mi?',
  /** @param {string} names */
  setAsideBody: (names) =>
    `Şunlar boş olarak açılır: ${names}. Boş günlerin namazları, siz işaretleyene kadar borç sayılır. Okunamayan kaydın bir kopyası cihazda saklanır.`,
  setAsideSettings: 'Ardından kaza takibi başlangıcını Ayarlar’da yeniden yazın.',
  setAsideConfirm: 'Boş olarak aç',
};
