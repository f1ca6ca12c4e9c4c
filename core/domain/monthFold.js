import { cachedRecently } from './cachePerInput.js';
import { entriesOf } from './entries.js';

/**
 * @import { Month } from './calendar/days.js'
 * @import { Journal, MonthEntries } from './entries.js'
 */

/**
 * Makes a fold over a journal's months that resumes at the first one to have changed. So a tick
 * costs one step, however many years lie before it.
 * @template Result
 * @param {Result} initial
 */
export function createMonthFold(initial) {
  /** @type {Map<string, { month: Month, entries: MonthEntries, result: Result }[]>} */
  const folds = new Map();

  /**
   * @param {Journal} journal @param {readonly Month[]} months In order.
   * @param {string} basis Names all else that `step` depends on.
   * @param {(before: Result, month: Month) => Result} step
   * @returns {readonly { month: Month, result: Result }[]} each month's result, until the next call
   */
  return function fold(journal, months, basis, step) {
    const steps = cachedRecently(folds, basis, () => []);
    const firstChanged = steps.findIndex(
      ({ month, entries }, place) =>
        month !== months[place] || entries !== entriesOf(journal, month),
    );
    if (firstChanged >= 0) steps.length = firstChanged;
    for (const month of months.slice(steps.length)) {
      const result = step(steps.length > 0 ? steps[steps.length - 1].result : initial, month);
      steps.push({ month, entries: entriesOf(journal, month), result });
    }
    return steps;
  };
}
