import { addDays, addMonths, isDay, weeksOf } from '@ibadet/core/domain/calendar/days.js';
import {
  fromHijri,
  hijriMonthLength,
  hijriMonthsIn,
  nearestRamazan,
  toHijri,
} from '@ibadet/core/domain/calendar/hijri.js';
import { namedDaysIn, namesOf } from '@ibadet/core/domain/calendar/namedDays.js';
import { TABLE_CALENDARS } from '@ibadet/core/domain/calendar/tables.js';
import { PROVINCES } from '@ibadet/core/domain/places/provinces.js';
import { formatDayWithWeekday, formatHijri, formatHijriSpan } from '../../../src/strings/dates.js';
import { announceNames } from '../../../src/strings/namedDays.js';
import { formatCount } from '../../../src/strings/numbers.js';

const { diyanet, ummAlQura } = TABLE_CALENDARS;

test('every day from 1356 to 1500 AH agrees with Node’s islamic-umalqura calendar', () => {
  const icu = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', { timeZone: 'UTC' });
  const wrong = [];
  for (let day = '1937-03-14'; day <= '2077-11-16'; day = addDays(day, 1)) {
    const hijri = toHijri(day, ummAlQura);
    const agrees = icu.format(new Date(day)) === `${hijri.month}/${hijri.date}/${hijri.year} AH`;
    if (!agrees || fromHijri(hijri, ummAlQura) !== day) wrong.push(day);
  }
  expect(wrong).toEqual([]);
});

test('the table runs from 1 Muharrem 1356 to the end of 1500, and no further', () => {
  expect(toHijri('1937-03-13', ummAlQura)).toBeNull();
  expect(formatHijri(toHijri('1937-03-14', ummAlQura))).toBe('1 Muharrem 1356');
  expect(formatHijri(toHijri('2077-11-16', ummAlQura))).toBe('30 Zilhicce 1500');
  expect(toHijri('2077-11-17', ummAlQura)).toBeNull();
});

test.each([
  ['2026-02-18', '30 Şaban 1447', '1 Ramazan 1447'],
  ['2026-02-19', '1 Ramazan 1447', '2 Ramazan 1447'],
  ['2026-03-20', '1 Şevval 1447', '1 Şevval 1447'],
  ['2027-02-08', '1 Ramazan 1448', '1 Ramazan 1448'],
])('%s is %s by Diyanet, and %s by Umm al-Qura', (day, ...names) => {
  expect([diyanet, ummAlQura].map((calendar) => formatHijri(toHijri(day, calendar)))).toEqual(
    names,
  );
});

// Diyanet's religious days, as nkhalilov3/dinigunler_diyanet_json copies them.
test.each(
  Object.entries({
    mirac: '2026-01-15 2027-01-04 2027-12-24 2028-12-13',
    berat: '2026-02-02 2027-01-22 2028-01-11 2028-12-30',
    ramazan: '2026-02-19 2027-02-08 2028-01-28',
    kadir: '2026-03-16 2027-03-05 2028-02-22',
    ramazanBayrami: '2026-03-20 2027-03-09 2028-02-26',
    kurbanBayrami: '2026-05-27 2027-05-16 2028-05-05',
    hicriYilbasi: '2026-06-16 2027-06-06 2028-05-25',
    asure: '2026-06-25 2027-06-15 2028-06-03',
    mevlid: '2026-08-24 2027-08-13 2028-08-02',
    regaib: '2026-12-10 2027-12-02 2028-11-23',
    ucAylar: '2026-12-10 2027-11-29 2028-11-18',
  }),
)('from 2026 to 2028, %s begins on %s alone', (name, days) => {
  const months = Array.from({ length: 36 }, (_, count) => addMonths('2026-01', count));
  const runs = months
    .flatMap((month) => namedDaysIn(month, diyanet))
    .filter((run) => run.name === name);
  expect(runs.map(({ first }) => first).join(' ')).toBe(days);
});

test.each([
  ['2026-12-10', 'Üç ayların başlangıcı · Bu gece Regaib Kandili'],
  ['2031-10-16', 'Bu gece Regaib Kandili'],
  ['2031-10-17', 'Üç ayların başlangıcı'],
  ['2027-02-07', 'Bu gece ilk teravih'],
  ['2027-03-08', 'Arefe'],
  ['2027-03-11', 'Ramazan Bayramı'],
  ['2027-03-12', ''],
  ['2027-05-15', 'Arefe'],
  ['2027-05-19', 'Kurban Bayramı'],
])('%s is announced as "%s"', (day, words) => {
  expect(announceNames(namesOf(day, diyanet))).toBe(words);
});

test.each([
  [6, 1447],
  [7, 1448],
  [8, 1448],
  [9, 1448],
  [12, 1448],
])('in month %i of 1448 the Ramazan shortcut is that of %i', (month, year) => {
  expect(nearestRamazan({ year: 1448, month })).toEqual({ year, month: 9 });
});

test('Ramazan 1448 has 29 days', () => {
  expect(hijriMonthLength({ year: 1448, month: 9 }, diyanet)).toBe(29);
});

test.each([
  ['2027-01', 'Recep – Şaban 1448'],
  ['2027-06', 'Zilhicce 1448 – Muharrem 1449'],
  ['2077-12', ''],
])('%s overlaps "%s"', (month, names) => {
  expect(formatHijriSpan(hijriMonthsIn(month, diyanet))).toBe(names);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-5', '0027-01-05', 'dün', ''])(
  '"%s" is no day',
  (text) => {
    expect(isDay(text)).toBe(false);
  },
);

test('weeks start on Monday', () => {
  expect(weeksOf('2027-01')[0]).toEqual([
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
  expect(['2027-02', '2027-01', '2027-05'].map((month) => weeksOf(month).length)).toEqual([
    4, 5, 6,
  ]);
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('dates and counts read in Turkish, before 1970 too', () => {
  expect(formatDayWithWeekday('2027-01-05')).toBe('5 Ocak 2027, Salı');
  expect(formatDayWithWeekday('1950-01-01')).toBe('1 Ocak 1950, Pazar');
  expect([0, 999, 12500, 1234567].map(formatCount)).toEqual(['0', '999', '12.500', '1.234.567']);
});

test('the 81 provinces are in Turkish order', () => {
  const names = PROVINCES.map(({ name }) => name);
  expect(new Set(PROVINCES.map(({ plate }) => plate)).size).toBe(81);
  expect(names).toEqual([...names].sort(new Intl.Collator('tr').compare));
});
