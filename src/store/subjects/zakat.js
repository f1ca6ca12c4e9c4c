// The zakat screens load this module themselves, so that Today does not wait for it.
import { isSameCalculation } from '@ibadet/core/domain/zakat/calculations.js';
import { areFresh } from '@ibadet/core/domain/zakat/prices.js';
import { RatesSchema } from '@ibadet/core/domain/zakat/rates.js';
import { CALCULATION_PREFIX, RATES_KEY, ZAKAT_KEY } from '@ibadet/core/journal/keys.js';
import {
  editAsset,
  editCalculation,
  editDebts,
  editMethod,
  editPayment,
  editRates,
  editTypedPrice,
  readCalculation,
  readRates,
  readZakat,
} from '@ibadet/core/journal/kinds/zakat.js';
import { MAX_CALCULATIONS, MAX_ZAKAT_BYTES, pageText, RATES_PATH } from '@ibadet/core/protocol.js';
import { createSelector, weakMapMemoize } from 'reselect';
import * as v from 'valibot';
import { pageSelector, selectPage, selectPages } from '../journal.js';

/**
 * @import { Method } from '@ibadet/core/domain/zakat/assessment.js'
 * @import { Asset, PriceKey } from '@ibadet/core/domain/zakat/assets.js'
 * @import { Calculation, Payment } from '@ibadet/core/domain/zakat/calculations.js'
 * @import { State, Tools } from '../createStore.js'
 */

/**
 * @param {string} a
 * @param {string} b
 */
const laterFirst = (a, b) => Number(a < b) - Number(a > b);

/** Assets and payments come latest first. */
export const selectZakat = pageSelector(ZAKAT_KEY, (page) => {
  const zakat = readZakat(page);
  zakat.assets.sort((a, b) => laterFirst(a.value.acquiredOn, b.value.acquiredOn));
  zakat.payments.sort((a, b) => laterFirst(a.value.paidOn, b.value.paidOn));
  return zakat;
});

export const selectRates = pageSelector(RATES_KEY, readRates);

const readCalculationOnce = weakMapMemoize(readCalculation);

const selectHistory = createSelector([selectPages], (pages) => {
  const read = [...pages].flatMap(([key, page]) =>
    key.startsWith(CALCULATION_PREFIX)
      ? { id: key.slice(CALCULATION_PREFIX.length), ...readCalculationOnce(page) }
      : [],
  );
  const calculations = read.flatMap(({ id, records }) =>
    records.map(({ value }) => ({ id, value })),
  );
  return {
    calculations: calculations.sort((a, b) => b.value.savedAt - a.value.savedAt),
    unsound: read.reduce((sum, { unsound }) => sum + unsound, 0),
  };
});

/**
 * Latest first.
 * @param {State} state
 */
export const selectCalculations = (state) => selectHistory(state).calculations;

/** @param {State} state */
export const selectUnsoundZakatCount = (state) =>
  selectZakat(state).unsound + selectHistory(state).unsound;

/** @param {Tools} tools */
export function zakatActions({ getState, setState, change, readClock, services }) {
  /** @type {Promise<boolean> | null} */
  let refreshing = null;

  /** No network, a dead server and a bad reply are all just no new price. */
  async function fetchRates() {
    const reply = await services.request(RATES_PATH).catch(() => null);
    const rates = v.safeParse(RatesSchema, reply?.json);
    return rates.success && change(RATES_KEY, editRates(rates.output));
  }

  /** @param {State['editRefused']} cause */
  function refuse(cause) {
    setState({ editRefused: cause });
    return false;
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
      const edit = editAsset(id, asset);
      return overfills(edit) ? refuse('zakatFull') : change(ZAKAT_KEY, edit);
    },

    /**
     * @param {string} id
     * @param {Payment | null} payment Null deletes it.
     */
    setPayment: (id, payment) => change(ZAKAT_KEY, editPayment(id, payment)),

    /**
     * @param {PriceKey} key
     * @param {string | null} value Null goes back to the live price.
     */
    setTypedPrice: (key, value) =>
      change(ZAKAT_KEY, editTypedPrice(key, value ? { value, typedOn: readClock() } : null)),

    /** @param {string} amount */
    setDebts: (amount) => change(ZAKAT_KEY, editDebts(amount)),

    /** @param {Method} method */
    setMethod: (method) => change(ZAKAT_KEY, editMethod(method)),

    /**
     * Saves it, unless the same one has been saved today.
     * @param {Omit<Calculation, 'savedAt'>} calculation
     */
    saveCalculation(calculation) {
      const saved = selectCalculations(getState());
      if (saved.some(({ value }) => isSameCalculation(value, calculation))) return;
      const keys = [...getState().pages.keys()].filter((key) => key.startsWith(CALCULATION_PREFIX));
      if (keys.length >= MAX_CALCULATIONS) return void refuse('historyFull');
      const savedAt = Math.max(services.clock.now(), 0);
      change(CALCULATION_PREFIX + services.makeId(), editCalculation({ ...calculation, savedAt }));
    },

    /**
     * Its payments stay.
     * @param {string} id
     */
    deleteCalculation: (id) => change(CALCULATION_PREFIX + id, editCalculation(null)),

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
