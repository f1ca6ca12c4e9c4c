import { offersCuma, withAllDue, withPart } from '@ibadet/core/domain/prayer/prayers.js';
import { currentTime, isBeforeDawn } from '@ibadet/core/domain/prayer/prayerTimes.js';
import { editTicks } from '@ibadet/core/journal/kinds/ticks.js';
import { selectEntry } from './journal.js';
import { selectProvince, selectSettings } from './settings.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { Part, Ticks } from '@ibadet/core/domain/prayer/prayers.js'
 * @import { State, Tools } from './createStore.js'
 */

/** @param {State} state */
export const selectIsBeforeDawn = (state) => isBeforeDawn(state, selectProvince(state));

/** @param {State} state */
export const selectCurrentTime = (state) => currentTime(state, selectProvince(state));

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

    /** @param {Day} day @returns {(() => void) | null} what takes it back; null if it added nothing */
    tickAllDue(day) {
      const before = ticksOf(day);
      const withCuma = offersCuma(day, selectSettings(getState()).gender);
      changeTicks(day, (ticks) => withAllDue(ticks, withCuma));
      const added = ticksOf(day) & ~before;
      return added ? () => changeTicks(day, (ticks) => ticks & ~added) : null;
    },
  };
}
