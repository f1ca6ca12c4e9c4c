import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { addDays, zeroPad } from '@ibadet/core/domain/calendar/days.js';
import { editOf, removalOf } from '@ibadet/core/domain/exemption/periodControls.js';
import { dayInPeriod, reachOf } from '@ibadet/core/domain/exemption/periods.js';
import { vakitAt } from '@ibadet/core/domain/prayer/vakits.js';
import { selectPeriods } from '../../src/store/journal.js';
import { selectPrayersOwed } from '../../src/store/subjects/debts.js';
import { selectLapsedPeriod } from '../../src/store/subjects/periods.js';
import { backupOf, begin, each, launch, loadText, PART } from '../support/journal.js';
import { cityNamed } from '../support/places.js';
import { manualClock, memoryStorage } from '../support/standIns.js';

const january = (date) => `2027-01-${zeroPad(date)}`;
const february = (date) => `2027-02-${zeroPad(date)}`;
const UNANSWERED = {};

const lastOf = (journal) => journal.select(selectPeriods).at(-1);
const edit = (journal, changes) => journal.wishFor({ ...editOf(lastOf(journal)), ...changes });
const tick = (journal, day, ...ids) => ids.forEach((id) => journal.setPart(day, PART[id], true));

function turn(journal, on, day, hour, answers) {
  journal.goTo(day, hour);
  return journal.setExempt(day, on, answers);
}

/** A woman's journal, begun on the day on which she turns "Özel hâl" on. */
async function turnedOn(day, hour = 10) {
  const journal = await begin(day, 'female');
  turn(journal, true, day, hour);
  return journal;
}

function owedOn(journal, day) {
  journal.goTo(day);
  return journal.select(selectPrayersOwed);
}

describe('the worked cases', () => {
  test('off at 21:00 on the seventh day, with yatsı and vitir ticked, owes nothing', async () => {
    const journal = await (await turnedOn(january(6))).restart();
    turn(journal, false, january(12), 21);
    expect(owedOn(journal, january(13))).toBe(2);
    tick(journal, january(12), 'yatsiFarz', 'vitir');
    expect(owedOn(journal, january(13))).toBe(0);
  });

  test('on at 00:30 excuses last night’s yatsı', async () => {
    const journal = await begin(january(6), 'female');
    tick(journal, january(6), 'sabahFarz', 'ogleFarz', 'ikindiFarz', 'aksamFarz');
    turn(journal, true, january(7), 0.5);
    expect(journal.owed()).toEqual(each(0));
  });

  test('on at 23:50 and off at 00:10 is as if never on', async () => {
    const journal = await turnedOn(january(6), 23 + 50 / 60);
    turn(journal, false, january(7), 10 / 60);
    expect([journal.owed(), journal.select(selectPeriods)]).toEqual([each(1), []]);
  });

  test('on, off on day 4 and on again on day 6 is one period, and the 11th asks', async () => {
    const journal = await turnedOn(january(1));
    turn(journal, false, january(4));
    turn(journal, true, january(6), 12, UNANSWERED);
    expect([journal.owed(), dayInPeriod(lastOf(journal), january(6))]).toEqual([each(0), 6]);
    journal.goTo(january(10));
    expect(journal.select(selectLapsedPeriod)).toBeNull();
    journal.goTo(january(11));
    expect(journal.select(selectLapsedPeriod)).toBe(lastOf(journal));
  });

  test('on for yesterday, then for today, then from last night’s yatsı, owes nothing', async () => {
    const journal = await begin(january(5), 'female');
    journal.goTo(january(6));
    journal.setExempt(january(5), true);
    journal.setExempt(january(6), true);
    journal.wishFor({ from: vakitAt(january(5), 'yatsi'), until: null });
    expect([journal.owed(), journal.select(selectPeriods).length]).toEqual([each(0), 1]);
  });

  test.each([
    [0, 1],
    [1, 0],
  ])('a kept Ramazan and six days of Özel hâl owe 6 fasts, entered as %i, %i', async (...order) => {
    const journal = await begin(january(5), 'female');
    const entries = [
      () => journal.fillRange({ first: '2026-02-19', last: '2026-03-19', kind: 'kept' }),
      () => journal.markExempt('2026-03-02', '2026-03-07'),
    ];
    for (const place of order) await entries[place]();
    expect(journal.owed().fast).toBe(6);
  });

  test('in Köln, off at 06:40, after imsak, owes that fast and no earlier prayer', async () => {
    const clock = { ...manualClock(february(24)), offsetAt: () => 60, zone: () => 'Europe/Berlin' };
    const journal = await begin(february(24), 'female', { clock });
    journal.setCity('abroad', cityNamed('Köln'));
    journal.setExempt(february(24), true);
    // The clock is set in İstanbul's time.
    turn(journal, false, '2027-03-02', 8 + 40 / 60);
    expect([journal.owed(), lastOf(journal).until]).toEqual([
      each(0, 7),
      vakitAt('2027-03-02', 'sabah'),
    ]);
  });
});

test.each([
  [4, january(11), 'yatsi'],
  [7, january(12), 'sabah'],
  [10, january(12), 'ogle'],
  [16, january(12), 'ikindi'],
])('turned off at %i o’clock, it ends on %s in %s', async (hour, day, slot) => {
  const journal = await turnedOn(january(6));
  turn(journal, false, january(12), hour);
  expect(lastOf(journal).until).toBe(vakitAt(day, slot));
});

