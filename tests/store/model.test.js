import { FILL_KINDS, previewFill } from '@ibadet/core/domain/entries/rangeFill.js';
import { fastingYear } from '@ibadet/core/domain/fasting/fastStats.js';
import { prayerYear } from '@ibadet/core/domain/prayer/prayerStats.js';
import { countStreaks } from '@ibadet/core/domain/prayer/streaks.js';
import * as fc from 'fast-check';
import { selectPeriods } from '../../src/store/journal.js';
import { selectDebtInput, selectDebts } from '../../src/store/subjects/debts.js';
import { selectFillInput } from '../../src/store/subjects/ranges.js';
import { begin } from '../support/journal.js';
import { naiveModel } from '../support/naiveModel.js';
import { FIRST_DAY, SEEDED, perform, steps } from '../support/steps.js';

test('the debts, the matrix and the runs of complete days match a naive model', () =>
  fc.assert(
    fc.asyncProperty(steps, async (run) => {
      const journal = await begin(FIRST_DAY);
      const model = naiveModel(journal.hijri, () => journal.select(selectPeriods));
      for (const action of run) {
        await perform(journal, action);
        model.apply(action);
      }
      const input = journal.select(selectDebtInput);
      expect(journal.owed()).toEqual(model.owed());
      for (const year of [2026, 2027])
        expect(prayerYear(year, input).matrix.map(({ scores }) => scores)).toEqual(
          model.matrix(year),
        );
      expect(countStreaks(input)).toEqual(model.streaks());
    }),
    SEEDED,
  ));

const BULK = [
  'all',
  'exempt',
  'began',
  'ended',
  'postnatal',
  'exemptRange',
  'tracking',
  'typeMakeUps',
  'fill',
  'kazaDays',
];

test('each bulk action followed by its undo changes no count', () =>
  fc.assert(
    fc.asyncProperty(steps, async (run) => {
      const journal = await begin(FIRST_DAY);
      function counts() {
        const input = journal.select(selectDebtInput);
        return [
          journal.select(selectDebts),
          prayerYear(2027, input),
          fastingYear(1448, input).counts,
        ];
      }
      for (const action of run) {
        if (BULK.includes(action.type)) {
          const before = counts();
          const result = await perform(journal, action);
          const undo = result?.undo ?? result;
          if (typeof undo === 'function') await undo();
          expect(counts()).toEqual(before);
        }
        await perform(journal, action);
      }
    }),
    { ...SEEDED, numRuns: 40 },
  ));

test('a fill does to the debt what its preview said', () =>
  fc.assert(
    fc.asyncProperty(steps, fc.constantFrom(...FILL_KINDS), async (run, kind) => {
      const journal = await begin(FIRST_DAY);
      for (const action of run) await perform(journal, action);
      const fill = { first: '2027-01-20', last: '2027-03-15', kind };
      const preview = previewFill(fill, journal.select(selectFillInput));
      const { dayCount } = await journal.fillRange(fill);
      expect({ dayCount, debts: journal.select(selectDebts) }).toEqual(preview);
    }),
    { ...SEEDED, numRuns: 60 },
  ));
