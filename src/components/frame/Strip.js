import { View } from 'react-native';
import { RADIUS, TEXT_SCALE, themedStyles, TOUCH_SIZE } from '../theme.js';
import { LiveRegion } from '../ui/LiveRegion.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** Three lines of small text. Today keeps this much clear for it. */
export const STRIP_HEIGHT = 52 * TEXT_SCALE;

const TONES = /** @type {const} */ ({
  rest: { text: 'onSurfaceVariant', answer: 'primary' },
  offer: { text: 'onSurface', answer: 'primary' },
  status: { text: 'inverseOnSurface', answer: 'inversePrimary' },
  alert: { text: 'onSurface', answer: 'primary' },
});

/**
 * The one line above Today's tab bar. Only an alert can be long enough to make it grow.
 * @param {object} props
 * @param {keyof typeof TONES} props.kind
 * @param {string} props.children
 * @param {{ label: string, spoken?: string, onPress: () => void }[]} [props.answers]
 */
export function Strip({ kind, children, answers = [] }) {
  const styles = useStyles();
  const text = (
    <Text variant="small" tone={TONES[kind].text} style={kind === 'rest' && styles.centred}>
      {children}
    </Text>
  );
  return (
    <View style={[styles.strip, styles[kind]]}>
      {kind === 'status' || kind === 'alert' ? (
        <LiveRegion kind={kind} message={children} style={styles.words}>
          {text}
        </LiveRegion>
      ) : (
        <View style={styles.words}>{text}</View>
      )}
      {answers.map(({ label, spoken = label, onPress }) => (
        <Touchable key={label} aria-label={spoken} onPress={onPress} style={styles.answer}>
          <Text variant="smallLabel" tone={TONES[kind].answer} style={styles.centred}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    minHeight: STRIP_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingLeft: 14,
    paddingRight: 6,
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
  },
  rest: { paddingRight: 14, backgroundColor: palette.primaryContainer },
  offer: { backgroundColor: palette.goldContainer },
  status: { backgroundColor: palette.inverseSurface },
  alert: { paddingVertical: 2, backgroundColor: palette.errorContainer },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 100 * TEXT_SCALE },
  answer: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: 94 * TEXT_SCALE,
    justifyContent: 'center',
    paddingHorizontal: 7,
  },
  centred: { textAlign: 'center' },
}));
