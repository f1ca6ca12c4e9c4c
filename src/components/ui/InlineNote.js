import { View } from 'react-native';
import { RADIUS, themedStyles } from '../theme.js';
import { Icon } from './Icon.js';
import { LiveRegion } from './LiveRegion.js';
import { Text } from './Text.js';

const KINDS = /** @type {const} */ ({
  hint: { icon: 'information-outline', tone: 'onSurfaceVariant' },
  highlight: { icon: 'information-outline', tone: 'onSurface' },
  warning: { icon: 'alert-circle-outline', tone: 'onSurface' },
  status: { icon: 'information-outline', tone: 'primary' },
  error: { icon: 'alert-circle-outline', tone: 'error' },
});

/** A line of help, a result or an error, in the flow of the page.
 * @param {{ kind?: keyof typeof KINDS, children: string }} props */
export function InlineNote({ kind = 'hint', children }) {
  const styles = useStyles();
  const { icon, tone } = KINDS[kind];
  const text = (
    <Text variant="small" tone={tone}>
      {children}
    </Text>
  );
  return (
    <View style={[styles.note, ['highlight', 'warning'].includes(kind) && styles.highlight]}>
      <Icon name={icon} size={17} tone={tone} />
      {kind === 'error' || kind === 'status' ? (
        <LiveRegion kind={kind === 'error' ? 'alert' : kind} message={children} style={styles.text}>
          {text}
        </LiveRegion>
      ) : (
        <View style={styles.text}>{text}</View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  note: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  highlight: { padding: 10, borderRadius: RADIUS.control, backgroundColor: palette.goldContainer },
  text: { flex: 1 },
}));
