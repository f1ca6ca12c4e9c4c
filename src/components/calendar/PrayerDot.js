import { View } from 'react-native';
import { IS_NARROW, RADIUS, themedStyles } from '../../theme.js';

/** Each state has a shape of its own, and all take the same room, so a dot's place names its prayer.
 * @param {{ state: import('@ibadet/core/domain/prayer/daySummary.js').DotState }} props */
export function PrayerDot({ state }) {
  return <View style={useStyles()[state]} />;
}

export const DOT_SIZE = IS_NARROW ? 6 : 7;
const ROUND = { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.round };

const useStyles = themedStyles((palette) => ({
  prayed: { ...ROUND, backgroundColor: palette.primary },
  missed: { ...ROUND, borderWidth: 1, borderColor: palette.onSurfaceVariant },
  vitirMissed: {
    width: DOT_SIZE,
    height: DOT_SIZE / 2 + 0.5,
    marginTop: DOT_SIZE / 2 - 0.5,
    borderBottomLeftRadius: DOT_SIZE,
    borderBottomRightRadius: DOT_SIZE,
    backgroundColor: palette.gold,
  },
  exempt: {
    width: DOT_SIZE - 1,
    height: 2,
    marginHorizontal: 0.5,
    backgroundColor: palette.primary,
  },
  open: {
    width: 2,
    height: 2,
    margin: DOT_SIZE / 2 - 1,
    borderRadius: RADIUS.round,
    backgroundColor: palette.outline,
  },
}));
