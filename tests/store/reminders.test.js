import { parseTime } from '@ibadet/core/domain/input/typedTime.js';
import { isPrayed, TIMES } from '@ibadet/core/domain/prayer/prayers.js';
import { planReminders } from '@ibadet/core/domain/reminders/plan.js';
import { comeBy, subjectOf } from '@ibadet/core/domain/reminders/reminderIds.js';
import { isTimed, REMINDER_TYPES } from '@ibadet/core/domain/reminders/reminderTypes.js';
import * as fc from 'fast-check';
import { planInputOf } from '../../src/store/subjects/reminders.js';
import { selectZakatDay } from '../../src/store/subjects/zakatYears.js';
import { formatTime } from '../../src/strings/dates.js';
import { wordReminder } from '../../src/strings/notices.js';
import { PART, begin } from '../support/journal.js';
import { cityNamed } from '../support/places.js';
import { FIRST_DAY, SEEDED, perform, steps } from '../support/steps.js';
import { assetOf } from '../support/zakat.js';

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

const planOf = (journal, capacity = 60, more = {}) =>
  planReminders({ ...planInputOf(journal.state(), journal.clock), ...more }, capacity);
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

describe('the vakits', () => {
  async function withVakits(day, gender) {
    const journal = await begin(day, gender);
    journal.goTo(day, 0.1);
    await journal.takeVakits();
    return journal;
  }
  const wordsOn = (journal, type, day) =>
    wordReminder(coming(journal, type).find((reminder) => reminder.day === day));

  test.each([
    [
      '2027-01-06',
      { sabah: '06:51', ogle: '13:15', ikindi: '15:36', aksam: '17:57', yatsi: '19:23' },
    ],
    ['2027-06-21', { sabah: '03:24', yatsi: '22:38' }],
  ])('come on %s as they come in, also in quiet hours', async (day, times) => {
    const journal = await withVakits(day);
    for (const [type, time] of Object.entries(times))
      expect(next(journal, type)).toBe(`${day} ${time}`);
  });

  test('are off at first, and need a place', async () => {
    const journal = await begin(TODAY);
    expect(planOf(journal).filter(({ type }) => isTimed(type))).toEqual([]);
    await journal.takeVakits();
    journal.setCity(null);
    expect(planOf(journal).filter(({ type }) => isTimed(type))).toEqual([]);
  });

  test('that come early have no "Kıldım"', async () => {
    const journal = await withVakits('2027-01-06');
    journal.setReminderTime('vakitLead', 15);
    const [first] = coming(journal, 'ogle');
    expect([when(first), first.takesPrayed, wordReminder(first)]).toEqual([
      '2027-01-06 13:00',
      false,
      { title: 'Öğle vaktine 15 dk kaldı', body: '6 Ocak, 13:15.' },
    ]);
  });

  test('say iftar in Ramazan and Cuma to men, and sahur comes on Ramazan’s days alone', async () => {
    const journal = await withVakits('2027-02-07');
    journal.setReminderOn('sahur', true);
    const titles = ['2027-02-07', '2027-02-08'].map((day) => wordsOn(journal, 'aksam', day).title);
    expect(titles).toEqual(['Akşam vakti girdi', 'İftar vakti girdi']);
    const plan = planOf(journal, 300);
    const [sahurs, sabah] = ['sahur', 'sabah'].map((name) =>
      plan.filter(({ type }) => type === name),
    );
    expect([sahurs.length, sabah[1].at - sahurs[0].at]).toEqual([29, 45 * 60_000]);
    journal.goTo('2027-02-11');
    expect(wordsOn(journal, 'ogle', '2027-02-12').title).toBe('Cuma vakti girdi');
    journal.setGender('female');
    expect(wordsOn(journal, 'ogle', '2027-02-12').title).toBe('Öğle vakti girdi');
  });

  test('wait, with sahur, for the limit of an "Özel hâl" that is running', async () => {
    const journal = await withVakits('2027-02-10', 'female');
    journal.goTo('2027-02-10');
    journal.setReminderOn('sahur', true);
    journal.setExempt('2027-02-10', true);
    expect(planOf(journal).find(({ type }) => isTimed(type))).toMatchObject({
      type: 'sahur',
      day: '2027-02-20',
    });
  });

  test('follow Köln’s clocks into summer time', async () => {
    const journal = await withVakits('2027-03-27');
    Object.assign(journal.clock, {
      offsetAt: offsetsIn('Europe/Berlin'),
      zone: () => 'Europe/Berlin',
    });
    journal.goTo('2027-03-27', 8);
    journal.setCity('abroad', cityNamed('Köln'));
    const [before, after] = coming(journal, 'ogle').map(({ local }) => local.minute);
    expect(
      Math.max(Math.abs(before - (12 * 60 + 43)), Math.abs(after - (13 * 60 + 43))),
    ).toBeLessThanOrEqual(1);
  });
});

