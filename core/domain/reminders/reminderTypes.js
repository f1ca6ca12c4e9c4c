// Every type of reminder is a row here. The plan, the settings and the screen all go by this table.
import {
  evening,
  friday,
  isEveningAnswered,
  isMorningAnswered,
  month,
  morning,
  night,
  zakat,
} from './occasions.js';
import { sahur, vakit } from './vakitOccasions.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { Occasion } from './occasions.js'
 * @import { PlanInput } from './plan.js'
 * @import { TimedOccasion } from './vakitOccasions.js'
 */
/**
 * @typedef {object} ReminderRule
 * @property {(typeof REMINDER_GROUPS)[number]} group The `vakits` are off at first, need a place, and ignore quiet hours.
 * @property {(day: Day, input: PlanInput) => Occasion | TimedOccasion | null} occasionOn
 * @property {(day: Day, input: PlanInput, topic: string) => boolean} [isAnswered] What it asked for has been recorded.
 * @property {boolean} [isRare] A whole year of these is kept pending.
 */
/** @typedef {keyof typeof RULES} ReminderType */

export const REMINDER_GROUPS = /** @type {const} */ (['vakits', 'records', 'days']);

/** @satisfies {Record<string, ReminderRule>} */
const RULES = {
  sabah: { group: 'vakits', ...vakit('sabah') },
  ogle: { group: 'vakits', ...vakit('ogle') },
  ikindi: { group: 'vakits', ...vakit('ikindi') },
  aksam: { group: 'vakits', ...vakit('aksam') },
  yatsi: { group: 'vakits', ...vakit('yatsi') },
  sahur: { group: 'vakits', occasionOn: sahur },
  evening: { group: 'records', occasionOn: evening, isAnswered: isEveningAnswered },
  morning: { group: 'records', occasionOn: morning, isAnswered: isMorningAnswered },
  friday: { group: 'days', occasionOn: friday },
  night: { group: 'days', occasionOn: night, isRare: true },
  month: { group: 'days', occasionOn: month, isRare: true },
  zakat: { group: 'days', occasionOn: zakat, isRare: true },
};

/** @type {Record<ReminderType, ReminderRule>} */
export const REMINDER_RULES = RULES;

export const REMINDER_TYPES = /** @type {ReminderType[]} */ (Object.keys(RULES));

/** @param {ReminderType} type */
export const isTimed = (type) => REMINDER_RULES[type].group === 'vakits';
