import { isPlausibleToday } from '@ibadet/core/domain/entries/wrongClock.js';
import { DEVICE_KEY, SETTINGS_KEY } from '@ibadet/core/journal/keys.js';
import {
  DEVICE_ID_LENGTH,
  editDeviceId,
  editTheme,
  markAnswered,
  markGuideDone,
  readDevice,
} from '@ibadet/core/journal/kinds/device.js';
import { readChosenPlace } from '@ibadet/core/journal/kinds/place.js';
import { beginJournal, editSetting, readSettings } from '@ibadet/core/journal/kinds/settings.js';
import { pageSelector } from '../journal.js';
import { selectCalendar } from './calendar.js';
import { setPlace } from './place.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { Gender, Theme } from '@ibadet/core/domain/settings/preferences.js'
 * @import { State, Tools } from '../createStore.js'
 */

export const selectSettings = pageSelector(SETTINGS_KEY, readSettings);

const selectChosenPlace = pageSelector(SETTINGS_KEY, readChosenPlace);

export const selectDevice = pageSelector(DEVICE_KEY, readDevice);

/** @param {State} state */
export const selectTheme = (state) => selectDevice(state).theme;

/** @param {State} state */
export const selectDeviceId = (state) =>
  selectDevice(state).deviceId ?? state.launchId.slice(0, DEVICE_ID_LENGTH);

/** @param {State} state */
export const selectOpenOffers = (state) => selectDevice(state).openOffers;

/**
 * For a journal of release 0.2.0, which could name only a province or "Yurt dışı".
 * @param {State} state
 */
export const selectOffersPlace = (state) =>
  selectOpenOffers(state).includes('place') &&
  selectSettings(state).city !== null &&
  !selectChosenPlace(state);

/**
 * Finishing the guide writes two keys, so it shows until both are stored. If either exists but
 * cannot be read, this is no first launch.
 * @param {State} state */
export function selectNeedsGuide(state) {
  if (state.locked[DEVICE_KEY] || state.locked[SETTINGS_KEY]) return false;
  return !selectDevice(state).guideDone || !selectSettings(state).trackingStart;
}

/**
 * The device's id, which is stored when it is first needed.
 * @param {Tools} tools
 */
export function claimDeviceId({ getState, change }) {
  const deviceId = selectDeviceId(getState());
  if (!getState().locked[DEVICE_KEY]) change(DEVICE_KEY, editDeviceId(deviceId));
  return deviceId;
}

/**
 * A journal that was restored leaves the guide nothing to ask.
 * @param {Tools} tools
 */
export function skipAnsweredGuide({ getState, change }) {
  const { gender, trackingStart } = selectSettings(getState());
  if (gender && trackingStart && selectNeedsGuide(getState())) change(DEVICE_KEY, markGuideDone);
}

/** @param {Tools} tools */
export function settingsActions(tools) {
  const { getState, change, readClock, persistence, services } = tools;

  /** @param {Gender} gender */
  const setGender = (gender) => change(SETTINGS_KEY, editSetting('gender', gender));

  return {
    setGender,

    /**
     * @param {Day} day
     * @returns {Promise<boolean>} whether it is stored
     */
    setTrackingStart: async (day) =>
      change(SETTINGS_KEY, editSetting('trackingStart', day)) && persistence.actions.save(),

    /** @param {import('@ibadet/core/journal/kinds/device.js').Offer} offer */
    answerOffer: (offer) => change(DEVICE_KEY, markAnswered(offer)),

    /** @param {Theme} theme */
    setTheme: (theme) => change(DEVICE_KEY, editTheme(theme)),

    /**
     * @param {Gender} gender
     * @param {string | null} city
     * @param {import('@ibadet/core/domain/places/places.js').Place | null} [place]
     * @returns {boolean} false, with nothing stored, if the device's date cannot be right
     */
    finishGuide(gender, city, place) {
      const today = readClock();
      const isNew = !selectSettings(getState()).trackingStart;
      if (isNew && !isPlausibleToday(today, selectCalendar(getState()))) return false;
      setGender(gender);
      setPlace(tools, city, place);
      change(DEVICE_KEY, markAnswered('place'));
      if (isNew) change(SETTINGS_KEY, beginJournal(services.makeId(), today));
      change(DEVICE_KEY, markGuideDone);
      return true;
    },
  };
}
