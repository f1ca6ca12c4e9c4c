import { CALCULATION_PREFIX, ZAKAT_KEY } from './keys.js';
import { pageAt } from './pages.js';
import { splitTable } from './tables.js';

/** How many zakat records a journal holds, without reading them. @param {import('./pages.js').Pages} pages */
export function countZakatRecords(pages) {
  /** @param {string} key @param {string} field */
  const count = (key, field) =>
    splitTable(pageAt(pages, key).get(field)).filter((record) => !record.endsWith('=')).length;
  const calculationKeys = [...pages.keys()].filter((key) => key.startsWith(CALCULATION_PREFIX));
  return {
    assets: count(ZAKAT_KEY, 'assets'),
    calculations: calculationKeys.filter((key) => count(key, 'calculation') > 0).length,
    payments: count(ZAKAT_KEY, 'payments'),
  };
}
