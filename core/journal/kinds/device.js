// What belongs to one phone or browser, and never travels.
import { THEMES } from '../../domain/preferences.js';
import { defineField, oneOf } from '../fields.js';
import { readValue, setValue } from '../pages.js';

/**
 * @import { Theme } from '../../domain/preferences.js'
 * @import { Page } from '../pages.js'
 */

/** A writer's id starts with its phone's, which is how "Geri al" finds the phone's own make-ups. */
export const DEVICE_ID_LENGTH = 3;

export const DEVICE_FIELDS = {
  theme: defineField({ value: oneOf(THEMES) }),
  guideDone: defineField({ value: 'true' }),
  deviceId: defineField({ value: `[\\w~]{${DEVICE_ID_LENGTH}}` }),
};

/** @param {Page} page */
export const readDevice = (page) => ({
  theme: /** @type {Theme} */ (readValue(page, 'theme') ?? 'system'),
  guideDone: readValue(page, 'guideDone') !== null,
  deviceId: readValue(page, 'deviceId'),
});

/** @param {Theme} theme */
export const editTheme = (theme) => setValue('theme', '', theme === 'system' ? null : theme);

export const markGuideDone = setValue('guideDone', '', 'true');

/** @param {string} id */
export const editDeviceId = (id) => setValue('deviceId', '', id);
