import { act, fireEvent, screen } from '@testing-library/react-native';
import * as touchable from '../../src/components/ui/Touchable.js';
import { selectEntry } from '../../src/store/journal.js';
import { begin } from '../support/journal.js';
import { control, openApp, press, queryControl, settle } from '../support/phone.js';

const ticked = () =>
  screen
    .queryAllByRole('checkbox', { checked: true })
    .map((box) => box.props.accessibilityLabel.split(',')[0]);

test('Today shows both dates and 13 parts; one tap ticks, another unticks', async () => {
  await openApp();
  expect(screen.getByText('5 Ocak 2027, Salı')).toBeOnTheScreen();
  expect(screen.getByText('27 Recep 1448')).toBeOnTheScreen();
  expect(screen.getByText(/Takip bugün başladı/)).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')).toHaveLength(13);
  await press('checkbox', 'Sabah farz');
  expect(ticked()).toEqual(['Sabah farz']);
  await press('checkbox', 'Sabah farz');
  expect(ticked()).toEqual([]);
});

test('a tick renders no other toggle', async () => {
  const renders = jest.spyOn(touchable, 'Touchable');
  await openApp();
  renders.mockClear();
  await press('checkbox', 'Sabah farz');
  const toggles = renders.mock.calls.filter(([{ role }]) => role === 'checkbox');
  expect(toggles.map(([props]) => props['aria-label'])).toEqual(['Sabah farz, 2 rekât']);
  renders.mockRestore();
});

test('one tap ticks the day’s farz, and "Geri al" takes back only those', async () => {
  await openApp();
  await press('checkbox', 'Sabah sünnet');
  await press('checkbox', 'Sabah farz');
  await press('button', 'Farzları ve vitri kıldım');
  await press('button', 'Farzları ve vitri kıldım');
  expect(ticked()).toEqual([
    'Sabah sünnet',
    'Sabah farz',
    'Öğle farz',
    'İkindi farz',
    'Akşam farz',
    'Yatsı farz',
    'Vitir namazı',
  ]);
  await press('button', 'Geri al');
  expect(ticked()).toEqual(['Sabah sünnet', 'Sabah farz']);
});

test('a man’s Friday offers Cuma, or öğle in its place', async () => {
  await openApp({ today: '2027-01-08' });
  await press('checkbox', 'Cuma namazı');
  expect(control('checkbox', 'Öğle son sünnet, 4 rekât')).toBeOnTheScreen();
  await press('checkbox', 'Öğle farz');
  expect(ticked()).toEqual(['Öğle farz']);
  expect(queryControl('switch', 'Özel hâl')).toBeNull();
});

test('21 days away are owed on return to the foreground', async () => {
  const { clock, foreground } = await openApp();
  clock.set('2027-01-26');
  await foreground();
  expect(control('button', 'Kaza borcu: 126')).toBeOnTheScreen();
});

test('the day changes at midnight while the app is open', async () => {
  const { clock } = await openApp({ hour: 23 });
  await press('checkbox', 'Sabah farz');
  clock.set('2027-01-06', 0);
  await settle(60_000);
  expect(screen.getByText('6 Ocak 2027, Çarşamba')).toBeOnTheScreen();
  expect(control('button', 'Kaza borcu: 5')).toBeOnTheScreen();
  expect(ticked()).toEqual([]);
});

describe('at 00:30', () => {
  const NIGHT = ['Yatsı farz', 'Vitir namazı', 'Yatsı ilk sünnet', 'Yatsı son sünnet'];
  const ticksOn = (store, day) => selectEntry(store.state.getState(), day).ticks;

  test.each([
    ['an ordinary night', { since: '2027-01-04' }],
    ['the first night', {}],
    [
      'the night after Özel hâl',
      { since: '2027-01-04', prepare: (journal) => journal.setExempt('2027-01-04', true) },
    ],
  ])('on %s, all of yatsı is yesterday’s, unasked', async (_, options) => {
    const { store } = await openApp({ hour: 0.5, ...options });
    expect(screen.getByText('Dün gecenin yatsısı')).toBeOnTheScreen();
    for (const name of NIGHT) await press('checkbox', name);
    expect(ticked().sort()).toEqual([...NIGHT].sort());
    expect([ticksOn(store, '2027-01-04'), ticksOn(store, '2027-01-05')]).toEqual([0xf0000, 0]);
  });

  test('the all-farz button, twice, completes yesterday and leaves today blank', async () => {
    const { store } = await openApp({ hour: 0.5, since: '2027-01-04' });
    await press('button', 'Dünün farzlarını ve vitrini kıldım');
    await press('button', 'Dünün farzlarını ve vitrini kıldım');
    expect([control('button', 'Kaza borcu: 0'), ticksOn(store, '2027-01-05')]).toEqual([
      expect.anything(),
      0,
    ]);
    await press('button', 'Geri al, 4 Ocak: farzlar ve vitir işaretlendi.');
    expect(control('button', 'Kaza borcu: 6')).toBeOnTheScreen();
  });

  test('last evening’s kandil is still tonight’s', async () => {
    await openApp({ hour: 0.5, today: '2027-01-23' });
    expect(screen.getByText('Bu gece Berat Kandili')).toBeOnTheScreen();
  });
});

