import { isDay } from '../../domain/calendar/days.js';
import { PACES } from '../../domain/debt/kazaPlan.js';
import { ABROAD } from '../../domain/places/places.js';
import { PROVINCES } from '../../domain/places/provinces.js';
import { MEZHEPS } from '../../domain/settings/mezhep.js';
import { GENDERS } from '../../domain/settings/preferences.js';
import { defineField, oneOf } from '../fields.js';

/**
 * @import { Day } from '../../domain/calendar/days.js'
 * @import { Mezhep } from '../../domain/settings/mezhep.js'
 * @import { Gender } from '../../domain/settings/preferences.js'
 * @import { Page } from '../pages.js'
 */

/**
 * @typedef {object} Settings
 * @property {Gender | null} gender
 * @property {string | null} city A province's plate number, or `ABROAD`.
 * @property {Mezhep} mezhep
 * @property {Day | null} trackingStart
 * @property {number} kazaPace The days of kaza that the user means to pray each day.
 * @property {Day | null} leftOwedUntil Today does not ask again about blank days up to this one.
 */

/** @param {string} value */
export const isLikelyDay = (value) => /^(19|2[01])/.test(value) && isDay(value);

const FIELDS = {
  gender: defineField('gender', oneOf(GENDERS)),
  city: defineField('city', oneOf([...PROVINCES.map(({ plate }) => plate), ABROAD])),
  mezhep: defineField('mezhep', oneOf(MEZHEPS)),
  trackingStart: defineField('trackingStart', isLikelyDay),
  kazaPace: defineField('kazaPace', oneOf(PACES)),
  leftOwedUntil: defineField('leftOwedUntil', isLikelyDay),
};

/** The day on which a journal was begun, under that journal's id. Merged journals have several. */
const BEGUN = defineField('begun', isLikelyDay);

/**
 * @param {Page} page
 * @returns {Day | null} the start that the user set, if any
 */
export const readChosenStart = (page) => FIELDS.trackingStart.read(page);

/**
 * @param {Page} page
 * @returns {Settings}
 */
export function readSettings(page) {
  const [firstBegun = null] = BEGUN.list(page)
    .map(({ value }) => value)
    .sort();
  return {
    gender: /** @type {Gender | null} */ (FIELDS.gender.read(page)),
    city: FIELDS.city.read(page),
    mezhep: /** @type {Mezhep} */ (FIELDS.mezhep.read(page) ?? MEZHEPS[0]),
    trackingStart: readChosenStart(page) ?? firstBegun,
    kazaPace: Number(FIELDS.kazaPace.read(page) ?? PACES[0]),
    leftOwedUntil: FIELDS.leftOwedUntil.read(page),
  };
}

/**
 * The ids of the journals that have been merged into this one, and its own.
 * @param {Page} page
 */
export const readJournalIds = (page) => BEGUN.list(page).map(({ id }) => id);

/**
 * @param {keyof Settings} name
 * @param {string | null} value
 */
export const editSetting = (name, value) => FIELDS[name].set(value);

/**
 * @param {string} journalId
 * @param {Day} day
 */
export const beginJournal = (journalId, day) => BEGUN.set(day, journalId);
