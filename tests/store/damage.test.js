import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { BIT } from '@ibadet/core/domain/prayer/prayers.js';
import { selectNeedsGuide } from '../../src/store/subjects/settings.js';
import { backupOf, begin, each, launch, loadText, PART } from '../support/journal.js';

const TODAY = '2027-01-05';
const [DECEMBER, JANUARY] = ['pft:month:2026-12', 'pft:month:2027-01'];

async function launchWith(key, text) {
  const { storage } = await begin('2026-12-20');
  await storage.setItem(key, text);
  return launch({ storage });
}

describe('a locked key', () => {
  test.each([
    ['{"v":1,"sabah":"200mk13z4', 'unreadable'],
    ['{"v":2,"sabahFarz":"20GT_o4W 21GT', 'unreadable'],
    ['', 'unreadable'],
    ['null', 'unreadable'],
    ['[1,2]', 'unreadable'],
    ['{"days":{}}', 'unreadable'],
    ['{"v":"1"}', 'unreadable'],
    ['{"v":1,"sabah":7}', 'unreadable'],
    ['{"v":1,"sabah":"200mk13z400"}', 'unreadable'],
    ['{"v":1,"sabah":"990mk13z4002"}', 'unreadable'],
    ['{"v":1,"fast":"200mk13z400x14480711"}', 'unreadable'],
    ['{"v":3,"sabah":[]}', 'newer'],
  ])('%j is %s: kept, never counted as missed, and the rest works', async (text, fault) => {
    const journal = await launchWith(DECEMBER, text);
    journal.tickAllDue('2026-12-25');
    journal.tickAllDue('2027-01-01');
    const reopened = await journal.restart();
    expect(journal.state()).toMatchObject({ locked: { [DECEMBER]: fault }, editRefused: 'locked' });
    expect(journal.storage.dump()[DECEMBER]).toBe(text);
    expect(reopened.owed()).toEqual(each(3));
  });

  test.each(['pft:settings', 'pft:device'])('%s does not look like a first launch', async (key) => {
    const journal = await launchWith(key, '{"v":2,"gen');
    journal.finishGuide('female', '06');
    await journal.settled();
    expect([journal.select(selectNeedsGuide), journal.storage.dump()[key]]).toEqual([
      false,
      '{"v":2,"gen',
    ]);
  });

  test('can be opened with its sound records, and its bytes are kept', async () => {
    const cut = '{"v":2,"vitir":"05GT_o4W 06GT';
    const journal = await launchWith(JANUARY, cut);
    await journal.acceptDamage([JANUARY]);
    journal.setPart(TODAY, PART.sabahFarz, true);
    const reopened = await journal.restart();
    expect([reopened.state().locked, reopened.entry(TODAY).ticks]).toEqual([
      {},
      BIT.sabahFarz | BIT.vitir,
    ]);
    expect(Object.values(journal.storage.dump())).toContain(cut);
  });

  test('is not replaced if its bytes cannot be kept, or if it is of a newer format', async () => {
    const [cut, newer] = [await launchWith(JANUARY, '{'), await launchWith(JANUARY, '{"v":3}')];
    jest.spyOn(cut.storage, 'setItem').mockRejectedValueOnce(new Error('refused'));
    await Promise.all([cut.acceptDamage([JANUARY]), newer.acceptDamage([JANUARY])]);
    expect([cut, newer].map(({ storage }) => storage.dump()[JANUARY])).toEqual(['{', '{"v":3}']);
  });

  test('is mended by a backup that holds it', async () => {
    const journal = await begin(TODAY);
    journal.tickAllDue(TODAY);
    await journal.settled();
    await journal.storage.setItem(JANUARY, '{');
    const broken = await journal.restart();
    await loadText(broken, backupOf(journal));
    const mended = await broken.restart();
    expect([backupOf(mended), mended.state().locked]).toEqual([backupOf(journal), {}]);
    expect(Object.values(journal.storage.dump())).toContain('{');
  });
});

test('a key that goes bad while the app is open is written again from memory', async () => {
  const journal = await begin(TODAY);
  journal.setPart(TODAY, PART.sabahFarz, true);
  await journal.settled();
  await journal.storage.setItem(JANUARY, '{"v":2,');
  journal.setPart(TODAY, PART.vitir, true);
  expect((await journal.restart()).entry(TODAY).ticks).toBe(BIT.sabahFarz | BIT.vitir);
  expect(Object.values(journal.storage.dump())).toContain('{"v":2,');
});

test('one damaged record is told, costs only itself, and its bytes outlive the next tick', async () => {
  const text = '{"v":2,"vitir":"01GT_o4W 02GT#o4W 03GT_o4W"}';
  const journal = await launchWith(JANUARY, text);
  expect([journal.state().damaged, journal.owed().vitir]).toEqual([[JANUARY], 12 + 2]);
  journal.setPart('2027-01-02', PART.vitir, true);
  const reopened = await journal.restart();
  expect([reopened.state().damaged, reopened.owed().vitir]).toEqual([[], 12 + 1]);
  expect(Object.values(journal.storage.dump())).toContain(text);
});

test.each([
  ['pft:startingDebt', '{"v":2,"sabah":"GT_o4W=12'],
  ['pft:startingDebt', '{"v":2,"ogle":"GT_o4W=5","sabah":"GT_o4W=1#"}'],
  ['pft:settings', '{"v":3}'],
  [DECEMBER, '{'],
])('with %s as %s, a make-up at 0 is recorded and not called needless', async (key, text) => {
  const journal = await launchWith(key, text);
  for (let date = 0; date < 16; date++) journal.tickAllDue(addDays('2026-12-20', date));
  expect([journal.addMakeUp('sabah'), journal.entry(TODAY).makeUps[0]]).toEqual([
    'countUnknown',
    1,
  ]);
});
