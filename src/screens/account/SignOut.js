import { useState } from 'react';
import { Button } from '../../components/ui/Button.js';
import { QuestionDialog } from '../../components/ui/QuestionDialog.js';
import { useActions } from '../../store/hooks.js';
import { accountText } from '../../strings/account.js';
import { common } from '../../strings/common.js';
import { useOneAtATime } from '../useOneAtATime.js';

/** It asks first if some records could not be sent.
 * @param {{ style: import('react-native').ViewStyle }} props */
export function SignOut({ style }) {
  const actions = useActions();
  const [isAsking, setAsking] = useState(false);

  async function signOut() {
    await actions.signOut();
    actions.showToast({ text: accountText.signedOut });
  }

  const start = useOneAtATime(async () =>
    (await actions.sendLastChanges()) ? signOut() : setAsking(true),
  );

  return (
    <>
      <Button kind="tonal" label={accountText.signOut} onPress={start} style={style} />
      {isAsking && (
        <QuestionDialog
          {...accountText.unsentQuestion}
          answers={[{ label: common.confirm, onPress: signOut }]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
