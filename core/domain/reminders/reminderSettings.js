/** @typedef {keyof typeof DEFAULT_TIMES} TimeSetting Minutes since midnight. */
/** @typedef {keyof typeof LEADS} LeadSetting Minutes before a vakit. */
/** @typedef {Record<TimeSetting | LeadSetting, number> & { typesOn: import('./reminderTypes.js').ReminderType[] }} ReminderSettings */

export const DEFAULT_TIMES = {
  eveningTime: 21 * 60,
  morningTime: 8 * 60,
  quietStart: 22 * 60 + 30,
  quietEnd: 5 * 60 + 30,
};

/** Those that can be chosen. */
export const LEADS = {
  vakitLead: [0, 5, 10, 15, 20, 30, 45],
  sahurLead: [15, 30, 45, 60, 75, 90, 120],
};

export const DEFAULT_MINUTES = { ...DEFAULT_TIMES, vakitLead: 0, sahurLead: 45 };
