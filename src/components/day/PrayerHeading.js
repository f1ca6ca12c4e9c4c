import { memo } from 'react';
import { View } from 'react-native';
import { formatTime } from '../../strings/dates.js';
import { prayerNames, prayerText } from '../../strings/prayers.js';
import { RADIUS, TEXT_SCALE, themedStyles } from '../theme.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';

/**
 * @import { PrayerTimes } from '@ibadet/core/domain/prayer/prayerTimes.js'
 * @import { Time } from '@ibadet/core/domain/prayer/prayers.js'
 */

const ICONS = /** @type {const} */ ({
  sabah: 'weather-sunset-up',
  ogle: 'white-balance-sunny',
  ikindi: 'weather-sunny',
  aksam: 'weather-sunset-down',
  yatsi: 'weather-night',
});

/**
 * @typedef {object} HeadingProps
 * @property {Time} time
 * @property {PrayerTimes | null} times
 * @property {boolean} isCurrent
 */

/** A card's name and when its time begins or, for sabah, from when until when. The current one has a bar beside it. */
export const PrayerHeading = memo(function PrayerHeading(/** @type {HeadingProps} */ props) {
  const { time, times, isCurrent } = props;
  const styles = useStyles();
  const title = prayerNames[time];
  const moments = time === 'sabah' ? /** @type {const} */ (['imsak', 'gunes']) : [time];

  return (
    <View aria-current={isCurrent ? 'time' : undefined} style={styles.heading}>
      {isCurrent && <View style={styles.bar} />}
      {!times && <Icon name={ICONS[time]} size={20} tone="gold" />}
      <Text
        role="heading"
        aria-level={2}
        aria-label={isCurrent ? `${title}, ${prayerText.now}` : undefined}
        variant="heading"
        style={styles.title}
      >
        {title}
      </Text>
      {times && (
        <View style={styles.times}>
          {moments.map((moment, place) => (
            <View
              key={moment}
              accessible
              role="group"
              aria-label={prayerText.spokenTime(prayerText.moments[moment], times[moment])}
            >
              <Text
                variant={time === 'sabah' ? 'smallLabel' : 'label'}
                tone={isCurrent ? 'gold' : 'primary'}
                style={time === 'sabah' && styles.tight}
              >
                {place > 0 && '–'}
                {formatTime(times[moment])}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  heading: {
    minWidth: 76 * TEXT_SCALE,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tight: { letterSpacing: -0.5 },
  times: { flexDirection: 'row' },
  title: { flexShrink: 1, textAlign: 'center' },
  bar: {
    position: 'absolute',
    top: '12%',
    bottom: '12%',
    left: -5,
    width: 4,
    borderTopRightRadius: RADIUS.round,
    borderBottomRightRadius: RADIUS.round,
    backgroundColor: palette.gold,
  },
}));
