import { formatDay } from './dates.js';

export const guideText = {
  title: 'Rehber',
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
    zakat: {
      title: 'Zekâtınız satır satır',
      body: 'Altınınızı, dövizinizi ve birikiminizi girin. Nisabı ve havli defter izler; hesabı saklar, ödediğinizi yazarsınız.',
    },
    calendar: {
      title: 'İki takvim, tek bakış',
      body: 'Miladi ve hicri günler yan yana. Aylar arasında kaydırarak gezin; eksik kalan bir güne dokunup tamamlayın.',
    },
  },
  /** @param {import('@ibadet/core/domain/calendar/days.js').Day} today */
  wrongClock: (today) =>
    `Cihazın tarihi ${formatDay(today)} görünüyor. Borç bu tarihten sayılacağı için önce cihazın tarihini ayarlayın.`,
  haveRecords: 'Kayıtlarım var',
  restore: {
    title: 'Kayıtlarınızı getirin',
    body: 'Eski cihazınızda Ayarlar’dan bir yedek kaydedin, dosyayı bu cihaza gönderin ve buradan seçin.',
  },
  profile: {
    title: 'Son bir adım',
    body: 'Hesap yok, reklam yok. Kayıtlarınız yalnızca sizindir.',
  },
};
