import { RADIUS, TOUCH_SIZE, themedStyles } from '../theme.js';
import { HintedLabel } from './HintedLabel.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A gold row that leads elsewhere.
 * @param {{ icon?: import('./Icon.js').IconName, label: string, hint?: string, onPress: () => void }} props */
export function LinkRow({ icon, label, hint, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={hint ? `${label}, ${hint}` : label} onPress={onPress} style={styles.row}>
      {icon && <Icon name={icon} tone="gold" />}
      <HintedLabel label={label} hint={hint} />
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 6,
    paddingLeft: 12,
    paddingRight: 8,
    borderRadius: RADIUS.control,
    backgroundColor: palette.goldContainer,
  },
}));
