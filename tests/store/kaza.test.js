import { readEstimateForm } from '@ibadet/core/domain/debt/estimateForm.js';
import { finishDay } from '@ibadet/core/domain/debt/kazaPlan.js';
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
  ])('of %j is %i of each', (texts, prayers, fasts) => {
    expect(readEstimateForm(texts).result).toEqual({ prayers, fasts });
  });

  test.each([
    [{ pubertyAge: '14' }, 'regularAge', 'empty'],
    [{ pubertyAge: '14', regularAge: '12' }, 'regularAge', 'beforePuberty'],
    [{ pubertyAge: '14', regularAge: '1998' }, 'regularAge', 'tooLarge'],
    [{ pubertyAge: '14', regularAge: '20', periodDays: '6,5' }, 'periodDays', 'fraction'],
  ])('refuses %j', (texts, field, cause) => {
    expect(readEstimateForm(texts)).toMatchObject({
      result: null,
      answers: { [field]: { cause } },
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
