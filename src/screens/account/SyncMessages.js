import { isSignedIn } from '@ibadet/core/journal/kinds/account.js';
import { useShallow } from 'zustand/react/shallow';
import { ProgressNote } from '../../components/frame/ProgressNote.js';
import { AlertBanner } from '../../components/ui/AlertBanner.js';
import { useActions, useSelect, useSyncStatus } from '../../store/hooks.js';
import { selectAccount } from '../../store/subjects/account.js';
import { accountText } from '../../strings/account.js';
import { common } from '../../strings/common.js';
import { SyncQuestions } from './SyncQuestions.js';

/** They need the user, so they are told on every screen. @type {unknown[]} */
const NEED_THE_USER = ['full', 'noRoom', 'signInAgain', 'appOutdated'];

/** What sync has to tell or ask, on whichever screen is in front. */
export function SyncMessages() {
  const { signOut, dismissSyncProblem } = useActions();
  const account = useSelect(selectAccount);
  const { progress, problem, seenProblem } = useSyncStatus(
    useShallow(({ progress, problem, seenProblem }) => ({ progress, problem, seenProblem })),
  );
  const isRestoring = account?.isRestoring && isSignedIn(account);

  return (
    <>
      {(progress !== null || isRestoring) && (
        <ProgressNote
          label={isRestoring ? accountText.restoring : accountText.running}
          share={progress ?? 0}
        />
      )}
      {account?.session === 'deletedElsewhere' && (
        <AlertBanner action={{ label: common.done, onPress: signOut }}>
          {accountText.deletedElsewhere}
        </AlertBanner>
      )}
      {problem && problem !== seenProblem && NEED_THE_USER.includes(problem) && (
        <AlertBanner action={{ label: common.done, onPress: dismissSyncProblem }}>
          {accountText.problems[problem]}
        </AlertBanner>
      )}
      <SyncQuestions />
    </>
  );
}
