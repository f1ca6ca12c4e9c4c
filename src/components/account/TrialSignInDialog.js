import { useState } from 'react';
import { trialText } from '../../strings/trial.js';
import { Field } from '../forms/Field.js';
import { TextBox } from '../forms/TextBox.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';
import { InlineNote } from '../ui/InlineNote.js';
import { PopupDialog } from './PopupDialog.js';

/** Stands in for Google's account picker under `npm start`.
 * @param {Parameters<typeof PopupDialog>[0]} props */
export function TrialSignInDialog({ isReady, onSignIn, onClose }) {
  const [text, setText] = useState('');
  const [error, setError] = useState(/** @type {string | undefined} */ (undefined));

  function submit() {
    const email = text.trim().toLowerCase();
    if (!/^[^@\s]{1,64}@[^@\s]{1,60}\.[^@\s]{1,30}$/.test(email))
      return setError(trialText.notAnAddress);
    onSignIn(email);
  }

  if (!isReady) return <PopupDialog {...{ isReady, onSignIn, onClose }} />;
  return (
    <Dialog title={trialText.title} onClose={onClose}>
      <InlineNote kind="highlight">{trialText.body}</InlineNote>
      <Field label={trialText.email} hint={trialText.hint} error={error}>
        <TextBox
          forWords
          autoFocus
          inputMode="email"
          autoCapitalize="none"
          aria-label={trialText.email}
          value={text}
          invalid={Boolean(error)}
          onChangeText={setText}
          onSubmitEditing={submit}
        />
      </Field>
      <DialogActions label={trialText.next} onConfirm={submit} onCancel={onClose} />
    </Dialog>
  );
}
