import { parseArgs } from 'node:util';
import { addDays, isDay, localTime } from '@ibadet/core/domain/calendar/days.js';
import { toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { TABLE_CALENDARS } from '@ibadet/core/domain/calendar/tables.js';
import { MAX_MAKE_UPS, sampleJournal } from './sampleJournal.js';

const USAGE = 'Usage: npm run -s sample -- --years N [--make-ups M] [--today YYYY-MM-DD]';
const MAX_YEARS = 75;

function readOptions() {
  const { values } = parseArgs({
    options: {
      years: { type: 'string', default: '' },
      'make-ups': { type: 'string', default: '0' },
      today: {
        type: 'string',
        default: localTime(Date.now(), -new Date().getTimezoneOffset()).day,
      },
    },
  });
  const wholeNumber = (name, max) => {
    if (/^\d+$/.test(values[name]) && Number(values[name]) <= max) return Number(values[name]);
    throw new Error(`--${name} must be a whole number from 0 to ${max}.`);
  };
  const years = wholeNumber('years', MAX_YEARS);
  const makeUps = wholeNumber('make-ups', MAX_MAKE_UPS);
  const { today } = values;
  if (makeUps > 0 && years === 0) throw new Error('--make-ups needs at least one year.');
  if (!isDay(today)) throw new Error('--today must be a real day, written YYYY-MM-DD.');
  if (
    !toHijri(today, TABLE_CALENDARS.diyanet) ||
    !toHijri(addDays(today, -years * 366), TABLE_CALENDARS.diyanet)
  ) {
    throw new Error('The journal must lie within the Hijri table, 1937-03-14 to 2077-11-16.');
  }
  return { years, makeUps, today };
}

try {
  console.log(JSON.stringify(sampleJournal(readOptions())));
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
}
