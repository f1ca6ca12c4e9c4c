import { MOMENTS } from '@ibadet/core/domain/prayer/prayerTimes.js';
import { memo } from 'react';
import { View } from 'react-native';
import { formatTimes, namesOfMoments, timesText } from '../../strings/times.js';
import { RADIUS, TEXT_SCALE, themedStyles } from '../theme.js';
import { Text } from '../ui/Text.js';

/** With larger text, a day takes three lines. */
export const FITS_ONE_LINE = TEXT_SCALE <= 1.1;

/** @param {{ isImsakiye: boolean }} props */
export function TimesHead({ isImsakiye }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {FITS_ONE_LINE && (
        <Text variant="tiny" tone="onSurfaceVariant" style={styles.day}>
          {timesText.day}
        </Text>
      )}
      {namesOfMoments(isImsakiye).map((name) => (
        <Text key={name} variant="tiny" tone="onSurfaceVariant" style={styles.cell}>
          {name}
        </Text>
      ))}
    </View>
  );
}

/**
 * @typedef {object} RowProps
 * @property {string} label
 * @property {string} [detail]
 * @property {string} spoken
 * @property {import('@ibadet/core/domain/prayer/prayerTimes.js').PrayerTimes | null} times
 * @property {boolean} isToday
 * @property {boolean} isImsakiye
 * @property {(y: number) => void} [onPlaced]
 */

export const TimesRow = memo(function TimesRow(/** @type {RowProps} */ props) {
  const { label, detail, spoken, times, isToday, isImsakiye, onPlaced } = props;
  const styles = useStyles();
  const cells = formatTimes(times);
  const named = namesOfMoments(isImsakiye).map((name, place) => `${name} ${cells[place]}`);
  return (
    <View
      accessible
      role="group"
      aria-label={[spoken, ...(isToday ? [timesText.today] : []), ...named].join(', ')}
      aria-current={isToday ? 'date' : undefined}
      onLayout={onPlaced && (({ nativeEvent }) => onPlaced(nativeEvent.layout.y))}
      style={[styles.row, styles.line, isToday && styles.today]}
    >
      <View style={styles.day}>
        <Text variant="smallLabel" tone={isToday ? 'onPanel' : 'onSurface'}>
          {label}
        </Text>
        {detail && (
          <Text variant="micro" tone={isToday ? 'onPanel' : 'onSurfaceVariant'}>
            {detail}
          </Text>
        )}
      </View>
      {MOMENTS.map((moment, place) => {
        const isKey = isImsakiye && (moment === 'imsak' || moment === 'aksam');
        return (
          <Text
            key={moment}
            variant={isToday || isKey ? 'smallLabel' : 'small'}
            tone={isToday ? 'onPanel' : isKey ? 'gold' : 'onSurface'}
            style={styles.cell}
          >
            {cells[place]}
          </Text>
        );
      })}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 4,
  },
  line: {
    minHeight: 38,
    alignContent: 'center',
    borderTopWidth: 1,
    borderColor: palette.outlineVariant,
  },
  today: { borderRadius: RADIUS.box, borderColor: palette.panel, backgroundColor: palette.panel },
  day: { width: FITS_ONE_LINE ? '16%' : '100%' },
  cell: { width: FITS_ONE_LINE ? '13.9%' : '33.3%', textAlign: 'center' },
}));
