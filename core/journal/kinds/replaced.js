// The starting debts and tracking starts that lost when two journals were joined.
import { DEBT_KINDS } from '../../domain/debt/debts.js';
import { defineField } from '../fields.js';
import { isObject, parseJson } from '../json.js';
import { isLikelyDay } from './settings.js';
import { isStartingDebt } from './startingDebts.js';

/**
 * @import { Day } from '../../domain/calendar/days.js'
 * @import { DebtKind } from '../../domain/debt/debts.js'
 */
/** @typedef {Partial<Record<DebtKind, number>> & { trackingStart?: Day }} Replaced */

/** @param {[string, unknown]} entry */
const isKnownEntry = ([name, value]) =>
  name === 'trackingStart'
    ? isLikelyDay(String(value))
    : DEBT_KINDS.some((kind) => kind === name) &&
      Number.isInteger(value) &&
      isStartingDebt(String(value));

const REPLACED = defineField('replaced', (text) => {
  const replaced = parseJson(text);
  return isObject(replaced) && Object.entries(replaced).every(isKnownEntry);
});

/** @param {import('../pages.js').Page} page The one at `SETTINGS_KEY`.
 * @returns {{ id: string, value: Replaced }[]} */
export const readReplaced = (page) =>
  REPLACED.list(page).map(({ id, value }) => ({ id, value: JSON.parse(value) }));

/**
 * @param {string} id
 * @param {Replaced} replaced
 */
export const editReplaced = (id, replaced) => REPLACED.set(JSON.stringify(replaced), id);
