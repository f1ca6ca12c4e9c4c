import { countDebts, prayersOwed } from '@ibadet/core/domain/debt/debts.js';
import { PACES } from '@ibadet/core/domain/debt/kazaPlan.js';
import { DUE_PRAYERS } from '@ibadet/core/domain/prayer/prayers.js';
import { SETTINGS_KEY, STARTING_DEBT_KEY } from '@ibadet/core/journal/keys.js';
import { editSetting } from '@ibadet/core/journal/kinds/settings.js';
import { editStartingDebt, readStartingDebts } from '@ibadet/core/journal/kinds/startingDebts.js';
import { inTurn } from '@ibadet/core/journal/pages.js';
import { createSelector } from 'reselect';
import { pageSelector, selectJournal, selectPage, selectToday } from '../journal.js';
import { changeUndoably } from '../undo.js';
import { selectCalendar } from './calendar.js';
import { selectOpenOffers, selectSettings } from './settings.js';

/**
 * @import { DebtInput, DebtKind } from '@ibadet/core/domain/debt/debts.js'
 * @import { State, Tools } from '../createStore.js'
 */

export const selectStartingDebts = pageSelector(STARTING_DEBT_KEY, readStartingDebts);

export const selectDebtInput = createSelector(
  [selectJournal, selectStartingDebts, selectSettings, selectToday, selectCalendar],
  /** @returns {DebtInput} */
  (journal, startingDebts, { trackingStart }, today, calendar) => ({
    journal,
    startingDebts,
    trackingStart,
    today,
    calendar,
  }),
);

export const selectDebts = createSelector([selectDebtInput], (input) => countDebts(input));

/** @param {State} state */
export const selectPrayersOwed = (state) => prayersOwed(selectDebts(state));

/** On the day that tracking begins, unless a starting debt has been entered. @param {State} state */
export const selectOffersEstimate = (state) =>
  selectOpenOffers(state).includes('estimate') &&
  selectSettings(state).trackingStart === state.today &&
  selectPage(state, STARTING_DEBT_KEY).size === 0;

/** @param {Tools} tools */
export const debtActions = (tools) => ({
  /** @param {DebtKind} kind @param {number} count */
  setStartingDebt: (kind, count) => tools.change(STARTING_DEBT_KEY, editStartingDebt(kind, count)),

  /** @param {number} prayers Of each. @param {number | null} fasts With null, that debt stays. */
  saveEstimate(prayers, fasts) {
    const edits = DUE_PRAYERS.map((prayer) => editStartingDebt(prayer, prayers));
    if (fasts !== null) edits.push(editStartingDebt('fast', fasts));
    return changeUndoably(tools, [[STARTING_DEBT_KEY, inTurn(edits)]]);
  },

  /** @param {number} pace */
  setKazaPace: (pace) =>
    tools.change(SETTINGS_KEY, editSetting('kazaPace', pace === PACES[0] ? null : String(pace))),
});
