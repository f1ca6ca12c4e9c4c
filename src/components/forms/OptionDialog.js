import { useState } from 'react';
import { common } from '../../strings/common.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';
import { InlineNote } from '../ui/InlineNote.js';
import { Text } from '../ui/Text.js';
import { OptionList } from './OptionList.js';

/**
 * A question whose answer is one of a few options. None is presumed, unless it is `initial`.
 * @template Value
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.body
 * @param {Parameters<typeof OptionList<Value>>[0]['options']} props.options
 * @param {Value | null} [props.initial]
 * @param {(value: Value) => void} props.onConfirm
 * @param {() => void} props.onClose
 */
export function OptionDialog({ title, body, options, initial = null, onConfirm, onClose }) {
  const [value, setValue] = useState(initial);
  const [triedToConfirm, setTriedToConfirm] = useState(false);
  return (
    <Dialog title={title} onClose={onClose}>
      <Text tone="onSurfaceVariant">{body}</Text>
      <OptionList label={title} options={options} value={value} onChoose={setValue} />
      {triedToConfirm && value === null && <InlineNote kind="error">{common.chooseOne}</InlineNote>}
      <DialogActions
        onConfirm={() => (value === null ? setTriedToConfirm(true) : onConfirm(value))}
        onCancel={onClose}
      />
    </Dialog>
  );
}
