import { memo } from 'react';
import { View } from 'react-native';
import { HIJRI_MONTHS } from '../../strings/dates.js';
import { fastText } from '../../strings/fasting.js';
import { themedStyles } from '../../theme.js';
import { Card } from '../ui/Card.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { FAST_OUTCOMES, FastCountList } from './FastCountList.js';
import { FastIcon } from './FastIcon.js';

/** @typedef {ReturnType<typeof import('@ibadet/core/domain/fasting/fastStats.js').fastingYear>} FastingYear */

/** A Hijri year's totals, which double as the legend for its counts month by month. */
export const FastYearCard = memo(function FastYearCard(
  /** @type {{ year: FastingYear }} */ { year },
) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row style={styles.totals}>
        <FastCountList counts={year.counts} withUnrecorded tone="onSurface" />
      </Row>
      {year.months.map(({ counts }, index) => {
        const name = HIJRI_MONTHS[index];
        const present = FAST_OUTCOMES.filter((outcome) => counts[outcome] > 0);
        const spoken = present.map((outcome) => `${fastText.outcomes[outcome]} ${counts[outcome]}`);
        return (
          <Row
            key={name}
            accessible
            role="group"
            aria-label={fastText.monthSummary(name, spoken)}
            style={styles.month}
          >
            <Text style={styles.name}>{name}</Text>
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
          </Row>
        );
      })}
    </Card>
  );
});

const useStyles = themedStyles((palette) => ({
  card: { gap: 0, paddingBottom: 0 },
  totals: { paddingBottom: 10 },
  month: {
    columnGap: 12,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: palette.outlineVariant,
  },
  name: { flexGrow: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 3 },
}));
