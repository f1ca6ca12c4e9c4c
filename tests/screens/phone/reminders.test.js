import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { system, tapNotification } from '../../support/notificationsDouble.js';
import { control, openApp, press, queryControl, settle } from '../../support/phone.js';

const PLANNED_MS = 3000;
const CAPACITY = Platform.OS === 'android' ? 300 : 60;

const pending = (type) =>
  [...system.pending.values()]
    .filter(({ trigger }) => trigger.channelId === type)
    .sort((a, b) => a.trigger.date - b.trigger.date);
const nextAt = (type) => new Date(pending(type)[0].trigger.date);

async function openAllowed(options) {
  system.permission = 'granted';
  const app = await openApp(options);
  await settle(PLANNED_MS);
  return app;
}

test('an evening at 23:00 is handed over as 05:30, and opens its own day', async () => {
  await openAllowed({ path: 'bildirimler' });
  fireEvent.changeText(screen.getByLabelText('Akşam saati'), '23.00');
  fireEvent(screen.getByLabelText('Akşam saati'), 'submitEditing');
  await settle(PLANNED_MS);
  expect(control('group', 'Sıradaki, Akşam hatırlatması: 6 Ocak 05:30')).toBeOnTheScreen();
  expect(pending('evening')[0]).toMatchObject({
    identifier: expect.stringContaining('2027-01-05'),
    content: { body: expect.stringMatching(/^Dün /) },
    trigger: { type: 'date', date: Date.parse('2027-01-06T05:30+03:00') },
  });
  expect(system.pending.size).toBe(CAPACITY);
});

test('a time that is still being typed is saved when the screen closes', async () => {
  await openAllowed({ path: 'bildirimler' });
  fireEvent.changeText(screen.getByLabelText('Akşam saati'), '2015');
  await press('button', 'Geri');
  await settle(PLANNED_MS);
  expect(nextAt('evening')).toEqual(new Date('2027-01-05T20:15+03:00'));
});

test('permission is asked for only from Today’s offer, which is made once', async () => {
  await openApp({ since: '2027-01-04' });
  await settle(PLANNED_MS);
  expect([system.prompts, system.pending.size]).toEqual([0, 0]);
  await press('button', 'Bildirimlere izin ver');
  await settle(PLANNED_MS);
  expect([
    system.prompts,
    system.pending.size,
    queryControl('button', 'Bildirimlere izin ver'),
  ]).toEqual([1, CAPACITY, null]);
  expect(system.channels.get('night')?.name).toBe(
    Platform.OS === 'android' ? 'Mübarek geceler' : undefined,
  );
  expect(await system.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('denied, the switches are off; granted in the system’s settings, the plan is scheduled on return', async () => {
  system.permission = 'denied';
  const { foreground } = await openApp({ path: 'bildirimler' });
  expect(control('switch', 'Mübarek geceler')).toBeDisabled();
  await press('button', 'Ayarları aç');
  expect(Linking.openSettings).toHaveBeenCalled();
  system.permission = 'granted';
  await foreground();
  await settle();
  expect([screen.queryByRole('alert'), system.pending.size]).toEqual([null, CAPACITY]);
});

test('a tick schedules nothing at once, and then only what differs', async () => {
  const { foreground } = await openAllowed();
  system.calls = [];
  await press('button', 'Farzları ve vitri kıldım');
  expect(system.calls).toEqual([]);
  // Leaving the app does not wait.
  await foreground();
  await settle(0);
  expect(nextAt('evening')).toEqual(new Date('2027-01-06T21:00+03:00'));
  expect(system.calls.map(([name]) => name)).toEqual([
    ...Array(3).fill('cancel'),
    ...Array(3).fill('schedule'),
  ]);
});

test('a failure part-way keeps the rest, is told, and a retry mends it', async () => {
  system.failAtCall = 7;
  await openAllowed({ path: 'bildirimler' });
  expect(system.pending.size).toBe(CAPACITY - 1);
  await press('button', 'Yeniden dene');
  expect([system.pending.size, screen.queryByRole('alert')]).toEqual([CAPACITY, null]);
});

test('in a new time zone, the times are local again after a return', async () => {
  const { clock, foreground } = await openAllowed();
  clock.offsetAt = () => 60;
  await foreground();
  await settle();
  expect([nextAt('evening'), system.pending.size]).toEqual([
    new Date('2027-01-05T21:00+01:00'),
    CAPACITY,
  ]);
});

test('a launch changes nothing on iOS, and on Android sets the alarms that a forced stop removed', async () => {
  const { storage } = await openAllowed();
  screen.unmount();
  system.calls = [];
  if (Platform.OS === 'android') system.alarms.clear();
  await openAllowed({ storage });
  expect([system.alarms.size, system.calls.length]).toEqual([
    CAPACITY,
    Platform.OS === 'android' ? CAPACITY : 0,
  ]);
});

test('a tap opens its day from a cold start, days later, and is not replayed', async () => {
  const { storage } = await openAllowed();
  screen.unmount();
  tapNotification(pending('evening')[0].identifier);
  await openAllowed({ storage, today: '2027-01-08' });
  expect(screen.getByText(/^5 Ocak 2027, Salı/)).toBeOnTheScreen();
  screen.unmount();
  await openAllowed({ storage, today: '2027-01-08' });
  expect(queryControl('button', 'Önceki gün')).toBeNull();
});

test('from another screen, a month’s start opens the calendar, and today’s reminder Today', async () => {
  await openAllowed({ path: 'ayarlar' });
  act(() => tapNotification(pending('month')[1].identifier));
  await settle();
  expect(control('button', '8 Şubat 2027, 1 Ramazan 1448')).toBeOnTheScreen();
  act(() => tapNotification(pending('evening')[0].identifier));
  await settle();
  expect(control('checkbox', 'Sabah farz')).toBeOnTheScreen();
});
