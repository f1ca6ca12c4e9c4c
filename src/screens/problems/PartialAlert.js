import { isSignedIn } from '@ibadet/core/journal/kinds/account.js';
import { AlertBanner } from '../../components/ui/AlertBanner.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectAccount } from '../../store/subjects/account.js';
import { selectIsMarkedPartial, selectIsRestoring } from '../../store/subjects/partial.js';
import { backupText } from '../../strings/backup.js';
import { common } from '../../strings/common.js';

/** @param {import('../../store/createStore.js').State} state */
function selectAlert(state) {
  // A backup that is being loaded has its progress bar, as has a restore that is under way.
  if (state.hidesPartialAlert || state.progress !== null) return null;
  if (selectIsRestoring(state) && !isSignedIn(selectAccount(state))) return backupText.restoreLeft;
  return selectIsMarkedPartial(state) ? backupText.partialJournal : null;
}

/** Says, at each launch, that a restore stopped half-way. */
export function PartialAlert() {
  const { hidePartialAlert } = useActions();
  const alert = useSelect(selectAlert);
  return (
    alert && (
      <AlertBanner action={{ label: common.done, onPress: hidePartialAlert }}>{alert}</AlertBanner>
    )
  );
}
