import { StyleSheet } from 'react-native';
import { debtText } from '../../strings/debt.js';
import { formatCount } from '../../strings/numbers.js';
import { SMALL_LINE_HEIGHT, TEXT_SCALE } from '../theme.js';
import { LabelledFigure } from '../ui/LabelledFigure.js';
import { Panel } from '../ui/Panel.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Text } from '../ui/Text.js';

/** The prayers still owed, and how far the user has come.
 * @param {{ owed: number, percent: number | null, madeUpToday: number, isInDoubt: boolean }} props */
export function DebtPanel({ owed, percent, madeUpToday, isInDoubt }) {
  return (
    <Panel plain style={styles.panel}>
      <LabelledFigure variant="figure" name={debtText.total} figure={formatCount(owed)} />
      <ProgressBar label={debtText.progress} percent={percent ?? 0} />
      <Text variant="smallLabel" tone="goldOnPanel" style={styles.foot}>
        {isInDoubt ? debtText.inDoubt : debtText.standing(percent, madeUpToday)}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6 },
  // Large text wraps it once there is a make-up of today, which must move nothing.
  foot: { minHeight: (TEXT_SCALE > 1.1 ? 3 : 1) * SMALL_LINE_HEIGHT },
});
