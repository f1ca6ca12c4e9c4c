import { StyleSheet, View } from 'react-native';
import { formatDaySpan } from '../../strings/dates.js';
import { dayNames } from '../../strings/namedDays.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';

/** @param {{ runs: ReturnType<typeof import('@ibadet/core/domain/calendar/namedDays.js').namedDaysIn> }} props */
export function NamedDayList({ runs }) {
  if (runs.length === 0) return null;
  return (
    <View style={styles.list}>
      {runs.map(({ name, first, last }) => (
        <View key={name + first} accessible style={styles.line}>
          <Icon name="star-four-points" size={14} tone="gold" />
          <Text variant="small" style={styles.words}>
            <Text variant="smallLabel">{formatDaySpan(first, last)}</Text> {dayNames[name]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 3, paddingTop: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
});
