import { dateOf, weeksOf } from '@ibadet/core/domain/calendar/days.js';
import { StyleSheet, View } from 'react-native';
import { SHORT_WEEKDAYS } from '../../strings/dates.js';
import { IS_NARROW } from '../../theme.js';
import { Text } from '../ui/Text.js';
import { DayCell } from './DayCell.js';

/**
 * @param {import('./DayCell.js').CalendarProps & {
 *   month: import('@ibadet/core/domain/calendar/days.js').Month,
 *   entries: import('@ibadet/core/domain/entries.js').MonthEntries,
 * }} props
 */
export function MonthGrid({ month, entries, ...calendar }) {
  /** @param {import('@ibadet/core/domain/calendar/days.js').Day} day */
  function cell(day) {
    const { makeUps: _, ...marks } = entries[dateOf(day) - 1];
    return <DayCell day={day} {...marks} {...calendar} />;
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {SHORT_WEEKDAYS.map((name) => (
          <Text key={name} variant="cellWeekday" tone="onSurfaceVariant" style={styles.weekday}>
            {name}
          </Text>
        ))}
      </View>
      {/* Keyed by place, so that turning the month reuses the cells. */}
      {weeksOf(month).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => (
            <View key={column} style={styles.slot}>
              {day && cell(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones the cells need the margins too.
  grid: { gap: 3, marginHorizontal: IS_NARROW ? -6 : 0 },
  week: { flexDirection: 'row', gap: 3 },
  weekday: { flex: 1, paddingVertical: 4, textAlign: 'center' },
  slot: { flex: 1 },
});
