import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { FIRST_DAY, PRAYERS } from './steps.js';

const TIMES = PRAYERS.slice(0, 5);

/**
 * The rules as docs/rules.md words them, a day at a time, sharing no counting code with the app.
 * It is always noon.
 * @param hijriOf The app's calendar, which has tests of its own.
 */
export function naiveModel(hijriOf) {
  let [today, start, gender] = [FIRST_DAY, FIRST_DAY, 'male'];
  const starting = {};
  const days = {};
  const on = (day) => (days[day] ??= { prayed: new Set(), makeUps: {}, fast: null });

  function isFeast(day) {
    const { month, date } = hijriOf(day);
    return (month === 10 && date === 1) || (month === 12 && date >= 10 && date <= 13);
  }

  /** Every day up to tomorrow, with what "Özel hâl" does to it. */
  function calendar() {
    const all = new Map();
    let run = null;
    for (
      let day = [start, today, ...Object.keys(days)].sort()[0];
      day <= addDays(today, 1);
      day = addDays(day, 1)
    ) {
      const entry = on(day);
      if (run && (day > today || ++run.age > run.limit)) run = null;
      const carried = Boolean(run);
      if (entry.limit)
        run = { first: day, age: 1, ...run, limit: Math.max(run?.limit ?? 0, entry.limit) };
      const ended = run && entry.ends && !entry.marked;
      const from = carried ? 0 : TIMES.indexOf(entry.from ?? 'sabah');
      const named = !run || entry.ends ? entry.until : null;
      const until = named ? TIMES.indexOf(named) : ended ? 0 : 6;
      const applies = Boolean(run || entry.marked);
      all.set(day, {
        ...entry,
        first: day <= today && run?.first,
        limit: run?.limit,
        isOn: applies && !ended,
        lifted: applies ? PRAYERS.slice(from, until) : [],
        fastLifted: applies && from < 3,
      });
      if (entry.ends) run = null;
    }
    return all;
  }

  const isMissed = (day, { prayed, lifted }, prayer) =>
    day >= start && day < today && !lifted.includes(prayer) && !prayed.has(prayer);

  /** With `until`, what is left after that day's make-ups. */
  function owed(kind, until) {
    let count = starting[kind] ?? 0;
    for (const [day, entry] of calendar()) {
      const { makeUps, fast, fastLifted } = entry;
      if (kind === 'fast') {
        const isRamazan = hijriOf(day).month === 9;
        if (fast === 'madeUp' && !isRamazan && !isFeast(day)) count = Math.max(0, count - 1);
        if (isRamazan && (fast ? ['missed', 'excused'].includes(fast) : fastLifted)) count++;
      } else {
        count = Math.max(0, count - (makeUps[kind] ?? 0));
        if (day === until) break;
        if (isMissed(day, entry, kind)) count++;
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

  function tickAll(day, skipped) {
    const noon = gender === 'male' && new Date(day).getUTCDay() === 5 ? 'cuma' : 'ogleInstead';
    for (const prayer of PRAYERS) {
      if (!skipped.includes(prayer) && !on(day).prayed.has(prayer))
        tick(on(day), { id: prayer === 'ogle' ? noon : prayer, on: true });
    }
  }

  function turnExempt(day, isOn) {
    const all = calendar();
    const [seen, entry, before, after] = [
      all.get(day),
      on(day),
      all.get(addDays(day, -1)),
      all.get(addDays(day, 1)),
    ];
    if (seen.isOn === isOn) return;
    if (isOn) {
      entry.until = null;
      if (day < today) return void (entry.marked = true);
      entry.ends = false;
      const endedLastNight =
        before?.first &&
        before.ends &&
        before.until === 'yatsi' &&
        day < addDays(before.first, before.limit);
      if (endedLastNight) Object.assign(on(addDays(day, -1)), { ends: false, until: null });
      else if (!seen.first) entry.limit = 10;
      return;
    }
    Object.assign(entry, { marked: false, limit: 0, from: null, until: null });
    if (seen.first && seen.first < day) entry.ends = true;
    else if (seen.first && after.isOn && after.first === day)
      on(addDays(day, 1)).limit = seen.limit;
  }

  function fill(last, { length, kind }) {
    on(addDays(last, -length));
    for (const [day, seen] of calendar()) {
      if (day < addDays(last, -length) || day > last || day >= today) continue;
      if (kind === 'exempt') {
        if (!seen.isOn) Object.assign(on(day), { marked: true, from: null, until: null });
      } else if (kind !== 'fast') tickAll(day, seen.lifted);
      else if (!seen.fast && !seen.fastLifted && !isFeast(day)) on(day).fast = 'kept';
    }
  }

  /** @param didChange Whether the app offered the choice of a vakit on that day. */
  function apply(action, didChange) {
    const day = addDays(today, -(action.back ?? 0));
    if (day > today && action.type !== 'fill') return;
    const entry = on(day);
    const makeUp = (prayer, count) =>
      (entry.makeUps[prayer] = Math.max(0, (entry.makeUps[prayer] ?? 0) + count));
    ({
      part: () => tick(entry, action),
      all() {
        const { lifted } = calendar().get(day);
        tickAll(day, lifted.length === 6 ? [] : lifted);
      },
      fast() {
        if (isFeast(day) && ['kept', 'madeUp'].includes(action.status)) return;
        if (hijriOf(day).month === 9 && action.status === 'madeUp') return;
        entry.fast = action.status;
      },
      exempt: () => turnExempt(day, action.on),
      began: () => didChange && (entry.from = action.time),
      ended: () => didChange && (entry.until = action.time),
      postnatal() {
        const { first } = calendar().get(day);
        if (first) on(first).limit = 40;
      },
      fill: () => fill(day, action),
      kazaDays: () =>
        PRAYERS.forEach((prayer) => makeUp(prayer, Math.min(owed(prayer), action.days))),
      pastMakeUp: () => owed(action.prayer, day < today && day) > 0 && makeUp(action.prayer, 1),
      removeMakeUp: () => makeUp(action.prayer, -1),
      makeUp: () => owed(action.prayer) > 0 && makeUp(action.prayer, 1),
      undo: () => makeUp(action.prayer, -1),
      starting: () => (starting[action.kind] = action.count),
      trackingStart: () => (start = day),
      offset() {},
      table() {},
      gender: () => (gender = action.gender),
      travel: () => (today = addDays(today, action.days)),
    })[action.type]();
  }

  const daysSoFar = () => [...calendar()].filter(([day]) => day <= today);

  return {
    apply,
    owed: () => Object.fromEntries([...PRAYERS, 'fast'].map((kind) => [kind, owed(kind)])),

    matrix(year) {
      const rows = Array.from({ length: 12 }, () => TIMES.map(() => ({ prayed: 0, missed: 0 })));
      for (const [day, entry] of daysSoFar().filter(([day]) => day.startsWith(year))) {
        TIMES.forEach((time, column) => {
          const cell = rows[Number(day.slice(5, 7)) - 1][column];
          cell.prayed += entry.prayed.has(time);
          cell.missed += isMissed(day, entry, time);
        });
      }
      return rows;
    },

    streaks() {
      let [current, longest] = [0, 0];
      for (const [day, { prayed, lifted }] of daysSoFar()) {
        const isSettled = PRAYERS.every((prayer) => prayed.has(prayer) || lifted.includes(prayer));
        if (prayed.size === 6 || (isSettled && lifted.length < 6))
          longest = Math.max(longest, ++current);
        else if (!isSettled && day < today) current = 0;
      }
      return { current, longest };
    },
  };
}
