import { buildCalendar } from '@ibadet/core/domain/calendar/adjustments.js';
import { SETTINGS_KEY } from '@ibadet/core/journal/keys.js';
import {
  keepsRamazan,
  readCalendarSettings,
  readKeptRamazans,
} from '@ibadet/core/journal/kinds/calendar.js';
import { createSelector, weakMapMemoize } from 'reselect';
import { pageSelector, selectPages } from '../journal.js';

/**
 * @import { Page } from '@ibadet/core/journal/pages.js'
 */

export const selectCalendarSettings = pageSelector(SETTINGS_KEY, readCalendarSettings);

/** Built from the few pages that shape it. After a tick it is the same object, and no cell redraws. */
const calendarOf = weakMapMemoize(
  /**
   * @param {ReturnType<typeof readCalendarSettings>} settings
   * @param {Page[]} ramazanPages
   */
  (settings, ...ramazanPages) =>
    buildCalendar({ ...settings, kept: readKeptRamazans(ramazanPages) }),
);

export const selectCalendar = createSelector(
  [selectCalendarSettings, selectPages],
  (settings, pages) => calendarOf(settings, ...[...pages.values()].filter(keepsRamazan)),
);
