// The table of days: its headings, and a day as a row.
import { countedFast } from '@ibadet/core/domain/fasting/fasts.js';
import { BIT, DUE_PRAYERS, isPrayed, TIMES } from '@ibadet/core/domain/prayer/prayers.js';
import { formatHijri, formatTypedDay } from './dates.js';
import { exemptText } from './exemption.js';
import { fastText } from './fasting.js';
import { prayerNames, prayerText } from './prayers.js';

const PART_IDS = /** @type {(keyof typeof BIT)[]} */ (Object.keys(BIT));

/** @param {boolean} withExempt */
export const dayHeadings = (withExempt) => [
  'Tarih',
  'Hicri tarih',
  ...PART_IDS.map((id) => prayerText.parts[id][1]),
  prayerText.teravih,
  ...DUE_PRAYERS.map((prayer) => `${prayerNames[prayer]} kazası`),
  fastText.title,
  'Sayılmayan vakitler',
  ...(withExempt ? [exemptText.name] : []),
];

/** @param {import('@ibadet/core/domain/prayer/prayers.js').Ticks} parts */
function nameTimes(parts) {
  const times = parts ? TIMES.filter((time) => isPrayed(parts, time)) : [];
  return times.length === TIMES.length
    ? 'Tüm gün'
    : times.map((time) => prayerNames[time]).join(', ');
}

/**
 * A part is 1 or 0, so that a column can be summed.
 * @param {import('@ibadet/core/domain/calendar/days.js').Day} day
 * @param {import('@ibadet/core/domain/entries/entries.js').Entry} entry
 * @param {import('@ibadet/core/domain/calendar/hijri.js').HijriDate | null} hijri
 * @param {boolean} withExempt
 */
export function dayRow(day, entry, hijri, withExempt) {
  // An unmarked day that reads as excused would tell of "Özel hâl" too.
  const fast = entry.fast ?? (withExempt && hijri && countedFast(entry, hijri));
  return [
    formatTypedDay(day),
    hijri ? formatHijri(hijri) : '',
    ...PART_IDS.map((id) => (entry.ticks & BIT[id] ? 1 : 0)),
    Number(entry.teravih),
    ...DUE_PRAYERS.map((_, place) => entry.makeUps?.[place] ?? 0),
    fast ? fastText.dayOutcomes[fast] : '',
    nameTimes(entry.uncountedParts),
    ...(withExempt ? [nameTimes(entry.exemptParts)] : []),
  ];
}
