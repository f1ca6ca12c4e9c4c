import { View } from 'react-native';
import { HIJRI_MONTHS, fastText } from '../strings.js';
import { TOUCH_SIZE, themedStyles } from '../theme.js';
import { Card } from './Card.js';
import { FAST_OUTCOMES, FastCountList } from './FastCountList.js';
import { FastIcon } from './FastIcon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A Hijri year's totals, and its counts month by month.
 * @param {object} props
 * @param {ReturnType<typeof import('../domain/fastStats.js').fastingYear>} props.year
 * @param {number} props.shownMonth
 * @param {(month: number) => void} props.onShowMonth
 */
export function FastYearCard({ year, shownMonth, onShowMonth }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row style={styles.totals}>
        <FastCountList counts={year.counts} withUnrecorded tone="onSurface" />
      </Row>
      {year.months.map(({ counts }, index) => {
        const present = FAST_OUTCOMES.filter((outcome) => counts[outcome] > 0);
        const spoken = present.map((outcome) => `${fastText.outcomes[outcome]} ${counts[outcome]}`);
        return (
          <Touchable
            key={index}
            aria-label={fastText.monthSummary(HIJRI_MONTHS[index], spoken)}
            onPress={() => onShowMonth(index + 1)}
            style={styles.month}
          >
            <Text variant={index + 1 === shownMonth ? 'label' : 'body'} style={styles.name}>
              {HIJRI_MONTHS[index]}
            </Text>
            {present.map((outcome) => (
              <View key={outcome} style={styles.count}>
                <FastIcon outcome={outcome} size={15} />
                <Text variant="label">{counts[outcome]}</Text>
              </View>
            ))}
            {present.length === 0 && (
              <Text variant="small" tone="onSurfaceVariant">
                {fastText.noRecord}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: 0, paddingBottom: 0 },
  totals: { paddingBottom: 10 },
  month: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    borderTopWidth: 1,
    borderColor: palette.outlineVariant,
  },
  name: { flexGrow: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 3 },
}));
