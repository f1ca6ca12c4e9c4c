// "Özel hâl" is an interval of vakits. The one in which it begins is not owed, and the one in which it
// ends is the first that is.
import { toDayNumber } from '../calendar/days.js';
import { dayNumberOf, SLOTS } from '../prayer/vakits.js';
import { PERIOD_LIMITS } from '../settings/mezhep.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { Vakit } from '../prayer/vakits.js'
 * @import { Mezhep } from '../settings/mezhep.js'
 */
/** @typedef {(typeof PERIOD_KINDS)[number]} PeriodKind */
/**
 * @typedef {object} Interval
 * @property {Vakit} from
 * @property {Vakit | null} until Null while no end has been named.
 * @property {PeriodKind} kind
 * @property {Mezhep} mezhep The one under which it began.
 * @property {boolean} keepsFirstFast It began after that day's iftar.
 */
/** A record, or the days that release 0.2.0 stored it on. @typedef {{ key: string, id: string } | { first: Day, last: Day }} Source */
/** As it is stored. @typedef {Interval & { sources: Source[], endStamp: number }} Period */

export const PERIOD_KINDS = /** @type {const} */ (['period', 'postnatal']);

/** @param {Pick<Interval, 'kind' | 'mezhep'>} period */
export const limitOf = ({ kind, mezhep }) => PERIOD_LIMITS[mezhep][kind];

/**
 * The end of its `count`th day.
 * @param {Pick<Interval, 'from'>} period
 * @param {number} count
 * @returns {Vakit}
 */
export const endOfDay = ({ from }, count) => (dayNumberOf(from) + count) * SLOTS.length - 1;

/**
 * With no end, it excuses the days of its limit and no more.
 * @param {Interval} period
 */
export const reachOf = (period) => period.until ?? endOfDay(period, limitOf(period));

/**
 * Ten days from an ikindi end at the eleventh day's ikindi.
 * @param {Interval} period
 * @returns {Vakit}
 */
export const latestEndOf = (period) => period.from + limitOf(period) * SLOTS.length;

/**
 * @param {Interval} period
 * @param {Day} day
 * @returns {number} 1 on its first day
 */
export const dayInPeriod = ({ from }, day) => toDayNumber(day) - dayNumberOf(from) + 1;

/** @param {Interval} period */
export const lengthOf = (period) => dayNumberOf(reachOf(period)) - dayNumberOf(period.from) + 1;

/**
 * Release 0.2.0 stored it, and it has not been edited since.
 * @param {Period} period
 */
export const isFromOldRelease = ({ sources }) => sources.every((source) => 'first' in source);

/** @param {Interval[]} periods */
export const longerKindOf = (periods) =>
  periods.some(({ kind }) => kind === 'postnatal') ? 'postnatal' : 'period';

/**
 * Two phones may each have recorded one period. It has the earliest beginning and the end that was
 * edited last.
 * @param {Period[]} recorded In the same order on every phone.
 * @returns {Period[]} in order
 */
export function joinOverlaps(recorded) {
  /** @type {Period[]} */
  const periods = [];
  for (const period of [...recorded].sort((a, b) => a.from - b.from)) {
    const earlier = periods.at(-1);
    if (!earlier || reachOf(earlier) <= period.from) {
      periods.push(period);
      continue;
    }
    const { until, endStamp } = period.endStamp > earlier.endStamp ? period : earlier;
    const sources = [...earlier.sources, ...period.sources];
    const kind = longerKindOf([earlier, period]);
    periods[periods.length - 1] = { ...earlier, until, endStamp, kind, sources };
  }
  return periods;
}

/**
 * The one that a day lies in, or on which it ended.
 * @param {Period[]} periods
 * @param {Day} day
 */
export function periodOn(periods, day) {
  const dayNumber = toDayNumber(day);
  const period = periods.findLast(({ from }) => dayNumberOf(from) <= dayNumber);
  return period && dayNumberOf(reachOf(period)) >= dayNumber ? period : null;
}

/**
 * @param {Interval} period
 * @param {Vakit} now
 */
export const hasLapsed = (period, now) => period.until === null && reachOf(period) < now;

/**
 * The one that reached its limit with no end. In release 0.2.0, beginning another settled that.
 * @param {Period[]} periods
 * @param {Vakit} now
 */
export const findLapsed = (periods, now) =>
  periods.findLast(
    (period) => hasLapsed(period, now) && (period === periods.at(-1) || !isFromOldRelease(period)),
  ) ?? null;
