import { readCurrencyApi, readTruncgil } from './readers.js';

/** @import { LivePrices } from '@ibadet/core/domain/zakat/rates.js' */

/** @typedef {() => Promise<LivePrices>} Source Rejects if it has no price to give. */

/** Both in turn must end within the 10 s that the app waits. */
const TIMEOUT_MS = 4000;

/**
 * @param {string} url
 * @param {(json: unknown) => LivePrices} read
 * @param {number} timeoutMs
 * @returns {Source}
 */
const sourceAt = (url, read, timeoutMs) => async () => {
  // Truncgil is reported to refuse Node's own User-Agent.
  const headers = { 'user-agent': 'ibadet-defteri', accept: 'application/json' };
  const reply = await fetch(url, { headers, signal: AbortSignal.timeout(timeoutMs) });
  const body = await reply.text();
  if (!reply.ok) throw new Error(`${new URL(url).host} answered ${reply.status}.`);
  return read(JSON.parse(body));
};

/** @param {{ RATES_PRIMARY_URL: string, RATES_FALLBACK_URL: string }} settings */
export const priceSources = ({ RATES_PRIMARY_URL, RATES_FALLBACK_URL }, timeoutMs = TIMEOUT_MS) => [
  sourceAt(RATES_PRIMARY_URL, readTruncgil, timeoutMs),
  sourceAt(RATES_FALLBACK_URL, readCurrencyApi, timeoutMs),
];
