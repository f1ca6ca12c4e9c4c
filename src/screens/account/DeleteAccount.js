import { AskingButton } from '../../components/ui/AskingButton.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { useActions } from '../../store/hooks.js';
import { accountText, wordDeletionFailure } from '../../strings/account.js';
import { useIdentityCheck } from './useIdentityCheck.js';

/** @param {{ email: string }} props */
export function DeleteAccount({ email }) {
  const { deleteAccount, showToast } = useActions();
  const { start, outcome, dialog } = useIdentityCheck(accountText.deleting);

  /** @param {string} [trialEmail] */
  async function remove(trialEmail) {
    const failure = await deleteAccount(trialEmail);
    if (!failure) showToast({ text: accountText.accountDeleted });
    return failure && wordDeletionFailure(failure);
  }

  return (
    <>
      <AskingButton
        label={accountText.deleteAccount}
        question={accountText.deleteAccountQuestion(email)}
        onConfirm={() => start(remove)}
      />
      {outcome?.status && <InlineNote kind="status">{outcome.status}</InlineNote>}
      {outcome?.error && <InlineNote kind="error">{outcome.error}</InlineNote>}
      {dialog}
    </>
  );
}
