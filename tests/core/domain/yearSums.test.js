import { daysIn, monthsBetween } from '@ibadet/core/domain/calendar/days.js';
import { BLANK_MONTH, entriesOf } from '@ibadet/core/domain/entries/entries.js';
import { monthsToCount, spanOf } from '@ibadet/core/domain/entries/monthSpans.js';
import { cachePerYear } from '@ibadet/core/domain/yearSums.js';
import * as fc from 'fast-check';

const MONTHS = monthsBetween('2024-11', '2027-02');
const NAMES = new Map([
  [BLANK_MONTH, 'blank'],
  [[], 'a'],
  [[], 'b'],
]);

/** Names all that a sum may depend on. */
const describeMonths = (months, input, uncounted) =>
  months
    .map((month) => ({
      month,
      entries: NAMES.get(entriesOf(input.journal, month)),
      ...spanOf(month, input, uncounted),
    }))
    .filter(({ end }) => end > 0);

test('after any edits and changes of day, kept sums equal fresh ones', () => {
  const day = fc.oneof(
    fc.constantFrom(...MONTHS.flatMap(daysIn)),
    fc.constantFrom('2025-12-31', '2026-01-01', '2026-01-02', '2026-12-31', '2027-01-01'),
  );
  const change = fc.oneof(
    fc.record({ edit: fc.tuple(fc.constantFrom(...MONTHS), fc.constantFrom(...NAMES.keys())) }),
    fc.record({ trackingStart: fc.option(day) }),
    fc.record({ today: day }),
    fc.record({ uncounted: day }),
  );
  fc.assert(
    fc.property(fc.array(change, { maxLength: 40, size: 'max' }), (changes) => {
      const sumUpYears = cachePerYear(describeMonths);
      let input = {
        journal: new Map(),
        trackingStart: '2025-03-04',
        today: '2027-01-05',
        uncounted: '2027-01-07',
      };
      for (const { edit, ...days } of changes) {
        input = {
          ...input,
          ...days,
          journal: new Map([...input.journal, ...(edit ? [edit] : [])]),
        };
        expect(sumUpYears(input, input.uncounted).flat()).toEqual(
          describeMonths(monthsToCount(input), input, input.uncounted),
        );
      }
    }),
    { seed: 1448, numRuns: 100 },
  );
});

test.each([
  ['an edit of an old month', { journal: new Map([['1990-06', []]]) }, ['1990-01']],
  ['a new day', { today: '2027-01-06' }, ['2027-01']],
  ['an earlier tracking start', { trackingStart: '1976-05-01' }, ['1976-05', '1977-01']],
])('%s recounts only the years that it touches', (_, change, firstMonths) => {
  const sumUp = jest.fn(() => ({}));
  const sumUpYears = cachePerYear(sumUp);
  const input = { journal: new Map(), trackingStart: '1977-01-05', today: '2027-01-05' };
  sumUpYears(input, '2027-01-08');
  sumUp.mockClear();
  sumUpYears({ ...input, ...change }, '2027-01-08');
  expect(sumUp.mock.calls.map(([months]) => months[0])).toEqual(firstMonths);
});
