import { screen } from '@testing-library/react-native';
import { lockSystem } from '../../support/lockDoubles.js';
import { control, openApp, press, queryControl, settle, type } from '../../support/phone.js';

const START = 'Kaza takibi başlangıcı';

const isLocked = () => Boolean(queryControl('button', 'Kilidi aç'));

async function openLocked() {
  const app = await openApp({ path: 'ayarlar' });
  await press('switch', 'Kilit');
  return {
    ...app,
    async comeBackAfter(ms) {
      await app.leave();
      app.clock.advance(ms);
      await app.foreground();
      await settle();
    },
  };
}

test('it is off at first, and hides the switcher’s picture only while it is on', async () => {
  await openApp({ path: 'ayarlar' });
  expect([lockSystem.prompts, lockSystem.isPictureHidden]).toEqual([0, false]);
  await press('switch', 'Kilit');
  expect([isLocked(), lockSystem.isPictureHidden]).toEqual([false, true]);
  await press('switch', 'Kilit');
  expect(lockSystem.isPictureHidden).toBe(false);
});

test.each([
  ['someone who cannot open it', { refusal: 'user_cancel' }, null],
  ['a phone with no screen lock', { hasScreenLock: false }, expect.anything()],
])('%s cannot turn it on', async (_, situation, note) => {
  Object.assign(lockSystem, situation);
  await openLocked();
  expect(control('switch', 'Kilit')).not.toBeChecked();
  expect(screen.queryByText(/bir ekran kilidi kurun/)).toEqual(note);
});

test('a launch shows nothing until the owner is known', async () => {
  const { storage } = await openLocked();
  screen.unmount();
  lockSystem.refusal = 'authentication_failed';
  await openApp({ storage });
  expect([isLocked(), queryControl('checkbox', 'Sabah farz')]).toEqual([true, null]);
  lockSystem.refusal = null;
  await press('button', 'Kilidi aç');
  expect(control('checkbox', 'Sabah farz')).toBeOnTheScreen();
});

test.each([
  [10_000, false],
  [60_000, true],
  [-3_600_000, true],
])('coming back after %i ms: locked is %s', async (ms, expected) => {
  const { comeBackAfter } = await openLocked();
  lockSystem.refusal = 'user_cancel';
  await comeBackAfter(ms);
  expect(isLocked()).toBe(expected);
});

test('leaving covers a dialog too, and typed text is there afterwards', async () => {
  const { leave, comeBackAfter } = await openLocked();
  await type(START, '02.01.2027');
  await press('button', 'Geri');
  await leave();
  expect(screen.queryByText('Vazgeç', { includeHiddenElements: true })).toBeNull();
  await comeBackAfter(60_000);
  await press('button', 'Vazgeç');
  expect(screen.getByLabelText(START)).toHaveDisplayValue('02.01.2027');
});

test('a prompt that never works names the way out, which opens the journal', async () => {
  const { comeBackAfter } = await openLocked();
  lockSystem.refusal = 'unknown';
  await comeBackAfter(60_000);
  await press('button', 'Kilidi aç');
  expect(screen.getByText(/ekran kilidini geçici olarak kaldırın/)).toBeOnTheScreen();
  lockSystem.hasScreenLock = false;
  await press('button', 'Kilidi aç');
  expect(isLocked()).toBe(false);
});
