import { toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { isFastAllowed } from '@ibadet/core/domain/fasting/fasts.js';
import { editFast } from '@ibadet/core/journal/kinds/fasts.js';
import { selectCalendar } from './calendar.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { FastStatus } from '@ibadet/core/domain/fasting/fasts.js'
 */

/** @param {import('../createStore.js').Tools} tools */
export function fastActions({ getState, changeDay }) {
  return {
    /**
     * @param {Day} day
     * @param {FastStatus | null} status
     */
    setFast(day, status) {
      const hijri = toHijri(day, selectCalendar(getState()));
      if (!status || (hijri && isFastAllowed(status, hijri))) changeDay(day, editFast(day, status));
    },
  };
}
