import { parseAmount, toTypedAmount } from '@ibadet/core/domain/input/typedAmount.js';
import { useState } from 'react';
import { common } from '../../strings/common.js';
import { paymentText, zakatText } from '../../strings/zakat.js';
import { AmountField } from '../forms/AmountField.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';
import { Text } from '../ui/Text.js';

/** With a `question`, it asks whether old debts still stand.
 * @param {{ current: string, question?: { title: string, body: string }, onSave: (amount: string) => void, onClose: () => void }} props */
export function DebtsDialog({ current, question, onSave, onClose }) {
  const [text, setText] = useState(current === '0' ? '' : toTypedAmount(current));
  const [submitted, setSubmitted] = useState(false);
  const parsed = parseAmount(text, 'TRY', { mayBeZero: true, wholeKurus: true });

  function save() {
    if (parsed.cause) return setSubmitted(true);
    onSave(parsed.value);
  }

  return (
    <Dialog title={question?.title ?? zakatText.debts} onClose={onClose}>
      {question && <Text tone="onSurfaceVariant">{question.body}</Text>}
      <AmountField
        label={paymentText.amount}
        hint={zakatText.debtsHint}
        unit="TRY"
        autoFocus={!question}
        {...{ text, parsed, submitted }}
        onChange={setText}
        onSubmit={save}
      />
      <DialogActions
        label={question ? common.confirm : common.save}
        onConfirm={save}
        onCancel={onClose}
      />
    </Dialog>
  );
}
