// Random runs of what a user can do.
import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { FILL_KINDS } from '@ibadet/core/domain/entries/rangeFill.js';
import { editOf } from '@ibadet/core/domain/exemption/periodControls.js';
import { periodOn } from '@ibadet/core/domain/exemption/periods.js';
import { vakitAt } from '@ibadet/core/domain/prayer/vakits.js';
import { REMINDER_TYPES } from '@ibadet/core/domain/reminders/reminderTypes.js';
import * as fc from 'fast-check';
import { selectPeriods } from '../../src/store/journal.js';
import { PART } from './journal.js';

export const SEEDED = { seed: 1448, numRuns: 150 };

/** Runs start just before Ramazan 1448, and wander through it and across month ends. */
export const FIRST_DAY = '2027-01-28';

export const PRAYERS = ['sabah', 'ogle', 'ikindi', 'aksam', 'yatsi', 'vitir'];
const step = (type, fields) => fc.record({ type: fc.constant(type), ...fields });
const back = fc.oneof(fc.integer({ min: -1, max: 3 }), fc.integer({ min: 0, max: 45 }));
const prayer = fc.constantFrom(...PRAYERS.slice(0, 2), ...PRAYERS);

const time = fc.constantFrom(...PRAYERS.slice(0, 5));

export const anyStep = fc.oneof(
  step('part', { back, id: fc.constantFrom(...Object.keys(PART)), on: fc.boolean() }),
  step('all', { back }),
  step('fast', { back, status: fc.constantFrom('kept', 'missed', 'excused', 'madeUp', null) }),
  step('exempt', { back, on: fc.boolean() }),
  step('exempt', { back: fc.constant(0), on: fc.boolean() }),
  step('began', { back, time }),
  step('ended', { back, time }),
  step('postnatal', { back }),
  step('exemptRange', { back, length: fc.nat(12) }),
  step('mezhep', { mezhep: fc.constantFrom('hanafi', 'shafii') }),
  step('reminder', { name: fc.constantFrom(...REMINDER_TYPES), on: fc.boolean() }),
  step('tracking', { on: fc.boolean() }),
  step('typeMakeUps', { back, counts: fc.array(fc.nat(3), { minLength: 6, maxLength: 6 }) }),
  step('fill', { back, length: fc.nat(40), kind: fc.constantFrom(...FILL_KINDS) }),
  step('kazaDays', { days: fc.integer({ min: 1, max: 5 }) }),
  step('pastMakeUp', { back, prayer }),
  step('removeMakeUp', { back, prayer }),
  step('makeUp', { prayer }),
  step('undo', { prayer }),
  step('starting', { kind: fc.constantFrom(...PRAYERS, 'fast'), count: fc.nat(4) }),
  step('trackingStart', { back: fc.nat(45) }),
  step('offset', { offset: fc.constantFrom(-1, 0, 1) }),
  step('table', { table: fc.constantFrom('diyanet', 'ummAlQura') }),
  step('gender', { gender: fc.constantFrom('male', 'female') }),
  step('travel', { days: fc.integer({ min: -3, max: 9 }) }),
);

export const steps = fc.array(anyStep, { maxLength: 80, size: 'max' });

/** @returns what the action gives, which for a bulk one has its undo */
export function perform(journal, action) {
  const { today } = journal.state();
  const day = addDays(today, -(action.back ?? 0));
  const period = periodOn(journal.select(selectPeriods), day);
  const editPeriod = (changes) =>
    period && day <= today && journal.wishFor({ ...editOf(period), ...changes });
  return {
    began: () => editPeriod({ from: vakitAt(day, action.time) }),
    ended: () => editPeriod({ until: vakitAt(day, action.time) }),
    postnatal: () => editPeriod({ kind: 'postnatal' }),
    exemptRange: () => day <= today && journal.markExempt(addDays(day, -action.length), day),
    mezhep: () => journal.setMezhep(action.mezhep),
    reminder: () => journal.setReminderOn(action.name, action.on),
    tracking: () => journal.setTracking(action.on),
    typeMakeUps: () => journal.setMakeUps(day, action.counts),
    fill: () =>
      journal.fillRange({ first: addDays(day, -action.length), last: day, kind: action.kind }),
    kazaDays: () => journal.addDaysOfKaza(action.days),
    pastMakeUp: () => journal.addMakeUp(action.prayer, day),
    removeMakeUp: () => journal.removeMakeUp(action.prayer, day),
    part: () => journal.setPart(day, PART[action.id], action.on),
    all: () => journal.tickAllDue(day),
    fast: () => journal.setFast(day, action.status),
    exempt: () => journal.setExempt(day, action.on),
    makeUp: () => journal.addMakeUp(action.prayer),
    undo: () => journal.undoMakeUp(action.prayer),
    starting: () => journal.setStartingDebt(action.kind, action.count),
    trackingStart: () => journal.setTrackingStart(day),
    offset: () => journal.changeCalendar({ offset: action.offset }),
    table: () => journal.changeCalendar({ table: action.table }),
    gender: () => journal.setGender(action.gender),
    travel: () => journal.goTo(addDays(today, action.days)),
  }[action.type]();
}
