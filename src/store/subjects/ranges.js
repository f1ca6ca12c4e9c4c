import { addDays, dayAt } from '@ibadet/core/domain/calendar/days.js';
import { findAbsence } from '@ibadet/core/domain/debt/absence.js';
import { additionsIn, monthsOfFill } from '@ibadet/core/domain/entries/rangeFill.js';
import { SETTINGS_KEY, monthKey } from '@ibadet/core/journal/keys.js';
import { editExemptions } from '@ibadet/core/journal/kinds/exemptions.js';
import { markFastsKept } from '@ibadet/core/journal/kinds/fasts.js';
import { editSetting } from '@ibadet/core/journal/kinds/settings.js';
import { addTicks } from '@ibadet/core/journal/kinds/ticks.js';
import { cachePerJournal } from '../journal.js';
import { undoEditsOf } from '../undo.js';
import { selectDebtInput } from './debts.js';
import { selectSettings } from './settings.js';

/**
 * @import { Addition, Fill, FillInput } from '@ibadet/core/domain/entries/rangeFill.js'
 * @import { Tools } from '../createStore.js'
 * @import { KeyEdit } from '../persistence/persistence.js'
 */

/** Few enough that the screen is drawn and answers between one slice and the next. */
const MONTHS_PER_SLICE = 6;

export const selectFillInput = cachePerJournal(
  /** @returns {FillInput} */ (state) => ({
    ...selectDebtInput(state),
    gender: selectSettings(state).gender,
  }),
);

export const selectAbsence = cachePerJournal((state) =>
  findAbsence(selectDebtInput(state), selectSettings(state).leftOwedUntil),
);

/** @param {string} month @param {Fill['kind']} kind @param {Addition[]} additions */
function editFor(month, kind, additions) {
  const gains = additions.map(({ index, ticks }) => ({ day: dayAt(month, index), ticks }));
  const days = gains.map(({ day }) => day);
  if (kind === 'exempt') return editExemptions(days, { marked: true, from: null, until: null });
  return kind === 'fast' ? markFastsKept(days) : addTicks(gains);
}

/** @param {Tools} tools */
export function rangeActions({ getState, setState, persistence, change }) {
  /**
   * Edits many months, a few at a time. After a failed write the rest wait in memory for the retry.
   * @template Month
   * @param {Month[]} months @param {(slice: Month[]) => KeyEdit[]} editsFor
   * @returns {Promise<KeyEdit[]>} the edits that undo it
   */
  async function changeInSlices(months, editsFor) {
    const undoEdits = [];
    let isStored = true;
    try {
      for (let done = 0; done < months.length; done += MONTHS_PER_SLICE) {
        if (done > 0) {
          setState({ progress: done / months.length });
          await new Promise((resolve) => setTimeout(resolve));
        }
        const [before, edits] = [
          getState().pages,
          editsFor(months.slice(done, done + MONTHS_PER_SLICE)),
        ];
        persistence.apply(edits);
        undoEdits.push(...undoEditsOf(edits, before, getState().pages));
        isStored &&= await persistence.actions.save();
      }
    } finally {
      if (getState().progress !== null) setState({ progress: null });
    }
    return undoEdits;
  }

  return {
    /** @param {Fill} fill @returns {Promise<{ dayCount: number, undo: () => Promise<unknown> }>} */
    async fillRange(fill) {
      let dayCount = 0;
      const undoEdits = await changeInSlices(monthsOfFill(fill), (months) =>
        months.flatMap((month) => {
          const additions = additionsIn(month, fill, selectFillInput(getState()));
          dayCount += additions.length;
          return additions.length > 0
            ? [[monthKey(month), editFor(month, fill.kind, additions)]]
            : [];
        }),
      );
      return { dayCount, undo: () => changeInSlices(undoEdits, (edits) => edits) };
    },

    /** Today asks no more about the blank days so far. */
    leaveOwed: () =>
      change(SETTINGS_KEY, editSetting('leftOwedUntil', addDays(getState().today, -1))),
  };
}
