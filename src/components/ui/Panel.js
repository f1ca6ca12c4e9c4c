import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Afterwards } from '../frame/Afterwards.js';
import { RADIUS, themedStyles, usePalette } from '../theme.js';
import { starPath } from './motifs.js';

const STARS = [46, 34, 22, 10].map((radius) => starPath(60, 50, radius)).join('');

function Ornament() {
  return (
    <View aria-hidden style={useStyles().ornament}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMaxYMid slice">
        <Path d={STARS} fill="none" stroke={usePalette().goldOnPanel} strokeOpacity={0.2} />
      </Svg>
    </View>
  );
}

/** So that a phone's first screen does not wait for SVG to load. */
const LATE_ORNAMENT = (
  <Afterwards>
    <Ornament />
  </Afterwards>
);

/** The deep green panel that holds a screen's subject.
 * @param {import('react-native').ViewProps & { plain?: boolean }} props `plain` leaves the star out. */
export function Panel({ plain, style, children, ...props }) {
  return (
    <View style={[useStyles().panel, style]} {...props}>
      {!plain && LATE_ORNAMENT}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: palette.panel,
  },
  ornament: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 110,
    pointerEvents: 'none',
  },
}));
