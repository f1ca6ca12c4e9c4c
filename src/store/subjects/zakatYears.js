// Calculations, payments, and the years that they belong to.
import { compareText } from '@ibadet/core/domain/compareText.js';
import { isSameCalculation } from '@ibadet/core/domain/zakat/calculations.js';
import { reckon } from '@ibadet/core/domain/zakat/reckoning.js';
import { advanceYear, gatherYears } from '@ibadet/core/domain/zakat/years.js';
import { comingZakatDay } from '@ibadet/core/domain/zakat/zakatDay.js';
import { CALCULATION_PREFIX, ZAKAT_KEY } from '@ibadet/core/journal/keys.js';
import {
  editCalculation,
  editDebts,
  editMethod,
  editPayment,
  editYear,
  readCalculation,
} from '@ibadet/core/journal/kinds/zakat.js';
import { inTurn } from '@ibadet/core/journal/pages.js';
import { MAX_CALCULATIONS } from '@ibadet/core/protocol.js';
import { createSelector, weakMapMemoize } from 'reselect';
import { selectPages, selectToday } from '../journal.js';
import { changeUndoably } from '../undo.js';
import { selectCalendar } from './calendar.js';
import { selectPrices, selectZakat } from './zakat.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { Answers, Holdings, Result } from '@ibadet/core/domain/zakat/reckoning.js'
 * @import { Year } from '@ibadet/core/domain/zakat/years.js'
 * @import { Edit, KeyEdit } from '@ibadet/core/journal/pages.js'
 * @import { State, Tools } from '../createStore.js'
 */

const readCalculationOnce = weakMapMemoize(readCalculation);

const selectHistory = createSelector([selectPages], (pages) => {
  const read = [...pages].flatMap(([key, page]) =>
    key.startsWith(CALCULATION_PREFIX)
      ? { id: key.slice(CALCULATION_PREFIX.length), ...readCalculationOnce(page) }
      : [],
  );
  const calculations = read.flatMap(({ id, records }) =>
    records.map(({ value }) => ({ id, value })),
  );
  return {
    calculations: calculations.sort(
      (a, b) => b.value.savedAt - a.value.savedAt || compareText(a.id, b.id),
    ),
    unsound: read.reduce((sum, { unsound }) => sum + unsound, 0),
    /** A deleted calculation still takes its page. */
    isFull: read.length >= MAX_CALCULATIONS,
  };
});

/**
 * Latest first.
 * @param {State} state
 */
export const selectCalculations = (state) => selectHistory(state).calculations;

/** @param {State} state */
export const selectUnsoundZakatCount = (state) =>
  selectZakat(state).unsound + selectHistory(state).unsound;

export const selectYears = createSelector(
  [selectZakat, selectCalculations],
  ({ yearRecords, payments }, calculations) =>
    gatherYears({ records: yearRecords, calculations, payments }),
);

/**
 * @param {State} state
 * @param {string} id
 */
export const selectYearOfCalculation = (state, id) =>
  selectYears(state).years.find(({ calculations }) =>
    calculations.some((saved) => saved.id === id),
  );

/** @param {State} state */
export const selectZakatDay = (state) =>
  comingZakatDay({
    begunOn: selectYears(state).years.at(0)?.begunOn,
    calculation: selectCalculations(state).at(0)?.value,
    today: state.today,
    calendar: selectCalendar(state),
  });

export const selectHoldings = createSelector(
  [selectZakat, selectPrices, selectYears, selectToday, selectCalendar],
  /** @returns {Holdings} */
  ({ assets, debts, debtsOn, method, heldNisabOn }, prices, { years }, today, calendar) => ({
    assets: assets.map(({ value }) => value),
    ...{ debts, debtsOn, method, heldNisabOn, prices, years, today, calendar },
  }),
);

