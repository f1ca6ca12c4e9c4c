// Memory holds every record that this launch has seen. Storage is merged into it, and it is
// written back wherever storage lacks something. So no order of reads and writes loses a record.
import { belongsToJournal, DEVICE_KEY, setAsideKey } from '@ibadet/core/journal/keys.js';
import { holdsAllOf, mergePages, pageAt, serialisePage } from '@ibadet/core/journal/pages.js';
import { readPage } from '@ibadet/core/journal/readPage.js';
import { shallow } from 'zustand/vanilla/shallow';
import { withoutLocks } from './storageState.js';

/**
 * @import { StateApi } from '../createStore.js'
 * @import { Services } from '../services.js'
 */

/**
 * @param {StateApi} store
 * @param {Services} services
 */
export function createStoredKeys({ getState, setState }, { storage, makeId }) {
  /** The keys for which storage is behind memory. @type {Set<string>} */
  const unsaved = new Set();
  /** Text that is already merged, and need not be parsed again. @type {Map<string, string | null>} */
  const lastSeen = new Map();
  /** Bytes to set aside before their key is overwritten. @type {Map<string, string>} */
  const damagedTexts = new Map();

  /**
   * Merges stored texts into memory.
   * @param {Iterable<readonly [string, string | null]>} items
   * @returns {boolean} whether any of them lacked records that memory has
   */
  function takeIn(items) {
    const before = getState();
    const [locked, damaged] = [{ ...before.locked }, [...before.damaged]];
    /** Not a copy of all the pages: each new key comes through here before it is written.
     * @type {Map<string, import('@ibadet/core/journal/pages.js').Page>} */
    const changed = new Map();
    let lacked = false;
    for (const [key, text] of items) {
      const { page: stored, fault, outdated } = readPage(key, text, before.today);
      const known = changed.get(key) ?? pageAt(before.pages, key);
      const isKnownWhole = known.size > 0 && !locked[key];
      const merged = mergePages(known, stored);
      if (merged !== known) changed.set(key, merged);
      lastSeen.set(key, text);

      if (fault && fault !== 'newer' && text !== null) damagedTexts.set(key, text);
      if (fault === 'newer' || (fault === 'unreadable' && !isKnownWhole)) {
        locked[key] = fault;
        continue;
      }
      delete locked[key];
      const lacks = !holdsAllOf(stored, known);
      if (fault && !isKnownWhole && !damaged.includes(key)) damaged.push(key);
      if (lacks || outdated || (fault && isKnownWhole)) unsaved.add(key);
      lacked ||= lacks;
    }
    if (changed.size > 0) setState({ pages: new Map([...before.pages, ...changed]) });
    if (!shallow(before.locked, locked) || !shallow(before.damaged, damaged))
      setState({ locked, damaged });
    return lacked;
  }

  /** @param {string} key */
  async function write(key) {
    const text = await storage.getItem(key);
    if (text !== lastSeen.get(key)) takeIn([[key, text]]);
    if (getState().locked[key]) throw new Error(`${key} is ${getState().locked[key]}.`);

    const damagedText = damagedTexts.get(key);
    if (damagedText !== undefined) {
      await storage.setItem(setAsideKey(key, makeId()), damagedText);
      damagedTexts.delete(key);
    }
    const page = pageAt(getState().pages, key);
    const newText = serialisePage(page);
    await storage.setItem(key, newText);
    lastSeen.set(key, newText);
    if (pageAt(getState().pages, key) === page) unsaved.delete(key);
  }

  /** @returns {Promise<unknown[]>} the errors; one key's does not hold back the others */
  async function writeUnsaved() {
    /** @type {unknown[]} */
    const errors = [];
    for (const key of [...unsaved]) await write(key).catch((error) => errors.push(error));
    if (errors.length > 0 && !getState().locked[DEVICE_KEY]) {
      // After a failure, iOS saves its list of keys again only when a short value is written. The
      // device's page is short, and goes last so that it lists what the retry has stored.
      unsaved.delete(DEVICE_KEY);
      unsaved.add(DEVICE_KEY);
    }
    return errors;
  }

  return {
    takeIn,
    writeUnsaved,

    /** Drops the journal from memory, and keeps what belongs to the device. */
    forgetJournal() {
      const { pages, locked, damaged } = getState();
      const keys = [...pages.keys(), ...lastSeen.keys()].filter(belongsToJournal);
      for (const key of keys)
        for (const known of [unsaved, lastSeen, damagedTexts]) known.delete(key);
      setState({
        pages: new Map([...pages].filter(([key]) => !belongsToJournal(key))),
        locked: withoutLocks(locked, keys),
        damaged: damaged.filter((key) => !belongsToJournal(key)),
      });
    },

    /** @param {string} key */
    markUnsaved: (key) => void unsaved.add(key),
  };
}
