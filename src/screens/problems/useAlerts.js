import { SETTINGS_KEY } from '@ibadet/core/journal/keys.js';
import { isSignedIn } from '@ibadet/core/journal/kinds/account.js';
import { useState } from 'react';
import { QuestionDialog } from '../../components/ui/QuestionDialog.js';
import { useActions, useSelect, useSyncStatus } from '../../store/hooks.js';
import { selectAccount } from '../../store/subjects/account.js';
import { selectIsMarkedPartial, selectIsRestoring } from '../../store/subjects/partial.js';
import { accountText } from '../../strings/account.js';
import { backupText } from '../../strings/backup.js';
import { common } from '../../strings/common.js';
import { nameKeys, problemText } from '../../strings/problems.js';

/** @typedef {{ text: string, action?: { label: string, onPress: () => void } }} Alert */

/** The problems of sync that need the user. @type {unknown[]} */
const NEED_THE_USER = ['full', 'noRoom', 'signInAgain', 'appOutdated'];

/** @param {import('../../store/createStore.js').State} state */
function selectPartialText(state) {
  // A backup that is being loaded has its progress bar, as has a restore that is under way.
  if (state.hidesPartialAlert || state.progress !== null) return null;
  if (selectIsRestoring(state) && !isSignedIn(selectAccount(state))) return backupText.restoreLeft;
  return selectIsMarkedPartial(state) ? backupText.partialJournal : null;
}

/**
 * @param {string | false | null} text
 * @param {() => void} [onPress]
 * @returns {Alert[]}
 */
const alertIf = (text, onPress, label = common.done) =>
  text ? [{ text, action: onPress && { label, onPress } }] : [];

/** The problems that stay in view on every screen, with those that can be closed first, and the dialog of one. */
export function useAlerts() {
  const actions = useActions();
  const saveFailure = useSelect((state) => state.saveFailure);
  const locked = useSelect((state) => state.locked);
  const damaged = useSelect((state) => state.damaged);
  const restored = useSelect((state) => state.restored);
  const partialText = useSelect(selectPartialText);
  const session = useSelect(selectAccount)?.session;
  const syncProblem = useSyncStatus(({ problem, seenProblem }) =>
    problem !== seenProblem && NEED_THE_USER.includes(problem) ? problem : null,
  );
  const [isAsking, setAsking] = useState(false);
  const unreadable = Object.keys(locked).filter((key) => locked[key] === 'unreadable');
  const newer = Object.keys(locked).filter((key) => locked[key] === 'newer');

  const alerts = [
    ...alertIf(saveFailure && problemText.saveFailed(saveFailure), actions.retrySave, common.retry),
    ...alertIf(partialText, actions.hidePartialAlert),
    ...alertIf(session === 'deletedElsewhere' && accountText.deletedElsewhere, actions.signOut),
    ...alertIf(syncProblem && accountText.problems[syncProblem], actions.dismissSyncProblem),
    ...alertIf(damaged.length > 0 && problemText.damaged(nameKeys(damaged)), () =>
      actions.acceptDamage(damaged),
    ),
    ...alertIf(restored && problemText.restored, actions.dismissRestored),
    ...alertIf(
      unreadable.length > 0 && problemText.unreadable(nameKeys(unreadable)),
      () => setAsking(true),
      problemText.setAside,
    ),
    ...alertIf(newer.length > 0 && problemText.newer(nameKeys(newer))),
  ];
  const warning = isAsking && problemText.setAsideBody(nameKeys(unreadable));
  const dialog = warning && (
    <QuestionDialog
      title={problemText.setAsideTitle}
      body={
        unreadable.includes(SETTINGS_KEY) ? `${warning} ${problemText.setAsideSettings}` : warning
      }
      answers={[{ label: common.confirm, onPress: () => actions.acceptDamage(unreadable) }]}
      onClose={() => setAsking(false)}
    />
  );
  return { alerts, dialog };
}
