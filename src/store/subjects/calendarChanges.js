import { toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { SETTINGS_KEY } from '@ibadet/core/journal/keys.js';
import { chooseOffset, editHijriTable } from '@ibadet/core/journal/kinds/calendar.js';
import { stateAfter } from '../journal.js';
import { selectCalendar } from './calendar.js';
import { selectDebts } from './debts.js';

/**
 * @import { HijriTable } from '@ibadet/core/domain/settings/preferences.js'
 * @import { Edit } from '@ibadet/core/journal/pages.js'
 * @import { State, Tools } from '../createStore.js'
 */

/** @typedef {{ table: HijriTable } | { offset: number }} CalendarChange */

/**
 * @param {State} state
 * @param {CalendarChange} change
 * @returns {Edit}
 */
function editFor(state, change) {
  if ('table' in change) return editHijriTable(change.table);
  const monthOnShow = toHijri(state.today, selectCalendar(state));
  return monthOnShow ? chooseOffset(monthOnShow, change.offset) : (page) => page;
}

/** @param {Tools} tools */
export function calendarActions({ getState, change, services }) {
  return {
    /** @param {CalendarChange} choice */
    changeCalendar: (choice) => change(SETTINGS_KEY, editFor(getState(), choice)),

    /**
     * The fasts owed now, and after the change.
     * @param {CalendarChange} choice
     */
    previewCalendar(choice) {
      const state = getState();
      const edit = editFor(state, choice);
      const changed = stateAfter(state, [[SETTINGS_KEY, edit]], services.clock.now());
      return { before: selectDebts(state).fast.owed, after: selectDebts(changed).fast.owed };
    },
  };
}
