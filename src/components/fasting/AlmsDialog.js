import { MAX_ALMS_COUNT } from '@ibadet/core/domain/fasting/alms.js';
import { parseAmount, toTypedAmount } from '@ibadet/core/domain/input/typedAmount.js';
import { parseCount } from '@ibadet/core/domain/input/typedInput.js';
import { totalOfAlms } from '@ibadet/core/domain/zakat/assessment.js';
import { useState } from 'react';
import { almsText } from '../../strings/alms.js';
import { formatMoney } from '../../strings/amounts.js';
import { common } from '../../strings/common.js';
import { formatTypedDay } from '../../strings/dates.js';
import { debtText } from '../../strings/debt.js';
import { NO_FIGURE } from '../../strings/numbers.js';
import { countRefusal } from '../../strings/typedInput.js';
import { paymentText } from '../../strings/zakat.js';
import { AmountField } from '../forms/AmountField.js';
import { CountField } from '../forms/CountField.js';
import { readDayBox } from '../forms/DayBox.js';
import { DayField } from '../forms/DayField.js';
import { Button } from '../ui/Button.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';
import { FigureList } from '../ui/FigureList.js';
import { Text } from '../ui/Text.js';

/** @import { Alms } from '@ibadet/core/domain/fasting/alms.js' */

/**
 * A fitre or a fidye.
 * @param {object} props
 * @param {import('@ibadet/core/domain/fasting/alms.js').AlmsKind} props.kind
 * @param {Alms} [props.original] For one that is being corrected.
 * @param {string} props.today
 * @param {(count: number, paidOn: string) => [before: number, after: number]} props.fastsOwed By a fidye.
 * @param {(alms: Alms | null) => void} props.onSave Null deletes it.
 * @param {() => void} props.onClose
 */
export function AlmsDialog({ kind, original, today, fastsOwed, onSave, onClose }) {
  const words = almsText[kind];
  const [typedCount, setTypedCount] = useState(String(original?.count ?? ''));
  const [typedAmount, setTypedAmount] = useState(original ? toTypedAmount(original.amount) : '');
  const [typedDay, setTypedDay] = useState(formatTypedDay(original?.paidOn ?? today));
  const [submitted, setSubmitted] = useState(false);
  const { value: count, cause } = parseCount(typedCount, MAX_ALMS_COUNT[kind]);
  const parsed = parseAmount(typedAmount, 'TRY', { wholeKurus: true });
  const amount = parsed.value;
  const paidOn = readDayBox(typedDay, today, true).value;
  const countError = cause ? countRefusal(cause, MAX_ALMS_COUNT[kind]) : almsText.zero;

  const save = () =>
    count && amount && paidOn ? onSave({ count, amount, paidOn }) : setSubmitted(true);

  /** @type {[string, string][]} */
  const figures = [
    [almsText.total, formatMoney(count && amount ? totalOfAlms({ count, amount }) : null)],
  ];
  if (kind === 'fidye')
    figures.push([
      debtText.fastDebt,
      count && paidOn ? debtText.change(...fastsOwed(count, paidOn)) : NO_FIGURE,
    ]);

  return (
    <Dialog title={words.name} onClose={onClose} isAtTop>
      <Text variant="small" tone="onSurfaceVariant">
        {words.note}
      </Text>
      <CountField
        label={words.count}
        error={submitted && !count ? countError : undefined}
        text={typedCount}
        onChange={setTypedCount}
        onSubmit={save}
      />
      <AmountField
        label={words.amount}
        hint={almsText.amountHint}
        unit="TRY"
        text={typedAmount}
        {...{ parsed, submitted }}
        onChange={setTypedAmount}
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
      <FigureList figures={figures} />
      {original && <Button kind="tonal" label={common.delete} onPress={() => onSave(null)} />}
      <DialogActions label={common.save} onConfirm={save} onCancel={onClose} />
    </Dialog>
  );
}
