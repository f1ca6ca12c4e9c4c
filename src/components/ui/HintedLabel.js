import { StyleSheet, View } from 'react-native';
import { Text } from './Text.js';

/**
 * The words of a row that is one control.
 * @param {{ label: string, hint?: string }} props
 */
export function HintedLabel({ label, hint }) {
  return (
    <View style={styles.words}>
      {/* The space keeps the two apart for voice control, which reads them as one text. */}
      <Text variant="label">{label} </Text>
      {hint && (
        <Text variant="small" tone="onSurfaceVariant">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1 } });
