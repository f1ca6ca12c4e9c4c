// Joining another journal to one's own. Their records simply merge, but each has counted its debt
// from its own basis: the starting debts and the tracking start. A mix of the two would be wrong.
import { DEBT_KINDS } from '../domain/debt/debts.js';
import { isMarked } from '../domain/entries/entries.js';
import { SETTINGS_KEY, STARTING_DEBT_KEY, monthOfKey } from './keys.js';
import { editSetting, readChosenStart, readJournalIds, readSettings } from './kinds/settings.js';
import { editStartingDebt, readStartingDebts } from './kinds/startingDebts.js';
import { readMonth } from './monthEntries.js';
import { inTurn, mergeJournals, pageAt } from './pages.js';

/** @import { Pages } from './pages.js' */

/** @typedef {'own' | 'other'} Side */

/** @param {Pages} pages */
const basisOf = (pages) => ({
  startingDebts: readStartingDebts(pageAt(pages, STARTING_DEBT_KEY)),
  trackingStart: readSettings(pageAt(pages, SETTINGS_KEY)).trackingStart,
});

/** @param {Pages} own @param {Pages} other */
function haveMet(own, other) {
  const ownIds = readJournalIds(pageAt(own, SETTINGS_KEY));
  return readJournalIds(pageAt(other, SETTINGS_KEY)).some((id) => ownIds.includes(id));
}

/** Whether the user has done more than finish the guide. @param {Pages} pages */
const holdsSomething = (pages) =>
  readChosenStart(pageAt(pages, SETTINGS_KEY)) !== null ||
  Object.values(basisOf(pages).startingDebts).some((count) => count > 0) ||
  [...pages].some(([key, page]) => {
    const month = monthOfKey(key);
    return month !== null && readMonth(page, month).some(isMarked);
  });

/** @param {Pages} own @param {Pages} other */
const isSameBasis = (own, other) => JSON.stringify(basisOf(own)) === JSON.stringify(basisOf(other));

/** It needs only the other's settings and starting debts. @param {Pages} own @param {Pages} other */
export const mayNeedChoice = (own, other) =>
  !haveMet(own, other) && !isSameBasis(own, other) && holdsSomething(own);

/**
 * Whose basis the joined journal can take.
 * @param {Pages} own @param {Pages} other
 * @returns {Side[]} both if the user must choose, and none if the merge decides
 */
export function basisChoices(own, other) {
  if (haveMet(own, other) || mergeJournals(own, other) === own) return [];
  if (!holdsSomething(own)) return ['other'];
  return isSameBasis(own, other) || !holdsSomething(other) ? ['own'] : ['own', 'other'];
}

/** @param {Pages} own @param {Pages} other @param {Side | undefined} side Whose basis to keep.
 * @param {number} now @returns {Pages} */
export function joinJournals(own, other, side, now) {
  const merged = mergeJournals(own, other);
  if (!side) return merged;
  const { startingDebts, trackingStart } = basisOf(side === 'own' ? own : other);
  const keepDebts = inTurn(DEBT_KINDS.map((kind) => editStartingDebt(kind, startingDebts[kind])));
  const corrections = new Map([
    [STARTING_DEBT_KEY, keepDebts(pageAt(merged, STARTING_DEBT_KEY), now)],
  ]);
  if (trackingStart && trackingStart !== basisOf(merged).trackingStart) {
    const keepStart = editSetting('trackingStart', trackingStart);
    corrections.set(SETTINGS_KEY, keepStart(pageAt(merged, SETTINGS_KEY), now));
  }
  return mergeJournals(merged, corrections);
}
