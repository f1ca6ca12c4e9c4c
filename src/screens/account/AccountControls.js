import { isSignedIn } from '@ibadet/core/journal/kinds/account.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncSummary } from '../../components/account/SyncSummary.js';
import { Button } from '../../components/ui/Button.js';
import { QuestionDialog } from '../../components/ui/QuestionDialog.js';
import { Row } from '../../components/ui/Row.js';
import { useActions, useSelect, useSyncStatus } from '../../store/hooks.js';
import { selectAccount } from '../../store/subjects/account.js';
import { selectNeedsGuide } from '../../store/subjects/settings.js';
import { accountText } from '../../strings/account.js';
import { common } from '../../strings/common.js';
import { useOneAtATime } from '../useOneAtATime.js';
import { SignIn } from './SignIn.js';

/** Signing in, the state of sync, and the ways out. The guide has only the first two.
 * @param {{ restoreOnly?: boolean }} props */
export function AccountControls({ restoreOnly }) {
  const actions = useActions();
  const account = useSelect(selectAccount);
  const needsGuide = useSelect(selectNeedsGuide);
  const status = useSyncStatus((current) => current);
  const [deletion, setDeletion] = useState(/** @type {'asked' | 'failed' | null} */ (null));

  const signOut = useOneAtATime(async () => {
    setDeletion(null);
    await actions.signOut();
    actions.showToast({ text: accountText.signedOut });
  });

  async function deleteCloudData() {
    if (await actions.deleteCloudData()) setDeletion('failed');
    else actions.showToast({ text: accountText.deleted });
  }

  function syncNow() {
    setDeletion(null);
    actions.syncNow();
  }

  if (!account || !isSignedIn(account))
    return <SignIn hint={restoreOnly ? accountText.restoreHint : accountText.hint} />;
  const signOutButton = (
    <Button kind="tonal" label={accountText.signOut} onPress={signOut} style={styles.button} />
  );
  if (status.problem === 'signInAgain') {
    return (
      <>
        <SignIn hint={accountText.hint} error={accountText.problems.signInAgain} />
        <Row>{signOutButton}</Row>
      </>
    );
  }

  return (
    <View>
      <SyncSummary
        email={account.email}
        status={status}
        doneText={needsGuide ? accountText.nothingFound : accountText.upToDate}
        error={deletion === 'failed' ? accountText.notDeleted : undefined}
      >
        <Row>
          <Button
            kind="tonal"
            icon="sync"
            label={accountText.syncNow}
            onPress={syncNow}
            style={styles.button}
          />
          {signOutButton}
        </Row>
      </SyncSummary>
      {/* The records that have not come yet exist only in the cloud. */}
      {!restoreOnly && !account.isRestoring && (
        <Button kind="plain" label={accountText.deleteCloud} onPress={() => setDeletion('asked')} />
      )}
      {deletion === 'asked' && (
        <QuestionDialog
          {...accountText.deleteQuestion}
          answers={[{ label: common.confirm, onPress: deleteCloudData }]}
          onClose={() => setDeletion(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: 10 } });
