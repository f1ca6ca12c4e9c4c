import { addDays } from '@ibadet/core/domain/calendar/days.js';
import { dayOfVakit, vakitAt } from '@ibadet/core/domain/prayer/vakits.js';
import { FIRST_DAY, PRAYERS } from './steps.js';

const TIMES = PRAYERS.slice(0, 5);

/**
 * The rules as docs/rules.md words them, a day at a time, sharing no counting code with the app.
 * It is always noon.
 * @param hijriOf The app's calendar, which has tests of its own.
 * @param periodsOf Its periods, which have too.
 */
export function naiveModel(hijriOf, periodsOf) {
  let [today, start, gender, mezhep] = [FIRST_DAY, FIRST_DAY, 'male', 'hanafi'];
  const [starting, switches] = [{}, {}];
  const due = () => (mezhep === 'shafii' ? TIMES : PRAYERS);
  const days = {};
  const on = (day) => (days[day] ??= { prayed: new Set(), makeUps: {}, fast: null });

  function isFeast(day) {
    const { month, date } = hijriOf(day);
    return (month === 10 && date === 1) || (month === 12 && date >= 10 && date <= 13);
  }

  const isAllowed = (day, status) =>
    !(isFeast(day) && ['kept', 'madeUp'].includes(status)) &&
    !(hijriOf(day).month === 9 && status === 'madeUp');

  /** What the periods do to a day. */
  function liftsOn(day) {
    const dawn = vakitAt(day, 'sabah');
    const lifts = { lifted: [], fastLifted: false };
    for (const { from, until, kind, mezhep: school, keepsFirstFast } of periodsOf()) {
      const first = dayOfVakit(from);
      const limit = { hanafi: [10, 40], shafii: [15, 60] }[school][Number(kind === 'postnatal')];
      const end = until ?? vakitAt(addDays(first, limit - 1), 'dayEnd');
      if (day > today && (first <= today || (until === null && day > first))) continue;
      const isLifted = (vakit) => vakit >= from && vakit < end;
      lifts.lifted.push(...PRAYERS.filter((_, place) => isLifted(dawn + Math.min(place, 4))));
      lifts.fastLifted ||= from < dawn + 3 && end >= dawn && !(day === first && keepsFirstFast);
    }
    return lifts;
  }

  function isPaused(day) {
    const latest = Object.keys(switches)
      .sort()
      .findLast((switched) => switched <= day);
    return day <= today && switches[latest] === false;
  }

  /** Every day up to tomorrow. */
  function calendar() {
    const all = new Map();
    const firstDays = periodsOf().map(({ from }) => dayOfVakit(from));
    for (
      let day = [start, today, ...firstDays, ...Object.keys(days)].sort()[0];
      day <= addDays(today, 1);
      day = addDays(day, 1)
    ) {
      const entry = { uncounted: isPaused(day), ...on(day), ...liftsOn(day) };
      if (entry.fastLifted && ['kept', 'madeUp'].includes(entry.fast)) entry.fast = 'excused';
      all.set(day, entry);
    }
    return all;
  }

  const isMissed = (day, { prayed, lifted, uncounted }, prayer) =>
    day >= start && day < today && !uncounted && !lifted.includes(prayer) && !prayed.has(prayer);

  /** With `until`, what is left after that day's make-ups. */
  function owed(kind, until) {
    if (kind !== 'fast' && !due().includes(kind)) return 0;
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

  function fill(last, { length, kind }) {
    on(addDays(last, -length));
    for (const [day, seen] of calendar()) {
      if (day < addDays(last, -length) || day > last || day >= today) continue;
      if (kind === 'uncounted') {
        if (!seen.uncounted) on(day).uncounted = true;
      } else if (kind === 'counted') {
        if (seen.uncounted) on(day).uncounted = false;
      } else if (['due', 'withSunnahs'].includes(kind)) tickAll(day, seen.lifted);
      else if (!seen.fast && !seen.fastLifted && isAllowed(day, kind)) on(day).fast = kind;
    }
  }

  function apply(action) {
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
      fast: () => isAllowed(day, action.status) && (entry.fast = action.status),
      mezhep: () => (mezhep = action.mezhep),
      tracking() {
        for (const later of Object.keys(switches)) if (later > today) delete switches[later];
        switches[today] = action.on;
      },
      typeMakeUps: () =>
        PRAYERS.forEach((prayer, place) => (entry.makeUps[prayer] = action.counts[place])),
      fill: () => fill(day, action),
      kazaDays: () =>
        PRAYERS.forEach((prayer) => makeUp(prayer, Math.min(owed(prayer), action.days))),
      pastMakeUp: () => owed(action.prayer, day < today && day) > 0 && makeUp(action.prayer, 1),
      removeMakeUp: () => makeUp(action.prayer, -1),
      makeUp: () => owed(action.prayer) > 0 && makeUp(action.prayer, 1),
      undo: () => makeUp(action.prayer, -1),
      starting: () => (starting[action.kind] = action.count),
      trackingStart: () => (start = day),
      gender: () => (gender = action.gender),
      travel: () => (today = addDays(today, action.days)),
    })[action.type]?.();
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
      for (const [day, { prayed, lifted, uncounted }] of daysSoFar()) {
        const isSettled = due().every((prayer) => prayed.has(prayer) || lifted.includes(prayer));
        if (due().every((prayer) => prayed.has(prayer)) || (isSettled && lifted.length < 6))
          longest = Math.max(longest, ++current);
        else if (!isSettled && !uncounted && day < today) current = 0;
      }
      return { current, longest };
    },
  };
}
