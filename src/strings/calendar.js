import { formatCount } from './numbers.js';

export const calendarText = {
  title: 'Takvim',
  previous: 'Önceki ay',
  next: 'Sonraki ay',
  /** @param {number} count */
  prayedTimes: (count) => `${count}/5 vakit`,
  unreadable: 'kayıt okunamadı',
  /** @param {string} status */
  fast: (status) => `oruç: ${status}`,
  /** @param {number} count */
  makeUps: (count) => `${formatCount(count)} kaza`,
  madeUp: 'Kaza kılındı',
  dotOrder: 'İşaretler sırayla: sabah, öğle, ikindi, akşam, yatsı ve oruç.',
  gap: 'Eksiği olan gün',
  ramazan: 'Ramazan',
  namedDay: 'Dinî gün',
  jump: 'Ay ve yıl seç',
  year: 'Yıl',
  dots: {
    prayed: 'Kılındı',
    missed: 'Kılınmadı',
    vitirMissed: 'Vitir eksik',
    exempt: 'Özel hâl',
    uncounted: 'Sayılmıyor',
    open: 'Borç değil',
  },
};
