import { pageAt, undoOf } from '@ibadet/core/journal/pages.js';

/**
 * @import { KeyEdit, Pages } from '@ibadet/core/journal/pages.js'
 */
/** What takes an action back; null if it changed nothing. @typedef {(() => void) | null} Undo */

/**
 * @param {readonly KeyEdit[]} edits
 * @param {Pages} before
 * @param {Pages} after
 * @returns {KeyEdit[]}
 */
export const undoEditsOf = (edits, before, after) =>
  [...new Set(edits.map(([key]) => key))]
    .filter((key) => before.get(key) !== after.get(key))
    .map((key) => [key, undoOf(pageAt(before, key), pageAt(after, key))]);

/**
 * @param {import('./createStore.js').Tools} tools
 * @param {readonly KeyEdit[]} edits
 * @returns {Undo}
 */
export function changeUndoably({ getState, persistence }, edits) {
  const before = getState().pages;
  persistence.changeAll(edits);
  const undoEdits = undoEditsOf(edits, before, getState().pages);
  return undoEdits.length > 0 ? () => void persistence.changeAll(undoEdits) : null;
}
