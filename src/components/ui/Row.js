import { StyleSheet } from 'react-native';
import { Box } from './elements';

/** Lays its children side by side, and wraps them when they no longer fit.
 * @param {import('./elements').BoxProps & { spread?: boolean }} props */
export function Row({ spread, style, ...props }) {
  return <Box style={[styles.row, spread && styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  spread: { justifyContent: 'space-between' },
});
