/** Two Hijri years before 5 January 2027. */
export const OLD = '2025-01-27';

export const assetOf = (type, subtype, quantity, acquiredOn = OLD, more) => ({
  type,
  subtype,
  quantity,
  acquiredOn,
  note: '',
  ...more,
});

export const ratesAt = (time, prices) => ({
  fetchedAt: Date.parse(`${time}+03:00`),
  gold24Gram: '3000',
  silverGram: '35',
  usd: '40',
  eur: '45',
  gbp: '50',
  quotes: { platinum: '1500', palladium: '1200' },
  source: 'truncgil',
  ...prices,
});

export const NOTE = '<b>"22 ayar" bilezik</b>; 💍\nannemden';
