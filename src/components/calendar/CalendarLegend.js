import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { calendarText } from '../../strings/calendar.js';
import { exemptText } from '../../strings/exemption.js';
import { RADIUS } from '../theme.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { useCellLooks } from './DayCell.js';
import { FastMark, PrayerMark } from './DayMarks.js';

const SIZE = 16;

/**
 * @param {string} label
 * @param {import('react').ReactNode} mark
 */
const item = (label, mark) => (
  <View style={styles.item}>
    {mark}
    <Text variant="tiny" tone="onSurfaceVariant" style={styles.label}>
      {label}
    </Text>
  </View>
);

/** The last two are named only in a month that has them. */
export const CalendarLegend = memo(function CalendarLegend(
  /** @type {{ hasExempt: boolean, hasUncounted: boolean }} */ { hasExempt, hasUncounted },
) {
  const looks = useCellLooks();
  return (
    <Row style={styles.legend}>
      {item(calendarText.share, <PrayerMark state="share" prayed={3} size={SIZE} />)}
      {item(calendarText.gap, <View style={[looks.plain, looks.gap, styles.swatch]} />)}
      {item(calendarText.fasted, <FastMark fast="kept" size={SIZE} />)}
      {item(calendarText.notFasted, <FastMark fast="missed" size={SIZE} />)}
      {hasExempt && item(exemptText.name, <PrayerMark state="exempt" prayed={0} size={SIZE} />)}
      {hasUncounted &&
        item(calendarText.uncounted, <PrayerMark state="uncounted" prayed={0} size={SIZE} />)}
    </Row>
  );
});

const styles = StyleSheet.create({
  legend: { columnGap: 12, paddingTop: 10 },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: SIZE, height: SIZE, borderWidth: 1.5, borderRadius: RADIUS.tight },
  label: { flexShrink: 1 },
});
