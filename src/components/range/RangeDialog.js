import { prayersOwed } from '@ibadet/core/domain/debt/debts.js';
import { useMemo, useState } from 'react';
import { formatTypedDay } from '../../strings/dates.js';
import { debtText } from '../../strings/debt.js';
import { NO_FIGURE, formatCount } from '../../strings/numbers.js';
import { rangeText } from '../../strings/range.js';
import { FAST_ICONS } from '../fasting/FastIcon.js';
import { ChoiceField } from '../forms/ChoiceField.js';
import { DayBox, readDayBox } from '../forms/DayBox.js';
import { Field } from '../forms/Field.js';
import { DialogActions } from '../ui/DialogActions.js';
import { FigureList } from '../ui/FigureList.js';
import { FormDialog } from '../ui/QuestionDialog.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { Debts } from '@ibadet/core/domain/debt/debts.js'
 * @import { Fill } from '@ibadet/core/domain/entries/rangeFill.js'
 */
/** @typedef {Omit<Fill, 'kind'> & { kind: Fill['kind'] | 'exempt' }} Marking */
/** @typedef {{ dayCount?: number, debts?: Debts, refusal?: string }} Effect */

const GROUPS = Object.entries(rangeText.groups).map(([name, labels]) => ({
  name,
  choices: Object.entries(labels).map(([kind, label]) => ({
    value: /** @type {Marking['kind']} */ (kind),
    label,
    icon: FAST_ICONS[/** @type {keyof typeof FAST_ICONS} */ (kind)],
  })),
}));

/**
 * Asks which days to fill and with what, and shows what that does to the debt.
 * @param {object} props
 * @param {Marking} props.initial
 * @param {Day} props.today
 * @param {boolean} props.offersExempt
 * @param {Debts} props.debts
 * @param {(marking: Marking) => Effect} props.preview
 * @param {Parameters<typeof FormDialog>[0]['asked']} props.asked
 * @param {(marking: Marking) => void} props.onFill
 * @param {() => void} props.onClose
 */
export function RangeDialog({ initial, today, offersExempt, debts, preview, onFill, ...dialog }) {
  const [kind, setKind] = useState(initial.kind);
  const [texts, setTexts] = useState({
    first: formatTypedDay(initial.first),
    last: formatTypedDay(initial.last),
  });
  const [submitted, setSubmitted] = useState(false);
  const { value: first, error: firstError } = readDayBox(texts.first, today, submitted);
  const { value: last, error: lastError } = readDayBox(texts.last, today, submitted);
  const isReversed = Boolean(first && last && first > last);
  // An absence's first and last vakit hold while its days do.
  const firstPrayer = first === initial.first ? initial.firstPrayer : undefined;
  const lastPrayer = last === initial.last ? initial.lastPrayer : undefined;
  const marking = useMemo(
    () => (first && last && !isReversed ? { first, last, kind, firstPrayer, lastPrayer } : null),
    [first, last, isReversed, kind, firstPrayer, lastPrayer],
  );
  const effect = useMemo(() => (marking ? preview(marking) : {}), [marking, preview]);
  const surplus = (effect.debts ?? debts).fast.surplus - debts.fast.surplus;
  const error =
    lastError ??
    (isReversed ? rangeText.reversed : effect.refusal) ??
    (submitted && effect.dayCount === 0 ? rangeText.nothingToFill : undefined);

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
    effect.debts ? debtText.change(count(debts), count(effect.debts)) : NO_FIGURE;

  return (
    <FormDialog title={rangeText.title} isAtTop {...dialog}>
      {GROUPS.map(({ name, choices }) => (
        <ChoiceField
          key={name}
          label={name}
          choices={choices.filter(({ value }) => offersExempt || value !== 'exempt')}
          value={kind}
          minWidth={choices[0].icon ? '20%' : '48%'}
          onChoose={setKind}
        />
      ))}
      <Field label={rangeText.ends.first} error={firstError}>
        {dayBox('first', Boolean(firstError))}
      </Field>
      <Field
        label={rangeText.ends.last}
        hint={rangeText.hint(kind)}
        hintLines={2}
        error={error}
        status={surplus > 0 ? rangeText.surplus(surplus) : undefined}
      >
        {dayBox('last', Boolean(lastError) || isReversed)}
      </Field>
      <FigureList
        figures={[
          [rangeText.dayCount, formatCount(effect.dayCount ?? NO_FIGURE)],
          [debtText.prayerDebt, change(prayersOwed)],
          [debtText.fastDebt, change(({ fast }) => fast.owed)],
        ]}
      />
      <DialogActions
        onConfirm={() => (marking && effect.dayCount ? onFill(marking) : setSubmitted(true))}
        onCancel={dialog.onClose}
      />
    </FormDialog>
  );
}
