import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../strings/amounts.js';
import { zakatText } from '../../strings/zakat.js';
import { RADIUS, themedStyles } from '../theme.js';
import { LabelledFigure } from '../ui/LabelledFigure.js';
import { Panel } from '../ui/Panel.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

/** Where on the bar the nisab stands, in percent, so that passing it shows. */
const THRESHOLD = 66;

/** The total against the nisab.
 * @param {{ sums: import('@ibadet/core/domain/zakat/assessment.js').Assessment['sums'] }} props */
export function NisabPanel({ sums }) {
  const styles = useStyles();
  const [total, nisab] = [formatMoney(sums?.total), formatMoney(sums?.nisab)];
  // Only the drawing uses floats.
  const share = sums ? Math.min((Number(sums.total) / Number(sums.nisab)) * THRESHOLD, 100) : 0;
  return (
    <Panel plain style={styles.panel}>
      <LabelledFigure name={zakatText.total} figure={total} />
      <View style={styles.bar}>
        <View style={styles.track} />
        <View style={[styles.fill, { width: `${share}%` }]} />
        <View style={styles.threshold} />
      </View>
      <Row spread style={styles.foot}>
        <Text variant="smallLabel" tone="goldOnPanel">
          {sums && (sums.reachesNisab ? zakatText.aboveNisab : zakatText.verdicts.belowNisab)}
        </Text>
        <View
          accessible
          role="group"
          aria-label={`${zakatText.nisab}: ${nisab}`}
          style={styles.nisab}
        >
          <Text variant="small" tone="onPanel">{`${zakatText.nisab}: ${nisab}`}</Text>
        </View>
      </Row>
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: { gap: 8 },
  bar: { height: 10, marginVertical: 3 },
  track: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADIUS.round,
    opacity: 0.2,
    backgroundColor: palette.onPanel,
  },
  fill: { height: '100%', borderRadius: RADIUS.round, backgroundColor: palette.goldOnPanel },
  threshold: {
    position: 'absolute',
    left: `${THRESHOLD}%`,
    top: -4,
    bottom: -4,
    width: 3,
    borderRadius: RADIUS.round,
    backgroundColor: palette.onPanel,
  },
  foot: { rowGap: 2 },
  nisab: { flexShrink: 1 },
}));
