import { TIMES } from '@ibadet/core/domain/prayer/prayers.js';
import { hasRecords, percentOf } from '@ibadet/core/domain/prayer/prayerStats.js';
import { useState } from 'react';
import { View } from 'react-native';
import { MONTHS } from '../../strings/dates.js';
import { formatPercent } from '../../strings/numbers.js';
import { prayerNames } from '../../strings/prayers.js';
import { statsText } from '../../strings/stats.js';
import { RADIUS, TEXT_SCALE, TOUCH_SIZE, themedStyles } from '../theme.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** @import { Score } from '@ibadet/core/domain/prayer/prayerStats.js' */

/** @param {number | null} percent */
function bandOf(percent) {
  if (percent === null) return 'empty';
  if (percent === 100) return 'all';
  if (percent >= 90) return 'most';
  return percent >= 60 ? 'many' : 'few';
}

/** Twelve months by the five times. Those before the first with records are folded away.
 * @param {{ matrix: { month: string, scores: Score[] }[], onOpenMonth: (month: string) => void }} props */
export function PrayerMatrix({ matrix, onOpenMonth }) {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const emptyCount = matrix.findIndex(({ scores }) => hasRecords(scores));
  return (
    <View style={styles.matrix}>
      {emptyCount > 0 && (
        <Button
          kind="plain"
          label={statsText.emptyMonths(emptyCount, showsAll)}
          expanded={showsAll}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
      <Row aria-hidden style={styles.row}>
        <View style={styles.month} />
        {TIMES.map((time) => (
          <Text key={time} variant="cellHijri" tone="onSurfaceVariant" style={styles.time}>
            {prayerNames[time]}
          </Text>
        ))}
      </Row>
      {matrix.map(
        ({ month, scores }, row) =>
          (showsAll || row >= emptyCount) && (
            <Row key={row} style={styles.row}>
              <Text aria-hidden variant="small" style={styles.month}>
                {MONTHS[row]}
              </Text>
              {scores.map(percentOf).map((percent, column) => (
                <Touchable
                  key={column}
                  aria-label={statsText.cell(MONTHS[row], prayerNames[TIMES[column]], percent)}
                  onPress={() => onOpenMonth(month)}
                  style={[styles.cell, styles[bandOf(percent)]]}
                >
                  {percent !== null && (
                    <Text variant="cellWeekday" tone={percent === 100 ? 'onPrimary' : 'onSurface'}>
                      {formatPercent(percent)}
                    </Text>
                  )}
                </Touchable>
              ))}
            </Row>
          ),
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  matrix: { gap: 3 },
  row: { gap: 3 },
  // With large text, the cells need the whole width.
  month: { width: TEXT_SCALE > 1.1 ? '100%' : 56 },
  time: { flex: 1, textAlign: 'center' },
  cell: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tight,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
  },
  empty: {},
  few: { backgroundColor: palette.goldContainer },
  many: { backgroundColor: palette.primaryContainer },
  most: { backgroundColor: palette.primarySoft },
  all: { backgroundColor: palette.primary },
}));
