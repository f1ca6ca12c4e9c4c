import { useState } from 'react';
import { accountText } from '../../strings/account.js';
import { backupText } from '../../strings/backup.js';
import { Field } from '../forms/Field.js';
import { OptionList } from '../forms/OptionList.js';
import { Button } from '../ui/Button.js';
import { Dialog } from '../ui/Dialog.js';
import { DialogActions } from '../ui/DialogActions.js';

/** @typedef {keyof typeof accountText.answers} Answer */

const OPTIONS = /** @type {Answer[]} */ (['afresh', 'upload']).map((value) => ({
  value,
  ...accountText.answers[value],
}));

/**
 * Asks someone who has signed in on another person's journal what is to become of it.
 * @param {object} props
 * @param {string} props.owner
 * @param {string} props.newcomer
 * @param {'inCloud' | 'saved' | null} props.safety Where else the journal is. Without that, it cannot be removed.
 * @param {() => void} props.onSaveBackup
 * @param {(answer: Answer) => Promise<boolean>} props.onAnswer
 * @param {() => void} props.onClose
 */
export function NewcomerDialog({ owner, newcomer, safety, onSaveBackup, onAnswer, onClose }) {
  const [answer, setAnswer] = useState(/** @type {Answer | null} */ (null));
  const [error, setError] = useState(/** @type {string | undefined} */ (undefined));

  async function confirm() {
    if (!answer) return setError(accountText.chooseAnswer);
    if (answer === 'afresh' && !safety) return setError(accountText.notInCloud);
    if (!(await onAnswer(answer))) setError(accountText.notRemoved);
  }

  const hints = { inCloud: accountText.isInCloud, saved: accountText.isSaved };
  return (
    <Dialog title={accountText.newcomerTitle} onClose={onClose}>
      <Field
        label={accountText.newcomerBody(owner, newcomer)}
        hint={safety ? hints[safety] : accountText.notInCloud}
        hintLines={2}
        error={error}
      >
        <OptionList
          label={accountText.newcomerTitle}
          options={OPTIONS}
          value={answer}
          onChoose={(chosen) => {
            setAnswer(chosen);
            setError(undefined);
          }}
        />
      </Field>
      <Button
        kind="tonal"
        icon="tray-arrow-down"
        label={backupText.save}
        onPress={() => {
          setError(undefined);
          onSaveBackup();
        }}
      />
      <DialogActions onConfirm={confirm} onCancel={onClose} />
    </Dialog>
  );
}
