import { findLapsed } from '@ibadet/core/domain/exemption/periods.js';
import { writePeriod } from '@ibadet/core/journal/kinds/periods.js';
import { createSelector } from 'reselect';
import { selectJournal, selectPeriods, selectToday, stateAfter } from '../journal.js';
import { changeUndoably } from '../undo.js';
import { selectDebts } from './debts.js';
import { selectSettings } from './settings.js';
import { selectPresentVakit } from './times.js';

/** @import { PeriodInput, PeriodPlan } from '@ibadet/core/domain/exemption/periodEdits.js' */

export const selectPeriodInput = createSelector(
  [selectPeriods, selectJournal, selectSettings, selectToday, selectPresentVakit],
  /** @returns {PeriodInput} */
  (periods, journal, { mezhep }, today, now) => ({ periods, journal, mezhep, today, now }),
);

export const selectLapsedPeriod = createSelector([selectPeriods, selectPresentVakit], findLapsed);

/** @param {import('../createStore.js').Tools} tools */
export function periodActions(tools) {
  const { getState, readClock, services } = tools;
  return {
    /** What a control decides from, as of this minute. */
    readPeriodInput() {
      readClock();
      return selectPeriodInput(getState());
    },

    /** @param {PeriodPlan} plan */
    savePeriod: (plan) => changeUndoably(tools, writePeriod(plan, services.makeId())),

    /** @param {PeriodPlan} plan */
    debtsAfterPeriod: (plan) =>
      selectDebts(stateAfter(getState(), writePeriod(plan, ''), services.clock.now())),
  };
}
