import { View } from 'react-native';
import { RADIUS, themedStyles } from '../theme.js';

/**
 * The picture of a switch.
 * @param {{ on: boolean }} props
 */
export function SwitchTrack({ on }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    width: 40,
    padding: 3,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: palette.outline,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: palette.primary,
    backgroundColor: palette.primary,
  },
  thumb: { width: 14, height: 14, borderRadius: RADIUS.round, backgroundColor: palette.outline },
  thumbOn: { backgroundColor: palette.onPrimary },
}));
