import { View } from 'react-native';
import { RADIUS, themedStyles } from '../theme.js';
import { SelectControl } from './SelectControl';

/**
 * @typedef {object} SelectProps
 * @property {string} label
 * @property {{ value: string, label: string }[]} options
 * @property {string} value
 * @property {(value: string) => void} onChange
 */

/** The platform's own picker.
 * @param {SelectProps & { style?: import('react-native').ViewStyle }} props */
export function Select({ style, ...props }) {
  return (
    <View style={[useStyles().frame, style]}>
      <SelectControl {...props} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
}));
