import { common } from '../../strings/common.js';
import { consentText } from '../../strings/privacy.js';
import { Button } from '../ui/Button.js';
import { Dialog } from '../ui/Dialog.js';
import { Text } from '../ui/Text.js';

/** @param {{ declineLabel?: string, onAccept: () => void, onDecline: () => void }} props */
export const ConsentDialog = ({ declineLabel = common.cancel, onAccept, onDecline }) => (
  <Dialog title={consentText.title} onClose={onDecline}>
    {consentText.lines.map((line) => (
      <Text key={line} tone="onSurfaceVariant">
        {line}
      </Text>
    ))}
    <Button label={consentText.accept} onPress={onAccept} />
    <Button label={declineLabel} kind="plain" onPress={onDecline} />
  </Dialog>
);
