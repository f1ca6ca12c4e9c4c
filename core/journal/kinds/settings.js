import { isDay } from '../../domain/calendar/days.js';
import { PACES } from '../../domain/debt/kazaPlan.js';
import { ABROAD, PROVINCES } from '../../domain/prayer/provinces.js';
import { GENDERS } from '../../domain/settings/preferences.js';
import { defineField, oneOf } from '../fields.js';
import { readRecords, readValue, setValue } from '../pages.js';

/**
 * @import { Day } from '../../domain/calendar/days.js'
 * @import { Gender } from '../../domain/settings/preferences.js'
 * @import { Page } from '../pages.js'
 */

/**
 * @typedef {object} Settings
 * @property {Gender | null} gender
 * @property {string | null} city A province's plate number, or `ABROAD`.
 * @property {Day | null} trackingStart
 * @property {number} kazaPace The days of kaza that the user means to pray each day.
 * @property {Day | null} leftOwedUntil Today does not ask again about blank days up to this one.
 */

const DAY = { value: '(?:19|2[01])\\d\\d-\\d\\d-\\d\\d', accepts: isDay };

export const SETTINGS_FIELDS = {
  gender: defineField({ value: oneOf(GENDERS) }),
  city: defineField({ value: oneOf([...PROVINCES.map(({ plate }) => plate), ABROAD]) }),
  trackingStart: defineField(DAY),
  kazaPace: defineField({ value: oneOf(PACES) }),
  leftOwedUntil: defineField(DAY),
  // The day on which a journal was begun, under that journal's id. Merged journals have several.
  begun: defineField({ ...DAY, id: '[\\w~]{6,9}', clearable: false }),
};

/** @param {Page} page @returns {Day | null} the start that the user set, if any */
export const readChosenStart = (page) => readValue(page, 'trackingStart');

/** @param {Page} page @returns {Settings} */
export function readSettings(page) {
  const [firstBegun = null] = readRecords(page, 'begun')
    .map(({ value }) => value)
    .sort();
  return {
    gender: /** @type {Gender | null} */ (readValue(page, 'gender')),
    city: readValue(page, 'city'),
    trackingStart: readChosenStart(page) ?? firstBegun,
    kazaPace: Number(readValue(page, 'kazaPace') ?? PACES[0]),
    leftOwedUntil: readValue(page, 'leftOwedUntil'),
  };
}

/** The ids of the journals that have been merged into this one, and its own. @param {Page} page */
export const readJournalIds = (page) => readRecords(page, 'begun').map(({ id }) => id);

/** @param {keyof Settings} name @param {string | null} value */
export const editSetting = (name, value) => setValue(name, '', value);

/** @param {string} journalId @param {Day} day */
export const beginJournal = (journalId, day) => setValue('begun', journalId, day);
