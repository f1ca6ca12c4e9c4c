import { owesLastNight } from '@ibadet/core/domain/debt.js';
import { offersCuma, withAllDue, withPart } from '@ibadet/core/domain/prayer/prayers.js';
import { editTicks } from '@ibadet/core/journal/kinds/ticks.js';
import { selectDebtInput, selectDebts } from './debts.js';
import { selectEntry } from './journal.js';
import { selectSettings } from './settings.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { Part, Ticks } from '@ibadet/core/domain/prayer/prayers.js'
 * @import { State, Tools } from './createStore.js'
 */

/** @param {State} state */
export const selectOffersLastNight = (state) =>
  state.beforeDawn && owesLastNight(selectDebtInput(state), selectDebts(state));

/** @param {Tools} tools */
export function prayerActions({ getState, changeDay, services }) {
  /** @param {Day} day */
  const ticksOf = (day) => selectEntry(getState(), day).ticks;

  /** @param {Day} day @param {(ticks: Ticks) => Ticks} update */
  function changeTicks(day, update) {
    if (changeDay(day, editTicks(day, update))) services.confirmByTouch?.();
  }

  return {
    /** @param {Day} day @param {Part} part @param {boolean} ticked */
    setPart: (day, part, ticked) => changeTicks(day, (ticks) => withPart(ticks, part, ticked)),

    /** @param {Day} day @returns {Ticks} what it added, which `untick` takes back */
    tickAllDue(day) {
      const before = ticksOf(day);
      const withCuma = offersCuma(day, selectSettings(getState()).gender);
      changeTicks(day, (ticks) => withAllDue(ticks, withCuma));
      return ticksOf(day) & ~before;
    },

    /** @param {Day} day @param {Ticks} added */
    untick: (day, added) => changeTicks(day, (ticks) => ticks & ~added),
  };
}
