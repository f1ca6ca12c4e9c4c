import { screen } from '@testing-library/react-native';
import { native } from '../../support/nativeModules.js';
import { openApp, press } from '../../support/phone.js';

const withDebt = { prepare: (journal) => journal.saveEstimate(10, 3) };

test.each([
  [
    'kaza',
    'Kaza çizelgesi yazdır',
    'kaza-cizelgesi-2027-01-05.pdf',
    'application/pdf',
    /^%PDF 595×842 .*Kaza/,
  ],
  [
    'vakitler',
    'Vakitleri yazdır',
    'vakitler-2027-01-01.pdf',
    'application/pdf',
    /^%PDF.*Ocak 2027/,
  ],
  [
    'ayarlar',
    'Tablo olarak indir',
    'ibadet-defteri-gunler-2027-01-05.csv',
    'text/csv',
    /^\ufeffTarih;/,
  ],
])(
  'on %s, "%s" shares %s, and leaves no other copy',
  async (path, button, name, mimeType, text) => {
    await openApp({ path, ...withDebt });
    await press('button', button);
    const uri = `file:///cache/backup/${name}`;
    expect(native.shared).toMatchObject([{ uri, mimeType, text: expect.stringMatching(text) }]);
    expect([...native.files.keys()].filter((file) => file.includes('/cache/'))).toEqual([uri]);
  },
);

test('a page that cannot be made says so', async () => {
  await openApp({ path: 'kaza', ...withDebt });
  native.stepsLeft = 0;
  await press('button', 'Kaza çizelgesi yazdır');
  expect(screen.getByText(/Sayfa hazırlanamadı/)).toBeOnTheScreen();
});
