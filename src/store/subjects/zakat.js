// What the user holds, and its prices. The zakat screens load this module themselves, so that Today
// does not wait for it.
import { compareText } from '@ibadet/core/domain/compareText.js';
import { areFresh, pricesInForce } from '@ibadet/core/domain/zakat/prices.js';
import { livePricesOf, RatesSchema } from '@ibadet/core/domain/zakat/rates.js';
import { RATES_KEY, ZAKAT_KEY } from '@ibadet/core/journal/keys.js';
import {
  editAsset,
  editDebts,
  editHeldNisab,
  editRates,
  editTypedPrice,
  readRates,
  readZakat,
} from '@ibadet/core/journal/kinds/zakat.js';
import { MAX_ZAKAT_BYTES, pageText, RATES_PATH } from '@ibadet/core/protocol.js';
import { createSelector } from 'reselect';
import * as v from 'valibot';
import { pageSelector, selectPage, selectToday } from '../journal.js';

/**
 * @import { Asset, PriceKey } from '@ibadet/core/domain/zakat/assets.js'
 * @import { State, Tools } from '../createStore.js'
 */

/** Assets and payments come latest first. */
export const selectZakat = pageSelector(ZAKAT_KEY, (page) => {
  const zakat = readZakat(page);
  zakat.assets.sort(
    ({ value: a }, { value: b }) =>
      compareText(b.acquiredOn, a.acquiredOn) || (b.addedAt ?? 0) - (a.addedAt ?? 0),
  );
  zakat.payments.sort((a, b) => compareText(b.value.paidOn, a.value.paidOn));
  return zakat;
});

export const selectRates = pageSelector(RATES_KEY, readRates);

export const selectLivePrices = createSelector([selectRates], livePricesOf);

/** The live prices, with the typed ones in their place. */
export const selectPrices = createSelector(
  [selectLivePrices, selectZakat, selectToday, (/** @type {State} */ state) => state.utcOffset],
  (live, { typedPrices }, today, utcOffset) =>
    pricesInForce(live, typedPrices, { today, utcOffset }),
);

/** @param {Tools} tools */
export function holdingActions({ getState, setState, change, readClock, services }) {
  /** @type {Promise<boolean> | null} */
  let refreshing = null;

  /** No network, a dead server and a bad reply are all just no new price. */
  async function fetchRates() {
    const reply = await services.request(RATES_PATH).catch(() => null);
    const rates = v.safeParse(RatesSchema, reply?.json);
    return rates.success && change(RATES_KEY, editRates(rates.output));
  }

  /** @param {import('@ibadet/core/journal/pages.js').Edit} edit */
  function overfills(edit) {
    const page = selectPage(getState(), ZAKAT_KEY);
    return pageText(edit(page, 0)).length > Math.max(MAX_ZAKAT_BYTES, pageText(page).length);
  }

  return {
    newId: services.makeId,

    /**
     * @param {string} id
     * @param {Asset | null} asset Null deletes it.
     */
    setAsset(id, asset) {
      const isNew = !selectZakat(getState()).assets.some((saved) => saved.id === id);
      const edit = editAsset(
        id,
        asset && isNew ? { addedAt: services.clock.now(), ...asset } : asset,
      );
      if (!overfills(edit)) return change(ZAKAT_KEY, edit);
      setState({ editRefused: 'zakatFull' });
      return false;
    },

    /**
     * @param {PriceKey} key
     * @param {string | null} value Null goes back to the live price.
     */
    setTypedPrice: (key, value) =>
      change(ZAKAT_KEY, editTypedPrice(key, value ? { value, typedOn: readClock() } : null)),

    /** @param {string} amount */
    setDebts: (amount) => change(ZAKAT_KEY, editDebts(amount, readClock())),

    /** @param {boolean} isSaid */
    setHeldNisab: (isSaid) => change(ZAKAT_KEY, editHeldNisab(isSaid ? readClock() : null)),

    /**
     * Asks the server, if the prices are over 15 minutes old.
     * @returns {Promise<boolean>} false if that failed
     */
    async refreshRates() {
      if (areFresh(selectRates(getState()), services.clock.now())) return true;
      return (refreshing ??= fetchRates().finally(() => (refreshing = null)));
    },
  };
}
