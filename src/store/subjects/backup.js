import {
  backupName,
  MAX_BACKUP_BYTES,
  readBackup,
  writeBackup,
} from '@ibadet/core/journal/backupFile.js';
import { findDeletions, undoDeletions } from '@ibadet/core/journal/deletions.js';
import { haveMet, planJoin } from '@ibadet/core/journal/joining.js';
import { mergeJournals, storedSize } from '@ibadet/core/journal/pages.js';
import { claimWriterId } from './makeUps.js';
import { selectIsIncomplete, selectIsMarkedPartial, setPartial } from './partial.js';
import { skipAnsweredGuide } from './settings.js';

/**
 * @import { Parsed } from '@ibadet/core/domain/input/typedInput.js'
 * @import { Backup, BackupRefusal } from '@ibadet/core/journal/backupFile.js'
 * @import { Pages } from '@ibadet/core/journal/pages.js'
 * @import { JoinAnswer } from './joinPreview.js'
 */

/** @typedef {BackupRefusal | 'unreadable' | 'appOutdated'} LoadRefusal */

/** @param {import('../createStore.js').Tools} tools */
export function backupActions(tools) {
  const { getState, setState, readClock, persistence, services } = tools;
  const { files, clock, makeId, logError } = services;

  /** @returns {Promise<Parsed<Backup, LoadRefusal> | null>} */
  async function readPickedFile() {
    const file = await files.pick();
    if (!file) return null;
    if (file.size > MAX_BACKUP_BYTES) return { cause: 'tooLarge' };
    if (Object.values(getState().locked).includes('newer')) return { cause: 'appOutdated' };
    return readBackup(await file.text());
  }

  /**
   * @param {Pages} pages
   * @param {JoinAnswer} answer
   */
  function takeIn(pages, answer) {
    const writer = answer.bringsBack && claimWriterId(tools);
    const joined = planJoin(getState().pages, pages).join(answer, clock.now(), makeId());
    const all = writer
      ? undoDeletions(joined, findDeletions(joined, pages), writer, clock.now())
      : joined;
    persistence.adopt(all, [...pages.keys()]);
    skipAnsweredGuide(tools);
  }

  /**
   * The journal is marked as partial before the first new record is stored, and until the last is.
   * @param {Backup} backup
   * @param {JoinAnswer} answer
   */
  async function load({ pages, isPartial }, answer) {
    const own = getState().pages;
    const wasMarked = selectIsMarkedPartial(getState());
    const merged = mergeJournals(own, pages);
    if (merged !== own) {
      if (!(await persistence.hasRoom(storedSize(merged) - storedSize(own)))) return 'noRoom';
      setPartial(tools, true);
      if (!(await persistence.actions.save())) {
        setPartial(tools, wasMarked);
        return 'noRoom';
      }
    }
    takeIn(pages, answer);
    // Part of a journal that is here already takes nothing from it.
    const settleMark = () => setPartial(tools, isPartial && (wasMarked || !haveMet(own, pages)));
    if (!(await persistence.actions.save())) {
      persistence.whenStored().then(settleMark);
      return 'unsaved';
    }
    settleMark();
    await persistence.actions.settled();
    return 'loaded';
  }

  return {
    /** Neither a download nor a share sheet tells whether the file was kept, so nothing may rely on it.
     * @returns {Promise<{ name: string, isPartial: boolean } | null>} null if it could not be made */
    async offerBackup() {
      const today = readClock();
      const state = getState();
      const isPartial = selectIsIncomplete(state);
      try {
        await files.save(backupName(today), writeBackup(state.pages, today, isPartial), 'json');
        return { name: backupName(today), isPartial };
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

    /**
     * @param {Backup} backup
     * @param {JoinAnswer} answer
     * @returns {Promise<'loaded' | 'unsaved' | 'noRoom'>} With `noRoom`, nothing has changed.
     */
    loadBackup(backup, answer) {
      setState({ progress: 0, hidesPartialAlert: false });
      return load(backup, answer).finally(() => setState({ progress: null }));
    },
  };
}
