import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { control, openApp, press, settle, type } from '../support/phone.js';

const RAMAZAN = { today: '2027-02-12', gender: 'female' };
const QUESTION = 'Oruç iftara kadar tamamlandı mı?';

test('tapping the chosen fast clears it, and a choice not allowed shows its reason', async () => {
  await openApp(RAMAZAN);
  await press('radio', 'Tuttum');
  expect(control('radio', 'Tuttum')).toBeChecked();
  await press('radio', 'Tuttum');
  expect(control('radio', 'Tuttum')).not.toBeChecked();
  expect(control('radio', 'Kaza tuttum')).toBeDisabled();
  expect(screen.getByText('Ramazan’da kaza orucu tutulmaz.')).toBeOnTheScreen();
});

test('on the feast day fasting is disabled, with the reason', async () => {
  await openApp({ today: '2027-03-09' });
  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(2);
  expect(screen.getByText(/Ramazan Bayramı’nın ilk günü/)).toBeOnTheScreen();
});

describe.each([
  [
    'Tuttum, then Özel hâl',
    [
      ['radio', 'Tuttum'],
      ['switch', 'Özel hâl'],
    ],
  ],
  [
    'Özel hâl, then Tuttum',
    [
      ['switch', 'Özel hâl'],
      ['radio', 'Tuttum'],
    ],
  ],
])('%s', (_, taps) => {
  test.each([
    ['Evet', 'Tuttum', 0],
    ['Hayır', 'Mazeretli', 1],
  ])('answered "%s" leaves %s and %i owed', async (answer, mark, owed) => {
    await openApp(RAMAZAN);
    for (const tap of taps) await press(...tap);
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    await press('button', answer);
    expect(control('radio', mark)).toBeChecked();
    expect(control('switch', 'Özel hâl')).toBeChecked();
    await press('button', 'Aylık özet');
    expect(screen.getByLabelText(`Oruç borcu: ${owed}`)).toBeOnTheScreen();
  });
});

test('a change of offset that alters the fast debt asks first, and the moved mark says how it counts', async () => {
  await openApp({
    path: 'ayarlar',
    today: '2027-02-07',
    prepare(journal) {
      journal.setStartingDebt('fast', 3);
      journal.setFast('2027-02-07', 'madeUp');
    },
  });
  await press('radio', '1 gün ileri');
  await press('button', 'Vazgeç');
  expect(control('radio', 'Düzeltme yok')).toBeChecked();
  await press('radio', '1 gün ileri');
  expect(screen.getByText(/oruç borcunuz 2 yerine 3 olur/)).toBeOnTheScreen();
  await press('button', 'Onayla');
  await press('button', 'Geri');
  expect(control('radio', 'Tuttum')).toBeChecked();
  expect(screen.getByText(/kaza orucunuz “Tuttum” sayılır/)).toBeOnTheScreen();
});

test('marks that would no longer be offered say so, and can be cleared', async () => {
  await openApp({
    today: '2027-03-08',
    prepare(journal) {
      journal.setFast('2027-03-08', 'kept');
      journal.setExempt('2027-03-08', true, { keepsFirstFast: true });
      journal.changeCalendar({ offset: 1 });
    },
  });
  expect(screen.getByText(/Bayrama denk geldiği için oruç sayılmaz/)).toBeOnTheScreen();
  await press('radio', 'Tuttum');
  await press('switch', 'Özel hâl');
  expect(control('radio', 'Tuttum')).toBeDisabled();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('Calendar and Fasting follow the date into a new month, also after being turned', async () => {
  const { clock, foreground } = await openApp({ path: 'takvim', today: '2027-01-31' });
  await press('button', 'Önceki ay');
  await press('button', 'Sonraki ay');
  clock.set('2027-02-01');
  await foreground();
  expect(screen.getByText('Şubat 2027')).toBeOnTheScreen();
  await press('tab', 'Bugün');
  await press('button', 'Aylık özet');
  await press('button', 'Safer ayı: kayıt yok');
  await press('button', 'Bu ay');
  expect(screen.getByLabelText('Şaban 1448: 0/30 gün')).toBeOnTheScreen();
  clock.set('2027-02-08');
  await foreground();
  expect(screen.getByLabelText('Ramazan 1448: 0/29 gün')).toBeOnTheScreen();
});

test('Fasting jumps to Ramazan, opens a day, and shows the change', async () => {
  await openApp({ path: 'oruc', today: '2027-04-01' });
  await press('button', 'Ramazan');
  expect(screen.getAllByLabelText('İşaretsiz: 29')).toHaveLength(2);
  await press('button', '2 Ramazan');
  await press('radio', 'Tuttum');
  await press('button', 'Geri');
  expect(screen.getByLabelText('Ramazan 1448: 1/29 gün')).toBeOnTheScreen();
});

test('a swipe turns the calendar, on the JavaScript thread', async () => {
  await openApp({ path: 'takvim' });
  expect(getByGestureTestId('swipe').config.runOnJS).toBe(true);
  act(() =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      { translationX: -20 },
      { translationX: -120 },
    ]),
  );
  await settle();
  expect(screen.getByText('Şaban – Ramazan 1448')).toBeOnTheScreen();
  await press('button', 'Bugüne dön');
  expect(control('button', '5 Ocak 2027, 27 Recep 1448, 0/5 vakit')).toBeOnTheScreen();
});

test('a fidye names its limit, shows its effect, is in the breakdown, and is deleted from the payments', async () => {
  const { storage } = await openApp({
    path: 'oruc',
    prepare: (journal) => journal.setStartingDebt('fast', 30),
  });
  expect(screen.queryByText('Fitre kaydet')).toBeNull();
  await press('button', 'Fidye kaydet');
  await type('Gün sayısı', '0');
  await type('Günlük tutar', '240');
  await press('button', 'Kaydet');
  expect(screen.getByText('En az 1 olmalı.')).toBeOnTheScreen();
  await type('Gün sayısı', '30');
  expect(control('group', 'Oruç borcu: 30 yerine 0')).toBeOnTheScreen();
  await press('button', 'Kaydet');
  await press('button', 'Oruç borcu: 0');
  await press('button', 'Oruç: başlangıç borcu');
  expect(control('group', 'Fidyesi verilen: 30')).toBeOnTheScreen();
  screen.unmount();
  await openApp({ storage, path: 'zekat/odemeler' });
  await press('button', 'Fidye: 7.200,00 TL');
  await press('button', 'Sil');
  await press('button', 'Geri');
  expect(control('group', 'Oruç borcu: 30')).toBeOnTheScreen();
});

test('a day back on the eve of Bayram offers a Ramazan of 30 days', async () => {
  await openApp({ path: 'ayarlar', today: '2027-03-08', hour: 19 });
  await press('radio', '1 gün geri');
  await press('button', 'Gelecek aydan başlasın, Ramazan 30 gün olsun');
  expect(screen.getByText(/29 Ramazan 1448\sŞevval 1448 ayından itibaren/)).toBeOnTheScreen();
});

test('in the range form, each day’s error stands under its own field', async () => {
  await openApp({ path: 'takvim' });
  await press('button', 'Toplu işaretle');
  await type('İlk gün', '31.02.2026');
  await type('Son gün', '1.1.2030');
  const texts = screen.getAllByText(/^(İlk gün|Son gün|Takvimde böyle|Tarih gelecekte)/);
  expect(texts.map(({ props }) => props.children.slice(0, 7))).toEqual([
    'İlk gün',
    'Takvimd',
    'Son gün',
    'Tarih g',
  ]);
});