/** @param {Tools} tools */
export function yearActions(tools) {
  const { getState, setState, readClock, persistence, services } = tools;
  const now = () => Math.max(services.clock.now(), 0);

  /**
   * The edits, after storing the years that release 0.2.0's records only imply, so that none moves.
   * @param {Edit[]} edits
   * @returns {KeyEdit}
   */
  function withYearsStored(edits) {
    const { implied } = selectYears(getState());
    return [ZAKAT_KEY, inTurn([...implied.map((year) => editYear(year.begunOn, year)), ...edits])];
  }

  /**
   * @param {Day} begunOn
   * @param {Result} calculation
   * @param {string | null} calculationId
   */
  function editDue(begunOn, { sums, day }, calculationId) {
    const year = selectYears(getState()).years.find((known) => known.begunOn === begunOn);
    const chosenAt = Math.max(now(), (year?.chosenAt ?? 0) + 1);
    return editYear(begunOn, { begunOn, due: sums.due, dueOn: day, chosenAt, calculationId });
  }

  /**
   * The same calculation is not saved twice in a day.
   * @param {Result} result
   * @returns {{ id: string | null, edits: KeyEdit[] }}
   */
  function fileInHistory(result) {
    const { calculations, isFull } = selectHistory(getState());
    const same = calculations.find(({ value }) => isSameCalculation(value, result));
    if (same) return { id: same.id, edits: [] };
    if (isFull) {
      setState({ editRefused: 'historyFull' });
      return { id: null, edits: [] };
    }
    const id = services.makeId();
    return {
      id,
      edits: [[CALCULATION_PREFIX + id, editCalculation({ ...result, savedAt: now() })]],
    };
  }

  return {
    /**
     * Nothing is saved while there is a question.
     * @param {Answers} [answers]
     */
    calculate(answers = {}) {
      const today = readClock();
      const reckoned = reckon(selectHoldings(getState()), answers);
      if (!reckoned?.result) return reckoned?.question ?? null;
      const { result, setsDue } = reckoned;
      const { id, edits } = fileInHistory(result);
      const zakatEdits = [
        ...(setsDue && result.year ? [editDue(result.year, result, id)] : []),
        ...(answers.debts ? [editDebts(answers.debts, today)] : []),
        ...(answers.method ? [editMethod(answers.method)] : []),
      ];
      persistence.changeAll([withYearsStored(zakatEdits), ...edits]);
      return null;
    },

    /**
     * Makes a saved calculation its year's due.
     * @param {string} id
     */
    chooseDue(id) {
      const year = selectYearOfCalculation(getState(), id);
      const calculation = year?.calculations.find((saved) => saved.id === id)?.value;
      if (!year || !calculation) return null;
      const edit = editDue(year.begunOn, calculation, id);
      persistence.changeAll([withYearsStored([])]);
      return changeUndoably(tools, [[ZAKAT_KEY, edit]]);
    },

    /**
     * Its year, that year's due and its payments stay.
     * @param {string} id
     */
    deleteCalculation(id) {
      const { begunOn: year, payments = [] } = selectYearOfCalculation(getState(), id) ?? {};
      const pinned = payments
        .filter(({ value }) => !value.year)
        .map((saved) => editPayment(saved.id, { ...saved.value, year }));
      return persistence.changeAll([
        withYearsStored(pinned),
        [CALCULATION_PREFIX + id, editCalculation(null)],
      ]);
    },

    /**
     * For one that was begun by mistake, and holds nothing.
     * @param {Year} year
     */
    deleteYear: ({ records }) =>
      changeUndoably(tools, [
        [ZAKAT_KEY, inTurn(records.map(({ begunOn }) => editYear(begunOn, null)))],
      ]),

    /**
     * @param {string} id
     * @param {{ amount: string, paidOn: Day }} payment
     * @param {Day | null} begunOn That of its year, or null for an advance.
     */
    setPayment(id, payment, begunOn) {
      const { years } = selectYears(getState());
      const original = selectZakat(getState()).payments.find((saved) => saved.id === id)?.value;
      const calculationId = years.find((year) => year.begunOn === begunOn)?.calculationId ?? null;
      const year = begunOn ?? advanceYear(years, readClock());
      return persistence.changeAll([
        withYearsStored([editPayment(id, { ...original, ...payment, year, calculationId })]),
      ]);
    },

    /** @param {string} id */
    deletePayment(id) {
      persistence.changeAll([withYearsStored([])]);
      return changeUndoably(tools, [[ZAKAT_KEY, editPayment(id, null)]]);
    },
  };
}
