import { isDay } from '../domain/calendar/days.js';
import { checkPage } from './format.js';
import { isObject, parseJson } from './json.js';
import { isJournalKey } from './keys.js';
import { pageAt, pageToObject, VERSION } from './pages.js';

/**
 * @import { Day } from '../domain/calendar/days.js'
 * @import { Parsed } from '../domain/input/typedInput.js'
 * @import { Page, Pages } from './pages.js'
 */

/** @typedef {{ pages: Pages, savedOn: Day | null, damagedKeys: string[], isPartial: boolean }} Backup */
/** @typedef {'tooLarge' | 'empty' | 'cutOff' | 'broken' | 'foreign' | 'newer'} BackupRefusal */

export const MAX_BACKUP_BYTES = 20_000_000;

const APP = 'ibadet-defteri';

/** @param {Day} today */
export const backupName = (today) => `${APP}-yedek-${today}.json`;

/**
 * The text is plain ASCII, so that no editor's choice of encoding alters it.
 * @param {Pages} pages
 * @param {Day} today
 * @param {boolean} [isPartial] The journal is known to lack records.
 */
export function writeBackup(pages, today, isPartial) {
  const keys = [...pages.keys()].filter(isJournalKey).sort();
  const journal = Object.fromEntries(keys.map((key) => [key, pageToObject(pageAt(pages, key))]));
  const head = { app: APP, version: VERSION, savedOn: today, ...(isPartial && { partial: true }) };
  return `${JSON.stringify({ ...head, journal }, null, 2)}\n`;
}

/**
 * Why text that is not JSON cannot be loaded.
 * @param {string} text
 * @returns {BackupRefusal}
 */
function whyUnparsed(text) {
  if (text === '') return 'empty';
  const opening = `{"app":"${APP}"`;
  const isOurs =
    text.includes(`"${APP}"`) || opening.startsWith(text.slice(0, 100).replace(/\s/g, ''));
  if (!isOurs) return 'foreign';
  return text.split('{').length > text.split('}').length ? 'cutOff' : 'broken';
}

/**
 * @param {string} fileText
 * @returns {Parsed<Backup, BackupRefusal>}
 */
export function readBackup(fileText) {
  // Trimming also drops a byte-order mark.
  const text = fileText.trim();
  const file = parseJson(text);
  if (file === undefined) return { cause: whyUnparsed(text) };
  if (!isObject(file) || file.app !== APP) return { cause: 'foreign' };
  if (Number(file.version) > VERSION) return { cause: 'newer' };
  if (file.version !== VERSION || !isObject(file.journal)) return { cause: 'broken' };

  /** @type {Map<string, Page>} */
  const pages = new Map();
  const damagedKeys = [];
  for (const [key, tables] of Object.entries(file.journal)) {
    const checked = isJournalKey(key) && isObject(tables) && checkPage(tables);
    if (checked && checked.page.size > 0) pages.set(key, checked.page);
    if (!checked || checked.damaged) damagedKeys.push(key);
  }
  const savedOn = typeof file.savedOn === 'string' && isDay(file.savedOn) ? file.savedOn : null;
  return { value: { pages, savedOn, damagedKeys, isPartial: file.partial === true } };
}
