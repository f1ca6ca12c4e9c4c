import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { fastText } from '../../strings/fasting.js';
import { TEXT_SCALE, usePalette } from '../../theme.js';
import { Text } from '../ui/Text.js';

const RING_RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE = { cx: 50, cy: 50, r: RING_RADIUS, fill: 'none', strokeWidth: 8 };

/** Drawn for the green panel. @param {{ done: number, total: number, spoken: string }} props */
export function ProgressRing({ done, total, spoken }) {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={spoken} style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Circle {...CIRCLE} stroke={palette.onPanel} strokeOpacity={0.18} />
          {done > 0 && (
            <Circle
              {...CIRCLE}
              stroke={palette.goldOnPanel}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * done) / total, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant="figure" tone="onPanel">
        {done}
      </Text>
      <Text variant="small" tone="onPanel" style={styles.total}>
        {fastText.ofDays(total)}
      </Text>
    </View>
  );
}

const SIZE = 124 * Math.min(Math.max(TEXT_SCALE, 1), 1.8);

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // Turned so that the arc starts at the top.
  arcs: { position: 'absolute', width: SIZE, height: SIZE, transform: [{ rotate: '-90deg' }] },
  total: { marginTop: -6, marginBottom: 8 },
});
