import { View } from 'react-native';
import { IS_NARROW, RADIUS, TEXT_SCALE, themedStyles } from '../theme.js';

/** Each state has a shape of its own, and all take the same room, so a dot's place names its prayer.
 * @param {{ state: import('@ibadet/core/domain/prayer/daySummary.js').DotState }} props */
export function PrayerDot({ state }) {
  return <View style={useStyles()[state]} />;
}

/** It grows with the text, until two no longer fit a cell side by side. */
export const DOT_SIZE = Math.round((IS_NARROW ? 10 : 11) * Math.min(Math.max(TEXT_SCALE, 1), 1.5));

const HALF = DOT_SIZE / 2;
const ROUND = { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.round };

const useStyles = themedStyles((palette) => ({
  prayed: { ...ROUND, backgroundColor: palette.primary },
  missed: { ...ROUND, borderWidth: 1.5, borderColor: palette.onSurface },
  vitirMissed: {
    width: DOT_SIZE,
    height: HALF,
    marginTop: HALF,
    borderBottomLeftRadius: DOT_SIZE,
    borderBottomRightRadius: DOT_SIZE,
    backgroundColor: palette.gold,
  },
  exempt: {
    width: DOT_SIZE - 2,
    height: 2,
    marginHorizontal: 1,
    marginVertical: HALF - 1,
    backgroundColor: palette.primary,
  },
  uncounted: { ...ROUND, borderWidth: 1, borderStyle: 'dotted', borderColor: palette.outline },
  open: {
    width: 3,
    height: 3,
    margin: HALF - 1.5,
    borderRadius: RADIUS.round,
    backgroundColor: palette.outline,
  },
}));
