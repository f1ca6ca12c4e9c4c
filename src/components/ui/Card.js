import { View } from 'react-native';
import { RADIUS, themedStyles } from '../theme.js';

/** @param {import('react-native').ViewProps} props */
export function Card({ style, ...props }) {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: 8,
    padding: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outlineVariant,
    backgroundColor: palette.surface,
  },
}));
