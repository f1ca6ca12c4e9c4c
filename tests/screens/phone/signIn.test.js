import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createPhoneAuth } from '../../../src/services/phone/auth.js';
import { native } from '../../support/nativeModules.js';
import { control, openApp, press, queryControl, settle } from '../../support/phone.js';
import { signInSystem } from '../../support/signInDoubles.js';

const SIGN_IN = 'Google ile giriş yap';

/** Settings, in a build that has Firebase, with a server that cannot be reached. */
async function openSettings(options) {
  const request = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openApp({
    path: 'ayarlar',
    ...options,
    services: { auth: createPhoneAuth('client-id'), request },
  });
  return request;
}

afterEach(() => jest.spyOn(console, 'error').mockRestore());

test('Firebase is not started until sign-in, and its token then goes with the first request', async () => {
  const request = await openSettings();
  await settle(5000);
  expect([signInSystem.isStarted, request.mock.calls]).toEqual([false, []]);
  await press('button', SIGN_IN);
  expect(screen.getByText('ayse@example.com')).toBeOnTheScreen();
  expect(request.mock.calls[0]).toEqual([
    '/sync?since=0&epoch=0',
    { token: 'token-ayse@example.com', device: expect.any(String) },
  ]);
  expect(screen.getByRole('alert')).toHaveTextContent(/Bağlantı yok/);
});

test.each([
  ['a cancelled picker', { picked: null }, /iptal edildi/],
  [
    'a picker with no network',
    { picked: Platform.OS === 'android' ? '7' : '-1009' },
    /Bağlantı kurulamadı/,
  ],
  ['a wrongly registered app', { picked: '10' }, /kabul etmedi/],
  [
    'Firebase with no network',
    { firebaseFailure: 'auth/network-request-failed' },
    /Bağlantı kurulamadı/,
  ],
  ['a disabled account', { firebaseFailure: 'auth/user-disabled' }, /kabul etmedi/],
  ...(Platform.OS === 'android'
    ? [['missing Play Services', { hasPlayServices: false }, /Play Hizmetleri/]]
    : []),
])('%s is told, and the app stays anonymous', async (_, situation, message) => {
  Object.assign(signInSystem, situation);
  const request = await openSettings();
  await press('button', SIGN_IN);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(request).not.toHaveBeenCalled();
});

test('signing out with unsent records says so first, and another account can then be picked', async () => {
  await openSettings({ prepare: (journal) => journal.tickAllDue('2027-01-05') });
  await press('button', SIGN_IN);
  await press('button', 'Çıkış yap');
  expect(screen.getByText(/henüz buluta gönderilmedi/)).toBeOnTheScreen();
  await press('button', 'Vazgeç');
  expect(screen.getByText('ayse@example.com')).toBeOnTheScreen();
  await press('button', 'Çıkış yap');
  await press('button', 'Onayla');
  signInSystem.picked = 'fatma@example.com';
  await press('button', SIGN_IN);
  expect(screen.getByText('fatma@example.com')).toBeOnTheScreen();
});

test('the network’s return brings a try at once, and a change in its quality does not', async () => {
  const request = await openSettings();
  await press('button', SIGN_IN);
  const triesAfter = async (isInternetReachable) => {
    request.mockClear();
    await act(async () =>
      native.networkListeners.forEach((listener) => listener({ isInternetReachable })),
    );
    return request.mock.calls.length;
  };
  expect([await triesAfter(false), await triesAfter(true), await triesAfter(true)]).toEqual([
    0, 1, 0,
  ]);
});

test('Today asks about an absence only once the day’s pull has ended', async () => {
  let fail;
  const request = () => new Promise((_, reject) => (fail = reject));
  const { store } = await openApp({
    since: '2026-12-20',
    services: { auth: createPhoneAuth('client-id'), request },
  });
  await act(() => store.actions.signIn());
  await settle();
  expect(queryControl('button', 'Hepsini kıldım')).toBeNull();
  await act(async () => fail(new TypeError('Network request failed')));
  expect(control('button', 'Hepsini kıldım')).toBeOnTheScreen();
});

test('a build without Firebase’s settings says so', async () => {
  await openApp({ path: 'ayarlar' });
  await press('button', SIGN_IN);
  expect(screen.getByRole('alert')).toHaveTextContent(/kurulmamış/);
});
