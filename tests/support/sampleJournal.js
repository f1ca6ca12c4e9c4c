// A seeded, realistic journal, written with the store's own edits.
import { addDays, toDayNumber, weekdayOf } from '@ibadet/core/domain/calendar/days.js';
import { RAMAZAN, toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { TABLE_CALENDARS } from '@ibadet/core/domain/calendar/tables.js';
import { isFastAllowed, owesFast } from '@ibadet/core/domain/fasting/fasts.js';
import { MAX_STARTING_DEBT } from '@ibadet/core/domain/input/typedInput.js';
import { DUE_PRAYERS, TIMES, offersCuma, partsOf } from '@ibadet/core/domain/prayer/prayers.js';
import { vakitAt } from '@ibadet/core/domain/prayer/vakits.js';
import {
  DEVICE_KEY,
  SETTINGS_KEY,
  STARTING_DEBT_KEY,
  dayId,
  monthKey,
} from '@ibadet/core/journal/keys.js';
import {
  DEVICE_ID_LENGTH,
  editDeviceId,
  markAnswered,
  markGuideDone,
} from '@ibadet/core/journal/kinds/device.js';
import { editFast } from '@ibadet/core/journal/kinds/fasts.js';
import { addMakeUps } from '@ibadet/core/journal/kinds/makeUps.js';
import { writePeriod } from '@ibadet/core/journal/kinds/periods.js';
import { beginJournal, editSetting } from '@ibadet/core/journal/kinds/settings.js';
import { editStartingDebt } from '@ibadet/core/journal/kinds/startingDebts.js';
import { inTurn, pageAt, serialisePage, setValue } from '@ibadet/core/journal/pages.js';
import { DEFAULT_VALUE } from '@ibadet/core/journal/tables.js';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { manualClock, seededIds } from './standIns.js';

export const MAX_MAKE_UPS = MAX_STARTING_DEBT * DUE_PRAYERS.length;

const ISTANBUL = '34';
const MONDAY = 0;

const [CYCLE_DAYS, EXEMPT_DAYS] = [28, 6];

const HOUR_MS = 3_600_000;

/**
 * Returns an object of storage key → stored string. Each part is ticked at its own moment, and
 * make-ups are spread over the past days. With `complete`, no part of any day is left out. A
 * woman's has an "Özel hâl" every four weeks.
 */
export function sampleJournal({
  years,
  makeUps = 0,
  today,
  seed = 1448,
  complete = false,
  gender = 'male',
}) {
  const generator = xoroshiro128plus(seed);
  const chance = (percent) => complete || uniformInt(generator, 1, 100) <= percent;
  const makeId = seededIds(seed);
  const start = addDays(today, -Math.round(years * 365.25));
  const dayCount = toDayNumber(today) - toDayNumber(start);
  const clock = manualClock(start);

  const pages = new Map();
  function record(key, edit) {
    clock.advance(uniformInt(generator, 0, HOUR_MS));
    pages.set(key, edit(pageAt(pages, key), clock.now()));
  }

  const deviceId = makeId().slice(0, DEVICE_ID_LENGTH);
  record(
    DEVICE_KEY,
    inTurn([
      markGuideDone,
      editDeviceId(deviceId),
      markAnswered('estimate'),
      markAnswered('reminders'),
      markAnswered('vakits'),
    ]),
  );
  record(
    SETTINGS_KEY,
    inTurn([
      editSetting('gender', gender),
      editSetting('city', ISTANBUL),
      beginJournal(makeId(), start),
    ]),
  );
  // Enough for every make-up to count.
  const owed = Math.ceil(makeUps / DUE_PRAYERS.length);
  record(STARTING_DEBT_KEY, inTurn(DUE_PRAYERS.map((prayer) => editStartingDebt(prayer, owed))));

  const partsPrayedOn = (day) =>
    TIMES.filter(() => chance(95))
      .flatMap((time) => partsOf(time, 0, offersCuma(day, gender)))
      .filter((part) => part.rank !== 'sunnah' || chance(98));

  let fastsOwed = 0;
  function fastFor(day) {
    const hijri = toHijri(day, TABLE_CALENDARS.diyanet);
    if (hijri.month === RAMAZAN) {
      const mark = chance(94) ? 'kept' : chance(70) ? 'excused' : 'missed';
      if (owesFast(mark, hijri)) fastsOwed++;
      return mark;
    }
    if (weekdayOf(day) !== MONDAY || !isFastAllowed('kept', hijri) || !chance(10)) return null;
    if (fastsOwed === 0) return 'kept';
    fastsOwed--;
    return 'madeUp';
  }

  // Today falls in the middle of a cycle, so that it has prayers to tick.
  const firstCycleDay = CYCLE_DAYS * 1.5 - (dayCount % CYCLE_DAYS);
  let madeUp = 0;
  for (let index = 0; index < dayCount; index++) {
    const day = addDays(start, index);
    const key = monthKey(day);
    clock.set(day, 6);
    const cycleDay = gender === 'female' ? (index + firstCycleDay) % CYCLE_DAYS : CYCLE_DAYS;
    if (cycleDay === 0) {
      const [from, until] = [day, addDays(day, EXEMPT_DAYS)].map((edge) => vakitAt(edge, 'sabah'));
      const period = { from, until, kind: 'period', mezhep: 'hanafi' };
      record(...writePeriod({ period, replaced: [] }, makeId())[0]);
    }
    if (cycleDay >= EXEMPT_DAYS) {
      for (const { id } of partsPrayedOn(day)) record(key, setValue(id, dayId(day), DEFAULT_VALUE));
      const fast = fastFor(day);
      if (fast) record(key, editFast(day, fast));
    }
    const writer = deviceId + makeId().slice(DEVICE_ID_LENGTH);
    for (; madeUp < Math.round((makeUps * (index + 1)) / dayCount); madeUp++) {
      record(key, addMakeUps(day, DUE_PRAYERS[madeUp % DUE_PRAYERS.length], writer, 1));
    }
  }

  return Object.fromEntries([...pages].map(([key, page]) => [key, serialisePage(page)]));
}
