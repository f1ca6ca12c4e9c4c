import { fireEvent, screen } from '@testing-library/react-native';
import * as debtCard from '../../src/components/debt/DebtRow.js';
import { begin } from '../support/journal.js';
import { control, openApp, press, queryControl } from '../support/phone.js';

test('a failed write is told and retried', async () => {
  const { storage } = await openApp();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));
  await press('checkbox', 'Sabah farz');
  expect(screen.getByRole('alert')).toHaveTextContent(/kaydedilemedi/);
  await press('button', 'Yeniden dene');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(storage.dump()).toHaveProperty(['pft:month:2027-01']);
});

test('with storage still full, a retry says so, and Settings claims nothing', async () => {
  const { storage } = await openApp({ path: 'ayarlar' });
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
  fireEvent.changeText(screen.getByLabelText('Kaza takibi başlangıcı'), '1.1.2027');
  await press('button', 'Kaydet');
  expect(screen.queryByText(/başlangıcı artık/)).toBeNull();
  await press('button', 'Yeniden dene');
  expect(screen.getByRole('alert')).toHaveTextContent(
    /^2. denemede de kaydedilemedi: cihazda yer yok/,
  );
});

test.each(['1 günlük kaza kıldım', 'Sabah: +1 kaza kılındı'])(
  'with storage full, "%s" tells only of the failure',
  async (name) => {
    const { storage } = await openApp({
      path: 'kaza',
      prepare: (journal) => journal.saveEstimate(10, null),
    });
    storage.room = 0;
    await press('button', name);
    if (queryControl('button', 'Kaydet')) await press('button', 'Kaydet');
    expect(screen.getByRole('alert')).toHaveTextContent(/kaydedilemedi/);
    expect(screen.queryByText(/kaydedildi/i)).toBeNull();
  },
);

test('a write that fails for another reason does not blame the storage’s size', async () => {
  const { storage } = await openApp();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new TypeError('x is undefined'));
  await press('checkbox', 'Sabah farz');
  expect(screen.getByRole('alert')).toHaveTextContent(/TypeError: x is undefined$/);
  expect(screen.queryByText(/yer yok/)).toBeNull();
});

test('a failed read offers a retry, not the guide', async () => {
  const { storage } = await begin('2027-01-04');
  jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('locked'));
  await openApp({ storage });
  expect(screen.getByText('Kayıtlar okunamadı')).toBeOnTheScreen();
  expect(queryControl('button', 'İleri')).toBeNull();
  await press('button', 'Yeniden dene');
  expect(control('button', 'Kaza borcu: 6')).toBeOnTheScreen();
});

test('with the starting debts unreadable, Debt never says that nothing is owed', async () => {
  const { storage } = await begin('2027-01-05');
  await storage.setItem('pft:startingDebt', '{"v":2,"sab');
  await openApp({ storage, path: 'kaza' });
  expect(screen.getByText('Borç sayısı eksik olabilir')).toBeOnTheScreen();
  await press('button', '1 günlük kaza kıldım');
  expect(screen.getByText(/okunamadığı için borç görünmüyor/)).toBeOnTheScreen();
  expect(screen.queryByText(/(namazınız|borcunuz) yok/)).toBeNull();
});

test('a render error shows the recovery screen, which leads home', async () => {
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(debtCard, 'DebtRow').mockImplementation(() => {
      throw new Error('cannot draw');
    }),
  ];
  await openApp({ path: 'kaza' });
  expect(screen.getByText('Bir sorun oluştu')).toBeOnTheScreen();
  await press('button', 'Yeniden dene');
  expect(control('button', 'Kaza borcu: 0')).toBeOnTheScreen();
  spies.forEach((spy) => spy.mockRestore());
});

test('a link to an impossible day gets a message and a way home', async () => {
  await openApp({ path: 'gun/2027-02-30' });
  expect(screen.getByText('Böyle bir gün yok')).toBeOnTheScreen();
  await press('button', 'Bugüne dön');
  expect(control('button', 'Kaza borcu: 0')).toBeOnTheScreen();
});
