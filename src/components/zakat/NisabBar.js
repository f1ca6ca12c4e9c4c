import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../strings/amounts.js';
import { zakatText } from '../../strings/zakat.js';
import { RADIUS, themedStyles } from '../theme.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';

/** Where on the bar the nisab stands, in percent, so that passing it shows. */
const THRESHOLD = 66;

/** The total against the nisab, for the green panel. With `showsTotal` it names the total too.
 * @param {{ sums: import('@ibadet/core/domain/zakat/assessment.js').Assessment['sums'], showsTotal?: boolean }} props */
export function NisabBar({ sums, showsTotal }) {
  const styles = useStyles();
  const [total, nisab] = [formatMoney(sums?.total), formatMoney(sums?.nisab)];
  // Only the drawing uses floats.
  const share = sums ? Math.min((Number(sums.total) / Number(sums.nisab)) * THRESHOLD, 100) : 0;
  return (
    <View style={styles.all}>
      <Row spread style={styles.foot}>
        {showsTotal && <SmallFigure text={`${zakatText.total}: ${total}`} />}
        <Text variant="smallLabel" tone="goldOnPanel">
          {sums && (sums.reachesNisab ? zakatText.aboveNisab : zakatText.belowNisab)}
        </Text>
        {!showsTotal && <SmallFigure text={`${zakatText.nisab}: ${nisab}`} />}
      </Row>
      <View style={styles.bar}>
        <View style={styles.track} />
        <View style={[styles.fill, { width: `${share}%` }]} />
        <View style={styles.threshold} />
      </View>
      {showsTotal && <SmallFigure text={`${zakatText.nisab}: ${nisab}`} />}
    </View>
  );
}

/** @param {{ text: string }} props */
function SmallFigure({ text }) {
  return (
    <View accessible role="group" aria-label={text} style={useStyles().figure}>
      <Text variant="small" tone="onPanel">
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  all: { gap: 6 },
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
  figure: { flexShrink: 1 },
}));
