import { BIT } from '@ibadet/core/domain/prayer/prayers.js';
import * as fc from 'fast-check';
import { sampleJournal } from '../../scripts/sampleJournal.js';
import { memoryStorage } from '../../scripts/standIns.js';
import {
  selectJournal,
  selectNeedsGuide,
  selectSettings,
  selectStartingDebts,
  selectTheme,
} from '../../src/store/selectors.js';
import { PART, begin, each, launch } from '../support/journal.js';
import { FIRST_DAY, SEEDED, perform, steps } from '../support/steps.js';

const TODAY = '2027-01-05';
const [DECEMBER, JANUARY] = ['pft:month:2026-12', 'pft:month:2027-01'];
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
    storage: memoryStorage(await sampleJournal({ years: 3, today: TODAY })),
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
  journal.setHijriOffset(0);
  journal.setCity(null);
  journal.setStartingDebt('sabah', 0);
  await journal.settled();
  expect(journal.storage.dump()).toEqual({});
});

test('unknown keys and fields survive a write', async () => {
  const storage = memoryStorage({
    'pft:zakat': 'later',
    [JANUARY]: '{"v":1,"notes":{"05":["x"]}}',
  });
  const journal = await launch({ storage });
  journal.tickAllDue(TODAY);
  await journal.settled();
  expect(storage.dump()['pft:zakat']).toBe('later');
  expect(JSON.parse(storage.dump()[JANUARY])).toMatchObject({
    notes: { '05': ['x'] },
    sabah: expect.any(String),
  });
  expect(journal.state().faults).toEqual({});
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
  // Finishing the guide writes two keys.
  const WRITES = Array.from({ length: RUN.length + 1 }, (_, index) => index + 1);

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
          expect(after.state().faults).toEqual({});
          if (journal.state().saveFailed) {
            told++;
            brokenKey = null;
            await journal.save();
          }
        }
        expect([told, journal.state().saveFailed]).toEqual([1, false]);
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
    expect([journal.state().saveFailed, journal.storage.dump()]).toEqual([true, {}]);
    full.mockRestore();
    await journal.save();
    expect(contents(await journal.restart())).toEqual(shown);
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
    expect([journal.state().saveFailed, journal.storage.dump()[JANUARY]]).toEqual([
      true,
      undefined,
    ]);
  });
});

describe('an unreadable key', () => {
  async function launchWith(key, text) {
    const { storage } = await begin('2026-12-20');
    await storage.setItem(key, text);
    return launch({ storage });
  }

  test.each([
    ['{"v":1,"sabah":"200mk13z4', 'damaged'],
    ['', 'damaged'],
    ['null', 'damaged'],
    ['[1,2]', 'damaged'],
    ['{"days":{}}', 'damaged'],
    ['{"v":"1"}', 'damaged'],
    ['{"v":1,"sabah":7}', 'damaged'],
    ['{"v":1,"sabah":"200mk13z400"}', 'damaged'],
    ['{"v":1,"sabah":"990mk13z4002"}', 'damaged'],
    ['{"v":1,"fast":"200mk13z400x14480711"}', 'damaged'],
    ['{"v":2,"sabah":[]}', 'newer'],
  ])('%j is %s: kept, never counted as missed, and the rest works', async (text, fault) => {
    const journal = await launchWith(DECEMBER, text);
    journal.tickAllDue('2026-12-25');
    journal.tickAllDue('2027-01-01');
    const reopened = await journal.restart();
    expect(journal.state()).toMatchObject({ faults: { [DECEMBER]: fault }, editRefused: true });
    expect(journal.storage.dump()[DECEMBER]).toBe(text);
    expect(reopened.owed()).toEqual(each(3));
  });

  test.each(['pft:settings', 'pft:device'])('%s does not look like a first launch', async (key) => {
    const journal = await launchWith(key, '{"v":1,"gen');
    journal.finishGuide('female', '06');
    await journal.settled();
    expect([journal.select(selectNeedsGuide), journal.storage.dump()[key]]).toEqual([
      false,
      '{"v":1,"gen',
    ]);
  });

  test('that goes bad while the app is open is not overwritten, and can be restored from memory', async () => {
    const journal = await begin(TODAY);
    journal.setPart(TODAY, PART.sabahFarz, true);
    await journal.settled();
    await journal.storage.setItem(JANUARY, '{"v":1,');
    journal.setPart(TODAY, PART.vitir, true);
    await journal.settled();
    expect([journal.state().saveFailed, journal.storage.dump()[JANUARY]]).toEqual([
      true,
      '{"v":1,',
    ]);
    await journal.setAside(JANUARY);
    expect((await journal.restart()).entry(TODAY).ticks).toBe(BIT.sabahFarz | BIT.vitir);
  });

  test('can be set aside, which keeps its bytes and frees the month', async () => {
    const journal = await launchWith(JANUARY, '{"v":1,');
    await journal.setAside(JANUARY);
    journal.setPart(TODAY, PART.sabahFarz, true);
    const reopened = await journal.restart();
    expect([reopened.state().faults, reopened.entry(TODAY).ticks]).toEqual([{}, BIT.sabahFarz]);
    expect(Object.values(journal.storage.dump())).toContain('{"v":1,');
  });

  test('is not replaced if the copy fails, or if it is of a newer format', async () => {
    const [damaged, newer] = [await launchWith(JANUARY, '{'), await launchWith(JANUARY, '{"v":2}')];
    jest.spyOn(damaged.storage, 'setItem').mockImplementationOnce(refuse);
    await Promise.all([damaged.setAside(JANUARY), newer.setAside(JANUARY)]);
    expect([damaged, newer].map(({ storage }) => storage.dump()[JANUARY])).toEqual([
      '{',
      '{"v":2}',
    ]);
  });
});
