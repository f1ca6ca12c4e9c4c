import { toDayNumber } from './days.js';
import { DIYANET_STARTS } from './diyanet.js';
import { monthIndex } from './hijri.js';
import { FIRST_MUHARREM, LONG_MONTHS } from './ummAlQura.js';

/** @import { HijriCalendar } from './hijri.js' */

const ummAlQura = [toDayNumber(FIRST_MUHARREM)];
for (const bits of LONG_MONTHS) {
  for (let bit = 11; bit >= 0; bit--) {
    ummAlQura.push(ummAlQura[ummAlQura.length - 1] + 29 + ((bits >> bit) & 1));
  }
}

const diyanet = [...ummAlQura];
for (const [year, month, day] of DIYANET_STARTS)
  diyanet[monthIndex({ year, month })] = toDayNumber(day);

/** The calendars before any offset. @type {Record<import('../settings/preferences.js').HijriTable, HijriCalendar>} */
export const TABLE_CALENDARS = { diyanet, ummAlQura };
