import { useDeferredValue } from 'react';
import { ProgressNote } from '../../components/frame/ProgressNote.js';
import { Toast } from '../../components/ui/Toast.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { common } from '../../strings/common.js';
import { problemText } from '../../strings/problems.js';
import { SyncMessages } from '../account/SyncMessages.js';
import { PartialAlert } from './PartialAlert.js';
import { StorageAlerts } from './StorageAlerts.js';

/** What lies over the foot of every screen. */
export function Messages() {
  const { dismissToast, dismissRefusal } = useActions();
  // What a tap recorded is drawn first, and its toast just after.
  const toast = useDeferredValue(useSelect(({ toast }) => (toast?.awaitedSave ? null : toast)));
  const progress = useSelect((state) => state.progress);
  const editRefused = useSelect((state) => state.editRefused);
  return (
    <>
      {progress !== null && <ProgressNote label={common.saving} share={progress} />}
      {toast && (
        <Toast
          onDismiss={dismissToast}
          onUndo={toast.undo}
          followUp={toast.followUp}
          isError={toast.isError}
        >
          {toast.text}
        </Toast>
      )}
      {editRefused && (
        <Toast isError onDismiss={dismissRefusal}>
          {problemText.editRefused[editRefused]}
        </Toast>
      )}
      <PartialAlert />
      <SyncMessages />
      <StorageAlerts />
    </>
  );
}
