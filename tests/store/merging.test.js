import { BIT } from '@ibadet/core/domain/prayer/prayers.js';
import { mergeJournals } from '@ibadet/core/journal/pages.js';
import * as fc from 'fast-check';
import { selectUndoableMakeUps } from '../../src/store/subjects/makeUps.js';
import { PART, backupOf, begin, launch, loadText } from '../support/journal.js';
import { FIRST_DAY, SEEDED, perform, steps } from '../support/steps.js';

const TODAY = '2027-01-05';

/** Another phone that has loaded this one's journal. */
async function clone(journal) {
  const other = await launch();
  await loadText(other, backupOf(journal));
  return other;
}

async function merged(a, b) {
  const both = await clone(a);
  await loadText(both, backupOf(b), 'own');
  return both;
}

test('merging gives the same result in any order, and when repeated', () =>
  fc.assert(
    fc.asyncProperty(steps, steps, steps, async (...runs) => {
      const [a, b, c] = await Promise.all(
        runs.map(async (run) => {
          const journal = await begin(FIRST_DAY);
          run.forEach((action) => perform(journal, action));
          return journal.state().pages;
        }),
      );
      const merge = mergeJournals;
      const all = merge(merge(a, b), c);
      expect(merge(c, merge(b, a))).toEqual(all);
      expect(merge(b, merge(a, c))).toEqual(all);
      expect(merge(merge(all, all), b)).toEqual(all);
    }),
    { ...SEEDED, numRuns: 40 },
  ));

test('two copies of a journal keep each other’s ticks, make-ups and undos', async () => {
  const first = await begin(TODAY);
  first.setStartingDebt('sabah', 10);
  first.addMakeUp('sabah');
  const second = await clone(first);
  first.setPart(TODAY, PART.sabahFarz, true);
  first.undoMakeUp('sabah');
  first.addMakeUp('sabah');
  second.setPart(TODAY, PART.ogleFarz, true);
  second.addMakeUp('sabah');

  const both = await merged(first, second);
  expect(both.entry(TODAY).ticks).toBe(BIT.sabahFarz | BIT.ogleFarz);
  expect(both.owed().sabah).toBe(8);
});

test('a correction made after the clock was set back still wins', async () => {
  const journal = await begin(TODAY);
  journal.goTo('2030-01-01');
  journal.setPart(TODAY, PART.sabahFarz, true);
  const stale = await clone(journal);
  journal.goTo(TODAY);
  journal.setPart(TODAY, PART.sabahFarz, false);
  expect((await journal.restart()).entry(TODAY).ticks).toBe(0);
  expect((await merged(stale, journal)).entry(TODAY).ticks).toBe(0);
});

test('on equal stamps the greater value wins', async () => {
  const a = await begin(TODAY);
  const b = await clone(a);
  a.setStartingDebt('sabah', 3);
  b.setStartingDebt('sabah', 7);
  expect((await merged(a, b)).owed().sabah).toBe(7);
});

test('parts of one prayer time, ticked on two phones, all stay', async () => {
  const first = await begin(TODAY);
  const second = await clone(first);
  first.setPart(TODAY, PART.yatsiFarz, true);
  second.setPart(TODAY, PART.vitir, true);
  expect((await merged(first, second)).entry(TODAY).ticks).toBe(BIT.yatsiFarz | BIT.vitir);
});

test.each([
  [PART.cuma, PART.ogleInstead],
  [PART.ogleInstead, PART.cuma],
])(
  'of Cuma and öğle the later wins, and unticking it leaves neither (%#)',
  async (earlier, later) => {
    const FRIDAY = '2027-01-01';
    const first = await begin(TODAY);
    const second = await clone(first);
    first.setPart(FRIDAY, earlier, true);
    second.clock.advance(1000);
    second.setPart(FRIDAY, later, true);
    const both = await merged(first, second);
    expect(both.entry(FRIDAY).ticks).toBe(BIT[later.id]);
    both.setPart(FRIDAY, later, false);
    expect((await merged(both, first)).entry(FRIDAY).ticks).toBe(0);
  },
);

test('two phones that each undo once take back their own make-up, and no other', async () => {
  const first = await begin(TODAY);
  first.setStartingDebt('sabah', 10);
  first.addMakeUp('sabah');
  const second = await clone(first);
  expect(second.select(selectUndoableMakeUps)).toEqual([]);
  second.addMakeUp('sabah');
  await loadText(first, backupOf(second));
  const [firstAgain, secondAgain] = [await first.restart(), await second.restart()];
  for (const phone of [firstAgain, secondAgain, secondAgain]) phone.undoMakeUp('sabah');
  expect(secondAgain.owed().sabah).toBe(9);
  expect((await merged(firstAgain, secondAgain)).owed().sabah).toBe(10);
});

test('2,000 make-ups of one launch are one record', async () => {
  const journal = await begin(TODAY);
  journal.setStartingDebt('sabah', 2500);
  for (let count = 0; count < 2000; count++) journal.addMakeUp('sabah');
  expect((await journal.restart()).owed().sabah).toBe(500);
  expect(journal.storage.dump()['pft:month:2027-01']).toMatch(
    /^\{"v":2,"sabahMakeUps":"\S{14}"\}$/,
  );
});

test('two stores used in turn on one storage lose nothing, even within one prayer time', async () => {
  const first = await begin(TODAY);
  first.setStartingDebt('sabah', 10);
  const second = await first.restart();
  for (const [journal, part] of [
    [first, PART.sabahSunnah],
    [second, PART.sabahFarz],
    [first, PART.vitir],
  ]) {
    journal.setPart(TODAY, part, true);
    journal.addMakeUp('sabah');
    await journal.settled();
  }
  const reopened = await first.restart();
  expect(reopened.entry(TODAY).ticks).toBe(BIT.sabahSunnah | BIT.sabahFarz | BIT.vitir);
  expect(reopened.owed().sabah).toBe(7);
});
