import { fireEvent, screen } from '@testing-library/react-native';
import { requesterFor } from '../../src/services/http.js';
import { control, openApp, press, settle } from '../support/phone.js';
import { assetOf } from '../support/zakat.js';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('with no server, a typed price is enough to calculate and to record a payment', async () => {
  await openApp({ path: 'zekat' });
  expect(screen.getByText(/önce altın, döviz ve birikimlerinizi/)).toBeOnTheScreen();
  await press('button', 'Varlık ekle');
  type('Miktar', '100 gr');
  type('Edinme tarihi', '1.1.2025');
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
  await press('button', 'Hesap geçmişi');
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
