import { parseAmount, toTypedAmount } from '@ibadet/core/domain/input/typedAmount.js';
import { useState } from 'react';
import { common } from '../../strings/common.js';
import { paymentText, zakatText } from '../../strings/zakat.js';
import { AmountField } from '../forms/AmountField.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';

/** @param {{ current: string, onSave: (amount: string) => void, onClose: () => void }} props */
export function DebtsDialog({ current, onSave, onClose }) {
  const [text, setText] = useState(current === '0' ? '' : toTypedAmount(current));
  const [submitted, setSubmitted] = useState(false);
  const parsed = parseAmount(text, 'TRY', { mayBeZero: true, wholeKurus: true });

  function save() {
    if (parsed.cause) return setSubmitted(true);
    onSave(parsed.value);
    onClose();
  }

  return (
    <Dialog title={zakatText.debts} onClose={onClose}>
      <AmountField
        label={paymentText.amount}
        hint={zakatText.debtsHint}
        unit="TRY"
        autoFocus
        {...{ text, parsed, submitted }}
        onChange={setText}
        onSubmit={save}
      />
      <DialogActions label={common.save} onConfirm={save} onCancel={onClose} />
    </Dialog>
  );
}
