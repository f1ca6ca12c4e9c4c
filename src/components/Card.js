import { View } from 'react-native';
import { themedStyles } from '../theme.js';

/** @param {import('react-native').ViewProps} props */
export function Card({ style, ...props }) {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: 8,
    padding: 12,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.surface,
  },
}));
