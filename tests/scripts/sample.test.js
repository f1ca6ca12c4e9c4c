import { execFileSync, spawnSync } from 'node:child_process';
import { BLANK_ENTRY } from '@ibadet/core/domain/entries/entries.js';
import { DUE_PRAYERS } from '@ibadet/core/domain/prayer/prayers.js';
import { selectDebts } from '../../src/store/subjects/debts.js';
import { selectNeedsGuide } from '../../src/store/subjects/settings.js';
import { each, launch } from '../support/journal.js';
import { sampleJournal } from '../support/sampleJournal.js';
import { memoryStorage } from '../support/standIns.js';

const command = (options) => ['bench/sample.js', '--today', '2027-01-05', ...options.split(' ')];
const sample = (options) =>
  execFileSync(process.execPath, command(options), { encoding: 'utf8', maxBuffer: 1e7 });
const open = (json) => launch({ storage: memoryStorage(JSON.parse(json)) });

test('--years 0 is an empty journal with the guide done', async () => {
  const journal = await open(sample('--years 0'));
  expect([journal.select(selectNeedsGuide), journal.owed()]).toEqual([false, each(0)]);
});

test('the same options print the same journal', () => {
  expect(sample('--years 1 --make-ups 40')).toBe(sample('--years 1 --make-ups 40'));
});

test('50 years with every part ticked at its own moment, and 100,000 make-ups, fit in 4 MB', () => {
  const stored = sampleJournal({
    years: 50,
    makeUps: 100_000,
    today: '2027-01-05',
    complete: true,
  });
  expect(Object.entries(stored).flat().join('').length).toBeLessThan(4e6);
});

test('50 years and 100,000 make-ups read back whole', async () => {
  const json = sample('--years 50 --make-ups 100000');
  const journal = await open(json);
  const total = (term) =>
    DUE_PRAYERS.reduce((sum, prayer) => sum + journal.select(selectDebts)[prayer][term], 0);
  expect(total('madeUp')).toBe(100_000);
  expect(total('missed') / (50 * 365 * 6)).toBeCloseTo(0.05, 2);
  expect(journal.entry('2026-03-01').fast).not.toBeNull();
  expect(journal.entry('2027-01-05')).toEqual(BLANK_ENTRY);
});

test.each(['--years ten', '--years 500', '--years 1 --today 2027-02-30', '--years 0 --make-ups 5'])(
  '%s is refused with the usage',
  (options) => {
    const { status, stdout, stderr } = spawnSync(process.execPath, command(options), {
      encoding: 'utf8',
    });
    expect([status, stdout, stderr]).toEqual([2, '', expect.stringContaining('Usage:')]);
  },
);
