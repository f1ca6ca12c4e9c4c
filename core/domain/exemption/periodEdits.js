// The one way in which "Özel hâl" changes. Every control says what the user wishes, and is told what
// would be stored and what she must be asked first. Her answer is added to the wish.
import { entryOf } from '../entries/entries.js';
import { isFasted } from '../fasting/fasts.js';
import { dayNumberOf, dayOfVakit } from '../prayer/vakits.js';
import { daysOf } from './exemptDays.js';
import { endOfDay, hasLapsed, latestEndOf, limitOf, longerKindOf, reachOf } from './periods.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { Vakit } from '../prayer/vakits.js'
 * @import { Interval, Period, PeriodKind } from './periods.js'
 */
/**
 * @typedef {object} PeriodInput
 * @property {Period[]} periods
 * @property {import('../entries/entries.js').Journal} journal
 * @property {import('../settings/mezhep.js').Mezhep} mezhep
 * @property {Day} today
 * @property {Vakit} now Until imsak, it is yesterday's yatsı.
 */
/**
 * @typedef {object} Wish
 * @property {Vakit} from
 * @property {Vakit | null} until One that ends where it begins is removed.
 * @property {Period} [replaces] Without it, the wish only adds.
 * @property {PeriodKind} [kind]
 * @property {boolean} [mayBeRunning] She has named a past day, and not its end.
 * @property {boolean} [isSure] Though it is too near another.
 * @property {boolean} [keepsFirstFast]
 * @property {boolean} [voidsFasts]
 */
/**
 * @typedef {{ about: 'running' | 'postnatal' | 'tooLong' | 'tooNear' }
 *   | { about: 'fasts', hasFirst: boolean, laterDays: Day[] }} PeriodQuestion
 */
/** @typedef {{ period: Interval | null, replaced: Period[], question: PeriodQuestion | null }} PeriodPlan */

/** In both schools. */
export const SHORTEST_PURITY = 15;

/**
 * They overlap, or the later one lies within the earlier one's limit, and the gap is part of it.
 * @param {Interval} earlier
 * @param {Interval} later
 */
const areOne = (earlier, later) =>
  later.from < reachOf(earlier) ||
  (later.from <= endOfDay(earlier, limitOf(earlier)) &&
    (later.until ?? later.from) <= latestEndOf(earlier));

/**
 * @param {Interval} earlier
 * @param {Interval} later
 * @returns {Interval}
 */
function unite(earlier, later) {
  const isRunning =
    later.until === null || (earlier.until === null && later.until <= reachOf(earlier));
  const until = isRunning ? null : Math.max(reachOf(earlier), reachOf(later));
  return { ...earlier, until, kind: longerKindOf([earlier, later]) };
}

/**
 * With 1–4 January stored, a wish from the 6th with no end gives one period from the 1st with no end.
 * @param {Wish} wish
 * @param {PeriodInput} input
 */
function joinWish({ from, until, replaces, kind }, { periods, mezhep }) {
  /** @type {Interval} */
  let period = {
    from,
    until,
    kind: kind ?? replaces?.kind ?? 'period',
    mezhep: replaces?.mezhep ?? mezhep,
    keepsFirstFast: false,
  };
  const replaced = replaces ? [replaces] : [];
  // By their beginnings, since a sync may have read the periods afresh while she was asked.
  const others = periods.filter((other) => other.from !== replaces?.from);
  const earlier = others.filter((other) => other.from <= from).reverse();
  for (const other of [...earlier, ...others.filter((other) => other.from > from)]) {
    const [first, second] = other.from <= period.from ? [other, period] : [period, other];
    if (!areOne(first, second)) continue;
    period = unite(first, second);
    replaced.push(other);
  }
  return { period, replaced, others: others.filter((other) => !replaced.includes(other)) };
}

/**
 * @param {Interval} period
 * @param {Interval[]} others
 */
const isTooNear = (period, others) =>
  others.some((other) => {
    const [earlier, later] = other.from < period.from ? [other, period] : [period, other];
    return dayNumberOf(later.from) - dayNumberOf(reachOf(earlier)) < SHORTEST_PURITY;
  });

/**
 * Release 0.2.0 took ranges of any length, and those can still be shortened.
 * @param {Interval} period
 * @param {Period[]} replaced
 */
const isTooLong = (period, replaced) =>
  reachOf(period) > latestEndOf(period) &&
  !replaced.some(
    (old) => old.kind === period.kind && old.from <= period.from && reachOf(old) >= reachOf(period),
  );

/**
 * @param {Wish} wish
 * @param {ReturnType<typeof joinWish>} joined
 * @param {PeriodInput} input
 * @returns {PeriodQuestion | null}
 */
function questionFor(wish, { period, replaced, others }, { journal, today, now }) {
  if (isTooLong(period, replaced)) {
    const fitsPostnatal = !wish.kind && !isTooLong({ ...period, kind: 'postnatal' }, []);
    return { about: fitsPostnatal ? 'postnatal' : 'tooLong' };
  }
  const couldRun =
    period.until === wish.until &&
    !hasLapsed({ ...period, until: null }, now) &&
    others.every(({ from }) => from < period.from);
  if (wish.mayBeRunning && couldRun) return { about: 'running' };
  const wasTooNear = replaced.some((old) => isTooNear(old, others));
  if (!wish.isSure && !wasTooNear && isTooNear(period, others)) return { about: 'tooNear' };

  const voided = daysOf(period, today)
    .filter(({ day, exemptFromFast }) => exemptFromFast && isFasted(entryOf(journal, day).fast))
    .map(({ day }) => day);
  const laterDays = voided.filter((day) => day !== dayOfVakit(period.from));
  return voided.length > 0 && !wish.voidsFasts
    ? { about: 'fasts', hasFirst: laterDays.length < voided.length, laterDays }
    : null;
}

/**
 * @param {Wish} wish
 * @param {PeriodInput} input
 * @returns {PeriodPlan}
 */
export function planPeriod(wish, input) {
  if (wish.until !== null && wish.until <= wish.from)
    return { period: null, replaced: wish.replaces ? [wish.replaces] : [], question: null };

  const joined = joinWish(wish, input);
  const { replaced } = joined;
  const firstDay = dayOfVakit(joined.period.from);
  // A fast that stands on a stored period's first day has been asked about already.
  const { fast, exemptFromFast } = entryOf(input.journal, firstDay);
  const wasKept = replaced.some(
    (old) =>
      dayOfVakit(old.from) === firstDay &&
      (old.keepsFirstFast || (exemptFromFast && isFasted(fast))),
  );
  const period = { ...joined.period, keepsFirstFast: wish.keepsFirstFast ?? wasKept };
  return { period, replaced, question: questionFor(wish, { ...joined, period }, input) };
}