test('before there is a zakat year, its day is that on which the first completes', async () => {
  const journal = await begin(TODAY);
  expect(journal.select(selectZakatDay)).toBeNull();
  journal.zakat.setTypedPrice('gold24Gram', '3000');
  journal.zakat.setAsset('a1', assetOf('try', 'try', '300000', '2026-12-01'));
  journal.zakat.calculate({ method: 'nisabYear' });
  const plan = planOf(journal, 60, { zakatDay: journal.select(selectZakatDay) });
  expect(plan.filter(({ type }) => type === 'zakat').map(when)).toEqual(['2027-11-21 09:00']);
});

test('whatever the place, zone and settings, none is doubled, past, quiet, off, answered or over the cap', () => {
  const minute = fc.oneof(fc.nat(1439), fc.constantFrom(0, 150, 540, 600, 1020));
  const times = fc.record({
    eveningTime: minute,
    morningTime: minute,
    quietStart: minute,
    quietEnd: minute,
    vakitLead: fc.constantFrom(0, 0, 45),
    sahurLead: fc.constantFrom(15, 120),
  });
  const places = ['Köln', 'Oslo', 'Santiago', 'Sidney', 'Mekke'].map(cityNamed);
  const zones = [...places.map(({ zone }) => zone), 'Australia/Lord_Howe', 'Pacific/Kiritimati'];
  const offsets = new Map(zones.map((zone) => [zone, offsetsIn(zone)]));
  const stay = fc.record({
    place: fc.constantFrom(...places),
    otherZone: fc.option(fc.constantFrom(...zones), { freq: 2 }),
    later: fc.nat(1439),
  });
  const setUp = fc.record({
    chosen: times,
    on: fc.subarray(REMINDER_TYPES, { minLength: 5 }),
    capacity: fc.constantFrom(60, 300),
    // Some plans cross a change of the clocks.
    daysOn: fc.constantFrom(0, 0, 55, 62, 270),
  });

  function findFaults(journal, plan, { chosen: { quietStart: start, quietEnd: end }, on }) {
    return plan.filter((reminder) => {
      const { at, type, day } = reminder;
      const shown = (at / 60_000 + journal.clock.offsetAt(at)) % 1440;
      const isQuiet = start <= end ? shown >= start && shown < end : shown >= start || shown < end;
      const { ticks, exemptParts } = journal.entry(day);
      return (
        (isQuiet && !isTimed(type)) ||
        /özel|borç|kaza|\bTL\b|undefined|NaN/i.test(JSON.stringify(wordReminder(reminder))) ||
        at <= journal.clock.now() ||
        !on.includes(type) ||
        (TIMES.includes(type) && isPrayed(ticks | exemptParts, type))
      );
    });
  }

  return fc.assert(
    fc.asyncProperty(steps, setUp, fc.tuple(stay, stay), async (run, settings, stays) => {
      const journal = await begin(FIRST_DAY);
      journal.clock.advance(settings.daysOn * 86_400_000);
      journal.readClock();
      for (const action of run.slice(0, 25)) await perform(journal, action);
      for (const [name, value] of Object.entries(settings.chosen))
        journal.setReminderTime(name, value);
      for (const type of REMINDER_TYPES) journal.setReminderOn(type, settings.on.includes(type));

      let plan = [];
      for (const { place, otherZone, later } of stays) {
        const zone = otherZone ?? place.zone;
        Object.assign(journal.clock, { offsetAt: offsets.get(zone), zone: () => zone });
        journal.clock.advance(later * 60_000);
        journal.readClock();
        journal.setCity('abroad', place);
        const now = journal.clock.now();
        const delivered = plan.filter(({ at }) => at <= now);
        const come = comeBy({ come: [], planned: plan.map(({ id }) => id) }, now);
        plan = planOf(journal, settings.capacity, { come });
        const said = [...delivered, ...plan].map(
          ({ type, day, topic }) => `${type} ${day} ${topic}`,
        );
        expect([findFaults(journal, plan, settings), new Set(said).size]).toEqual([
          [],
          said.length,
        ]);
        expect(plan.length).toBeLessThanOrEqual(settings.capacity);
      }
    }),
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
