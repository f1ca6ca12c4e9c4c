import { addDays } from '@ibadet/core/domain/calendar/days.js';
import {
  MAX_STARTING_DEBT,
  parseCount,
  parsePastDay,
} from '@ibadet/core/domain/input/typedInput.js';
import * as fc from 'fast-check';
import { MONTHS, formatDay, formatTypedDay } from '../../../src/strings/dates.js';
import { formatCount } from '../../../src/strings/numbers.js';
import { SEEDED } from '../../support/steps.js';

const parseStartingDebt = (text) => parseCount(text, MAX_STARTING_DEBT);

const parseDay = (text) => parsePastDay(text, '2027-01-05', MONTHS);

describe('starting debt', () => {
  test.each([
    '12500',
    '12.500',
    '12 500',
    '  12500 ',
    '0012500',
    '012.500',
    '12\u00a0500',
    '12\u202f500',
    '\u200e12500\n',
    '١٢٥٠٠',
    '１２５００',
  ])('%j is 12500', (text) => {
    expect(parseStartingDebt(text)).toEqual({ value: 12500 });
  });

  test.each([
    ['12,5', 'fraction'],
    ['12.5', 'fraction'],
    ['12,500', 'fraction'],
    ['0.500', 'grouping'],
    ['1.2500', 'grouping'],
    ['12 50', 'grouping'],
    ['-1', 'negative'],
    ['−1', 'negative'],
    ['100000', 'tooLarge'],
    ['100.000', 'tooLarge'],
    ['on', 'notNumber'],
    ['1e3', 'notNumber'],
    ['0x10', 'notNumber'],
    ['10²', 'notNumber'],
    ['', 'empty'],
    ['   ', 'empty'],
  ])('%j is refused: %s', (text, cause) => {
    expect(parseStartingDebt(text)).toEqual({ cause });
  });

  test('every count reads back as the app writes it', () => {
    fc.assert(
      fc.property(fc.nat(99_999), (value) => {
        expect(parseStartingDebt(formatCount(value))).toEqual({ value });
      }),
      SEEDED,
    );
  });
});

describe('tracking start', () => {
  test.each([
    '04.01.2027',
    '4.1.2027',
    '4/1/2027',
    '04-01-2027',
    '04012027',
    '2027-01-04',
    ' 04. 01. 2027. ',
    '4 1 2027',
    '4,1,2027',
    '4 Ocak 2027',
    '4 OCAK 2027',
    '04–01–2027',
  ])('%j is 4 January 2027', (text) => {
    expect(parseDay(text)).toEqual({ value: '2027-01-04' });
  });

  test.each(['1 KASIM 2026', '1 kasım 2026', '1 Kasim 2026'])('%j is 1 November 2026', (text) => {
    expect(parseDay(text)).toEqual({ value: '2026-11-01' });
  });

  test.each([
    ['31.02.2026', 'noSuchDay'],
    ['01.13.2026', 'noSuchDay'],
    ['00.01.2026', 'noSuchDay'],
    ['4.1.27', 'shortYear'],
    ['040127', 'shortYear'],
    ['06.01.2027', 'future'],
    ['31.12.1949', 'tooEarly'],
    ['4012027', 'format'],
    ['4.1', 'format'],
    ['dün', 'format'],
    ['', 'empty'],
  ])('%j is refused: %s', (text, cause) => {
    expect(parseDay(text)).toEqual({ cause });
  });

  test('every day from 1950 to today reads back as the app writes it', () => {
    fc.assert(
      fc.property(fc.nat(28_128), (count) => {
        const value = addDays('1950-01-01', count);
        expect([formatTypedDay(value), formatDay(value)].map(parseDay)).toEqual([
          { value },
          { value },
        ]);
      }),
      { ...SEEDED, examples: [[0], [28_128]] },
    );
  });
});

test('a pasted page of text is refused unread', () => {
  const page = '1'.repeat(1_000_000);
  expect([parseStartingDebt(page), parseDay(page)]).toEqual([
    { cause: 'tooLong' },
    { cause: 'tooLong' },
  ]);
});
