import { parseAmount, toTypedAmount } from '@ibadet/core/domain/input/typedAmount.js';
import { isAboveZero } from '@ibadet/core/domain/zakat/years.js';
import { useState } from 'react';
import { common } from '../../strings/common.js';
import { formatTypedDay } from '../../strings/dates.js';
import { paymentText } from '../../strings/zakat.js';
import { AmountField } from '../forms/AmountField.js';
import { readDayBox } from '../forms/DayBox.js';
import { DayField } from '../forms/DayField.js';
import { Select } from '../forms/Select.js';
import { Button } from '../ui/Button.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';
import { SecondThought } from '../ui/SecondThought.js';
import { Text } from '../ui/Text.js';

/** @import { Day } from '@ibadet/core/domain/calendar/days.js' */

const ADVANCE = { value: 'advance', label: paymentText.advance };

/**
 * @param {object} props
 * @param {{ amount?: string, paidOn?: Day, begunOn?: Day }} props.initial Without `begunOn`, an advance.
 * @param {{ begunOn: Day, name: string, left: string }[]} props.years With what is left but for this payment.
 * @param {Day} props.today
 * @param {(payment: { amount: string, paidOn: Day }, begunOn: Day | null) => void} props.onSave
 * @param {() => void} [props.onDelete] For a payment that is being corrected.
 * @param {() => void} props.onClose
 */
export function PaymentDialog({ initial, years, today, onSave, onDelete, onClose }) {
  const [chosen, setChosen] = useState(initial.begunOn ?? ADVANCE.value);
  const [typed, setTyped] = useState(initial.amount && toTypedAmount(initial.amount));
  const [typedDay, setTypedDay] = useState(formatTypedDay(initial.paidOn ?? today));
  const [submitted, setSubmitted] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const year = years.find(({ begunOn }) => begunOn === chosen);
  const text = typed ?? (year && isAboveZero(year.left) ? toTypedAmount(year.left) : '');
  const parsed = parseAmount(text, 'TRY', { wholeKurus: true });

  function save() {
    const paidOn = readDayBox(typedDay, today, true).value;
    if (parsed.cause || !paidOn) return setSubmitted(true);
    if (year && !isAsking && Number(parsed.value) > Number(year.left)) return setAsking(true);
    onSave({ amount: parsed.value, paidOn }, year?.begunOn ?? null);
  }

  if (isAsking && year && parsed.value) {
    const back = () => setAsking(false);
    return (
      <Dialog title={paymentText.overTitle} onClose={back}>
        <SecondThought onConfirm={save} onCancel={back}>
          {paymentText.overBody(parsed.value, year.left)}
        </SecondThought>
      </Dialog>
    );
  }
  return (
    <Dialog title={onDelete ? paymentText.edit : paymentText.add} onClose={onClose}>
      {years.length > 0 ? (
        <Select
          label={paymentText.year}
          options={[
            ...years.map(({ begunOn, name }) => ({ value: begunOn, label: name })),
            ADVANCE,
          ]}
          value={chosen}
          onChange={setChosen}
        />
      ) : (
        <Text tone="onSurfaceVariant">{paymentText.noYearYet}</Text>
      )}
      <AmountField
        label={paymentText.amount}
        hint={paymentText.amountHint}
        unit="TRY"
        {...{ text, parsed, submitted }}
        onChange={setTyped}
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
