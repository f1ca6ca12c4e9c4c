// The place's times, and what they make of the present.
import {
  addDays,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  toDayNumber,
} from '@ibadet/core/domain/calendar/days.js';
import { createTimetable } from '@ibadet/core/domain/prayer/prayerTimes.js';
import {
  minutesOfNightLeft,
  presentVakit,
  SAHUR_MINUTES,
  timeOfDay,
} from '@ibadet/core/domain/prayer/timeOfDay.js';
import { createSelector, lruMemoize } from 'reselect';
import { selectMayHaveTravelled, selectPlace, selectPlaceOffset } from './place.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { State } from '../createStore.js'
 */

export const selectTimetable = createSelector(
  [selectPlace, selectPlaceOffset],
  (place, offsetAt) => (place ? createTimetable(place, offsetAt) : null),
);

/**
 * @param {State} state
 * @param {Day} day
 */
export const selectTimes = (state, day) => selectTimetable(state)?.(day) ?? null;

/** Only the last is kept, or each minute would be kept for ever. */
const nowOf = lruMemoize(
  (/** @type {Day} */ today, /** @type {number} */ minute, /** @type {number} */ utcOffset) => ({
    today,
    minute,
    utcOffset,
  }),
);

/** @param {State} state */
export const selectNow = ({ today, minute, utcOffset }) => nowOf(today, minute, utcOffset);

/** Whether the place's clocks show the device's time. */
export const selectKeepsPlaceTime = createSelector(
  [selectNow, selectPlaceOffset],
  ({ today, minute, utcOffset }, offsetAt) =>
    offsetAt((toDayNumber(today) * MINUTES_PER_DAY + minute - utcOffset) * MS_PER_MINUTE) ===
    utcOffset,
);

export const selectTimeOfDay = createSelector(
  [selectNow, selectTimetable],
  (now, timetable) => timetable && timeOfDay(now, timetable),
);

/**
 * The vakit to mark among a day's cards.
 * @param {State} state
 * @param {Day} day
 */
export function selectCurrentTime(state, day) {
  const current = selectTimeOfDay(state)?.current;
  return current?.day === day && !selectMayHaveTravelled(state) ? current.time : null;
}

/** @param {State} state */
const selectLocalTimetable = (state) =>
  selectKeepsPlaceTime(state) ? selectTimetable(state) : null;

export const selectPresentVakit = createSelector([selectNow, selectLocalTimetable], presentVakit);

/** @param {State} state */
const selectNightLeft = (state) =>
  minutesOfNightLeft(selectNow(state), selectLocalTimetable(state));

/** @param {State} state */
export const selectIsBeforeDawn = (state) => selectNightLeft(state) > 0;

/**
 * The day whose prayers are being prayed, which until imsak is yesterday.
 * @param {State} state
 */
export const selectLivedDay = (state) =>
  selectIsBeforeDawn(state) ? addDays(state.today, -1) : state.today;

/**
 * The day whose fast is being marked, which from sahur on is the coming one.
 * @param {State} state
 */
export const selectFastDay = (state) =>
  selectNightLeft(state) > SAHUR_MINUTES ? addDays(state.today, -1) : state.today;
