import { StyleSheet, View } from 'react-native';

/** Lays its children side by side, and wraps them when they no longer fit.
 * @param {import('react-native').ViewProps & { spread?: boolean }} props */
export function Row({ spread, style, ...props }) {
  return <View style={[styles.row, spread && styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  spread: { justifyContent: 'space-between' },
});
