import { TIMES } from '@ibadet/core/domain/prayer/prayers.js';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { deviceServices } from '../../../src/services/device.js';
import { selectEntry } from '../../../src/store/journal.js';
import { createStore } from '../../../src/store/createStore.js';
import { PART } from '../../support/journal.js';
import { native } from '../../support/nativeModules.js';
import {
  allowExactAlarms,
  deliverDue,
  reboot,
  system,
  tapAction,
  tapNotification,
} from '../../support/notificationsDouble.js';
import { control, openApp, press, queryControl, settle } from '../../support/phone.js';
import { addSampleZakat } from '../../support/zakat.js';

const IS_ANDROID = Platform.OS === 'android';
const onAndroid = IS_ANDROID ? test : () => {};
const PLANNED_MS = 3000;
const TODAY = '2027-01-06';

const requestOf = (requests, prefix) =>
  [...requests.values()].find(({ identifier }) => identifier.startsWith(prefix));
const sees = (role, name) => expect(control(role, name)).toBeOnTheScreen();

async function openAllowed(options) {
  system.permission = 'granted';
  const app = await openApp({
    today: TODAY,
    prepare: (journal) => journal.takeVakits(),
    ...options,
  });
  await settle(PLANNED_MS);
  return app;
}

/** The app is killed, and then yatsı comes in. */
async function yatsiWithAppKilled() {
  const app = await openAllowed();
  screen.unmount();
  system.isInFront = false;
  app.clock.set(TODAY, 20);
  deliverDue();
  return { ...app, yatsi: requestOf(system.shown, `yatsi_${TODAY}`) };
}

/** Android starts the bundle for its task, which builds a store and draws nothing. */
async function tapPrayed({ storage, clock, yatsi }) {
  if (IS_ANDROID) createStore({ ...deviceServices, storage, clock });
  expect(await tapAction(yatsi, 'Kıldım')).toBe(!IS_ANDROID);
}

test('Today’s offer goes on to the five, which have their channel, their urgency and "Kıldım"', async () => {
  await openApp({ since: '2027-01-05', today: TODAY });
  await press('button', 'Bildirimlere izin ver');
  await press('button', 'Beş vakti aç');
  await settle(PLANNED_MS);
  expect(TIMES.map((time) => requestOf(system.pending, `${time}_2027-01-07`))).toMatchObject(
    TIMES.map(() => ({
      content: { interruptionLevel: 'timeSensitive', categoryIdentifier: 'prayed' },
      trigger: { channelId: 'vakit' },
    })),
  );
  expect(system.channels.get('vakit')?.name).toBe(IS_ANDROID ? 'Namaz vakitleri' : undefined);
  expect(queryControl('button', 'Gerek yok')).toBeNull();
});

test('someone who turned 0.2.0’s offer down is offered the five once', async () => {
  const prepare = (journal) => journal.answerOffer('reminders');
  await openApp({ since: '2027-01-05', today: TODAY, prepare });
  await press('button', 'Beş vakti aç');
  await settle(PLANNED_MS);
  expect([system.prompts, Boolean(requestOf(system.pending, 'ogle'))]).toEqual([1, true]);
});

test.each([
  ['at 00:30', '2027-01-07', 0.5, 1],
  ['twice', TODAY, 20, 2],
  ['two days later', '2027-01-08', 12, 1],
])(
  'yatsı’s "Kıldım", tapped %s with the app killed, ticks its own day',
  async (_, today, hour, taps) => {
    const app = await yatsiWithAppKilled();
    app.clock.set(today, hour);
    for (let tap = 0; tap < taps; tap++) await tapPrayed(app);
    const { store } = await openAllowed({ storage: app.storage, today, hour });
    expect(selectEntry(store.state.getState(), TODAY).ticks).toBe(PART.yatsiFarz.shownFor);
    expect([system.shown.has(app.yatsi.identifier), [...native.items.keys()]]).toEqual([false, []]);
  },
);

onAndroid('a "Kıldım" that cannot be stored waits for the next launch', async () => {
  const app = await yatsiWithAppKilled();
  app.storage.room = 0;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await tapPrayed(app);
  app.storage.room = Infinity;
  await openAllowed({ storage: app.storage, hour: 21 });
  expect(control('checkbox', 'Yatsı farz')).toBeChecked();
});

