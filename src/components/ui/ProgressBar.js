import { StyleSheet } from 'react-native';
import { RADIUS, themedStyles } from '../theme.js';
import { Box } from './elements';

/** Drawn for the green panel. @param {{ label: string, percent: number }} props */
export function ProgressBar({ label, percent }) {
  const styles = useStyles();
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <Box style={styles.track} />
      <Box style={[styles.fill, { width: `${percent}%` }]} />
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { height: 8, overflow: 'hidden', borderRadius: RADIUS.round },
  track: { ...StyleSheet.absoluteFill, opacity: 0.2, backgroundColor: palette.onPanel },
  fill: { height: '100%', backgroundColor: palette.goldOnPanel },
}));