test.each([
  ['hanafi', 'period', 10],
  ['hanafi', 'postnatal', 40],
  ['shafii', 'period', 15],
  ['shafii', 'postnatal', 60],
])(
  'begun as a %s’s %s, it excuses %i days, whatever she chooses later',
  async (mezhep, kind, limit) => {
    const journal = await begin('2027-04-01', 'female');
    journal.setMezhep(mezhep);
    journal.setExempt('2027-04-01', true);
    journal.setMezhep(mezhep === 'hanafi' ? 'shafii' : 'hanafi');
    edit(journal, { kind });
    journal.goTo(addDays('2027-04-01', limit + 2));
    expect(journal.owed().sabah).toBe(2);
  },
);

test('prayers before the vakit in which it began, and from that in which it ended, are due', async () => {
  const journal = await turnedOn(january(10));
  journal.goTo(january(15));
  edit(journal, { from: vakitAt(january(10), 'ikindi'), until: vakitAt(january(14), 'yatsi') });
  expect(journal.owed()).toEqual({ ...each(1), ikindi: 0, aksam: 0 });
});

describe('what she is asked', () => {
  test('a past day could still be running for as long as its limit', async () => {
    const journal = await begin(january(1), 'female');
    journal.goTo(january(15));
    expect(journal.setExempt(january(6), true, UNANSWERED)).toEqual({ about: 'running' });
    journal.setExempt(january(5), true, UNANSWERED);
    expect(journal.owed()).toEqual(each(13));
  });

  test.each([
    [january(26), { about: 'tooNear' }],
    [january(27), expect.any(Function)],
  ])('after one that ended on the 12th, a new one on %s', async (day, outcome) => {
    const journal = await turnedOn(january(6));
    turn(journal, false, january(12));
    expect(turn(journal, true, day, 12, UNANSWERED)).toEqual(outcome);
  });

  test.each([
    [10, expect.any(Function)],
    [11, { about: 'postnatal' }],
    [40, { about: 'postnatal' }],
    [41, { about: 'tooLong' }],
    [443, { about: 'tooLong' }],
  ])('a range of %i days', async (count, outcome) => {
    const journal = await begin(january(5), 'female');
    expect(journal.markExempt(addDays(january(5), -count), january(4))).toEqual(outcome);
  });

  test('a gap’s fasts are asked about once, and come back if it is removed', async () => {
    const journal = await turnedOn(february(10));
    turn(journal, false, february(13), 4);
    journal.goTo(february(15));
    await journal.fillRange({ first: february(8), last: february(14), kind: 'kept' });
    expect(journal.setExempt(february(15), true, UNANSWERED)).toEqual({
      about: 'fasts',
      hasFirst: false,
      laterDays: [february(13), february(14)],
    });
    journal.setExempt(february(15), true);
    expect(journal.owed().fast).toBe(6);
    expect(turn(journal, false, february(16), 4, UNANSWERED)).toEqual(expect.any(Function));
    journal.wishFor(removalOf(lastOf(journal)));
    expect([journal.owed().fast, journal.entry(february(14)).fast]).toEqual([0, 'kept']);
  });
});

test('two phones’ periods are one, with the earliest beginning and the end edited last', async () => {
  const first = await begin(january(10), 'female');
  const second = await launch({ today: january(11) });
  await loadText(second, backupOf(first));
  first.setExempt(january(10), true);
  second.setExempt(january(11), true);
  turn(first, false, january(16));
  second.goTo(january(17));
  edit(second, { until: vakitAt(january(14), 'sabah') });
  await loadText(second, backupOf(first));
  expect([second.owed(), second.select(selectPeriods).length]).toEqual([each(3), 1]);
  second.wishFor(removalOf(lastOf(second)));
  expect(second.owed()).toEqual(each(7));
});

describe('journals that release 0.2.0’s store wrote, with periods of every form', () => {
  const journals = JSON.parse(gunzipSync(readFileSync('tests/fixtures/format-2-periods.json.gz')));
  const open = ({ stored, owed }) =>
    launch({ today: Object.keys(owed)[0], storage: memoryStorage(stored) });

  test('have that release’s counts, also on later days', async () => {
    for (const old of journals) {
      const journal = await open(old);
      for (const [day, counts] of Object.entries(old.owed)) {
        journal.goTo(day);
        expect(Object.values(journal.owed())).toEqual(counts);
      }
    }
  });

  test('lose only the period that is removed', async () => {
    const intervalsOf = (periods) => periods.map((period) => [period.from, reachOf(period)]);
    for (const old of journals) {
      const journal = await open(old);
      const periods = journal.select(selectPeriods);
      for (const period of periods) {
        const undo = journal.wishFor(removalOf(period));
        expect(intervalsOf(journal.select(selectPeriods))).toEqual(
          intervalsOf(periods.filter((other) => other !== period)),
        );
        undo();
      }
    }
  });
});

test('a journal with as many pages as the last one read has its own periods', async () => {
  const [plain, exempt] = [await begin(january(5), 'female'), await turnedOn(february(5))];
  plain.tickAllDue(january(5));
  expect([plain, exempt, plain].map(({ select }) => select(selectPeriods).length)).toEqual([
    0, 1, 0,
  ]);
});
