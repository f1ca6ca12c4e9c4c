import { RADIUS, themedStyles } from '../theme.js';
import { Box } from './elements';

/** @param {import('./elements').BoxProps} props */
export function Card({ style, ...props }) {
  return <Box style={[useStyles().card, style]} {...props} />;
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
