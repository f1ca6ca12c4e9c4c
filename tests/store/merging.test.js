import { BIT } from '@ibadet/core/domain/prayer/prayers.js';
import { mergePages, parsePage, serialisePage } from '@ibadet/core/journal/pages.js';
import * as fc from 'fast-check';
import { memoryStorage } from '../../scripts/standIns.js';
import { selectSettings } from '../../src/store/selectors.js';
import { PART, begin, launch } from '../support/journal.js';
import { FIRST_DAY, SEEDED, perform, steps } from '../support/steps.js';

const TODAY = '2027-01-05';

function merge(a, b) {
  const pageOf = (dump, key) => parsePage(key, dump[key] ?? null).page;
  return Object.fromEntries(
    Object.keys({ ...a, ...b }).map((key) => [
      key,
      serialisePage(mergePages(key, pageOf(a, key), pageOf(b, key))),
    ]),
  );
}

async function dumpOf(journal) {
  await journal.settled();
  return journal.storage.dump();
}

const clone = async (journal) => launch({ storage: memoryStorage(await dumpOf(journal)) });
const merged = async (a, b) =>
  launch({ storage: memoryStorage(merge(await dumpOf(a), await dumpOf(b))) });

test('merging gives the same result in any order, and when repeated', () =>
  fc.assert(
    fc.asyncProperty(steps, steps, steps, async (...runs) => {
      const [a, b, c] = await Promise.all(
        runs.map(async (run) => {
          const journal = await begin(FIRST_DAY);
          run.forEach((action) => perform(journal, action));
          return dumpOf(journal);
        }),
      );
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
  const [a, b] = [await begin(TODAY), await begin(TODAY)];
  a.setStartingDebt('sabah', 3);
  b.setStartingDebt('sabah', 7);
  expect((await merged(a, b)).owed().sabah).toBe(7);
});

test('the earlier automatic tracking start wins, and one that the user set beats both', async () => {
  const [older, newer] = [await begin('2026-03-01'), await begin(TODAY)];
  const start = async () => (await merged(newer, older)).select(selectSettings).trackingStart;
  expect(await start()).toBe('2026-03-01');
  newer.setTrackingStart('2026-12-01');
  expect(await start()).toBe('2026-12-01');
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
