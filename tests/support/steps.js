// Random runs of what a user can do, and a naive model of what they should add up to.
import { addDays } from '@ibadet/core/domain/calendar/days.js';
import * as fc from 'fast-check';
import { PART } from './journal.js';

export const SEEDED = { seed: 1448, numRuns: 150 };

/** Runs start just before Ramazan 1448, and wander through it and across month ends. */
export const FIRST_DAY = '2027-01-28';

const PRAYERS = ['sabah', 'ogle', 'ikindi', 'aksam', 'yatsi', 'vitir'];
const step = (type, fields) => fc.record({ type: fc.constant(type), ...fields });
const back = fc.oneof(fc.integer({ min: -1, max: 3 }), fc.integer({ min: 0, max: 45 }));
const prayer = fc.constantFrom(...PRAYERS.slice(0, 2), ...PRAYERS);

export const steps = fc.array(
  fc.oneof(
    step('part', { back, id: fc.constantFrom(...Object.keys(PART)), on: fc.boolean() }),
    step('all', { back }),
    step('fast', { back, status: fc.constantFrom('kept', 'missed', 'excused', 'madeUp', null) }),
    step('exempt', { back, on: fc.boolean() }),
    step('makeUp', { prayer }),
    step('undo', { prayer }),
    step('starting', { kind: fc.constantFrom(...PRAYERS, 'fast'), count: fc.nat(4) }),
    step('trackingStart', { back: fc.nat(45) }),
    step('offset', { offset: fc.constantFrom(-1, 0, 1) }),
    step('table', { table: fc.constantFrom('diyanet', 'ummAlQura') }),
    step('gender', { gender: fc.constantFrom('male', 'female') }),
    step('travel', { days: fc.integer({ min: -3, max: 9 }) }),
  ),
  { maxLength: 80, size: 'max' },
);

export function perform(journal, action) {
  const { today } = journal.state();
  const day = addDays(today, -(action.back ?? 0));
  ({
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
  })[action.type]();
}

/** The rules as docs/rules.md words them, a day at a time, sharing no counting code with the app.
 * @param hijriOf The app's calendar, which has tests of its own. */
export function naiveModel(hijriOf) {
  let [today, start] = [FIRST_DAY, FIRST_DAY];
  const starting = {};
  const days = {};
  const on = (day) => (days[day] ??= { prayed: new Set(), makeUps: {}, fast: null, exempt: false });

  function isFeast(day) {
    const { month, date } = hijriOf(day);
    return (month === 10 && date === 1) || (month === 12 && date >= 10 && date <= 13);
  }

  function owed(kind) {
    const marked = [start, today, ...Object.keys(days)].sort();
    let count = starting[kind] ?? 0;
    for (let day = marked[0]; day <= addDays(today, 1); day = addDays(day, 1)) {
      const { prayed, makeUps, fast, exempt } = on(day);
      if (kind === 'fast') {
        const isRamazan = hijriOf(day).month === 9;
        if (fast === 'madeUp' && !isRamazan && !isFeast(day)) count = Math.max(0, count - 1);
        if (isRamazan && (fast ? ['missed', 'excused'].includes(fast) : exempt)) count++;
      } else {
        count = Math.max(0, count - (makeUps[kind] ?? 0));
        if (day >= start && day < today && !exempt && !prayed.has(kind)) count++;
      }
    }
    return count;
  }

  function tick(entry, { id, on: ticked }) {
    if (/Sunnah/.test(id)) return;
    const name = /cuma|ogle/.test(id) ? 'ogle' : id.replace('Farz', '');
    const noon = id === 'cuma' ? 'cuma' : 'ogleInstead';
    if (ticked && name === 'ogle') entry.noon = noon;
    if (ticked) entry.prayed.add(name);
    else if (name !== 'ogle' || id === 'ogleFarz' || entry.noon === noon) entry.prayed.delete(name);
  }

  let gender = 'male';
  function apply(action) {
    const day = addDays(today, -(action.back ?? 0));
    if (day > today) return;
    const entry = on(day);
    const made = entry.makeUps[action.prayer] ?? 0;
    ({
      part: () => tick(entry, action),
      all() {
        const isCuma = gender === 'male' && new Date(day).getUTCDay() === 5;
        if (!entry.prayed.has('ogle')) entry.noon = isCuma ? 'cuma' : 'ogleInstead';
        entry.prayed = new Set(PRAYERS);
      },
      fast() {
        if (isFeast(day) && ['kept', 'madeUp'].includes(action.status)) return;
        if (hijriOf(day).month === 9 && action.status === 'madeUp') return;
        entry.fast = action.status;
      },
      exempt: () => (entry.exempt = action.on),
      makeUp: () => owed(action.prayer) > 0 && (entry.makeUps[action.prayer] = made + 1),
      undo: () => (entry.makeUps[action.prayer] = Math.max(0, made - 1)),
      starting: () => (starting[action.kind] = action.count),
      trackingStart: () => (start = day),
      offset() {},
      table() {},
      gender: () => (gender = action.gender),
      travel: () => (today = addDays(today, action.days)),
    })[action.type]();
  }

  return {
    apply,
    owed: () => Object.fromEntries([...PRAYERS, 'fast'].map((kind) => [kind, owed(kind)])),
  };
}
