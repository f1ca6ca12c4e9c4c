// Release 0.2.0 knows only the setting `city`. A place is kept beside it, and holds while that is its city.
import { centreOf } from '../../domain/places/places.js';
import { defineField } from '../fields.js';
import { isObject, parseJson } from '../json.js';
import { inTurn } from '../pages.js';
import { editSetting, readSettings } from './settings.js';

/**
 * @import { Place } from '../../domain/places/places.js'
 * @import { Page } from '../pages.js'
 */

/**
 * @param {unknown} place
 * @returns {place is Place}
 */
const isPlace = (place) =>
  isObject(place) &&
  [place.city, place.name, place.zone, place.region ?? '', place.country ?? ''].every(
    (text) => typeof text === 'string',
  ) &&
  [place.latitude, place.longitude].every(
    (angle) => typeof angle === 'number' && Math.abs(angle) <= 180,
  );

const PLACE = defineField('place', (text) => isPlace(parseJson(text)));
const RECENT = defineField('recentPlaces');
const SETTLED_ZONES = defineField('settledZones');

/**
 * @param {Page} page The one at `SETTINGS_KEY`.
 * @returns {Place | null} null if only a province was ever chosen
 */
export function readChosenPlace(page) {
  const place = parseJson(PLACE.read(page));
  return isPlace(place) && place.city === readSettings(page).city ? place : null;
}

/** @param {Page} page */
export const readPlace = (page) => readChosenPlace(page) ?? centreOf(readSettings(page).city);

/**
 * @param {string | null} city
 * @param {Place | null} place
 */
export const editPlace = (city, place) =>
  inTurn([editSetting('city', city), PLACE.set(place && JSON.stringify(place))]);

/** @param {Page} page The one at `DEVICE_KEY`. */
export function readDevicePlaces(page) {
  const recent = parseJson(RECENT.read(page));
  return {
    recent: Array.isArray(recent) ? recent.filter(isPlace) : [],
    /** The device's zone and the place's, if the user has said that they may differ. */
    settledZones: SETTLED_ZONES.read(page),
  };
}

/** @param {Place[]} places */
export const editRecentPlaces = (places) =>
  RECENT.set(places.length > 0 ? JSON.stringify(places) : null);

/** @param {string | null} zones */
export const editSettledZones = (zones) => SETTLED_ZONES.set(zones);
