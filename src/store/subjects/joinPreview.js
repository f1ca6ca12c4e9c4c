import { summariseJournal } from '@ibadet/core/domain/entries/journalSummary.js';
import { findDeletions, undoDeletions } from '@ibadet/core/journal/deletions.js';
import { planJoin } from '@ibadet/core/journal/joining.js';
import { mergeJournals } from '@ibadet/core/journal/pages.js';
import { countZakatRecords } from '@ibadet/core/journal/zakatSummary.js';
import { weakMapMemoize } from 'reselect';
import { recordedDaysOf } from '../journal.js';
import { withoutLocks } from '../persistence/storageState.js';
import { selectDebts, selectPrayersOwed } from './debts.js';

/**
 * @import { Choice, Side } from '@ibadet/core/journal/joining.js'
 * @import { Pages } from '@ibadet/core/journal/pages.js'
 * @import { State } from '../createStore.js'
 */

/** `bringsBack` what was deleted since a backup was saved. @typedef {Choice & { bringsBack?: boolean }} JoinAnswer */
/** @typedef {ReturnType<typeof previewJoin>} JoinPreview */

/** @param {State} state */
const debtOf = (state) => ({
  prayers: selectPrayersOwed(state),
  fasts: selectDebts(state).fast.owed,
});

/**
 * What another journal holds, what must be asked, and the debt after joining it.
 * @param {State} state
 * @param {Pages} pages
 */
export function previewJoin(state, pages) {
  const { topics, disputes, join } = planJoin(state.pages, pages);
  const deletions = findDeletions(join({}, 0, ''), pages);
  const locked = withoutLocks(state.locked, [...pages.keys()]);

  const countDebt = weakMapMemoize(
    /**
     * @param {Side | undefined} debts
     * @param {Side | undefined} start
     * @param {boolean} bringsBack
     */
    (debts, start, bringsBack) => {
      const joined = join({ debts, start }, 0, '');
      const after = undoDeletions(joined, bringsBack ? deletions : [], state.launchId, 0);
      return debtOf({ ...state, pages: after, locked });
    },
  );
  const mendsLock = Object.keys(state.locked).some((key) => pages.has(key));
  return {
    summary: summariseJournal(recordedDaysOf(pages)),
    zakat: countZakatRecords(pages),
    addsNothing: !mendsLock && mergeJournals(state.pages, pages) === state.pages,
    deletedCount: deletions.reduce((sum, { count }) => sum + count, 0),
    topics,
    disputes,
    before: debtOf(state),
    /** @param {JoinAnswer} answer */
    debtAfter: ({ debts, start, bringsBack = false }) => countDebt(debts, start, bringsBack),
  };
}
