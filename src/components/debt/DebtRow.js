import { View } from 'react-native';
import { common } from '../../strings/common.js';
import { debtText } from '../../strings/debt.js';
import { formatCount } from '../../strings/numbers.js';
import { TEXT_SCALE, TOUCH_SIZE, themedStyles } from '../theme.js';
import { Button } from '../ui/Button.js';
import { Icon } from '../ui/Icon.js';
import { LiveRegion } from '../ui/LiveRegion.js';
import { Row } from '../ui/Row.js';
import { TapCover } from '../ui/TapCover.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/**
 * One count. A tap on it opens its breakdown and its starting debt.
 * @param {object} props
 * @param {string} props.name
 * @param {number} props.owed
 * @param {boolean} props.isFirst
 * @param {() => void} props.onOpen
 * @param {{ canUndo: boolean, onAdd: () => void, onUndo: () => void }} [props.makeUps] For a prayer.
 */
export function DebtRow({ name, owed, isFirst, onOpen, makeUps }) {
  const styles = useStyles();
  const [spoken, count] = [debtText.spoken(name), debtText.owed(name, owed)];
  return (
    <Row style={[styles.row, !isFirst && styles.ruled]}>
      <View style={styles.summary}>
        <LiveRegion
          kind="change"
          message={count}
          accessible
          role="group"
          aria-label={count}
          style={styles.words}
        >
          <Text style={styles.name}>{name}</Text>
          <Text variant="title">{formatCount(owed)}</Text>
        </LiveRegion>
        <Icon name="chevron-right" size={18} />
        <TapCover aria-label={spoken.starting} onPress={onOpen} />
      </View>
      {/* It has one width, so that "+1" never moves under a tapping thumb, and the counts line up. */}
      <View style={styles.actions}>
        {makeUps?.canUndo && (
          <Touchable aria-label={spoken.undo} onPress={makeUps.onUndo} style={styles.undo}>
            <Icon name="undo-variant" size={18} tone="primary" />
            <Text variant="tiny" tone="primary">
              {common.undo}
            </Text>
          </Touchable>
        )}
        {makeUps && (
          <Button
            kind="tonal"
            label={debtText.addMakeUp}
            spoken={spoken.addMakeUp}
            onPress={makeUps.onAdd}
            style={styles.add}
          />
        )}
      </View>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { gap: 0, justifyContent: 'flex-end', paddingVertical: 3 },
  ruled: { borderTopWidth: 1, borderColor: palette.outlineVariant },
  summary: {
    flexGrow: 1,
    flexBasis: 148 * TEXT_SCALE,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 8,
  },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
  name: { flexGrow: 1 },
  actions: {
    width: (TOUCH_SIZE + 76) * TEXT_SCALE,
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
  undo: { flex: 1, minHeight: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  add: { width: 76 * TEXT_SCALE, paddingHorizontal: 0 },
}));
