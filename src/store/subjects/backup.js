import { summariseJournal } from '@ibadet/core/domain/entries/journalSummary.js';
import {
  MAX_BACKUP_BYTES,
  backupName,
  readBackup,
  writeBackup,
} from '@ibadet/core/journal/backupFile.js';
import { DEVICE_KEY } from '@ibadet/core/journal/keys.js';
import { markGuideDone } from '@ibadet/core/journal/kinds/device.js';
import { basisChoices, joinJournals } from '@ibadet/core/journal/meeting.js';
import { mergeJournals } from '@ibadet/core/journal/pages.js';
import { countZakatRecords } from '@ibadet/core/journal/zakatSummary.js';
import { journalOf } from '../journal.js';
import { withoutLocks } from '../persistence/storageState.js';
import { selectDebtInput, selectDebts, selectPrayersOwed } from './debts.js';
import { selectSettings } from './settings.js';

/**
 * @import { Parsed } from '@ibadet/core/domain/input/typedInput.js'
 * @import { Backup, BackupRefusal } from '@ibadet/core/journal/backupFile.js'
 * @import { Side } from '@ibadet/core/journal/meeting.js'
 * @import { State, Tools } from '../createStore.js'
 */

/** @typedef {BackupRefusal | 'unreadable' | 'appOutdated'} LoadRefusal */
/** @typedef {ReturnType<typeof previewBackup>} BackupPreview */

/** @param {State} state */
const debtOf = (state) => ({
  prayers: selectPrayersOwed(state),
  fasts: selectDebts(state).fast.owed,
});

/** What a backup holds, and the debt after loading it: one outcome, or two to choose from.
 * @param {State} state @param {Pick<Backup, 'pages'>} backup */
export function previewBackup(state, { pages }) {
  const sides = basisChoices(state.pages, pages);
  const outcomes = (sides.length > 0 ? sides : [undefined]).map((side) => {
    const joined = joinJournals(state.pages, pages, side, 0);
    const after = {
      ...state,
      pages: joined,
      locked: withoutLocks(state.locked, [...pages.keys()]),
    };
    const { trackingStart, startingDebts } = selectDebtInput(after);
    return { side, debt: debtOf(after), trackingStart, startingDebts };
  });
  const mendsLock = Object.keys(state.locked).some((key) => pages.has(key));
  return {
    summary: summariseJournal(journalOf(pages)),
    zakat: countZakatRecords(pages),
    addsNothing: !mendsLock && mergeJournals(state.pages, pages) === state.pages,
    before: debtOf(state),
    outcomes,
  };
}

/** @param {Tools} tools */
export function backupActions({ getState, change, readClock, persistence, services }) {
  const { files, clock, logError } = services;

  /** @returns {Promise<Parsed<Backup, LoadRefusal> | null>} */
  async function readPickedFile() {
    const file = await files.pick();
    if (!file) return null;
    if (file.size > MAX_BACKUP_BYTES) return { cause: 'tooLarge' };
    if (Object.values(getState().locked).includes('newer')) return { cause: 'appOutdated' };
    return readBackup(await file.text());
  }

  return {
    /** @returns {Promise<string | null>} the file's name, or null if it could not be made */
    async saveBackup() {
      const today = readClock();
      try {
        await files.save(backupName(today), writeBackup(getState().pages, today));
        return backupName(today);
      } catch (error) {
        logError(error);
        return null;
      }
    },

    /** @returns {ReturnType<typeof readPickedFile>} null if the user picked nothing */
    pickBackup: () =>
      readPickedFile().catch((error) => {
        logError(error);
        return { cause: 'unreadable' };
      }),

    /** @param {Backup} backup @param {Side | undefined} side Whose basis to keep.
     * @returns {Promise<boolean>} whether all of it is stored */
    loadBackup({ pages }, side) {
      const joined = joinJournals(getState().pages, pages, side, clock.now());
      persistence.adopt(joined, [...pages.keys()]);
      // The guide has nothing left to ask.
      const { gender, trackingStart } = selectSettings(getState());
      if (gender && trackingStart) change(DEVICE_KEY, markGuideDone);
      return persistence.actions.save();
    },
  };
}
