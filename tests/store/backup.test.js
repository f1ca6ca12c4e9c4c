import { readBackup } from '@ibadet/core/journal/backupFile.js';
import { splitTable } from '@ibadet/core/journal/tables.js';
import * as fc from 'fast-check';
import { selectJournal } from '../../src/store/journal.js';
import { previewBackup } from '../../src/store/subjects/backup.js';
import { selectDebts, selectPrayersOwed } from '../../src/store/subjects/debts.js';
import {
  selectNeedsGuide,
  selectSettings,
  selectTheme,
} from '../../src/store/subjects/settings.js';
import { PART, backupOf, begin, each, launch, loadText } from '../support/journal.js';
import { FIRST_DAY, SEEDED, perform, steps } from '../support/steps.js';

const TODAY = '2027-01-05';
const preview = (journal, text) => previewBackup(journal.state(), readBackup(text).value);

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
      const [{ debt }] = preview(fresh, backupOf(journal)).outcomes;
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
    outcomes: [{ side: undefined }],
  });
  await loadText(journal, text);
  expect(journal.storage.dump()).toEqual(stored);
});

describe('when two journals first meet', () => {
  test.each([
    ['own', 400],
    ['other', 700],
  ])(
    'with 700 typed on the new phone, keeping the %s basis gives %i on both',
    async (side, owed) => {
      const [old, fresh] = [await oldPhone(), await begin(TODAY)];
      const text = backupOf(old);
      fresh.setStartingDebt('sabah', 700);
      expect(preview(fresh, text).outcomes.map(({ debt }) => debt.prayers)).toEqual([400, 700]);
      await loadText(fresh, text, side);
      const stored = fresh.storage.dump();
      await loadText(fresh, text);
      expect(fresh.storage.dump()).toEqual(stored);
      expect(preview(old, backupOf(fresh)).outcomes).toHaveLength(1);
      await loadText(old, backupOf(fresh));
      expect([fresh.owed().sabah, old.owed().sabah]).toEqual([owed, owed]);
    },
  );

  test('a starting debt that only one has set is a choice too, and can be dropped', async () => {
    const [old, fresh] = [await oldPhone(), await begin('2027-01-02')];
    fresh.goTo(TODAY);
    fresh.setPart(TODAY, PART.sabahFarz, true);
    expect(preview(fresh, backupOf(old)).outcomes.map(({ debt }) => debt.prayers)).toEqual([
      0, 700,
    ]);
    await loadText(fresh, backupOf(old), 'own');
    expect(fresh.owed()).toEqual(each(0));
  });

  test('a phone that holds nothing takes the file’s basis, even over a debt typed and cleared', async () => {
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
