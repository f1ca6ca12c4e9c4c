import { TALLIED_OUTCOMES } from '@ibadet/core/domain/fasting/fastStats.js';
import { View } from 'react-native';
import { HIJRI_MONTHS } from '../../strings/dates.js';
import { fastText } from '../../strings/fasting.js';
import { TOUCH_SIZE, themedStyles } from '../theme.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Row.js';
import { TapCover } from '../ui/TapCover.js';
import { Text } from '../ui/Text.js';
import { FastCountList } from './FastCountList.js';
import { FastIcon } from './FastIcon.js';

/** @typedef {ReturnType<typeof import('@ibadet/core/domain/fasting/fastStats.js').fastingYear>} FastingYear */

/** A Hijri year's totals, which double as the legend for its counts month by month. */
export function FastYearCard(
  /** @type {{ year: FastingYear, onOpenMonth: (month: number) => void }} */ { year, onOpenMonth },
) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row style={styles.totals}>
        <FastCountList counts={year.counts} outcomes={TALLIED_OUTCOMES} tone="onSurface" />
      </Row>
      {year.months.map(({ counts }, index) => {
        const name = HIJRI_MONTHS[index];
        const present = TALLIED_OUTCOMES.filter((outcome) => counts[outcome] > 0);
        const spoken = present.map((outcome) => `${fastText.outcomes[outcome]} ${counts[outcome]}`);
        return (
          <View key={name} style={styles.month}>
            <Text aria-hidden style={styles.name}>
              {name}
            </Text>
            {present.map((outcome) => (
              <View key={outcome} style={styles.count}>
                <FastIcon outcome={outcome} size={15} />
                <Text aria-hidden variant="label">
                  {counts[outcome]}
                </Text>
              </View>
            ))}
            {present.length === 0 && (
              <Text aria-hidden variant="small" tone="onSurfaceVariant">
                {fastText.noRecord}
              </Text>
            )}
            <Icon name="chevron-right" size={18} />
            <TapCover
              aria-label={fastText.monthSummary(name, spoken)}
              onPress={() => onOpenMonth(index + 1)}
            />
          </View>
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
    columnGap: 10,
    paddingVertical: 4,
    borderTopWidth: 1,
    borderColor: palette.outlineVariant,
  },
  name: { flexGrow: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 3 },
}));
