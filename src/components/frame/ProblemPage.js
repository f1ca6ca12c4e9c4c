import { ScrollView } from 'react-native';
import { themedStyles } from '../theme.js';
import { Button } from '../ui/Button.js';
import { Icon } from '../ui/Icon.js';
import { LiveRegion } from '../ui/LiveRegion.js';
import { Text } from '../ui/Text.js';

/** Fills the screen with what stands in the way, and the way on.
 * @param {{ title: string, body: string, action: string, onAction: () => void, icon?: import('../ui/Icon.js').IconName }} props */
export function ProblemPage({ title, body, action, onAction, icon = 'alert-circle-outline' }) {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.content}>
      <Icon name={icon} size={44} tone="gold" />
      <Text role="heading" variant="title" style={[styles.column, styles.text]}>
        {title}
      </Text>
      <LiveRegion kind="alert" message={body} style={styles.column}>
        <Text variant="lead" tone="onSurfaceVariant" style={styles.text}>
          {body}
        </Text>
      </LiveRegion>
      <Button label={action} onPress={onAction} style={styles.action} />
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { backgroundColor: palette.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 28,
    paddingVertical: 56,
  },
  column: { maxWidth: 400, width: '100%' },
  text: { textAlign: 'center' },
  action: { marginTop: 8, paddingHorizontal: 28 },
}));
