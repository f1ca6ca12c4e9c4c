import { View } from 'react-native';
import { RADIUS, themedStyles } from '../theme.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

/**
 * Named figures, one a line.
 * @param {{ figures: [name: string, figure: string][] }} props
 */
export function FigureList({ figures }) {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {figures.map(([name, figure]) => (
        <Row
          key={name}
          spread
          accessible
          role="group"
          aria-label={`${name}: ${figure}`}
          style={styles.line}
        >
          <Text variant="small" tone="onSurfaceVariant" style={styles.text}>
            {name}
          </Text>
          <Text variant="label" style={styles.figure}>
            {figure}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  list: { gap: 6, padding: 12, borderRadius: RADIUS.control, backgroundColor: palette.background },
  line: { rowGap: 0 },
  text: { flexShrink: 1 },
  // At the right even when it wraps, so that the figures line up.
  figure: { flexShrink: 1, marginLeft: 'auto', textAlign: 'right' },
}));
