import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { isCarriedOn, NO_EXEMPT_RECORD } from '@ibadet/core/domain/exemption/exemptDays.js';
import { dayPastLimit } from '@ibadet/core/domain/exemption/runs.js';
import { monthKey } from '@ibadet/core/journal/keys.js';
import { editExemption } from '@ibadet/core/journal/kinds/exemptions.js';
import { restoreVoidedFast, voidFast } from '@ibadet/core/journal/kinds/fasts.js';
import { selectEntry } from '../journal.js';
import { changeUndoably } from '../undo.js';
import { selectIsBeforeDawn } from './times.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { ExemptRecord, RunKind } from '@ibadet/core/domain/exemption/exemptDays.js'
 * @import { Time } from '@ibadet/core/domain/prayer/prayers.js'
 * @import { KeyEdit } from '../persistence/persistence.js'
 * @import { Undo } from '../undo.js'
 */
/** `night` is before the day's imsak, which is the yatsı of the day before.
 * @typedef {Time | 'night' | null} EdgeTime */
/** @typedef {{ began?: EdgeTime, ended?: EdgeTime, kind?: RunKind }} ExemptDetails */

/**
 * @param {Day} day
 * @param {Partial<ExemptRecord>} changes
 * @returns {KeyEdit}
 */
const record = (day, changes) => [monthKey(day), editExemption(day, changes)];

/**
 * @param {Day} day
 * @param {EdgeTime} time
 * @returns {KeyEdit[]}
 */
const endRun = (day, time) =>
  time === 'night'
    ? [record(addDays(day, -1), { ends: true, until: 'yatsi' }), record(day, NO_EXEMPT_RECORD)]
    : [record(day, { ends: true, until: time })];

/** @param {import('../createStore.js').Tools} tools */
export function exemptionActions(tools) {
  const { getState, readClock } = tools;
  /** @param {Day} day */
  const entryOn = (day) => selectEntry(getState(), day);

  /**
   * Today's begins a run, before imsak with last night's yatsı, or takes up again one that was ended since last night.
   * @param {Day} day
   * @returns {KeyEdit[]}
   */
  function turnOn(day) {
    if (day < getState().today) return [record(day, { marked: true, until: null })];
    const yesterday = addDays(day, -1);
    const { run, exemptRecord, exemptParts } = entryOn(yesterday);
    const reopened = { ends: false, until: null };
    if (run && exemptRecord?.ends && exemptRecord.until === 'yatsi' && day < dayPastLimit(run))
      return [record(yesterday, reopened), record(day, reopened)];
    if (selectIsBeforeDawn(getState()) && !run && exemptParts === 0)
      return [
        record(yesterday, { ...reopened, begins: 'period', from: 'yatsi' }),
        record(day, NO_EXEMPT_RECORD),
      ];
    return [record(day, entryOn(day).run ? reopened : { ...reopened, begins: 'period' })];
  }

  /**
   * @param {Day} day
   * @returns {KeyEdit[]}
   */
  function turnOff(day) {
    const state = getState();
    const { run } = entryOn(day);
    const ends = entryOn(day).exemptRecord?.ends ?? false;
    /** @type {KeyEdit[]} */
    const cleared = [
      record(day, { ...NO_EXEMPT_RECORD, ends }),
      [monthKey(day), restoreVoidedFast(day)],
    ];
    if (!run) return cleared;
    if (run.first < day) {
      const isNight = day === state.today && selectIsBeforeDawn(state);
      // Begun and ended in one night, it was a slip.
      if (
        isNight &&
        run.first === addDays(day, -1) &&
        entryOn(run.first).exemptRecord?.from === 'yatsi'
      )
        return [...cleared, record(run.first, NO_EXEMPT_RECORD)];
      return [...cleared, ...endRun(day, isNight ? 'night' : null)];
    }
    // Without its first day, the rest of the run still stands.
    const next = addDays(day, 1);
    return isCarriedOn(next, entryOn(next))
      ? [record(next, { begins: run.kind }), ...cleared]
      : cleared;
  }

  return {
    /**
     * @param {Day} day
     * @param {boolean} exempt
     * @param {{ voidsFast?: boolean }} [options]
     * @returns {Undo}
     */
    setExempt(day, exempt, { voidsFast } = {}) {
      if (day > readClock() || entryOn(day).exempt === exempt) return null;
      const edits = exempt ? turnOn(day) : turnOff(day);
      if (voidsFast) edits.push([monthKey(day), voidFast(day)]);
      return changeUndoably(tools, edits);
    },

    /**
     * Answers for a run that reached its limit.
     * @param {Day} day
     * @returns {Undo}
     */
    endLapsedRun: (day) => changeUndoably(tools, endRun(day, null)),

    /**
     * @param {Day} day
     * @param {ExemptDetails} details
     * @returns {Undo}
     */
    setExemptDetails(day, { began, ended, kind }) {
      const { run } = entryOn(day);
      /** @type {KeyEdit[]} */
      const edits = [];
      if (run && kind) edits.push(record(run.first, { begins: kind }));
      if (began === 'night' && run) {
        const earlier = { begins: kind ?? run.kind, ends: false, until: null };
        edits.push(
          record(addDays(day, -1), { ...earlier, from: 'yatsi' }),
          record(day, { begins: null, from: null }),
        );
      } else if (began !== undefined && began !== 'night') {
        edits.push(record(day, { from: began }));
      }
      if (ended !== undefined && run) edits.push(...endRun(day, ended));
      else if (ended !== undefined && ended !== 'night') edits.push(record(day, { until: ended }));
      return changeUndoably(tools, edits);
    },
  };
}
