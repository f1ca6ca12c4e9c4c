import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { fastingYear } from '@ibadet/core/domain/fasting/fastStats.js';
import { selectJournal } from '../../src/store/journal.js';
import { selectCalendar } from '../../src/store/subjects/calendar.js';
import { begin, each } from '../support/journal.js';

const ramazan = (date) => addDays('2027-02-08', date - 1);
const ORDINARY_DAY = '2027-01-05';
const LATER = '2027-06-01';

const statistics = (journal, year = 1448) =>
  fastingYear(year, {
    journal: journal.select(selectJournal),
    calendar: journal.select(selectCalendar),
    today: journal.state().today,
  });
const ramazanOf = (journal) => statistics(journal).months[8];

test.each([
  ['kept', ramazan(2), 'kept', 5],
  ['missed', ramazan(2), 'missed', 6],
  ['excused', ramazan(2), 'excused', 6],
  ['madeUp', ramazan(2), null, 5],
  [null, ramazan(2), null, 5],
  ['kept', ORDINARY_DAY, 'kept', 5],
  ['missed', ORDINARY_DAY, 'missed', 5],
  ['excused', ORDINARY_DAY, 'excused', 5],
  ['madeUp', ORDINARY_DAY, 'madeUp', 4],
  [null, ORDINARY_DAY, null, 5],
])('with 5 owed, %s on %s is recorded as %s and leaves %i', async (status, day, recorded, owed) => {
  const journal = await begin(day);
  journal.setStartingDebt('fast', 5);
  journal.setFast(day, status);
  expect([journal.entry(day).fast, journal.owed().fast]).toEqual([recorded, owed]);
});

test.each([
  ['1 Şevval', '2027-03-09', false],
  ['2 Şevval', '2027-03-10', true],
  ['9 Zilhicce', '2027-05-15', true],
  ['10 Zilhicce', '2027-05-16', false],
  ['13 Zilhicce', '2027-05-19', false],
  ['14 Zilhicce', '2027-05-20', true],
])('on %s (%s) fasting is allowed: %s', async (_, day, allowed) => {
  const journal = await begin(LATER);
  const taken = ['kept', 'madeUp', 'missed', 'excused'].map((status) => {
    journal.setFast(day, status);
    return journal.entry(day).fast === status;
  });
  expect(taken).toEqual([allowed, allowed, true, true]);
});

test('six Özel hâl days in Ramazan owe six fasts and no prayers', async () => {
  const journal = await begin(ramazan(1), 'female');
  journal.goTo(ramazan(7));
  for (let date = 1; date <= 6; date++) journal.setExempt(ramazan(date), true);
  expect(journal.owed()).toEqual(each(0, 6));
  expect(ramazanOf(journal).counts).toMatchObject({ excused: 6, unrecorded: 0 });
  journal.setGender('male');
  journal.setFast(ramazan(1), 'missed');
  expect(journal.owed()).toEqual(each(0, 6));
});

test('Özel hâl outside Ramazan owes no fast', async () => {
  const journal = await begin(ORDINARY_DAY, 'female');
  journal.setExempt(ORDINARY_DAY, true);
  expect(journal.owed().fast).toBe(0);
});

test('a make-up fast with nothing owed does not cancel a later miss, whatever the tracking start', async () => {
  const journal = await begin(LATER);
  journal.setFast(ORDINARY_DAY, 'madeUp');
  journal.setFast(ramazan(2), 'missed');
  expect(journal.owed().fast).toBe(1);
});

test('the ring counts every fast, voluntary ones apart, and only Ramazan has gaps', async () => {
  const journal = await begin(ramazan(10));
  [1, 2, 3].forEach((date) => journal.setFast(ramazan(date), 'kept'));
  journal.setFast(ramazan(4), 'missed');
  journal.setFast('2027-01-03', 'missed');
  journal.setFast('2027-01-04', 'kept');
  journal.setFast(ORDINARY_DAY, 'madeUp');
  const { months, counts } = statistics(journal);
  expect(months[8]).toMatchObject({ fasted: 3, days: { length: 29 } });
  expect(months[6].fasted).toBe(2);
  expect(counts).toEqual({
    kept: 3,
    voluntary: 1,
    missed: 1,
    excused: 0,
    madeUp: 1,
    unrecorded: 5,
  });
});
