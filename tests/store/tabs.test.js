import { BIT } from '@ibadet/core/domain/prayer/prayers.js';
import { PART, begin, launch } from '../support/journal.js';
import { memoryStorage } from '../support/standIns.js';

const TODAY = '2027-01-05';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Two tabs as Chromium has them: each reads its own cache of localStorage, and hears of the
 * other's writes only when `deliver` is called. */
async function openTabs() {
  const disk = (await begin(TODAY)).storage;
  const writes = [];
  const tabs = [];
  for (let count = 0; count < 2; count++) {
    const tab = { cache: memoryStorage(disk.dump()), isFull: false };
    async function setItem(key, text) {
      if (tab.isFull) throw new DOMException('No room.', 'QuotaExceededError');
      if (text !== tab.cache.dump()[key]) writes.push({ from: tab, key, text });
      await tab.cache.setItem(key, text);
    }
    tab.journal = await launch({
      storage: { ...tab.cache, setItem },
      onOtherTabWrite: (listener) => void (tab.hear = listener),
    });
    tab.journal.start();
    tabs.push(tab);
  }
  const settle = () => Promise.all(tabs.map(({ journal }) => journal.settled()));

  async function deliver(listening = tabs) {
    for (await settle(); writes.length > 0; await settle()) {
      const { from, key, text } = writes.shift();
      await disk.setItem(key, text);
      for (const tab of listening.filter((other) => other !== from)) {
        if (!writes.some((write) => write.from === tab && write.key === key))
          await tab.cache.setItem(key, text);
        tab.hear(key, text);
      }
    }
    return launch({ storage: disk });
  }
  return { tabs, deliver };
}

test.each([
  ['both stay open', [0, 1]],
  ['the first is closed at once', [1]],
  ['the second is closed at once', [0]],
])('two tabs that tick at the same moment keep both ticks when %s', async (_, open) => {
  const { tabs, deliver } = await openTabs();
  tabs[0].journal.setPart(TODAY, PART.sabahFarz, true);
  tabs[1].journal.setPart(TODAY, PART.ogleFarz, true);
  const reloaded = await deliver(open.map((place) => tabs[place]));
  expect(reloaded.entry(TODAY).ticks).toBe(BIT.sabahFarz | BIT.ogleFarz);
});

test('an old edit that is retried does not overwrite another tab’s newer one', async () => {
  const {
    tabs: [first, second],
    deliver,
  } = await openTabs();
  first.isFull = true;
  first.journal.setStartingDebt('sabah', 9);
  await deliver();
  second.journal.clock.advance(500);
  second.journal.setStartingDebt('sabah', 4);
  await deliver();
  first.isFull = false;
  first.journal.clock.advance(60_000);
  await first.journal.retrySave();
  expect([(await deliver()).owed().sabah, first.journal.owed().sabah]).toEqual([4, 4]);
});
