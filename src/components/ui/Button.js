import { RADIUS, TOUCH_SIZE, themedStyles } from '../theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { ignoreRepeat, Touchable } from './Touchable.js';

const TONES = /** @type {const} */ ({
  filled: 'onPrimary',
  tonal: 'primary',
  plain: 'primary',
  inverse: 'inversePrimary',
  apple: 'onApple',
});

/**
 * Unlike Paper's, it wraps its label when text is enlarged.
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {boolean} [props.once] A double tap acts once.
 * @param {string} [props.spoken]
 * @param {boolean} [props.disabled]
 * @param {boolean} [props.expanded] For one that unfolds something.
 * @param {keyof typeof TONES} [props.kind]
 * @param {import('./Icon.js').IconName} [props.icon]
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function Button({
  label,
  onPress,
  once,
  spoken = label,
  kind = 'filled',
  icon,
  disabled,
  expanded,
  style,
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={spoken}
      aria-expanded={expanded}
      onPress={onPress}
      onRepeat={once ? ignoreRepeat : undefined}
      disabled={disabled}
      style={[styles.button, styles[kind], style]}
    >
      {icon && <Icon name={icon} size={20} tone={TONES[kind]} />}
      <Text variant="label" tone={TONES[kind]} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  filled: { backgroundColor: palette.primary },
  tonal: { backgroundColor: palette.primaryContainer },
  plain: { paddingHorizontal: 10 },
  inverse: {},
  apple: { backgroundColor: palette.apple },
}));
