import { BIT } from '@ibadet/core/domain/prayer/prayers.js';
import * as fc from 'fast-check';
import { selectJournal } from '../../src/store/journal.js';
import { selectStartingDebts } from '../../src/store/subjects/debts.js';
import {
  selectNeedsGuide,
  selectSettings,
  selectTheme,
} from '../../src/store/subjects/settings.js';
import { PART, begin, each, launch } from '../support/journal.js';
import { sampleJournal } from '../support/sampleJournal.js';
import { memoryStorage } from '../support/standIns.js';
import { FIRST_DAY, SEEDED, perform, steps } from '../support/steps.js';

const TODAY = '2027-01-05';
const JANUARY = 'pft:month:2027-01';
const refuse = () => Promise.reject(new Error('storage refused'));

const contents = (journal) =>
  [selectJournal, selectSettings, selectStartingDebts, selectTheme, selectNeedsGuide].map(
    journal.select,
  );

test('any run of actions reads back the same after a restart, however the writes fall', () =>
  fc.assert(
    fc.asyncProperty(steps, fc.infiniteStream(fc.nat(6)), async (run, pauses) => {
      const journal = await begin(FIRST_DAY);
      for (const action of run) {
        perform(journal, action);
        for (let turns = pauses.next().value; turns > 0; turns--) await null;
      }
      const shown = contents(journal);
      expect(contents(await journal.restart())).toEqual(shown);
    }),
    SEEDED,
  ));

test('a tick shows before it is written, then writes one key and leaves other months untouched', async () => {
  const journal = await launch({
    storage: memoryStorage(sampleJournal({ years: 3, today: TODAY })),
  });
  const december = journal.select(selectJournal).get('2026-12');
  const setItem = jest.spyOn(journal.storage, 'setItem');
  journal.setPart(TODAY, PART.sabahFarz, true);
  expect([journal.entry(TODAY).ticks, setItem.mock.calls]).toEqual([BIT.sabahFarz, []]);
  await journal.settled();
  expect(setItem.mock.calls.map(([key]) => key)).toEqual([JANUARY]);
  expect(journal.select(selectJournal).get('2026-12')).toBe(december);
});

test('defaults are never stored', async () => {
  const journal = await launch();
  journal.setTheme('system');
  journal.changeCalendar({ offset: 0 });
  journal.setCity(null);
  journal.setStartingDebt('sabah', 0);
  await journal.settled();
  expect(journal.storage.dump()).toEqual({});
});

test('unknown keys and fields survive a write', async () => {
  const later = '{"v":2,"notes":"x1GT_o4W=a%20b"}';
  const storage = memoryStorage({ 'pft:zakat': later, [JANUARY]: later, other: 'not ours' });
  const journal = await launch({ storage });
  journal.tickAllDue(TODAY);
  await journal.settled();
  expect(storage.dump()).toMatchObject({ 'pft:zakat': later, other: 'not ours' });
  expect(JSON.parse(storage.dump()[JANUARY])).toMatchObject({
    notes: 'x1GT_o4W=a%20b',
    sabahFarz: expect.any(String),
  });
  expect([journal.state().locked, journal.state().damaged]).toEqual([{}, []]);
});

test('a browser is asked to keep the storage once there is something in it', async () => {
  const askToKeepStorage = jest.fn(async () => true);
  const journal = await launch({ askToKeepStorage });
  expect(askToKeepStorage).toHaveBeenCalledTimes(0);
  journal.finishGuide('male', '34');
  expect(askToKeepStorage).toHaveBeenCalledTimes(1);
});