test('with the app open, a man’s Friday "Kıldım" is his Cuma, and says so', async () => {
  const { clock } = await openAllowed({ today: '2027-01-08' });
  clock.set('2027-01-08', 14);
  deliverDue();
  const cuma = requestOf(system.shown, 'ogle');
  await act(() => tapAction(cuma, 'Kıldım'));
  await settle();
  expect(cuma.content.title).toBe('Cuma vakti girdi');
  expect(control('checkbox', 'Cuma namazı')).toBeChecked();
  expect(screen.getByText('8 Ocak: Cuma namazı işaretlendi.')).toBeOnTheScreen();
});

test('a notice goes once its prayer or its day is recorded, and no other does', async () => {
  const { clock, foreground } = await openAllowed();
  const shownTypes = () => [...system.shown.keys()].map((id) => id.split('_')[0]);
  clock.set(TODAY, 21.5);
  deliverDue();
  await foreground();
  await press('checkbox', 'İkindi farz');
  await settle(PLANNED_MS);
  expect(shownTypes()).toEqual(['ogle', 'aksam', 'yatsi', 'evening']);
  await press('button', 'Farzları ve vitri kıldım');
  await settle(PLANNED_MS);
  expect(shownTypes()).toEqual([]);
});

test('a tick cancels its own notice, and moves only the last of the rest', async () => {
  await openAllowed();
  system.calls = [];
  await press('checkbox', 'Öğle farz');
  expect(system.calls).toEqual([]);
  await settle(PLANNED_MS);
  expect(system.calls.map(([name, id]) => `${name} ${/ogle_2027-01-06|last/.exec(id)}`)).toEqual([
    'cancel ogle_2027-01-06',
    'cancel last',
    'schedule null',
    'schedule last',
  ]);
  const last = [...system.pending.values()].find(({ identifier }) => identifier.endsWith('last'));
  expect(last.content.body).toMatch(/uygulamayı açın/);
});

test('an öğle that has come does not come again in a place further west, even after a restart', async () => {
  const { storage, clock } = await openAllowed();
  screen.unmount();
  clock.set(TODAY, 13 + 16 / 60);
  deliverDue();
  const { store } = await openAllowed({ storage, hour: 13 + 16 / 60 });
  await act(async () => store.actions.setCity('22'));
  await settle(PLANNED_MS);
  const ikindi = new Date(requestOf(system.pending, `ikindi_${TODAY}`).trigger.date);
  expect(requestOf(system.pending, `ogle_${TODAY}`)).toBeUndefined();
  expect(ikindi > new Date(`${TODAY}T15:40+03:00`)).toBe(true);
});

onAndroid(
  'exact alarms that are denied are asked for, and all are set again once granted',
  async () => {
    allowExactAlarms(false);
    const { storage } = await openAllowed({ since: '2027-01-05' });
    await press('button', 'Alarm izni ver');
    screen.unmount();
    const { foreground } = await openAllowed({ storage, path: 'bildirimler' });
    sees('button', 'Alarm izni ver');
    expect([system.openedSettings, new Set(system.alarms.values())]).toEqual([
      ['alarms'],
      new Set([false]),
    ]);
    allowExactAlarms(true);
    await foreground();
    await settle();
    expect([system.alarms.size, new Set(system.alarms.values())]).toEqual([300, new Set([true])]);
    expect(queryControl('button', 'Alarm izni ver')).toBeNull();
  },
);

onAndroid('closed for three weeks, with a reboot among them, each vakit still comes', async () => {
  const { clock } = await openAllowed({ hour: 5 });
  screen.unmount();
  const vakits = new Set();
  for (let date = 7; date <= 27; date++) {
    clock.set(`2027-01-${String(date).padStart(2, '0')}`, 5);
    deliverDue();
    for (const [id, { trigger }] of system.shown) if (trigger.channelId === 'vakit') vakits.add(id);
    if (date === 15) reboot();
  }
  expect(vakits.size).toBe(21 * 5);
});

test('the zakat day is planned a Hijri year on, outlasts a launch, and opens Zakat', async () => {
  const { storage } = await openAllowed({
    path: 'bildirimler',
    prepare({ zakat }) {
      addSampleZakat(zakat, { coins: '60', paid: '500' });
      zakat.calculate({ method: 'ownYear' });
    },
  });
  sees('group', 'Sıradaki, Zekât günü: 26 Aralık 09:00');
  screen.unmount();
  system.calls = [];
  await openAllowed({ storage });
  expect(system.calls.filter(([name]) => name === 'cancel')).toEqual([]);
  act(() => tapNotification(requestOf(system.pending, 'zakat').identifier));
  await settle();
  sees('button', 'Hesapla');
});
