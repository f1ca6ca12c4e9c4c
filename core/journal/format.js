// Format 2: the fields of each key. Read docs/format.md before changing it.
import { monthLength } from '../domain/calendar/days.js';
import { ANY_FIELD, checkTable, isPlainlySound } from './fields.js';
import { DEVICE_KEY, SETTINGS_KEY, STARTING_DEBT_KEY, monthOfKey } from './keys.js';
import { CALENDAR_FIELDS, KEPT_RAMAZAN_FIELDS } from './kinds/calendar.js';
import { DEVICE_FIELDS } from './kinds/device.js';
import { EXEMPT_FIELDS } from './kinds/exemptions.js';
import { FAST_FIELDS } from './kinds/fasts.js';
import { MAKE_UP_FIELDS } from './kinds/makeUps.js';
import { REMINDER_FIELDS } from './kinds/reminders.js';
import { SETTINGS_FIELDS } from './kinds/settings.js';
import { STARTING_DEBT_FIELDS } from './kinds/startingDebts.js';
import { TICK_FIELDS } from './kinds/ticks.js';

/**
 * @import { Field, Fields } from './fields.js'
 * @import { Edit, Page } from './pages.js'
 */

/** @param {Fields} fields @returns {ReadonlyMap<string, Field>} */
const byName = (fields) => new Map(Object.entries(fields));

const FIELDS_BY_KEY = new Map([
  [SETTINGS_KEY, byName({ ...SETTINGS_FIELDS, ...CALENDAR_FIELDS, ...REMINDER_FIELDS })],
  [STARTING_DEBT_KEY, byName(STARTING_DEBT_FIELDS)],
  [DEVICE_KEY, byName(DEVICE_FIELDS)],
]);

const MONTH_FIELDS = byName({
  ...TICK_FIELDS,
  ...MAKE_UP_FIELDS,
  ...FAST_FIELDS,
  ...EXEMPT_FIELDS,
  ...KEPT_RAMAZAN_FIELDS,
});

const FIELD_NAME = /^[a-z]\w{1,63}$/;

/** Makes a page of the sound records among tables that come from outside.
 * @param {string} key @param {Record<string, unknown>} tables By field.
 * @param {string[]} [names] The fields, where `tables` holds something else as well.
 * @returns {{ page: Page, damaged: boolean }} `damaged` if anything was left out */
export function checkPage(key, tables, names = Object.keys(tables)) {
  const month = monthOfKey(key);
  const fields = month ? MONTH_FIELDS : FIELDS_BY_KEY.get(key);
  const dayCount = month ? monthLength(month) : 0;
  const page = new Map();
  let damaged = false;
  for (const name of names) {
    const table = tables[name];
    const field = fields?.get(name) ?? (FIELD_NAME.test(name) && ANY_FIELD);
    if (!field || typeof table !== 'string') damaged = true;
    else if (isPlainlySound(field, table, dayCount)) page.set(name, table);
    else {
      const checked = checkTable(field, table, dayCount);
      if (checked.table) page.set(name, checked.table);
      damaged ||= checked.damaged;
    }
  }
  return { page, damaged };
}

/** Throws rather than make a record that could not be read back.
 * @param {string} key @param {Page} before @param {Edit} edit @param {number} now */
export function applyEdit(key, before, edit, now) {
  const after = edit(before, now);
  const changed = [...after].filter(([field, table]) => table !== before.get(field));
  if (checkPage(key, Object.fromEntries(changed)).damaged) {
    throw new Error(
      `An edit of ${key} made an unsound record in ${changed.map(([field]) => field)}.`,
    );
  }
  return after;
}
