import { View } from 'react-native';
import { guideText } from '../../strings/guide.js';
import { RADIUS, themedStyles } from '../theme.js';

/** @param {{ step: number, count: number }} props `step` counts from 0. */
export function StepDots({ step, count }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={guideText.progress(step + 1, count)}
      style={styles.dots}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dot, index === step && styles.current]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingBottom: 18 },
  dot: { width: 7, height: 7, borderRadius: RADIUS.round, backgroundColor: palette.outline },
  current: { width: 22, backgroundColor: palette.primary },
}));
