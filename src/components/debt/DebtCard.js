import { StyleSheet } from 'react-native';
import { common } from '../../strings/common.js';
import { debtText, nameOfDebt } from '../../strings/debt.js';
import { formatCount } from '../../strings/numbers.js';
import { RADIUS, TEXT_SCALE, TOUCH_SIZE, themedStyles } from '../../theme.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Box } from '../ui/elements';
import { Icon } from '../ui/Icon.js';
import { InlineNote } from '../ui/InlineNote.js';
import { LiveRegion } from '../ui/LiveRegion.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/**
 * One count and how it comes about.
 * @param {object} props
 * @param {import('@ibadet/core/domain/debt.js').DebtKind} props.kind
 * @param {import('@ibadet/core/domain/debt.js').Debt} props.debt
 * @param {() => void} props.onEditStarting
 * @param {{ today: number, canUndo: boolean, onAdd: () => void, onUndo: () => void }} [props.makeUps] For a prayer.
 */
export function DebtCard({ kind, debt, onEditStarting, makeUps }) {
  const styles = useStyles();
  const name = nameOfDebt(kind);
  const spoken = debtText.spoken(name);
  return (
    <Card style={styles.card}>
      <Row style={styles.head}>
        <LiveRegion
          kind="change"
          message={debtText.owed(name, debt.owed)}
          accessible
          role="group"
          aria-label={debtText.owed(name, debt.owed)}
          style={styles.owed}
        >
          <Text variant="smallLabel" tone="onSurfaceVariant">
            {name}
          </Text>
          <Text variant="count">{formatCount(debt.owed)}</Text>
        </LiveRegion>
        {makeUps && (
          <>
            {/* The slot is always there, so that "+1" never moves under a tapping thumb. */}
            <Box style={styles.undoSlot}>
              {makeUps.canUndo && (
                <Touchable aria-label={spoken.undo} onPress={makeUps.onUndo} style={styles.undo}>
                  <Icon name="undo-variant" size={20} tone="primary" />
                  <Text variant="tiny" tone="primary">
                    {common.undo}
                  </Text>
                </Touchable>
              )}
            </Box>
            <Button
              label={debtText.addMakeUp}
              spoken={spoken.addMakeUp}
              kind={debt.owed > 0 ? 'filled' : 'tonal'}
              onPress={makeUps.onAdd}
              style={styles.add}
            />
          </>
        )}
      </Row>
      <Row style={styles.terms}>
        <Box style={styles.starting}>
          <Touchable aria-label={spoken.starting} onPress={onEditStarting} style={styles.edit}>
            <Icon name="pencil-outline" size={16} tone="primary" />
          </Touchable>
          <Term label={debtText.starting} count={debt.starting} />
        </Box>
        <Term label={debtText.missed} count={debt.missed} grow />
        <Term label={makeUps ? debtText.prayed : debtText.fasted} count={debt.madeUp} grow />
        {makeUps && <Term label={debtText.today} count={makeUps.today} grow />}
      </Row>
      {debt.surplus > 0 && <InlineNote>{debtText.surplus(debt.surplus)}</InlineNote>}
      {!makeUps && <InlineNote>{debtText.fastHint}</InlineNote>}
    </Card>
  );
}

/** @param {{ label: string, count: number, grow?: boolean }} props */
function Term({ label, count, grow }) {
  const styles = useStyles();
  return (
    <Box accessible style={[styles.term, grow && styles.grow]}>
      <Text variant="tiny" tone="onSurfaceVariant">
        {label}
      </Text>
      <Text variant="label">{formatCount(count)}</Text>
    </Box>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: 4, paddingVertical: 8 },
  head: { columnGap: 2, justifyContent: 'flex-end' },
  owed: { flexGrow: 1, minWidth: 84 * TEXT_SCALE },
  undoSlot: { minWidth: TOUCH_SIZE * TEXT_SCALE },
  undo: {
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  add: { paddingHorizontal: 10 },
  terms: { columnGap: 12 },
  term: { pointerEvents: 'none' },
  grow: { flexGrow: 1, minWidth: 44 * TEXT_SCALE },
  starting: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingLeft: 8, paddingRight: 28 },
  // Lies under the term, so that a tap on the number edits it.
  edit: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 6,
    borderRadius: RADIUS.box,
    backgroundColor: palette.background,
  },
}));
