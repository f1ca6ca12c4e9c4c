export const calendarText = {
  title: 'Takvim',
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
