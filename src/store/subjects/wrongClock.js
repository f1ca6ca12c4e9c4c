import { markedDaysAhead } from '@ibadet/core/domain/entries/wrongClock.js';
import { periodOn } from '@ibadet/core/domain/exemption/periods.js';
import { monthKey } from '@ibadet/core/journal/keys.js';
import { editFast } from '@ibadet/core/journal/kinds/fasts.js';
import { writePeriod } from '@ibadet/core/journal/kinds/periods.js';
import { editTeravih } from '@ibadet/core/journal/kinds/teravih.js';
import { editTicks } from '@ibadet/core/journal/kinds/ticks.js';
import { inTurn } from '@ibadet/core/journal/pages.js';
import { createSelector } from 'reselect';
import { selectEntry, selectJournal, selectPeriods, selectToday } from '../journal.js';
import { changeUndoably } from '../undo.js';
import { setMakeUps } from './makeUps.js';
import { selectSettings } from './settings.js';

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
export const wrongClockActions = (tools) => ({
  /**
   * Removes all of a day's records, although the day lies ahead, and an "Özel hâl" that it lies in.
   * @param {Day} day
   * @returns {import('../undo.js').Undo}
   */
  clearDay(day) {
    const state = tools.getState();
    const period = selectEntry(state, day).exemptParts && periodOn(selectPeriods(state), day);
    const undos = [
      changeUndoably(tools, [
        ...writePeriod({ period: null, replaced: period ? [period] : [] }, ''),
        [
          monthKey(day),
          inTurn([editTicks(day, () => 0), editTeravih(day, false), editFast(day, null)]),
        ],
      ]),
      setMakeUps(tools, day, []),
    ];
    return undos.some(Boolean) ? () => undos.forEach((undo) => undo?.()) : null;
  },
});
