import { dateOf } from '@ibadet/core/domain/calendar/days.js';
import { RAMAZAN, toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { summariseDay } from '@ibadet/core/domain/prayer/daySummary.js';
import { countPrayedTimes } from '@ibadet/core/domain/prayer/prayers.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { calendarText } from '../../strings/calendar.js';
import { formatDay, formatHijri, formatShortHijri } from '../../strings/dates.js';
import { dayText } from '../../strings/day.js';
import { fastText } from '../../strings/fasting.js';
import { RADIUS, TEXT_SCALE, themedStyles } from '../../theme.js';
import { FastIcon } from '../fasting/FastIcon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { DOT_SIZE, PrayerDot } from './PrayerDot.js';

/** @import { Day } from '@ibadet/core/domain/calendar/days.js' */

/**
 * @typedef {object} CalendarProps
 * @property {Day} today
 * @property {Day | null} trackingStart
 * @property {number} hijriOffset
 * @property {(day: Day) => void} onOpenDay
 */

/** The marks come as separate props, because a tick makes new entries for its whole month.
 * @typedef {CalendarProps & import('@ibadet/core/domain/entries.js').Marks & { day: Day }} CellProps */

export const DayCell = memo(function DayCell(/** @type {CellProps} */ props) {
  const { day, today, trackingStart, hijriOffset, onOpenDay, ...marks } = props;
  const styles = useStyles();
  const hijri = toHijri(day, hijriOffset);
  if (!hijri) return null;

  const { dots, fast } = summariseDay(day, marks, trackingStart, today);
  const isToday = day === today;
  const spoken = [
    formatDay(day),
    formatHijri(hijri),
    marks.unreadable
      ? calendarText.unreadable
      : calendarText.prayedTimes(countPrayedTimes(marks.ticks)),
    dots.includes('vitirMissed') && calendarText.dots.vitirMissed,
    marks.exempt && dayText.exempt,
    fast && calendarText.fast(fastText.statuses[fast]),
  ];

  // The button covers the cell, but only the number is its label: the rest is abbreviated.
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={spoken.filter(Boolean).join(', ')}
        aria-current={isToday ? 'date' : undefined}
        onPress={() => onOpenDay(day)}
        style={[styles.button, hijri.month === RAMAZAN && styles.ramazan, isToday && styles.today]}
      >
        <Text
          variant="cellDate"
          tone={isToday ? 'onPrimary' : day > today ? 'onSurfaceVariant' : 'onSurface'}
          style={[styles.date, isToday && styles.todayDate]}
        >
          {dateOf(day)}
        </Text>
      </Touchable>
      <View aria-hidden style={styles.details}>
        <Text
          variant="cellHijri"
          tone={hijri.date === 1 ? 'gold' : 'onSurfaceVariant'}
          style={[styles.hijri, hijri.date === 1 && styles.firstOfMonth]}
        >
          {formatShortHijri(hijri)}
        </Text>
        <View style={styles.dots}>
          {(day <= today || marks.ticks !== 0) &&
            dots.map((state, place) => <PrayerDot key={place} state={state} />)}
        </View>
        <View style={styles.fast}>{fast && <FastIcon outcome={fast} size={15} />}</View>
      </View>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  cell: { flexGrow: 1 },
  button: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    paddingTop: 5,
    borderRadius: RADIUS.box,
    backgroundColor: palette.surface,
  },
  details: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: TEXT_SCALE > 1 ? 32 : 28,
    paddingBottom: 2,
    pointerEvents: 'none',
  },
  ramazan: { backgroundColor: palette.goldContainer },
  today: { backgroundColor: palette.primaryContainer },
  date: { minWidth: 28, paddingVertical: 2, borderRadius: RADIUS.control, textAlign: 'center' },
  todayDate: { overflow: 'hidden', backgroundColor: palette.primary },
  hijri: { flexGrow: 1, textAlign: 'center' },
  firstOfMonth: { fontWeight: '700' },
  dots: { height: DOT_SIZE, flexDirection: 'row', alignItems: 'center', gap: 1.25, marginTop: 5 },
  fast: { height: 21, justifyContent: 'center' },
}));
