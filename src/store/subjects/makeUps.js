import { debtsDuring } from '@ibadet/core/domain/debt/debts.js';
import { kazaForDays } from '@ibadet/core/domain/debt/kazaPlan.js';
import { DUE_PRAYERS } from '@ibadet/core/domain/prayer/prayers.js';
import {
  ALMS_KEY,
  monthKey,
  monthOfKey,
  SETTINGS_KEY,
  STARTING_DEBT_KEY,
} from '@ibadet/core/journal/keys.js';
import { DEVICE_ID_LENGTH } from '@ibadet/core/journal/kinds/device.js';
import { addMakeUps, removeMakeUps, talliesOn } from '@ibadet/core/journal/kinds/makeUps.js';
import { inTurn } from '@ibadet/core/journal/pages.js';
import { selectEntry, selectPage } from '../journal.js';
import { selectDebtInput, selectDebts } from './debts.js';
import { claimDeviceId, selectDeviceId } from './settings.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { DuePrayer } from '@ibadet/core/domain/prayer/prayers.js'
 * @import { State, Tools } from '../createStore.js'
 */
/** `countUnknown`: recorded although the count shows 0, because some records cannot be read.
 * @typedef {'recorded' | 'countUnknown' | 'nothingOwed' | 'refused'} MakeUpOutcome */

/**
 * Whether records that the counts rest on cannot be read.
 * @param {State} state
 */
export const selectCountsInDoubt = ({ locked, damaged }) =>
  [...Object.keys(locked), ...damaged].some(
    (key) => monthOfKey(key) || [SETTINGS_KEY, STARTING_DEBT_KEY, ALMS_KEY].includes(key),
  );

/** The prayers for which "Geri al" has one of this phone's make-ups of today to take back.
 * @param {State} state */
export function selectUndoableMakeUps(state) {
  const page = selectPage(state, monthKey(state.today));
  return DUE_PRAYERS.filter((prayer) =>
    talliesOn(page, state.today, prayer, selectDeviceId(state)).some(({ own }) => own),
  );
}

/**
 * The phone's id, and then the rest of this launch's.
 * @param {Tools} tools
 */
export const claimWriterId = (tools) =>
  claimDeviceId(tools) + tools.getState().launchId.slice(DEVICE_ID_LENGTH);

/**
 * The most of each prayer that a day can have: what it has, and what was still owed after those.
 * @param {State} state
 * @param {Day} day
 */
export function selectMostMakeUps(state, day) {
  const debts = debtsDuring(selectDebtInput(state), day);
  const { makeUps } = selectEntry(state, day);
  return DUE_PRAYERS.map((prayer, place) =>
    selectCountsInDoubt(state) ? Infinity : debts[prayer].owed + (makeUps?.[place] ?? 0),
  );
}

/**
 * Gives a day these counts, even one that lies ahead.
 * @param {Tools} tools
 * @param {Day} day
 * @param {readonly number[]} counts In the order of `DUE_PRAYERS`. One that is left out becomes 0.
 * @returns {import('../undo.js').Undo}
 */
export function setMakeUps(tools, day, counts) {
  const before = selectEntry(tools.getState(), day).makeUps ?? [];
  const edits = DUE_PRAYERS.flatMap((prayer, place) => {
    const more = (counts[place] ?? 0) - (before[place] ?? 0);
    if (more === 0) return [];
    return more > 0
      ? addMakeUps(day, prayer, claimWriterId(tools), more)
      : removeMakeUps(day, prayer, selectDeviceId(tools.getState()), -more);
  });
  const isMade = edits.length > 0 && tools.change(monthKey(day), inTurn(edits));
  return isMade ? () => void setMakeUps(tools, day, before) : null;
}

/** @param {Tools} tools */
export function makeUpActions(tools) {
  const { getState, changeDay, readClock, services } = tools;

  /**
   * Any phone's, this one's first.
   * @param {DuePrayer} prayer
   * @param {Day} day
   */
  const removeMakeUp = (prayer, day) =>
    changeDay(day, removeMakeUps(day, prayer, selectDeviceId(getState()), 1));

  return {
    removeMakeUp,

    /**
     * @param {Day} day
     * @param {readonly number[]} counts
     */
    setMakeUps: (day, counts) => (day <= readClock() ? setMakeUps(tools, day, counts) : null),

    /**
     * @param {DuePrayer} prayer
     * @param {Day} [pastDay] Otherwise today.
     * @returns {MakeUpOutcome}
     */
    addMakeUp(prayer, pastDay) {
      const today = readClock();
      const [day, state] = [pastDay ?? today, getState()];
      const debts = day < today ? debtsDuring(selectDebtInput(state), day) : selectDebts(state);
      const isOwed = debts[prayer].owed > 0;
      if (!isOwed && !selectCountsInDoubt(state)) return 'nothingOwed';
      if (!changeDay(day, addMakeUps(day, prayer, claimWriterId(tools), 1))) return 'refused';
      services.confirmByTouch?.();
      return isOwed ? 'recorded' : 'countUnknown';
    },

    /** @param {DuePrayer} prayer */
    undoMakeUp(prayer) {
      const state = getState();
      if (selectUndoableMakeUps(state).includes(prayer)) removeMakeUp(prayer, state.today);
    },

    /** @param {number} days
     * @returns {{ count: number, undo: () => void } | 'nothingOwed' | 'refused'} `count` is of prayers */
    addDaysOfKaza(days) {
      const today = readClock();
      const counts = kazaForDays(selectDebts(getState()), days);
      const made = DUE_PRAYERS.map((prayer, place) => ({ prayer, count: counts[place] })).filter(
        ({ count }) => count > 0,
      );
      if (made.length === 0) return 'nothingOwed';
      /**
       * @param {typeof addMakeUps} edit
       * @param {string} id
       */
      const changeEach = (edit, id) =>
        changeDay(today, inTurn(made.map(({ prayer, count }) => edit(today, prayer, id, count))));
      const writer = claimWriterId(tools);
      if (!changeEach(addMakeUps, writer)) return 'refused';
      services.confirmByTouch?.();
      return {
        count: counts.reduce((sum, count) => sum + count),
        undo: () => changeEach(removeMakeUps, writer),
      };
    },
  };
}
