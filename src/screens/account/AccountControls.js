import { isSignedIn } from '@ibadet/core/journal/kinds/account.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncSummary } from '../../components/account/SyncSummary.js';
import { AskingButton } from '../../components/ui/AskingButton.js';
import { Button } from '../../components/ui/Button.js';
import { Row } from '../../components/ui/Row.js';
import { useActions, useSelect, useSyncStatus } from '../../store/hooks.js';
import { selectAccount } from '../../store/subjects/account.js';
import { selectNeedsGuide } from '../../store/subjects/settings.js';
import { accountText, wordDeletionFailure } from '../../strings/account.js';
import { DeleteAccount } from './DeleteAccount.js';
import { SignIn } from './SignIn.js';
import { SignOut } from './SignOut.js';

/** Signing in, the state of sync, and the ways out.
 * @param {{ restoreOnly?: boolean }} props For the guide. */
export function AccountControls({ restoreOnly }) {
  const { providers } = useActions();
  const account = useSelect(selectAccount);
  return (
    <View style={styles.parts}>
      <Session restoreOnly={restoreOnly} />
      {account && !account.isRestoring && providers.length > 0 && (
        <DeleteAccount email={account.email} />
      )}
    </View>
  );
}

/** @param {{ restoreOnly?: boolean }} props */
function Session({ restoreOnly }) {
  const account = useSelect(selectAccount);
  const hasLapsed = useSyncStatus(({ problem }) => problem === 'signInAgain');

  if (!account || !isSignedIn(account))
    return <SignIn hint={restoreOnly ? accountText.restoreHint : accountText.hint} />;
  if (hasLapsed) {
    return (
      <>
        <SignIn hint={accountText.hint} error={accountText.problems.signInAgain} />
        <Row>
          <SignOut style={styles.button} />
        </Row>
      </>
    );
  }
  // The records that have not come yet exist only in the cloud.
  return <SignedIn email={account.email} mayDelete={!restoreOnly && !account.isRestoring} />;
}

/** @param {{ email: string, mayDelete: boolean }} props */
function SignedIn({ email, mayDelete }) {
  const actions = useActions();
  const needsGuide = useSelect(selectNeedsGuide);
  const status = useSyncStatus((current) => current);
  const [error, setError] = useState(/** @type {string | undefined} */ (undefined));

  async function deleteCloudData() {
    const problem = await actions.deleteCloudData();
    if (!problem) actions.showToast({ text: accountText.deleted });
    else setError(wordDeletionFailure(problem));
  }

  function syncNow() {
    setError(undefined);
    actions.syncNow();
  }

  return (
    <View>
      <SyncSummary
        {...{ email, status, error }}
        doneText={needsGuide ? accountText.nothingFound : accountText.upToDate}
      >
        <Row>
          <Button
            kind="tonal"
            icon="sync"
            label={accountText.syncNow}
            onPress={syncNow}
            style={styles.button}
          />
          <SignOut style={styles.button} />
        </Row>
      </SyncSummary>
      {mayDelete && (
        <AskingButton
          label={accountText.deleteCloud}
          question={accountText.deleteQuestion}
          onConfirm={deleteCloudData}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: 4 },
  button: { flexGrow: 1, paddingHorizontal: 10 },
});
