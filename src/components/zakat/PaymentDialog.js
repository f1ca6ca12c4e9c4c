import { parseAmount, toTypedAmount } from '@ibadet/core/domain/input/typedAmount.js';
import { useState } from 'react';
import { common } from '../../strings/common.js';
import { formatTypedDay } from '../../strings/dates.js';
import { paymentText } from '../../strings/zakat.js';
import { AmountField } from '../forms/AmountField.js';
import { readDayBox } from '../forms/DayBox.js';
import { DayField } from '../forms/DayField.js';
import { Button } from '../ui/Button.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';
import { Text } from '../ui/Text.js';

/** @import { Day } from '@ibadet/core/domain/calendar/days.js' */

/**
 * @param {object} props
 * @param {{ amount?: string, paidOn?: Day }} props.initial
 * @param {string} props.purpose Which calculation it goes towards.
 * @param {Day} props.today
 * @param {(amount: string, paidOn: Day) => void} props.onSave
 * @param {() => void} [props.onDelete] For a payment that is being corrected.
 * @param {() => void} props.onClose
 */
export function PaymentDialog({ initial, purpose, today, onSave, onDelete, onClose }) {
  const [text, setText] = useState(toTypedAmount(initial.amount ?? ''));
  const [typedDay, setTypedDay] = useState(formatTypedDay(initial.paidOn ?? today));
  const [submitted, setSubmitted] = useState(false);
  const parsed = parseAmount(text, 'TRY', { wholeKurus: true });

  function save() {
    const paidOn = readDayBox(typedDay, today, true).value;
    if (parsed.cause || !paidOn) return setSubmitted(true);
    onSave(parsed.value, paidOn);
  }

  return (
    <Dialog title={onDelete ? paymentText.edit : paymentText.add} onClose={onClose}>
      <Text tone="onSurfaceVariant">{purpose}</Text>
      <AmountField
        label={paymentText.amount}
        hint={paymentText.amountHint}
        unit="TRY"
        {...{ text, parsed, submitted }}
        onChange={setText}
        onSubmit={save}
      />
      <DayField
        label={paymentText.date}
        hint={paymentText.dateHint}
        text={typedDay}
        {...{ today, submitted }}
        onChange={setTypedDay}
        onSubmit={save}
      />
      {onDelete && <Button kind="tonal" label={common.delete} onPress={onDelete} />}
      <DialogActions label={common.save} onConfirm={save} onCancel={onClose} />
    </Dialog>
  );
}
