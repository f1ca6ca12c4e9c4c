import { BLANK_ENTRY } from '@ibadet/core/domain/entries/entries.js';
import { summariseDay } from '@ibadet/core/domain/prayer/daySummary.js';
import { BIT, TIMES, isTicked, partsOf } from '@ibadet/core/domain/prayer/prayers.js';
import { selectDebts, selectPrayersOwed } from '../../src/store/subjects/debts.js';
import { selectSettings } from '../../src/store/subjects/settings.js';
import { selectDaysAhead } from '../../src/store/subjects/wrongClock.js';
import { PART, backupOf, begin, each, launch, loadText } from '../support/journal.js';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] = [4, 5, 6, 7, 8, 9].map(
  (date) => `2027-01-0${date}`,
);

test('a day has 13 parts with their rekât counts', () => {
  const rakats = (withCuma, ticks = 0) =>
    TIMES.map((time) => partsOf(time, ticks, withCuma).map((part) => part.rakats));
  expect(rakats(false)).toEqual([
    [2, 2],
    [4, 4, 2],
    [4, 4],
    [3, 2],
    [4, 4, 2, 3],
  ]);
  expect(rakats(true)[1]).toEqual([4, 2, 4]);
  expect(rakats(true, BIT.ogleFarz)[1]).toEqual([4, 2, 2]);
});

describe('debt', () => {
  test('21 blank days are owed as soon as the clock is read again', async () => {
    const journal = await begin('2026-12-15');
    expect(journal.owed()).toEqual(each(0));
    journal.goTo(TUESDAY);
    expect(journal.owed()).toEqual(each(21));
    expect(journal.select(selectPrayersOwed)).toBe(126);
  });

  test('sünnets are never owed and settle nothing', async () => {
    const journal = await begin(MONDAY);
    journal.setPart(MONDAY, PART.sabahSunnah, true);
    journal.setPart(MONDAY, PART.aksamFarz, true);
    journal.goTo(TUESDAY);
    expect(journal.owed()).toEqual({ ...each(1), aksam: 0 });
  });

  test('vitir is counted apart from yatsı', async () => {
    const journal = await begin(TUESDAY);
    journal.setStartingDebt('yatsi', 10);
    journal.setStartingDebt('vitir', 10);
    journal.addMakeUp('vitir');
    expect(journal.owed()).toMatchObject({ yatsi: 10, vitir: 9 });
  });

  test('an undone make-up gives its count back, and only today’s can be undone', async () => {
    const journal = await begin(MONDAY);
    journal.setStartingDebt('sabah', 100);
    journal.addMakeUp('sabah');
    journal.undoMakeUp('sabah');
    expect(journal.owed().sabah).toBe(100);
    journal.addMakeUp('sabah');
    journal.tickAllDue(MONDAY);
    journal.goTo(TUESDAY);
    journal.undoMakeUp('sabah');
    expect(journal.owed().sabah).toBe(99);
  });

  test('20 taps in one instant all survive a restart, and a 21st records nothing', async () => {
    const journal = await begin(TUESDAY);
    journal.setStartingDebt('sabah', 20);
    const taken = Array.from({ length: 21 }, () => journal.addMakeUp('sabah'));
    expect(taken.lastIndexOf('recorded')).toBe(19);
    expect((await journal.restart()).select(selectDebts).sabah).toMatchObject({
      owed: 0,
      madeUp: 20,
    });
  });

  test('a surplus make-up never cancels a later miss', async () => {
    const journal = await begin(MONDAY);
    journal.goTo(TUESDAY);
    journal.addMakeUp('sabah');
    journal.setPart(MONDAY, PART.sabahFarz, true);
    journal.setPart(TUESDAY, PART.sabahFarz, true);
    journal.goTo(THURSDAY);
    expect(journal.select(selectDebts).sabah).toEqual({
      owed: 1,
      starting: 0,
      missed: 1,
      madeUp: 1,
      fidye: 0,
      surplus: 1,
    });
  });

  test('when travel moves the date back, the day is open again and its make-ups still count', async () => {
    const journal = await begin(MONDAY);
    journal.setStartingDebt('sabah', 5);
    journal.goTo(TUESDAY);
    journal.addMakeUp('sabah');
    journal.goTo(MONDAY);
    expect(journal.owed()).toEqual({ ...each(0), sabah: 4 });
  });

  test('a make-up tapped just after midnight belongs to the new day', async () => {
    const journal = await begin(MONDAY);
    journal.clock.set(TUESDAY, 0);
    journal.addMakeUp('sabah');
    expect(journal.entry(TUESDAY).makeUps[0]).toBe(1);
  });

  test('a future day takes no mark', async () => {
    const journal = await begin(TUESDAY);
    journal.tickAllDue(WEDNESDAY);
    journal.setFast(WEDNESDAY, 'kept');
    expect(journal.entry(WEDNESDAY)).toMatchObject({ ticks: 0, fast: null });
  });

  test('finishing the guide again leaves the tracking start alone', async () => {
    const journal = await begin(MONDAY);
    journal.goTo(FRIDAY);
    journal.finishGuide('male', '34');
    expect(journal.select(selectSettings).trackingStart).toBe(MONDAY);
  });
});

