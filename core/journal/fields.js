// A field says which of its values this version understands. Any other is read as if it were absent,
// and stays stored until the user sets that very record.
import { readRecords, readValue, setValues } from './pages.js';
import { DEFAULT_VALUE } from './tables.js';

/** @import { Edit, Page } from './pages.js' */

/**
 * @param {readonly (string | number)[]} values
 * @returns {(value: string) => boolean}
 */
export const oneOf = (values) => (value) => values.some((known) => String(known) === value);

/**
 * For a record that is either there or not.
 * @param {string} value
 */
export const isFlag = (value) => value === DEFAULT_VALUE;

/** @param {boolean} isSet */
export const flagOf = (isSet) => (isSet ? DEFAULT_VALUE : null);

/**
 * @param {string} name
 * @param {(value: string) => boolean} [understands] Without it, any value.
 */
export function defineField(name, understands) {
  /**
   * @param {string | null} value
   * @returns {value is string}
   */
  const isKnown = (value) => value !== null && (!understands || understands(value));

  /** @param {Page} page */
  function read(page, id = '') {
    const value = readValue(page, name, id);
    return isKnown(value) ? value : null;
  }

  /** @param {Page} page */
  const list = (page) =>
    /** @type {{ id: string, value: string, stamp: number }[]} */ (
      readRecords(page, name).filter(({ value }) => isKnown(value))
    );

  /**
   * Null clears a record, unless it already reads as absent.
   * @param {(readonly [id: string, value: string | null])[]} values
   * @returns {Edit}
   */
  const setEach = (values) => (page, now) => {
    const changes = values.filter(([id, value]) => value !== null || read(page, id) !== null);
    return setValues(name, changes)(page, now);
  };

  /** @param {string | null} value */
  const set = (value, id = '') => setEach([[id, value]]);

  return { name, isKnown, read, list, set, setEach };
}

/**
 * @template {string} Name
 * @param {readonly Name[]} names
 * @param {(value: string) => boolean} [understands]
 */
export const defineFields = (names, understands) =>
  /** @type {Record<Name, ReturnType<typeof defineField>>} */ (
    Object.fromEntries(names.map((name) => [name, defineField(name, understands)]))
  );
