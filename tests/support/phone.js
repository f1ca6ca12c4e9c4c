import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { App } from '../../src/routes/App.js';
import { deviceServices } from '../../src/services/device.js';
import { createStore } from '../../src/store/createStore.js';
import { begin, makeId } from './journal.js';
import { resetLock } from './lockDoubles.js';
import { resetNative } from './nativeModules.js';
import { resetNotifications, system } from './notificationsDouble.js';
import { resetSignIn } from './signInDoubles.js';
import { manualClock, memoryStorage } from './standIns.js';

beforeEach(() => {
  jest.useFakeTimers();
  resetNative();
  resetNotifications();
  resetSignIn();
  resetLock();
});
afterEach(() => jest.useRealTimers());

export const settle = (ms = 600) => act(() => jest.advanceTimersByTimeAsync(ms));

/** A spoken name may go on after a comma. */
const nameOf = (name) => new RegExp(`^${name.replace(/[+?]/g, '\\$&')}(,|$)`);

export const queryControl = (role, name) =>
  screen.queryAllByLabelText(nameOf(name)).find(({ props }) => props.role === role) ?? null;

export function control(role, name) {
  const found = queryControl(role, name);
  if (!found) throw new Error(`No ${role} is named "${name}".`);
  return found;
}

/** On iOS a picker is a wheel behind a button. */
export async function choose(label, value) {
  if (Platform.OS === 'ios') await press('button', label);
  fireEvent(
    screen.UNSAFE_getAllByType(Picker).findLast(({ props }) => props.prompt === label),
    'valueChange',
    value,
  );
  await (Platform.OS === 'ios' ? press('button', 'Tamam') : settle());
}

export async function type(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await settle();
}

export async function press(role, name) {
  await userEvent.setup({ advanceTimers: jest.advanceTimersByTime }).press(control(role, name));
  await settle();
}

/** Renders the whole app on the phone's own services, but for storage and the clock.
 * Unless `storage` is given, the guide was finished on `since`. */
export async function openApp({
  path,
  today = '2027-01-05',
  hour,
  since = today,
  gender,
  storage,
  prepare,
  services,
} = {}) {
  if (!storage) {
    const journal = await begin(since, gender);
    journal.goTo(today);
    await prepare?.(journal);
    await journal.settled();
    storage = memoryStorage(journal.storage.dump());
  }
  const clock = manualClock(today, hour);
  system.now = clock.now;
  const listeners = [];
  AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.push(listener);
    return { remove() {} };
  });
  Linking.getInitialURL.mockResolvedValue(path ? `ibadetdefteri://${path}` : null);
  const store = createStore({
    ...deviceServices,
    storage,
    clock,
    makeId,
    logError() {},
    ...services,
  });
  render(<App store={store} />);
  await settle();
  await settle();
  return {
    store,
    storage,
    clock,
    leave: () => act(async () => listeners.forEach((listener) => listener('background'))),
    foreground: () => act(async () => listeners.forEach((listener) => listener('active'))),
  };
}