describe('Friday', () => {
  test('Cuma settles öğle before and after a change of gender, and shows to a woman as öğle', async () => {
    const journal = await begin(FRIDAY);
    journal.setPart(FRIDAY, PART.cuma, true);
    journal.goTo(SATURDAY);
    expect(journal.owed().ogle).toBe(0);
    journal.setGender('female');
    expect(journal.owed().ogle).toBe(0);
    expect(isTicked(journal.entry(FRIDAY).ticks, PART.ogleFarz)).toBe(true);
    journal.setPart(FRIDAY, PART.ogleFarz, false);
    expect(journal.owed().ogle).toBe(1);
  });

  test('Cuma and the öğle farz exclude each other', async () => {
    const journal = await begin(FRIDAY);
    journal.setPart(FRIDAY, PART.cuma, true);
    journal.setPart(FRIDAY, PART.ogleInstead, true);
    expect(journal.entry(FRIDAY).ticks).toBe(BIT.ogleFarz);
    journal.setPart(FRIDAY, PART.cuma, true);
    expect(journal.entry(FRIDAY).ticks).toBe(BIT.cuma);
  });

  test.each([
    ['a man', 'male', null, BIT.cuma],
    ['a man who recorded öğle', 'male', PART.ogleInstead, BIT.ogleFarz],
    ['a woman', 'female', null, BIT.ogleFarz],
  ])('ticking all farz for %s', async (_, gender, recorded, noon) => {
    const journal = await begin(FRIDAY, gender);
    if (recorded) journal.setPart(FRIDAY, recorded, true);
    journal.tickAllDue(FRIDAY);
    expect(journal.entry(FRIDAY).ticks).toBe(
      BIT.sabahFarz | noon | BIT.ikindiFarz | BIT.aksamFarz | BIT.yatsiFarz | BIT.vitir,
    );
  });
});

describe('a wrong clock', () => {
  test('three make-ups under a 2028 clock do not settle three days missed after it is mended', async () => {
    const journal = await begin(MONDAY);
    journal.goTo('2028-01-04');
    for (let count = 0; count < 3; count++) journal.addMakeUp('sabah');
    journal.goTo(THURSDAY);
    expect([journal.owed().sabah, journal.select(selectDaysAhead)]).toEqual([3, ['2028-01-04']]);
  });

  test('a record in tomorrow counts, and one after it does not', async () => {
    const journal = await begin('2027-02-10');
    for (const day of ['2027-02-09', '2027-02-10']) journal.setFast(day, 'missed');
    journal.goTo('2027-02-08');
    expect([journal.owed().fast, journal.select(selectDaysAhead)]).toEqual([1, ['2027-02-10']]);
  });

  test('clearing a day ahead removes all its records, another phone’s make-ups too, and can be undone', async () => {
    const AHEAD = '2028-01-04';
    const other = await begin(MONDAY);
    other.goTo(AHEAD);
    other.tickAllDue(AHEAD);
    other.setFast(AHEAD, 'kept');
    other.setExempt(AHEAD, true);
    ['sabah', 'sabah', 'vitir'].forEach(other.addMakeUp);
    const journal = await launch();
    await loadText(journal, backupOf(other));
    const undo = journal.clearDay(AHEAD);
    expect([journal.entry(AHEAD), journal.select(selectDaysAhead)]).toEqual([BLANK_ENTRY, []]);
    undo();
    journal.goTo(AHEAD);
    expect((await journal.restart()).entry(AHEAD)).toEqual(other.entry(AHEAD));
  });

  test.each(['1970-01-01', '2019-12-31', '2300-01-01'])(
    'the guide is not finished on %s',
    async (today) => {
      const journal = await launch({ today });
      expect(journal.finishGuide('male', '34')).toBe(false);
      await journal.settled();
      expect(journal.storage.dump()).toEqual({});
    },
  );
});

test('a day’s mark shows a gap only where a prayer is owed', async () => {
  const journal = await begin(TUESDAY);
  journal.goTo(FRIDAY);
  journal.tickAllDue(TUESDAY);
  journal.setPart(TUESDAY, PART.vitir, false);
  journal.setExempt(WEDNESDAY, true);
  journal.setPart('2027-01-07', PART.sabahFarz, true);
  const tracking = { trackingStart: TUESDAY, today: FRIDAY };
  const markOf = (day) => Object.values(summariseDay(day, journal.entry(day), tracking)).join(' ');
  expect([MONDAY, TUESDAY, WEDNESDAY, '2027-01-07', FRIDAY].map(markOf)).toEqual([
    '0 false open',
    '5 true vitirMissed',
    '0 false exempt',
    '1 true share',
    '0 false open',
  ]);
});
