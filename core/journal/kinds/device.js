// What belongs to one phone or browser, and never travels.
import { THEMES } from '../../domain/settings/preferences.js';
import { defineField, flagOf, isFlag, oneOf } from '../fields.js';

/**
 * @import { Theme } from '../../domain/settings/preferences.js'
 * @import { Page } from '../pages.js'
 */

/** A writer's id starts with its phone's, which is how "Geri al" finds the phone's own make-ups. */
export const DEVICE_ID_LENGTH = 3;

/** What Today offers once. @typedef {(typeof OFFERS)[number]} Offer */
const OFFERS = /** @type {const} */ ([
  'estimate',
  'place',
  'reminders',
  'vakits',
  'exactAlarms',
  'safekeeping',
]);

const ANSWERED = defineField('answered', isFlag);
const THEME = defineField('theme', oneOf(THEMES));
const GUIDE_DONE = defineField('guideDone', oneOf(['true']));
const LOCK = defineField('lock', isFlag);
const DEVICE_ID = defineField('deviceId', (id) => /^[\w~]{3}$/.test(id));

/** @param {Page} page */
export const readDevice = (page) => ({
  theme: /** @type {Theme} */ (THEME.read(page) ?? 'system'),
  guideDone: GUIDE_DONE.read(page) !== null,
  hasLock: Boolean(LOCK.read(page)),
  deviceId: DEVICE_ID.read(page),
  openOffers: OFFERS.filter((offer) => !ANSWERED.read(page, offer)),
});

/** @param {Theme} theme */
export const editTheme = (theme) => THEME.set(theme === 'system' ? null : theme);

/** @param {boolean} isOn */
export const editLock = (isOn) => LOCK.set(flagOf(isOn));

export const markGuideDone = GUIDE_DONE.set('true');

/** @param {string} id */
export const editDeviceId = (id) => DEVICE_ID.set(id);

/** @param {Offer} offer */
export const markAnswered = (offer) => ANSWERED.set(flagOf(true), offer);
