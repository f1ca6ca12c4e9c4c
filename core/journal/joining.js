// Joining another journal to one's own. Their records simply merge. But each has counted its debt
// from its own starting debts and tracking start, and those two are settled here, one by one.
import { DEBT_KINDS } from '../domain/debt/debts.js';
import { isMarked } from '../domain/entries/entries.js';
import { summariseJournal } from '../domain/entries/journalSummary.js';
import { isJournalKey, monthOfKey, SETTINGS_KEY, STARTING_DEBT_KEY } from './keys.js';
import { readPeriods } from './kinds/periods.js';
import { editReplaced } from './kinds/replaced.js';
import { editSetting, readChosenStart, readJournalIds, readSettings } from './kinds/settings.js';
import { editStartingDebt, readStartingDebts } from './kinds/startingDebts.js';
import { readMonth, readRecordedDays } from './monthEntries.js';
import { inTurn, mergeJournals, pageAt, readRecords } from './pages.js';

/**
 * @import { Day } from '../domain/calendar/days.js'
 * @import { Replaced } from './kinds/replaced.js'
 * @import { Pages } from './pages.js'
 */

/** @typedef {'own' | 'other'} Side */
/** @typedef {'debts' | 'start'} Topic */
/** Whose figures hold, for each topic that the user was asked about. @typedef {Partial<Record<Topic, Side>>} Choice */

/** @param {Pages} pages */
const debtsOf = (pages) => readStartingDebts(pageAt(pages, STARTING_DEBT_KEY));

/** @param {Pages} pages */
const startOf = (pages) => readSettings(pageAt(pages, SETTINGS_KEY)).trackingStart;

/** @param {Pages} pages */
const hasChosenStart = (pages) => readChosenStart(pageAt(pages, SETTINGS_KEY)) !== null;

/**
 * @param {Pages} own
 * @param {Pages} other
 */
export function haveMet(own, other) {
  const ownIds = readJournalIds(pageAt(own, SETTINGS_KEY));
  return readJournalIds(pageAt(other, SETTINGS_KEY)).some((id) => ownIds.includes(id));
}

/**
 * Whether it holds no record of any kind, beyond what the guide asks.
 * @param {Pages} pages
 */
export const isEmptyJournal = (pages) =>
  !hasChosenStart(pages) &&
  [...pages].every(
    ([key, page]) =>
      !isJournalKey(key) ||
      key === SETTINGS_KEY ||
      [...page.keys()].every((field) => readRecords(page, field).every(({ value }) => !value)),
  );

/**
 * Whether the user has begun to count a debt with it.
 * @param {Pages} pages
 */
const isInUse = (pages) =>
  hasChosenStart(pages) ||
  Object.values(debtsOf(pages)).some((count) => count > 0) ||
  [...pages].some(([key, page]) => {
    const month = monthOfKey(key);
    return month !== null && readMonth(page, month).some(isMarked);
  }) ||
  readPeriods(pages).length > 0;

/**
 * If not, the other's settings and starting debts are enough to join it.
 * @param {Pages} own
 * @param {Pages} other
 */
export const mayNeedChoice = (own, other) => !haveMet(own, other) && isInUse(own);

/**
 * The tracking start of the joined journal.
 * @param {Pages} own
 * @param {Pages} other
 * @returns {{ start: Day | null } | null} null if only the user can say
 */
function settleStart(own, other) {
  const [ownStart, otherStart] = [startOf(own), startOf(other)];
  if (!ownStart || !otherStart || ownStart === otherStart) return { start: ownStart ?? otherStart };
  // An unused journal's early beginning would only add blank days to the debt.
  if (!isInUse(own)) return { start: otherStart };
  if (!isInUse(other)) return { start: ownStart };
  if (hasChosenStart(own) && hasChosenStart(other)) return null;
  if (!hasChosenStart(own) && !hasChosenStart(other))
    return { start: ownStart < otherStart ? ownStart : otherStart };

  const [chosen, unchosen] = hasChosenStart(own) ? [ownStart, other] : [otherStart, own];
  const firstRecord = summariseJournal(readRecordedDays(unchosen)).span?.first;
  return firstRecord && firstRecord < chosen ? null : { start: chosen };
}

/**
 * @param {Pages} pages
 * @param {Replaced} figures
 * @param {number} now
 * @returns {Pages}
 */
function withFigures(pages, { trackingStart, ...debts }, now) {
  const setDebts = inTurn(DEBT_KINDS.map((kind) => editStartingDebt(kind, debts[kind] ?? 0)));
  const changed = new Map([[STARTING_DEBT_KEY, setDebts(pageAt(pages, STARTING_DEBT_KEY), now)]]);
  if (trackingStart && trackingStart !== startOf(pages)) {
    const setStart = editSetting('trackingStart', trackingStart);
    changed.set(SETTINGS_KEY, setStart(pageAt(pages, SETTINGS_KEY), now));
  }
  return mergeJournals(pages, changed);
}

/**
 * What the user must be asked before two journals are joined, and the join itself.
 *
 * With 700 sabah here, and 1,000 sabah and 30 fasts there, only the sabah is in dispute. Choosing
 * `own` gives 700 sabah and 30 fasts, and keeps the 1,000 as replaced.
 * @param {Pages} own
 * @param {Pages} other
 * @returns {{ disputes: Record<Side, Replaced>, topics: Topic[], join: (choice: Choice, now: number, id: string) => Pages }}
 */
export function planJoin(own, other) {
  const merged = mergeJournals(own, other);
  /** @type {Record<Side, Replaced>} */
  const disputes = { own: {}, other: {} };
  if (merged === own || haveMet(own, other)) return { disputes, topics: [], join: () => merged };

  /** @type {Replaced} */
  const agreed = {};
  const [ownDebts, otherDebts] = [debtsOf(own), debtsOf(other)];
  for (const kind of DEBT_KINDS) {
    const [ours, theirs] = [ownDebts[kind], otherDebts[kind]];
    if (ours && theirs && ours !== theirs)
      [disputes.own[kind], disputes.other[kind]] = [ours, theirs];
    else agreed[kind] = ours || theirs;
  }
  /** @type {Topic[]} */
  const topics = Object.keys(disputes.own).length > 0 ? ['debts'] : [];
  const settled = settleStart(own, other);
  if (settled) agreed.trackingStart = settled.start ?? undefined;
  else {
    topics.push('start');
    disputes.own.trackingStart = startOf(own) ?? undefined;
    disputes.other.trackingStart = startOf(other) ?? undefined;
  }

  /**
   * The disputed figures of the sides that won, or of those that lost.
   * @param {Choice} choice
   * @param {boolean} won
   */
  function figuresOf(choice, won) {
    /** @param {Topic} topic */
    const sideOf = (topic) => disputes[(choice[topic] === 'own') === won ? 'own' : 'other'];
    const { trackingStart } = sideOf('start');
    return { ...sideOf('debts'), ...(trackingStart && { trackingStart }) };
  }

  return {
    disputes,
    topics,
    join(choice, now, id) {
      const joined = withFigures(merged, { ...agreed, ...figuresOf(choice, true) }, now);
      if (topics.length === 0) return joined;
      const keepLosers = editReplaced(id, figuresOf(choice, false));
      return new Map(joined).set(SETTINGS_KEY, keepLosers(pageAt(joined, SETTINGS_KEY), now));
    },
  };
}
