/** @typedef {(typeof REMINDER_TYPES)[number]} ReminderType */
/** @typedef {keyof typeof DEFAULT_TIMES} TimeSetting */
/** Times are minutes since midnight. @typedef {Record<TimeSetting, number> & { typesOn: ReminderType[] }} ReminderSettings */

export const REMINDER_TYPES = /** @type {const} */ ([
  'evening',
  'morning',
  'friday',
  'night',
  'month',
]);

export const DEFAULT_TIMES = {
  eveningTime: 21 * 60,
  morningTime: 8 * 60,
  quietStart: 22 * 60 + 30,
  quietEnd: 5 * 60 + 30,
};