describe('a failed write', () => {
  const RUN = [
    (journal) => journal.finishGuide('female', '06'),
    (journal) => journal.setStartingDebt('sabah', 5),
    (journal) => journal.setPart(TODAY, PART.sabahFarz, true),
    (journal) => journal.addMakeUp('sabah'),
    (journal) => journal.tickAllDue('2026-12-31'),
    (journal) => journal.addMakeUp('sabah'),
    (journal) => journal.undoMakeUp('sabah'),
    (journal) => journal.setFast(TODAY, 'kept'),
    (journal) => journal.setExempt('2026-12-30', true),
    (journal) => journal.setTheme('dark'),
  ];
  // Finishing the guide writes two keys, and so does the first make-up.
  const WRITES = Array.from({ length: RUN.length + 2 }, (_, index) => index + 1);

  describe.each([
    ['before', false],
    ['after', true],
  ])('that reports failure %s storing', (_, stores) => {
    test.each(WRITES)(
      'as write %i leaves each key old or new, is told, and is retried',
      async (failing) => {
        const [journal, unharmed] = [await launch(), await launch()];
        const { setItem, dump } = journal.storage;
        let [count, told, brokenKey] = [0, 0, null];
        journal.storage.setItem = async (key, text) => {
          if (++count === failing) brokenKey = key;
          const fails = key === brokenKey;
          if (!fails || stores) await setItem(key, text);
          if (fails) await refuse();
        };

        for (const act of RUN) {
          const before = await launch({ storage: memoryStorage(dump()) });
          act(journal);
          act(unharmed);
          await journal.settled();
          const after = await launch({ storage: memoryStorage(dump()) });
          for (const [key, page] of after.state().pages) {
            expect([before.state().pages.get(key), journal.state().pages.get(key)]).toContainEqual(
              page,
            );
          }
          expect(after.state().locked).toEqual({});
          if (journal.state().saveFailure) {
            told++;
            brokenKey = null;
            await journal.save();
          }
        }
        expect([told, journal.state().saveFailure]).toEqual([1, null]);
        expect(contents(await journal.restart())).toEqual(contents(unharmed));
      },
    );
  });

  test('on full storage keeps everything queued until there is room', async () => {
    const journal = await launch();
    const full = jest.spyOn(journal.storage, 'setItem').mockImplementation(refuse);
    RUN.forEach((act) => act(journal));
    await journal.save();
    const shown = contents(journal);
    expect([await journal.retrySave(), journal.storage.dump()]).toEqual([false, {}]);
    expect(journal.state().saveFailure.retries).toBe(1);
    full.mockRestore();
    await journal.save();
    expect(contents(await journal.restart())).toEqual(shown);
  });

  test('stays in view when the journal is loaded again, and is then stored', async () => {
    const journal = await begin(TODAY);
    const full = jest.spyOn(journal.storage, 'setItem').mockImplementation(refuse);
    journal.setPart(TODAY, PART.sabahFarz, true);
    await journal.load();
    expect(journal.entry(TODAY).ticks).toBe(BIT.sabahFarz);
    full.mockRestore();
    await journal.load();
    expect((await journal.restart()).entry(TODAY).ticks).toBe(BIT.sabahFarz);
  });

  test.each([
    [new DOMException('Setting the value exceeded the quota.', 'QuotaExceededError'), 'full'],
    [new Error('database or disk is full (code 13 SQLITE_FULL)'), 'full'],
    [new Error('Failed to write value.Error Domain=NSCocoaErrorDomain Code=640'), 'full'],
    [new TypeError('x is not a function'), 'unknown'],
  ])('with %s has the cause "%s"', async (error, cause) => {
    const journal = await begin(TODAY);
    jest.spyOn(journal.storage, 'setItem').mockRejectedValue(error);
    expect(await journal.setTrackingStart('2027-01-01')).toBe(false);
    expect(journal.state().saveFailure).toMatchObject({ cause, detail: String(error) });
    expect(journal.errors.includes(error)).toBe(cause === 'unknown');
  });

  test('of the settings alone brings the guide back rather than a journal with no start', async () => {
    const journal = await launch();
    const { setItem } = journal.storage;
    journal.storage.setItem = (key, text) =>
      key === 'pft:settings' ? refuse() : setItem(key, text);
    journal.finishGuide('male', null);
    const reopened = await journal.restart();
    expect(Object.keys(journal.storage.dump())).toEqual(['pft:device']);
    expect(reopened.select(selectNeedsGuide)).toBe(true);
  });
});

describe('a failed read', () => {
  test.each(['getAllKeys', 'multiGet'])(
    'in %s writes nothing, and can be retried',
    async (method) => {
      const { storage } = await begin('2027-01-04');
      const stored = storage.dump();
      jest.spyOn(storage, method).mockImplementationOnce(refuse);
      const journal = await launch({ storage });
      journal.finishGuide('female', '06');
      await journal.settled();
      expect([journal.state().status, storage.dump()]).toEqual(['failed', stored]);
      await journal.load();
      expect(journal.owed()).toEqual(each(1));
    },
  );

  test('before a write stops that write', async () => {
    const journal = await begin(TODAY);
    jest.spyOn(journal.storage, 'getItem').mockImplementationOnce(refuse);
    journal.tickAllDue(TODAY);
    await journal.settled();
    expect([journal.state().saveFailure.cause, journal.storage.dump()[JANUARY]]).toEqual([
      'unknown',
      undefined,
    ]);
  });
});
