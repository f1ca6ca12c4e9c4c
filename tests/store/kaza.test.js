import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { readEstimate } from '@ibadet/core/domain/debt/estimateForm.js';
import { finishDay } from '@ibadet/core/domain/debt/kazaPlan.js';
import {
  finishAtTruePace,
  lastTwelveMonths,
  timeLeft,
} from '@ibadet/core/domain/debt/kazaProgress.js';
import { percentOf, prayerYear } from '@ibadet/core/domain/prayer/prayerStats.js';
import { selectDebtInput, selectDebts } from '../../src/store/subjects/debts.js';
import { PART, begin, each } from '../support/journal.js';

const TODAY = '2027-01-05';
const PRAYERS = Object.keys(each(0)).slice(0, 6);

test('a make-up at 23:58 can be removed at 00:05', async () => {
  const journal = await begin(TODAY);
  journal.setStartingDebt('sabah', 10);
  journal.tickAllDue(TODAY);
  journal.goTo(TODAY, 23 + 58 / 60);
  journal.addMakeUp('sabah');
  journal.goTo('2027-01-06', 5 / 60);
  journal.removeMakeUp('sabah', TODAY);
  expect(journal.owed().sabah).toBe(10);
});

test('a past day takes only as many make-ups as were owed when it began', async () => {
  const journal = await begin('2027-01-01');
  journal.goTo(TODAY);
  const outcomes = ['01', '02', '02', '03'].map((date) =>
    journal.addMakeUp('sabah', `2027-01-${date}`),
  );
  expect(outcomes).toEqual(['nothingOwed', 'recorded', 'nothingOwed', 'recorded']);
});

test('three days’ kaza leaves no surplus, and one undo restores all', async () => {
  const journal = await begin(TODAY);
  [5, 5, 0, 5, 5, 2].forEach((count, place) => journal.setStartingDebt(PRAYERS[place], count));
  const before = journal.select(selectDebts);
  const { count, undo } = journal.addDaysOfKaza(3);
  const after = PRAYERS.map((prayer) => journal.select(selectDebts)[prayer]);
  expect([count, after.map(({ owed }) => owed)]).toEqual([14, [2, 2, 0, 2, 2, 0]]);
  expect(after.map(({ surplus }) => surplus)).toEqual([0, 0, 0, 0, 0, 0]);
  undo();
  expect(journal.select(selectDebts)).toEqual(before);
});

describe('the estimate', () => {
  test.each([
    [{ pubertyAge: '14', regularAge: '38' }, 8766, null],
    [{ pubertyAge: '13', regularAge: '23', periodDays: '6' }, 2933, null],
    [
      { pubertyAge: '13', regularAge: '23', periodDays: '6', postnatalDays: '80', ramazans: '3' },
      2853,
      90,
    ],
    [{ pubertyAge: '14', regularAge: '38', prayers: '8.000', fasts: '0' }, 8000, 0],
    [{ prayers: '700' }, 700, null],
    [{ ramazans: '1', periodFasts: '60' }, null, 90],
    [{ prayers: '', fasts: ' ' }, null, null],
  ])('of %j is %p of each and %p fasts', (texts, prayers, fasts) => {
    expect(['prayers', 'fasts'].map((part) => readEstimate(part, texts, 'hanafi'))).toEqual([
      { count: prayers, fault: null },
      { count: fasts, fault: null },
    ]);
  });

  test.each([
    [{ pubertyAge: '14' }, 'regularAge', 'empty'],
    [{ pubertyAge: '3', regularAge: '20' }, 'pubertyAge', 'noSuchPuberty'],
    [{ pubertyAge: '1998', regularAge: '20' }, 'pubertyAge', 'noSuchPuberty'],
    [{ pubertyAge: '14', regularAge: '12' }, 'regularAge', 'beforePuberty'],
    [{ pubertyAge: '14', regularAge: '1998' }, 'regularAge', 'tooLarge'],
    [{ pubertyAge: '14', regularAge: '20', periodDays: '6,5' }, 'periodDays', 'fraction'],
    [{ pubertyAge: '14', regularAge: '20', prayers: '' }, 'prayers', 'empty'],
  ])('refuses %j', (texts, field, cause) => {
    expect(readEstimate('prayers', texts, 'hanafi')).toEqual({
      count: null,
      fault: { field, cause },
    });
  });

  test('8,766 of each, at two days’ kaza a day, ends in January 2039, however much of today’s is done', async () => {
    const journal = await begin(TODAY);
    journal.saveEstimate(8766, null);
    const finish = () =>
      finishDay(journal.select(selectDebts), 2, TODAY, journal.entry(TODAY).makeUps);
    expect(finish()).toBe('2039-01-04');
    journal.addDaysOfKaza(2);
    expect(finish()).toBe('2039-01-04');
  });
});

test('sabah on three days of four is 75%, and an empty cell is not 0%', async () => {
  const journal = await begin('2027-01-01');
  journal.goTo(TODAY);
  for (const date of ['01', '02', '04']) journal.setPart(`2027-01-${date}`, PART.sabahFarz, true);
  journal.addMakeUp('sabah');
  const { matrix, makeUps } = prayerYear(2027, journal.select(selectDebtInput));
  expect(matrix.slice(0, 2).map(({ scores }) => scores.map(percentOf))).toEqual([
    [75, 0, 0, 0, 0],
    Array(5).fill(null),
  ]);
  expect([makeUps, percentOf({ prayed: 999, missed: 1 })]).toEqual([1, 99]);
});

test.each([
  [29, [0, 0, 29]],
  [364, [0, 11, 34]],
  [365, [1, 0, 0]],
  [1000, [2, 9, 0]],
  [8766, [24, 0, 0]],
])('%i days of kaza are %j in years, months and days', async (count, span) => {
  const journal = await begin(TODAY);
  journal.setStartingDebt('aksam', count);
  expect(Object.values(timeLeft(journal.select(selectDebts)))).toEqual(span);
});

test('a day’s kaza on every other day ends 100 days’ debt in 200', async () => {
  const journal = await begin('2026-11-01');
  journal.setTracking(false);
  journal.saveEstimate(120, null);
  const finish = () =>
    finishAtTruePace(journal.select(selectDebts), journal.select(selectDebtInput));
  expect(finish()).toBeNull();
  for (let back = 38; back >= 0; back -= 2) {
    journal.goTo(addDays(TODAY, -back));
    journal.addDaysOfKaza(1);
  }
  expect(finish()).toBe(addDays(TODAY, 200));
  expect(
    lastTwelveMonths(journal.select(selectDebtInput))
      .slice(-4)
      .map(({ count }) => count),
  ).toEqual([0, 12, 90, 18]);
});
