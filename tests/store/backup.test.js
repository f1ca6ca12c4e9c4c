import { readBackup } from '@ibadet/core/journal/backupFile.js';
import { splitTable } from '@ibadet/core/journal/tables.js';
import * as fc from 'fast-check';
import { selectJournal } from '../../src/store/journal.js';
import { selectDebts, selectPrayersOwed } from '../../src/store/subjects/debts.js';
import { previewJoin } from '../../src/store/subjects/joinPreview.js';
import { selectIsPartial } from '../../src/store/subjects/partial.js';
import {
  selectNeedsGuide,
  selectSettings,
  selectTheme,
} from '../../src/store/subjects/settings.js';
import { selectZakat } from '../../src/store/subjects/zakat.js';
import { backupOf, begin, each, launch, loadText, PART } from '../support/journal.js';
import { sampleJournal } from '../support/sampleJournal.js';
import { memoryStorage } from '../support/standIns.js';
import { FIRST_DAY, perform, SEEDED, steps } from '../support/steps.js';
import { assetOf } from '../support/zakat.js';

const TODAY = '2027-01-05';
const preview = (journal, text) => previewJoin(journal.state(), readBackup(text).value.pages);

/** 1,000 sabah owed when it began three days ago, 300 made up since, and nothing missed. */
async function oldPhone() {
  const journal = await begin('2027-01-02');
  journal.setStartingDebt('sabah', 1000);
  journal.setTheme('dark');
  journal.goTo(TODAY);
  for (const date of ['02', '03', '04']) journal.tickAllDue(`2027-01-${date}`);
  for (let count = 0; count < 300; count++) journal.addMakeUp('sabah');
  return journal;
}

test('any journal, saved and loaded on a new phone, has the same marks and counts', () =>
  fc.assert(
    fc.asyncProperty(steps, async (run) => {
      const journal = await begin(FIRST_DAY);
      run.forEach((action) => perform(journal, action));
      const fresh = await launch({ today: journal.state().today });
      const debt = preview(fresh, backupOf(journal)).debtAfter({});
      await loadText(fresh, backupOf(journal));
      const reopened = await fresh.restart();
      const shown = [selectJournal, selectSettings, selectDebts, selectNeedsGuide];
      expect(shown.map(reopened.select)).toEqual(shown.map(journal.select));
      expect(debt).toEqual({
        prayers: journal.select(selectPrayersOwed),
        fasts: journal.owed().fast,
      });
    }),
    { ...SEEDED, numRuns: 50 },
  ));

test('the file holds nothing of the device, and cannot set anything of it', async () => {
  const file = JSON.parse(backupOf(await oldPhone()));
  expect(Object.keys(file.journal)).toEqual([
    'pft:month:2027-01',
    'pft:settings',
    'pft:startingDebt',
  ]);
  file.journal['pft:device'] = { theme: 'GT_o4W=dark' };
  const fresh = await launch();
  await loadText(fresh, JSON.stringify(file));
  expect(fresh.select(selectTheme)).toBe('system');
});

test('an older backup removes nothing newer, and asks nothing', async () => {
  const journal = await oldPhone();
  const text = backupOf(journal);
  journal.setStartingDebt('sabah', 2000);
  journal.setPart('2027-01-02', PART.vitir, false);
  await journal.settled();
  const stored = journal.storage.dump();
  expect(preview(journal, text)).toMatchObject({
    addsNothing: true,
    topics: [],
  });
  await loadText(journal, text);
  expect(journal.storage.dump()).toEqual(stored);
});

test('records that were deleted since are counted, and come back if that is asked for', async () => {
  const journal = await oldPhone();
  journal.zakat.setAsset('asset1', assetOf('gold', '24k', '100'));
  const shown = () => [selectJournal, selectZakat].map(journal.select);
  const [text, before] = [backupOf(journal), shown()];
  journal.zakat.setAsset('asset1', null);
  journal.setPart('2027-01-02', PART.vitir, false);
  journal.undoMakeUp('sabah');
  journal.undoMakeUp('sabah');
  expect(preview(journal, text).deletedCount).toBe(4);
  await loadText(journal, text, undefined, { bringsBack: true });
  expect([shown(), preview(journal, text).deletedCount]).toEqual([before, 0]);
});

describe('a backup that needs much room', () => {
  let text;
  beforeAll(async () => {
    text = backupOf(
      await launch({ storage: memoryStorage(sampleJournal({ years: 2, today: TODAY })) }),
    );
  });

  test('is refused beforehand if it does not fit', async () => {
    const journal = await begin(TODAY);
    const stored = journal.storage.dump();
    journal.storage.room = text.length / 2;
    expect([await loadText(journal, text), journal.storage.dump()]).toEqual(['noRoom', stored]);
  });

  test('leaves the journal marked as partial if it stops half-way, until it is loaded again', async () => {
    const journal = await begin(TODAY);
    const { setItem } = journal.storage;
    const failing = jest
      .spyOn(journal.storage, 'setItem')
      .mockImplementation((key, value) =>
        key.includes('2026') ? Promise.reject(new Error('disk is full')) : setItem(key, value),
      );
    expect(await loadText(journal, text)).toBe('unsaved');
    const again = await journal.restart();
    expect(again.select(selectIsPartial)).toBe(true);
    failing.mockRestore();
    await loadText(again, text);
    expect((await again.restart()).select(selectIsPartial)).toBe(false);
  });
});

