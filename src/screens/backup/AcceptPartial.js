import { isSignedIn } from '@ibadet/core/journal/kinds/account.js';
import { useState } from 'react';
import { Button } from '../../components/ui/Button.js';
import { QuestionDialog } from '../../components/ui/QuestionDialog.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectAccount } from '../../store/subjects/account.js';
import { selectIsMarkedPartial, selectIsRestoring } from '../../store/subjects/partial.js';
import { backupText } from '../../strings/backup.js';
import { common } from '../../strings/common.js';

/** @param {import('../../store/createStore.js').State} state */
const selectIsStuck = (state) =>
  state.progress === null &&
  (selectIsRestoring(state) ? !isSignedIn(selectAccount(state)) : selectIsMarkedPartial(state));

/** The way out for someone whose restore can never be finished. */
export function AcceptPartial() {
  const { acceptPartial } = useActions();
  const [isAsking, setAsking] = useState(false);
  if (!useSelect(selectIsStuck)) return null;
  return (
    <>
      <Button kind="plain" label={backupText.acceptPartial} onPress={() => setAsking(true)} />
      {isAsking && (
        <QuestionDialog
          {...backupText.acceptQuestion}
          answers={[{ label: common.confirm, onPress: acceptPartial }]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
