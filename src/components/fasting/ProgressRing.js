import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { fastText } from '../../strings/fasting.js';
import { TEXT_SCALE, usePalette } from '../theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';

const RING_RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE = { cx: 50, cy: 50, r: RING_RADIUS, fill: 'none', strokeWidth: 8 };

const LIT = /** @type {const} */ ({ strokeWidth: 8, strokeLinecap: 'round' });

/**
 * A dot on the ring for each day that is `lit`.
 * @param {boolean[]} fasted
 * @param {boolean} lit
 */
const beadsPath = (fasted, lit) =>
  fasted
    .map((isLit, index) => {
      const angle = (2 * Math.PI * index) / fasted.length;
      const [x, y] = [Math.cos(angle), Math.sin(angle)].map((unit) =>
        (50 + RING_RADIUS * unit).toFixed(1),
      );
      return isLit === lit ? `M${x} ${y}h0.01` : '';
    })
    .join('');

/**
 * Drawn for the green panel. In Ramazan it fills up. In other months no fast is due, so it is a
 * string of beads, one a day, with those fasted lit.
 * @param {{ fasted: boolean[], isDue: boolean, spoken: string }} props
 */
export function ProgressRing({ fasted, isDue, spoken }) {
  const palette = usePalette();
  const done = fasted.filter(Boolean).length;
  return (
    <View accessible role="img" aria-label={spoken} style={styles.ring}>
      <View style={styles.arcs}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          {isDue ? (
            <Circle {...CIRCLE} stroke={palette.onPanel} strokeOpacity={0.18} />
          ) : (
            <Path
              d={beadsPath(fasted, false)}
              stroke={palette.onPanel}
              strokeOpacity={0.45}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          )}
          {done > 0 &&
            (isDue ? (
              <Circle
                {...CIRCLE}
                {...LIT}
                stroke={palette.goldOnPanel}
                strokeDasharray={[(CIRCUMFERENCE * done) / fasted.length, CIRCUMFERENCE]}
              />
            ) : (
              <Path d={beadsPath(fasted, true)} {...LIT} stroke={palette.goldOnPanel} />
            ))}
        </Svg>
      </View>
      {isDue || done > 0 ? (
        <>
          <Text variant="figure" tone="onPanel">
            {done}
          </Text>
          <Text variant="small" tone="onPanel" style={styles.total}>
            {isDue ? fastText.ofDays(fasted.length) : fastText.daysFasted}
          </Text>
        </>
      ) : (
        <Icon name="moon-waning-crescent" size={44} tone="goldOnPanel" />
      )}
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
