import { parseStartingDebt } from '@ibadet/core/domain/input/typedInput.js';
import { useState } from 'react';
import { common } from '../../strings/common.js';
import { debtText } from '../../strings/debt.js';
import { formatCount } from '../../strings/numbers.js';
import { Field } from '../forms/Field.js';
import { TextBox } from '../forms/TextBox.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';

/** @param {{ name: string, current: number, onSave: (count: number) => void, onClose: () => void }} props */
export function StartingDebtDialog({ name, current, onSave, onClose }) {
  const [text, setText] = useState(current ? formatCount(current) : '');
  const [error, setError] = useState(/** @type {string | undefined} */ (undefined));

  function save() {
    const parsed = parseStartingDebt(text);
    if (parsed.cause) return setError(debtText.refusals[parsed.cause]);
    onSave(parsed.value);
    onClose();
  }

  return (
    <Dialog title={name} onClose={onClose}>
      <Field
        label={debtText.startingField}
        hint={debtText.startingHint}
        hintLines={2}
        error={error}
      >
        <TextBox
          aria-label={debtText.startingField}
          autoFocus
          value={text}
          invalid={Boolean(error)}
          onSubmitEditing={save}
          onChangeText={(typed) => {
            setText(typed);
            setError(undefined);
          }}
        />
      </Field>
      <DialogActions label={common.save} onConfirm={save} onCancel={onClose} />
    </Dialog>
  );
}
