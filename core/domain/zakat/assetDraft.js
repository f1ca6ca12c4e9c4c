import { parseAmount } from '../input/typedAmount.js';
import { parsePastDay } from '../input/typedInput.js';
import { kindOf, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './assets.js';

/**
 * @import { Day } from '../calendar/days.js'
 * @import { Asset, AssetType } from './assets.js'
 */

/** An asset as it is typed.
 * @typedef {{ type: AssetType, subtype: string } & Record<'quantity' | 'acquiredOn' | 'note' | 'name' | 'price', string>} AssetDraft */

/**
 * @param {AssetDraft} draft
 * @param {{ today: Day, monthNames: readonly string[], original?: Asset }} context
 * @returns `valued` once it has a value, and `asset` once nothing in it is refused
 */
export function readAssetDraft(draft, { today, monthNames, original }) {
  const { type, subtype } = draft;
  const kind = kindOf(draft);
  const quantity = parseAmount(draft.quantity, kind.unit);
  const price = parseAmount(draft.price, 'TRY');
  const acquiredOn = parsePastDay(draft.acquiredOn, today, monthNames).value;
  const [note, name] = [draft.note.trim(), draft.name.trim()];
  const hasOwnPrice = kind.price === 'own';
  const tooLong = {
    note: note.length > MAX_NOTE_LENGTH,
    name: name.length > MAX_NAME_LENGTH,
  };

  // A price that was left alone keeps its age.
  const pricedOn =
    original?.own && original.own.price === price.value ? original.own.pricedOn : today;
  const own =
    hasOwnPrice && price.value
      ? { ...original?.own, name, price: price.value, pricedOn }
      : undefined;
  /** @type {Asset | null} */
  const valued = quantity.value
    ? {
        ...original,
        type,
        subtype,
        quantity: quantity.value,
        acquiredOn: acquiredOn ?? today,
        note,
        name: hasOwnPrice ? undefined : name || undefined,
        own,
      }
    : null;
  const isSound = acquiredOn && (own || !hasOwnPrice) && !tooLong.note && !tooLong.name;
  return { kind, quantity, price, tooLong, valued, asset: isSound ? valued : null };
}
