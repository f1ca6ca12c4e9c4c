import { PRICE_KEYS } from '@ibadet/core/domain/zakat/assets.js';
import { livePricesOf, ratesOf, RatesSchema } from '@ibadet/core/domain/zakat/rates.js';
import * as v from 'valibot';

/**
 * @import { LivePrices, Rates } from '@ibadet/core/domain/zakat/rates.js'
 * @import { Database } from '../database/database.js'
 * @import { Source } from './sources.js'
 */

const ASK_EVERY_MS = 5 * 60_000;
const STALE_MS = 3 * 86_400_000;

/** A source that is dated further ahead would outrank every true price from then on. */
const CLOCK_SLACK_MS = 60 * 60_000;

/** The second source is asked if the first lacks one of these. */
const MAIN_PRICES = /** @type {const} */ (['gold24Gram', 'silverGram', 'usd', 'eur', 'gbp']);

/**
 * Of each price, the later.
 * @param {LivePrices} held
 * @param {LivePrices} fetched
 * @returns {LivePrices}
 */
function latestOf(held, fetched) {
  const later = PRICE_KEYS.filter(
    (key) => fetched[key] && fetched[key].live.fetchedAt >= (held[key]?.live.fetchedAt ?? 0),
  );
  return { ...held, ...Object.fromEntries(later.map((key) => [key, fetched[key]])) };
}

/**
 * Makes the function that gives the last good prices. The database says whose turn it is to ask the
 * sources, so they are asked once in five minutes however many users and servers there are.
 * @param {{ database: Database, sources: Source[], now: () => number, warn: (error: unknown) => void }} services
 * @returns {() => Promise<Rates | null>}
 */
export function createLatestRates({ database, sources, now, warn }) {
  async function claimTurn() {
    const { rows } = await database.query(
      `insert into rates (asked_at) values ($1)
       on conflict (only_row) do update set asked_at = $1 where rates.asked_at not between $2 and $3
       returning only_row`,
      [0, 1 - ASK_EVERY_MS, ASK_EVERY_MS].map((shift) => new Date(now() + shift)),
    );
    return rows.length > 0;
  }

  /** @param {Rates | null} held */
  async function askSources(held) {
    let latest = livePricesOf(held);
    for (const source of sources) {
      const fetched = await source().catch((error) => void warn(error));
      if (!fetched) continue;
      const times = Object.values(fetched).map(({ live }) => live.fetchedAt);
      if (Math.max(...times) > now() + CLOCK_SLACK_MS) continue;
      latest = latestOf(latest, fetched);
      // A source that answers with old prices has failed too.
      if (MAIN_PRICES.every((key) => fetched[key]) && Math.min(...times) > now() - STALE_MS) break;
    }
    return ratesOf(latest);
  }

  async function load() {
    const isOurTurn = await claimTurn();
    const { rows } = await database.query('select snapshot from rates');
    const held = v.parse(v.nullable(RatesSchema), rows[0].snapshot);
    const best = isOurTurn ? await askSources(held) : held;
    if (best !== held) await database.query('update rates set snapshot = $1', [best]);
    return best;
  }

  /** Requests that come meanwhile share it. @type {Promise<Rates | null> | null} */
  let loading = null;
  return () => (loading ??= load().finally(() => (loading = null)));
}
