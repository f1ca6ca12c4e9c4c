import { BIT, NOON_FARZ } from '@ibadet/core/domain/prayer/prayers.js';
import { selectAbsence } from '../../src/store/subjects/ranges.js';
import { PART, begin, each } from '../support/journal.js';
import { memoryStorage } from '../support/standIns.js';

const TODAY = '2027-01-05';
const TEN_YEARS = { first: '2017-01-05', last: '2027-01-04', kind: 'withSunnahs' };

/** Ten blank years, on storage that lists its writes and fails once `room` of them are made. */
async function tenBlankYears() {
  const disk = { writes: [], room: Infinity };
  const memory = memoryStorage();
  async function setItem(key, text) {
    if (disk.writes.length >= disk.room)
      throw Object.assign(new Error('No room.'), { name: 'QuotaExceededError' });
    disk.writes.push(key);
    await memory.setItem(key, text);
  }
  const journal = await begin(TODAY, 'male', { storage: { ...memory, setItem } });
  await journal.setTrackingStart(TEN_YEARS.first);
  disk.writes = [];
  return { journal, disk };
}

test('filling ten years writes each month once, and shows its progress', async () => {
  const { journal, disk } = await tenBlankYears();
  const seen = [];
  const watcher = setInterval(() => seen.push(journal.state().progress));
  const { dayCount } = await journal.fillRange(TEN_YEARS);
  clearInterval(watcher);
  expect([dayCount, disk.writes.length, new Set(disk.writes).size]).toEqual([3652, 121, 121]);
  expect(seen.filter((share) => share > 0 && share < 1).length).toBeGreaterThan(5);
  expect([journal.state().progress, (await journal.restart()).owed()]).toEqual([null, each(0)]);
});

test('999 days of kaza write their month once', async () => {
  const { journal, disk } = await tenBlankYears();
  journal.addDaysOfKaza(999);
  await journal.settled();
  expect([disk.writes, journal.owed()]).toEqual([['pft:device', 'pft:month:2027-01'], each(2653)]);
});

test('a failure part-way is told, and a retry finishes the fill', async () => {
  const { journal, disk } = await tenBlankYears();
  disk.room = 50;
  await journal.fillRange(TEN_YEARS);
  expect(journal.state().saveFailure).toMatchObject({ cause: 'full' });
  disk.room = Infinity;
  await journal.retrySave();
  expect([journal.state().saveFailure, (await journal.restart()).owed()]).toEqual([null, each(0)]);
});

test('a man’s Fridays get Cuma unless he recorded öğle, and today gets nothing', async () => {
  const journal = await begin('2026-12-20');
  journal.goTo(TODAY);
  journal.setPart('2026-12-25', PART.ogleInstead, true);
  await journal.fillRange({ first: '2026-12-20', last: TODAY, kind: 'due' });
  const noons = ['2026-12-25', '2027-01-01'].map((day) => journal.entry(day).ticks & NOON_FARZ);
  expect([noons, journal.entry(TODAY).ticks]).toEqual([[BIT.ogleFarz, BIT.cuma], 0]);
});

describe('an absence', () => {
  test('is the blank days up to yesterday, from two on, until they are left owed', async () => {
    const journal = await begin('2026-10-20');
    const absence = () => journal.select(selectAbsence);
    journal.tickAllDue('2026-10-20');
    journal.goTo('2026-10-22');
    expect(absence()).toBeNull();
    journal.goTo(TODAY);
    expect(absence()).toMatchObject({ first: '2026-10-21', last: '2027-01-04', dayCount: 76 });
    journal.setPart('2027-01-04', PART.yatsiFarz, true);
    expect(absence()).toMatchObject({ dayCount: 75 });
    journal.leaveOwed();
    expect(absence()).toBeNull();
    journal.goTo('2027-01-07');
    expect(absence()).toMatchObject({ first: TODAY, dayCount: 2 });
  });

  test('leaves out days before the tracking start, and carried ones', async () => {
    const journal = await begin('2027-01-01', 'female');
    expect(journal.select(selectAbsence)).toBeNull();
    journal.setExempt('2027-01-01', true);
    journal.goTo(TODAY);
    expect(journal.select(selectAbsence)).toBeNull();
  });
});
