import { FAST_STATUSES } from '@ibadet/core/domain/fasting/fasts.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { calendarText } from '../../strings/calendar.js';
import { fastText } from '../../strings/fasting.js';
import { FastIcon } from '../fasting/FastIcon.js';
import { RADIUS } from '../theme.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { useCellLooks } from './DayCell.js';
import { PrayerDot } from './PrayerDot.js';

const DOT_STATES = /** @type {const} */ ([
  'prayed',
  'missed',
  'vitirMissed',
  'exempt',
  'uncounted',
  'open',
]);

/** @param {{ label: string, children?: import('react').ReactNode }} props */
function Item({ label, children }) {
  return (
    <View style={styles.item}>
      {children}
      <Text variant="tiny" tone="onSurfaceVariant" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export const CalendarLegend = memo(function CalendarLegend() {
  const looks = useCellLooks();
  return (
    <View style={styles.legend}>
      <Item label={calendarText.dotOrder} />
      <Row style={styles.items}>
        {DOT_STATES.map((state) => (
          <Item key={state} label={calendarText.dots[state]}>
            <PrayerDot state={state} />
          </Item>
        ))}
      </Row>
      <Row style={styles.items}>
        <Item label={`${fastText.title}:`} />
        {FAST_STATUSES.map((status) => (
          <Item key={status} label={fastText.statuses[status]}>
            <FastIcon outcome={status} size={14} />
          </Item>
        ))}
      </Row>
      <Row style={styles.items}>
        <Item label={calendarText.gap}>
          <View style={[looks.plain, looks.gap, styles.swatch]} />
        </Item>
        <Item label={calendarText.madeUp}>
          <Icon name="plus-thick" size={14} tone="primary" />
        </Item>
        <Item label={calendarText.ramazan}>
          <View style={[looks.plain, looks.ramazan, styles.swatch]} />
        </Item>
        <Item label={calendarText.namedDay}>
          <Icon name="star-four-points" size={14} tone="gold" />
        </Item>
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { gap: 5, paddingTop: 10 },
  items: { columnGap: 10 },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: 18, height: 18, borderWidth: 1.5, borderRadius: RADIUS.tight },
  label: { flexShrink: 1 },
});
