// Fitre and fidye. Today's fast debt needs them, so they are read with no schema library.
import { compareText } from '../../domain/compareText.js';
import { ALMS_KINDS } from '../../domain/fasting/alms.js';
import { defineFields } from '../fields.js';
import { isObject, parseJson } from '../json.js';
import { isLikelyDay } from './settings.js';

/** @import { Alms, AlmsKind, SavedAlms } from '../../domain/fasting/alms.js' */

const FIELDS = defineFields(ALMS_KINDS, (text) => {
  const alms = parseJson(text);
  return (
    isObject(alms) &&
    Number.isInteger(alms.count) &&
    Number(alms.count) > 0 &&
    typeof alms.amount === 'string' &&
    /^\d{1,12}(\.\d\d?)?$/.test(alms.amount) &&
    typeof alms.paidOn === 'string' &&
    isLikelyDay(alms.paidOn)
  );
});

/**
 * @param {import('../pages.js').Page} page The one at `ALMS_KEY`.
 * @returns {SavedAlms[]} earliest first
 */
export const readAlms = (page) =>
  ALMS_KINDS.flatMap((kind) =>
    FIELDS[kind].list(page).map(({ id, value }) => ({ ...JSON.parse(value), kind, id })),
  ).sort((a, b) => compareText(a.paidOn, b.paidOn));

/**
 * @param {AlmsKind} kind
 * @param {string} id
 * @param {Alms | null} alms
 */
export const editAlms = (kind, id, alms) => FIELDS[kind].set(alms && JSON.stringify(alms), id);
