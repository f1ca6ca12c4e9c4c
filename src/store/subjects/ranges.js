import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { findAbsence } from '@ibadet/core/domain/debt/absence.js';
import { fillMonth, monthsOfFill } from '@ibadet/core/domain/entries/rangeFill.js';
import { monthKey, SETTINGS_KEY } from '@ibadet/core/journal/keys.js';
import { editSetting } from '@ibadet/core/journal/kinds/settings.js';
import { writeEntries } from '@ibadet/core/journal/monthEntries.js';
import { createSelector } from 'reselect';
import { inSlices } from '../inSlices.js';
import { undoEditsOf } from '../undo.js';
import { selectDebtInput } from './debts.js';
import { selectSettings } from './settings.js';
import { selectIsBeforeDawn } from './times.js';

/**
 * @import { Fill, FillInput } from '@ibadet/core/domain/entries/rangeFill.js'
 * @import { KeyEdit } from '@ibadet/core/journal/pages.js'
 * @import { Tools } from '../createStore.js'
 */

/** Few enough that the screen is drawn and answers between one slice and the next. */
const MONTHS_PER_SLICE = 6;

export const selectFillInput = createSelector(
  [selectDebtInput, selectSettings],
  /** @returns {FillInput} */ (input, { gender }) => ({ ...input, gender }),
);

/** It waits for imsak, since until then yesterday is still being prayed. */
export const selectAbsence = createSelector(
  [selectDebtInput, selectSettings, selectIsBeforeDawn],
  (input, settings, isNight) => (isNight ? null : findAbsence(input, settings.leftOwedUntil)),
);

/** @param {Tools} tools */
export function rangeActions({ getState, setState, persistence, change }) {
  /**
   * Edits many months, a few at a time. After a failed write the rest wait in memory for the retry.
   * @template Month
   * @param {Month[]} months
   * @param {(slice: Month[]) => KeyEdit[]} editsFor
   * @returns {Promise<KeyEdit[]>} the edits that undo it
   */
  async function changeInSlices(months, editsFor) {
    /** @type {KeyEdit[]} */
    const undoEdits = [];
    let isStored = true;
    await inSlices({ getState, setState }, months, MONTHS_PER_SLICE, async (slice) => {
      const [before, edits] = [getState().pages, editsFor(slice)];
      persistence.apply(edits);
      undoEdits.push(...undoEditsOf(edits, before, getState().pages));
      isStored &&= await persistence.actions.save();
    });
    return undoEdits;
  }

  return {
    /**
     * @param {Fill} fill
     * @returns {Promise<{ dayCount: number, undo: () => Promise<unknown> }>}
     */
    async fillRange(fill) {
      let dayCount = 0;
      const undoEdits = await changeInSlices(monthsOfFill(fill), (months) =>
        months.flatMap((month) => {
          const changes = fillMonth(month, fill, selectFillInput(getState()));
          dayCount += changes.length;
          return changes.length > 0 ? [[monthKey(month), writeEntries(changes)]] : [];
        }),
      );
      return { dayCount, undo: () => changeInSlices(undoEdits, (edits) => edits) };
    },

    /** Today asks no more about the blank days so far. */
    leaveOwed: () =>
      change(SETTINGS_KEY, editSetting('leftOwedUntil', addDays(getState().today, -1))),
  };
}
