import { isSignedIn } from '@ibadet/core/journal/kinds/account.js';
import { AskingButton } from '../../components/ui/AskingButton.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectAccount } from '../../store/subjects/account.js';
import { selectIsMarkedPartial, selectIsRestoring } from '../../store/subjects/partial.js';
import { backupText } from '../../strings/backup.js';

/** @param {import('../../store/createStore.js').State} state */
const selectIsStuck = (state) =>
  state.progress === null &&
  (selectIsRestoring(state) ? !isSignedIn(selectAccount(state)) : selectIsMarkedPartial(state));

/** The way out for someone whose restore can never be finished. */
export function AcceptPartial() {
  const { acceptPartial } = useActions();
  if (!useSelect(selectIsStuck)) return null;
  return (
    <AskingButton
      label={backupText.acceptPartial}
      question={backupText.acceptQuestion}
      onConfirm={acceptPartial}
    />
  );
}
