import { cachePerInput, cachedRecently } from '@ibadet/core/domain/cachePerInput.js';
import { buildCalendar } from '@ibadet/core/domain/calendar/adjustments.js';
import { SETTINGS_KEY } from '@ibadet/core/journal/keys.js';
import { readCalendarSettings, readKeptRamazans } from '@ibadet/core/journal/kinds/calendar.js';
import { pageAt } from '@ibadet/core/journal/pages.js';
import { selectPage } from '../journal.js';

/**
 * @import { HijriCalendar } from '@ibadet/core/domain/calendar/hijri.js'
 * @import { Pages } from '@ibadet/core/journal/pages.js'
 * @import { State } from '../createStore.js'
 */

const calendarSettingsOf = cachePerInput(readCalendarSettings);

/** By what they are built from. A tick makes new pages, and must not make a new calendar: all the
 * fasts would be recounted. @type {Map<string, HijriCalendar>} */
const calendars = new Map();

const calendarOf = cachePerInput(
  /** @param {Pages} pages */ (pages) => {
    const { table, choices } = calendarSettingsOf(pageAt(pages, SETTINGS_KEY));
    const basis = {
      table,
      choices: choices.map(({ stamp, ...choice }) => choice),
      kept: readKeptRamazans(pages),
    };
    return cachedRecently(calendars, JSON.stringify(basis), () => buildCalendar(basis));
  },
);

/** @param {State} state */
export const selectCalendar = (state) => calendarOf(state.pages);

/** @param {State} state */
export const selectCalendarSettings = (state) =>
  calendarSettingsOf(selectPage(state, SETTINGS_KEY));
