import { screen } from '@testing-library/react-native';
import { choose, control, openApp, press, queryControl, type } from '../support/phone.js';

const sees = (role, name) => expect(control(role, name)).toBeOnTheScreen();
const seesText = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
const isOn = () => control('switch', 'Özel hâl').props.accessibilityState.checked;

/** A woman who turned "Özel hâl" on on `first`. */
const openSince = (first, today, options) =>
  openApp({
    gender: 'female',
    since: first,
    today,
    prepare(journal) {
      journal.goTo(first);
      journal.setExempt(first, true);
    },
    ...options,
  });

test('a farz on a later day asks whether it has ended, and after "Hayır" not again', async () => {
  await openSince('2027-01-02', '2027-01-05');
  await press('checkbox', 'Öğle farz');
  await press('button', 'Hayır');
  await press('checkbox', 'İkindi farz');
  expect([screen.queryByText('Özel hâl bitti mi?'), isOn()]).toEqual([null, true]);
});

test('"Evet" ends it in that vakit', async () => {
  await openSince('2027-01-02', '2027-01-05');
  await press('checkbox', 'İkindi farz');
  await press('button', 'Evet');
  expect(isOn()).toBe(false);
  sees('button', 'Özel hâl ayrıntıları, 4. gün; bitişi 5 Ocak, ikindi');
});

test('past its limit, Today asks when it ended, and then about the blank days', async () => {
  await openSince('2027-01-10', '2027-02-01');
  sees('button', 'Kaza borcu: 72');
  await press('button', 'Günü seç');
  await choose('Bittiği gün', '2027-01-16');
  await choose('Bittiği vakit', 'aksam');
  await press('button', 'Kaydet');
  seesText(/93 namaz borca yazıldı/);
  await press('button', 'Hepsini kıldım');
  sees('button', 'Kaza borcu: 0');
});

test('at the limit the switch leads to the question, and usually 7 days owes 18', async () => {
  await openSince('2027-01-06', '2027-01-16');
  await press('switch', 'Özel hâl');
  sees('button', 'Yanlışlıkla açtım');
  await press('button', 'Vazgeç');
  expect(isOn()).toBe(false);
  await press('button', 'Hâlâ sürüyor');
  await choose('Genellikle kaç gün sürer?', '7');
  await press('button', 'Kaydet');
  sees('button', 'Kaza borcu: 18');
  expect(queryControl('button', 'Hâlâ sürüyor')).toBeNull();
});

test('turned off later, it asks; "Yanlışlıkla açtım" removes it whole, with an undo', async () => {
  await openSince('2027-01-02', '2027-01-05');
  await press('switch', 'Özel hâl');
  await press('button', 'Yanlışlıkla açtım');
  sees('button', 'Kaza borcu: 18');
  await press('button', 'Geri al');
  expect(isOn()).toBe(true);
});

test('an end before the beginning is refused, and "Vazgeç" changes nothing', async () => {
  await openSince('2027-01-01', '2027-01-05', { path: 'gun/2027-01-03' });
  await press('switch', 'Özel hâl');
  await choose('Başladığı gün', '2027-01-04');
  await press('button', 'Kaydet');
  seesText(/başladığı vakitten sonra olmalı/);
  await press('button', 'Vazgeç');
  expect(isOn()).toBe(true);
});

test('a past day that is still running carries on, and counts from that day', async () => {
  await openApp({ gender: 'female', since: '2027-01-03', path: 'gun/2027-01-03' });
  await press('switch', 'Özel hâl');
  await press('button', 'Evet');
  await press('button', 'Geri');
  sees('button', 'Özel hâl ayrıntıları, 3. gün; en çok 10 gün sürer');
  sees('button', 'Kaza borcu: 0');
});

test.each([
  ['Evet', false, 6],
  ['Hayır', true, 7],
])('Tuttum on day 7 asks whether it has ended: %s', async (answer, staysOn, owed) => {
  await openSince('2027-02-10', '2027-02-16');
  await press('radio', 'Tuttum');
  seesText('Özel hâl bitti mi?');
  await press('button', answer);
  expect(isOn()).toBe(staysOn);
  sees('group', `Oruç borcu: ${owed}`);
});

test('Tuttum on the day it ended asks about imsak', async () => {
  await openSince('2027-02-10', '2027-02-15');
  await press('switch', 'Özel hâl');
  await press('button', 'Kaydet');
  sees('group', 'Oruç borcu: 6');
  await press('radio', 'Tuttum');
  seesText('Özel hâl imsaktan önce mi bitti?');
  await press('button', 'Evet');
  sees('group', 'Oruç borcu: 5');
});

test.each([
  ['Onayla', 6],
  ['İlk günün orucu iftara kadar tamamlandı', 5],
])(
  'a range over kept fasts asks first, and one of 443 days is refused: %s',
  async (answer, owed) => {
    await openApp({
      gender: 'female',
      path: 'takvim',
      prepare: (journal) =>
        journal.fillRange({ first: '2026-02-19', last: '2026-03-19', kind: 'kept' }),
    });
    await press('button', 'Toplu işaretle');
    await press('radio', 'Özel hâl');
    await type('İlk gün', '19.10.2025');
    await press('button', 'Onayla');
    seesText(/en çok 10 gün sürer; bu aralık 443 gün/);
    await type('İlk gün', '2.3.2026');
    await type('Son gün', '7.3.2026');
    await press('button', 'Onayla');
    seesText(/6 oruç \(2–7 Mart\)/);
    await press('button', answer);
    await press('tab', 'Bugün');
    sees('group', `Oruç borcu: ${owed}`);
  },
);
