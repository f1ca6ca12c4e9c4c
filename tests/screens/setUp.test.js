import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, StatusBar } from 'react-native';
import { lastDayOffered, native } from '../support/nativeModules.js';
import { choose, control, openApp, press, queryControl } from '../support/phone.js';
import { memoryStorage } from '../support/standIns.js';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('the first launch shows the guide whatever the link, and needs a gender', async () => {
  const { storage } = await openApp({ path: 'kaza', storage: memoryStorage() });
  for (let page = 0; page < 6; page++) await press('button', 'İleri');
  await press('button', 'Başla');
  expect(screen.getByRole('alert')).toHaveTextContent(/cinsiyetinizi seçin/);
  await press('radio', 'Erkek');
  await choose('Şehir', '34');
  await press('button', 'Başla');
  expect(control('button', 'Kaza borcu: 0')).toBeOnTheScreen();
  expect(JSON.parse(storage.dump()['pft:settings']).city).toMatch(/=34$/);
});

test('reopening the guide resets nothing', async () => {
  const { storage } = await openApp({ path: 'ayarlar', since: '2027-01-03' });
  const stored = storage.dump();
  await press('button', 'Rehberi aç');
  await press('button', 'Atla');
  await press('button', 'Başla');
  expect(control('button', 'Kaza borcu: 12')).toBeOnTheScreen();
  expect(storage.dump()).toEqual(stored);
});

test('a starting debt is typed, refused with its cause, made up and undone', async () => {
  await openApp({ path: 'kaza' });
  await press('button', 'Sabah: başlangıç borcu');
  type('Başlangıç borcu', '12,5');
  await press('button', 'Kaydet');
  expect(screen.getByRole('alert')).toHaveTextContent(/Tam sayı/);
  type('Başlangıç borcu', '12 500');
  await press('button', 'Kaydet');
  await press('button', 'Sabah: +1 kaza kılındı');
  expect(screen.getByLabelText('Sabah borcu: 12.499')).toBeOnTheScreen();
  await press('button', 'Sabah: geri al');
  expect(screen.getByLabelText('Sabah borcu: 12.500')).toBeOnTheScreen();
  expect(queryControl('button', 'Sabah: geri al')).toBeNull();
});

test('the tracking start previews the debt while typing, and saves with no question', async () => {
  await openApp({ path: 'ayarlar' });
  type('Kaza takibi başlangıcı', '31.02.2026');
  expect(screen.getByRole('alert')).toHaveTextContent(/böyle bir gün yok/);
  type('Kaza takibi başlangıcı', '03012027');
  expect(screen.getByText(/kaza borcunuz 0 yerine 12 olur/)).toBeOnTheScreen();
  await press('button', 'Kaydet');
  await press('radio', '1 gün ileri');
  await press('button', 'Geri');
  expect(control('button', 'Kaza borcu: 12')).toBeOnTheScreen();
  expect(screen.getByText('28 Recep 1448')).toBeOnTheScreen();
});

test('the tracking start can be picked, and leaving it unsaved asks first', async () => {
  await openApp({ path: 'ayarlar' });
  await press('button', 'Tarih seç');
  native.timeZone = 'Europe/Istanbul';
  expect(lastDayOffered(native.datePicker)).toBe('2027-01-05');
  act(() => native.datePicker.onValueChange({}, new Date('2027-01-02T12:00')));
  if (Platform.OS === 'ios') await press('button', 'Tamam');
  await press('button', 'Geri');
  await press('button', 'Vazgeç');
  expect(screen.getByLabelText('Kaza takibi başlangıcı')).toHaveDisplayValue('02.01.2027');
  await press('button', 'Geri');
  await press('button', 'Onayla');
  expect(control('button', 'Kaza borcu: 0')).toBeOnTheScreen();
});

test('the guide says why it asks for the city, and waits for a believable date', async () => {
  const { clock } = await openApp({ storage: memoryStorage(), today: '2001-01-01' });
  await press('button', 'Atla');
  expect(screen.getByText(/^Namaz vakitleri bu yere göre/)).toBeOnTheScreen();
  await press('radio', 'Erkek');
  await press('button', 'Başla');
  expect(screen.getByRole('alert')).toHaveTextContent(/1 Ocak 2001 görünüyor/);
  await press('button', 'Tamam');
  clock.set('2027-01-05');
  await press('button', 'Başla');
  expect(control('button', 'Kaza borcu: 0')).toBeOnTheScreen();
});

test('the status bar follows the theme', async () => {
  await openApp({ path: 'ayarlar' });
  const barStyle = () => screen.UNSAFE_getByType(StatusBar).props.barStyle;
  expect(barStyle()).toBe('dark-content');
  await press('radio', 'Koyu');
  expect(barStyle()).toBe('light-content');
});
