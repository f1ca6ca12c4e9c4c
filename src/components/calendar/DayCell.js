import { dateOf } from '@ibadet/core/domain/calendar/days.js';
import { RAMAZAN, toHijri } from '@ibadet/core/domain/calendar/hijri.js';
import { namesOf } from '@ibadet/core/domain/calendar/namedDays.js';
import { countedFast } from '@ibadet/core/domain/fasting/fasts.js';
import { summariseDay } from '@ibadet/core/domain/prayer/daySummary.js';
import { memo } from 'react';
import { View } from 'react-native';
import { calendarText } from '../../strings/calendar.js';
import { formatDay, formatHijri } from '../../strings/dates.js';
import { exemptText } from '../../strings/exemption.js';
import { fastText } from '../../strings/fasting.js';
import { dayNames } from '../../strings/namedDays.js';
import { IS_NARROW, RADIUS, themedStyles } from '../theme.js';
import { Icon } from '../ui/Icon.js';
import { TapCover } from '../ui/TapCover.js';
import { Text } from '../ui/Text.js';
import { FastMark, PrayerMark } from './DayMarks.js';

/** @import { Day } from '@ibadet/core/domain/calendar/days.js' */

/**
 * @typedef {object} CalendarProps
 * @property {Day} today
 * @property {Day | null} trackingStart
 * @property {import('@ibadet/core/domain/settings/mezhep.js').Mezhep} mezhep
 * @property {import('@ibadet/core/domain/calendar/hijri.js').HijriCalendar} calendar
 * @property {(day: Day) => void} onOpenDay
 */

/** The marks come as separate props, because a tick makes new entries for its whole month.
 * @typedef {CalendarProps & import('@ibadet/core/domain/entries/entries.js').Marks & { day: Day, makeUpCount: number }} CellProps */

export const DayCell = memo(function DayCell(/** @type {CellProps} */ props) {
  const { day, makeUpCount, today, trackingStart, mezhep, calendar, onOpenDay, ...marks } = props;
  const styles = useStyles();
  const looks = useCellLooks();
  const hijri = toHijri(day, calendar);
  if (!hijri) return <View style={styles.cell} />;

  const { state, prayed, hasGap } = summariseDay(day, marks, { trackingStart, today, mezhep });
  const fast = countedFast(marks, hijri);
  const names = namesOf(day, calendar);
  const isToday = day === today;
  const spoken = [
    formatDay(day),
    formatHijri(hijri),
    marks.unreadable ? calendarText.unreadable : calendarText.prayedTimes(prayed),
    state === 'vitirMissed' && calendarText.vitirMissed,
    marks.exempt && exemptText.name,
    marks.uncountedParts !== 0 && calendarText.uncounted,
    makeUpCount > 0 && calendarText.makeUps(makeUpCount),
    fast && calendarText.fast(fastText.dayOutcomes[fast]),
    ...names.map((name) => dayNames[name]),
  ];

  return (
    <View
      style={[
        styles.cell,
        looks.plain,
        hijri.month === RAMAZAN && looks.ramazan,
        hasGap && looks.gap,
        isToday && looks.today,
      ]}
    >
      <Text
        aria-hidden
        variant="cellDate"
        tone={isToday ? 'onPrimary' : day > today ? 'onSurfaceVariant' : 'onSurface'}
        style={[styles.date, isToday && styles.todayDate]}
      >
        {dateOf(day)}
      </Text>
      <Text aria-hidden variant="cellHijri" tone="gold">
        {hijri.date}
      </Text>
      <View style={styles.marks}>
        <PrayerMark {...{ state, prayed }} size={MARK_SIZE} />
        {fast && <FastMark fast={fast} size={MARK_SIZE - 4} />}
      </View>
      {names.length > 0 && (
        <Icon name="star-four-points" size={11} tone="gold" style={styles.star} />
      )}
      <TapCover
        aria-label={spoken.filter(Boolean).join(', ')}
        aria-current={isToday ? 'date' : undefined}
        onPress={() => onOpenDay(day)}
      />
    </View>
  );
});

/** A cell's grounds and outlines, which the legend shows too. */
export const useCellLooks = themedStyles((palette) => ({
  plain: { borderRadius: RADIUS.box, borderColor: 'transparent', backgroundColor: palette.surface },
  ramazan: { backgroundColor: palette.goldContainer },
  gap: { borderColor: palette.onSurfaceVariant },
  today: { backgroundColor: palette.primaryContainer },
}));

const MARK_SIZE = IS_NARROW ? 19 : 21;

const useStyles = themedStyles((palette) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 2,
    paddingBottom: 4,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  date: { minWidth: 24, paddingVertical: 1, borderRadius: RADIUS.control, textAlign: 'center' },
  todayDate: { overflow: 'hidden', backgroundColor: palette.primary },
  marks: {
    minHeight: MARK_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 'auto',
    marginBottom: 'auto',
  },
  star: { position: 'absolute', top: 0, right: 0 },
}));