test('in İstanbul on 6 January, yatsı is yesterday’s at 06:10, and today’s once imsak has come', async () => {
  const { clock } = await openApp({ since: '2027-01-05', today: '2027-01-06', hour: 6 + 10 / 60 });
  await press('checkbox', 'Yatsı farz');
  expect(control('button', 'Kaza borcu: 5')).toBeOnTheScreen();
  clock.set('2027-01-06', 7);
  await settle(60_000);
  expect([ticked(), screen.queryByText('Dün gecenin yatsısı')]).toEqual([[], null]);
});

test.each([
  ['the next edit', 13, () => press('checkbox', 'Sabah sünnet')],
  ['leaving the screen', 13, () => press('tab', 'Takvim').then(() => press('tab', 'Bugün'))],
  [
    'midnight',
    23.99,
    ({ clock, store }) => act(() => (clock.set('2027-01-06', 0), void store.actions.readClock())),
  ],
  [
    'dawn',
    0.5,
    ({ clock, store }) =>
      act(() => (clock.set('2027-01-05', 13.5), void store.actions.readClock())),
  ],
  ['leaving the app', 13, ({ foreground }) => foreground()],
  ['two minutes', 13, () => settle(120_000)],
])('"Geri al" goes with %s', async (_, hour, pass) => {
  const app = await openApp({ hour });
  await press(
    'button',
    hour < 1 ? 'Dünün farzlarını ve vitrini kıldım' : 'Farzları ve vitri kıldım',
  );
  expect(control('button', 'Geri al')).toBeOnTheScreen();
  await pass(app);
  expect(queryControl('button', 'Geri al')).toBeNull();
});

test('each card has its time, the current one is marked, and the province is named', async () => {
  await openApp({ hour: 16 });
  const times = screen.getAllByLabelText(/ vakti: /).map(({ props }) => props['aria-label']);
  expect(times).toEqual([
    'İmsak vakti: 06:51',
    'Güneş vakti: 08:22',
    'Öğle vakti: 13:14',
    'İkindi vakti: 15:35',
    'Akşam vakti: 17:56',
    'Yatsı vakti: 19:22',
  ]);
  expect(screen.getByLabelText(/şimdiki vakit/)).toHaveTextContent('İkindi');
  expect(screen.getByText('İstanbul')).toBeOnTheScreen();
});

test.each(['abroad', null])('with the city %s there are no times', async (city) => {
  await openApp({ prepare: (journal) => journal.setCity(city) });
  expect(screen.queryAllByLabelText(/vakti: |şimdiki/)).toEqual([]);
});

test('in Ramazan the fast comes first, with imsak and iftar', async () => {
  await openApp({ today: '2027-03-05' });
  expect(
    screen
      .getAllByRole('heading')
      .slice(1, 3)
      .map(({ props }) => props.children),
  ).toEqual(['Oruç', 'Sabah']);
  expect(screen.getByText(/^İmsak\s06:02\s+İftar\s19:06$/)).toBeOnTheScreen();
  expect(screen.getByText('Bu gece Kadir Gecesi')).toBeOnTheScreen();
});

test('the second half of a double tap does not reach the screen that the first opened', async () => {
  await openApp({ path: 'takvim' });
  const tapAt = (name, timeStamp) =>
    fireEvent.press(control('button', name), {
      nativeEvent: { pageX: 280, pageY: 210 },
      timeStamp,
    });
  tapAt('1 Ocak 2027', 1000);
  await settle();
  tapAt('Farzları ve vitri kıldım', 1200);
  expect(ticked()).toEqual([]);
  tapAt('Farzları ve vitri kıldım', 1500);
  await settle();
  expect(ticked()).toHaveLength(6);
});

test('after a guide finished in 2028 and a mended clock, Today leads to both things to mend', async () => {
  const journal = await begin('2028-01-05');
  journal.tickAllDue('2028-01-05');
  await journal.settled();
  await openApp({ storage: journal.storage });
  await press('button', 'İleri tarihli kayıt var');
  await press('button', 'Günün kayıtlarını sil');
  await press('button', 'Geri');
  await press('button', 'Kaza takibi ileri bir tarihte başlıyor');
  fireEvent.changeText(screen.getByLabelText('Kaza takibi başlangıcı'), '4.1.2027');
  await press('button', 'Kaydet');
  await press('button', 'Geri');
  expect(control('button', 'Kaza borcu: 6')).toBeOnTheScreen();
  expect(screen.queryByText(/ileri/i)).toBeNull();
});

test('the editor steps between days, and a future one is read-only', async () => {
  await openApp({ path: 'gun/2027-01-05' });
  await press('button', 'Sonraki gün');
  expect(screen.getByText(/henüz gelmedi/)).toBeOnTheScreen();
  expect(control('checkbox', 'Sabah farz')).toBeDisabled();
  expect(control('radio', 'Tuttum')).toBeDisabled();
  await press('button', 'Önceki gün');
  expect(control('checkbox', 'Sabah farz')).toBeEnabled();
});

test('a clock outside the Hijri table gets a message', async () => {
  await openApp({ since: '2027-01-05', today: '2090-01-01' });
  expect(screen.getByText('Cihazın tarihini kontrol edin')).toBeOnTheScreen();
});
