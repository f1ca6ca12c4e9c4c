export const tableText = {
  heading: 'Tablolar',
  hint: 'Excel’de açılan CSV dosyalarıdır; yedek yerine geçmez.',
  days: 'Tablo olarak indir',
  zakat: 'Zekât tablosunu indir',
  withExempt: { label: 'Özel hâl günlerini de yaz', hint: 'Kapalıyken tabloda yer almaz.' },
  /**
   * @param {'days' | 'zakat'} table
   * @param {string} today
   */
  fileName: (table, today) =>
    `ibadet-defteri-${table === 'days' ? 'gunler' : 'zekat'}-${today}.csv`,
  failed: 'Tablo hazırlanamadı. Cihazda yer açıp yeniden deneyin.',
  partial: 'Bazı kayıtlar eksik ya da okunamıyor; tablo da eksik.',
};
