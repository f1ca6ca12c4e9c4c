// Release 0.2.0's journal and backup file. They never change, and every release must open them.
import { removalOf } from '@ibadet/core/domain/exemption/periodControls.js';
import { periodOn } from '@ibadet/core/domain/exemption/periods.js';
import { readFileSync } from 'node:fs';
import { prayerYear } from '@ibadet/core/domain/prayer/prayerStats.js';
import { selectPeriods } from '../../src/store/journal.js';
import { selectAccount } from '../../src/store/subjects/account.js';
import { selectDebtInput } from '../../src/store/subjects/debts.js';
import { selectReminderSettings } from '../../src/store/subjects/reminders.js';
import {
  selectOpenOffers,
  selectSettings,
  selectTheme,
} from '../../src/store/subjects/settings.js';
import { selectRates, selectZakat } from '../../src/store/subjects/zakat.js';
import { selectCalculations, selectYears } from '../../src/store/subjects/zakatYears.js';
import stored from '../fixtures/format-2.json';
import { launch, loadText } from '../support/journal.js';
import { memoryStorage } from '../support/standIns.js';
import { NOTE } from '../support/zakat.js';

const TODAY = '2027-02-20';
const backup = readFileSync('tests/fixtures/format-2-backup.json', 'utf8');

const fromStorage = () => launch({ today: TODAY, storage: memoryStorage(stored) });

async function fromBackup() {
  const journal = await launch({ today: TODAY });
  await loadText(journal, backup);
  return journal;
}

describe.each([
  ['the journal', fromStorage],
  ['the backup file', fromBackup],
])('%s', (_, open) => {
  // 100 of each, less three days' kaza of which one sabah was taken back, and the 16th, 18th and
  // 19th blank. Due too: the 10th before ikindi, the 15th from akşam, and the vitir of the 3rd.
  // 10 fasts, less one made up, and the 9th, the 10th to the 15th, the 17th and the 18th.
  test('has its debts', async () => {
    const journal = await open();
    expect([journal.state().locked, journal.state().damaged]).toEqual([{}, []]);
    expect(journal.owed()).toEqual({
      sabah: 102,
      ogle: 101,
      ikindi: 100,
      aksam: 101,
      yatsi: 101,
      vitir: 102,
      fast: 18,
    });
  });

  test('has its prayers, its calendar and the fast that was voided', async () => {
    const journal = await open();
    expect(prayerYear(2027, journal.select(selectDebtInput))).toMatchObject({
      farz: { prayed: 40 },
      fridays: 1,
      sunnahs: 49,
      makeUps: 17,
    });
    expect(['2026-02-18', '2027-07-10'].map(journal.hijri)).toEqual([
      { year: 1447, month: 9, date: 1 },
      { year: 1449, month: 2, date: 7 },
    ]);
    journal.wishFor(removalOf(periodOn(journal.select(selectPeriods), '2027-02-10')));
    expect(journal.entry('2027-02-10').fast).toBe('kept');
  });

  test('has its settings and its zakat', async () => {
    const { select } = await open();
    expect(select(selectSettings)).toEqual({
      gender: 'female',
      city: '06',
      mezhep: 'hanafi',
      trackingStart: '2027-02-02',
      kazaPace: 2,
      leftOwedUntil: '2027-02-19',
    });
    expect(select(selectReminderSettings)).toEqual({
      eveningTime: 1230,
      morningTime: 450,
      quietStart: 1380,
      quietEnd: 360,
      vakitLead: 0,
      sahurLead: 45,
      typesOn: ['evening', 'morning', 'night', 'month', 'zakat'],
    });
    const { assets, payments, debts, method, typedPrices } = select(selectZakat);
    expect([
      assets.length,
      payments[0].value.amount,
      debts,
      method,
      typedPrices.gold24Gram.value,
    ]).toEqual([2, '1000', '2500', 'nisabYear', '3100']);
    expect(assets.map(({ value }) => value.note)).toContain(NOTE);
    expect(select(selectCalculations).map(({ value }) => Number(value.sums.due))).toEqual([7750]);
    expect(select(selectYears).years).toMatchObject([
      { due: '7750.00', paid: '1000.00', left: '6750.00' },
    ]);
  });
});

test('the journal has what belongs to its device', async () => {
  const { select } = await fromStorage();
  expect([
    select(selectTheme),
    select(selectOpenOffers),
    select(selectAccount).uid,
    select(selectRates).usd,
  ]).toEqual(['dark', expect.not.arrayContaining(['estimate']), 'uid-1', '40']);
});
