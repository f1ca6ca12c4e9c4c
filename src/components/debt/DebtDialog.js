import { MAX_STARTING_DEBT, parseCount } from '@ibadet/core/domain/input/typedInput.js';
import { useState } from 'react';
import { common } from '../../strings/common.js';
import { debtText, nameOfDebt } from '../../strings/debt.js';
import { formatCount } from '../../strings/numbers.js';
import { countRefusal } from '../../strings/typedInput.js';
import { CountField } from '../forms/CountField.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';
import { FigureList } from '../ui/FigureList.js';
import { InlineNote } from '../ui/InlineNote.js';

/**
 * How one count comes about, and its starting debt.
 * @param {object} props
 * @param {import('@ibadet/core/domain/debt/debts.js').DebtKind} props.kind
 * @param {import('@ibadet/core/domain/debt/debts.js').Debt} props.debt
 * @param {(starting: number) => void} props.onSave
 * @param {() => void} props.onClose
 */
export function DebtDialog({ kind, debt, onSave, onClose }) {
  const [text, setText] = useState(/** @type {string | null} */ (null));
  const [error, setError] = useState(/** @type {string | undefined} */ (undefined));
  const terms = debtText.terms[kind === 'fast' ? 'fast' : 'prayer'];

  /** @type {[string, string][]} */
  const figures = [
    [debtText.starting, formatCount(debt.starting)],
    [terms.missed, formatCount(debt.missed)],
    [terms.madeUp, formatCount(debt.madeUp)],
  ];
  if (debt.fidye > 0) figures.push([debtText.fidye, formatCount(debt.fidye)]);
  figures.push([debtText.left, formatCount(debt.owed)]);

  function save() {
    const { value, cause } = parseCount(text ?? String(debt.starting), MAX_STARTING_DEBT);
    if (cause) return setError(countRefusal(cause, MAX_STARTING_DEBT));
    onSave(value);
    onClose();
  }

  return (
    <Dialog title={nameOfDebt(kind)} onClose={onClose}>
      <FigureList figures={figures} />
      {debt.surplus > 0 && <InlineNote>{debtText.surplus(debt.surplus)}</InlineNote>}
      {kind === 'fast' && <InlineNote>{debtText.fastHint}</InlineNote>}
      <CountField
        label={debtText.startingField}
        hint={debtText.startingHint}
        hintLines={2}
        error={error}
        text={text ?? (debt.starting ? formatCount(debt.starting) : '')}
        onSubmit={save}
        onChange={(typed) => {
          setText(typed);
          setError(undefined);
        }}
      />
      <DialogActions label={common.save} onConfirm={save} onCancel={onClose} />
    </Dialog>
  );
}
