import { StyleSheet, View } from 'react-native';
import { RADIUS, themedStyles } from '../theme.js';

/**
 * Drawn for the green panel.
 * @param {{ label: string, percent: number }} props
 */
export function ProgressBar({ label, percent }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View style={styles.track} />
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { height: 8, overflow: 'hidden', borderRadius: RADIUS.round },
  track: { ...StyleSheet.absoluteFill, opacity: 0.2, backgroundColor: palette.onPanel },
  fill: { height: '100%', backgroundColor: palette.goldOnPanel },
}));
