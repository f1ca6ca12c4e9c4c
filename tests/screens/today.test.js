import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import * as touchable from '../../src/components/ui/Touchable.js';
import { selectEntry } from '../../src/store/journal.js';
import { begin } from '../support/journal.js';
import { choose, control, openApp, press, queryControl, settle } from '../support/phone.js';

const OFFERS = ['estimate', 'reminders', 'vakits'];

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
  expect([ticked(), screen.getByText('Dünün kaydı: 5 Ocak, Salı')]).toEqual([
    ['Sabah farz'],
    expect.anything(),
  ]);
});

describe('at 00:30', () => {
  const FARZ = ['Sabah farz', 'Öğle farz', 'İkindi farz', 'Akşam farz', 'Yatsı farz'];
  const entryOn = (store, day) => selectEntry(store.state.getState(), day);
  const ticksOn = (store, day) => entryOn(store, day).ticks;

  test.each([
    ['an ordinary night', { since: '2027-01-04' }],
    ['the first night', {}],
  ])('on %s, each farz and then "Tuttum" go to the day just lived, unasked', async (_, options) => {
    const { store } = await openApp({ hour: 0.5, ...options });
    await act(async () => OFFERS.forEach(store.actions.answerOffer));
    expect(screen.getByText('Dünün kaydı: 4 Ocak, Pazartesi')).toBeOnTheScreen();
    for (const name of FARZ) await press('checkbox', name);
    await press('radio', 'Tuttum');
    expect(screen.getByText('Dün 5 vakit kılındı; vitir kaldı.')).toBeOnTheScreen();
    expect(['2027-01-04', '2027-01-05'].map((day) => entryOn(store, day))).toMatchObject([
      { ticks: 0x22222, fast: 'kept' },
      { ticks: 0, fast: null },
    ]);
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

  test('with yatsı still to pray, the streak holds', async () => {
    const prepare = (journal) =>
      ['02', '03'].forEach((date) => journal.tickAllDue(`2027-01-${date}`));
    await openApp({ path: 'istatistik', hour: 0.5, since: '2027-01-02', prepare });
    expect(screen.getAllByLabelText(/seri: 2 gün$/i)).toHaveLength(2);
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
  expect([ticked(), screen.queryByText(/Dünün kaydı/)]).toEqual([[], null]);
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

test('at sahur the fast is the coming day’s, and the strip offers yesterday’s', async () => {
  const { store } = await openApp({ today: '2027-02-12', hour: 5 });
  expect(screen.getByText('12 Şubat')).toBeOnTheScreen();
  await press('radio', 'Mazeretli');
  await press('button', 'Dün tuttum');
  const fasts = ['2027-02-11', '2027-02-12'].map(
    (day) => selectEntry(store.state.getState(), day).fast,
  );
  expect([fasts, queryControl('button', 'Dün tuttum')]).toEqual([['kept', 'excused'], null]);
});

test.each([
  ['2027-01-05', 14 + 23 / 60, 'Sıradaki vakit, İkindi, 1 sa 12 dk', 'İkindiye 1 sa 12 dk'],
  ['2027-03-05', 13, 'Sıradaki vakit, Öğle, 21 dk', 'İftara 6 sa 6 dk'],
  ['2027-03-05', 19, 'Sıradaki vakit, İftar, 6 dk', 'İftara 6 dk'],
  ['2027-03-05', 4 + 2 / 60, 'Sıradaki vakit, İmsak, 2 sa', 'İmsaka 2 sa'],
])('on %s the countdown (%#) is spoken and shown', async (today, hour, spoken, shown) => {
  await openApp({ today, hour });
  expect([
    control('button', spoken),
    screen.getByText(shown, { includeHiddenElements: true }),
  ]).toEqual([expect.anything(), expect.anything()]);
});

test('a minute redraws only the countdown, says nothing, and does not pass while the app is away', async () => {
  const renders = jest.spyOn(touchable, 'Touchable');
  const { clock, leave } = await openApp({ hour: 14 });
  await settle(5000);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  async function drawnInAMinute() {
    renders.mockClear();
    clock.advance(60_000);
    await settle(60_000);
    return renders.mock.calls.map(([props]) => props['aria-label']);
  }
  expect([await drawnInAMinute(), announce.mock.calls]).toEqual([
    ['Sıradaki vakit, İkindi, 1 sa 34 dk'],
    [],
  ]);
  await leave();
  expect(await drawnInAMinute()).toEqual([]);
  renders.mockRestore();
});

test('a question does not come between two taps, and taps just after it comes are dropped', async () => {
  const { store, foreground } = await openApp();
  await press('checkbox', 'Sabah farz');
  await act(() => store.actions.setTrackingStart('2027-01-01'));
  expect(queryControl('button', 'Hepsini kıldım')).toBeNull();
  await foreground();
  fireEvent.press(control('button', 'Hepsini kıldım'), {});
  fireEvent.press(control('checkbox', 'Öğle farz'), {});
  await settle();
  await press('checkbox', 'İkindi farz');
  expect([ticked(), control('button', 'Kaza borcu: 24')]).toEqual([
    ['Sabah farz', 'İkindi farz'],
    expect.anything(),
  ]);
});

test('the place is chosen from Today, and the timetable opens from the countdown', async () => {
  await openApp({ today: '2027-02-25' });
  await press('button', 'Yer, İstanbul');
  await choose('Şehir', 'abroad');
  fireEvent.changeText(screen.getByLabelText('Şehir ara'), 'koln');
  await press('button', 'Köln, Almanya');
  expect(screen.getByText('Köln saatiyle')).toBeOnTheScreen();
  await press('button', 'Sıradaki vakit');
  await press('button', 'İmsakiye');
  expect(screen.getAllByLabelText(/Ramazan 1448, .*İftar/)).toHaveLength(29);
  expect(screen.getByLabelText(/^25 Şubat 2027.*, bugün, İmsak 05:3\d/)).toBeOnTheScreen();
});

test.each([null, 'kept', 'missed'])(
  'a double tap on "Tuttum" leaves it marked, over the mark %s',
  async (before) => {
    await openApp({ prepare: (journal) => journal.setFast('2027-01-05', before) });
    const start = 10_000 * (1 + [null, 'kept', 'missed'].indexOf(before));
    for (const timeStamp of [start, start + 200]) {
      fireEvent.press(control('radio', 'Tuttum'), {
        nativeEvent: { pageX: 50, pageY: 700 },
        timeStamp,
      });
      await settle(200);
    }
    expect(control('radio', 'Tuttum')).toBeChecked();
  },
);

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
