// Apart from the other zakat texts, which are not part of the first load.
export const zakatTitles = {
  zakat: 'Zekât',
  asset: 'Varlık',
  history: 'Hesap geçmişi',
  calculation: 'Hesap dökümü',
  payments: 'Ödemeler',
};
