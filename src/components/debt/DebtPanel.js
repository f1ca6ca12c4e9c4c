import { StyleSheet } from 'react-native';
import { debtText } from '../../strings/debt.js';
import { formatCount } from '../../strings/numbers.js';
import { SMALL_LINE_HEIGHT, TEXT_SCALE } from '../theme.js';
import { LabelledFigure } from '../ui/LabelledFigure.js';
import { Panel } from '../ui/Panel.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Text } from '../ui/Text.js';

/**
 * The prayers still owed, and how far the user has come.
 * @param {object} props
 * @param {number} props.owed
 * @param {Parameters<typeof debtText.timeLeft>[0]} props.timeLeft
 * @param {number | null} props.percent
 * @param {number} props.madeUpToday
 * @param {number} props.target
 * @param {boolean} props.isInDoubt
 */
export function DebtPanel({ owed, timeLeft, percent, madeUpToday, target, isInDoubt }) {
  return (
    <Panel plain style={styles.panel}>
      <LabelledFigure variant="figure" name={debtText.total} figure={formatCount(owed)} />
      <Text variant="smallLabel" tone="onPanel" style={styles.line}>
        {isInDoubt ? debtText.inDoubt : debtText.timeLeft(timeLeft, percent)}
      </Text>
      <ProgressBar label={debtText.progress} percent={percent ?? 0} />
      {target > 0 && (
        <Text variant="smallLabel" tone="goldOnPanel" style={styles.line}>
          {debtText.today(madeUpToday, target)}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 5 },
  // Large text wraps it or not as its figures change, which must move nothing.
  line: { minHeight: (TEXT_SCALE > 1.1 ? 3 : 1) * SMALL_LINE_HEIGHT },
});
