import { monthNumberOf } from '@ibadet/core/domain/calendar/days.js';
import { Dimensions, View } from 'react-native';
import { MONTHS } from '../../strings/dates.js';
import { debtText } from '../../strings/debt.js';
import { RADIUS, TEXT_SCALE, themedStyles } from '../theme.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';

const TALLEST = 72;
const LETTERS = Dimensions.get('window').width >= 360 * TEXT_SCALE ? 3 : 1;
const [LEAST_SEEN, BASELINE] = [5, 2];

/** A bar for each month's make-ups.
 * @param {{ months: { month: string, count: number }[] }} props */
export function KazaChart({ months }) {
  const styles = useStyles();
  const most = Math.max(...months.map(({ count }) => count));
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="label">
        {debtText.lastYear}
      </Text>
      <View accessible role="img" aria-label={debtText.spokenMonths(months)} style={styles.bars}>
        {months.map(({ month, count }) => (
          <View key={month} style={styles.column}>
            <View
              style={[
                styles.bar,
                count > 0 && styles.filled,
                { height: count > 0 ? Math.max((TALLEST * count) / most, LEAST_SEEN) : BASELINE },
              ]}
            />
            <Text variant="micro" tone="onSurfaceVariant">
              {MONTHS[monthNumberOf(month) - 1].slice(0, LETTERS)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="small" tone="onSurfaceVariant">
        {debtText.yearSummary(months)}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1, minHeight: TALLEST + 20 },
  column: { flex: 1, alignItems: 'center', gap: 3 },
  bar: { width: '75%', borderRadius: RADIUS.tight / 2, backgroundColor: palette.outlineVariant },
  filled: { backgroundColor: palette.primary },
}));
