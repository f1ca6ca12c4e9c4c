import { useRef, useState } from 'react';
import { accountText } from '../../strings/account.js';
import { common } from '../../strings/common.js';
import { Field } from '../forms/Field.js';
import { OptionList } from '../forms/OptionList.js';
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
 * @param {(answer: Answer) => Promise<boolean>} props.onAnswer
 * @param {() => void} props.onClose
 */
export function NewcomerDialog({ owner, newcomer, onAnswer, onClose }) {
  const [answer, setAnswer] = useState(/** @type {Answer | null} */ (null));
  const [error, setError] = useState(/** @type {string | undefined} */ (undefined));
  const isAnswering = useRef(false);

  async function confirm() {
    if (!answer) return setError(common.chooseOne);
    if (isAnswering.current) return;
    isAnswering.current = true;
    if (!(await onAnswer(answer))) setError(accountText.failures.noRoom);
    isAnswering.current = false;
  }

  const close = () => isAnswering.current || onClose();

  return (
    <Dialog title={accountText.newcomerTitle} onClose={close}>
      <Field
        label={accountText.newcomerBody(owner, newcomer)}
        hint={accountText.nothingErased}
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
      <DialogActions onConfirm={confirm} onCancel={close} />
    </Dialog>
  );
}
