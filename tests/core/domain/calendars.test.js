import { addDays, addMonths, isDay, weeksOf } from '@ibadet/core/domain/calendar/days.js';
import {
  fromHijri,
  hijriMonthLength,
  hijriMonthsIn,
  toHijri,
} from '@ibadet/core/domain/calendar/hijri.js';
import { PROVINCES } from '@ibadet/core/domain/prayer/provinces.js';
import { formatDayWithWeekday, formatHijri, formatHijriSpan } from '../../../src/strings/dates.js';
import { formatCount } from '../../../src/strings/numbers.js';

test('every day from 1356 to 1500 AH agrees with Node’s islamic-umalqura calendar', () => {
  const icu = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', { timeZone: 'UTC' });
  const wrong = [];
  for (let day = '1937-03-14'; day <= '2077-11-16'; day = addDays(day, 1)) {
    const hijri = toHijri(day, 0);
    const agrees = icu.format(new Date(day)) === `${hijri.month}/${hijri.date}/${hijri.year} AH`;
    if (!agrees || fromHijri(hijri, 0) !== day) wrong.push(day);
  }
  expect(wrong).toEqual([]);
});

test('the table runs from 1 Muharrem 1356 to the end of 1500, and no further', () => {
  expect(toHijri('1937-03-13', 0)).toBeNull();
  expect(formatHijri(toHijri('1937-03-14', 0))).toBe('1 Muharrem 1356');
  expect(formatHijri(toHijri('2077-11-16', 0))).toBe('30 Zilhicce 1500');
  expect(toHijri('2077-11-17', 0)).toBeNull();
  expect(toHijri('2077-11-16', 1)).toBeNull();
});

test.each([
  ['2027-01-05', 0, '27 Recep 1448'],
  ['2027-01-05', 1, '28 Recep 1448'],
  ['2027-01-05', -1, '26 Recep 1448'],
  ['2027-02-08', 0, '1 Ramazan 1448'],
])('%s with offset %i is %s', (day, offset, name) => {
  expect(formatHijri(toHijri(day, offset))).toBe(name);
});

test('Ramazan 1448 has 29 days', () => {
  expect(hijriMonthLength({ year: 1448, month: 9 })).toBe(29);
});

test.each([
  ['2027-01', 'Recep – Şaban 1448'],
  ['2027-06', 'Zilhicce 1448 – Muharrem 1449'],
  ['2077-12', ''],
])('%s overlaps "%s"', (month, names) => {
  expect(formatHijriSpan(hijriMonthsIn(month, 0))).toBe(names);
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
