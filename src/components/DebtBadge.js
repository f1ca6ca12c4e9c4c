import { debtText, formatCount, screenTitles } from '../strings.js';
import { TOUCH_SIZE, themedStyles } from '../theme.js';
import { Icon } from './Icon.js';
import { Row } from './Row.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** @param {{ owed: number, onPress: () => void }} props */
export function DebtBadge({ owed, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={debtText.badge(owed)} onPress={onPress} style={styles.target}>
      <Row style={[styles.badge, owed > 0 && styles.owing]}>
        <Text variant="small">{screenTitles.Debt}: </Text>
        <Text variant="heading">{formatCount(owed)}</Text>
        <Icon name="chevron-right" size={18} />
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center', borderRadius: 20 },
  badge: {
    minHeight: 38,
    alignContent: 'center',
    gap: 2,
    paddingLeft: 14,
    paddingRight: 6,
    borderRadius: 20,
    backgroundColor: palette.primaryContainer,
  },
  owing: { backgroundColor: palette.goldContainer },
}));
