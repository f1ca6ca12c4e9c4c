import { debtText } from '../../strings/debt.js';
import { formatCount } from '../../strings/numbers.js';
import { RADIUS, TOUCH_SIZE, themedStyles } from '../theme.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** @param {{ owed: number, onPress: () => void }} props */
export function DebtBadge({ owed, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={debtText.badge(owed)} onPress={onPress} style={styles.target}>
      <Row style={[styles.badge, owed > 0 && styles.owing]}>
        <Text variant="small">{debtText.title}: </Text>
        <Text variant="heading">{formatCount(owed)}</Text>
        <Icon name="chevron-right" size={18} />
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  badge: {
    minHeight: 38,
    alignContent: 'center',
    gap: 2,
    paddingLeft: 14,
    paddingRight: 6,
    borderRadius: RADIUS.round,
    backgroundColor: palette.primaryContainer,
  },
  owing: { backgroundColor: palette.goldContainer },
}));
