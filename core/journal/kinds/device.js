// What belongs to one phone or browser, and never travels.
import { THEMES } from '../../domain/settings/preferences.js';
import { defineField, oneOf } from '../fields.js';
import { readValue, setValue } from '../pages.js';
import { DEFAULT_VALUE } from '../tables.js';

/**
 * @import { Theme } from '../../domain/settings/preferences.js'
 * @import { Page } from '../pages.js'
 */

/** A writer's id starts with its phone's, which is how "Geri al" finds the phone's own make-ups. */
export const DEVICE_ID_LENGTH = 3;

/** What Today offers once. @typedef {(typeof OFFERS)[number]} Offer */
const OFFERS = /** @type {const} */ (['estimate', 'reminders']);

export const DEVICE_FIELDS = {
  answered: defineField({ id: oneOf(OFFERS) }),
  theme: defineField({ value: oneOf(THEMES) }),
  guideDone: defineField({ value: 'true' }),
  deviceId: defineField({ value: `[\\w~]{${DEVICE_ID_LENGTH}}` }),
};

/** @param {Page} page */
export const readDevice = (page) => ({
  theme: /** @type {Theme} */ (readValue(page, 'theme') ?? 'system'),
  guideDone: readValue(page, 'guideDone') !== null,
  deviceId: readValue(page, 'deviceId'),
  openOffers: OFFERS.filter((offer) => !readValue(page, 'answered', offer)),
});

/** @param {Theme} theme */
export const editTheme = (theme) => setValue('theme', '', theme === 'system' ? null : theme);

export const markGuideDone = setValue('guideDone', '', 'true');

/** @param {string} id */
export const editDeviceId = (id) => setValue('deviceId', '', id);

/** @param {Offer} offer */
export const markAnswered = (offer) => setValue('answered', offer, DEFAULT_VALUE);
