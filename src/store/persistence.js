import { isJournalKey, setAsideKey } from '@ibadet/core/journal/format.js';
import {
  EMPTY_PAGE,
  applyEdit,
  mergePages,
  parsePage,
  serialisePage,
} from '@ibadet/core/journal/pages.js';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * @import { StoreApi } from 'zustand/vanilla'
 * @import { Edit, Fault, Page } from '@ibadet/core/journal/pages.js'
 * @import { Services, State } from './createStore.js'
 */

/** @typedef {{ edit: Edit, now: number }} QueuedEdit */

/**
 * Keeps `state.pages` equal to what storage holds plus the edits still waiting to be written.
 * @param {StoreApi<State>} store @param {Services} services
 */
export function createPersistence({ getState, setState }, { storage, clock, makeId }) {
  /** Each key as last read or written. @type {Map<string, Page>} */
  const saved = new Map();
  /** @type {Map<string, QueuedEdit[]>} */
  const waiting = new Map();
  let queue = Promise.resolve();

  /** @param {() => Promise<void>} job @param {Partial<State>} onFailure */
  const enqueue = (job, onFailure) => (queue = queue.then(job).catch(() => setState(onFailure)));

  /** @param {string} key @param {Page} base */
  const withWaitingEdits = (key, base) =>
    (waiting.get(key) ?? []).reduce((page, { edit, now }) => applyEdit(key, page, edit, now), base);

  /** @param {string} key @param {Page} page */
  function show(key, page) {
    const { pages } = getState();
    if (!shallow(pages.get(key) ?? EMPTY_PAGE, page)) {
      setState({ pages: new Map(pages).set(key, page) });
    }
  }

  /** Takes in what another tab may have written. Returns null if the key must be left alone.
   * @param {string} key */
  async function readAndMerge(key) {
    const stored = parsePage(key, await storage.getItem(key));
    const { [key]: knownFault, ...otherFaults } = getState().faults;
    if (stored.fault !== knownFault) {
      setState({ faults: stored.fault ? { ...otherFaults, [key]: stored.fault } : otherFaults });
    }
    if (stored.fault) return null;
    const base = mergePages(key, stored.page, saved.get(key) ?? EMPTY_PAGE);
    saved.set(key, base);
    const page = withWaitingEdits(key, base);
    show(key, page);
    return { page, fields: stored.fields, editCount: waiting.get(key)?.length ?? 0 };
  }

  /** @param {string} key @returns {Promise<boolean>} whether it was written */
  async function write(key) {
    const current = await readAndMerge(key);
    if (!current) return false;
    await storage.setItem(key, serialisePage(current.page, current.fields));
    saved.set(key, current.page);
    const later = waiting.get(key)?.slice(current.editCount) ?? [];
    if (later.length) waiting.set(key, later);
    else waiting.delete(key);
    return true;
  }

  async function writeWaiting() {
    let saveFailed = false;
    // One key's failure must not hold back the others.
    for (const key of [...waiting.keys()]) {
      if (!(await write(key).catch(() => false))) saveFailed = true;
    }
    if (saveFailed !== getState().saveFailed) setState({ saveFailed });
  }

  async function readAll() {
    const keys = (await storage.getAllKeys()).filter(isJournalKey);
    /** @type {Record<string, Fault>} */
    const faults = {};
    for (const [key, text] of await storage.multiGet(keys)) {
      const stored = parsePage(key, text);
      if (stored.fault) faults[key] = stored.fault;
      else saved.set(key, stored.page);
    }
    setState({ status: 'ready', pages: new Map(saved), faults });
  }

  /** Copies a damaged key's bytes elsewhere, and only then starts it afresh. @param {string} key */
  async function replaceDamaged(key) {
    const text = await storage.getItem(key);
    if (text !== null && parsePage(key, text).fault === 'damaged') {
      await storage.setItem(setAsideKey(key, makeId()), text);
      await storage.setItem(key, serialisePage(saved.get(key) ?? EMPTY_PAGE));
    }
    await readAndMerge(key);
  }

  const save = () => enqueue(writeWaiting, { saveFailed: true });

  return {
    save,

    load() {
      setState({ status: 'loading' });
      return enqueue(readAll, { status: 'failed' });
    },

    /** Shows the edit at once and queues its write.
     * @param {string} key @param {Edit} edit @returns {boolean} false if the key is unreadable */
    change(key, edit) {
      const { status, pages, faults } = getState();
      if (status !== 'ready' || faults[key]) {
        setState({ editRefused: true });
        return false;
      }
      const now = clock.now();
      const before = pages.get(key) ?? EMPTY_PAGE;
      const after = applyEdit(key, before, edit, now);
      if (after !== before) {
        waiting.set(key, [...(waiting.get(key) ?? []), { edit, now }]);
        show(key, after);
        save();
      }
      return true;
    },

    /** A failure here costs nothing: the key is read again before its next write.
     * @param {string} key */
    reread(key) {
      if (isJournalKey(key)) enqueue(async () => void (await readAndMerge(key)), {});
    },

    /** @param {string} key */
    setAside: (key) => enqueue(() => replaceDamaged(key).then(writeWaiting), { saveFailed: true }),

    /** Resolves once everything queued so far has been tried. */
    settled: () => queue,
  };
}
