import { Platform, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, TOUCH_SIZE, fontSize, themedStyles } from '../../theme.js';

/** @param {import('react-native').TextInputProps & { invalid: boolean }} props */
export function TextBox({ invalid, style, ...props }) {
  const styles = useStyles();
  return (
    <TextInput
      // iOS's number pad has no dot, and no key that closes it.
      {...(Platform.OS === 'ios'
        ? { keyboardType: 'numbers-and-punctuation' }
        : { inputMode: 'decimal' })}
      enterKeyHint="done"
      autoComplete="off"
      autoCorrect={false}
      // A browser would select a moment late, and the first keys typed would be lost.
      selectTextOnFocus={Platform.OS !== 'web'}
      keyboardAppearance={useTheme().dark ? 'dark' : 'light'}
      aria-invalid={invalid}
      style={[styles.box, invalid && styles.invalid, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.outline,
    fontSize: fontSize(17),
    color: palette.onSurface,
  },
  invalid: { borderColor: palette.error },
}));
