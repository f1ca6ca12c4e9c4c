import { markedDaysAhead } from '@ibadet/core/domain/entries/wrongClock.js';
import { NO_EXEMPT_RECORD } from '@ibadet/core/domain/exemption/exemptDays.js';
import { DUE_PRAYERS } from '@ibadet/core/domain/prayer/prayers.js';
import { monthKey } from '@ibadet/core/journal/keys.js';
import { editExemption } from '@ibadet/core/journal/kinds/exemptions.js';
import { editFast } from '@ibadet/core/journal/kinds/fasts.js';
import { addMakeUps, removeMakeUps } from '@ibadet/core/journal/kinds/makeUps.js';
import { editTicks } from '@ibadet/core/journal/kinds/ticks.js';
import { inTurn } from '@ibadet/core/journal/pages.js';
import { createSelector } from 'reselect';
import { selectEntry, selectJournal, selectToday } from '../journal.js';
import { claimWriterId } from './makeUps.js';
import { selectDeviceId, selectSettings } from './settings.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { State, Tools } from '../createStore.js'
 */

export const selectDaysAhead = createSelector([selectJournal, selectToday], markedDaysAhead);

/**
 * @param {State} state
 * @returns {Day | null} the tracking start, if it is still to come
 */
export function selectStartAhead(state) {
  const { trackingStart } = selectSettings(state);
  return trackingStart && trackingStart > state.today ? trackingStart : null;
}

/** @param {Tools} tools */
export function wrongClockActions(tools) {
  const { getState, change } = tools;
  return {
    /**
     * Removes all of a day's records, although the day lies ahead.
     * @param {Day} day
     * @returns {import('../undo.js').Undo}
     */
    clearDay(day) {
      const { ticks, fast, exemptRecord, makeUps } = selectEntry(getState(), day);
      const deviceId = selectDeviceId(getState());
      const clear = inTurn([
        editTicks(day, () => 0),
        editFast(day, null),
        editExemption(day, NO_EXEMPT_RECORD),
        ...DUE_PRAYERS.map((prayer) => removeMakeUps(day, prayer, deviceId, Infinity)),
      ]);
      if (!change(monthKey(day), clear)) return null;

      return () => {
        const writer = claimWriterId(tools);
        const madeUp = DUE_PRAYERS.flatMap((prayer, place) =>
          makeUps?.[place] ? addMakeUps(day, prayer, writer, makeUps[place]) : [],
        );
        change(
          monthKey(day),
          inTurn([
            editTicks(day, () => ticks),
            editFast(day, fast),
            editExemption(day, exemptRecord ?? {}),
            ...madeUp,
          ]),
        );
      };
    },
  };
}
