import { RADIUS, themedStyles, TOUCH_SIZE } from '../theme.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Row.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/**
 * @template Value
 * @typedef {{ value: Value, label: string, icon?: import('../ui/Icon.js').IconName, disabled?: boolean }} Choice
 */

/**
 * A row of radios.
 * @template Value
 * @param {object} props
 * @param {string} props.label
 * @param {Choice<Value>[]} props.choices
 * @param {Value | null} props.value
 * @param {(value: Value) => void} props.onChoose Called for the chosen one too, unless there is an `onClear`.
 * @param {() => void} [props.onClear] For a tap on the chosen one. A double tap always leaves it chosen.
 * @param {import('react-native').DimensionValue} [props.minWidth] A radio is never narrower than its label either.
 */
export function ChoiceGroup({ label, choices, value, onChoose, onClear, minWidth }) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        const tone = chosen ? 'onPrimary' : 'onSurface';
        const icon = choice.icon ?? (chosen ? 'radiobox-marked' : 'radiobox-blank');
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-label={choice.label}
            aria-checked={chosen}
            disabled={choice.disabled}
            onPress={() => (chosen && onClear ? onClear() : onChoose(choice.value))}
            onRepeat={() => chosen || onChoose(choice.value)}
            style={[
              styles.choice,
              { minWidth },
              choice.icon && styles.stacked,
              chosen && styles.chosen,
              choice.disabled && styles.disabled,
            ]}
          >
            <Icon
              name={icon}
              size={choice.icon ? 18 : 15}
              tone={chosen ? tone : 'onSurfaceVariant'}
            />
            <Text variant="small" tone={tone} style={styles.label}>
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { alignItems: 'stretch' },
  choice: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 3,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  stacked: { flexDirection: 'column', gap: 1, paddingHorizontal: 1 },
  chosen: { borderColor: palette.primary, backgroundColor: palette.primary },
  disabled: { borderStyle: 'dashed' },
  label: { textAlign: 'center' },
}));
