import { parseAmount, toTypedAmount } from '@ibadet/core/domain/input/typedAmount.js';
import { PRICE_KEYS } from '@ibadet/core/domain/zakat/assets.js';
import { useState } from 'react';
import { common } from '../../strings/common.js';
import { priceNames, priceText } from '../../strings/zakat.js';
import { AmountField } from '../forms/AmountField.js';
import { Select } from '../forms/Select.js';
import { Button } from '../ui/Button.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';

/** @import { PriceKey } from '@ibadet/core/domain/zakat/assets.js' */

const OPTIONS = PRICE_KEYS.map((value) => ({ value, label: priceNames[value] }));

/**
 * @param {object} props
 * @param {PriceKey} props.first
 * @param {import('@ibadet/core/domain/zakat/prices.js').Prices} props.typed
 * @param {(key: PriceKey, value: string | null) => void} props.onSave Null goes back to the live price.
 * @param {() => void} props.onClose
 */
export function TypedPriceDialog({ first, typed, onSave, onClose }) {
  const [key, setKey] = useState(first);
  // Turning to another price keeps what was typed for this one, and "Kaydet" saves them all.
  const [drafts, setDrafts] = useState(/** @type {Partial<Record<PriceKey, string>>} */ ({}));
  const [submitted, setSubmitted] = useState(false);
  /** @param {PriceKey} of */
  const textOf = (of) => drafts[of] ?? toTypedAmount(typed[of]?.value ?? '');
  /** @param {PriceKey} of */
  const parse = (of) => parseAmount(textOf(of), 'TRY');

  function save() {
    setSubmitted(true);
    const filled = PRICE_KEYS.filter((of) => drafts[of]?.trim());
    const keys = filled.length > 0 ? filled : [key];
    const refused = keys.find((of) => parse(of).cause);
    if (refused) return setKey(refused);
    for (const of of keys) onSave(of, parse(of).value ?? null);
    onClose();
  }

  function goBackToLive() {
    onSave(key, null);
    onClose();
  }

  return (
    <Dialog title={priceText.type} onClose={onClose}>
      <Select
        label={priceText.which}
        options={OPTIONS}
        value={key}
        onChange={(chosen) => setKey(/** @type {PriceKey} */ (chosen))}
      />
      <AmountField
        label={priceText.field}
        hint={priceText.hint}
        unit="TRY"
        text={textOf(key)}
        parsed={parse(key)}
        submitted={submitted}
        onChange={(text) => setDrafts({ ...drafts, [key]: text })}
        onSubmit={save}
      />
      {Object.keys(typed).length > 0 && (
        <Button
          kind="tonal"
          label={priceText.backToLive}
          disabled={!typed[key]}
          onPress={goBackToLive}
        />
      )}
      <DialogActions label={common.save} onConfirm={save} onCancel={onClose} />
    </Dialog>
  );
}
