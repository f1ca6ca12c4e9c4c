import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createPhoneAuth } from '../../../src/services/phone/auth.js';
import { control, openApp, press, settle } from '../../support/phone.js';
import { signInSystem } from '../../support/signInDoubles.js';

const SIGN_IN = 'Google ile giriş yap';

/** Settings, in a build that has Firebase, with a server that cannot be reached. */
async function openSettings() {
  const request = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openApp({ path: 'ayarlar', services: { auth: createPhoneAuth('client-id'), request } });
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
    { token: 'token-ayse@example.com' },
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

test('after signing out another account can be picked, and unsent records are not removed for it', async () => {
  await openSettings();
  await press('button', SIGN_IN);
  await press('button', 'Çıkış yap');
  signInSystem.picked = 'fatma@example.com';
  await press('button', SIGN_IN);
  await press('radio', 'Başkasının');
  await press('button', 'Onayla');
  expect(screen.getByRole('alert')).toHaveTextContent(/bir yedek kaydedin/);
  await press('button', 'Vazgeç');
  expect([signInSystem.user, Boolean(control('button', SIGN_IN))]).toEqual([null, true]);
});

test('a build without Firebase’s settings says so', async () => {
  await openApp({ path: 'ayarlar' });
  await press('button', SIGN_IN);
  expect(screen.getByRole('alert')).toHaveTextContent(/kurulmamış/);
});
