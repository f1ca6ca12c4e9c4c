// "Özel hâl". A period is three records with one id, in the month in which it was first begun, so that
// one phone can change its beginning while another ends it.
import { joinOverlaps, PERIOD_KINDS } from '../../domain/exemption/periods.js';
import { dayOfVakit, SLOTS, slotOf, vakitAt } from '../../domain/prayer/vakits.js';
import { MEZHEPS } from '../../domain/settings/mezhep.js';
import { defineField, oneOf } from '../fields.js';
import { monthKey, monthOfKey } from '../keys.js';
import { inTurn } from '../pages.js';
import { clearOldDays, OLD_PERIOD_FIELDS, periodsOfOldDays, readOldDays } from './oldPeriods.js';
import { isLikelyDay } from './settings.js';

/**
 * @import { PeriodPlan } from '../../domain/exemption/periodEdits.js'
 * @import { Period, PeriodKind } from '../../domain/exemption/periods.js'
 * @import { Slot, Vakit } from '../../domain/prayer/vakits.js'
 * @import { Mezhep } from '../../domain/settings/mezhep.js'
 * @import { KeyEdit, Page, Pages } from '../pages.js'
 */

const [OPEN, AFTER_IFTAR] = ['open', '.fasted'];

/** @param {string} text Such as `2027-01-06.ogle`. */
const isVakit = (text) => isLikelyDay(text.slice(0, 10)) && oneOf(SLOTS)(text.slice(11));

/** @param {string} text */
function toVakit(text) {
  const [day, slot] = text.split('.');
  return vakitAt(day, /** @type {Slot} */ (slot));
}

/** @param {Vakit} vakit */
const toText = (vakit) => `${dayOfVakit(vakit)}.${slotOf(vakit)}`;

const FROM = defineField('periodFrom', (text) => isVakit(text.replace(AFTER_IFTAR, '')));
const UNTIL = defineField('periodUntil', (text) => text === OPEN || isVakit(text));
const KIND = defineField(
  'periodKind',
  oneOf(PERIOD_KINDS.flatMap((kind) => MEZHEPS.map((mezhep) => `${kind}.${mezhep}`))),
);

const FIELDS = [FROM, UNTIL, KIND, ...OLD_PERIOD_FIELDS];

/**
 * All that a page holds of periods. While it is the same, so are they.
 * @param {Page} page
 */
export const periodTablesOf = (page) => FIELDS.map(({ name }) => page.get(name)).join();

/**
 * @param {Page} page
 * @param {string} key
 * @returns {Period[]}
 */
function readRecorded(page, key) {
  const ends = UNTIL.list(page);
  return FROM.list(page).map(({ id, value }) => {
    const end = ends.find((record) => record.id === id);
    const [kind, mezhep] = /** @type {[PeriodKind, Mezhep]} */ (
      KIND.read(page, id)?.split('.') ?? [PERIOD_KINDS[0], MEZHEPS[0]]
    );
    const from = toVakit(value);
    return {
      from,
      // Two phones may have moved its beginning and its end past each other.
      until: end && end.value !== OPEN ? Math.max(toVakit(end.value), from) : null,
      kind,
      mezhep,
      keepsFirstFast: value.endsWith(AFTER_IFTAR),
      sources: [{ key, id }],
      endStamp: end?.stamp ?? 0,
    };
  });
}

/**
 * @param {Pages} pages
 * @returns {Period[]} in order
 */
export function readPeriods(pages) {
  const months = [...pages]
    .filter(([key, page]) => monthOfKey(key) && FIELDS.some(({ name }) => page.has(name)))
    .sort(([a], [b]) => (a < b ? -1 : 1));
  return joinOverlaps([
    ...months.flatMap(([key, page]) => readRecorded(page, key)),
    ...periodsOfOldDays(months.flatMap(([key, page]) => readOldDays(page, monthOfKey(key) ?? ''))),
  ]);
}

/**
 * The first record among those replaced takes the period, and the others are removed.
 * @param {Pick<PeriodPlan, 'period' | 'replaced'>} plan
 * @param {string} newId
 * @returns {KeyEdit[]}
 */
export function writePeriod({ period, replaced }, newId) {
  const sources = replaced.flatMap((each) => each.sources);
  const records = sources.filter((source) => 'id' in source);
  /** @type {KeyEdit[]} */
  const edits = sources.filter((source) => 'first' in source).flatMap(clearOldDays);
  for (const { key, id } of records.slice(period ? 1 : 0)) edits.push([key, FROM.set(null, id)]);
  if (!period) return edits;

  const { from, until, kind, mezhep, keepsFirstFast } = period;
  const { key, id } = records[0] ?? { key: monthKey(dayOfVakit(from)), id: newId };
  const write = inTurn([
    FROM.set(toText(from) + (keepsFirstFast ? AFTER_IFTAR : ''), id),
    UNTIL.set(until === null ? OPEN : toText(until), id),
    KIND.set(`${kind}.${mezhep}`, id),
  ]);
  return [...edits, [key, write]];
}
