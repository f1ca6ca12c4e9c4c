import { fireEvent, screen } from '@testing-library/react-native';
import { requesterFor } from '../../src/services/http.js';
import { choose, control, openApp, press, queryControl, settle } from '../support/phone.js';
import { assetOf, ratesAt } from '../support/zakat.js';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('with no server, a typed price is enough to calculate and to record a payment', async () => {
  await openApp({ path: 'zekat' });
  expect(screen.getByText(/önce altın, döviz ve birikimlerinizi/)).toBeOnTheScreen();
  await press('button', 'Varlık ekle');
  type('Miktar', '100 gr');
  await press('button', 'Kaydet');
  expect(screen.getByRole('alert')).toHaveTextContent(/Ne zaman edindiğinizi/);
  await press('button', 'Bir yıldan eski');
  await press('button', 'Kaydet');
  expect(control('button', 'Hesapla')).toBeDisabled();
  expect(screen.getByText(/Canlı fiyat alınamadı.*Gram altın/)).toBeOnTheScreen();
  await press('button', 'Fiyatı elle gir');
  type('Fiyat', '3.000');
  await press('button', 'Kaydet');
  await press('button', 'Hesapla');
  expect(screen.getByLabelText('Zekât: 7.500,00 TL')).toBeOnTheScreen();
  await press('button', 'Ödeme kaydet');
  await press('button', 'Kaydet');
  expect(screen.getByLabelText('Kalan: 0,00 TL')).toBeOnTheScreen();
});

test('a server that hangs holds nothing up, and is given up after 10 s', async () => {
  global.fetch = jest.fn(
    (_, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('aborted'))),
      ),
  );
  await openApp({
    path: 'zekat',
    services: { request: requesterFor('https://server.test/') },
    prepare: ({ zakat }) => zakat.setAsset('lira01', assetOf('try', 'try', '5')),
  });
  expect(control('button', 'Türk lirası')).toBeOnTheScreen();
  expect(screen.getByText(/^Fiyatlar alınıyor/)).toBeOnTheScreen();
  await settle(10_000);
  expect(screen.getByText(/^Canlı fiyat alınamadı/)).toBeOnTheScreen();
  expect(fetch.mock.calls.map(([url]) => url)).toEqual(['https://server.test/rates']);
});

/** The server's prices are of `pricedAt`. */
const openZakat = (prepare, pricedAt = '2027-01-05T11:55', prices) =>
  openApp({
    path: 'zekat',
    services: { request: async () => ({ json: ratesAt(pricedAt, prices) }) },
    prepare: ({ zakat }) => prepare(zakat),
  });
const holdDollars = (zakat) => zakat.setAsset('usd001', assetOf('currency', 'USD', '10000'));

test('the box offers what is left, asks about more, and goes when all is paid', async () => {
  await openZakat(holdDollars);
  await press('button', 'Hesapla');
  expect(screen.getByText('3,34 gram altın ya da 250,00 USD')).toBeOnTheScreen();
  expect(screen.getByText('Sonraki zekât günü: 25 Aralık 2027')).toBeOnTheScreen();
  await press('button', 'Ödeme kaydet');
  type('Tutar', '4.000');
  await press('button', 'Kaydet');
  await press('button', 'Ödeme kaydet');
  expect(screen.getByLabelText('Tutar')).toHaveDisplayValue('6000,00');
  type('Tutar', '6.500');
  await press('button', 'Kaydet');
  expect(screen.getByText(/kalan 6.000,00 TL; siz 6.500,00 TL/)).toBeOnTheScreen();
  await press('button', 'Onayla');
  for (const label of ['Ödenen: 10.500,00 TL', 'Kalan: 0,00 TL', 'Fazla ödenen: 500,00 TL'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  expect(queryControl('button', 'Ödeme kaydet')).toBeNull();
});

test('nothing due says why, and offers no payment', async () => {
  await openZakat((zakat) => zakat.setAsset('gold01', assetOf('gold', '22k', '30')));
  await press('button', 'Hesapla');
  expect(screen.getByText('Nisab altında: nisaba 158.100,00 TL var.')).toBeOnTheScreen();
  expect([queryControl('button', 'Ödeme kaydet'), screen.queryByRole('switch')]).toEqual([
    null,
    null,
  ]);
});

test('a price over three days old is flagged, though the server has answered', async () => {
  const gbp = { fetchedAt: Date.parse('2026-11-06T09:00Z'), source: 'currency-api' };
  await openZakat(
    (zakat) => zakat.setAsset('gbp001', assetOf('currency', 'GBP', '5')),
    '2027-01-02T09:00',
    { origins: { gbp } },
  );
  expect(
    screen.getByText(
      'Gram altın: 2 Ocak 2027 09:00, Truncgil. Sterlin: 6 Kasım 2026 12:00, currency-api.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Eski fiyat: Sterlin 60 günlük\./)).toBeOnTheScreen();
});

test.each([
  ['a live price', undefined],
  ['none', { usd: undefined }],
])('a dollar typed as 43.125 is asked about, with %s to compare', async (_, prices) => {
  await openZakat(holdDollars, undefined, prices);
  await press('button', 'Fiyatı elle gir');
  await choose('Hangi fiyat?', 'usd');
  type('Fiyat', '43.125');
  await press('button', 'Kaydet');
  expect(screen.getByText(/Dolar için 43.125,00 TL yazdınız/)).toBeOnTheScreen();
  await press('button', 'Vazgeç');
  type('Fiyat', '43,1250');
  await press('button', 'Kaydet');
  expect(screen.getByLabelText('Toplam: 431.250,00 TL')).toBeOnTheScreen();
});

test('going back to one live price keeps what was typed for another', async () => {
  await openZakat((zakat) => {
    holdDollars(zakat);
    zakat.setTypedPrice('usd', '41');
  });
  await press('button', 'Fiyatı elle gir');
  type('Fiyat', '3100');
  await choose('Hangi fiyat?', 'usd');
  await press('button', 'Canlı fiyata dön');
  await press('button', 'Kaydet');
  expect(
    screen.getByText('Gram altın: elle, 5 Ocak 2027. Dolar: 5 Ocak 2027 11:55, Truncgil.'),
  ).toBeOnTheScreen();
});