describe('when two journals are first joined', () => {
  test.each([
    ['own', 400],
    ['other', 700],
  ])(
    'with 700 typed on the new phone, keeping the %s starting debt gives %i on both',
    async (side, owed) => {
      const [old, fresh] = [await oldPhone(), await begin(TODAY)];
      const text = backupOf(old);
      fresh.setStartingDebt('sabah', 700);
      expect(
        ['own', 'other'].map((debts) => preview(fresh, text).debtAfter({ debts }).prayers),
      ).toEqual([400, 700]);
      await loadText(fresh, text, side);
      const stored = fresh.storage.dump();
      await loadText(fresh, text);
      expect(fresh.storage.dump()).toEqual(stored);
      expect(preview(old, backupOf(fresh)).topics).toEqual([]);
      await loadText(old, backupOf(fresh));
      expect([fresh.owed().sabah, old.owed().sabah]).toEqual([owed, owed]);
    },
  );

  test('a starting debt that only one has holds, and so does the earlier beginning', async () => {
    const [old, fresh] = [await oldPhone(), await begin(TODAY)];
    fresh.setPart(TODAY, PART.sabahFarz, true);
    expect(preview(fresh, backupOf(old)).topics).toEqual([]);
    await loadText(fresh, backupOf(old));
    expect([fresh.owed(), fresh.select(selectSettings).trackingStart]).toEqual([
      old.owed(),
      '2027-01-02',
    ]);
  });

  test.each([
    ['2027-01-01', [], '2027-01-01'],
    ['2027-01-04', ['start'], '2027-01-02'],
  ])(
    'a chosen start of %s is asked about only if it passes the other’s records',
    async (chosen, topics, start) => {
      const [old, fresh] = [await oldPhone(), await begin(TODAY)];
      await fresh.setTrackingStart(chosen);
      expect(preview(fresh, backupOf(old)).topics).toEqual(topics);
      await loadText(fresh, backupOf(old), 'other');
      expect(fresh.select(selectSettings).trackingStart).toBe(start);
    },
  );

  test('a phone that holds nothing takes the file’s figures, even over a debt typed and cleared', async () => {
    const [old, fresh] = [await oldPhone(), await begin(TODAY)];
    fresh.setStartingDebt('sabah', 5);
    fresh.setStartingDebt('sabah', 0);
    await loadText(fresh, backupOf(old));
    expect(fresh.owed()).toEqual(old.owed());
  });

  test('a file that holds nothing does not move the tracking start back', async () => {
    const journal = await oldPhone();
    await loadText(journal, backupOf(await begin('2020-01-01')));
    expect(journal.owed()).toEqual({ ...each(0), sabah: 700 });
  });
});

describe('a picked file', () => {
  const pick = async (text, size = text.length) =>
    (
      await launch({ files: { pick: async () => ({ size, text: async () => text }) } })
    ).pickBackup();
  let text;
  beforeAll(async () => (text = backupOf(await oldPhone())));

  const sortedBackwards = (_, value) =>
    typeof value === 'object' ? Object.fromEntries(Object.entries(value).reverse()) : value;

  test.each([
    ['a byte-order mark', () => `\uFEFF${text}`],
    ['Windows line ends', () => text.replaceAll('\n', '\r\n')],
    ['no spacing', () => JSON.stringify(JSON.parse(text))],
    ['tabs and another order', () => JSON.stringify(JSON.parse(text), sortedBackwards, '\t')],
    ['escaped characters', () => text.replaceAll('=', '\\u003d')],
  ])('with %s reads the same', async (_, resave) => {
    expect(await pick(resave())).toEqual(readBackup(text));
  });

  test.each([
    ['empty', () => ' \n'],
    ['foreign', () => '%PDF-1.7'],
    ['foreign', () => '{"version":2,"journal":{}}'],
    ['foreign', () => 'null'],
    ['foreign', () => '['.repeat(100_000)],
    ['newer', () => text.replace('"version": 2', '"version": 3')],
    ['broken', () => text.replace('"journal"', '"kayit"')],
    ['broken', () => text.replace('"journal":', '"journal"')],
  ])('is refused as %s (%#)', async (cause, make) => {
    expect(await pick(make())).toEqual({ cause });
  });

  test('that is cut off anywhere is refused as such', () => {
    const causes = Array.from(text.trim(), (_, length) => readBackup(text.slice(0, length)).cause);
    expect(new Set(causes.slice(1))).toEqual(new Set(['cutOff']));
  });

  test('over 20 MB is refused unread', async () => {
    expect(await pick(null, 20_000_001)).toEqual({ cause: 'tooLarge' });
  });

  test('with a damaged record names its month, and keeps the rest', async () => {
    const { value } = await pick(text.replace('"vitir": "02', '"vitir": "#2'));
    expect(value.damagedKeys).toEqual(['pft:month:2027-01']);
    expect(splitTable(value.pages.get('pft:month:2027-01').get('vitir'))).toHaveLength(2);
  });
});
