import { RAMAZAN, toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { countedFast, isFastAllowed } from '@ibadet/core/domain/fasting/fasts.js';
import { editFast } from '@ibadet/core/journal/kinds/fasts.js';
import { fastText } from '../../strings/fasting.js';
import { selectEntry } from '../journal.js';
import { selectCalendar } from './calendar.js';
import { selectDebts } from './debts.js';
import { selectFastDay, selectLivedDay } from './times.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { FastStatus } from '@ibadet/core/domain/fasting/fasts.js'
 */

/**
 * Yesterday, if it is an unmarked day of Ramazan and Today's fast card has moved on to the coming day.
 * @param {import('../createStore.js').State} state
 */
export function selectUnmarkedFastDay(state) {
  const day = selectLivedDay(state);
  const hijri = day !== selectFastDay(state) && toHijri(day, selectCalendar(state));
  return hijri && hijri.month === RAMAZAN && !countedFast(selectEntry(state, day), hijri)
    ? day
    : null;
}

/** @param {import('../createStore.js').Tools} tools */
export function fastActions({ getState, setState, changeDay }) {
  return {
    /**
     * @param {Day} day
     * @param {FastStatus | null} status
     */
    setFast(day, status) {
      const hijri = toHijri(day, selectCalendar(getState()));
      if (status && !(hijri && isFastAllowed(status, hijri))) return;
      const surplusOf = () => selectDebts(getState()).fast.surplus;
      const surplus = surplusOf();
      changeDay(day, editFast(day, status));
      if (status === 'madeUp' && surplusOf() > surplus)
        setState({ toast: { text: fastText.nothingOwed } });
    },
  };
}
