import { dateOf, weeksOf } from '@ibadet/core/domain/calendar/days.js';
import { toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { countMakeUps } from '@ibadet/core/domain/entries/entries.js';
import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { HIJRI_MONTHS, SHORT_WEEKDAYS } from '../../strings/dates.js';
import { IS_NARROW, TEXT_SCALE } from '../theme.js';
import { Text } from '../ui/Text.js';
import { DayCell } from './DayCell.js';

/**
 * @import { Day } from '@ibadet/core/domain/calendar/days.js'
 * @import { HijriCalendar } from '@ibadet/core/domain/calendar/hijri.js'
 */

/** Names the Hijri month in full over the day on which it starts, since no cell has room for it.
 * @param {{ week: (Day | null)[], calendar: HijriCalendar }} props */
function HijriCaption({ week, calendar }) {
  const starts = week.flatMap((day, column) => {
    const hijri = day && toHijri(day, calendar);
    return day && hijri && (hijri.date === 1 || dateOf(day) === 1) ? { hijri, column } : [];
  });
  if (starts.length === 0) return null;
  const { column } = starts[0];
  // A long name needs three columns.
  /** @type {import('react-native').TextStyle} */
  const place =
    column > 4 || (starts.length > 1 && column > 2)
      ? { textAlign: 'right' }
      : { marginLeft: `${(column * 100) / 7}%` };
  return (
    <Text aria-hidden variant="cellWeekday" tone="gold" style={[styles.caption, place]}>
      {starts.map(({ hijri }) => `${hijri.date} ${HIJRI_MONTHS[hijri.month - 1]}`).join(' … ')}
    </Text>
  );
}

/**
 * @param {import('./DayCell.js').CalendarProps & {
 *   month: import('@ibadet/core/domain/calendar/days.js').Month,
 *   entries: import('@ibadet/core/domain/entries/entries.js').MonthEntries,
 * }} props
 */
function Grid({ month, entries, ...shared }) {
  /**
   * @param {Day | null} day
   * @param {number} column
   */
  function cell(day, column) {
    if (!day) return <View key={column} style={styles.blank} />;
    const entry = entries[dateOf(day) - 1];
    const { makeUps, ...marks } = entry;
    return (
      <DayCell key={column} day={day} makeUpCount={countMakeUps(entry)} {...marks} {...shared} />
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.row}>
        {SHORT_WEEKDAYS.map((name) => (
          <Text key={name} variant="cellWeekday" tone="onSurfaceVariant" style={styles.weekday}>
            {name}
          </Text>
        ))}
      </View>
      {/* Keyed by place, so that turning the month reuses the cells. */}
      {weeksOf(month).map((week, row) => (
        <Fragment key={row}>
          <HijriCaption week={week} calendar={shared.calendar} />
          <View style={[styles.row, styles.week]}>{week.map(cell)}</View>
        </Fragment>
      ))}
    </View>
  );
}

export const MonthGrid = memo(Grid);

const styles = StyleSheet.create({
  // On the narrowest phones the cells need the margins too.
  grid: { flexGrow: 1, gap: 3, marginHorizontal: IS_NARROW ? -6 : 0 },
  row: { flexDirection: 'row', gap: 3 },
  week: { flexGrow: 1, maxHeight: 100 * Math.max(TEXT_SCALE, 1) ** 2 },
  weekday: { flex: 1, paddingVertical: 2, textAlign: 'center' },
  caption: { paddingHorizontal: 4 },
  // As wide as a cell, whose outline counts.
  blank: { flex: 1, borderWidth: 1.5, borderColor: 'transparent' },
});
