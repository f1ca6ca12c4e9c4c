import { PROVINCES } from './provinces.js';

/**
 * All that a place's times need, so that no list has to be loaded for them.
 * @typedef {object} Place
 * @property {string} city Its province's plate number, or `ABROAD`.
 * @property {string} name
 * @property {string} [region] The name of a district's province, or of a city's country.
 * @property {string} [country] The code of a country abroad.
 * @property {number} latitude
 * @property {number} longitude
 * @property {string} zone
 */

export const ABROAD = 'abroad';
export const TURKEY_ZONE = 'Europe/Istanbul';

/**
 * @param {string | null} city
 * @returns {Place | null} null abroad, or with no city chosen
 */
export function centreOf(city) {
  const province = PROVINCES.find(({ plate }) => plate === city);
  if (!province) return null;
  const { plate, ...centre } = province;
  return { city: plate, ...centre, zone: TURKEY_ZONE };
}

/**
 * @param {Place | null} a
 * @param {Place | null} b
 */
const isSamePlace = (a, b) => a?.name === b?.name && a?.latitude === b?.latitude;

const RECENT_COUNT = 3;

/**
 * The places to offer again once `left` has given way to `chosen`. A province that was only a step on the way
 * to one of its districts is not among them.
 * @param {readonly Place[]} recent
 * @param {Place | null} left
 * @param {Place | null} chosen
 */
export function recentAfter(recent, left, chosen) {
  const wasStep = !left || (!left.region && left.city === chosen?.city);
  return [...(wasStep ? [] : [left]), ...recent.filter((place) => !isSamePlace(place, left))]
    .filter((place) => !isSamePlace(place, chosen))
    .slice(0, RECENT_COUNT);
}
