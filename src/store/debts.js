import { cachePerInput } from '@ibadet/core/domain/cachePerInput.js';
import { countDebts, prayersOwed } from '@ibadet/core/domain/debt.js';
import { DUE_PRAYERS } from '@ibadet/core/domain/prayer/prayers.js';
import {
  DEVICE_KEY,
  SETTINGS_KEY,
  STARTING_DEBT_KEY,
  monthKey,
  monthOfKey,
} from '@ibadet/core/journal/keys.js';
import { DEVICE_ID_LENGTH, editDeviceId } from '@ibadet/core/journal/kinds/device.js';
import { addMakeUps, removeMakeUps, talliesOn } from '@ibadet/core/journal/kinds/makeUps.js';
import { editStartingDebt, readStartingDebts } from '@ibadet/core/journal/kinds/startingDebts.js';
import { selectCalendar } from './calendar.js';
import { selectJournal, selectPage } from './journal.js';
import { selectDeviceId, selectSettings } from './settings.js';

/**
 * @import { DebtInput, DebtKind } from '@ibadet/core/domain/debt.js'
 * @import { DuePrayer } from '@ibadet/core/domain/prayer/prayers.js'
 * @import { State, Tools } from './createStore.js'
 */

/** `countUnknown`: recorded although the count shows 0, because some records cannot be read.
 * @typedef {'recorded' | 'countUnknown' | 'nothingOwed' | 'refused'} MakeUpOutcome */

const startingDebtsOf = cachePerInput(readStartingDebts);

/** @param {State} state */
export const selectStartingDebts = (state) => startingDebtsOf(selectPage(state, STARTING_DEBT_KEY));

export const selectDebtInput = cachePerInput(
  /** @param {State} state @returns {DebtInput} */ (state) => ({
    journal: selectJournal(state),
    startingDebts: selectStartingDebts(state),
    trackingStart: selectSettings(state).trackingStart,
    today: state.today,
    calendar: selectCalendar(state),
  }),
);

export const selectDebts = cachePerInput(
  /** @param {State} state */ (state) => countDebts(selectDebtInput(state)),
);

/** @param {State} state */
export const selectPrayersOwed = (state) => prayersOwed(selectDebts(state));

/** Whether records that the counts rest on cannot be read. @param {State} state */
const selectCountsInDoubt = ({ locked, damaged }) =>
  [...Object.keys(locked), ...damaged].some(
    (key) => monthOfKey(key) || key === SETTINGS_KEY || key === STARTING_DEBT_KEY,
  );

/** The prayers for which "Geri al" has one of this phone's make-ups of today to take back.
 * @param {State} state */
export function selectUndoableMakeUps(state) {
  const page = selectPage(state, monthKey(state.today));
  return DUE_PRAYERS.filter((prayer) =>
    talliesOn(page, state.today, prayer, selectDeviceId(state)).some(({ own }) => own),
  );
}

/** The phone's id, which is stored when first needed, and then the rest of this launch's.
 * @param {Tools} tools */
export function claimWriterId({ getState, change }) {
  const { launchId, locked } = getState();
  const deviceId = selectDeviceId(getState());
  if (!locked[DEVICE_KEY]) change(DEVICE_KEY, editDeviceId(deviceId));
  return deviceId + launchId.slice(DEVICE_ID_LENGTH);
}

/** @param {Tools} tools */
export function debtActions(tools) {
  const { getState, change, changeDay, readClock, services } = tools;
  return {
    /** @param {DuePrayer} prayer @returns {MakeUpOutcome} */
    addMakeUp(prayer) {
      const today = readClock();
      const isOwed = selectDebts(getState())[prayer].owed > 0;
      if (!isOwed && !selectCountsInDoubt(getState())) return 'nothingOwed';
      if (!changeDay(today, addMakeUps(today, prayer, claimWriterId(tools), 1))) return 'refused';
      services.confirmByTouch?.();
      return isOwed ? 'recorded' : 'countUnknown';
    },

    /** @param {DuePrayer} prayer */
    undoMakeUp(prayer) {
      const state = getState();
      if (!selectUndoableMakeUps(state).includes(prayer)) return;
      changeDay(state.today, removeMakeUps(state.today, prayer, selectDeviceId(state), 1));
    },

    /** @param {DebtKind} kind @param {number} count */
    setStartingDebt: (kind, count) => change(STARTING_DEBT_KEY, editStartingDebt(kind, count)),
  };
}
