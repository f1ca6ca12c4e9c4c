// Release 0.3.0's journal and backup file, with each kind of record that it added. They never change,
// and every release must open them.
import { readFileSync } from 'node:fs';
import { selectAccount } from '../../src/store/subjects/account.js';
import { selectAlms } from '../../src/store/subjects/alms.js';
import { selectHasLock } from '../../src/store/subjects/lock.js';
import { selectDevicePlaces, selectPlace } from '../../src/store/subjects/place.js';
import { selectReminderSettings } from '../../src/store/subjects/reminders.js';
import { selectZakat } from '../../src/store/subjects/zakat.js';
import { selectYears } from '../../src/store/subjects/zakatYears.js';
import stored from '../fixtures/format-2-0.3.0.json';
import { launch, loadText } from '../support/journal.js';
import { memoryStorage } from '../support/standIns.js';

const TODAY = '2027-02-20';

const fromStorage = () => launch({ today: TODAY, storage: memoryStorage(stored) });

async function fromBackup() {
  const journal = await launch({ today: TODAY });
  await loadText(journal, readFileSync('tests/fixtures/format-2-0.3.0-backup.json', 'utf8'));
  return journal;
}

describe.each([
  ['the journal', fromStorage],
  ['the backup file', fromBackup],
])('%s', (_, open) => {
  // 100 of each, and the 1st, 3rd, 5th and 17th to 19th blank. The 2nd is not counted, and the 4th is in a
  // pause. "Özel hâl" runs from the 10th's öğle to the 16th's ikindi. Two sabahs were made up, and Şafiî
  // has no vitir. 10 fasts, less 3 by fidye, and the 9th to the 16th.
  test('has its debts', async () => {
    const journal = await open();
    expect([journal.state().locked, journal.state().damaged]).toEqual([{}, []]);
    expect(journal.owed()).toEqual({
      sabah: 105,
      ogle: 106,
      ikindi: 107,
      aksam: 107,
      yatsi: 107,
      vitir: 0,
      fast: 15,
    });
  });

  test('has its place, calendar, reminders and teravih', async () => {
    const { select, entry, hijri } = await open();
    expect(select(selectPlace)).toMatchObject({ city: '07', name: 'Alanya' });
    expect(select(selectReminderSettings)).toMatchObject({
      vakitLead: 10,
      sahurLead: 60,
      typesOn: expect.arrayContaining(['sabah', 'sahur']),
    });
    expect(entry('2027-02-08').teravih).toBe(true);
    // Umm al-Qura's date, a day off Diyanet's.
    expect(hijri('2028-08-24')).toEqual({ year: 1450, month: 4, date: 3 });
  });

  // 60 çeyrek at 3,000 TL a gram and 50,000 TL of goods and receivables, less 2,000 TL of debts.
  test('has its zakat year, fitre and fidye', async () => {
    const { select } = await open();
    expect(select(selectYears).years).toMatchObject([{ begunOn: TODAY, due: '8429.99' }]);
    expect(select(selectZakat).assets.map(({ value }) => value.subtype)).toEqual(
      expect.arrayContaining(['goods', 'receivable']),
    );
    expect(select(selectAlms)).toMatchObject([
      { kind: 'fidye', count: 3, amount: '240' },
      { kind: 'fitre', id: '1448', count: 4, amount: '240.5' },
    ]);
  });
});

test('the journal has what belongs to its device', async () => {
  const { select } = await fromStorage();
  expect(select(selectHasLock)).toBe(true);
  expect(select(selectAccount)).toMatchObject({ provider: 'apple', hasConsented: true });
  expect(select(selectDevicePlaces).recent[0].name).toBe('Köln');
});
