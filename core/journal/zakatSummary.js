import { ALMS_KEY, CALCULATION_PREFIX, ZAKAT_KEY } from './keys.js';
import { pageAt, readRecords } from './pages.js';

/**
 * How many zakat records a journal holds, without reading them.
 * @param {import('./pages.js').Pages} pages
 */
export function countZakatRecords(pages) {
  /**
   * @param {string} key
   * @param {string} field
   */
  const count = (key, field) =>
    readRecords(pageAt(pages, key), field).filter(({ value }) => value).length;
  const calculationKeys = [...pages.keys()].filter((key) => key.startsWith(CALCULATION_PREFIX));
  return {
    assets: count(ZAKAT_KEY, 'assets'),
    calculations: calculationKeys.filter((key) => count(key, 'calculation') > 0).length,
    payments: count(ZAKAT_KEY, 'payments') + count(ALMS_KEY, 'fitre') + count(ALMS_KEY, 'fidye'),
  };
}
