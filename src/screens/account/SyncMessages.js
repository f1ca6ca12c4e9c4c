import { isSignedIn } from '@ibadet/core/journal/kinds/account.js';
import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { NewcomerDialog } from '../../components/account/NewcomerDialog.js';
import { JoinDialog } from '../../components/backup/JoinDialog.js';
import { ProgressNote } from '../../components/frame/ProgressNote.js';
import { AlertBanner } from '../../components/ui/AlertBanner.js';
import { useActions, useSelect, useSyncStatus } from '../../store/hooks.js';
import { journalChanged } from '../../store/journal.js';
import { selectAccount } from '../../store/subjects/account.js';
import { previewBackup } from '../../store/subjects/backup.js';
import { accountText } from '../../strings/account.js';
import { backupText } from '../../strings/backup.js';
import { common } from '../../strings/common.js';
import { useOneAtATime } from '../useOneAtATime.js';

/** They need the user, so they are told on every screen. @type {unknown[]} */
const NEED_THE_USER = ['full', 'signInAgain', 'appOutdated', 'restoreLeft'];

/** What sync has to ask or tell, on whichever screen is in front. */
export function SyncMessages() {
  const { cancelSignIn, dismissSyncProblem } = useActions();
  const account = useSelect(selectAccount);
  const { progress, seenProblem, toMeet, newcomer, ...status } = useSyncStatus(
    useShallow(({ isRunning, isWaiting, syncedAt, ...shown }) => shown),
  );
  const isRestoring = account?.isRestoring && isSignedIn(account);
  const problem = account?.isRestoring && !isRestoring ? 'restoreLeft' : status.problem;

  return (
    <>
      {(progress !== null || isRestoring) && (
        <ProgressNote
          label={isRestoring ? accountText.restoring : accountText.running}
          share={progress ?? 0}
        />
      )}
      {account?.session === 'deletedElsewhere' && (
        <AlertBanner action={{ label: common.done, onPress: cancelSignIn }}>
          {accountText.deletedElsewhere}
        </AlertBanner>
      )}
      {problem && problem !== seenProblem && NEED_THE_USER.includes(problem) && (
        <AlertBanner action={{ label: common.done, onPress: () => dismissSyncProblem(problem) }}>
          {accountText.problems[problem]}
        </AlertBanner>
      )}
      {account && newcomer && <NewcomerQuestion owner={account.email} newcomer={newcomer.email} />}
      {toMeet && <BasisQuestion pages={toMeet} />}
    </>
  );
}

/** @param {{ owner: string, newcomer: string }} emails */
function NewcomerQuestion(emails) {
  const { isJournalInCloud, saveBackup, admitNewcomer, cancelSignIn } = useActions();
  const pages = useSelect((state) => state.pages);
  // It holds only for the journal that it was found for: another tab may add to that.
  const [known, setKnown] = useState(
    /** @type {{ pages: typeof pages, safety: 'inCloud' | 'saved' } | null} */ (null),
  );
  useEffect(() => {
    isJournalInCloud().then((isInCloud) => isInCloud && setKnown({ pages, safety: 'inCloud' }));
  }, [isJournalInCloud, pages]);

  const save = useOneAtATime(async () => {
    if (await saveBackup()) setKnown({ pages, safety: 'saved' });
  });
  const safety = known && !journalChanged(pages, known.pages) ? known.safety : null;
  return (
    <NewcomerDialog
      {...emails}
      safety={safety}
      onSaveBackup={save}
      onAnswer={admitNewcomer}
      onClose={cancelSignIn}
    />
  );
}

/** @param {{ pages: import('@ibadet/core/journal/pages.js').Pages }} props */
function BasisQuestion({ pages }) {
  const { chooseBasis, cancelSignIn } = useActions();
  const state = useSelect((current) => current);
  const preview = useMemo(() => previewBackup(state, { pages }), [state, pages]);
  const words = {
    title: accountText.meetTitle,
    contents: backupText.contents(accountText.inAccount, preview.summary),
    merges: accountText.merges,
    other: accountText.inCloud,
  };
  return <JoinDialog {...{ preview, words }} onConfirm={chooseBasis} onClose={cancelSignIn} />;
}
