import { View } from 'react-native';
import { fastText, formatDay, formatHijri, formatShortDay } from '../strings.js';
import { TEXT_SCALE, TOUCH_SIZE, themedStyles } from '../theme.js';
import { FastIcon } from './FastIcon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const OUTCOME_NAMES = { ...fastText.statuses, unrecorded: fastText.outcomes.unrecorded };

/**
 * @param {object} props
 * @param {import('../domain/hijri.js').HijriMonth} props.month
 * @param {import('../domain/fastStats.js').FastDay[]} props.days
 * @param {import('../domain/days.js').Day} props.today
 * @param {(day: import('../domain/days.js').Day) => void} props.onOpenDay
 */
export function FastDayList({ month, days, today, onOpenDay }) {
  const styles = useStyles();
  return (
    <Row style={styles.list}>
      {days.map(({ day, hijriDate, outcome }, place) => (
        <Touchable
          key={place}
          aria-label={[
            formatHijri({ ...month, date: hijriDate }),
            formatDay(day),
            outcome ? OUTCOME_NAMES[outcome] : fastText.noRecord,
          ].join(', ')}
          aria-current={day === today ? 'date' : undefined}
          onPress={() => onOpenDay(day)}
          style={[
            styles.day,
            (outcome === 'kept' || outcome === 'madeUp') && styles.fasted,
            day === today && styles.today,
          ]}
        >
          <Text variant="heading" style={styles.date}>
            {hijriDate}
          </Text>
          <View style={styles.words}>
            <Text variant="small" tone="onSurfaceVariant">
              {formatShortDay(day)}
            </Text>
            {outcome && <Text variant="smallLabel">{OUTCOME_NAMES[outcome]}</Text>}
          </View>
          {outcome && <FastIcon outcome={outcome} size={16} />}
        </Touchable>
      ))}
      {days.length % 2 === 1 && <View style={styles.column} />}
    </Row>
  );
}

const COLUMN = /** @type {const} */ ({
  flexGrow: 1,
  flexBasis: TEXT_SCALE > 1.2 ? '100%' : '40%',
  paddingHorizontal: 6,
  borderWidth: 1,
  borderColor: 'transparent',
});

const useStyles = themedStyles((palette) => ({
  list: { alignItems: 'stretch', gap: 4 },
  column: COLUMN,
  day: {
    ...COLUMN,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: 12,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.surface,
  },
  fasted: { backgroundColor: palette.goldContainer },
  today: { borderColor: palette.primary },
  date: { minWidth: 24 * TEXT_SCALE, textAlign: 'center' },
  words: { flex: 1 },
}));
