import { effectOfChange } from '@ibadet/core/domain/calendar/calendarChange.js';
import {
  addHijriMonths,
  hijriMonthLength,
  RAMAZAN,
  toHijri,
} from '@ibadet/core/domain/calendar/hijri.js';
import { SETTINGS_KEY } from '@ibadet/core/journal/keys.js';
import { chooseOffset, chooseTable } from '@ibadet/core/journal/kinds/calendar.js';
import { stateAfter } from '../journal.js';
import { selectCalendar } from './calendar.js';
import { selectDebtInput, selectDebts } from './debts.js';

/**
 * @import { HijriMonth } from '@ibadet/core/domain/calendar/hijri.js'
 * @import { HijriTable } from '@ibadet/core/domain/settings/preferences.js'
 * @import { Edit } from '@ibadet/core/journal/pages.js'
 * @import { State, Tools } from '../createStore.js'
 */

/** Without `from`, a table holds for all time, and an offset from the month on show.
 * @typedef {({ table: HijriTable } | { offset: number }) & { from?: HijriMonth }} CalendarChange */

/** More than the months of one length that can follow each other. */
const MONTHS_TRIED = 8;

/**
 * @param {State} state
 * @param {CalendarChange} change
 * @returns {Edit}
 */
function editFor(state, change) {
  if ('table' in change) return chooseTable(change.table, change.from);
  const from = change.from ?? toHijri(state.today, selectCalendar(state));
  return from ? chooseOffset(from, change.offset) : (page) => page;
}

/** @param {Tools} tools */
export function calendarActions({ getState, change, services }) {
  /** @param {CalendarChange} choice */
  function tryOut(choice) {
    const state = getState();
    const changed = stateAfter(
      state,
      [[SETTINGS_KEY, editFor(state, choice)]],
      services.clock.now(),
    );
    const calendar = selectCalendar(changed);
    const effect = effectOfChange(selectCalendar(state), calendar, selectDebtInput(state));
    return { ...effect, changed, calendar };
  }

  /**
   * The first coming month from which the change leaves every past fast and Ramazan as it is.
   * @param {CalendarChange} choice
   */
  function findLaterStart(choice) {
    const now = toHijri(getState().today, selectCalendar(getState()));
    for (let monthsOn = 1; now && monthsOn <= MONTHS_TRIED; monthsOn++) {
      const from = addHijriMonths(now, monthsOn);
      if (!from) break;
      const { leavesThePast, calendar } = tryOut({ ...choice, from });
      const ramazanDays = now.month === RAMAZAN ? hijriMonthLength(now, calendar) : null;
      if (leavesThePast) return { from, monthsOn, ramazanDays };
    }
    return null;
  }

  return {
    /** @param {CalendarChange} choice */
    changeCalendar: (choice) => change(SETTINGS_KEY, editFor(getState(), choice)),

    /**
     * What the user must hear of before the change, if anything.
     * @param {CalendarChange} choice
     */
    previewCalendar(choice) {
      const { mustAsk, fasts, ramazan, changed } = tryOut(choice);
      if (!mustAsk) return null;
      const [before, after] = [getState(), changed].map((state) => selectDebts(state).fast.owed);
      return { fasts, ramazan, before, after, later: findLaterStart(choice) };
    },
  };
}
