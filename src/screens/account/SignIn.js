// Written so that the bundler drops the trial's dialog from every other build.
import { useState } from 'react';
import { Field } from '../../components/forms/Field.js';
import { Button } from '../../components/ui/Button.js';
import { useActions } from '../../store/hooks.js';
import { accountText } from '../../strings/account.js';
import { useOneAtATime } from '../useOneAtATime.js';

/** @type {typeof import('../../components/account/TrialSignInDialog.js').TrialSignInDialog | null} */
const TrialDialog =
  process.env.EXPO_PUBLIC_LOCAL_TRIAL === '1'
    ? require('../../components/account/TrialSignInDialog.js').TrialSignInDialog
    : null;

/**
 * The sign-in button, with how it went.
 * @param {{ hint: string, error?: string }} props
 */
export function SignIn({ hint, error }) {
  const { canSignIn, signIn } = useActions();
  const [outcome, setOutcome] = useState(
    /** @type {{ status?: string, error?: string } | null} */ (null),
  );
  const [isAsking, setAsking] = useState(false);

  const start = useOneAtATime(async (/** @type {string | void} */ email) => {
    setOutcome({ status: accountText.signingIn });
    const failure = await signIn(email || undefined);
    setOutcome(failure && { error: accountText.failures[failure] });
  });

  return (
    <Field
      label={accountText.heading}
      hint={canSignIn ? hint : accountText.failures.notSetUp}
      hintLines={2}
      {...(outcome ?? { error })}
    >
      <Button
        icon="google"
        label={accountText.signIn}
        kind={canSignIn ? 'filled' : 'tonal'}
        onPress={() => (TrialDialog ? setAsking(true) : start())}
      />
      {TrialDialog && isAsking && <TrialDialog onSignIn={start} onClose={() => setAsking(false)} />}
    </Field>
  );
}
