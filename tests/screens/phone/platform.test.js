import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Modal, Platform } from 'react-native';
import { App } from '../../../src/routes/App.js';
import { createPhoneClock } from '../../../src/services/phone/clock.js';
import { native } from '../../support/nativeModules.js';
import { control, openApp, press, queryControl, settle } from '../../support/phone.js';
import { memoryStorage } from '../../support/standIns.js';

describe('Back', () => {
  const isAndroid = Platform.OS === 'android';
  let handlers;
  beforeEach(() => {
    handlers = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
      handlers.unshift(handler);
      return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
    });
  });

  /** As Android does it: an open modal takes the key, or else the latest handler that wants it.
   * @returns whether the app stays open */
  async function pressBack() {
    const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
    let taken = Boolean(modal);
    await act(async () =>
      modal ? modal.props.onRequestClose() : (taken = handlers.some((handler) => handler())),
    );
    await settle();
    return taken;
  }

  test('turns the first launch’s guide back on Android, and leaves only from its first page', async () => {
    await openApp({ storage: memoryStorage() });
    await press('button', 'İleri');
    expect(await pressBack()).toBe(isAndroid);
    expect(screen.getByLabelText(isAndroid ? /^Adım 1/ : /^Adım 2/)).toBeOnTheScreen();
    if (!isAndroid) await press('button', 'Önceki');
    await press('button', 'Kayıtlarım var');
    expect([await pressBack(), await pressBack()]).toEqual([isAndroid, false]);
  });

  test('closes the menu before anything else', async () => {
    await openApp({ path: 'takvim' });
    await press('button', 'Menü');
    expect(await pressBack()).toBe(true);
    expect(control('button', 'Önceki ay')).toBeOnTheScreen();
    // With the menu closed, it goes to the first tab, and then out.
    expect([await pressBack(), await pressBack()]).toEqual([true, false]);
  });

  test('closes a dialog without saving, and then its screen', async () => {
    await openApp({ path: 'kaza' });
    await press('button', 'Sabah: başlangıç borcu');
    fireEvent.changeText(screen.getByLabelText('Başlangıç borcu'), '5');
    await pressBack();
    expect([
      queryControl('button', 'Kaydet'),
      screen.queryAllByLabelText('Sabah borcu: 0').length,
    ]).toEqual([null, 1]);
    await pressBack();
    expect(control('button', 'Kaza borcu: 0')).toBeOnTheScreen();
  });
});

describe('a return from the background', () => {
  // As on Hermes, `Date` stays in the time zone of the launch, which is Turkey's.
  async function openAt(instant) {
    jest.setSystemTime(new Date(instant));
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-180);
    native.timeZone = 'Europe/Istanbul';
    return openApp({ services: { clock: createPhoneClock() } });
  }
  afterEach(() => Date.prototype.getTimezoneOffset.mockRestore());

  test('past midnight shows the new day and its debt', async () => {
    const { foreground } = await openAt('2027-01-05T23:00+03:00');
    jest.setSystemTime(new Date('2027-01-06T00:10+03:00'));
    await foreground();
    expect(screen.getByText('6 Ocak 2027, Çarşamba')).toBeOnTheScreen();
    expect(control('button', 'Kaza borcu: 6')).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-05T20:00+03:00', 'Asia/Jakarta', '6 Ocak 2027, Çarşamba'],
    ['2027-01-05T21:29+03:00', 'Asia/Kolkata', '5 Ocak 2027, Salı'],
    ['2027-01-06T01:30+03:00', 'Europe/Berlin', '5 Ocak 2027, Salı'],
  ])('at %s in %s shows %s', async (instant, timeZone, date) => {
    const { foreground } = await openAt(instant);
    native.timeZone = timeZone;
    await foreground();
    expect(screen.getByText(date)).toBeOnTheScreen();
  });
});

test('a recreated activity still shows a tick that could not be saved', async () => {
  const { store, storage } = await openApp();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
  await press('checkbox', 'Sabah farz');
  screen.unmount();
  render(<App store={store} />);
  await settle();
  expect(control('checkbox', 'Sabah farz')).toBeChecked();
});

test('errors and changed counts are announced', async () => {
  await openApp({ path: 'kaza', since: '2027-01-04' });
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await press('button', 'Sabah: +1 kaza kılındı');
  await press('button', 'Sabah: başlangıç borcu');
  fireEvent.changeText(screen.getByLabelText('Başlangıç borcu'), '');
  await press('button', 'Kaydet');
  expect(announce.mock.calls).toEqual([['Sabah borcu: 0'], [expect.stringMatching(/^Alan boş/)]]);
});

test('a date’s keyboard has a dot, and a key that closes it', async () => {
  await openApp({ path: 'ayarlar' });
  expect(screen.getByLabelText('Kaza takibi başlangıcı').props).toMatchObject({
    enterKeyHint: 'done',
    ...(Platform.OS === 'ios'
      ? { keyboardType: 'numbers-and-punctuation' }
      : { inputMode: 'decimal' }),
  });
});

test('a tick is felt, by an effect that needs no permission', async () => {
  await openApp();
  await press('checkbox', 'Sabah farz');
  expect(native.haptics).toEqual([Platform.OS === 'android' ? 'clock-tick' : 'selection']);
});
