import { isSignedIn, maySync } from '@ibadet/core/journal/kinds/account.js';
import { useMemo } from 'react';
import { ConsentDialog } from '../../components/account/ConsentDialog.js';
import { NewcomerDialog } from '../../components/account/NewcomerDialog.js';
import { JoinDialog } from '../../components/backup/JoinDialog.js';
import { Dialog } from '../../components/ui/Dialog.js';
import { DialogActions } from '../../components/ui/DialogActions.js';
import { Text } from '../../components/ui/Text.js';
import { useActions, useSelect, useSyncStatus } from '../../store/hooks.js';
import { selectAccount } from '../../store/subjects/account.js';
import { previewJoin } from '../../store/subjects/joinPreview.js';
import { accountText } from '../../strings/account.js';
import { backupText } from '../../strings/backup.js';

/** The questions of a sign-in. Closing any of them signs out, and leaves all as it was. */
export function SyncQuestions() {
  const { admitNewcomer, answerSync, consent, signOut } = useActions();
  const account = useSelect(selectAccount);
  const newcomer = useSyncStatus((status) => status.newcomer);
  const question = useSyncStatus((status) => status.question);

  if (isSignedIn(account) && !maySync(account))
    return (
      <ConsentDialog declineLabel={accountText.signOut} onAccept={consent} onDecline={signOut} />
    );
  if (newcomer)
    return (
      <NewcomerDialog
        owner={account?.email ?? ''}
        newcomer={newcomer.email}
        onAnswer={admitNewcomer}
        onClose={signOut}
      />
    );
  if (!question) return null;
  if (question.kind === 'join') return <JoinQuestion pages={question.pages} />;
  return (
    <Dialog title={accountText.uploadQuestion.title} onClose={signOut}>
      <Text variant="lead" tone="onSurfaceVariant">
        {accountText.uploadQuestion.body}
      </Text>
      <DialogActions onConfirm={() => answerSync({})} onCancel={signOut} />
    </Dialog>
  );
}

/** @param {{ pages: import('@ibadet/core/journal/pages.js').Pages }} props */
function JoinQuestion({ pages }) {
  const { answerSync, signOut } = useActions();
  const state = useSelect((current) => current);
  const preview = useMemo(() => previewJoin(state, pages), [state, pages]);
  const words = {
    title: accountText.joinTitle,
    contents: backupText.contents(accountText.inAccount, preview.summary),
    other: accountText.inCloud,
  };
  return <JoinDialog {...{ preview, words }} onConfirm={answerSync} onClose={signOut} />;
}
