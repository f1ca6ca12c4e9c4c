import { View } from 'react-native';
import { RADIUS, TEXT_SCALE, themedStyles, TOUCH_SIZE } from '../theme.js';
import { HintedLabel } from '../ui/HintedLabel.js';
import { Icon } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';

/**
 * Radios one under another, each with a line that explains it.
 * @template Value
 * @param {object} props
 * @param {string} props.label
 * @param {{ value: Value, label: string, hint: string, detail?: string }[]} props.options
 * @param {Value} props.value
 * @param {(value: Value) => void} props.onChoose
 */
export function OptionList({ label, options, value, onChoose }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={[option.label, option.hint, option.detail].filter(Boolean).join(', ')}
            aria-checked={chosen}
            onPress={() => onChoose(option.value)}
            style={[styles.option, chosen && styles.chosen]}
          >
            <Icon name={chosen ? 'radiobox-marked' : 'radiobox-blank'} size={20} tone="primary" />
            <HintedLabel label={option.label} hint={option.hint} detail={option.detail} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  list: { gap: 8 },
  option: {
    minHeight: TOUCH_SIZE,
    // With large text, a sum needs the whole width.
    ...(TEXT_SCALE > 1.5
      ? { flexDirection: 'column' }
      : { flexDirection: 'row', alignItems: 'center' }),
    gap: 10,
    padding: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  chosen: { borderColor: palette.primary, backgroundColor: palette.primaryContainer },
}));
