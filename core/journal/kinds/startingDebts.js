import { DEBT_KINDS } from '../../domain/debt/debts.js';
import { defineFields } from '../fields.js';

/**
 * @import { DebtKind } from '../../domain/debt/debts.js'
 * @import { Page } from '../pages.js'
 */

/** @param {string} count */
export const isStartingDebt = (count) => /^\d{1,5}$/.test(count);

const FIELDS = defineFields(DEBT_KINDS, isStartingDebt);

/** @param {Page} page */
export const readStartingDebts = (page) =>
  /** @type {Record<DebtKind, number>} */ (
    Object.fromEntries(DEBT_KINDS.map((kind) => [kind, Number(FIELDS[kind].read(page))]))
  );

/**
 * @param {DebtKind} kind
 * @param {number} count
 */
export const editStartingDebt = (kind, count) => FIELDS[kind].set(count ? String(count) : null);
