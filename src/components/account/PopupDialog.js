import { accountText } from '../../strings/account.js';
import { common } from '../../strings/common.js';
import { Button } from '../ui/Button.js';
import { Dialog } from '../ui/Dialog.js';
import { Text } from '../ui/Text.js';

/** A browser opens Google's window only straight after a tap, so this waits until nothing is left to fetch.
 * @param {{ isReady: boolean, onSignIn: (trialEmail?: string) => void, onClose: () => void }} props */
export function PopupDialog({ isReady, onSignIn, onClose }) {
  const { title, preparing, ready, next } = accountText.popup;
  return (
    <Dialog title={title} onClose={onClose}>
      <Text variant="lead" tone="onSurfaceVariant">
        {isReady ? ready : preparing}
      </Text>
      <Button label={next} disabled={!isReady} onPress={() => onSignIn()} />
      <Button label={common.cancel} kind="plain" onPress={onClose} />
    </Dialog>
  );
}
