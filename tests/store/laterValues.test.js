import { BIT } from '@ibadet/core/domain/prayer/prayers.js';
import { isJournalKey } from '@ibadet/core/journal/keys.js';
import { splitTable } from '@ibadet/core/journal/tables.js';
import * as fc from 'fast-check';
import { selectJournal } from '../../src/store/journal.js';
import { selectCalendar } from '../../src/store/subjects/calendar.js';
import { selectDebts } from '../../src/store/subjects/debts.js';
import { selectReminderSettings } from '../../src/store/subjects/reminders.js';
import { selectSettings } from '../../src/store/subjects/settings.js';
import PATTERNS_OF_020 from '../fixtures/fields-0.2.0.json';
import { PART, begin, launch } from '../support/journal.js';
import { lostRecords, withUnknownRecords } from '../support/laterVersion.js';
import { memoryStorage } from '../support/standIns.js';
import { FIRST_DAY, SEEDED, perform, steps } from '../support/steps.js';

const TODAY = '2027-02-12';
const openWith = (items) => launch({ today: TODAY, storage: memoryStorage(items) });

async function plainItems() {
  const journal = await begin('2027-02-01', 'female');
  journal.setCity(null);
  journal.tickAllDue('2027-02-01');
  await journal.settled();
  return journal.storage.dump();
}

test('what this version does not understand changes no setting, entry or count', async () => {
  const items = await plainItems();
  const [plain, later] = [await openWith(items), await openWith(withUnknownRecords(items))];
  expect(later.state()).toMatchObject({ locked: {}, damaged: [] });
  for (const selector of [
    selectSettings,
    selectReminderSettings,
    selectCalendar,
    selectJournal,
    selectDebts,
  ])
    expect(later.select(selector)).toEqual(plain.select(selector));
});

test('an action that leaves a value as it reads keeps the unknown one', async () => {
  const journal = await openWith(withUnknownRecords(await plainItems()));
  journal.finishGuide('female', null);
  journal.setKazaPace(1);
  journal.setStartingDebt('sabah', 0);
  journal.setReminderOn('friday', true);
  journal.setFast('2027-02-08', null);
  journal.setExempt('2027-02-04', true);
  journal.setExempt('2027-02-04', false);
  journal.removeMakeUp('sabah', '2027-02-02');
  await journal.fillRange({ first: '2027-02-01', last: '2027-02-11', kind: 'withSunnahs' });
  await journal.settled();
  expect(lostRecords(journal.storage.dump())).toEqual([]);
});

test('the user can set a record that holds an unknown value, and an undo brings that back', async () => {
  const journal = await openWith(withUnknownRecords(await plainItems()));
  journal.setKazaPace(3);
  journal.changeCalendar({ offset: 1 });
  const undo = journal.saveEstimate(7, null);
  expect([journal.select(selectSettings).kazaPace, journal.hijri(TODAY).date]).toEqual([3, 6]);
  expect(journal.select(selectDebts).sabah.starting).toBe(7);
  undo();
  await journal.settled();
  expect(JSON.parse(journal.storage.dump()['pft:startingDebt']).sabah).toMatch(/=100000$/);
});

test('a tick with any value counts as prayed, and keeps it until it is unticked', async () => {
  const february = '{"v":2,"sabahFarz":"02GT_o4W=cemaat 03GT_o4W= 04GT_o4W=1"}';
  const journal = await openWith({ ...(await plainItems()), 'pft:month:2027-02': february });
  const ticks = () => ['02', '03', '04'].map((date) => journal.entry(`2027-02-${date}`).ticks);
  expect([ticks(), journal.owed().sabah]).toEqual([[BIT.sabahFarz, 0, BIT.sabahFarz], 9]);
  journal.tickAllDue('2027-02-02');
  await journal.settled();
  expect(journal.storage.dump()['pft:month:2027-02']).toContain('02GT_o4W=cemaat');
  journal.setPart('2027-02-02', PART.sabahFarz, false);
  expect(ticks()[0] & BIT.sabahFarz).toBe(0);
});

// One such record in an account would stop all sync on a phone that still runs 0.2.0.
test('no action writes a record that release 0.2.0 would refuse', () =>
  fc.assert(
    fc.asyncProperty(steps, async (run) => {
      const journal = await begin(FIRST_DAY);
      for (const action of run) await perform(journal, action);
      const refused = [...journal.state().pages]
        .filter(([key]) => isJournalKey(key))
        .flatMap(([key, page]) =>
          [...page].flatMap(([field, table]) => {
            const pattern = PATTERNS_OF_020[key.split(':', 2).join(':')]?.[field] ?? '';
            return splitTable(table).filter((record) => !record.match(pattern));
          }),
        );
      expect(refused).toEqual([]);
    }),
    { ...SEEDED, numRuns: 60 },
  ));
