import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { control, openApp, press, settle } from '../support/phone.js';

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
  expect(screen.getByText(/Ramazan Bayramı/)).toBeOnTheScreen();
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

test('marks that would no longer be offered can still be cleared', async () => {
  await openApp({
    today: '2027-02-07',
    prepare(journal) {
      journal.setFast('2027-02-07', 'madeUp');
      journal.setExempt('2027-02-07', true);
      journal.setHijriOffset(1);
    },
  });
  expect(screen.getByText(/30 Şaban 1448 için yapıldı/)).toBeOnTheScreen();
  await press('radio', 'Kaza tuttum');
  await press('switch', 'Özel hâl');
  expect(control('radio', 'Kaza tuttum')).toBeDisabled();
  expect(screen.queryByRole('switch')).toBeNull();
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
