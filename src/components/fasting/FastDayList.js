import { isFasted } from '@ibadet/core/domain/fasting/fasts.js';
import { View } from 'react-native';
import { HIJRI_MONTHS, formatDayOfYear } from '../../strings/dates.js';
import { fastText } from '../../strings/fasting.js';
import { RADIUS, TEXT_SCALE, TOUCH_SIZE, themedStyles } from '../theme.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { FastIcon } from './FastIcon.js';

/** @import { Day } from '@ibadet/core/domain/calendar/days.js' */

/**
 * @param {object} props
 * @param {number} props.month The Hijri month's number.
 * @param {import('@ibadet/core/domain/fasting/fastStats.js').FastDay[]} props.days
 * @param {Day} props.today
 * @param {(day: Day) => void} props.onOpenDay
 */
export function FastDayList({ month, days, today, onOpenDay }) {
  const styles = useStyles();
  return (
    <Row style={styles.list}>
      {days.map(({ day, hijriDate, outcome }, place) => {
        const title = `${hijriDate} ${HIJRI_MONTHS[month - 1]}`;
        const details = [formatDayOfYear(day), ...(outcome ? [fastText.dayOutcomes[outcome]] : [])];
        return (
          <Touchable
            key={place}
            aria-label={[title, ...details].join(', ')}
            aria-current={day === today ? 'date' : undefined}
            onPress={() => onOpenDay(day)}
            style={[styles.day, isFasted(outcome) && styles.fasted, day === today && styles.today]}
          >
            <View style={styles.words}>
              <Text variant="smallLabel">{title} </Text>
              <Text variant="tiny" tone="onSurfaceVariant">
                {details.join(' · ')}
              </Text>
            </View>
            {outcome && <FastIcon outcome={outcome} size={16} />}
          </Touchable>
        );
      })}
      {days.length % 2 === 1 && <View style={styles.column} />}
    </Row>
  );
}

const COLUMN = /** @type {const} */ ({
  flexGrow: 1,
  flexBasis: TEXT_SCALE > 1.1 ? '100%' : '40%',
  paddingLeft: 10,
  paddingRight: 6,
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
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.surface,
  },
  fasted: { backgroundColor: palette.goldContainer },
  today: { borderColor: palette.primary },
  words: { flex: 1, gap: 1 },
}));
