import { MINUTES_PER_DAY } from '../calendar/days.js';
import { MAX_TYPED_LENGTH, tidy } from './typedInput.js';

/** @typedef {'empty' | 'tooLong' | 'format' | 'noSuchTime'} TimeCause */

/**
 * Reads `21:00`, `21.00`, `2100`, `9:05` or `21`.
 * @param {string} typed
 * @returns {import('./typedInput.js').Parsed<number, TimeCause>} minutes since midnight
 */
export function parseTime(typed) {
  if (typed.length > MAX_TYPED_LENGTH) return { cause: 'tooLong' };
  const text = tidy(typed);
  if (text === '') return { cause: 'empty' };
  const found = /^(\d\d?)(?: ?[:.,]? ?(\d\d))?$/.exec(text);
  if (!found) return { cause: 'format' };
  const [hour, minute] = [Number(found[1]), Number(found[2] ?? 0)];
  const value = hour * 60 + minute;
  return minute > 59 || value > MINUTES_PER_DAY
    ? { cause: 'noSuchTime' }
    : { value: value % MINUTES_PER_DAY };
}
