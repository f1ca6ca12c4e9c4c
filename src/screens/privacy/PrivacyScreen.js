import { ScreenFrame } from '../../components/frame/ScreenFrame.js';
import { Card } from '../../components/ui/Card.js';
import { Text } from '../../components/ui/Text.js';
import { privacyText } from '../../strings/privacy.js';

/** @param {import('../../routes/routeTable.js').ScreenProps<'Privacy'>} props */
export function PrivacyScreen({ navigation }) {
  return (
    <ScreenFrame title={privacyText.title} onBack={navigation.goBack}>
      {privacyText.sections.map(([heading, body]) => (
        <Card key={heading}>
          <Text role="heading" aria-level={2} variant="subtitle">
            {heading}
          </Text>
          <Text variant="lead" tone="onSurfaceVariant">
            {body}
          </Text>
        </Card>
      ))}
    </ScreenFrame>
  );
}
