// A phone's store can lose keys, or everything, and report success. So the pages are also kept in
// a file: a JSON object of key → stored text.
import { parseJson } from '@ibadet/core/journal/json.js';
import { serialisePage } from '@ibadet/core/journal/pages.js';
import pLimit from 'p-limit';
import { weakMapMemoize } from 'reselect';

/**
 * @import { StateApi } from '../createStore.js'
 * @import { Services } from '../services.js'
 */

/** Long enough for a run of ticks to be over. */
const QUIET_MS = 1500;

const textOf = weakMapMemoize(serialisePage);

/**
 * A file that was never finished is no copy.
 * @param {string | null} text
 */
export const parseCopy = (text) =>
  new Map(Object.entries(/** @type {Record<string, string>} */ (parseJson(text) ?? {})));

/**
 * @param {StateApi} store
 * @param {Services} services
 */
export function createSecondCopy({ getState, subscribe }, { copyFile, logError }) {
  /** What the file holds. Until it has been read, it must not be replaced.
   * @type {ReadonlyMap<string, string> | null} */
  let held = null;
  const enqueue = pLimit(1);
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;

  async function replaceIfBehind() {
    const { status, pages, locked } = getState();
    if (!copyFile || !held || status !== 'ready') return;
    const texts = new Map(held);
    // A locked page is incomplete, and must not pass for a whole one at the next launch.
    pages.forEach((page, key) => locked[key] || texts.set(key, textOf(page)));
    if ([...texts].every(([key, text]) => held?.get(key) === text)) return;
    await copyFile.replace(JSON.stringify(Object.fromEntries(texts)));
    held = texts;
  }

  /** A failure costs nothing yet, and the next change tries again. */
  function write() {
    clearTimeout(timer);
    return enqueue(replaceIfBehind).catch(logError);
  }

  if (copyFile) {
    subscribe((state, before) => {
      if (state.pages === before.pages && state.status === before.status) return;
      clearTimeout(timer);
      timer = setTimeout(write, QUIET_MS);
    });
  }

  return {
    write,

    /** Unlike `write`, it rejects if it fails. */
    empty() {
      clearTimeout(timer);
      return enqueue(async () => {
        await copyFile?.replace('{}');
        held = new Map();
      });
    },

    /** @returns {Promise<ReadonlyMap<string, string>>} empty where there is no copy */
    read: () => enqueue(async () => (held = parseCopy((await copyFile?.read()) ?? null))),
  };
}
