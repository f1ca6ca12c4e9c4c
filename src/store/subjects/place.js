import { TURKEY_OFFSET } from '@ibadet/core/domain/calendar/days.js';
import { centreOf, recentAfter, TURKEY_ZONE } from '@ibadet/core/domain/places/places.js';
import { DEVICE_KEY, SETTINGS_KEY } from '@ibadet/core/journal/keys.js';
import {
  editPlace,
  editRecentPlaces,
  editSettledZones,
  readDevicePlaces,
  readPlace,
} from '@ibadet/core/journal/kinds/place.js';
import { inTurn } from '@ibadet/core/journal/pages.js';
import { createSelector, lruMemoize } from 'reselect';
import { shallow } from 'zustand/vanilla/shallow';
import { pageSelector } from '../journal.js';

/**
 * @import { Place } from '@ibadet/core/domain/places/places.js'
 * @import { State, StateApi, Tools } from '../createStore.js'
 */

/** The same object while the place is the same, so that its times are kept. */
const samePlace = lruMemoize((/** @type {Place | null} */ place) => place, shallow);

export const selectPlace = pageSelector(SETTINGS_KEY, (page) => samePlace(readPlace(page)));

export const selectDevicePlaces = pageSelector(DEVICE_KEY, readDevicePlaces);

/** The place's offset from UTC at an instant. Turkey's needs no look-up, which would slow the start. */
export const selectPlaceOffset = createSelector(
  [selectPlace, (/** @type {State} */ state) => state.offsetIn],
  (place, offsetIn) => (/** @type {number} */ instant) =>
    place && (place.zone === TURKEY_ZONE ? TURKEY_OFFSET : offsetIn(place.zone, instant)),
);

/**
 * Null unless the two differ.
 * @param {string | null} zone The device's.
 * @param {Place | null} place
 */
const differingZones = (zone, place) =>
  zone && place && zone !== place.zone ? `${zone} ${place.zone}` : null;

/**
 * The device is in another zone than the place, and the user has not said why.
 * @param {State} state
 */
export function selectMayHaveTravelled(state) {
  const zones = differingZones(state.zone, selectPlace(state));
  return zones !== null && zones !== selectDevicePlaces(state).settledZones;
}

/**
 * @param {Tools} tools
 * @param {string | null} city
 * @param {Place | null} [place] By default, the province's centre.
 */
export function setPlace({ getState, change }, city, place = centreOf(city)) {
  const before = getState();
  if (!change(SETTINGS_KEY, editPlace(city, place)) || before.locked[DEVICE_KEY]) return;
  const recent = recentAfter(selectDevicePlaces(before).recent, selectPlace(before), place);
  change(
    DEVICE_KEY,
    inTurn([editRecentPlaces(recent), editSettledZones(differingZones(before.zone, place))]),
  );
}

/**
 * @param {Tools} tools
 * @param {StateApi['subscribe']} subscribe
 */
export function placeActions(tools, subscribe) {
  const { getState, change } = tools;

  // An answer lasts for one stay, so the next journey is asked about again.
  subscribe((state, before) => {
    if (state.status !== 'ready' || (state.zone === before.zone && before.status === 'ready'))
      return;
    const { settledZones } = selectDevicePlaces(state);
    if (settledZones && settledZones !== differingZones(state.zone, selectPlace(state)))
      change(DEVICE_KEY, editSettledZones(null));
  });

  return {
    /**
     * @param {string | null} city
     * @param {Place | null} [place]
     */
    setCity: (city, place) => setPlace(tools, city, place),

    /** Keeps the place, though the device is in another zone. */
    keepPlace: () =>
      change(
        DEVICE_KEY,
        editSettledZones(differingZones(getState().zone, selectPlace(getState()))),
      ),
  };
}
