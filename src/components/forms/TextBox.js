import { Platform, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, TOUCH_SIZE, fontSize, themedStyles, usePalette } from '../theme.js';

/** @type {import('react-native').TextInputProps} */
const NUMBER_KEYS = {
  // iOS's number pad has no dot, and no key that closes it.
  ...(Platform.OS === 'ios'
    ? { keyboardType: 'numbers-and-punctuation' }
    : { inputMode: 'decimal' }),
  enterKeyHint: 'done',
  autoCorrect: false,
};

/** For numbers and dates, unless it is `forWords`.
 * @param {import('react-native').TextInputProps & { invalid: boolean, forWords?: boolean }} props */
export function TextBox({ invalid, forWords, style, ...props }) {
  const styles = useStyles();
  return (
    <TextInput
      {...(!forWords && NUMBER_KEYS)}
      autoComplete="off"
      // A browser would select a moment late, and the first keys typed would be lost.
      selectTextOnFocus={!forWords && Platform.OS !== 'web'}
      keyboardAppearance={useTheme().dark ? 'dark' : 'light'}
      placeholderTextColor={usePalette().onSurfaceVariant}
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
