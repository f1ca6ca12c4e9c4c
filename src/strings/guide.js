import { formatDay } from './dates.js';

export const guideText = {
  title: 'Rehber',
  next: 'İleri',
  previous: 'Önceki',
  skip: 'Atla',
  start: 'Başla',
  /**
   * @param {number} step
   * @param {number} count
   */
  progress: (step, count) => `Adım ${step}/${count}`,
  pages: {
    prayer: {
      title: 'Kıldıkça işaretleyin',
      body: 'Kıldığınız farza, sünnete ya da vitre dokunun; yeniden dokunursanız işaret kalkar. Günün farzlarını tek düğmeyle de işaretleyebilirsiniz.',
    },
    debt: {
      title: 'Kazalar kendiliğinden sayılır',
      body: 'Gün bitince, işaretlenmeyen farzlar ve vitir borca eklenir; kaza kıldıkça azalır. “Özel hâl” günlerinde namaz borcu yazılmaz. Borç Hanefî mezhebine göre sayılır; Ayarlar’dan Şafiî’yi seçebilirsiniz.',
    },
    fasting: {
      title: 'Oruçlarınızı kaydedin',
      body: 'Tuttuğunuz günleri işaretleyin. Ramazan’da tutulamayan oruçlar borca eklenir, kaza ettikçe azalır.',
    },
    zakat: {
      title: 'Zekâtınızı hesaplayın',
      body: 'Altınınızı, dövizinizi ve birikiminizi girin. Nisaba ulaşıp ulaşmadığınızı ve ne kadar zekât düştüğünü görün, ödemelerinizi kaydedin.',
    },
    calendar: {
      title: 'Hicri ve miladi takvim',
      body: 'İki tarihi ve kandilleri birlikte görün. Eksik kalan günleri tek tek ya da topluca işaretleyin.',
    },
    backup: {
      title: 'Kayıtlarınızı yedekleyin',
      body: 'Hesap zorunlu değil. Telefon değişince kayıtlarınız kaybolmasın diye Ayarlar’dan giriş yapın ya da bir yedek kaydedin.',
    },
  },
  /** @param {import('@ibadet/core/domain/calendar/days.js').Day} today */
  wrongClock: (today) =>
    `Cihazın tarihi ${formatDay(today)} görünüyor. Borç bu tarihten sayılacağı için önce cihazın tarihini ayarlayın.`,
  haveRecords: 'Kayıtlarım var',
  restore: {
    title: 'Kayıtlarınızı getirin',
    body: 'Hesabınıza giriş yapın ya da eski cihazınızda kaydettiğiniz yedek dosyasını seçin.',
  },
  profile: {
    title: 'Son adım',
    body: 'Reklam yok, hesap zorunlu değil. Kayıtlarınız yalnızca sizindir.',
  },
};
