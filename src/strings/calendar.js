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
  share: 'Kılınan vakitler',
  gap: 'Eksiği olan gün',
  fasted: 'Oruç tutuldu',
  notFasted: 'Tutulmadı',
  vitirMissed: 'Vitir eksik',
  uncounted: 'Sayılmıyor',
  jump: 'Ay ve yıl seç',
  year: 'Yıl',
};
