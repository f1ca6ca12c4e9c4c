/** @typedef {(typeof GENDERS)[number]} Gender */
/** @typedef {(typeof THEMES)[number]} Theme */
/** @typedef {(typeof HIJRI_OFFSETS)[number]} HijriOffset Days added to the Hijri date. */
/** @typedef {(typeof HIJRI_TABLES)[number]} HijriTable */

export const GENDERS = /** @type {const} */ (['male', 'female']);
export const THEMES = /** @type {const} */ (['system', 'light', 'dark']);
export const HIJRI_TABLES = /** @type {const} */ (['diyanet', 'ummAlQura']);
export const HIJRI_OFFSETS = /** @type {const} */ ([-1, 0, 1]);
