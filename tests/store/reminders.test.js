import { parseTime } from '@ibadet/core/domain/input/typedTime.js';
import { planReminders, subjectOf } from '@ibadet/core/domain/reminders/plan.js';
import { REMINDER_TYPES } from '@ibadet/core/domain/reminders/reminderSettings.js';
import * as fc from 'fast-check';
import { planInputOf } from '../../src/store/subjects/reminders.js';
import { formatTime } from '../../src/strings/dates.js';
import { wordReminder } from '../../src/strings/reminders.js';
import { PART, begin } from '../support/journal.js';
import { FIRST_DAY, SEEDED, perform, steps } from '../support/steps.js';

const TODAY = '2027-01-05';

/** The zone's offsets, from Node's own tables. */
function offsetsIn(timeZone) {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  const byQuarter = new Map();
  return (instant) => {
    const quarter = Math.floor(instant / 900_000);
    if (!byQuarter.has(quarter)) {
      const [, sign = '+', hours = 0, minutes = 0] =
        /([+-])(\d\d):(\d\d)/.exec(format.format(instant)) ?? [];
      byQuarter.set(quarter, Number(`${sign}1`) * (hours * 60 + Number(minutes)));
    }
    return byQuarter.get(quarter);
  };
}

const planOf = (journal) => planReminders(planInputOf(journal.state(), journal.clock));
const coming = (journal, type) => planOf(journal).filter((reminder) => reminder.type === type);
const when = ({ local }) => `${local.day} ${formatTime(local.minute)}`;
const next = (journal, type) => when(coming(journal, type)[0]);
function setTimes(journal, times) {
  for (const [name, text] of Object.entries(times))
    journal.setReminderTime(name, parseTime(text).value);
}

test.each([
  ['23:00', '2027-01-06 05:30', /^Dün /],
  ['22:30', '2027-01-06 05:30', /^Dün /],
  ['22:29', '2027-01-05 22:29', /^Bugün /],
  ['00:30', '2027-01-06 05:30', /^Dün /],
])('an evening at %s comes on %s, about 5 January', async (eveningTime, expected, words) => {
  const journal = await begin(TODAY);
  setTimes(journal, { eveningTime });
  const [first] = coming(journal, 'evening');
  expect([when(first), subjectOf(first.id).day]).toEqual([expected, TODAY]);
  expect(wordReminder(first).body).toMatch(words);
});

test('a completed day has none, until a farz is unticked', async () => {
  const journal = await begin(TODAY);
  journal.goTo(TODAY, 20);
  journal.tickAllDue(TODAY);
  expect(next(journal, 'evening')).toBe('2027-01-06 21:00');
  journal.setPart(TODAY, PART.ikindiFarz, false);
  expect(next(journal, 'evening')).toBe('2027-01-05 21:00');
});

test('in İstanbul on 21 June, an open yatsı brings none at 21:00, but does the morning’s', async () => {
  const journal = await begin('2027-06-21');
  for (const id of ['sabahFarz', 'ogleFarz', 'ikindiFarz', 'aksamFarz'])
    journal.setPart('2027-06-21', PART[id], true);
  expect(next(journal, 'evening')).toBe('2027-06-22 21:00');
  expect(coming(journal, 'morning')[0]).toMatchObject({ day: '2027-06-21', topic: 'yesterday' });
});

test('no reminder is about an "Özel hâl" day, or one that it will carry on to', async () => {
  const journal = await begin(TODAY, 'female');
  journal.setExempt(TODAY, true);
  expect(next(journal, 'evening')).toBe('2027-01-15 21:00');
  expect(coming(journal, 'morning')[0]).toMatchObject({ day: '2027-01-15', topic: 'sabah' });
  expect(wordReminder(coming(journal, 'friday')[0]).body).not.toMatch(/namaz/);
});

test('a Berat or a Friday that quiet hours would miss comes at the quiet end before', async () => {
  const journal = await begin(TODAY);
  setTimes(journal, { quietStart: '16:00', quietEnd: '09:30' });
  expect(when(coming(journal, 'night').find(({ topic }) => topic === 'berat'))).toBe(
    '2027-01-22 09:30',
  );
  setTimes(journal, { quietStart: '09:00', quietEnd: '15:00' });
  expect([next(journal, 'friday'), wordReminder(coming(journal, 'friday')[0]).title]).toEqual([
    '2027-01-07 15:00',
    'Yarın cuma',
  ]);
});

