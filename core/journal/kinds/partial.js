// Marks a journal that a restore has left incomplete.
import { defineField, flagOf, isFlag } from '../fields.js';

const PARTIAL = defineField('partial', isFlag);

/** @param {import('../pages.js').Page} page The one at `PARTIAL_KEY`. */
export const readIsPartial = (page) => PARTIAL.read(page) !== null;

/** @param {boolean} isPartial */
export const editIsPartial = (isPartial) => PARTIAL.set(flagOf(isPartial));
