import { Toast } from '../../components/ui/Toast.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { problemText } from '../../strings/problems.js';
import { StorageAlerts } from './StorageAlerts.js';

/** What lies over the foot of every screen. */
export function Messages() {
  const { dismissToast, dismissRefusal } = useActions();
  const toast = useSelect((state) => state.toast);
  const editRefused = useSelect((state) => state.editRefused);
  return (
    <>
      {toast && (
        <Toast onDismiss={dismissToast} onUndo={toast.undo}>
          {toast.text}
        </Toast>
      )}
      {editRefused && (
        <Toast isError onDismiss={dismissRefusal}>
          {problemText.editRefused}
        </Toast>
      )}
      <StorageAlerts />
    </>
  );
}