test('an evening and a morning that meet at the quiet end become one', async () => {
  const journal = await begin(TODAY);
  setTimes(journal, { eveningTime: '23:00', morningTime: '05:00' });
  expect(
    planOf(journal)
      .map(when)
      .filter((time) => time === '2027-01-06 05:30'),
  ).toHaveLength(1);
});

test('in Berlin, on the night the clocks change, they are still at 21:00 and 08:00', async () => {
  const journal = await begin('2027-03-27');
  journal.clock.offsetAt = offsetsIn('Europe/Berlin');
  expect(
    planOf(journal)
      .slice(0, 3)
      .map(({ at }) => new Date(at)),
  ).toEqual(
    ['2027-03-27T21:00+01:00', '2027-03-28T08:00+02:00', '2027-03-28T21:00+02:00'].map(
      (text) => new Date(text),
    ),
  );
});

test('blessed nights and month starts are planned a year ahead, and follow the calendar', async () => {
  const journal = await begin(TODAY);
  expect(coming(journal, 'night').map(({ topic }) => topic)).toEqual([
    'berat',
    'kadir',
    'asure',
    'mevlid',
    'regaib',
    'mirac',
  ]);
  expect([next(journal, 'night'), next(journal, 'month')]).toEqual([
    '2027-01-22 17:00',
    '2027-01-09 09:00',
  ]);
  journal.changeCalendar({ offset: -1 });
  expect([next(journal, 'night'), next(journal, 'month')]).toEqual([
    '2027-01-05 17:00',
    '2027-01-10 09:00',
  ]);
});

test('whatever the settings, journal and zone, none is quiet, past, doubled, off or beyond the 60', () => {
  const minute = fc.oneof(fc.nat(1439), fc.constantFrom(0, 150, 540, 600, 1020));
  const times = fc.record({
    eveningTime: minute,
    morningTime: minute,
    quietStart: minute,
    quietEnd: minute,
  });
  const zones = [
    'Europe/Istanbul',
    'Europe/Berlin',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  ];
  const zone = fc.constantFrom(...zones.map(offsetsIn));
  return fc.assert(
    fc.asyncProperty(
      steps,
      times,
      fc.subarray([...REMINDER_TYPES]),
      zone,
      fc.nat(1439),
      async (run, chosen, off, offsetAt, later) => {
        const journal = await begin(FIRST_DAY);
        for (const action of run.slice(0, 25)) await perform(journal, action);
        for (const [name, value] of Object.entries(chosen)) journal.setReminderTime(name, value);
        for (const type of off) journal.setReminderOn(type, false);
        journal.clock.offsetAt = offsetAt;
        journal.clock.advance(later * 60_000);
        journal.readClock();

        const plan = planOf(journal);
        const { quietStart: start, quietEnd: end } = chosen;
        const faulty = plan.filter((reminder) => {
          const { at, type } = reminder;
          const shown = (at / 60_000 + offsetAt(at)) % 1440;
          const isQuiet =
            start <= end ? shown >= start && shown < end : shown >= start || shown < end;
          const isPrivate = /özel|borç|kaza|zekât|undefined/i.test(
            JSON.stringify(wordReminder(reminder)),
          );
          return isQuiet || isPrivate || at <= journal.clock.now() || off.includes(type);
        });
        expect(faulty).toEqual([]);
        expect(
          new Set(plan.map((reminder) => reminder.at + wordReminder(reminder).title)).size,
        ).toBe(plan.length);
        expect(plan.length).toBeLessThanOrEqual(60);
      },
    ),
    { ...SEEDED, numRuns: 100 },
  );
});

test.each([
  ...['21:00', '21.00', '2100', '21,00', ' 21 : 00 ', '21', '٢١:٠٠'].map((text) => [
    text,
    { value: 1260 },
  ]),
  ...['9:05', '905', '09.05'].map((text) => [text, { value: 545 }]),
  ['24:00', { value: 0 }],
  ['9:5', { cause: 'format' }],
  ['9 pm', { cause: 'format' }],
  ['21:60', { cause: 'noSuchTime' }],
  ['24:01', { cause: 'noSuchTime' }],
  [' ', { cause: 'empty' }],
])('the time "%s" reads as %j', (text, expected) => expect(parseTime(text)).toEqual(expected));
