import { maySync } from '@ibadet/core/journal/kinds/account.js';
import { useState } from 'react';
import { ConsentDialog } from '../../components/account/ConsentDialog.js';
import { Field } from '../../components/forms/Field.js';
import { Button } from '../../components/ui/Button.js';
import { useActions, useSelect } from '../../store/hooks.js';
import { selectAccount } from '../../store/subjects/account.js';
import { accountText } from '../../strings/account.js';
import { useIdentityCheck } from './useIdentityCheck.js';

/** @import { Provider } from '../../store/services.js' */

/**
 * The sign-in buttons, with how it went. Only a session that has merely lapsed goes on without consent.
 * @param {{ hint: string, error?: string }} props
 */
export function SignIn({ hint, error }) {
  const { providers, signIn } = useActions();
  const hasConsented = maySync(useSelect(selectAccount));
  const [chosen, setChosen] = useState(/** @type {Provider | null} */ (null));
  const { start, outcome, dialog } = useIdentityCheck(accountText.signingIn);

  /** @param {Provider} provider */
  function signInWith(provider) {
    setChosen(null);
    start(async (trialEmail) => {
      const failure = await signIn(provider, trialEmail);
      return failure && accountText.failures[failure];
    });
  }

  if (providers.length === 0)
    return <Field label={accountText.heading} hint={accountText.failures.notSetUp} />;
  return (
    <Field label={accountText.heading} hint={hint} hintLines={2} {...(outcome ?? { error })}>
      {providers.map((provider) => (
        <Button
          key={provider}
          icon={provider}
          label={accountText.signIn[provider]}
          kind={provider === 'apple' ? 'apple' : 'filled'}
          onPress={() => (hasConsented ? signInWith(provider) : setChosen(provider))}
        />
      ))}
      {chosen && (
        <ConsentDialog onAccept={() => signInWith(chosen)} onDecline={() => setChosen(null)} />
      )}
      {dialog}
    </Field>
  );
}
