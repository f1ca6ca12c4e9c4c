import { monthsBetween } from '@ibadet/core/domain/calendar/days.js';
import { BLANK_MONTH } from '@ibadet/core/domain/entries.js';
import { createMonthFold } from '@ibadet/core/domain/monthFold.js';
import * as fc from 'fast-check';

const MONTHS = monthsBetween('2026-01', '2026-12');
const NAMES = new Map([
  [BLANK_MONTH, 'blank'],
  [[], 'a'],
  [[], 'b'],
]);

test('after any edits, a resumed fold gives what a fresh one does', () => {
  const call = fc.record({
    edited: fc.constantFrom(...MONTHS),
    entries: fc.constantFrom(...NAMES.keys()),
    months: fc.oneof(fc.constant(MONTHS), fc.subarray(MONTHS)),
    basis: fc.constantFrom(...'aaaaabcdefghij'),
  });
  fc.assert(
    fc.property(fc.array(call, { maxLength: 40, size: 'max' }), (calls) => {
      const fold = createMonthFold('');
      let journal = new Map();
      for (const { edited, entries, months, basis } of calls) {
        const now = (journal = new Map(journal).set(edited, entries));
        const step = (before, month) =>
          before + basis + month + NAMES.get(now.get(month) ?? BLANK_MONTH);
        expect(fold(now, months, basis, step).at(-1)?.result ?? '').toBe(months.reduce(step, ''));
      }
    }),
    { seed: 1448, numRuns: 100 },
  );
});

test('an edit of the last month takes one step', () => {
  const [fold, step] = [createMonthFold(0), jest.fn((before) => before + 1)];
  fold(new Map(), MONTHS, '', step);
  step.mockClear();
  fold(new Map([['2026-12', []]]), MONTHS, '', step);
  expect(step.mock.calls).toEqual([[11, '2026-12']]);
});
