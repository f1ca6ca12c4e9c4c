import { StyleSheet, View } from 'react-native';
import { TEXT_SCALE } from '../theme.js';
import { HintedLabel } from '../ui/HintedLabel.js';
import { TextBox } from './TextBox.js';

/**
 * A whole number beside its label, for a form with many.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.hint]
 * @param {string} props.text
 * @param {boolean} [props.invalid]
 * @param {(text: string) => void} props.onChange
 * @param {() => void} props.onSubmit
 */
export function CountLine({ label, hint, text, invalid = false, onChange, onSubmit }) {
  return (
    <View style={styles.line}>
      <HintedLabel {...{ label, hint }} />
      <TextBox
        aria-label={label}
        value={text}
        invalid={invalid}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={styles.box}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: TEXT_SCALE > 1.3 ? 'column' : 'row',
    alignItems: TEXT_SCALE > 1.3 ? 'stretch' : 'center',
    gap: 8,
  },
  box: { width: 86 * TEXT_SCALE, flexShrink: 0, textAlign: 'right' },
});
