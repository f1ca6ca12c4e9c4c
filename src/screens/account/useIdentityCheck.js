import { useRef, useState } from 'react';
import { PopupDialog } from '../../components/account/PopupDialog.js';
import { useActions } from '../../store/hooks.js';
import { accountText } from '../../strings/account.js';
import { useOneAtATime } from '../useOneAtATime.js';

/** Written so that the bundler drops the trial's dialog from every other build. @type {typeof PopupDialog} */
const BrowserDialog =
  process.env.EXPO_PUBLIC_LOCAL_TRIAL === '1'
    ? require('../../components/account/TrialSignInDialog.js').TrialSignInDialog
    : PopupDialog;

/** Resolves with what went wrong, if anything. @typedef {(trialEmail?: string) => Promise<string | null>} Task */

/** Runs a task that opens Google's or Apple's window, and says how it went.
 * @param {string} busyText */
export function useIdentityCheck(busyText) {
  const { preparePopup } = useActions();
  const [outcome, setOutcome] = useState(
    /** @type {{ status?: string, error?: string } | null} */ (null),
  );
  const [waiting, setWaiting] = useState(
    /** @type {{ task: Task, isReady: boolean } | null} */ (null),
  );
  // An installed iPhone web app never hears that its popup was closed, so a new try replaces the last.
  const latestTry = useRef(0);

  /**
   * @param {Task} task
   * @param {string} [trialEmail]
   */
  async function run(task, trialEmail) {
    const own = ++latestTry.current;
    setWaiting(null);
    setOutcome({ status: preparePopup ? accountText.inPopup : busyText });
    const error = await task(trialEmail);
    if (own === latestTry.current) setOutcome(error ? { error } : null);
  }
  const runAlone = useOneAtATime(run);

  /** @param {Task} task */
  async function start(task) {
    if (!preparePopup) return runAlone(task);
    setWaiting({ task, isReady: false });
    const { cause } = await preparePopup();
    if (cause) setOutcome({ error: accountText.failures[cause] });
    setWaiting((current) => current && (cause ? null : { ...current, isReady: true }));
  }

  const dialog = waiting && (
    <BrowserDialog
      isReady={waiting.isReady}
      onSignIn={(trialEmail) => run(waiting.task, trialEmail)}
      onClose={() => setWaiting(null)}
    />
  );
  return { start, outcome, dialog };
}
