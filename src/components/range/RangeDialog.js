import { prayersOwed } from '@ibadet/core/domain/debt/debts.js';
import { FILL_KINDS } from '@ibadet/core/domain/entries/rangeFill.js';
import { useMemo, useState } from 'react';
import { formatTypedDay } from '../../strings/dates.js';
import { debtText } from '../../strings/debt.js';
import { NO_FIGURE, formatCount } from '../../strings/numbers.js';
import { rangeText } from '../../strings/range.js';
import { ChoiceGroup } from '../forms/ChoiceGroup.js';
import { DayBox, readDayBox } from '../forms/DayBox.js';
import { Field } from '../forms/Field.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';
import { FigureList } from '../ui/FigureList.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { Debts } from '@ibadet/core/domain/debt/debts.js'
 * @import { Fill } from '@ibadet/core/domain/entries/rangeFill.js'
 */

const KIND_CHOICES = FILL_KINDS.map((value) => ({ value, label: rangeText.kinds[value] }));

/**
 * Asks which days to fill and with what, and shows what that does to the debt.
 * @param {object} props
 * @param {Fill} props.initial
 * @param {Day} props.today
 * @param {boolean} props.offersExempt
 * @param {Debts} props.debts
 * @param {(fill: Fill) => { dayCount: number, debts: Debts }} props.preview
 * @param {(fill: Fill) => void} props.onFill
 * @param {() => void} props.onClose
 */
export function RangeDialog({ initial, today, offersExempt, debts, preview, onFill, onClose }) {
  const [kind, setKind] = useState(initial.kind);
  const [texts, setTexts] = useState({
    first: formatTypedDay(initial.first),
    last: formatTypedDay(initial.last),
  });
  const [submitted, setSubmitted] = useState(false);
  const { value: first, error: firstError } = readDayBox(texts.first, today, submitted);
  const { value: last, error: lastError } = readDayBox(texts.last, today, submitted);
  const isReversed = Boolean(first && last && first > last);
  const fill = useMemo(
    () => (first && last && !isReversed ? { first, last, kind } : null),
    [first, last, isReversed, kind],
  );
  const effect = useMemo(() => fill && preview(fill), [fill, preview]);
  const error =
    firstError ??
    lastError ??
    (isReversed ? rangeText.reversed : undefined) ??
    (submitted && effect?.dayCount === 0 ? rangeText.nothingToFill : undefined);

  function confirm() {
    if (!fill || !effect?.dayCount) return setSubmitted(true);
    onClose();
    onFill(fill);
  }

  /**
   * @param {'first' | 'last'} end
   * @param {boolean} invalid
   */
  const dayBox = (end, invalid) => (
    <DayBox
      label={rangeText.ends[end]}
      text={texts[end]}
      {...{ today, invalid }}
      onChange={(text) => {
        setTexts({ ...texts, [end]: text });
        setSubmitted(false);
      }}
      onSubmit={() => setSubmitted(true)}
    />
  );

  /** @param {(of: Debts) => number} count */
  const change = (count) =>
    effect ? debtText.change(count(debts), count(effect.debts)) : NO_FIGURE;

  return (
    <Dialog title={rangeText.title} onClose={onClose}>
      <ChoiceGroup
        label={rangeText.what}
        choices={KIND_CHOICES.filter(({ value }) => offersExempt || value !== 'exempt')}
        value={kind}
        minWidth="48%"
        onChoose={setKind}
      />
      <Field label={rangeText.ends.first}>{dayBox('first', Boolean(firstError))}</Field>
      <Field label={rangeText.ends.last} hint={rangeText.hint} hintLines={2} error={error}>
        {dayBox('last', Boolean(lastError) || isReversed)}
      </Field>
      <FigureList
        figures={[
          [rangeText.dayCount, effect ? formatCount(effect.dayCount) : NO_FIGURE],
          [debtText.prayerDebt, change(prayersOwed)],
          [debtText.fastDebt, change(({ fast }) => fast.owed)],
        ]}
      />
      <DialogActions onConfirm={confirm} onCancel={onClose} />
    </Dialog>
  );
}
