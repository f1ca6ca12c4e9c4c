import { DEBT_KINDS } from '../../domain/debt/debts.js';
import { defineField, sameFieldFor } from '../fields.js';
import { readValue, setValue } from '../pages.js';

/**
 * @import { DebtKind } from '../../domain/debt/debts.js'
 * @import { Page } from '../pages.js'
 */

export const STARTING_DEBT_FIELDS = sameFieldFor(DEBT_KINDS, defineField({ value: '\\d{1,5}' }));

/** @param {Page} page */
export const readStartingDebts = (page) =>
  /** @type {Record<DebtKind, number>} */ (
    Object.fromEntries(DEBT_KINDS.map((kind) => [kind, Number(readValue(page, kind))]))
  );

/** @param {DebtKind} kind @param {number} count */
export const editStartingDebt = (kind, count) => setValue(kind, '', count ? String(count) : null);
