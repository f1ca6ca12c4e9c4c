// The mezhep, and days that are not counted.
import { prayerYear } from '@ibadet/core/domain/prayer/prayerStats.js';
import { countStreaks } from '@ibadet/core/domain/prayer/streaks.js';
import { selectDebtInput, selectDebts } from '../../src/store/subjects/debts.js';
import { selectAbsence } from '../../src/store/subjects/ranges.js';
import { begin, each, PART } from '../support/journal.js';

const january = (date) => `2027-01-0${date}`;
const FARZ = ['sabahFarz', 'ogleFarz', 'ikindiFarz', 'aksamFarz', 'yatsiFarz'];
const tick = (journal, day, ids) => ids.forEach((id) => journal.setPart(day, PART[id], true));
const streakOf = (journal) => countStreaks(journal.select(selectDebtInput)).current;
const askedTypes = (journal) => journal.nextReminders(journal.state()).map(({ type }) => type);

test('every farz for four days owes a Şafii nothing, and changing back restores the vitir', async () => {
  const journal = await begin(january(1));
  journal.setStartingDebt('vitir', 50);
  journal.goTo(january(5));
  for (const date of [1, 2, 3, 4]) tick(journal, january(date), FARZ);
  const asHanafi = journal.select(selectDebts);
  journal.setMezhep('shafii');
  expect([journal.owed(), streakOf(journal)]).toEqual([each(0), 4]);
  expect(journal.addDaysOfKaza(1)).toBe('nothingOwed');
  tick(journal, january(5), FARZ);
  const evening = journal.nextReminders(journal.state()).find(({ type }) => type === 'evening');
  expect(evening.day).toBe(january(6));
  journal.saveEstimate(0, null);
  journal.setMezhep('hanafi');
  expect([journal.select(selectDebts), asHanafi.vitir.owed]).toEqual([asHanafi, 54]);
});

test('while "Kaza takibi" is off nothing is added or asked, and the old debt can be made up', async () => {
  const journal = await begin(january(1));
  journal.goTo(january(3));
  journal.setTracking(false);
  journal.goTo('2027-12-13');
  journal.addMakeUp('sabah');
  expect([journal.owed(), journal.select(selectAbsence)]).toEqual([{ ...each(2), sabah: 1 }, null]);
  expect(askedTypes(journal)).toEqual(['friday', 'night', 'month']);
  journal.setTracking(true);
  journal.goTo('2027-12-14');
  expect(journal.owed().ogle).toBe(3);
  await journal.fillRange({ first: '2027-01-31', last: '2027-02-01', kind: 'counted' });
  expect((await journal.restart()).owed().ogle).toBe(5);
});

test('uncounted days keep their ticks and fasts, pass in a streak, and outlast a new start', async () => {
  const journal = await begin(january(1));
  journal.goTo(january(6));
  for (const date of [1, 5]) journal.tickAllDue(january(date));
  tick(journal, january(3), ['sabahFarz']);
  journal.setFast('2026-03-02', 'missed');
  await journal.fillRange({ first: '2026-03-01', last: january(4), kind: 'uncounted' });
  await journal.setTrackingStart(january(5));
  await journal.setTrackingStart('2026-12-01');
  expect([journal.owed(), streakOf(journal)]).toEqual([each(0, 1), 2]);
  expect(prayerYear(2027, journal.select(selectDebtInput))).toMatchObject({
    farz: { prayed: 11, missed: 0 },
    uncountedDays: 4,
  });
});

describe('an absence', () => {
  /** Sabah was missed and öğle prayed on the 1st; she is back at akşam on the 5th. */
  async function awayThreeDays() {
    const journal = await begin(january(1));
    journal.goTo(january(6));
    tick(journal, january(1), ['ogleFarz']);
    tick(journal, january(5), ['aksamFarz', 'yatsiFarz', 'vitir']);
    journal.setFast(january(3), 'kept');
    return journal;
  }

  test('runs from the vakit after the last tick to that before the next, past a fast', async () => {
    expect((await awayThreeDays()).select(selectAbsence)).toEqual({
      first: january(1),
      firstPrayer: 'ikindi',
      last: january(5),
      lastPrayer: 'ikindi',
      dayCount: 3,
      prayerCount: 25,
    });
  });

  test.each(['due', 'uncounted'])(
    'marked %s leaves only what was missed before it',
    async (kind) => {
      const journal = await awayThreeDays();
      await journal.fillRange({ ...journal.select(selectAbsence), kind });
      const later = await journal.restart();
      expect([later.owed(), later.select(selectAbsence)]).toEqual([{ ...each(0), sabah: 1 }, null]);
    },
  );
});
