import { addDays, fromDayNumber } from '@ibadet/core/domain/calendar/days.js';
import { monthIndex } from '@ibadet/core/domain/calendar/hijri.js';
import { TABLE_CALENDARS } from '@ibadet/core/domain/calendar/tables.js';
import { countedFast } from '@ibadet/core/domain/fasting/fasts.js';
import { fastingYear } from '@ibadet/core/domain/fasting/fastStats.js';
import * as fc from 'fast-check';
import { selectCalendar } from '../../src/store/subjects/calendar.js';
import { selectDebtInput, selectDebts } from '../../src/store/subjects/debts.js';
import { backupOf, begin, launch, loadText } from '../support/journal.js';
import { memoryStorage } from '../support/standIns.js';
import { FIRST_DAY, SEEDED, perform, steps } from '../support/steps.js';

const daysFrom = (first, count) =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

const monthOfFasts = (journal, year, month) =>
  fastingYear(year, journal.select(selectDebtInput)).months[month - 1];

function spanOf(journal, year, month = 9) {
  const { days } = monthOfFasts(journal, year, month);
  return `${days[0].day} ${days.at(-1).day}`;
}

describe('with Tuttum on 8–17 February 2027', () => {
  async function chooseOn18th(offset) {
    const journal = await begin('2027-02-18');
    for (const day of daysFrom('2027-02-08', 10)) journal.setFast(day, 'kept');
    journal.changeCalendar({ offset });
    return journal;
  }

  test('"1 gün geri" gives 9 of 29, each date once, and makes the 8th voluntary', async () => {
    const journal = await chooseOn18th(-1);
    const { fasted, days } = monthOfFasts(journal, 1448, 9);
    expect([fasted, days.map(({ day }) => day)]).toEqual([9, daysFrom('2027-02-09', 29)]);
    expect(monthOfFasts(journal, 1448, 8).days.at(-1)).toEqual({
      day: '2027-02-08',
      hijriDate: 30,
      outcome: 'voluntary',
    });
    journal.goTo('2027-03-20');
    for (const day of daysFrom('2027-02-18', 25)) journal.setFast(day, 'kept');
    expect(monthOfFasts(journal, 1448, 9).fasted).toBe(29);
  });

  test('"1 gün ileri" gives 10 of 29, and an unrecorded 1 Ramazan on the 7th', async () => {
    const { fasted, days } = monthOfFasts(await chooseOn18th(1), 1448, 9);
    expect([fasted, days.length, days[0]]).toEqual([
      10,
      29,
      { day: '2027-02-07', hijriDate: 1, outcome: 'unrecorded' },
    ]);
  });

  test('the change reaches back only to the nearest month that can take it', async () => {
    const journal = await chooseOn18th(-1);
    expect([5, 6].map((month) => spanOf(journal, 1448, month))).toEqual([
      '2026-10-12 2026-11-10',
      '2026-11-11 2026-12-10',
    ]);
  });
});

test.each([-1, 1])(
  'offset %i chosen in July 2027 leaves earlier Ramazans and their debt alone',
  async (offset) => {
    const journal = await begin('2027-07-15');
    for (const day of daysFrom('2027-02-08', 6)) journal.setFast(day, 'excused');
    const before = monthOfFasts(journal, 1448, 9);
    expect(journal.previewCalendar({ offset })).toBeNull();
    journal.changeCalendar({ offset });
    expect([monthOfFasts(journal, 1448, 9), spanOf(journal, 1447)]).toEqual([
      before,
      '2026-02-19 2026-03-19',
    ]);
  },
);

test.each(['2027-03-20', '2027-04-20'])(
  'after "1 gün geri" on %s, Tutmadım on the "1 Ramazan" row owes 1',
  async (today) => {
    const journal = await begin(today);
    for (const day of daysFrom('2027-02-08', 29)) journal.setFast(day, 'kept');
    journal.changeCalendar({ offset: -1 });
    journal.setFast(monthOfFasts(journal, 1448, 9).days[0].day, 'missed');
    expect([monthOfFasts(journal, 1448, 9).days[0].outcome, journal.owed().fast]).toEqual([
      'missed',
      1,
    ]);
  },
);

test('Kaza tuttum that comes to lie in Ramazan is Tuttum, and on a feast day is nothing', async () => {
  const journal = await begin('2027-02-07');
  journal.setStartingDebt('fast', 5);
  journal.setFast('2027-02-07', 'madeUp');
  expect(journal.previewCalendar({ offset: 1 })).toMatchObject({ before: 4, after: 5 });
  journal.changeCalendar({ offset: 1 });
  journal.goTo('2027-03-15');
  journal.setFast('2027-03-09', 'madeUp');
  expect([monthOfFasts(journal, 1448, 9).counts.kept, journal.owed().fast]).toEqual([1, 4]);
  journal.changeCalendar({ offset: 0 });
  expect([monthOfFasts(journal, 1448, 10).days[0].outcome, journal.owed().fast]).toEqual([
    'forbidden',
    5,
  ]);
});

const offsets = fc.constantFrom(-1, 0, 1);

