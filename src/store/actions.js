import { monthOf } from '@ibadet/core/domain/calendar/days.js';
import { toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { fastOnExemptDay, isFastAllowed } from '@ibadet/core/domain/fasting/fasts.js';
import { offersCuma, withAllDue, withPart } from '@ibadet/core/domain/prayer/prayers.js';
import {
  CLEARED,
  DEVICE_KEY,
  SETTINGS_KEY,
  STARTING_DEBT_KEY,
  monthKey,
} from '@ibadet/core/journal/format.js';
import {
  editExempt,
  editFast,
  editMakeUp,
  editTicks,
  findMakeUpId,
} from '@ibadet/core/journal/monthPage.js';
import {
  selectDebts,
  selectEntry,
  selectPage,
  selectSettings,
  selectStartingDebts,
  selectTheme,
} from './selectors.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { DebtKind } from '@ibadet/core/domain/debt.js'
 * @import { FastStatus } from '@ibadet/core/domain/fasting/fasts.js'
 * @import { DuePrayer, Part, Ticks } from '@ibadet/core/domain/prayer/prayers.js'
 * @import { State } from './createStore.js'
 * @import { Edit } from '@ibadet/core/journal/pages.js'
 * @import { Gender, Theme } from '@ibadet/core/domain/preferences.js'
 */

/**
 * Everything that the user can do to the journal.
 * @param {object} tools
 * @param {() => State} tools.getState
 * @param {(key: string, edit: Edit) => boolean} tools.change
 * @param {() => Day} tools.readClock
 * @param {() => string} tools.makeId
 */
export function createActions({ getState, change, readClock, makeId }) {
  const settings = () => selectSettings(getState());

  /** @param {Day} day */
  const hijriOf = (day) => toHijri(day, settings().hijriOffset);

  /** @param {Day} day */
  const ticksOf = (day) => selectEntry(getState(), day).ticks;

  /** @param {Day} day @param {Edit} edit */
  const changeDay = (day, edit) => day <= getState().today && change(monthKey(monthOf(day)), edit);

  /** @param {Day} day @param {(ticks: Ticks) => Ticks} update */
  const changeTicks = (day, update) => changeDay(day, editTicks(day, update));

  /** A value equal to the one in force is not written, so no default is ever stored.
   * @param {string} key @param {string} field @param {string | number} value
   * @param {string | number | null} [inForce] */
  const setValue = (key, field, value, inForce) =>
    change(key, (page, put) => (value === inForce ? page : put(page, field, '', String(value))));

  /** @param {Gender} gender */
  const setGender = (gender) => setValue(SETTINGS_KEY, 'gender', gender);

  /** @param {string | null} city */
  const setCity = (city) =>
    setValue(SETTINGS_KEY, 'city', city ?? CLEARED, settings().city ?? CLEARED);

  /** @param {Day} day @param {FastStatus | null} status */
  function setFast(day, status) {
    const hijri = hijriOf(day);
    if (status === null) changeDay(day, editFast(day, null));
    else if (hijri && isFastAllowed(status, hijri))
      changeDay(day, editFast(day, { status, hijri }));
  }

  return {
    setGender,
    setCity,
    setFast,

    /** @param {Day} day @param {Part} part @param {boolean} ticked */
    setPart: (day, part, ticked) => changeTicks(day, (ticks) => withPart(ticks, part, ticked)),

    /** @param {Day} day @returns {Ticks} what it added, which `untick` takes back */
    tickAllDue(day) {
      const before = ticksOf(day);
      const withCuma = offersCuma(day, settings().gender);
      changeTicks(day, (ticks) => withAllDue(ticks, withCuma));
      return ticksOf(day) & ~before;
    },

    /** @param {Day} day @param {Ticks} added */
    untick: (day, added) => changeTicks(day, (ticks) => ticks & ~added),

    /** @param {Day} day @param {boolean} exempt */
    setExempt: (day, exempt) => changeDay(day, editExempt(day, exempt ? hijriOf(day) : null)),

    /** Records "Özel hâl" and a fast on one day.
     * @param {Day} day @param {FastStatus} status @param {boolean} completed */
    setExemptWithFast(day, status, completed) {
      changeDay(day, editExempt(day, hijriOf(day)));
      setFast(day, fastOnExemptDay(status, completed));
    },

    /** @param {DuePrayer} prayer @returns {boolean} false if nothing was owed */
    addMakeUp(prayer) {
      const today = readClock();
      if (selectDebts(getState())[prayer].owed === 0) return false;
      changeDay(today, editMakeUp(today, prayer, makeId(), 'made'));
      return true;
    },

    /** @param {DuePrayer} prayer */
    undoMakeUp(prayer) {
      const { today } = getState();
      const id = findMakeUpId(selectPage(getState(), monthKey(monthOf(today))), today, prayer);
      if (id) changeDay(today, editMakeUp(today, prayer, id, 'undone'));
    },

    /** @param {DebtKind} kind @param {number} count */
    setStartingDebt: (kind, count) =>
      setValue(STARTING_DEBT_KEY, kind, count, selectStartingDebts(getState())[kind]),

    /** @param {Day} day */
    setTrackingStart: (day) => setValue(SETTINGS_KEY, 'trackingStart', day),

    /** @param {number} offset */
    setHijriOffset: (offset) =>
      setValue(SETTINGS_KEY, 'hijriOffset', offset, settings().hijriOffset),

    /** @param {Theme} theme */
    setTheme: (theme) => setValue(DEVICE_KEY, 'theme', theme, selectTheme(getState())),

    /** @param {Gender} gender @param {string | null} city */
    finishGuide(gender, city) {
      setGender(gender);
      setCity(city);
      if (!settings().trackingStart) setValue(SETTINGS_KEY, 'guideFinishedOn', readClock());
      setValue(DEVICE_KEY, 'guideDone', 'true');
    },
  };
}
