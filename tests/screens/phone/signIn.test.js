import { ACCOUNT_KEY } from '@ibadet/core/journal/keys.js';
import { editAccount } from '@ibadet/core/journal/kinds/account.js';
import { REPLY_HEADERS, writeVersion } from '@ibadet/core/protocol.js';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createPhoneAuth } from '../../../src/services/phone/auth.js';
import { native } from '../../support/nativeModules.js';
import { control, openApp, press, queryControl, settle } from '../../support/phone.js';
import { googleSignIn, signInSystem } from '../../support/signInDoubles.js';

const SIGN_IN = 'Google ile giriş yap';
const APPLE = 'Apple ile giriş yap';

async function signIn(button = SIGN_IN) {
  await press('button', button);
  await press('button', 'Kabul ediyorum');
}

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

test('Firebase is not started until consent, and its token then goes with the first request', async () => {
  const request = await openSettings();
  await press('button', SIGN_IN);
  expect(screen.getByText(/ibadetinize ve sağlığınıza/)).toBeOnTheScreen();
  await press('button', 'Vazgeç');
  await settle(5000);
  expect([signInSystem.isStarted, request.mock.calls]).toEqual([false, []]);
  await signIn();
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
  ['a wrongly registered app', { picked: '10' }, /kabul edilmedi/],
  [
    'Firebase with no network',
    { firebaseFailure: 'auth/network-request-failed' },
    /Bağlantı kurulamadı/,
  ],
  ['a disabled account', { firebaseFailure: 'auth/user-disabled' }, /kabul edilmedi/],
  ...(Platform.OS === 'android'
    ? [['missing Play Services', { hasPlayServices: false }, /Play Hizmetleri/]]
    : []),
])('%s is told, and the app stays anonymous', async (_, situation, message) => {
  Object.assign(signInSystem, situation);
  const request = await openSettings();
  await signIn();
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(request).not.toHaveBeenCalled();
});

test('signing out with unsent records says so first, and another account can then be picked', async () => {
  await openSettings({ prepare: (journal) => journal.tickAllDue('2027-01-05') });
  await signIn();
  await press('button', 'Çıkış yap');
  expect(screen.getByText(/henüz buluta gönderilmedi/)).toBeOnTheScreen();
  await press('button', 'Vazgeç');
  expect(screen.getByText('ayse@example.com')).toBeOnTheScreen();
  await press('button', 'Çıkış yap');
  await press('button', 'Onayla');
  signInSystem.picked = 'fatma@example.com';
  await signIn();
  expect(screen.getByText('fatma@example.com')).toBeOnTheScreen();
});

test('the network’s return brings a try at once, and a change in its quality does not', async () => {
  const request = await openSettings();
  await signIn();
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
  await act(() => store.actions.signIn('google'));
  await settle();
  expect(queryControl('button', 'Hepsini kıldım')).toBeNull();
  await act(async () => fail(new TypeError('Network request failed')));
  expect(control('button', 'Hepsini kıldım')).toBeOnTheScreen();
});

test('a build that does not link Firebase says so, and never loads it', async () => {
  signInSystem.isLinked = false;
  await openSettings();
  expect(screen.getByText(/kurulmamış/)).toBeOnTheScreen();
  expect([queryControl('button', SIGN_IN), signInSystem.isStarted]).toEqual([null, false]);
});

test('Firebase that fails to start is logged, and is not blamed on the network', async () => {
  const failure = new Error("No Firebase App '[DEFAULT]' has been created");
  jest.spyOn(googleSignIn.GoogleSignin, 'configure').mockImplementationOnce(() => {
    throw failure;
  });
  await openSettings();
  await signIn();
  expect(screen.getByRole('alert')).toHaveTextContent(/yüklenemedi/);
  expect(console.error).toHaveBeenCalledWith(failure);
});

test('someone signed in by release 0.2.0 is asked once, and nothing is sent before', async () => {
  const account = { uid: 'uid-ayse', email: 'ayse@example.com', epoch: 0, session: 'in' };
  const prepare = ({ change }) => change(ACCOUNT_KEY, editAccount(account));
  const request = await openSettings({ prepare });
  await settle(60_000);
  expect([signInSystem.isStarted, request.mock.calls]).toEqual([false, []]);
  signInSystem.user = { ...account, getIdToken: async () => 'token' };
  await press('button', 'Kabul ediyorum');
  await settle(5000);
  expect(request).toHaveBeenCalled();
  expect(queryControl('button', 'Kabul ediyorum')).toBeNull();
});

test('only iOS offers Apple', async () => {
  await openSettings();
  expect(Boolean(queryControl('button', APPLE))).toBe(Platform.OS === 'ios');
});

describe('"Hesabımı sil"', () => {
  const [button, revoked] = Platform.OS === 'ios' ? [APPLE, ['apple-code']] : [SIGN_IN, []];

  /** With a server that holds nothing. */
  async function openSignedIn() {
    const request = await openSettings();
    const headers = { [REPLY_HEADERS.version]: writeVersion({ since: 0, epoch: 0, digest: 0 }) };
    request.mockResolvedValue({ status: 204, header: (name) => headers[name] ?? null });
    await signIn(button);
    return request;
  }

  async function deleteAccount() {
    await press('button', 'Hesabımı sil');
    await press('button', 'Onayla');
  }

  test('deletes the cloud data, ends Apple’s link, and removes the user', async () => {
    const request = await openSignedIn();
    await deleteAccount();
    expect(request).toHaveBeenLastCalledWith(
      '/me/data',
      expect.objectContaining({ method: 'DELETE' }),
    );
    expect(signInSystem.removals).toEqual([...revoked, 'uid-ayse@example.com']);
    expect(screen.getByText(/Hesabınız silindi/)).toBeOnTheScreen();
    expect(queryControl('button', 'Hesabımı sil')).toBeNull();
  });

  test.each([
    ['a cancelled window', { picked: null }, /iptal edildi. Hiçbir şey silinmedi/],
    ['another account', { picked: 'fatma@example.com' }, /Başka bir hesap/],
    ['a user that stays', { removalFailure: 'auth/network-request-failed' }, /hesap silinemedi/],
  ])('tells of %s, and works at the next try', async (_, situation, message) => {
    await openSignedIn();
    const before = { ...signInSystem };
    Object.assign(signInSystem, situation);
    await deleteAccount();
    expect(screen.getByText(message)).toBeOnTheScreen();
    Object.assign(signInSystem, { picked: before.picked, removalFailure: null });
    await deleteAccount();
    expect(signInSystem.removals.at(-1)).toBe('uid-ayse@example.com');
  });
});
