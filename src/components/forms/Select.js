import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles } from '../theme.js';
import { WITHIN_MS } from '../ui/doubleTaps.js';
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
    <Frame style={style}>
      <SelectControl {...props} />
    </Frame>
  );
}

/** A picker's taps never reach `judgeTap`, so it takes none while a double tap could still be landing.
 * @param {import('react-native').ViewProps} props */
function Frame({ style, children }) {
  const styles = useStyles();
  const [isNew, setNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setNew(false), WITHIN_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={[styles.frame, isNew && styles.untappable, style]}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  frame: {
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  untappable: { pointerEvents: 'none' },
}));
