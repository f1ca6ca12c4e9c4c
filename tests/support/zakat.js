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

/** A typed gold price, coins with a note, a stock, and a payment. */
export function addSampleZakat(zakat, { coins, paid }) {
  zakat.setTypedPrice('gold24Gram', '3000');
  zakat.setAsset('asset1', assetOf('gold', 'ziynetCeyrek', coins, OLD, { note: NOTE }));
  zakat.setAsset(
    'asset2',
    assetOf('stock', 'stock', '1000', '2027-01-01', {
      own: { name: 'ASELS', price: '250.5', pricedOn: '2027-01-02' },
    }),
  );
  zakat.setPayment('paid01', { amount: paid, paidOn: '2027-01-02' }, null);
}
