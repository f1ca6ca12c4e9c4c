import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { Card } from '../../components/ui/Card.js';
import { InlineNote } from '../../components/ui/InlineNote.js';
import { Text } from '../../components/ui/Text.js';
import { safekeepingText } from '../../strings/safekeeping.js';
import { AccountControls } from '../account/AccountControls.js';
import { BackupControls } from './BackupControls.js';

/** The cures for a browser that may erase the journal.
 * @param {import('../../routes/routeTable.js').ScreenProps<'Safekeeping'>} props */
export function SafekeepingScreen({ navigation }) {
  const { title, why, install } = safekeepingText;
  return (
    <ScreenFrame title={title} onBack={navigation.goBack}>
      <InlineNote kind="highlight">{why}</InlineNote>
      <Card>
        <AccountControls />
      </Card>
      <Card>
        <Text variant="label">{install.title}</Text>
        <Text tone="onSurfaceVariant">{install.body}</Text>
      </Card>
      <Card>
        <BackupControls />
      </Card>
    </ScreenFrame>
  );
}
