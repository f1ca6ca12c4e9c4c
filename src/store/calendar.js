import { cachePerInput } from '@ibadet/core/domain/cachePerInput.js';
import { buildCalendar } from '@ibadet/core/domain/calendar/adjustments.js';
import { SETTINGS_KEY } from '@ibadet/core/journal/keys.js';
import { readCalendarSettings, readKeptRamazans } from '@ibadet/core/journal/kinds/calendar.js';
import { pageAt } from '@ibadet/core/journal/pages.js';
import { selectPage } from './journal.js';

/**
 * @import { HijriCalendar } from '@ibadet/core/domain/calendar/hijri.js'
 * @import { Pages } from '@ibadet/core/journal/pages.js'
 * @import { State } from './createStore.js'
 */

const calendarSettingsOf = cachePerInput(readCalendarSettings);

/** A tick makes new pages, and must not make a new calendar: all the counts would be redone. */
const calendarsOf = cachePerInput(() => /** @type {Map<string, HijriCalendar>} */ (new Map()));

const calendarOf = cachePerInput(
  /** @param {Pages} pages */ (pages) => {
    const settings = calendarSettingsOf(pageAt(pages, SETTINGS_KEY));
    const kept = readKeptRamazans(pages);
    const [built, key] = [calendarsOf(settings), JSON.stringify(kept)];
    const calendar = built.get(key) ?? buildCalendar({ ...settings, kept });
    built.set(key, calendar);
    return calendar;
  },
);

/** @param {State} state */
export const selectCalendar = (state) => calendarOf(state.pages);

/** @param {State} state */
export const selectCalendarSettings = (state) =>
  calendarSettingsOf(selectPage(state, SETTINGS_KEY));
