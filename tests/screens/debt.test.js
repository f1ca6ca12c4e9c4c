import { screen } from '@testing-library/react-native';
import { control, openApp, press, queryControl, settle, type } from '../support/phone.js';

const sees = (role, name) => expect(control(role, name)).toBeOnTheScreen();
const seesText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const withDebt = (options) =>
  openApp({ prepare: (journal) => journal.saveEstimate(1000, 30), ...options });

test('the kaza offer outlasts a sünnet, waits its turn, and goes with its tick or in time', async () => {
  const { clock, foreground } = await withDebt({ hour: 22 });
  for (const name of ['Yatsı farz', 'Yatsı son sünnet', 'Vitir namazı'])
    await press('checkbox', name);
  await press('button', 'Vitir kazası da kıldım');
  await press('button', 'Yatsı kazası da kıldım');
  sees('button', 'Kaza borcu: 5.998');
  await press('button', 'Geri al');
  sees('button', 'Kaza borcu: 5.999');
  await press('checkbox', 'Akşam farz');
  await press('checkbox', 'Akşam farz');
  expect(queryControl('button', 'Akşam kazası da kıldım')).toBeNull();
  await press('checkbox', 'Öğle farz');
  sees('button', 'Öğle kazası da kıldım');
  clock.set('2027-01-05', 23);
  await foreground();
  await settle();
  expect(queryControl('button', 'Öğle kazası da kıldım')).toBeNull();
});

test('no kaza is offered for a prayer with no debt', async () => {
  await openApp({ prepare: (journal) => journal.setStartingDebt('sabah', 5) });
  await press('checkbox', 'Öğle farz');
  expect(screen.queryByText(/kazası da kıldım/)).toBeNull();
});

test('100 days typed for 10 are mended the next day, for all six and for one', async () => {
  await openApp({
    path: 'gun/2027-01-04',
    since: '2027-01-04',
    prepare(journal) {
      journal.goTo('2027-01-04');
      journal.saveEstimate(1000, null);
      journal.tickAllDue('2027-01-04');
      journal.addDaysOfKaza(100);
    },
  });
  await press('button', 'Kazalar');
  await press('button', 'Sayıları düzelt');
  await type('Hepsi', '10');
  await type('Vitir', '1001');
  await press('button', 'Kaydet');
  seesText('Vitir: O gün 1.000 borcunuz vardı.');
  await type('Vitir', '0');
  await press('button', 'Kaydet');
  await press('button', 'Geri');
  sees('button', 'Kaza borcu: 5.950');
});

test('the estimator shows what it replaces, refuses an erased result, and takes fasts alone', async () => {
  await withDebt({ path: 'kaza', gender: 'female' });
  await press('button', 'Borcumu hesapla');
  seesText('Şimdiki başlangıç borcunun yerine geçer: 1.000');
  await type('Tutulmayan Ramazan', '2');
  await type('Oruç', '');
  await press('button', 'Kaydet');
  seesText('Oruç: Alan boş. Bir sayı yazın.');
  await type('Özel hâlde tutulmayan', '42');
  await press('button', 'Kaydet');
  sees('group', 'Oruç borcu: 102');
  sees('group', 'Sabah borcu: 1.000');
});

test('Şafiî shows its effect first, and then hides vitir', async () => {
  await withDebt({ path: 'ayarlar' });
  await press('radio', 'Şafiî');
  seesText(/6\.000 yerine 5\.000 olur/);
  await press('button', 'Onayla');
  await press('button', 'Geri');
  await press('button', 'Kaza borcu: 5.000');
  expect(screen.queryByLabelText(/^Vitir borcu/)).toBeNull();
  seesText('2 yıl 9 ay kaldı · %0 tamamlandı');
  seesText('Bugün 0 kaza kılındı · hedef 5');
});

test('a guide finished under a clock in 2021 points to the tracking start', async () => {
  await openApp({ since: '2021-01-01' });
  await press('button', 'Kaza takibi başlangıcı doğru mu?');
  expect(screen.getByDisplayValue('01.01.2021')).toBeOnTheScreen();
});

test('someone who comes only for zakat leaves the year out, and turns tracking off', async () => {
  const { clock, foreground } = await openApp({ since: '2026-01-26' });
  sees('button', 'Kaza borcu: 2.064');
  await press('button', 'Bu günleri sayma');
  await press('button', 'Takibi de kapat');
  clock.set('2028-01-05');
  await foreground();
  sees('button', 'Kaza borcu: 0');
  seesText(/^Kaza takibi kapalı/);
});

test('Statistics opens on the months with records, and says which days it leaves out', async () => {
  await openApp({
    path: 'istatistik',
    since: '2026-11-20',
    today: '2027-01-01',
    prepare: (journal) =>
      journal.fillRange({ first: '2026-12-01', last: '2026-12-03', kind: 'uncounted' }),
  });
  sees('button', 'Kasım, Sabah: %0');
  expect(queryControl('button', 'Ekim, Sabah: kayıt yok')).toBeNull();
  seesText(/20 Kasım 2026 öncesi, sayılmayan 3 gün/);
  await press('button', 'Ocak – Ekim: kayıt yok. Göster');
  sees('button', 'Ekim, Sabah: kayıt yok');
});
