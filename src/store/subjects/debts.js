import {
  countDebts,
  DEBT_KINDS,
  kindsDueIn,
  MONTH_READERS,
  prayersOwed,
} from '@ibadet/core/domain/debt/debts.js';
import { PACES } from '@ibadet/core/domain/debt/kazaPlan.js';
import { isTrackingOn } from '@ibadet/core/domain/debt/pauses.js';
import { SETTINGS_KEY, STARTING_DEBT_KEY } from '@ibadet/core/journal/keys.js';
import { editReplaced, readReplaced } from '@ibadet/core/journal/kinds/replaced.js';
import { editSetting } from '@ibadet/core/journal/kinds/settings.js';
import { editStartingDebt, readStartingDebts } from '@ibadet/core/journal/kinds/startingDebts.js';
import { switchTracking } from '@ibadet/core/journal/kinds/uncounted.js';
import { inTurn } from '@ibadet/core/journal/pages.js';
import { createSelector, weakMapMemoize } from 'reselect';
import {
  pageSelector,
  selectJournal,
  selectPage,
  selectToday,
  selectTrackingSwitches,
} from '../journal.js';
import { changeUndoably } from '../undo.js';
import { selectFidyes } from './alms.js';
import { selectCalendar } from './calendar.js';
import { selectOpenOffers, selectSettings } from './settings.js';

/**
 * @import { DebtInput, DebtKind } from '@ibadet/core/domain/debt/debts.js'
 * @import { Replaced } from '@ibadet/core/journal/kinds/replaced.js'
 * @import { State, Tools } from '../createStore.js'
 */

export const selectStartingDebts = pageSelector(STARTING_DEBT_KEY, readStartingDebts);

/** The starting debts and tracking starts that lost when journals were joined. */
export const selectReplaced = pageSelector(SETTINGS_KEY, readReplaced);

const CACHED_READERS = {
  tallyPrayers: weakMapMemoize(MONTH_READERS.tallyPrayers),
  fastIndexesOf: weakMapMemoize(MONTH_READERS.fastIndexesOf),
};

export const selectDebtInput = createSelector(
  [selectJournal, selectStartingDebts, selectSettings, selectToday, selectCalendar, selectFidyes],
  /** @returns {DebtInput} */
  (journal, startingDebts, { trackingStart, mezhep }, today, calendar, fidyes) => ({
    journal,
    startingDebts,
    trackingStart,
    today,
    calendar,
    mezhep,
    fidyes,
    readers: CACHED_READERS,
  }),
);

export const selectDebts = createSelector([selectDebtInput], (input) => countDebts(input));

/** @param {State} state */
export const selectPrayersOwed = (state) => prayersOwed(selectDebts(state));

/** @param {State} state */
export const selectIsTracking = (state) => isTrackingOn(selectTrackingSwitches(state), state.today);

/**
 * On the day that tracking begins, unless a starting debt has been entered.
 * @param {State} state
 */
export const selectOffersEstimate = (state) =>
  selectOpenOffers(state).includes('estimate') &&
  selectSettings(state).trackingStart === state.today &&
  selectPage(state, STARTING_DEBT_KEY).size === 0;

/** @param {Tools} tools */
export const debtActions = (tools) => ({
  /**
   * @param {DebtKind} kind
   * @param {number} count
   */
  setStartingDebt: (kind, count) => tools.change(STARTING_DEBT_KEY, editStartingDebt(kind, count)),

  /**
   * A debt that is given as null stays, and so does one that the mezhep hides.
   * @param {number | null} prayers Of each.
   * @param {number | null} fasts
   */
  saveEstimate(prayers, fasts) {
    const edits = kindsDueIn(selectSettings(tools.getState()).mezhep).flatMap((kind) => {
      const count = kind === 'fast' ? fasts : prayers;
      return count === null ? [] : editStartingDebt(kind, count);
    });
    return changeUndoably(tools, [[STARTING_DEBT_KEY, inTurn(edits)]]);
  },

  /** They change places with the present ones, which can be brought back in turn.
   * @param {{ id: string, value: Replaced }} replaced */
  bringBackReplaced({ id, value }) {
    const { startingDebts, trackingStart } = selectDebtInput(tools.getState());
    const kinds = DEBT_KINDS.filter((kind) => kind in value);
    /** @type {Replaced} */
    const present = Object.fromEntries(kinds.map((kind) => [kind, startingDebts[kind]]));
    if (value.trackingStart && trackingStart) present.trackingStart = trackingStart;
    const settingsEdits = [editReplaced(id, present)];
    if (value.trackingStart) settingsEdits.push(editSetting('trackingStart', value.trackingStart));
    return changeUndoably(tools, [
      [SETTINGS_KEY, inTurn(settingsEdits)],
      [STARTING_DEBT_KEY, inTurn(kinds.map((kind) => editStartingDebt(kind, value[kind] ?? 0)))],
    ]);
  },

  /** @param {import('@ibadet/core/domain/settings/mezhep.js').Mezhep} mezhep */
  setMezhep: (mezhep) => tools.change(SETTINGS_KEY, editSetting('mezhep', mezhep)),

  /** @param {boolean} isOn */
  setTracking: (isOn) =>
    changeUndoably(tools, [[SETTINGS_KEY, switchTracking(tools.readClock(), isOn)]]),

  /** @param {number} pace */
  setKazaPace: (pace) =>
    tools.change(SETTINGS_KEY, editSetting('kazaPace', pace === PACES[0] ? null : String(pace))),
});
