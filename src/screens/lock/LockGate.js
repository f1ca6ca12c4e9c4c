import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ProblemPage } from '../../components/frame/ProblemPage.js';
import { IsCoveredContext } from '../../components/ui/Dialog.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectHasLock, selectLockPhase } from '../../store/subjects/lock.js';
import { lockText } from '../../strings/lock.js';
import { useOneAtATime } from '../useOneAtATime.js';

/** @param {{ isShut: boolean }} props */
function Cover({ isShut }) {
  const { unlock } = useActions();
  const [hasFailed, setFailed] = useState(false);
  const tryAgain = useOneAtATime(async () => setFailed(!(await unlock(lockText.words))));

  useEffect(() => {
    if (!isShut) return;
    Keyboard.dismiss();
    unlock(lockText.words);
  }, [isShut, unlock]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <ProblemPage
        icon="lock-outline"
        title={lockText.title}
        body={hasFailed ? lockText.wayOut : lockText.body}
        action={lockText.unlock}
        onAction={tryAgain}
      />
    </View>
  );
}

/** Covers the app while it is locked. What is beneath stays as it was left, typed text included.
 * @param {{ children: import('react').ReactNode }} props */
export function LockGate({ children }) {
  const { hidePicture } = useActions();
  const hasLock = useSelect(selectHasLock);
  const phase = useSelect(selectLockPhase);
  const isCovered = phase !== 'open';

  useEffect(() => (hasLock ? hidePicture() : undefined), [hasLock, hidePicture]);

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.app}>
        <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
      </View>
      {isCovered && <Cover isShut={phase === 'shut'} />}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
