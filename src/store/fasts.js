import { toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { fastOnExemptDay, isFastAllowed } from '@ibadet/core/domain/fasting/fasts.js';
import { editExempt, editFast } from '@ibadet/core/journal/kinds/fasts.js';
import { selectCalendar } from './calendar.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { FastStatus } from '@ibadet/core/domain/fasting/fasts.js'
 */

/** @param {import('./createStore.js').Tools} tools */
export function fastActions({ getState, changeDay }) {
  /** @param {Day} day @param {FastStatus | null} status */
  function setFast(day, status) {
    const hijri = toHijri(day, selectCalendar(getState()));
    if (!status || (hijri && isFastAllowed(status, hijri))) changeDay(day, editFast(day, status));
  }

  /** @param {Day} day @param {boolean} exempt */
  const setExempt = (day, exempt) => changeDay(day, editExempt(day, exempt));

  return {
    setFast,
    setExempt,

    /** Records "Özel hâl" and a fast on one day.
     * @param {Day} day @param {FastStatus} status @param {boolean} completed */
    setExemptWithFast(day, status, completed) {
      setExempt(day, true);
      setFast(day, fastOnExemptDay(status, completed));
    },
  };
}
