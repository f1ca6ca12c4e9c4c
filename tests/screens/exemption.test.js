import { screen } from '@testing-library/react-native';
import { control, openApp, press } from '../support/phone.js';

const sees = (role, name) => expect(control(role, name)).toBeOnTheScreen();
const isOn = () => control('switch', 'Özel hâl').props.accessibilityState.checked;

/** A woman who turned "Özel hâl" on on `first`. */
const openSince = (first, today, path) =>
  openApp({
    gender: 'female',
    since: first,
    today,
    path,
    prepare(journal) {
      journal.goTo(first);
      journal.setExempt(first, true);
    },
  });

test('a farz on a later day asks whether it has ended, and after "Hayır" not again', async () => {
  await openSince('2027-01-02', '2027-01-05');
  await press('checkbox', 'Öğle farz');
  await press('button', 'Hayır');
  await press('checkbox', 'İkindi farz');
  expect([screen.queryByText('Özel hâl bitti mi?'), isOn()]).toEqual([null, true]);
});

test('"Evet" ends it', async () => {
  await openSince('2027-01-02', '2027-01-05');
  await press('checkbox', 'Öğle farz');
  await press('button', 'Evet');
  expect(isOn()).toBe(false);
  sees('button', 'Kaza borcu: 0');
});

test('past its limit, Today asks on which day it ended, and then about the blank days', async () => {
  await openSince('2027-01-10', '2027-02-01');
  sees('button', 'Kaza borcu: 72');
  await press('button', 'Günü seç');
  await press('button', 'Onayla');
  await press('button', 'Hepsini kıldım');
  sees('button', 'Kaza borcu: 0');
});

test('turning off a day in the middle asks first, and says how many days follow', async () => {
  await openSince('2027-01-01', '2027-01-05', 'gun/2027-01-03');
  await press('switch', 'Özel hâl');
  expect(screen.getByText(/sonraki 2 günün/)).toBeOnTheScreen();
  await press('button', 'Vazgeç');
  expect(isOn()).toBe(true);
});

test('Tuttum on the day it ended asks about imsak, and the card shows the fast debt', async () => {
  await openSince('2027-02-10', '2027-02-15');
  await press('switch', 'Özel hâl');
  sees('group', 'Oruç borcu: 6');
  await press('radio', 'Tuttum');
  expect(screen.getByText('Özel hâl imsaktan önce mi bitti?')).toBeOnTheScreen();
  await press('button', 'Evet');
  sees('group', 'Oruç borcu: 5');
});
