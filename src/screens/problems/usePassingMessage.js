import { useDeferredValue, useEffect } from 'react';
import { useActions, useSelect } from '../../store/hooks.js';
import { problemText } from '../../strings/problems.js';

const SHOWN_MS = 10_000;

/** The message that will go by itself, if there is one.
 * @param {number} [withButtonMs] How long one with a button stays. */
export function usePassingMessage(withButtonMs = SHOWN_MS) {
  const { dismissToast, dismissRefusal } = useActions();
  // What a tap recorded is drawn first, and its message just after.
  const toast = useDeferredValue(
    useSelect((state) => (state.toast?.awaitedSave ? null : state.toast)),
  );
  const refusal = useSelect((state) => state.editRefused);
  const dismiss = refusal ? dismissRefusal : dismissToast;

  useEffect(() => {
    if (!refusal && !toast) return undefined;
    const timer = setTimeout(
      dismiss,
      !refusal && (toast?.undo || toast?.followUp) ? withButtonMs : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, refusal, dismiss, withButtonMs]);

  /** @type {import('../../store/toast.js').ToastMessage | null} */
  const message = refusal ? { text: problemText.editRefused[refusal], isError: true } : toast;
  return message && { ...message, dismiss };
}
