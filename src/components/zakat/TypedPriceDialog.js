import { parseAmount, toTypedAmount } from '@ibadet/core/domain/input/typedAmount.js';
import { PRICE_KEYS } from '@ibadet/core/domain/zakat/assets.js';
import { isSurprising } from '@ibadet/core/domain/zakat/prices.js';
import { useState } from 'react';
import { common } from '../../strings/common.js';
import { priceNames, priceText } from '../../strings/zakatPrices.js';
import { AmountField } from '../forms/AmountField.js';
import { Select } from '../forms/Select.js';
import { Button } from '../ui/Button.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';
import { SecondThought } from '../ui/SecondThought.js';

/**
 * @import { PriceKey } from '@ibadet/core/domain/zakat/assets.js'
 * @import { Prices } from '@ibadet/core/domain/zakat/prices.js'
 */

const OPTIONS = PRICE_KEYS.map((value) => ({ value, label: priceNames[value] }));

/**
 * @param {object} props
 * @param {PriceKey} props.first
 * @param {Prices} props.prices Those in force.
 * @param {Prices} props.live
 * @param {(key: PriceKey, value: string | null) => void} props.onSave Null goes back to the live price.
 * @param {() => void} props.onClose
 */
export function TypedPriceDialog({ first, prices, live, onSave, onClose }) {
  const [key, setKey] = useState(first);
  // Nothing is saved until "Kaydet", and an emptied box then goes back to the live price.
  const [drafts, setDrafts] = useState(/** @type {Partial<Record<PriceKey, string>>} */ ({}));
  const [submitted, setSubmitted] = useState(false);
  const [isAsking, setAsking] = useState(false);
  /** @param {PriceKey} of */
  const typedBefore = (of) => (prices[of]?.typedOn ? prices[of].value : '');
  /** @param {PriceKey} of */
  const textOf = (of) => drafts[of] ?? toTypedAmount(typedBefore(of));
  /** @param {PriceKey} of */
  const parse = (of) => parseAmount(textOf(of), 'TRY');
  /** @param {PriceKey} of */
  const isCleared = (of) => Boolean(typedBefore(of)) && !textOf(of).trim();

  const changed = PRICE_KEYS.filter((of) => drafts[of]?.trim() || isCleared(of));
  const keys = changed.length > 0 ? changed : [key];
  const doubts = keys.flatMap((of) => {
    const [{ value }, known] = [parse(of), live[of] ?? prices[of]];
    return value && isSurprising(of, value, known) ? priceText.surprising(of, value, known) : [];
  });

  function save() {
    setSubmitted(true);
    const refused = keys.find((of) => parse(of).cause && !isCleared(of));
    if (refused) return setKey(refused);
    if (doubts.length > 0 && !isAsking) return setAsking(true);
    for (const of of keys) onSave(of, parse(of).value ?? null);
    onClose();
  }

  /** @param {string} text */
  const type = (text) => setDrafts({ ...drafts, [key]: text });

  if (isAsking) {
    const back = () => setAsking(false);
    return (
      <Dialog title={priceText.surprisingTitle} onClose={back}>
        <SecondThought onConfirm={save} onCancel={back}>
          {[
            ...doubts,
            ...(keys.some((of) => textOf(of).includes('.')) ? [priceText.commaAdvice] : []),
          ].join(' ')}
        </SecondThought>
      </Dialog>
    );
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
        status={isCleared(key) ? priceText.willBeLive : undefined}
        onChange={type}
        onSubmit={save}
      />
      {PRICE_KEYS.some(typedBefore) && (
        <Button
          kind="tonal"
          label={priceText.backToLive}
          disabled={!textOf(key)}
          onPress={() => type('')}
        />
      )}
      <DialogActions label={common.save} onConfirm={save} onCancel={onClose} />
    </Dialog>
  );
}
