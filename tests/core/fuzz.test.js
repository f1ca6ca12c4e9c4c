// Each parser gets sound input with random damage. It must not throw, and must not give a value
// that the text does not say.
import { readFileSync } from 'node:fs';
import { isDay } from '@ibadet/core/domain/calendar/days.js';
import { summariseJournal } from '@ibadet/core/domain/entries/journalSummary.js';
import { parseAmount, toTypedAmount } from '@ibadet/core/domain/input/typedAmount.js';
import { parseCount, parsePastDay, tidy } from '@ibadet/core/domain/input/typedInput.js';
import { parseTime } from '@ibadet/core/domain/input/typedTime.js';
import { readBackup } from '@ibadet/core/journal/backupFile.js';
import { readZakat } from '@ibadet/core/journal/kinds/zakat.js';
import { readJournal } from '@ibadet/core/journal/monthEntries.js';
import { serialisePage } from '@ibadet/core/journal/pages.js';
import { readPage } from '@ibadet/core/journal/readPage.js';
import { splitTable } from '@ibadet/core/journal/tables.js';
import * as fc from 'fast-check';
import { backupText } from '../../src/strings/backup.js';
import { MONTHS } from '../../src/strings/dates.js';

const RUNS = { seed: 1448, numRuns: 1500 };
const TODAY = '2027-01-05';

const stray = fc.oneof(
  fc.constantFrom(...'0159.,:/- "=%{}\\\n'),
  fc.string({ unit: 'binary', maxLength: 2 }),
);

/** One of `texts`, with a few characters put in, taken out or replaced, or with its end cut off. */
const damaged = (texts) =>
  fc
    .tuple(
      fc.constantFrom(...texts),
      fc.array(fc.tuple(fc.nat(), fc.constantFrom(0, 0, 1, 1, 2, Infinity), stray), {
        minLength: 1,
        maxLength: 3,
      }),
    )
    .map(([text, edits]) =>
      edits.reduce((edited, [at, cut, put]) => {
        const place = at % (edited.length + 1);
        return edited.slice(0, place) + put + edited.slice(place + cut);
      }, text),
    );

const holds = (arbitrary, check, runs = RUNS) =>
  fc.assert(
    fc.property(arbitrary, (text) => void check(text)),
    runs,
  );
const numbersIn = (text) => (tidy(text).match(/\d+/g) ?? []).map(Number);
const digitsIn = (text) => tidy(text).replace(/\D/g, '');
const significant = (digits) => digits.replace(/^0+|0+$/g, '');

test('a time has the digits that were typed', () =>
  holds(damaged(['21:00', '9.05', '2130', '7']), (text) => {
    const { value, cause } = parseTime(text);
    if (cause) return;
    const [hour, minute] = [Math.floor(value / 60), value % 60];
    const readings = [
      hour * 100 + minute,
      ...(minute === 0 ? [hour] : []),
      ...(value === 0 ? [24, 2400] : []),
    ];
    expect(readings).toContain(Number(digitsIn(text)));
  }));

test('a date has the day, month and year that were typed, and has come', () =>
  holds(damaged(['04.01.2027', '2026-12-31', '4/1/2020', '04012027', '29 Şubat 2024']), (text) => {
    const { value, cause } = parsePastDay(text, TODAY, MONTHS);
    if (cause) return;
    const [year, month, date] = value.split('-').map(Number);
    const readings = [
      [date, month, year],
      [year, month, date],
      [date * 1e6 + month * 1e4 + year],
      [date, year],
      [year, date],
    ];
    expect(readings).toContainEqual(numbersIn(text));
    expect(value <= TODAY && isDay(value)).toBe(true);
  }));

test('a count has the digits that were typed, and no fraction is taken for thousands', () =>
  holds(damaged(['12500', '12.500', '12 500', '7']), (text) => {
    const { value, cause } = parseCount(text, 99_999);
    if (cause) return;
    expect(value).toBe(Number(digitsIn(text)));
    expect(tidy(text)).not.toMatch(/,|-|\.\d\d?$/);
  }));

test.each(['TRY', 'grams'])(
  'an amount in %s keeps its digits, and reads the same when written back',
  (unit) =>
    holds(
      damaged(['1.250,50', '1250.5', '0,125', '82.440,00 TL', '7,5 g', '1 000 000']),
      (text) => {
        const { value, cause } = parseAmount(text, unit);
        if (cause) return;
        expect(significant(digitsIn(value))).toBe(significant(digitsIn(text)));
        expect(tidy(text)).not.toMatch(/^-/);
        expect(parseAmount(toTypedAmount(value), unit).value).toBe(value);
      },
    ),
);

describe('stored text', () => {
  const journal = require('../fixtures/format-2.json');
  const backup = readFileSync('tests/fixtures/format-2-backup.json', 'utf8');
  const KEYS = ['pft:month:2027-02', 'pft:settings', 'pft:zakat'];
  const recordsOf = (page) =>
    [...page].flatMap(([field, table]) => splitTable(table).map((record) => `${field} ${record}`));

  test.each(KEYS)(
    '%s gives only records that it holds, and a record that it loses is told',
    (key) => {
      const whole = recordsOf(readPage(key, journal[key], TODAY).page);
      holds(
        damaged([journal[key]]),
        (text) => {
          const { page, fault } = readPage(key, text, TODAY);
          // Whatever was kept can be counted, and is sound when stored again.
          readJournal(new Map([[key, page]]));
          readZakat(page);
          expect(readPage(key, serialisePage(page), TODAY)).toMatchObject({
            page,
            fault: undefined,
          });
          // Each of the three edits can join two records, or make two alike.
          if (!fault) expect(recordsOf(page).length).toBeGreaterThanOrEqual(whole.length - 3);
        },
        { ...RUNS, numRuns: 400 },
      );
    },
  );

  test('a backup file is refused, or names what is damaged, or has all its keys', () =>
    holds(
      damaged([backup]),
      (text) => {
        const { value, cause } = readBackup(text);
        if (cause) return expect(backupText.refusals[cause]).toBeTruthy();
        summariseJournal(readJournal(value.pages));
        expect(new Set([...value.pages.keys(), ...value.damagedKeys]).size).toBe(
          readBackup(backup).value.pages.size,
        );
      },
      { ...RUNS, numRuns: 400 },
    ));
});