test('choosing the old offset again straight away restores everything, also on a month’s edge', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(40),
      fc.integer({ min: -2, max: 2 }),
      fc.nat(70),
      offsets,
      offsets,
      async (month, fromEdge, earlier, old, tried) => {
        const today = addDays(
          fromDayNumber(TABLE_CALENDARS.diyanet[monthIndex({ year: 1448, month: 1 }) + month]),
          fromEdge,
        );
        const journal = await begin(addDays(today, -2 - earlier));
        journal.changeCalendar({ offset: old });
        journal.goTo(today);
        const before = journal.select(selectCalendar);
        journal.changeCalendar({ offset: tried });
        journal.changeCalendar({ offset: old });
        expect(journal.select(selectCalendar)).toEqual(before);
      },
    ),
    { ...SEEDED, numRuns: 400 },
  ));

test('a newer choice from another phone replaces those from its month on', async () => {
  const first = await begin('2027-03-20');
  const second = await launch({ today: '2027-03-20' });
  await loadText(second, backupOf(first));
  first.goTo('2027-04-20');
  first.changeCalendar({ offset: 1 });
  await loadText(second, backupOf(first));
  second.changeCalendar({ offset: -1 });
  await loadText(first, backupOf(second));
  expect(spanOf(first, 1448, 11)).toBe('2027-04-09 2027-05-07');
});

test('after any run of changes, each month has 29 or 30 days, and every view agrees', () =>
  fc.assert(
    fc.asyncProperty(fc.constantFrom('2026-02-07', FIRST_DAY), steps, async (start, run) => {
      const journal = await begin(start);
      run.forEach((action) => perform(journal, action));
      const calendar = journal.select(selectCalendar);
      expect(new Set(calendar.slice(1).map((next, index) => next - calendar[index]))).toEqual(
        new Set([29, 30]),
      );

      const years = [1447, 1448, 1449].map((year) => ({
        year,
        ...fastingYear(year, journal.select(selectDebtInput)),
      }));
      const rows = years.flatMap(({ year, months }) =>
        months.flatMap(({ days }, index) =>
          days.map((row) => ({ ...row, hijri: { year, month: index + 1, date: row.hijriDate } })),
        ),
      );
      // Fasting's rows are the calendar's days, each once, with the marks that the editor shows.
      expect(rows.map(({ day }) => day)).toEqual(daysFrom(rows[0].day, rows.length));
      const counted = rows.filter(({ day }) => day <= addDays(journal.state().today, 1));
      expect(
        counted.map(({ hijri, outcome }) => [hijri, outcome === 'unrecorded' ? null : outcome]),
      ).toEqual(
        counted.map(({ day }) => [
          journal.hijri(day),
          countedFast(journal.entry(day), journal.hijri(day)),
        ]),
      );
      const total = (outcome) => years.reduce((sum, { counts }) => sum + counts[outcome], 0);
      expect(journal.select(selectDebts).fast).toMatchObject({
        missed: total('missed') + total('excused'),
        madeUp: total('madeUp'),
      });
    }),
    { ...SEEDED, numRuns: 80 },
  ));

describe('on upgrade from 0.1.0', () => {
  const stamp = (day) => Date.parse(`${day}T12:00Z`).toString(36).padStart(9, '0');
  const open = (today, pages) =>
    launch({
      today,
      storage: memoryStorage(
        Object.fromEntries(
          Object.entries(pages).map(([key, fields]) => [
            `pft:${key}`,
            JSON.stringify({ v: 1, ...fields }),
          ]),
        ),
      ),
    });

  test('the old offset holds from the month in which it was set', async () => {
    const journal = await open('2027-06-01', {
      settings: { hijriOffset: `${stamp('2027-03-20')}-1` },
    });
    expect([9, 10].map((month) => spanOf(journal, 1448, month))).toEqual([
      '2027-02-08 2027-03-09',
      '2027-03-10 2027-04-08',
    ]);
  });

  test('a finished Ramazan stays where its latest mark put it, and its neighbours give way', async () => {
    const journal = await open('2027-01-05', {
      'month:2026-02': { fast: `18${stamp('2026-04-01')}m14470901` },
      'month:2026-03': { fast: `05${stamp('2026-03-05')}k14470915` },
    });
    const reopened = await journal.restart();
    expect([8, 9].map((month) => spanOf(reopened, 1447, month))).toEqual([
      '2026-01-20 2026-02-17',
      '2026-02-18 2026-03-19',
    ]);
    expect(reopened.owed().fast).toBe(1);
  });

  test('an offset set after a Ramazan does not move it, while a new choice moves what is on show', async () => {
    const journal = await open('2027-03-20', {
      settings: { hijriOffset: `${stamp('2027-03-15')}1` },
      'month:2027-02': { exempt: `08${stamp('2027-02-08')}14480901` },
    });
    expect([spanOf(journal, 1448), journal.owed().fast]).toEqual(['2027-02-08 2027-03-08', 1]);
    const { date } = journal.hijri('2027-03-20');
    journal.changeCalendar({ offset: -1 });
    expect(journal.hijri('2027-03-20').date).toBe(date - 1);
  });
});
