// A seeded, realistic journal, written with the store's own edits.
import { addDays, monthOf, toDayNumber, weekdayOf } from '@ibadet/core/domain/calendar/days.js';
import { RAMAZAN, toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { isFastAllowed, owesFast } from '@ibadet/core/domain/fasting/fasts.js';
import { MAX_STARTING_DEBT } from '@ibadet/core/domain/input/typedInput.js';
import {
  DUE_PRAYERS,
  TIMES,
  offersCuma,
  partsOf,
  withPart,
} from '@ibadet/core/domain/prayer/prayers.js';
import { monthKey } from '@ibadet/core/journal/format.js';
import { idFromBytes } from '@ibadet/core/journal/ids.js';
import { editFast, editMakeUp, editTicks } from '@ibadet/core/journal/monthPage.js';
import { EMPTY_PAGE, applyEdit, serialisePage } from '@ibadet/core/journal/pages.js';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { createStore } from '../src/store/createStore.js';
import { manualClock, memoryStorage } from './standIns.js';

export const MAX_MAKE_UPS = MAX_STARTING_DEBT * DUE_PRAYERS.length;

const ISTANBUL = '34';
const MONDAY = 0;

/** The guide finished on `start`, with enough starting debt for every make-up to count. */
async function settingKeys(start, makeUps) {
  const storage = memoryStorage();
  const { actions } = createStore({ storage, clock: manualClock(start) });
  await actions.load();
  actions.finishGuide('male', ISTANBUL);
  for (const prayer of DUE_PRAYERS) {
    actions.setStartingDebt(prayer, Math.ceil(makeUps / DUE_PRAYERS.length));
  }
  await actions.settled();
  return storage.dump();
}

/** Returns an object of storage key → stored string. Make-ups are spread over the past days. */
export async function sampleJournal({ years, makeUps = 0, today, seed = 1448 }) {
  const generator = xoroshiro128plus(seed);
  const chance = (percent) => uniformInt(generator, 1, 100) <= percent;
  const makeId = () => idFromBytes((bytes) => bytes.map(() => uniformInt(generator, 0, 255)));
  const start = addDays(today, -Math.round(years * 365.25));
  const dayCount = toDayNumber(today) - toDayNumber(start);

  const pages = new Map();
  function record(day, edit) {
    const key = monthKey(monthOf(day));
    pages.set(key, applyEdit(key, pages.get(key) ?? EMPTY_PAGE, edit, manualClock(day).now()));
  }

  const ticksFor = (day) =>
    TIMES.filter(() => chance(95))
      .flatMap((time) => partsOf(time, 0, offersCuma(day, 'male')))
      .filter((part) => part.rank !== 'sunnah' || chance(98))
      .reduce((ticks, part) => withPart(ticks, part, true), 0);

  let fastsOwed = 0;
  function fastFor(day) {
    const hijri = toHijri(day, 0);
    if (hijri.month === RAMAZAN) {
      const mark = { status: chance(94) ? 'kept' : chance(70) ? 'excused' : 'missed', hijri };
      if (owesFast(mark)) fastsOwed++;
      return mark;
    }
    if (weekdayOf(day) !== MONDAY || !isFastAllowed('kept', hijri) || !chance(10)) return null;
    if (fastsOwed === 0) return { status: 'kept', hijri };
    fastsOwed--;
    return { status: 'madeUp', hijri };
  }

  let madeUp = 0;
  for (let index = 0; index < dayCount; index++) {
    const day = addDays(start, index);
    const ticks = ticksFor(day);
    record(
      day,
      editTicks(day, () => ticks),
    );
    const fast = fastFor(day);
    if (fast) record(day, editFast(day, fast));
    for (; madeUp < Math.round((makeUps * (index + 1)) / dayCount); madeUp++) {
      record(day, editMakeUp(day, DUE_PRAYERS[madeUp % DUE_PRAYERS.length], makeId(), 'made'));
    }
  }

  const months = [...pages].map(([key, page]) => [key, serialisePage(page)]);
  return { ...(await settingKeys(start, makeUps)), ...Object.fromEntries(months) };
}
